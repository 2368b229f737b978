import { baseApi } from '../api/baseApi';
import { selectIsForeground, selectIsOnline } from '../device/deviceSelectors';
import { addAppListener } from '../listeners';
import { selectSession } from '../session/sessionSelectors';
import type { AppThunk, RootState } from '../types';
import { connectLiveSocket } from './liveSocket';
import { requestSync } from './syncThunks';

/** Returns the token with which the socket should be open, or null if it should be closed. */
function selectSocketToken(state: RootState): string | null {
    return selectIsOnline(state) && selectIsForeground(state) ? (selectSession(state)?.token ?? null) : null;
}

function subscribeToChanges(token: string): AppThunk<() => void> {
    return (dispatch, _getState, { services }) =>
        connectLiveSocket(services, token, {
            // The server sends both messages to each new connection, which covers those that a closed socket missed.
            onMessage(messageType) {
                if (messageType === 'recordsChanged') void dispatch(requestSync());
                if (messageType === 'alertsChanged') dispatch(baseApi.util.invalidateTags(['Alerts']));
            },
            // The server closes the sockets of a deleted account, and only a request can tell that from a lost connection.
            onDisconnect: () => void dispatch(requestSync()),
        });
}

/** Listens for changes while the app is signed in, online and in the foreground. Returns a function that stops. */
export function watchLiveChanges(): AppThunk<() => void> {
    return (dispatch, getState) => {
        let closeSocket: (() => void) | null = null;

        function reopenSocket(): void {
            const token = selectSocketToken(getState());
            closeSocket?.();
            closeSocket = token === null ? null : dispatch(subscribeToChanges(token));
        }

        reopenSocket();
        const unsubscribe = dispatch(
            addAppListener({
                predicate: (_action, state, previousState) => selectSocketToken(state) !== selectSocketToken(previousState),
                effect: reopenSocket,
            })
        );
        return () => {
            unsubscribe();
            closeSocket?.();
        };
    };
}
