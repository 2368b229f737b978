import { useState } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { selectRecordById } from '@/state/records/recordSelectors';

import { MissingOfferScreen } from './MissingOfferScreen';
import { OfferEditorScreen } from './OfferEditorScreen';

interface EditOfferScreenProps {
    offerId: string;
}

export function EditOfferScreen({ offerId }: EditOfferScreenProps) {
    const storedOffer = useAppSelector((state) => selectRecordById(state, 'offers', offerId));
    // The editor keeps its input if another device deletes the offer.
    const [openedOffer] = useState(storedOffer);
    const offer = storedOffer ?? openedOffer;
    return offer ? <OfferEditorScreen offer={offer} /> : <MissingOfferScreen />;
}
