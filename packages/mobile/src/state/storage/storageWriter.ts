import type { KeyValueStorage } from '@/services/types';

import { createTaskQueue } from '../taskQueue';
import { serializeStoredValue } from './storageFormat';

/** A write buffer. A value stays in it until storage has accepted it, even after its session has expired. */
export interface StorageWriter {
    setValue(key: string, data: unknown): void;
    /** A checkpoint is stored only after every value that was set before it. */
    setCheckpoint(key: string, data: unknown): void;
    flush(): Promise<void>;
    /** Removes every buffered and stored value whose key starts with `keyPrefix`. */
    removeByPrefix(keyPrefix: string): Promise<void>;
}

export function createStorageWriter(storage: KeyValueStorage): StorageWriter {
    const queue = createTaskQueue();
    const values = new Map<string, string>();
    const checkpoints = new Map<string, string>();

    async function writeEntries(buffer: Map<string, string>, entries: [string, string][]): Promise<void> {
        if (entries.length === 0) {
            return;
        }
        await storage.multiSet(entries);
        entries.filter(([key, text]) => buffer.get(key) === text).forEach(([key]) => buffer.delete(key));
    }

    // multiSet is not atomic on iOS, so checkpoints need a second call.
    async function writeBuffers(): Promise<void> {
        const checkpointEntries = [...checkpoints];
        await writeEntries(values, [...values]);
        await writeEntries(checkpoints, checkpointEntries);
    }

    async function removeKeys(keyPrefix: string): Promise<void> {
        const hasPrefix = (key: string) => key.startsWith(keyPrefix);
        for (const buffer of [values, checkpoints]) {
            [...buffer.keys()].filter(hasPrefix).forEach((key) => buffer.delete(key));
        }
        const storedKeys = (await storage.getAllKeys()).filter(hasPrefix);
        if (storedKeys.length > 0) {
            await storage.multiRemove(storedKeys);
        }
    }

    return {
        setValue: (key, data) => values.set(key, serializeStoredValue(data)),
        setCheckpoint: (key, data) => checkpoints.set(key, serializeStoredValue(data)),
        flush: () => queue.enqueueCoalesced(writeBuffers),
        removeByPrefix: (keyPrefix) => queue.enqueue(() => removeKeys(keyPrefix)),
    };
}
