/** Shown in place of a value that is unknown or does not apply. */
export const MISSING_VALUE = '—';

const integerFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

/** "10,900" */
export function formatInteger(value: number): string {
    return integerFormat.format(value);
}

/** "1 offer", "3 offers" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** "A", "A and B", "A, B and C" */
export function formatList(items: readonly string[]): string {
    return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

/** Joins the facts that are present: "D2 · Lone Star · Tyler, TX". */
export function joinFacts(facts: readonly (string | false | null | undefined)[]): string {
    return facts.filter(Boolean).join(' · ');
}
