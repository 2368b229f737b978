import { useLocalSearchParams } from 'expo-router';

import { EditOfferScreen } from '@/components/offers/EditOfferScreen';

export default function EditOfferRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    return <EditOfferScreen offerId={id} />;
}
