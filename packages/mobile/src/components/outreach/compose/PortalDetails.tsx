import { useRouter } from 'expo-router';

import { Notice } from '@/components/common/Notice';
import { formatCalendarDate } from '@/domain/dates';
import type { Profile } from '@/domain/records';
import { formatCount, joinFacts } from '@/domain/text';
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

function formatPortalDetails({ currentCollege, eligibilityYears, portalEntryDate, commitmentDeadline }: Profile): string {
    const collegeLine = joinFacts([currentCollege, eligibilityYears !== null && `${formatCount(eligibilityYears, 'year')} left`]);
    const datesLine = joinFacts([
        portalEntryDate && `Entry ${formatCalendarDate(portalEntryDate, 'MMM d')}`,
        commitmentDeadline && `Commit by ${formatCalendarDate(commitmentDeadline, 'MMM d')}`,
    ]);
    return `${collegeLine}\n${datesLine}`.trim();
}
