import { randomUUID } from 'node:crypto';

import type { Alert } from '@/domain/alerts/alerts';

import { ANGELO_STATE } from './builders';

/** By default, published two hours before the tests' default time. */
export function buildAlert(overrides: Partial<Alert> = {}): Alert {
    return {
        id: randomUUID(),
        programId: ANGELO_STATE,
        programName: 'Angelo State',
        programColor: '',
        oldStaffId: null,
        newStaffId: null,
        title: 'New recruiting coordinator',
        message: 'Sam Sample has joined the staff.',
        publishedAt: Date.parse('2027-01-09T10:00:00-06:00'),
        ...overrides,
    };
}
