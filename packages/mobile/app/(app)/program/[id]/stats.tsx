import { useLocalSearchParams } from 'expo-router';

import { ProgramStatsScreen } from '@/components/stats/ProgramStatsScreen';

export default function ProgramStatsRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    return <ProgramStatsScreen key={id} programId={id} />;
}
