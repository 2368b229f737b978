import type { CalendarDate } from '@/domain/dates';
import type { components } from '@/services/api.generated';
import { createHttpClient } from '@/services/httpClient';
import { selectToday } from '@/state/device/deviceSelectors';
import type { Session } from '@/state/session/credentials';
import { startSession } from '@/state/session/sessionLifecycle';
import type { AppThunk } from '@/state/types';

import { buildHighSchoolRecords } from './highSchoolRecords';
import { buildPortalRecords } from './portalRecords';

type Schemas = components['schemas'];

export interface DemoAccount {
    label: string;
    /** Null for a new address on each sign-in. */
    email: string | null;
    buildRecords: (today: CalendarDate) => Schemas['PartialSyncChanges'];
}

export const DEMO_ACCOUNTS: DemoAccount[] = [
    { label: 'New', email: null, buildRecords: () => ({}) },
    { label: 'High school', email: 'highschool@example.com', buildRecords: buildHighSchoolRecords },
    { label: 'Portal', email: 'portal@example.com', buildRecords: buildPortalRecords },
];

/** Signs in through the development server. An account that is still empty gets its sample records first. */
export function signInToDemoAccount(account: DemoAccount): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        const httpClient = createHttpClient(services);
        const email = account.email ?? `player-${services.createUuid().slice(0, 8)}@example.com`;
        const { data: session } = await httpClient.post<Session>('/dev/sessions', { email });
        const headers = { Authorization: `Bearer ${session.token}` };
        const { data: stored } = await httpClient.put<Schemas['SyncResponse']>('/sync', { cursor: 0 }, { headers });
        if (stored.cursor === 0) {
            await httpClient.put('/sync', { cursor: 0, changes: account.buildRecords(selectToday(getState())) }, { headers });
        }
        await dispatch(startSession(session));
    };
}
