import { useLocalSearchParams } from 'expo-router';

import { OfferEditorScreen } from '@/components/offers/OfferEditorScreen';

export default function NewOfferRoute() {
    const { programId } = useLocalSearchParams<{ programId?: string }>();
    return <OfferEditorScreen initialProgramId={programId} />;
}
