import { addCalendarDays, getCalendarYear, parseCalendarDate, type CalendarDate } from '@/domain/dates';
import type { ContactLog, Draft, Offer, Profile } from '@/domain/records';
import type { components } from '@/services/api.generated';
import {
    ANGELO_STATE,
    buildAlertRead,
    buildContactLog,
    buildDraft,
    buildOffer,
    buildProfile,
    buildTemplate,
    LUBBOCK_CHRISTIAN,
    ST_EDWARDS,
    UT_TYLER,
    WEST_TEXAS_AM,
} from '@test/builders';

import { buildEntries } from './buildEntries';
import { DEPARTED_COACH, DEPARTURE_ALERT_ID } from '../fakeApi/sampleAlerts';

const TRINITY = 'trinity-university-tx';
const ST_MARYS = 'st-marys-university-tx';
const CISCO = 'cisco-college-tx';

function buildDemoProfile(gradYear: number): Profile {
    return buildProfile({
        gradYear,
        highSchool: 'Lakeview High School',
        city: 'Austin',
        state: 'TX',
        phone: '(512) 555-0142',
        contactEmail: 'alex@example.com',
        positions: ['RHP', 'SS'],
        bats: 'R',
        throws: 'R',
        heightIn: 73,
        weightLb: 180,
        fastballMph: 87,
        exitVelo: 92,
        satScore: 1210,
        intendedMajor: 'Business',
        videoUrl: 'https://example.com/alex-video',
        socialUrls: ['https://example.com/alexdemo'],
        hsCoachName: 'Dana Rivers',
        hsCoachEmail: 'drivers@example.edu',
        hsCoachPhone: '(512) 555-0110',
        travelTeam: 'Austin Aces',
        travelCoachName: 'Chris Fields',
        travelCoachEmail: 'cfields@example.com',
        travelCoachPhone: '(512) 555-0111',
    });
}

function buildSentIntroduction(gradYear: number, sentOn: CalendarDate): Draft {
    return buildDraft({
        programId: ST_EDWARDS,
        coachName: 'Pat Example',
        recipient: 'pexample@example.edu',
        subject: `${gradYear} RHP Alex Demo · 87 mph · Austin, TX`,
        body: [
            'Coach Example,',
            `I'm a ${gradYear} right-handed pitcher at Lakeview High School in Austin, and St. Edward's is high on my list.`,
            'My latest bullpen:\nhttps://example.com/alex-video',
            'Are you still looking for pitchers in my class?',
            'Thank you,\nAlex Demo',
        ].join('\n\n'),
        status: 'sent',
        sentAt: parseCalendarDate(sentOn).setHours(16),
    });
}

function buildDemoLogs(today: CalendarDate, introductionId: string): ContactLog[] {
    const buildLog = (programId: string, daysAgo: number, fields: Partial<ContactLog>) =>
        buildContactLog({ programId, date: addCalendarDays(today, -daysAgo), ...fields });
    return [
        buildLog(ANGELO_STATE, 2, { type: 'phone', notes: 'Wants to see my spring schedule. Call back after the first start.' }),
        buildLog(ANGELO_STATE, 20, { type: 'visit', notes: 'Toured the field and the dorms. Offer made over lunch.' }),
        buildLog(ANGELO_STATE, 38, { type: 'text', direction: 'inbound', notes: 'Liked the bullpen video.' }),
        buildLog(ANGELO_STATE, 45, { type: 'email' }),
        buildLog(UT_TYLER, 5, { type: 'visit', notes: 'Threw a bullpen for the staff.' }),
        buildLog(WEST_TEXAS_AM, 6, { type: 'email' }),
        buildLog(WEST_TEXAS_AM, 34, { type: 'phone', ...DEPARTED_COACH }),
        buildLog(WEST_TEXAS_AM, 41, { type: 'text', direction: 'inbound', ...DEPARTED_COACH }),
        buildLog(WEST_TEXAS_AM, 50, { type: 'email', ...DEPARTED_COACH }),
        buildLog(LUBBOCK_CHRISTIAN, 7, { type: 'visit', notes: 'Small classes. Two senior starters leave next year.' }),
        buildLog(TRINITY, 3, { type: 'phone', notes: 'Asked for my transcript.' }),
        buildLog(ST_MARYS, 4, { type: 'dm' }),
        buildLog(CISCO, 8, { type: 'email', coachName: '' }),
        buildLog(ST_EDWARDS, 15, { type: 'email', draftId: introductionId }),
    ];
}

function buildDemoOffers(today: CalendarDate): Offer[] {
    return [
        buildOffer({
            programId: UT_TYLER,
            amountPerYearUsd: 12_000,
            costOfAttendanceUsd: 26_000,
            rosterGuarantee: true,
            deadline: addCalendarDays(today, 6),
        }),
        buildOffer({
            programId: ANGELO_STATE,
            scholarshipType: 'combined',
            amountPerYearUsd: 11_200,
            costOfAttendanceUsd: 22_400,
            rosterGuarantee: true,
            nil: true,
            nilNotes: 'Paid youth camps each summer.',
            isWritten: true,
            guaranteedYears: 2,
            deadline: addCalendarDays(today, 37),
        }),
        buildOffer({
            programId: WEST_TEXAS_AM,
            scholarshipType: 'preferredWalkOn',
            amountPerYearUsd: 0,
            costOfAttendanceUsd: 21_000,
        }),
    ];
}

export function buildHighSchoolRecords(today: CalendarDate): components['schemas']['PartialSyncChanges'] {
    const gradYear = getCalendarYear(today) + 1;
    const introduction = buildSentIntroduction(gradYear, addCalendarDays(today, -15));
    return {
        profiles: [buildDemoProfile(gradYear)],
        pipelineEntries: buildEntries({
            [ANGELO_STATE]: 'visited',
            [UT_TYLER]: 'visited',
            [WEST_TEXAS_AM]: 'inConversation',
            [LUBBOCK_CHRISTIAN]: 'visited',
            [TRINITY]: 'inConversation',
            [ST_MARYS]: 'inConversation',
            [ST_EDWARDS]: 'contacted',
            [CISCO]: 'contacted',
            'texas-am-university-tx': 'researching',
            'louisiana-state-university-la': 'researching',
            'university-of-tampa-fl': 'researching',
            'doane-university-ne': 'researching',
        }),
        contactLogs: buildDemoLogs(today, introduction.id),
        offers: buildDemoOffers(today),
        drafts: [introduction],
        templates: [
            buildTemplate({
                name: 'Summer schedule',
                updatedAt: parseCalendarDate(addCalendarDays(today, -5)).getTime(),
                subject: '{firstName} {lastName}: summer schedule',
                body: 'Coach,\n\nI play for {travelTeam} this summer. May I send you our schedule?\n\n{firstName} {lastName}',
            }),
        ],
        alertReads: [buildAlertRead(DEPARTURE_ALERT_ID)],
    };
}
