import { formatShortDate, type CalendarDate } from '../dates';
import { formatUsd, toCents } from '../money';
import { calculateNetCost, calculatePercentCovered, formatPercentCovered } from '../offers/amounts';
import { isDeadlineUrgent } from '../offers/deadline';
import { SCHOLARSHIP_TYPE_LABELS } from '../offers/scholarshipTypes';
import { getOfferStatus, OFFER_STATUS_LABELS } from '../offers/status';
import type { PipelineSchool } from '../pipeline/schools';
import type { Offer, Profile } from '../records';
import { formatCount, MISSING_VALUE } from '../text';
import { buildCells, hasContent } from './cells';
import type { ComparisonCell, ComparisonContext, ComparisonRow } from './types';

interface OfferColumn {
    school: Pick<PipelineSchool, 'program'>;
    offer: Offer | null;
}

const COLLEGE_YEAR_COUNT = 4;
const JUNIOR_COLLEGE_YEAR_COUNT = 2;
const NO_OFFER_CELL: ComparisonCell = { text: MISSING_VALUE, detail: 'No open offer', emphasis: 'muted' };

function getRemainingYearCount(profile: Profile | null): number {
    return profile?.mode === 'portal' && profile.eligibilityYears ? profile.eligibilityYears : COLLEGE_YEAR_COUNT;
}

function getNetCost(offer: Offer | null): number | null {
    return offer && calculateNetCost(offer.amountPerYearUsd, offer.costOfAttendanceUsd);
}

function buildNetCostCells(netCosts: (number | null)[]): ComparisonCell[] {
    const knownCosts = netCosts.filter((netCost) => netCost !== null);
    const lowestCost = Math.min(...knownCosts);
    const hasDifference = knownCosts.some((netCost) => netCost !== lowestCost);
    return buildCells(netCosts, (netCost) => {
        const text = formatUsd(netCost);
        if (!hasDifference) return text;
        if (netCost === lowestCost) return { text, detail: 'Lowest', emphasis: 'best' };
        return { text, detail: `+${formatUsd((toCents(netCost) - toCents(lowestCost)) / 100)}` };
    });
}

function buildTotalCell({ school, offer }: OfferColumn, yearCount: number): ComparisonCell | null {
    const netCost = getNetCost(offer);
    if (netCost === null) {
        return null;
    }
    const enrolledYearCount = school.program?.division === 'JUCO' ? Math.min(yearCount, JUNIOR_COLLEGE_YEAR_COUNT) : yearCount;
    const text = formatUsd((toCents(netCost) * enrolledYearCount) / 100);
    return enrolledYearCount < yearCount ? { text, detail: `${enrolledYearCount} years only` } : { text };
}

function buildCoverageCell(offer: Offer): ComparisonCell | null {
    const percent = calculatePercentCovered(offer.amountPerYearUsd, offer.costOfAttendanceUsd);
    return percent === null ? null : { text: formatPercentCovered(percent), progress: Math.min(percent / 100, 1) };
}

function buildDeadlineCell(offer: Offer, today: CalendarDate): ComparisonCell | null {
    if (offer.deadline === null) {
        return null;
    }
    return { text: formatShortDate(offer.deadline, today), emphasis: isDeadlineUrgent(offer, today) ? 'urgent' : undefined };
}

function buildBooleanCell(value: boolean): ComparisonCell {
    return value ? { text: 'Yes', emphasis: 'positive' } : { text: 'No', emphasis: 'muted' };
}

export function buildOfferRows(columns: readonly OfferColumn[], { profile, today }: ComparisonContext): ComparisonRow[] {
    const offers = columns.map(({ offer }) => offer);
    const netCostCells = buildNetCostCells(offers.map(getNetCost)).map((cell, index) => (offers[index] ? cell : NO_OFFER_CELL));
    const yearCount = getRemainingYearCount(profile);
    const isEveryOfferOpen = offers.every((offer) => !offer || getOfferStatus(offer, today) === 'open');

    const optionalRows: ComparisonRow[] = [
        {
            label: `${formatCount(yearCount, 'year')} at this rate`,
            cells: buildCells(columns, (column) => buildTotalCell(column, yearCount)),
        },
        { label: 'In writing', cells: buildCells(offers, (offer) => buildBooleanCell(offer.isWritten)) },
        { label: 'Years guaranteed', cells: buildCells(offers, (offer) => offer.guaranteedYears?.toString() ?? null) },
        {
            label: 'Status',
            cells: buildCells(offers, (offer) => (isEveryOfferOpen ? null : OFFER_STATUS_LABELS[getOfferStatus(offer, today)])),
        },
        { label: 'NIL details', kind: 'prose', cells: buildCells(offers, (offer) => (offer.nil ? offer.nilNotes : null)) },
        { label: 'Offer notes', kind: 'prose', cells: buildCells(offers, (offer) => offer.notes) },
    ];
    return [
        { label: 'Net cost per year', kind: 'figure', cells: netCostCells },
        { label: 'Percent of cost covered', cells: buildCells(offers, buildCoverageCell) },
        { label: 'Amount per year', cells: buildCells(offers, (offer) => formatUsd(offer.amountPerYearUsd)) },
        { label: 'Scholarship type', cells: buildCells(offers, (offer) => SCHOLARSHIP_TYPE_LABELS[offer.scholarshipType]) },
        { label: 'Roster guarantee', cells: buildCells(offers, (offer) => buildBooleanCell(offer.rosterGuarantee)) },
        { label: 'NIL', cells: buildCells(offers, (offer) => buildBooleanCell(offer.nil)) },
        { label: 'Deadline', cells: buildCells(offers, (offer) => buildDeadlineCell(offer, today)) },
        ...optionalRows.filter(hasContent),
    ];
}
