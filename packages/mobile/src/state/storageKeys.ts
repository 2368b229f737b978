export const INSTALLATION_KEY = 'leadoff/installation';
export const DEVICE_PREFERENCES_KEY = 'leadoff/preferences';
// Secure storage allows no slash in a key.
export const CREDENTIALS_KEY = 'leadoff.credentials';

/** Everything that belongs to an account is stored under this prefix, and a wipe removes all of it. */
export function getAccountKeyPrefix(accountId: string): string {
    return `leadoff/accounts/${accountId}/`;
}

export function getRecordKeyPrefix(accountId: string): string {
    return `${getAccountKeyPrefix(accountId)}records/`;
}

export function getCorruptKeyPrefix(accountId: string): string {
    return `${getAccountKeyPrefix(accountId)}corrupt/`;
}

export function getCheckpointKey(accountId: string): string {
    return `${getAccountKeyPrefix(accountId)}checkpoint`;
}

export function getAccountPreferencesKey(accountId: string): string {
    return `${getAccountKeyPrefix(accountId)}preferences`;
}
