import { useLocalSearchParams } from 'expo-router';

import { CompareScreen } from '@/components/compare/CompareScreen';

export default function CompareRoute() {
    const { offerIds, programIds } = useLocalSearchParams<{ offerIds?: string; programIds?: string }>();
    return <CompareScreen offerIds={offerIds?.split(',') ?? []} programIds={programIds?.split(',') ?? []} />;
}
