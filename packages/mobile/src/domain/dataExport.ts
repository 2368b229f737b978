import type { CalendarDate } from './dates';
import { getOfferStatus } from './offers/status';
import type { PipelineSchool } from './pipeline/schools';
import type { AlertRead, ContactLog, CustomStaffMember, Draft, Offer, Profile, Template } from './records';

const EXPORT_FORMAT_VERSION = 1;

interface ExportSources {
    /** UTC milliseconds. */
    exportedAt: number;
    today: CalendarDate;
    email: string;
    profile: Profile | null;
    schools: readonly PipelineSchool[];
    contactLogs: readonly ContactLog[];
    offers: readonly Offer[];
    templates: readonly Template[];
    drafts: readonly Draft[];
    customStaffMembers: readonly CustomStaffMember[];
    alertReads: readonly AlertRead[];
}

function toExportedEntry({ entry, name, stage, latestLog, hasCoachChange }: PipelineSchool) {
    return {
        ...entry,
        programName: name,
        stage,
        chosenStage: entry.stage,
        lastContactAt: latestLog?.date ?? null,
        coachChangeFlag: hasCoachChange,
    };
}

/** Returns every record of the account with its derived fields, in the format that docs/sync.md describes. */
export function buildDataExport({ exportedAt, today, email, profile, schools, offers, ...otherRecords }: ExportSources) {
    return {
        format: 'leadoff-export',
        formatVersion: EXPORT_FORMAT_VERSION,
        exportedAt,
        email,
        profile,
        pipelineEntries: schools.map(toExportedEntry),
        offers: offers.map((offer) => ({ ...offer, status: getOfferStatus(offer, today) })),
        ...otherRecords,
    };
}
