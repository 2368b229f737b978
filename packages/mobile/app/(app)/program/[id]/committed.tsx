import { useLocalSearchParams } from 'expo-router';

import { CommitmentScreen } from '@/components/offers/CommitmentScreen';

export default function CommitmentRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    return <CommitmentScreen programId={id} />;
}
