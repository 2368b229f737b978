import { formatLongDate } from '@/domain/dates';
import { PROFILE_FIELDS } from '@/domain/profile/fields';
import {
    formatBatsThrows,
    formatFullName,
    formatGpa,
    formatHeight,
    formatNullable,
    formatPositions,
    formatSeconds,
} from '@/domain/profile/format';
import { formatLocation } from '@/domain/programs';
import type { Profile } from '@/domain/records';
import { joinFacts } from '@/domain/text';
import type { components } from '@/services/api.generated';

export type DraftRequest = components['schemas']['DraftRequest'];
export type Tone = DraftRequest['tone'];

/** Everything about the player and the recipient that leaves the phone for a draft. */
export type SharedDetails = Omit<DraftRequest, 'channel' | 'tone'>;

interface SharedFact {
    label: string;
    value: string;
}

/** Returns the allow-listed fields. Those of the other mode are blank, although the profile keeps them. */
export function pickSharedProfile(profile: Profile): DraftRequest['profile'] {
    const isTransfer = profile.mode === 'portal';
    return {
        mode: profile.mode,
        firstName: profile.firstName,
        lastName: profile.lastName,
        city: profile.city,
        state: profile.state,
        gpa: profile.gpa,
        intendedMajor: profile.intendedMajor,
        videoUrl: profile.videoUrl,
        positions: profile.positions,
        bats: profile.bats,
        throws: profile.throws,
        heightIn: profile.heightIn,
        weightLb: profile.weightLb,
        fastballMph: profile.fastballMph,
        exitVelo: profile.exitVelo,
        sixtyYard: profile.sixtyYard,
        popTime: profile.popTime,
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

/** Lists the non-blank values of `details` for the player to review. */
export function listSharedFacts({ profile, programName, coachName, coachTitle }: SharedDetails): SharedFact[] {
    const valuesByLabel = {
        School: programName,
        Coach: joinFacts([coachName, coachTitle]),
        'Your name': formatFullName(profile),
        Hometown: formatLocation(profile),
        [PROFILE_FIELDS.gradYear.label]: formatNullable(profile.gradYear),
        [PROFILE_FIELDS.highSchool.label]: profile.highSchool,
        [PROFILE_FIELDS.travelTeam.label]: profile.travelTeam,
        [PROFILE_FIELDS.currentCollege.label]: profile.currentCollege,
        [PROFILE_FIELDS.eligibilityYears.label]: formatNullable(profile.eligibilityYears),
        [PROFILE_FIELDS.portalEntryDate.label]: formatNullable(profile.portalEntryDate, formatLongDate),
        [PROFILE_FIELDS.positions.label]: formatPositions(profile.positions),
        'Bats/throws': formatBatsThrows(profile),
        [PROFILE_FIELDS.heightIn.label]: formatNullable(profile.heightIn, formatHeight),
        [PROFILE_FIELDS.weightLb.label]: formatNullable(profile.weightLb, (weight) => `${weight} lb`),
        [PROFILE_FIELDS.fastballMph.label]: formatNullable(profile.fastballMph, (speed) => `${speed} mph`),
        [PROFILE_FIELDS.exitVelo.label]: formatNullable(profile.exitVelo, (speed) => `${speed} mph`),
        [PROFILE_FIELDS.sixtyYard.label]: formatNullable(profile.sixtyYard, formatSeconds),
        [PROFILE_FIELDS.popTime.label]: formatNullable(profile.popTime, formatSeconds),
        [PROFILE_FIELDS.gpa.label]: formatNullable(profile.gpa, formatGpa),
        [PROFILE_FIELDS.satScore.label]: formatNullable(profile.satScore),
        [PROFILE_FIELDS.actScore.label]: formatNullable(profile.actScore),
        [PROFILE_FIELDS.intendedMajor.label]: profile.intendedMajor,
        [PROFILE_FIELDS.videoUrl.label]: profile.videoUrl,
    };
    return Object.entries(valuesByLabel)
        .map(([label, value]) => ({ label, value: value.trim() }))
        .filter((fact) => fact.value !== '');
}
