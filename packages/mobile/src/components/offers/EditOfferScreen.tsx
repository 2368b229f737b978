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
    // The editor works on the offer as it was opened, even if another device edits or deletes it.
    const [openedOffer] = useState(storedOffer);

    return openedOffer ? <OfferEditorScreen offer={openedOffer} /> : <MissingOfferScreen />;
}
