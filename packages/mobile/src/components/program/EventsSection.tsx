import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import type { ProgramEvent } from '@/domain/programs';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectToday } from '@/state/device/deviceSelectors';

import { EventRow } from './EventRow';

interface EventsSectionProps {
    events: readonly ProgramEvent[];
}

export function EventsSection({ events }: EventsSectionProps) {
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
                {upcomingEvents.length === 0 && (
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
