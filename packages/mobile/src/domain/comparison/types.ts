import type { CalendarDate } from '../dates';
import type { PipelineSchool } from '../pipeline/schools';
import type { Offer, Profile } from '../records';

export interface ComparisonColumn {
    school: PipelineSchool;
    offer: Offer | null;
}

export interface ComparisonCell {
    text: string;
    detail?: string;
    emphasis?: 'best' | 'positive' | 'urgent' | 'muted';
    /** From 0 to 1, drawn as a bar. */
    progress?: number;
}

export interface ComparisonRow {
    label: string;
    /** `figure` is set large. `prose` is too long for a phone's columns. */
    kind?: 'figure' | 'prose';
    /** One for each column. */
    cells: ComparisonCell[];
}

export interface Comparison {
    columns: ComparisonColumn[];
    rows: ComparisonRow[];
}

export interface ComparisonContext {
    profile: Profile | null;
    today: CalendarDate;
}
