import { useRouter } from 'expo-router';

import { Notice } from '@/components/common/Notice';
import { formatCalendarDate } from '@/domain/dates';
import { describeCollege } from '@/domain/profile/summaries';
import type { Profile } from '@/domain/records';
import { joinFacts } from '@/domain/text';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectProfile } from '@/state/records/recordSelectors';

/** Shows the portal fields that transfer templates use. Renders nothing in high-school mode. */
export function PortalDetails() {
    const router = useRouter();
    const profile = useAppSelector(selectProfile);
    if (profile?.mode !== 'portal') return null;

    const details = formatPortalDetails(profile);
    return (
        <Notice
            icon="swap-horizontal"
            message={details || 'Coaches will ask for your college, eligibility and portal dates.'}
            action={{ label: details ? 'Change' : 'Add', onPress: () => router.push('/profile/portal') }}
        />
    );
}

function formatPortalDetails(profile: Profile): string {
    const { portalEntryDate, commitmentDeadline } = profile;
    const datesLine = joinFacts([
        portalEntryDate && `Entry ${formatCalendarDate(portalEntryDate, 'MMM d')}`,
        commitmentDeadline && `Commit by ${formatCalendarDate(commitmentDeadline, 'MMM d')}`,
    ]);
    return `${describeCollege(profile)}\n${datesLine}`.trim();
}
