import { useState } from 'react';

import { MAX_COMPARED_COUNT } from '@/domain/comparison/comparison';
import type { OfferListing } from '@/domain/offers/listings';
import { useServices } from '@/hooks/useServices';
import { useSnackbar } from '@/hooks/useSnackbar';

/** The offers chosen for Compare, in the order of `listings`. A deleted offer leaves the selection. */
export function useOfferSelection(listings: OfferListing[]) {
    const { haptics } = useServices();
    const showSnackbar = useSnackbar();
    const [chosenIds, setChosenIds] = useState<string[]>([]);
    const selectedIds = listings.map(({ offer }) => offer.id).filter((id) => chosenIds.includes(id));

    const toggleOffer = (offerId: string) => {
        haptics.playFeedback('selection');
        if (selectedIds.includes(offerId)) {
            setChosenIds(selectedIds.filter((id) => id !== offerId));
        } else if (selectedIds.length < MAX_COMPARED_COUNT) {
            setChosenIds([...selectedIds, offerId]);
        } else {
            showSnackbar(`You can compare up to ${MAX_COMPARED_COUNT} offers at a time.`);
        }
    };

    return { selectedIds, toggleOffer, setSelectedIds: setChosenIds };
}
