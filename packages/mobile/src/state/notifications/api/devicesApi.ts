import type { AxiosInstance } from 'axios';

import type { components } from '@/services/api.generated';

/** Registers `pushToken` for the current session, or stops its pushes if `pushToken` is null. */
export async function savePushToken(httpClient: AxiosInstance, pushToken: string | null): Promise<void> {
    if (pushToken === null) {
        await httpClient.delete('/devices/current');
    } else {
        await httpClient.put('/devices/current', { pushToken } satisfies components['schemas']['Device']);
    }
}
