import type { ProfileField } from '@/domain/profile/fields';

const MERGE_FIELD_GROUPS = [
    'Coach and school',
    'About you',
    'Athletic',
    'Academic',
    'Video and social',
    'Your coaches',
    'Transfer portal',
] as const;

type MergeFieldGroup = (typeof MERGE_FIELD_GROUPS)[number];

interface MergeField {
    /** The name in the field picker and, in square brackets, the placeholder for an empty value. */
    label: string;
    group: MergeFieldGroup;
    /** The profile field that supplies the value. Absent for coach and school fields. */
    profileField?: ProfileField;
}

const MERGE_FIELDS = {
    coachLastName: { label: 'Coach last name', group: 'Coach and school' },
    coachName: { label: 'Coach full name', group: 'Coach and school' },
    coachTitle: { label: 'Coach title', group: 'Coach and school' },
    schoolName: { label: 'School', group: 'Coach and school' },
    schoolFullName: { label: 'School full name', group: 'Coach and school' },
    schoolNickname: { label: 'Team nickname', group: 'Coach and school' },
    schoolCity: { label: 'School city', group: 'Coach and school' },
    division: { label: 'Division', group: 'Coach and school' },
    conference: { label: 'Conference', group: 'Coach and school' },
    campName: { label: 'Next camp', group: 'Coach and school' },
    campDate: { label: 'Next camp date', group: 'Coach and school' },

    fullName: { label: 'Full name', group: 'About you', profileField: 'firstName' },
    firstName: { label: 'First name', group: 'About you', profileField: 'firstName' },
    lastName: { label: 'Last name', group: 'About you', profileField: 'lastName' },
    gradYear: { label: 'Graduation year', group: 'About you', profileField: 'gradYear' },
    recruitClass: { label: 'Recruiting class', group: 'About you', profileField: 'gradYear' },
    currentSchool: { label: 'Current school', group: 'About you', profileField: 'highSchool' },
    city: { label: 'City', group: 'About you', profileField: 'city' },
    state: { label: 'State', group: 'About you', profileField: 'state' },
    phone: { label: 'Phone', group: 'About you', profileField: 'phone' },
    contactEmail: { label: 'Email', group: 'About you', profileField: 'contactEmail' },

    positions: { label: 'Position initials', group: 'Athletic', profileField: 'positions' },
    positionName: { label: 'Position', group: 'Athletic', profileField: 'positions' },
    batsThrows: { label: 'Bats/throws', group: 'Athletic', profileField: 'bats' },
    bats: { label: 'Batting side', group: 'Athletic', profileField: 'bats' },
    throws: { label: 'Throwing arm', group: 'Athletic', profileField: 'throws' },
    heightIn: { label: 'Height', group: 'Athletic', profileField: 'heightIn' },
    weightLb: { label: 'Weight', group: 'Athletic', profileField: 'weightLb' },
    sixtyYard: { label: '60-yard time', group: 'Athletic', profileField: 'sixtyYard' },
    exitVelo: { label: 'Exit velocity', group: 'Athletic', profileField: 'exitVelo' },
    fastballMph: { label: 'Fastball velocity', group: 'Athletic', profileField: 'fastballMph' },
    popTime: { label: 'Pop time', group: 'Athletic', profileField: 'popTime' },

    highSchool: { label: 'High school', group: 'Academic', profileField: 'highSchool' },
    gpa: { label: 'GPA', group: 'Academic', profileField: 'gpa' },
    satScore: { label: 'SAT score', group: 'Academic', profileField: 'satScore' },
    actScore: { label: 'ACT score', group: 'Academic', profileField: 'actScore' },
    intendedMajor: { label: 'Intended major', group: 'Academic', profileField: 'intendedMajor' },

    videoUrl: { label: 'Video link', group: 'Video and social', profileField: 'videoUrl' },
    socialUrls: { label: 'Social links', group: 'Video and social', profileField: 'socialUrls' },

    hsCoachName: { label: 'High school coach', group: 'Your coaches', profileField: 'hsCoachName' },
    hsCoachPhone: { label: 'High school coach phone', group: 'Your coaches', profileField: 'hsCoachPhone' },
    hsCoachEmail: { label: 'High school coach email', group: 'Your coaches', profileField: 'hsCoachEmail' },
    hsCoachContact: { label: 'High school coach details', group: 'Your coaches', profileField: 'hsCoachName' },
    travelTeam: { label: 'Travel team', group: 'Your coaches', profileField: 'travelTeam' },
    travelCoachName: { label: 'Travel coach', group: 'Your coaches', profileField: 'travelCoachName' },
    travelCoachPhone: { label: 'Travel coach phone', group: 'Your coaches', profileField: 'travelCoachPhone' },
    travelCoachEmail: { label: 'Travel coach email', group: 'Your coaches', profileField: 'travelCoachEmail' },
    travelCoachContact: { label: 'Travel coach details', group: 'Your coaches', profileField: 'travelCoachName' },

    currentCollege: { label: 'Current college', group: 'Transfer portal', profileField: 'currentCollege' },
    eligibilityYears: { label: 'Years of eligibility', group: 'Transfer portal', profileField: 'eligibilityYears' },
    eligibilityLeft: { label: 'Years remaining', group: 'Transfer portal', profileField: 'eligibilityYears' },
    portalEntryDate: { label: 'Portal entry date', group: 'Transfer portal', profileField: 'portalEntryDate' },
    portalWindowClose: { label: 'Window close date', group: 'Transfer portal', profileField: 'portalWindowClose' },
    commitmentDeadline: { label: 'Commitment deadline', group: 'Transfer portal', profileField: 'commitmentDeadline' },
} satisfies Record<string, MergeField>;

export type MergeToken = keyof typeof MERGE_FIELDS;

export type MergeValues = Partial<Record<MergeToken, string | number | null>>;

export const MERGE_TOKENS = Object.keys(MERGE_FIELDS) as MergeToken[];

export function isMergeToken(name: string): name is MergeToken {
    return MERGE_TOKENS.some((token) => token === name);
}

export function getMergeField(token: MergeToken): MergeField {
    return MERGE_FIELDS[token];
}

export function formatPlaceholder(token: MergeToken): string {
    return `[${MERGE_FIELDS[token].label}]`;
}

/** Returns the trimmed text for `token`, or null when the value is null or only white space. Zero is a value. */
export function getMergeText(values: MergeValues, token: MergeToken): string | null {
    return String(values[token] ?? '').trim() || null;
}

/** Returns the groups that have a field whose label contains `query`, each with those fields. */
export function searchMergeFields({ query, includesPortalFields }: { query: string; includesPortalFields: boolean }) {
    const matches = MERGE_TOKENS.filter((token) => MERGE_FIELDS[token].label.toLowerCase().includes(query.trim().toLowerCase()));
    return MERGE_FIELD_GROUPS.filter((group) => includesPortalFields || group !== 'Transfer portal')
        .map((group) => ({ group, tokens: matches.filter((token) => MERGE_FIELDS[token].group === group) }))
        .filter(({ tokens }) => tokens.length > 0);
}
