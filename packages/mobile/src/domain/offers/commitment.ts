import { formatUsd } from '../money';
import type { PipelineSchool } from '../pipeline/schools';
import { formatList } from '../text';
import type { OfferListing } from './listings';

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
        declinedListings: listings.filter(
            ({ offer, status }) => offer.id !== acceptedOfferId && (status === 'open' || status === 'accepted')
        ),
        replacedSchools: schools.filter(({ programId, stage }) => stage === 'committed' && programId !== school.programId),
    };
}

/** States every consequence of `plan`, for the confirmation. */
export function describeCommitment({ acceptedListing, declinedListings, replacedSchools }: CommitmentPlan): string {
    const declinedOffers = declinedListings.map(({ school, offer }) => `${school.name} (${formatUsd(offer.amountPerYearUsd)})`);
    const sentences = [
        replacedSchools.length > 0 && `This ends your commitment to ${formatList(replacedSchools.map(({ name }) => name))}.`,
        acceptedListing &&
            `The ${acceptedListing.school.name} offer of ${formatUsd(acceptedListing.offer.amountPerYearUsd)} a year will be marked accepted.`,
        declinedOffers.length > 0 &&
            `Your ${declinedOffers.length === 1 ? 'offer' : 'offers'} from ${formatList(declinedOffers)} will be marked declined.`,
        'Leadoff does not tell any coach.',
    ];
    return sentences.filter(Boolean).join(' ');
}
