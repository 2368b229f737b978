import { useEffect, useRef, useState } from 'react';

import { getDraftNotice } from '@/domain/drafting/draftNotices';
import type { DraftRequest } from '@/domain/drafting/sharedProfile';
import { selectIsOnline, selectToday } from '@/state/device/deviceSelectors';
import { useGenerateDraftMutation, useGetDraftingStatusQuery } from '@/state/drafting/api/draftingApi';

import { useAppSelector } from './useAppStore';

/** Loads the daily quota while `isActive`, and cancels a running generation when that ends. */
export function useDraftGeneration(isActive: boolean) {
    const isOnline = useAppSelector(selectIsOnline);
    const today = useAppSelector(selectToday);
    const { currentData: status } = useGetDraftingStatusQuery(undefined, { skip: !isActive || !isOnline });
    const [sendRequest, { isLoading: isGenerating }] = useGenerateDraftMutation();
    const [errorCode, setErrorCode] = useState<string>();
    const runningRequest = useRef<{ abort: () => void }>(null);

    useEffect(
        () => () => {
            runningRequest.current?.abort();
            setErrorCode(undefined);
        },
        [isActive]
    );

    const cancelGeneration = () => runningRequest.current?.abort();

    /** Resolves to undefined after a failure or a cancellation. */
    async function generateDraft(draftRequest: DraftRequest) {
        cancelGeneration();
        setErrorCode(undefined);
        const request = sendRequest(draftRequest);
        runningRequest.current = request;
        const { data, error } = await request;
        // The error of an aborted request has no code.
        setErrorCode(error?.code);
        return data;
    }

    return {
        status,
        notice: getDraftNotice({ isOnline, status, errorCode, today }),
        isGenerating,
        generateDraft,
        cancelGeneration,
    };
}
