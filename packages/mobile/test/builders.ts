import { v5 as createUuidV5 } from 'uuid';

import { BLANK_PROFILE } from '@/domain/profile/blankProfile';
import type { ProgramDetail, ProgramEvent, StaffMember } from '@/domain/programs';
import { getAlertReadId, getPipelineEntryId, PROFILE_ID } from '@/domain/recordIds';
import type { AlertRead, ContactLog, CustomStaffMember, Draft, Offer, PipelineEntry, Profile, Template } from '@/domain/records';

export const ANGELO_STATE = 'angelo-state-university-tx';
export const UT_TYLER = 'university-of-texas-at-tyler-tx';
export const WEST_TEXAS_AM = 'west-texas-am-university-tx';
export const ST_EDWARDS = 'st-edwards-university-tx';
export const LUBBOCK_CHRISTIAN = 'lubbock-christian-university-tx';

const CREATED_AT = Date.UTC(2026, 0, 1, 18);

let idCount = 0;

function createId(): string {
    idCount += 1;
    return createUuidV5(`record/${idCount}`, createUuidV5.URL);
}

/** A profile as onboarding leaves it: a mode, a name and a graduation year. */
export function buildProfile(overrides: Partial<Profile> = {}): Profile {
    return {
        ...BLANK_PROFILE,
        id: PROFILE_ID,
        updatedAt: CREATED_AT,
        mode: 'highSchool',
        firstName: 'Alex',
        lastName: 'Demo',
        gradYear: 2028,
        ...overrides,
    };
}

export function buildPipelineEntry({ programId = ANGELO_STATE, ...overrides }: Partial<PipelineEntry> = {}): PipelineEntry {
    return {
        id: getPipelineEntryId(programId),
        updatedAt: CREATED_AT,
        createdAt: CREATED_AT,
        programId,
        stage: 'researching',
        priority: 1024,
        notes: '',
        followUpDate: null,
        ...overrides,
    };
}

export function buildContactLog(overrides: Partial<ContactLog> = {}): ContactLog {
    return {
        id: createId(),
        updatedAt: CREATED_AT,
        createdAt: CREATED_AT,
        programId: ANGELO_STATE,
        staffId: null,
        customStaffId: null,
        coachName: '',
        type: 'email',
        direction: 'outbound',
        date: '2027-01-05',
        notes: '',
        draftId: null,
        ...overrides,
    };
}

export function buildOffer(overrides: Partial<Offer> = {}): Offer {
    return {
        id: createId(),
        updatedAt: CREATED_AT,
        createdAt: CREATED_AT,
        programId: ANGELO_STATE,
        scholarshipType: 'athletic',
        amountPerYearUsd: 10_000,
        costOfAttendanceUsd: null,
        nil: false,
        nilNotes: '',
        rosterGuarantee: false,
        deadline: null,
        status: 'open',
        notes: '',
        isWritten: false,
        guaranteedYears: null,
        ...overrides,
    };
}

export function buildTemplate(overrides: Partial<Template> = {}): Template {
    return {
        id: createId(),
        updatedAt: CREATED_AT,
        name: 'My template',
        channel: 'email',
        subject: 'Hello',
        body: 'Hello from {firstName}.',
        ...overrides,
    };
}

export function buildDraft(overrides: Partial<Draft> = {}): Draft {
    return {
        id: createId(),
        updatedAt: CREATED_AT,
        programId: ANGELO_STATE,
        staffId: null,
        customStaffId: null,
        coachName: '',
        recipient: '',
        templateId: null,
        channel: 'email',
        subject: 'Hello',
        body: 'Hello from Alex.',
        aiGenerated: false,
        status: 'draft',
        sentAt: null,
        ...overrides,
    };
}

export function buildCustomStaffMember(overrides: Partial<CustomStaffMember> = {}): CustomStaffMember {
    return {
        id: createId(),
        updatedAt: CREATED_AT,
        programId: ANGELO_STATE,
        name: 'Jordan Custom',
        title: 'Assistant Coach',
        email: 'jcustom@example.edu',
        phone: '',
        social: '',
        ...overrides,
    };
}

export function buildAlertRead(alertId: string): AlertRead {
    return { id: getAlertReadId(alertId), updatedAt: CREATED_AT, alertId, readAt: CREATED_AT };
}

export function buildProgram(overrides: Partial<ProgramDetail> = {}): ProgramDetail {
    return {
        id: ANGELO_STATE,
        name: 'Angelo State University',
        shortName: 'Angelo State',
        nickname: 'Rams',
        division: 'D2',
        conference: 'Lone Star Conference',
        city: 'San Angelo',
        state: 'TX',
        public: true,
        enrollment: 10_900,
        primaryColor: '',
        costInStateUsd: 22_400,
        costOutOfStateUsd: 34_000,
        costYear: '2024-25',
        websiteUrl: '',
        athleticsUrl: '',
        staff: [],
        events: [],
        ...overrides,
    };
}

export function buildStaffMember(overrides: Partial<StaffMember> = {}): StaffMember {
    return {
        id: createId(),
        programId: ANGELO_STATE,
        name: 'Pat Example',
        title: 'Head Coach',
        role: 'head',
        email: 'pexample@example.edu',
        phone: '',
        social: '',
        startedAt: null,
        ...overrides,
    };
}

export function buildEvent(overrides: Partial<ProgramEvent> = {}): ProgramEvent {
    return {
        id: createId(),
        programId: ANGELO_STATE,
        kind: 'camp',
        name: 'Prospect Camp',
        startDate: '2027-01-23',
        endDate: '2027-01-23',
        location: 'San Angelo, TX',
        costUsd: 150,
        signupUrl: '',
        ...overrides,
    };
}
