import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import type { Alert } from '@/domain/alerts/alerts';
import type { ProgramDetail } from '@/domain/programs';

import type { FakeDatabase } from './database';

// The same ids as in the server's sample data. The demo player's records refer to them.
export const DEPARTED_COACH = { staffId: '5a1e0000-0000-4000-8000-000000000001', coachName: 'Lee Sycamore' };
export const DEPARTURE_ALERT_ID = '5a1e0000-0000-4000-8000-000000000002';

function findProgram({ programs }: FakeDatabase, programId: string): ProgramDetail {
    const program = programs.find(({ id }) => id === programId);
    if (!program) {
        throw new Error(`The sample directory has no program with id ${programId}`);
    }
    return program;
}

function getProgramFields({ id, shortName, primaryColor }: ProgramDetail) {
    return { programId: id, programName: shortName, programColor: primaryColor };
}

export function buildSampleAlerts(database: FakeDatabase): Alert[] {
    const now = database.clock.getTime();
    const angeloState = findProgram(database, 'angelo-state-university-tx');
    const newCoach = angeloState.staff.find((member) => member.role === 'recruiting');
    return [
        {
            ...getProgramFields(angeloState),
            id: database.createId(),
            oldStaffId: null,
            newStaffId: newCoach?.id ?? null,
            title: 'New recruiting coordinator',
            message: `${newCoach?.name} has joined the staff.`,
            publishedAt: subHours(now, 2).getTime(),
        },
        {
            ...getProgramFields(findProgram(database, 'west-texas-am-university-tx')),
            id: DEPARTURE_ALERT_ID,
            oldStaffId: DEPARTED_COACH.staffId,
            newStaffId: null,
            title: 'Pitching coach left',
            message: `${DEPARTED_COACH.coachName} is no longer on staff.`,
            publishedAt: subDays(now, 28).getTime(),
        },
    ];
}
