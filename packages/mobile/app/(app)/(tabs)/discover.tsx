import { useLocalSearchParams } from 'expo-router';

import { DiscoverScreen } from '@/components/discover/DiscoverScreen';
import { DIVISIONS } from '@/domain/discover/search';

export default function DiscoverRoute() {
    const { division } = useLocalSearchParams();
    return <DiscoverScreen linkedDivision={DIVISIONS.find((knownDivision) => knownDivision === division)} />;
}
