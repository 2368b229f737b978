import type { RecordFields } from '../records';

export type ProfileFields = RecordFields<'profiles'>;
export type ProfileField = Exclude<keyof ProfileFields, 'mode'>;

export const PROFILE_SECTION_TITLES = {
    portal: 'Transfer portal',
    athletic: 'Athletic',
    academic: 'Academic',
    contact: 'Name and contact',
    links: 'Video and social',
    coaches: 'My coaches',
};

export type ProfileSection = keyof typeof PROFILE_SECTION_TITLES;

export const PROFILE_FIELDS: Record<ProfileField, { label: string; section: ProfileSection }> = {
    currentCollege: { label: 'Current college', section: 'portal' },
    eligibilityYears: { label: 'Years of eligibility', section: 'portal' },
    portalEntryDate: { label: 'Portal entry date', section: 'portal' },
    portalWindowClose: { label: 'Window close date', section: 'portal' },
    commitmentDeadline: { label: 'Commitment deadline', section: 'portal' },

    positions: { label: 'Positions', section: 'athletic' },
    bats: { label: 'Bats', section: 'athletic' },
    throws: { label: 'Throws', section: 'athletic' },
    heightIn: { label: 'Height', section: 'athletic' },
    weightLb: { label: 'Weight', section: 'athletic' },
    fastballMph: { label: 'Fastball velocity', section: 'athletic' },
    exitVelo: { label: 'Exit velocity', section: 'athletic' },
    sixtyYard: { label: '60-yard time', section: 'athletic' },
    popTime: { label: 'Pop time', section: 'athletic' },

    highSchool: { label: 'High school', section: 'academic' },
    gradYear: { label: 'Graduation year', section: 'academic' },
    gpa: { label: 'GPA', section: 'academic' },
    satScore: { label: 'SAT score', section: 'academic' },
    actScore: { label: 'ACT score', section: 'academic' },
    intendedMajor: { label: 'Intended major', section: 'academic' },

    firstName: { label: 'First name', section: 'contact' },
    lastName: { label: 'Last name', section: 'contact' },
    phone: { label: 'Phone', section: 'contact' },
    contactEmail: { label: 'Email', section: 'contact' },
    city: { label: 'City', section: 'contact' },
    state: { label: 'State', section: 'contact' },

    videoUrl: { label: 'Video link', section: 'links' },
    socialUrls: { label: 'Social links', section: 'links' },

    hsCoachName: { label: 'High school coach', section: 'coaches' },
    hsCoachPhone: { label: 'High school coach phone', section: 'coaches' },
    hsCoachEmail: { label: 'High school coach email', section: 'coaches' },
    travelTeam: { label: 'Travel team', section: 'coaches' },
    travelCoachName: { label: 'Travel coach', section: 'coaches' },
    travelCoachPhone: { label: 'Travel coach phone', section: 'coaches' },
    travelCoachEmail: { label: 'Travel coach email', section: 'coaches' },
};

export function isProfileSection(value: string | undefined): value is ProfileSection {
    return value !== undefined && Object.keys(PROFILE_SECTION_TITLES).includes(value);
}

export function isProfileField(value: string | undefined): value is ProfileField {
    return value !== undefined && Object.keys(PROFILE_FIELDS).includes(value);
}

/** Returns the route of the editor that holds `field`, with that field focused. */
export function getProfileFieldPath(field: ProfileField) {
    return `/profile/${PROFILE_FIELDS[field].section}?field=${field}` as const;
}
