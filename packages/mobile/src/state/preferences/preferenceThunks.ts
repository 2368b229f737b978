import { selectAccountId } from '../session/sessionSelectors';
import { flushStorage } from '../storage/flushStorage';
import { parseStoredValue } from '../storage/storageFormat';
import { DEVICE_PREFERENCES_KEY, getAccountPreferencesKey } from '../storageKeys';
import type { AppThunk } from '../types';
import { DEFAULT_ACCOUNT_PREFERENCES, DEFAULT_DEVICE_PREFERENCES, type DevicePreferences, type Preferences } from './preferences';
import { selectPreferences } from './preferenceSelectors';
import { preferencesChanged } from './preferencesSlice';

function pickPreferences(preferences: Preferences, defaults: Partial<Preferences>): Partial<Preferences> {
    return Object.fromEntries(Object.entries(preferences).filter(([name]) => name in defaults));
}

export function loadDevicePreferences(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        const storedText = await services.storage.getItem(DEVICE_PREFERENCES_KEY);
        dispatch(preferencesChanged(parseStoredValue<DevicePreferences>(storedText) ?? {}));
    };
}

export function updatePreferences(changes: Partial<Preferences>): AppThunk {
    return (dispatch, getState, { storageWriter }) => {
        const accountId = selectAccountId(getState());
        // An account preference that arrives after sign-out must not reach the next account.
        dispatch(preferencesChanged(accountId === null ? { ...changes, ...DEFAULT_ACCOUNT_PREFERENCES } : changes));
        const preferences = selectPreferences(getState());
        storageWriter.setValue(DEVICE_PREFERENCES_KEY, pickPreferences(preferences, DEFAULT_DEVICE_PREFERENCES));
        if (accountId !== null) {
            storageWriter.setValue(getAccountPreferencesKey(accountId), pickPreferences(preferences, DEFAULT_ACCOUNT_PREFERENCES));
        }
        void dispatch(flushStorage());
    };
}
