import type { Coach } from '@/domain/coaches';
import { formatCalendarDate, type CalendarDate } from '@/domain/dates';
import type { Position } from '@/domain/profile/choices';
import {
    formatBatsThrows,
    formatFullName,
    formatGpa,
    formatHeight,
    formatNullable,
    formatPositions,
    formatSeconds,
} from '@/domain/profile/format';
import type { ProgramDetail, ProgramSummary } from '@/domain/programs';
import type { Profile } from '@/domain/records';
import { formatCount, formatList } from '@/domain/text';

import { getCoachSurname } from './coachSurname';
import type { MergeValues } from './mergeFields';

interface MergeSources {
    profile: Profile | null;
    program: ProgramDetail | null;
    coach: Coach | null;
    today: CalendarDate;
}

const MAX_NAMED_POSITION_COUNT = 2;

const POSITION_NOUNS: Record<Position, string> = {
    RHP: 'right-handed pitcher',
    LHP: 'left-handed pitcher',
    C: 'catcher',
    '1B': 'first baseman',
    '2B': 'second baseman',
    '3B': 'third baseman',
    SS: 'shortstop',
    LF: 'left fielder',
    CF: 'center fielder',
    RF: 'right fielder',
    OF: 'outfielder',
    UTL: 'utility player',
    DH: 'designated hitter',
};

/** Stands in for the recipient when a template is previewed without one. */
export const EXAMPLE_RECIPIENT_VALUES: MergeValues = {
    coachLastName: 'Taylor',
    coachName: 'Pat Taylor',
    coachTitle: 'Head Coach',
    schoolName: 'Example State',
    schoolFullName: 'Example State University',
    schoolNickname: 'Eagles',
    schoolCity: 'Springfield',
    division: 'D2',
    conference: 'Example Conference',
    campName: 'Prospect Camp',
    campDate: 'June 12',
};

export function buildMergeValues({ profile, program, coach, today }: MergeSources): MergeValues {
    return {
        ...(profile && buildProfileValues(profile)),
        ...(program && buildProgramValues(program, today)),
        ...(coach && { coachName: coach.name, coachLastName: getCoachSurname(coach.name), coachTitle: coach.title }),
    };
}

/** Drops the state that the directory adds to tell namesakes apart: "Bethel (TN)" becomes "Bethel". */
export function getSchoolName(program: Pick<ProgramSummary, 'shortName'>): string {
    return program.shortName.replace(/ \([^()]*\)$/, '');
}

function buildProfileValues(profile: Profile): MergeValues {
    const isPortal = profile.mode === 'portal';
    const namedPositions = profile.positions.slice(0, MAX_NAMED_POSITION_COUNT);
    return {
        // A token has the name of its profile field, so a field that needs no formatting is used as stored.
        ...profile,
        fullName: formatFullName(profile),
        recruitClass: isPortal ? 'transfer' : profile.gradYear,
        currentSchool: isPortal ? profile.currentCollege : profile.highSchool,
        positions: formatPositions(profile.positions),
        positionName: formatList(namedPositions.map((position) => POSITION_NOUNS[position])),
        batsThrows: formatBatsThrows(profile),
        heightIn: formatNullable(profile.heightIn, formatHeight),
        sixtyYard: formatNullable(profile.sixtyYard, formatSeconds),
        popTime: formatNullable(profile.popTime, formatSeconds),
        gpa: formatNullable(profile.gpa, formatGpa),
        socialUrls: profile.socialUrls.join('\n'),
        hsCoachContact: formatContact(profile.hsCoachName, profile.hsCoachPhone, profile.hsCoachEmail),
        travelCoachContact: formatContact(profile.travelCoachName, profile.travelCoachPhone, profile.travelCoachEmail),
        eligibilityLeft: formatNullable(profile.eligibilityYears, (yearCount) => formatCount(yearCount, 'year')),
        portalEntryDate: formatNullable(profile.portalEntryDate, formatMonthAndDay),
        portalWindowClose: formatNullable(profile.portalWindowClose, formatMonthAndDay),
        commitmentDeadline: formatNullable(profile.commitmentDeadline, formatMonthAndDay),
    };
}

function buildProgramValues(program: ProgramDetail, today: CalendarDate): MergeValues {
    // A copy that was saved for offline use can still list events that are over.
    const nextCamp = program.events.find((event) => event.kind === 'camp' && event.startDate >= today);
    return {
        schoolName: getSchoolName(program),
        schoolFullName: program.name,
        schoolNickname: program.nickname,
        schoolCity: program.city,
        division: program.division,
        conference: program.conference,
        campName: nextCamp?.name,
        campDate: nextCamp && formatMonthAndDay(nextCamp.startDate),
    };
}

function formatMonthAndDay(date: CalendarDate): string {
    return formatCalendarDate(date, 'MMMM d');
}

/** Returns null without `name`, because a phone number alone does not say whom to ask for. */
function formatContact(name: string, phone: string, email: string): string | null {
    const details = [name, phone, email].map((detail) => detail.trim());
    return details[0] ? details.filter(Boolean).join(', ') : null;
}
