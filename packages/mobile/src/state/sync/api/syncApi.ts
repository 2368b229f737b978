import { AxiosError, isAxiosError, type AxiosInstance } from 'axios';
import { z } from 'zod';

import { RECORD_TYPES } from '@/domain/records';
import type { SyncRequest } from '@/domain/sync/syncRequest';
import type { SyncResponse } from '@/domain/sync/syncResponse';
import { toApiError } from '@/services/apiError';

import type { SyncFailure } from '../syncSlice';

const MAX_RETRY_AFTER_SECONDS = 3_600;

const versionsSchema = z.array(z.object({ id: z.string(), updatedAt: z.number() }));

// Only the fields that decide what is acknowledged and stored. The server has validated the content of each record.
const responseSchema = z.object({
    cursor: z.number(),
    epoch: z.string(),
    hasMore: z.boolean(),
    changes: z.object(Object.fromEntries(RECORD_TYPES.map((type) => [type, versionsSchema]))),
    deletions: versionsSchema,
    rejections: z.array(z.object({ id: z.string() })),
});

export async function putSync(httpClient: AxiosInstance, request: SyncRequest): Promise<SyncResponse> {
    const { data, config } = await httpClient.put<SyncResponse>('/sync', request);
    if (!responseSchema.safeParse(data).success) {
        throw new AxiosError('The body of PUT /sync is not a SyncResponse', AxiosError.ERR_BAD_RESPONSE, config);
    }
    return data;
}

export function toSyncFailure(error: unknown): SyncFailure {
    const { status, code } = toApiError(error);
    if (status === 429) return 'rateLimited';
    // A body that is not ours comes from the player's network, unless it is a gateway's 5xx page.
    if (code === 'invalid_response' && (status ?? 0) < 500) return 'invalidResponse';
    return status === null ? 'unreachable' : 'serverError';
}

/** Returns the delay that the response's Retry-After header asks for, or 0. */
export function getRetryAfterMs(error: unknown): number {
    const seconds = isAxiosError(error) ? Number(error.response?.headers['retry-after']) : 0;
    return seconds > 0 ? Math.min(seconds, MAX_RETRY_AFTER_SECONDS) * 1_000 : 0;
}
