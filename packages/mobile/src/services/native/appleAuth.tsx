import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { AppleAuthService, AppleButtonProps, AppleCredential } from '../types';

const { AppleAuthenticationButton, AppleAuthenticationButtonStyle, AppleAuthenticationButtonType, AppleAuthenticationScope } =
    AppleAuthentication;

function AppleButton({ colorScheme, height, cornerRadius, onPress }: AppleButtonProps) {
    return (
        <AppleAuthenticationButton
            buttonType={AppleAuthenticationButtonType.SIGN_IN}
            buttonStyle={colorScheme === 'dark' ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
            cornerRadius={cornerRadius}
            style={{ height, width: '100%' }}
            onPress={onPress}
        />
    );
}

function isCancellation(error: unknown): boolean {
    return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

async function requestCredential(): Promise<AppleCredential | null> {
    const nonce = randomUUID();
    try {
        const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
            requestedScopes: [AppleAuthenticationScope.EMAIL],
            // Apple copies this digest into the token, and the server checks it against the raw nonce.
            nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
        });
        if (!identityToken || !authorizationCode) {
            throw new Error('Apple credential has no identityToken or authorizationCode');
        }
        return { identityToken, authorizationCode, nonce };
    } catch (error) {
        if (isCancellation(error)) {
            return null;
        }
        throw error;
    }
}

export const nativeAppleAuth: AppleAuthService = {
    isAvailable: () => AppleAuthentication.isAvailableAsync(),
    requestCredential,
    Button: AppleButton,
};
