/** The conferences whose usual abbreviation is not the capital letters of their name. */
const IRREGULAR_ABBREVIATIONS: Record<string, string> = {
    'American Conference': 'AAC',
    'Atlantic 10 Conference': 'A10',
    'Atlantic Sun Conference': 'ASUN',
    'Big Ten Conference': 'B1G',
    'Coast to Coast Athletic Conference': 'C2C',
    'Massachusetts State Collegiate Athletic Conference': 'MASCAC',
    'Mid-America Intercollegiate Athletics Association': 'MIAA',
    'Northeast Conference': 'NEC',
    'Northeast-10 Conference': 'NE10',
    'Pacific West Conference': 'PacWest',
    'Southeastern Conference': 'SEC',
    'Southern Conference': 'SoCon',
    'Southwestern Athletic Conference': 'SWAC',
    'USA South Athletic Conference': 'USA South',
};

/** Better known than the names that they stand for, although those are short. */
const PREFERRED_ABBREVIATIONS = ['SEC', 'SoCon', 'SWAC', 'ACC'];
const MAX_UNABBREVIATED_WORD_COUNT = 2;

export function getConferenceAbbreviation(conference: string): string {
    return IRREGULAR_ABBREVIATIONS[conference] ?? conference.replace(/[^A-Z]/g, '');
}

/** "Lone Star Conference" becomes "Lone Star", and "Rocky Mountain Athletic Conference" becomes "RMAC". */
export function formatConference(conference: string): string {
    const name = conference.replace(/^NJCAA | Conference$/, '');
    const abbreviation = getConferenceAbbreviation(conference);
    const isLong = name.split(' ').length > MAX_UNABBREVIATED_WORD_COUNT && !name.includes('Region');
    return isLong || PREFERRED_ABBREVIATIONS.includes(abbreviation) ? abbreviation : name;
}
