import type { Comparison, ComparisonCell, ComparisonColumn, ComparisonContext, ComparisonRow } from '@/domain/comparison/types';
import { formatLongDate } from '@/domain/dates';
import { escapeHtml } from '@/domain/html';
import { getMonogram } from '@/domain/monogram';
import { formatFullName } from '@/domain/profile/format';
import { joinFacts } from '@/domain/text';
import { getMonogramColors } from '@/styles/monogramColors';
import { PRINT_STYLESHEET } from '@/styles/printStylesheet';

function buildHeaderCell({ school }: ComparisonColumn): string {
    const { fill, foreground } = getMonogramColors(school.programId, school.program?.primaryColor);
    const style = escapeHtml(`background: ${fill}; color: ${foreground}`);
    return `<th><div class="monogram" style="${style}">${escapeHtml(getMonogram(school.name))}</div><p>${escapeHtml(school.name)}</p></th>`;
}

function buildCell({ text, detail, emphasis, progress }: ComparisonCell): string {
    const detailHtml = detail ? `<small>${escapeHtml(detail)}</small>` : '';
    const barHtml = progress === undefined ? '' : `<div class="bar"><div style="width: ${progress * 100}%"></div></div>`;
    return `<td class="${emphasis ?? ''}"><p>${escapeHtml(text)}</p>${detailHtml}${barHtml}</td>`;
}

function buildRow({ label, kind, cells }: ComparisonRow): string {
    return `<tr class="${kind ?? ''}"><th>${escapeHtml(label)}</th>${cells.map(buildCell).join('')}</tr>`;
}

/** Returns a document that prints on one US Letter page. */
export function buildComparisonHtml({ columns, rows }: Comparison, { profile, today }: ComparisonContext): string {
    const subtitle = joinFacts([profile && formatFullName(profile), formatLongDate(today)]);
    return `<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8"><title>Comparison</title><style>${PRINT_STYLESHEET}</style></head>
<body>
<header><h1>Side by side</h1><p>${escapeHtml(subtitle)}</p></header>
<table>
<thead><tr><th></th>${columns.map(buildHeaderCell).join('')}</tr></thead>
<tbody>${rows.map(buildRow).join('\n')}</tbody>
</table>
<footer>Net cost is the cost of attendance less scholarships and grants. Confirm every figure with the school. Made with Leadoff.</footer>
</body>
</html>`;
}
