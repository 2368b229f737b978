import { useRef, useState } from 'react';

import type { ApiError } from '@/services/apiError';

/** Tracks one sign-in request at a time. `sendRequest` resolves to true on success, and ignores calls while one is pending. */
export function useSignInRequest() {
    const [isPending, setIsPending] = useState(false);
    const [error, setError] = useState<ApiError | null>(null);
    const isPendingRef = useRef(false);

    const sendRequest = async (request: () => Promise<ApiError | null>): Promise<boolean> => {
        if (isPendingRef.current) {
            return false;
        }
        isPendingRef.current = true;
        setIsPending(true);
        setError(null);
        try {
            const requestError = await request();
            setError(requestError);
            return requestError === null;
        } finally {
            isPendingRef.current = false;
            setIsPending(false);
        }
    };

    return { isPending, error, sendRequest, clearError: () => setError(null) };
}
