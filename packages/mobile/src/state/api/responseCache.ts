import type { KeyValueStorage } from '@/services/types';

import { parseStoredValue, serializeStoredValue } from '../storage/storageFormat';
import { getAccountKeyPrefix } from '../storageKeys';

// A response is at most about 25 kB.
export const MAX_CACHED_RESPONSE_COUNT = 100;

interface CacheEntry {
    url: string;
    value: unknown;
    /** A pinned response is never evicted. */
    isPinned: boolean;
}

function getIndexKey(accountId: string): string {
    return `${getAccountKeyPrefix(accountId)}responseIndex`;
}

function getResponseKey(accountId: string, url: string): string {
    return `${getAccountKeyPrefix(accountId)}responses${url}`;
}

/** Moves `url` to the front of the index and removes the responses that no longer fit in it. */
async function updateIndex(storage: KeyValueStorage, accountId: string, url: string): Promise<void> {
    const storedUrls = parseStoredValue<string[]>(await storage.getItem(getIndexKey(accountId))) ?? [];
    const urls = [url, ...storedUrls.filter((storedUrl) => storedUrl !== url)];
    const evictedUrls = urls.splice(MAX_CACHED_RESPONSE_COUNT);
    if (evictedUrls.length > 0) {
        await storage.multiRemove(evictedUrls.map((evictedUrl) => getResponseKey(accountId, evictedUrl)));
    }
    await storage.setItem(getIndexKey(accountId), serializeStoredValue(urls));
}

export async function readCachedResponse<Value>(storage: KeyValueStorage, accountId: string, url: string): Promise<Value | null> {
    return parseStoredValue<Value>(await storage.getItem(getResponseKey(accountId, url)));
}

export async function writeCachedResponse(storage: KeyValueStorage, accountId: string, entry: CacheEntry): Promise<void> {
    if (!entry.isPinned) {
        await updateIndex(storage, accountId, entry.url);
    }
    await storage.setItem(getResponseKey(accountId, entry.url), serializeStoredValue(entry.value));
}
