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

/** Runs `task` on the session queue, then any revocation that is due. After a storage failure the app offers `restoreSession`. */
function runSessionTask(task: AppThunk<Promise<void>>): AppThunk<Promise<void>> {
    return (dispatch, _getState, { sessionQueue }) =>
        sessionQueue.enqueue(async () => {
            try {
                await dispatch(task);
            } catch {
                dispatch(sessionStorageFailed());
            }
            void dispatch(revokeEndedSessions());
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
    return async (dispatch, getState, { services, storageWriter }) => {
        // Reading an open account again would replace edits that are made during the read.
        if (selectSession(getState())) {
            return;
        }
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

function resetAccountState(reason: SessionEndReason): AppThunk {
    return (dispatch, _getState, { services }) => {
        dispatch(sessionEnded(reason));
        dispatch(baseApi.util.resetApiState());
        // A failure of the notification service must not stop the wipe.
        services.notifications.replaceReminders([]).catch(() => undefined);
    };
}

/** An expired or replaced session leaves its records stored, for the next sign-in to that account. */
function storeSessionEnd({ token, accountId }: Session, reason: SessionEndReason): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        const isTokenValid = reason === 'signedOut' || reason === 'replaced';
        const isWipeRequired = reason === 'signedOut' || reason === 'deleted';
        await updateCredentials(services.secureStorage, ({ session, tokensToRevoke, accountIdsToWipe }) => ({
            session: session?.token === token ? null : session,
            tokensToRevoke: isTokenValid ? [...tokensToRevoke, token] : tokensToRevoke,
            accountIdsToWipe: isWipeRequired ? [...accountIdsToWipe, accountId] : accountIdsToWipe,
        }));
        await dispatch(wipeEndedAccounts());
    };
}

/** Reads what the phone has stored: at launch, and again after a storage failure. */
export function restoreSession(): AppThunk<Promise<void>> {
    return runSessionTask(async (dispatch) => {
        // The analytics switch is read first, because events can be sent once the installation id is known.
        await dispatch(loadDevicePreferences());
        await dispatch(loadInstallation());
        await dispatch(openStoredSession());
    });
}

export function startSession(session: Session): AppThunk<Promise<void>> {
    return runSessionTask(async (dispatch, getState, { services }) => {
        const previousSession = selectSession(getState());
        if (previousSession) {
            dispatch(resetAccountState('replaced'));
            await dispatch(storeSessionEnd(previousSession, 'replaced'));
        }
        await updateCredentials(services.secureStorage, () => ({ session }));
        await dispatch(openStoredSession());
    });
}

/** Resets the state synchronously, so that no edit or response can follow the wipe. */
export function endSession(reason: SessionEndReason): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const session = selectSession(getState());
        if (session) {
            dispatch(resetAccountState(reason));
            await dispatch(runSessionTask(storeSessionEnd(session, reason)));
        }
    };
}
