import { useRouter } from 'expo-router';

import { Notice } from '@/components/common/Notice';
import { joinFacts } from '@/domain/text';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectPreviewValues } from '@/state/outreach/outreachSelectors';
import { selectProfile } from '@/state/records/recordSelectors';

/** Shows a transfer the portal fields that his messages draw on. Renders nothing in high-school mode. */
export function PortalDetails() {
    const router = useRouter();
    const profile = useAppSelector(selectProfile);
    const { eligibilityLeft, portalEntryDate, commitmentDeadline } = useAppSelector(selectPreviewValues);
    if (profile?.mode !== 'portal') return null;

    const details = joinFacts([
        profile.currentCollege,
        eligibilityLeft ? `${eligibilityLeft} left` : null,
        portalEntryDate ? `Portal entry ${portalEntryDate}` : null,
        commitmentDeadline ? `Commit by ${commitmentDeadline}` : null,
    ]);
    return (
        <Notice
            icon="swap-horizontal"
            message={details || 'Coaches will ask for your college, eligibility and portal dates.'}
            action={{ label: details ? 'Change' : 'Add', onPress: () => router.push('/profile/portal') }}
        />
    );
}
