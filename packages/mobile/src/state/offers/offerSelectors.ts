import { createSelector } from '@reduxjs/toolkit';

import { buildOfferListings, type OfferListing } from '@/domain/offers/listings';

import { selectToday } from '../device/deviceSelectors';
import { selectPipelineSchools } from '../pipeline/pipelineSelectors';
import { selectOffers } from '../records/recordSelectors';
import type { RootState } from '../types';

export const selectOfferListings = createSelector([selectOffers, selectPipelineSchools, selectToday], buildOfferListings);

export function selectOfferListing(state: RootState, offerId: string): OfferListing | undefined {
    return selectOfferListings(state).find(({ offer }) => offer.id === offerId);
}
