import { useEffect, useState } from 'react';

import { Button } from '@/components/common/Button';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import type { ApiError } from '@/services/apiError';
import type { AppleCredential } from '@/services/types';
import { signInWithApple } from '@/state/session/sessionThunks';
import { useAppTheme } from '@/styles/theme';
import { radius, sizes } from '@/styles/tokens';

import { SignInErrorNotice } from './SignInErrorNotice';
import { useSignInRequest } from './useSignInRequest';

const CREDENTIAL_REQUEST_ERROR: ApiError = { status: null, code: 'apple_unavailable', fields: {} };

/** Renders nothing on a phone without Sign in with Apple. */
export function AppleSignIn() {
    const dispatch = useAppDispatch();
    const { appleAuth } = useServices();
    const { colorScheme } = useAppTheme();
    const { isPending, error, sendRequest } = useSignInRequest();
    const [isAvailable, setIsAvailable] = useState(false);

    useEffect(() => {
        void appleAuth.isAvailable().then(setIsAvailable);
    }, [appleAuth]);

    const handlePress = () =>
        sendRequest(async () => {
            let credential: AppleCredential | null;
            try {
                credential = await appleAuth.requestCredential();
            } catch {
                return CREDENTIAL_REQUEST_ERROR;
            }
            return credential && dispatch(signInWithApple(credential));
        });

    if (!isAvailable) {
        return null;
    }
    return (
        <>
            {isPending ? (
                <Button label="Signing in" variant="tonal" isLoading onPress={handlePress} />
            ) : (
                <appleAuth.Button
                    colorScheme={colorScheme}
                    height={sizes.button}
                    cornerRadius={radius.button}
                    onPress={handlePress}
                />
            )}
            <SignInErrorNotice error={error} onRetry={handlePress} />
        </>
    );
}
