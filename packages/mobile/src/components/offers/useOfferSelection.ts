import { useState } from 'react';

import { MAX_COMPARED_COUNT } from '@/domain/comparison/comparison';
import type { OfferListing } from '@/domain/offers/listings';
import { useServices } from '@/hooks/useServices';
import { useSnackbar } from '@/hooks/useSnackbar';

/** The offers chosen for Compare, in the order of `listings`. An offer that is deleted or changes status leaves the selection. */
export function useOfferSelection(listings: OfferListing[]) {
    const { haptics } = useServices();
    const showSnackbar = useSnackbar();
    const [chosenListings, setSelection] = useState<OfferListing[]>([]);
    const selection = listings.filter(({ offer, status }) =>
        chosenListings.some((chosen) => chosen.offer.id === offer.id && chosen.status === status)
    );

    const toggleListing = (listing: OfferListing) => {
        haptics.playFeedback('selection');
        if (selection.includes(listing)) {
            setSelection(selection.filter((selected) => selected !== listing));
        } else if (selection.length < MAX_COMPARED_COUNT) {
            setSelection([...selection, listing]);
        } else {
            showSnackbar(`You can compare up to ${MAX_COMPARED_COUNT} offers at a time.`);
        }
    };

    return { selectedIds: selection.map(({ offer }) => offer.id), toggleListing, setSelection };
}
