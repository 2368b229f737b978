import { compareDates, type CalendarDate } from '@/domain/dates';
import { getOfferStatus } from '@/domain/offers/status';
import type { ProgramDetail } from '@/domain/programs';
import type { ContactLog, Offer, PipelineEntry } from '@/domain/records';

import { findLatestLog } from './contactLogs';
import { compareEntries } from './priorities';
import { deriveStage, STAGES_FURTHEST_FIRST, type Stage } from './stages';

type OfferWithDeadline = Offer & { deadline: CalendarDate };

/** A pipeline entry with its derived values. Each field is a primitive or a stored object, so a shallow comparison detects a change. */
export interface PipelineSchool {
    programId: string;
    name: string;
    /** Null until the program has been downloaded to this phone. */
    program: ProgramDetail | null;
    entry: PipelineEntry;
    stage: Stage;
    latestLog: ContactLog | null;
    logCount: number;
    offerCount: number;
    openOfferCount: number;
    /** The open offer with the earliest deadline. */
    nextDueOffer: OfferWithDeadline | null;
    hasCoachChange: boolean;
}

export interface PipelineSources {
    entries: readonly PipelineEntry[];
    logs: readonly ContactLog[];
    offers: readonly Offer[];
    unreadAlerts: readonly { programId: string }[];
    programsById: Readonly<Partial<Record<string, ProgramDetail>>>;
    today: CalendarDate;
}

export function groupByProgram<Item extends { programId: string }>(items: readonly Item[]): Map<string, Item[]> {
    const groups = new Map<string, Item[]>();
    for (const item of items) {
        const group = groups.get(item.programId);
        if (group) {
            group.push(item);
        } else {
            groups.set(item.programId, [item]);
        }
    }
    return groups;
}

function findNextDueOffer(openOffers: readonly Offer[]): OfferWithDeadline | null {
    const datedOffers = openOffers.filter((offer): offer is OfferWithDeadline => offer.deadline !== null);
    return datedOffers.sort((first, second) => compareDates(first.deadline, second.deadline))[0] ?? null;
}

/** A slug is the program's name followed by its state code: "angelo-state-university-tx" gives "Angelo State University". */
function formatSlugAsName(slug: string): string {
    return slug
        .replace(/-[a-z]{2}$/, '')
        .replace(/-/g, ' ')
        .replace(/\b(?!of\b|at\b|and\b)[a-z]/g, (letter) => letter.toUpperCase());
}

/** Returns the schools with the furthest stage first, then by priority. */
export function buildPipelineSchools({
    entries,
    logs,
    offers,
    unreadAlerts,
    programsById,
    today,
}: PipelineSources): PipelineSchool[] {
    const logsByProgram = groupByProgram(logs);
    const offersByProgram = groupByProgram(offers);
    const alertsByProgram = groupByProgram(unreadAlerts);

    const schools = entries.map((entry): PipelineSchool => {
        const { programId } = entry;
        const program = programsById[programId] ?? null;
        const programLogs = logsByProgram.get(programId) ?? [];
        const programOffers = offersByProgram.get(programId) ?? [];
        const openOffers = programOffers.filter((offer) => getOfferStatus(offer, today) === 'open');
        const counts = { logCount: programLogs.length, offerCount: programOffers.length };
        // A phone that has not pulled a commitment can overwrite its entry, even by a drag. The accepted offer outlasts that.
        const chosenStage = programOffers.some((offer) => offer.status === 'accepted') ? 'committed' : entry.stage;
        return {
            programId,
            name: program?.shortName ?? formatSlugAsName(programId),
            program,
            entry,
            stage: deriveStage(chosenStage, counts),
            latestLog: findLatestLog(programLogs),
            ...counts,
            openOfferCount: openOffers.length,
            nextDueOffer: findNextDueOffer(openOffers),
            hasCoachChange: alertsByProgram.has(programId),
        };
    });

    return schools.sort(
        (first, second) =>
            STAGES_FURTHEST_FIRST.indexOf(first.stage) - STAGES_FURTHEST_FIRST.indexOf(second.stage) ||
            compareEntries(first.entry, second.entry)
    );
}
