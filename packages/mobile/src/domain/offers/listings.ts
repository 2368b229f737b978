import { compareDates, type CalendarDate } from '../dates';
import type { PipelineSchool } from '../pipeline/schools';
import type { Offer } from '../records';
import { getOfferStatus, type OfferStatus } from './status';

/** An offer with its school and its status today. */
export interface OfferListing {
    offer: Offer;
    school: PipelineSchool;
    status: OfferStatus;
}

const NO_DEADLINE = '9999-12-31';

function compareOffersByDeadline(first: Offer, second: Offer): number {
    const deadlineOrder = compareDates(first.deadline ?? NO_DEADLINE, second.deadline ?? NO_DEADLINE);
    return deadlineOrder || first.createdAt - second.createdAt || first.id.localeCompare(second.id);
}

/** Sorts by deadline. An offer that arrives before its pipeline entry is listed once the sync has created the entry. */
export function buildOfferListings(
    offers: readonly Offer[],
    schools: readonly PipelineSchool[],
    today: CalendarDate
): OfferListing[] {
    const schoolsById = new Map(schools.map((school) => [school.programId, school]));
    return [...offers].sort(compareOffersByDeadline).flatMap((offer) => {
        const school = schoolsById.get(offer.programId);
        return school ? [{ offer, school, status: getOfferStatus(offer, today) }] : [];
    });
}

/** Returns the offer that stands for a school: the accepted one, or else the largest open one. */
export function findLeadingOffer(listings: readonly OfferListing[], programId: string): Offer | null {
    const schoolListings = listings
        .filter(({ offer }) => offer.programId === programId)
        .sort((first, second) => second.offer.amountPerYearUsd - first.offer.amountPerYearUsd);
    const leadingListing =
        schoolListings.find(({ status }) => status === 'accepted') ?? schoolListings.find(({ status }) => status === 'open');
    return leadingListing?.offer ?? null;
}
