import type { Draft } from '@/domain/records';

export type HistoryItem =
    | { type: 'header'; key: string; title: string }
    | { type: 'draft'; key: string; draft: Draft; isFirst: boolean; isLast: boolean };

export function getDraftTime(draft: Draft): number {
    return draft.sentAt ?? draft.updatedAt;
}

/** Returns the rows of a virtualized list: unsent drafts above sent ones, each newest first. */
export function buildHistoryItems(drafts: readonly Draft[]): HistoryItem[] {
    const newestFirst = [...drafts].sort((first, second) => getDraftTime(second) - getDraftTime(first));
    const unsentDrafts = newestFirst.filter(({ status }) => status === 'draft');
    const sentDrafts = newestFirst.filter(({ status }) => status === 'sent');
    return [...buildSection('Drafts', unsentDrafts), ...buildSection('Sent', sentDrafts)];
}

function buildSection(title: string, drafts: readonly Draft[]): HistoryItem[] {
    const rows = drafts.map((draft, index): HistoryItem => ({
        type: 'draft',
        key: draft.id,
        draft,
        isFirst: index === 0,
        isLast: index === drafts.length - 1,
    }));
    return rows.length === 0 ? [] : [{ type: 'header', key: title, title }, ...rows];
}
