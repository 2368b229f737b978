import { baseApi } from '../api/baseApi';
import { loadInstallation, renewInstallationId } from '../device/installation';
import { loadDevicePreferences } from '../preferences/preferenceThunks';
import { readStoredAccount } from '../storage/accountStorage';
import { getAccountKeyPrefix } from '../storageKeys';
import type { AppThunk } from '../types';
import { readCredentials, updateCredentials, type Session } from './credentials';
import { revokeEndedSessions } from './revocation';
import { accountOpened, sessionEnded, type SessionEndReason } from './sessionActions';
import { selectSession } from './sessionSelectors';
import { noSessionFound, sessionStorageFailed } from './sessionSlice';

/** Runs `task` on the session queue. If storage fails, the app shows that and offers `restoreSession`. */
function runSessionTask(task: () => Promise<void>): AppThunk<Promise<void>> {
    return (dispatch, _getState, { sessionQueue }) =>
        sessionQueue.enqueue(async () => {
            try {
                await task();
            } catch {
                dispatch(sessionStorageFailed());
            }
        });
}

/** An account stays on the stored list until its keys are gone, so an interrupted wipe resumes at the next launch. */
function wipeEndedAccounts(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services, storageWriter }) => {
        const { accountIdsToWipe } = await readCredentials(services.secureStorage);
        if (accountIdsToWipe.length === 0) {
            return;
        }
        await Promise.all(accountIdsToWipe.map((accountId) => storageWriter.removeByPrefix(getAccountKeyPrefix(accountId))));
        services.sharing.deleteExports();
        await dispatch(renewInstallationId());
        await updateCredentials(services.secureStorage, () => ({ accountIdsToWipe: [] }));
    };
}

function openStoredSession(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services, storageWriter }) => {
        await dispatch(wipeEndedAccounts());
        const { session } = await readCredentials(services.secureStorage);
        if (!session) {
            dispatch(noSessionFound());
            return;
        }
        // The buffer may hold edits from before this account's session expired.
        await storageWriter.flush();
        dispatch(accountOpened({ session, ...(await readStoredAccount(services.storage, session.accountId)) }));
    };
}

/** Reads what the phone has stored: at launch, and again after a storage failure. */
export function restoreSession(): AppThunk<Promise<void>> {
    return async (dispatch) => {
        await dispatch(
            runSessionTask(async () => {
                // The analytics switch is read first, because events can be sent once the installation id is known.
                await dispatch(loadDevicePreferences());
                await dispatch(loadInstallation());
                await dispatch(openStoredSession());
            })
        );
        void dispatch(revokeEndedSessions());
    };
}

/** An expired or replaced session leaves its records stored, for the next sign-in to that account. */
export function endSession(reason: SessionEndReason): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        const session = selectSession(getState());
        if (!session) {
            return;
        }
        dispatch(sessionEnded(reason));
        dispatch(baseApi.util.resetApiState());
        const isTokenValid = reason === 'signedOut' || reason === 'replaced';
        const isWipeRequired = reason === 'signedOut' || reason === 'deleted';
        const storeSignOut = runSessionTask(async () => {
            await updateCredentials(services.secureStorage, ({ tokensToRevoke, accountIdsToWipe }) => ({
                session: null,
                tokensToRevoke: isTokenValid ? [...tokensToRevoke, session.token] : tokensToRevoke,
                accountIdsToWipe: isWipeRequired ? [...accountIdsToWipe, session.accountId] : accountIdsToWipe,
            }));
            await dispatch(wipeEndedAccounts());
        });
        // A failure of the notification service must not stop the wipe.
        await Promise.allSettled([dispatch(storeSignOut), services.notifications.replaceReminders([])]);
        void dispatch(revokeEndedSessions());
    };
}

export function startSession(session: Session): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        await dispatch(endSession('replaced'));
        await dispatch(
            runSessionTask(async () => {
                await updateCredentials(services.secureStorage, () => ({ session }));
                await dispatch(openStoredSession());
            })
        );
    };
}
