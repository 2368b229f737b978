import { buildOfferRows } from './offerRows';
import { buildSchoolRows } from './schoolRows';
import type { Comparison, ComparisonContext } from './types';
import { findLeadingOffer, type OfferListing } from '../offers/listings';
import type { PipelineSchool } from '../pipeline/schools';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;

/** Returns the items that `ids` name, in that order. Repeated and unknown ids are skipped. */
function pickItems<Item>(ids: readonly string[], items: readonly Item[], getId: (item: Item) => string): Item[] {
    return [...new Set(ids)].flatMap((id) => items.filter((item) => getId(item) === id)).slice(0, MAX_COMPARED_COUNT);
}

export function buildOfferComparison(
    offerIds: readonly string[],
    listings: readonly OfferListing[],
    context: ComparisonContext
): Comparison {
    const columns = pickItems(offerIds, listings, ({ offer }) => offer.id);
    return { columns, rows: buildOfferRows(columns, context) };
}

export function buildSchoolComparison(
    programIds: readonly string[],
    sources: { schools: readonly PipelineSchool[]; listings: readonly OfferListing[] },
    context: ComparisonContext
): Comparison {
    const schools = pickItems(programIds, sources.schools, ({ programId }) => programId);
    const columns = schools.map((school) => ({ school, offer: findLeadingOffer(sources.listings, school.programId) }));
    const offerRows = columns.some(({ offer }) => offer) ? buildOfferRows(columns, context) : [];
    return { columns, rows: [...offerRows, ...buildSchoolRows(schools, context)] };
}
