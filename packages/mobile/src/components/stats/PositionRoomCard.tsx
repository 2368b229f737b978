import { useRouter } from 'expo-router';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { getProfileFieldPath } from '@/domain/profile/fields';
import { CLASS_YEARS } from '@/domain/stats/classYears';
import { findPositionRooms } from '@/domain/stats/positionGroups';
import type { RosterSummary } from '@/domain/stats/types';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectProfile } from '@/state/records/recordSelectors';

import { ChartCard } from './ChartCard';
import { Footnote } from './Footnote';
import { PositionRoomSection } from './PositionRoomSection';

const TITLE = 'Room at your position';

interface PositionRoomCardProps {
    roster: RosterSummary;
    season: number;
}

export function PositionRoomCard({ roster, season }: PositionRoomCardProps) {
    const router = useRouter();
    const profile = useAppSelector(selectProfile);
    const rooms = findPositionRooms(roster, profile?.positions ?? []);
    if (rooms.length === 0) {
        return (
            <ChartCard title={TITLE}>
                <AppText>Add your positions to see who played there and how many were about to leave.</AppText>
                <Button
                    isCompact
                    variant="tonal"
                    icon="plus"
                    label="Add your positions"
                    onPress={() => router.push(getProfileFieldPath('positions'))}
                />
            </ChartCard>
        );
    }
    return (
        <ChartCard title={TITLE}>
            {rooms.map((room) => (
                <PositionRoomSection key={room.group} room={room} finalClass={roster.finalClass} />
            ))}
            <Footnote>
                Playing time opens up when {CLASS_YEARS[roster.finalClass].plural} leave. This is who played in {season}, so ask the
                coach what the team needs in your year.
            </Footnote>
        </ChartCard>
    );
}
