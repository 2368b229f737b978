import { RECORD_TYPES } from '@/domain/records';
import type { LocalRecord } from '@/domain/sync/localRecords';
import { INITIAL_CHECKPOINT, type SyncCheckpoint } from '@/domain/sync/syncRequest';
import type { KeyValueStorage } from '@/services/types';

import type { AccountPreferences } from '../preferences/preferences';
import { getAccountPreferencesKey, getCheckpointKey, getCorruptKeyPrefix, getRecordKeyPrefix } from '../storageKeys';
import { parseStoredValue } from './storageFormat';

export interface StoredAccount {
    records: LocalRecord[];
    corruptRecordCount: number;
    checkpoint: SyncCheckpoint;
    preferences: Partial<AccountPreferences> | null;
}

async function readRecords(storage: KeyValueStorage, accountId: string) {
    const keyPrefix = getRecordKeyPrefix(accountId);
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const records: LocalRecord[] = [];
    const corruptEntries: [string, string][] = [];
    for (const [key, text] of keys.length > 0 ? await storage.multiGet(keys) : []) {
        if (text === null) {
            throw new Error(`Storage lists the key ${key} but returned no value for it`);
        }
        const record = parseStoredValue<LocalRecord>(text);
        if (record && RECORD_TYPES.includes(record.type)) {
            records.push(record);
        } else {
            corruptEntries.push([key, text]);
        }
    }
    return { records, corruptEntries };
}

/** Keeps the unparsable text under other keys, and removes the checkpoint so that the server's copies are pulled again. */
async function moveCorruptEntries(storage: KeyValueStorage, accountId: string, entries: [string, string][]): Promise<void> {
    const toCorruptKey = (key: string) => key.replace(getRecordKeyPrefix(accountId), getCorruptKeyPrefix(accountId));
    await storage.multiRemove([getCheckpointKey(accountId)]);
    await storage.multiSet(entries.map(([key, text]) => [toCorruptKey(key), text]));
    await storage.multiRemove(entries.map(([key]) => key));
}

/** Rejects if any read fails: an account is never opened with part of its records. */
export async function readStoredAccount(storage: KeyValueStorage, accountId: string): Promise<StoredAccount> {
    const { records, corruptEntries } = await readRecords(storage, accountId);
    if (corruptEntries.length > 0) {
        await moveCorruptEntries(storage, accountId, corruptEntries);
    }
    return {
        records,
        corruptRecordCount: corruptEntries.length,
        checkpoint: parseStoredValue<SyncCheckpoint>(await storage.getItem(getCheckpointKey(accountId))) ?? INITIAL_CHECKPOINT,
        preferences: parseStoredValue(await storage.getItem(getAccountPreferencesKey(accountId))),
    };
}
