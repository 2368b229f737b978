import { parseStoredValue, serializeStoredValue } from '../storage/storageFormat';
import { CREDENTIALS_KEY, INSTALLATION_KEY } from '../storageKeys';
import type { AppThunk } from '../types';
import { installationIdChanged } from './deviceSlice';

export function renewInstallationId(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        const installationId = services.createUuid();
        dispatch(installationIdChanged(installationId));
        await services.storage.setItem(INSTALLATION_KEY, serializeStoredValue(installationId));
    };
}

/** Loads or creates the installation id, whose key also marks that the app has run since it was installed. */
export function loadInstallation(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        const storedText = await services.storage.getItem(INSTALLATION_KEY);
        if (storedText === null) {
            // The iOS keychain outlives the app, so it can hold the session of an earlier installation.
            await services.secureStorage.removeItem(CREDENTIALS_KEY);
        }
        const installationId = parseStoredValue<string>(storedText);
        if (installationId === null) {
            await dispatch(renewInstallationId());
        } else {
            dispatch(installationIdChanged(installationId));
        }
    };
}
