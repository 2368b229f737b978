import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import type { ProgramEvent } from '@/domain/programs';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectToday } from '@/state/device/deviceSelectors';

import { EventRow } from './EventRow';

interface EventsSectionProps {
    events: readonly ProgramEvent[];
    /** False if the events have not been downloaded. */
    hasDetail: boolean;
}

export function EventsSection({ events, hasDetail }: EventsSectionProps) {
    const today = useAppSelector(selectToday);
    // The copy on the phone can be older than its first events.
    const upcomingEvents = events.filter((event) => event.endDate >= today);

    return (
        <>
            <SectionHeader title="Camps and showcases" />
            <ListGroup>
                {upcomingEvents.map((event) => (
                    <EventRow key={event.id} event={event} today={today} />
                ))}
                {!hasDetail && (
                    <ListRow
                        icon="cloud-off-outline"
                        title="Camps aren’t loaded yet"
                        subtitle="They appear when you’re connected."
                    />
                )}
                {hasDetail && upcomingEvents.length === 0 && (
                    <ListRow
                        icon="calendar-blank-outline"
                        title="No upcoming camps listed"
                        subtitle="Check the team’s site or ask a coach."
                    />
                )}
            </ListGroup>
        </>
    );
}
