import { getCalendarYear, type CalendarDate } from '../dates';
import { PROFILE_FIELDS, type ProfileFields } from './fields';

export type PlayerMode = ProfileFields['mode'];
export type Position = ProfileFields['positions'][number];

const MAX_YEARS_TO_GRADUATION = 5;

export const MODE_LABELS: Record<PlayerMode, string> = { highSchool: 'High school', portal: 'Transfer portal' };

export const POSITIONS = [
    'RHP',
    'LHP',
    'C',
    '1B',
    '2B',
    '3B',
    'SS',
    'LF',
    'CF',
    'RF',
    'OF',
    'UTL',
    'DH',
] as const satisfies ProfileFields['positions'];

export const ELIGIBILITY_YEAR_CHOICES = [0, 1, 2, 3, 4, 5];

export function isPitchingPosition(position: Position | undefined): boolean {
    return position === 'RHP' || position === 'LHP';
}

/** Lists this year and the next five. A `storedYear` outside that range stays a choice, so it never blocks a save. */
export function listGradYearChoices(today: CalendarDate, storedYear: number | null): number[] {
    const years = Array.from({ length: MAX_YEARS_TO_GRADUATION + 1 }, (_, offset) => getCalendarYear(today) + offset);
    return storedYear === null || years.includes(storedYear)
        ? years
        : [storedYear, ...years].sort((first, second) => first - second);
}

export function getGradYearLabel(mode: PlayerMode): string {
    return mode === 'portal' ? 'Expected college graduation' : PROFILE_FIELDS.gradYear.label;
}
