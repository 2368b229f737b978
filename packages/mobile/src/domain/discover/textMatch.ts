const APOSTROPHES_AND_ACCENTS = /['’\u0300-\u036f]/g;
const SAINT_SPELLINGS = ['saint', 'st'];

function splitWords(text: string): string[] {
    const foldedText = text.normalize('NFKD').replace(APOSTROPHES_AND_ACCENTS, '').toLowerCase();
    return foldedText.match(/[a-z0-9]+/g) ?? [];
}

/** True if each word of `searchText` starts a word of `fields`. For short lists on the phone; the API searches the directory. */
export function matchesSearchText(fields: readonly string[], searchText: string): boolean {
    const words = splitWords(fields.join(' ')).flatMap((word) => (SAINT_SPELLINGS.includes(word) ? SAINT_SPELLINGS : word));
    return splitWords(searchText).every((keyword) => words.some((word) => word.startsWith(keyword)));
}
