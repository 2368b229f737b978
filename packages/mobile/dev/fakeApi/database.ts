import { v5 as createUuidV5 } from 'uuid';

import { toCalendarDate } from '@/domain/dates';
import type { ProgramDetail } from '@/domain/programs';
import type { RecordVersion } from '@/domain/sync/localRecords';
import type { Clock } from '@/services/types';

import { buildSampleDirectory } from './sampleDirectory';
import { createSocketServer, type SocketServer } from './socketServer';
import type { Schemas } from './types';

/** A record or tombstone, with the cursor value at which it was stored. */
export interface FakeRow extends RecordVersion {
    version: number;
}

export interface FakeAccount {
    id: string;
    email: string;
    isDeleted: boolean;
    version: number;
    /** By record key. */
    rows: Map<string, FakeRow>;
}

export interface SignInEmail {
    token: string;
    code: string;
    expiresAt: number;
}

export interface FakeDatabase {
    clock: Clock;
    epoch: string;
    programs: ProgramDetail[];
    alerts: Schemas['Alert'][];
    accounts: FakeAccount[];
    /** By session token. */
    sessions: Map<string, FakeAccount>;
    /** The latest unused sign-in email, by address. */
    signInEmails: Map<string, SignInEmail>;
    socketServer: SocketServer;
    createId(): string;
}

export function createDatabase(clock: Clock): FakeDatabase {
    const sessions = new Map<string, FakeAccount>();
    const startedAt = clock.getTime();
    let idCount = 0;
    return {
        clock,
        epoch: '1',
        programs: buildSampleDirectory(toCalendarDate(startedAt)),
        alerts: [],
        accounts: [],
        sessions,
        signInEmails: new Map(),
        socketServer: createSocketServer((token) => {
            const account = sessions.get(token);
            return account && !account.isDeleted ? account.id : null;
        }),
        // The start time keeps a reloaded fake from reusing an account id under which the phone still stores records.
        createId: () => createUuidV5(`${startedAt}/${++idCount}`, createUuidV5.URL),
    };
}

function createAccount(database: FakeDatabase, email: string): FakeAccount {
    const account: FakeAccount = { id: database.createId(), email, isDeleted: false, version: 0, rows: new Map() };
    database.accounts.push(account);
    return account;
}

export function createSession(database: FakeDatabase, email: string): Schemas['SessionResponse'] {
    const account =
        database.accounts.find((candidate) => candidate.email === email && !candidate.isDeleted) ?? createAccount(database, email);
    const token = database.createId();
    database.sessions.set(token, account);
    return { token, accountId: account.id, email };
}
