import { useLocalSearchParams } from 'expo-router';

import { ProgramScreen } from '@/components/program/ProgramScreen';

export default function ProgramRoute() {
    const { id, section } = useLocalSearchParams<{ id: string; section?: string }>();
    return <ProgramScreen programId={id} section={section} />;
}
