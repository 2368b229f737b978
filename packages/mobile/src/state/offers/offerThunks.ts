import type { CommitmentPlan } from '@/domain/offers/commitment';
import type { OfferTerms } from '@/domain/offers/offerForm';
import type { OfferStatus } from '@/domain/offers/status';
import type { Offer, RecordChange } from '@/domain/records';

import { trackEvent } from '../analytics/analyticsThunks';
import { selectPipelineSchool } from '../pipeline/pipelineSelectors';
import { updateSchool } from '../pipeline/pipelineThunks';
import { ensurePipelineEntry, saveEdits, saveRecord, updateRecord } from '../records/recordThunks';
import type { AppThunk } from '../types';

// A thunk that returns RecordChange[] returns the changes that undo it.

function setOfferStatus(offer: Offer, status: OfferStatus): AppThunk<RecordChange[]> {
    return updateRecord('offers', offer.id, { status });
}

/** Resets the chosen stage of a declined school, so that its offer derives the stage `offered`. */
function reopenSchool(programId: string): AppThunk<RecordChange[]> {
    return (dispatch, getState) =>
        selectPipelineSchool(getState(), programId)?.stage === 'declined'
            ? dispatch(updateSchool(programId, { stage: 'researching' }))
            : [];
}

export function addOffer(terms: OfferTerms): AppThunk {
    return (dispatch, _getState, { services }) => {
        dispatch(ensurePipelineEntry(terms.programId));
        dispatch(reopenSchool(terms.programId));
        dispatch(saveRecord('offers', { ...terms, status: 'open', createdAt: services.clock.getTime() }));
        dispatch(trackEvent('offer_added'));
    };
}

/** Also restores `openedOffer` and its school if another device deleted them while the editor was open. */
export function editOffer(openedOffer: Offer, terms: OfferTerms): AppThunk {
    return (dispatch) => {
        dispatch(ensurePipelineEntry(terms.programId));
        dispatch(saveEdits('offers', openedOffer, terms));
    };
}

export function declineOffer(offer: Offer, { isSchoolDeclined }: { isSchoolDeclined: boolean }): AppThunk<RecordChange[]> {
    return (dispatch) => [
        ...dispatch(setOfferStatus(offer, 'declined')),
        ...(isSchoolDeclined ? dispatch(updateSchool(offer.programId, { stage: 'declined' })) : []),
    ];
}

export function reopenOffer(offer: Offer): AppThunk<RecordChange[]> {
    return (dispatch) => [...dispatch(setOfferStatus(offer, 'open')), ...dispatch(reopenSchool(offer.programId))];
}

export function applyCommitment({
    school,
    acceptedListing,
    declinedListings,
    replacedSchools,
}: CommitmentPlan): AppThunk<RecordChange[]> {
    return (dispatch) => {
        const updates = [
            ...replacedSchools.map(({ programId }) => updateSchool(programId, { stage: 'declined' })),
            ...declinedListings.map(({ offer }) => setOfferStatus(offer, 'declined')),
            ...(acceptedListing ? [setOfferStatus(acceptedListing.offer, 'accepted')] : []),
            updateSchool(school.programId, { stage: 'committed' }),
        ];
        dispatch(trackEvent('commitment_made'));
        return updates.flatMap((update) => dispatch(update));
    };
}
