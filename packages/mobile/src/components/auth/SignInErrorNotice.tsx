import { Notice } from '@/components/common/Notice';
import type { ApiError } from '@/services/apiError';

import { describeSignInError, isRetryableSignInError } from './signInErrorText';

interface SignInErrorNoticeProps {
    error: ApiError | null;
    onRetry: () => void;
}

export function SignInErrorNotice({ error, onRetry }: SignInErrorNoticeProps) {
    if (!error) {
        return null;
    }
    const action = isRetryableSignInError(error) ? { label: 'Retry', onPress: onRetry } : undefined;
    return <Notice tone="error" message={describeSignInError(error)} action={action} />;
}
