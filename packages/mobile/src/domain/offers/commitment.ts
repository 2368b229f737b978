import { formatUsd } from '../money';
import type { PipelineSchool } from '../pipeline/schools';
import { formatList } from '../text';
import type { OfferListing } from './listings';
import { isOpenOrAccepted } from './status';

export interface CommitmentPlan {
    school: PipelineSchool;
    acceptedListing: OfferListing | null;
    declinedListings: OfferListing[];
    /** Earlier commitments, which this one ends. */
    replacedSchools: PipelineSchool[];
}

interface CommitmentRequest {
    school: PipelineSchool;
    acceptedOfferId: string | null;
    schools: readonly PipelineSchool[];
    listings: readonly OfferListing[];
}

export function planCommitment({ school, acceptedOfferId, schools, listings }: CommitmentRequest): CommitmentPlan {
    return {
        school,
        acceptedListing: listings.find(({ offer }) => offer.id === acceptedOfferId) ?? null,
        declinedListings: listings.filter(({ offer, status }) => offer.id !== acceptedOfferId && isOpenOrAccepted(status)),
        replacedSchools: schools.filter(({ programId, stage }) => stage === 'committed' && programId !== school.programId),
    };
}

/** "UT Tyler ($12,000)", or the name alone for an offer without money. */
function formatListing({ school, offer }: OfferListing): string {
    return offer.amountPerYearUsd > 0 ? `${school.name} (${formatUsd(offer.amountPerYearUsd)})` : school.name;
}

/** States every consequence of `plan`, for the confirmation. */
export function describeCommitment({ acceptedListing, declinedListings, replacedSchools }: CommitmentPlan): string {
    const declinedOffers = declinedListings.map(formatListing);
    const sentences = [
        replacedSchools.length > 0 && `This ends your commitment to ${formatList(replacedSchools.map(({ name }) => name))}.`,
        acceptedListing && `Your offer from ${formatListing(acceptedListing)} will be marked accepted.`,
        declinedOffers.length > 0 &&
            `Your ${declinedOffers.length === 1 ? 'offer' : 'offers'} from ${formatList(declinedOffers)} will be marked declined.`,
        'Leadoff doesn’t tell any coach.',
    ];
    return sentences.filter(Boolean).join(' ');
}
