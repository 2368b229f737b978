import { addCalendarDays, getCalendarYear, type CalendarDate } from '@/domain/dates';
import type { components } from '@/services/api.generated';
import { ANGELO_STATE, buildContactLog, buildOffer, buildProfile, LUBBOCK_CHRISTIAN, ST_EDWARDS, UT_TYLER } from '@test/builders';

import { buildEntries } from './buildEntries';

export function buildPortalRecords(today: CalendarDate): components['schemas']['PartialSyncChanges'] {
    const getDate = (dayOffset: number) => addCalendarDays(today, dayOffset);
    return {
        profiles: [
            buildProfile({
                mode: 'portal',
                firstName: 'Jordan',
                gradYear: getCalendarYear(today) + 2,
                city: 'Waco',
                state: 'TX',
                phone: '(254) 555-0177',
                contactEmail: 'jordan@example.com',
                positions: ['C', '1B'],
                bats: 'L',
                throws: 'R',
                heightIn: 72,
                weightLb: 205,
                sixtyYard: 7.1,
                exitVelo: 101,
                popTime: 1.95,
                gpa: 3.4,
                intendedMajor: 'Kinesiology',
                videoUrl: 'https://example.com/jordan-video',
                currentCollege: 'Lakeview College',
                eligibilityYears: 2,
                portalEntryDate: getDate(-17),
                portalWindowClose: getDate(12),
                commitmentDeadline: getDate(22),
            }),
        ],
        pipelineEntries: buildEntries({
            [UT_TYLER]: 'visited',
            [ANGELO_STATE]: 'inConversation',
            [LUBBOCK_CHRISTIAN]: 'inConversation',
            [ST_EDWARDS]: 'contacted',
            'university-of-tampa-fl': 'researching',
        }),
        contactLogs: [
            buildContactLog({ programId: UT_TYLER, type: 'phone', date: today, notes: 'They need a catcher for next spring.' }),
            buildContactLog({ programId: ANGELO_STATE, type: 'text', direction: 'inbound', date: getDate(-1) }),
            buildContactLog({ programId: LUBBOCK_CHRISTIAN, type: 'phone', date: getDate(-1) }),
            buildContactLog({ programId: ST_EDWARDS, type: 'email', date: getDate(-6) }),
        ],
        offers: [
            buildOffer({
                programId: UT_TYLER,
                amountPerYearUsd: 14_000,
                costOfAttendanceUsd: 26_000,
                rosterGuarantee: true,
                deadline: getDate(3),
            }),
        ],
    };
}
