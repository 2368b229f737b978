/** A half-open range of UTF-16 indexes. */
export interface TextRange {
    start: number;
    end: number;
}

interface TextSegment<Range> {
    text: string;
    start: number;
    /** Null for the text between two ranges. */
    range: Range | null;
}

export function findRanges(text: string, pattern: RegExp): TextRange[] {
    return Array.from(text.matchAll(pattern), (match) => ({ start: match.index, end: match.index + match[0].length }));
}

export function containsRange(outer: TextRange, inner: TextRange): boolean {
    return outer.start <= inner.start && inner.end <= outer.end;
}

export function replaceRange(text: string, range: TextRange, replacement: string): string {
    return text.slice(0, range.start) + replacement + text.slice(range.end);
}

/** Splits `text` into consecutive segments. A range that overlaps an earlier one is ignored. */
export function splitByRanges<Range extends TextRange>(text: string, ranges: readonly Range[]): TextSegment<Range>[] {
    const segments: TextSegment<Range>[] = [];
    let index = 0;
    for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
        if (range.start < index) continue;
        segments.push({ text: text.slice(index, range.start), start: index, range: null });
        segments.push({ text: text.slice(range.start, range.end), start: range.start, range });
        index = range.end;
    }
    segments.push({ text: text.slice(index), start: index, range: null });
    return segments.filter((segment) => segment.text !== '');
}
