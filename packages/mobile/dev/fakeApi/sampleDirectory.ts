import { v5 as createUuidV5 } from 'uuid';

import { addCalendarDays, type CalendarDate } from '@/domain/dates';
import { formatLocation, type ProgramDetail, type ProgramEvent, type ProgramSummary, type StaffMember } from '@/domain/programs';

import programRows from './programs.json';

const PROGRAM_IDS_WITHOUT_STAFF = ['adrian-college-mi', 'cisco-college-tx', 'doane-university-ne'];

const SAMPLE_STAFF = [
    {
        name: 'Pat Example',
        title: 'Head Coach',
        role: 'head',
        email: 'pexample@example.edu',
        phone: '(325) 555-0101',
        social: '@CoachExample',
    },
    {
        name: 'Sam Sample',
        title: 'Recruiting Coordinator',
        role: 'recruiting',
        email: 'ssample@example.edu',
        phone: '(325) 555-0102',
        social: '@CoachSample',
    },
    { name: 'Lee Placeholder', title: 'Pitching Coach', role: 'other', email: 'lplaceholder@example.edu', phone: '', social: '' },
] as const;

const SAMPLE_EVENTS = [
    { kind: 'camp', name: 'Prospect Camp', costUsd: 150, dayOffset: 21 },
    { kind: 'showcase', name: 'Regional Showcase', costUsd: null, dayOffset: 60 },
] as const;

function createSampleId(program: ProgramSummary, name: string): string {
    return createUuidV5(`${program.id}/${name}`, createUuidV5.URL);
}

function buildStaff(program: ProgramSummary): StaffMember[] {
    return SAMPLE_STAFF.map((member) => ({
        ...member,
        id: createSampleId(program, member.name),
        programId: program.id,
        startedAt: '2022-07-01',
    }));
}

function buildEvents(program: ProgramSummary, today: CalendarDate): ProgramEvent[] {
    return SAMPLE_EVENTS.map(({ dayOffset, ...event }) => ({
        ...event,
        id: createSampleId(program, event.name),
        programId: program.id,
        startDate: addCalendarDays(today, dayOffset),
        endDate: addCalendarDays(today, dayOffset + 1),
        location: formatLocation(program),
        signupUrl: 'https://example.edu/camps',
    }));
}

function buildProgramDetail(program: ProgramSummary, today: CalendarDate): ProgramDetail {
    if (PROGRAM_IDS_WITHOUT_STAFF.includes(program.id)) {
        return { ...program, staff: [], events: [] };
    }
    return { ...program, staff: buildStaff(program), events: buildEvents(program, today) };
}

/** Returns real programs from the shipped directory, with invented staff and events. */
export function buildSampleDirectory(today: CalendarDate): ProgramDetail[] {
    return (programRows as ProgramSummary[]).map((program) => buildProgramDetail(program, today));
}
