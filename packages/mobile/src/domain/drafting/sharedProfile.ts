import { formatLongDate } from '@/domain/dates';
import { PROFILE_FIELDS } from '@/domain/profile/fields';
import { formatBatsThrows, formatGpa, formatHeight, formatPositions, formatSeconds } from '@/domain/profile/format';
import type { Profile } from '@/domain/records';
import { joinFacts } from '@/domain/text';
import type { components } from '@/services/api.generated';

export type DraftRequest = components['schemas']['DraftRequest'];
export type Tone = DraftRequest['tone'];

/** Everything about the player and the recipient that leaves the phone for a draft. */
export type SharedDetails = Omit<DraftRequest, 'channel' | 'tone'>;

export interface SharedFact {
    label: string;
    value: string;
}

/** Returns the allow-listed fields. Those of the other mode are blank, although the profile keeps them. */
export function pickSharedProfile(profile: Profile): DraftRequest['profile'] {
    const { mode, firstName, lastName, city, state, gpa, intendedMajor, videoUrl } = profile;
    const { positions, bats, throws, heightIn, weightLb, fastballMph, exitVelo, sixtyYard, popTime } = profile;
    const isTransfer = mode === 'portal';
    return {
        ...{ mode, firstName, lastName, city, state, gpa, intendedMajor, videoUrl },
        ...{ positions, bats, throws, heightIn, weightLb, fastballMph, exitVelo, sixtyYard, popTime },
        gradYear: isTransfer ? null : profile.gradYear,
        highSchool: isTransfer ? '' : profile.highSchool,
        travelTeam: isTransfer ? '' : profile.travelTeam,
        satScore: isTransfer ? null : profile.satScore,
        actScore: isTransfer ? null : profile.actScore,
        currentCollege: isTransfer ? profile.currentCollege : '',
        eligibilityYears: isTransfer ? profile.eligibilityYears : null,
        portalEntryDate: isTransfer ? profile.portalEntryDate : null,
    };
}

function formatOptional<Value>(value: Value | null, formatValue: (value: Value) => string = String): string {
    return value === null ? '' : formatValue(value);
}

/** Lists the non-blank values of `details` for the player to review. */
export function listSharedFacts({ profile, programName, coachName, coachTitle }: SharedDetails): SharedFact[] {
    const valuesByLabel = {
        School: programName,
        Coach: joinFacts([coachName, coachTitle]),
        'Your name': `${profile.firstName} ${profile.lastName}`,
        Hometown: [profile.city, profile.state].filter(Boolean).join(', '),
        [PROFILE_FIELDS.gradYear.label]: formatOptional(profile.gradYear),
        [PROFILE_FIELDS.highSchool.label]: profile.highSchool,
        [PROFILE_FIELDS.travelTeam.label]: profile.travelTeam,
        [PROFILE_FIELDS.currentCollege.label]: profile.currentCollege,
        [PROFILE_FIELDS.eligibilityYears.label]: formatOptional(profile.eligibilityYears),
        [PROFILE_FIELDS.portalEntryDate.label]: formatOptional(profile.portalEntryDate, formatLongDate),
        [PROFILE_FIELDS.positions.label]: formatPositions(profile.positions),
        'Bats/throws': formatBatsThrows(profile),
        [PROFILE_FIELDS.heightIn.label]: formatOptional(profile.heightIn, formatHeight),
        [PROFILE_FIELDS.weightLb.label]: formatOptional(profile.weightLb, (weight) => `${weight} lb`),
        [PROFILE_FIELDS.fastballMph.label]: formatOptional(profile.fastballMph, (speed) => `${speed} mph`),
        [PROFILE_FIELDS.exitVelo.label]: formatOptional(profile.exitVelo, (speed) => `${speed} mph`),
        [PROFILE_FIELDS.sixtyYard.label]: formatOptional(profile.sixtyYard, formatSeconds),
        [PROFILE_FIELDS.popTime.label]: formatOptional(profile.popTime, formatSeconds),
        [PROFILE_FIELDS.gpa.label]: formatOptional(profile.gpa, formatGpa),
        [PROFILE_FIELDS.satScore.label]: formatOptional(profile.satScore),
        [PROFILE_FIELDS.actScore.label]: formatOptional(profile.actScore),
        [PROFILE_FIELDS.intendedMajor.label]: profile.intendedMajor,
        [PROFILE_FIELDS.videoUrl.label]: profile.videoUrl,
    };
    return Object.entries(valuesByLabel)
        .map(([label, value]) => ({ label, value: value.trim() }))
        .filter((fact) => fact.value !== '');
}
