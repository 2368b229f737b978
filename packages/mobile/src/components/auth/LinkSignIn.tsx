import { Redirect } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import type { SignInLink } from '@/domain/signIn';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';
import { selectPreferences } from '@/state/preferences/preferenceSelectors';
import { selectSession } from '@/state/session/sessionSelectors';
import { signInWithLink } from '@/state/session/sessionThunks';

import { describeSignInError, isRetryableSignInError } from './signInErrorText';
import { UnusableLinkState } from './UnusableLinkState';
import { useSignInRequest } from './useSignInRequest';
import { WaitingState } from './WaitingState';

export function LinkSignIn({ email, token }: SignInLink) {
    const dispatch = useAppDispatch();
    const goBack = useGoBack();
    const session = useAppSelector(selectSession);
    const requestedEmail = useAppSelector((state) => selectPreferences(state).requestedSignInEmail);
    const { isPending, error, sendRequest } = useSignInRequest();

    // Anyone can send a link to their own account, so a link that this phone did not request needs confirmation.
    const isExpectedLink = session === null && requestedEmail === email;
    const handleSignIn = () => sendRequest(() => dispatch(signInWithLink({ email, token })));
    const signInAutomatically = useEffectEvent(handleSignIn);

    useEffect(() => {
        if (isExpectedLink) {
            void signInAutomatically();
        }
    }, [isExpectedLink]);

    const isSignedIn = session?.email === email;
    const [wasSignedInOnOpen] = useState(isSignedIn);

    useEffect(() => {
        if (wasSignedInOnOpen) {
            goBack();
        }
    }, [wasSignedInOnOpen, goBack]);

    // After a new sign-in the route guards remove the earlier screens, so there is nothing to go back to.
    if (isSignedIn && !wasSignedInOnOpen) {
        return <Redirect href="/" />;
    }
    if (error) {
        return isRetryableSignInError(error) ? (
            <ErrorState
                title="Couldn’t sign you in"
                message={describeSignInError(error)}
                isOffline={error.status === null}
                onRetry={handleSignIn}
            >
                <Button label="Cancel" variant="text" onPress={goBack} />
            </ErrorState>
        ) : (
            <UnusableLinkState isExpired={error.code === 'sign_in_token_expired'} />
        );
    }
    if (isPending || isExpectedLink || isSignedIn) {
        return <WaitingState title="Signing you in" message={email} />;
    }
    const accountSwitchWarning = session ? ` You’ll be signed out of ${session.email || 'your current account'}.` : '';
    return (
        <EmptyState
            icon="shield-account-outline"
            title="Is this your email?"
            message={`This link signs in as ${email}. Continue only if that address is yours.${accountSwitchWarning}`}
            action={{ label: 'Yes, sign me in', onPress: handleSignIn }}
        >
            <Button label="That’s not me" variant="text" onPress={goBack} />
        </EmptyState>
    );
}
