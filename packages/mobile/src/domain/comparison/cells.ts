import { MISSING_VALUE } from '../text';
import type { ComparisonCell, ComparisonRow } from './types';

type CellContent = ComparisonCell | string | null;

/** Returns one cell for each subject. An absent subject or blank content gives a dash. */
export function buildCells<Subject>(
    subjects: readonly (Subject | null)[],
    getContent: (subject: Subject) => CellContent
): ComparisonCell[] {
    return subjects.map((subject) => {
        const content = subject === null ? null : getContent(subject);
        if (!content) {
            return { text: MISSING_VALUE, emphasis: 'muted' };
        }
        return typeof content === 'string' ? { text: content } : content;
    });
}

export function hasContent(row: ComparisonRow): boolean {
    return row.cells.some((cell) => cell.text !== MISSING_VALUE);
}
