import type { DraftingStatus } from '@/domain/drafting/draftNotices';
import type { DraftRequest } from '@/domain/drafting/sharedProfile';
import type { components } from '@/services/api.generated';
import { baseApi } from '@/state/api/baseApi';

// The server may call the model twice.
const DRAFT_TIMEOUT_MS = 90_000;

const draftingApi = baseApi.enhanceEndpoints({ addTagTypes: ['DraftingStatus'] }).injectEndpoints({
    endpoints: (builder) => ({
        getDraftingStatus: builder.query<DraftingStatus, void>({
            query: () => ({ url: '/ai/status' }),
            providesTags: ['DraftingStatus'],
            // A stale count of 0 would block the player after the reset.
            keepUnusedDataFor: 0,
        }),
        generateDraft: builder.mutation<components['schemas']['GeneratedDraft'], DraftRequest>({
            query: (data) => ({ url: '/ai/draft', method: 'POST', data, timeout: DRAFT_TIMEOUT_MS }),
            invalidatesTags: ['DraftingStatus'],
        }),
    }),
});

export const { useGetDraftingStatusQuery, useGenerateDraftMutation } = draftingApi;
