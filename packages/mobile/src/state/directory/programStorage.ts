import type { KeyValueStorage } from '@/services/types';

import { parseStoredValue, serializeStoredValue } from '../storage/storageFormat';
import { getAccountKeyPrefix } from '../storageKeys';
import type { SavedProgram } from './directorySlice';

function getProgramKey(accountId: string, programId: string): string {
    return `${getAccountKeyPrefix(accountId)}programs/${programId}`;
}

export async function readSavedPrograms(
    storage: KeyValueStorage,
    accountId: string,
    programIds: string[]
): Promise<SavedProgram[]> {
    const keys = programIds.map((programId) => getProgramKey(accountId, programId));
    const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
    return entries.flatMap(([, text]) => parseStoredValue<SavedProgram>(text) ?? []);
}

export function writeSavedPrograms(storage: KeyValueStorage, accountId: string, savedPrograms: SavedProgram[]): Promise<void> {
    return storage.multiSet(
        savedPrograms.map((saved) => [getProgramKey(accountId, saved.program.id), serializeStoredValue(saved)])
    );
}

/** Removes every stored program of the account whose id is not in `retainedProgramIds`. */
export async function pruneSavedPrograms(storage: KeyValueStorage, accountId: string, retainedProgramIds: string[]): Promise<void> {
    const keyPrefix = getProgramKey(accountId, '');
    const retainedKeys = new Set(retainedProgramIds.map((programId) => getProgramKey(accountId, programId)));
    const unusedKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix) && !retainedKeys.has(key));
    if (unusedKeys.length > 0) {
        await storage.multiRemove(unusedKeys);
    }
}
