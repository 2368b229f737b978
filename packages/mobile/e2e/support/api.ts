import { expect } from '@playwright/test';

import type { components } from '@/services/api.generated';

import { API_URL } from './servers';

export type Records = components['schemas']['PartialSyncChanges'];

/** Calls Django and returns the JSON of a successful response. */
export async function requestApi(method: string, path: string, { token, body }: { token?: string; body?: unknown } = {}) {
    const response = await fetch(API_URL + path, {
        method,
        headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
        body: JSON.stringify(body),
    });
    const text = await response.text();
    expect(response.ok, `${method} ${path} returned ${response.status}: ${text.slice(0, 300)}`).toBe(true);
    return JSON.parse(text || 'null');
}

export async function createSession(email: string): Promise<components['schemas']['SessionResponse']> {
    return requestApi('POST', '/dev/sessions', { body: { email } });
}

export async function storeRecords(token: string, changes: Records) {
    const { rejections } = await requestApi('PUT', '/sync', { token, body: { cursor: 0, changes } });
    expect(rejections).toEqual([]);
}
