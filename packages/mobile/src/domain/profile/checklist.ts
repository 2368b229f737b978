import { isPitchingPosition } from './choices';
import type { ProfileField, ProfileFields } from './fields';

export type Measurable = 'fastballMph' | 'popTime' | 'exitVelo' | 'sixtyYard';

/** Lists the numbers by which coaches judge these positions. A player without a position counts as a hitter. */
export function listKeyMeasurables(positions: ProfileFields['positions']): Measurable[] {
    const pitchingPositionCount = positions.filter(isPitchingPosition).length;
    const measurables: Measurable[] = [];
    if (pitchingPositionCount > 0) measurables.push('fastballMph');
    if (positions.includes('C')) measurables.push('popTime');
    if (positions.length === 0 || pitchingPositionCount < positions.length) measurables.push('exitVelo', 'sixtyYard');
    return measurables;
}

function listExpectedFields(profile: ProfileFields): ProfileField[] {
    // Either coach serves as a reference.
    const referenceField = profile.travelCoachName ? 'travelCoachName' : 'hsCoachName';
    const modeFields: ProfileField[] =
        profile.mode === 'portal' ? ['currentCollege', 'eligibilityYears', 'portalEntryDate'] : ['highSchool', referenceField];
    return [
        'positions',
        'videoUrl',
        'gpa',
        ...listKeyMeasurables(profile.positions),
        'heightIn',
        'weightLb',
        'bats',
        'throws',
        ...modeFields,
        'phone',
        'city',
        'state',
    ];
}

function isBlank(value: ProfileFields[ProfileField]): boolean {
    return String(value ?? '').trim() === '';
}

/** Returns what coaches ask this player for and the profile lacks, most important first, and the filled share from 0 to 1. */
export function getProfileChecklist(profile: ProfileFields): { missingFields: ProfileField[]; progress: number } {
    const expectedFields = listExpectedFields(profile);
    const missingFields = expectedFields.filter((field) => isBlank(profile[field]));
    return { missingFields, progress: 1 - missingFields.length / expectedFields.length };
}
