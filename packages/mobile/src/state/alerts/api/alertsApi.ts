import type { components } from '@/services/api.generated';
import { baseApi } from '@/state/api/baseApi';
import { createCachedQuery, type CachedResponse } from '@/state/api/cachedQuery';

type AlertList = components['schemas']['AlertList'];

export const alertsApi = baseApi.injectEndpoints({
    endpoints: (builder) => ({
        listAlerts: builder.query<CachedResponse<AlertList>, void>({
            queryFn: createCachedQuery(() => ({ url: '/alerts', isPinned: true })),
            providesTags: ['Alerts'],
        }),
    }),
});

export const { useListAlertsQuery } = alertsApi;
