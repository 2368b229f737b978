import type { components } from '@/services/api.generated';
import { toApiError } from '@/services/apiError';

import { selectInstallationId, selectIsOnline } from '../device/deviceSelectors';
import { selectPreferences } from '../preferences/preferenceSelectors';
import type { AppThunk } from '../types';

/** Sends the event's name and the installation id, without the session token. An event that cannot be sent is dropped. */
export function trackEvent(name: components['schemas']['AnalyticsEventName']): AppThunk {
    return (_dispatch, getState, { httpClient }) => {
        const state = getState();
        const installationId = selectInstallationId(state);
        if (installationId !== null && selectPreferences(state).isAnalyticsEnabled && selectIsOnline(state)) {
            const body: components['schemas']['AnalyticsRequest'] = { installationId, events: [{ name }] };
            httpClient.post('/analytics/events', body).catch(toApiError);
        }
    };
}
