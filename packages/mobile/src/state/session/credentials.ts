import type { components } from '@/services/api.generated';
import type { SecureStorage } from '@/services/types';

import { parseStoredValue, serializeStoredValue } from '../storage/storageFormat';
import { CREDENTIALS_KEY } from '../storageKeys';

export type Session = components['schemas']['SessionResponse'];

/** One stored value, so that a sign-out and the cleanup that it still requires are recorded atomically. */
interface Credentials {
    session: Session | null;
    tokensToRevoke: string[];
    accountIdsToWipe: string[];
}

const EMPTY_CREDENTIALS: Credentials = { session: null, tokensToRevoke: [], accountIdsToWipe: [] };

export async function readCredentials(secureStorage: SecureStorage): Promise<Credentials> {
    return parseStoredValue<Credentials>(await secureStorage.getItem(CREDENTIALS_KEY)) ?? EMPTY_CREDENTIALS;
}

/** Must run on the session queue. */
export async function updateCredentials(
    secureStorage: SecureStorage,
    getChanges: (credentials: Credentials) => Partial<Credentials>
): Promise<void> {
    const credentials = await readCredentials(secureStorage);
    await secureStorage.setItem(CREDENTIALS_KEY, serializeStoredValue({ ...credentials, ...getChanges(credentials) }));
}
