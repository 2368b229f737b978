import { useLocalSearchParams } from 'expo-router';

import { OfferScreen } from '@/components/offers/OfferScreen';

export default function OfferRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    return <OfferScreen offerId={id} />;
}
