const IGNORED_WORDS = new Set(['of', 'the', 'at', 'and', '&', 'in', 'university', 'college', 'community']);
const SHORT_ACRONYM_PATTERN = /^[A-Z]{2,4}$/;

/** Returns the letters of a school's tile: "Angelo State" is AS, "UT Tyler" is UT, "LSU" is LSU, "Rice" is R. */
export function getMonogram(schoolName: string): string {
    const words = schoolName
        .replace(/\(.*?\)/g, '')
        .split(/[\s–-]+/)
        .filter((word) => word !== '' && !IGNORED_WORDS.has(word.toLowerCase()));
    const [firstWord = schoolName, secondWord = ''] = words;
    return SHORT_ACRONYM_PATTERN.test(firstWord) ? firstWord : (firstWord.charAt(0) + secondWord.charAt(0)).toUpperCase();
}
