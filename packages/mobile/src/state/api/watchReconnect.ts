import { setupListeners } from '@reduxjs/toolkit/query/react';

import type { AppThunk } from '../types';

/** Refetches the queries on screen when the connection returns. */
export function watchReconnect(): AppThunk<() => void> {
    return (dispatch, _getState, { services }) =>
        setupListeners(dispatch, (_dispatch, { onOnline, onOffline }) => {
            let wasOnline = true;
            return services.network.subscribe((isOnline) => {
                if (isOnline !== wasOnline) {
                    wasOnline = isOnline;
                    dispatch(isOnline ? onOnline() : onOffline());
                }
            });
        });
}
