import { addCalendarDays, parseCalendarDate, toCalendarDate } from '@/domain/dates';

import type { AppThunk } from '../types';
import { appStateChanged, connectivityChanged, todayChanged } from './deviceSlice';

function calculateMsUntilMidnight(now: number): number {
    return parseCalendarDate(addCalendarDays(toCalendarDate(now), 1)).getTime() - now;
}

export function refreshToday(): AppThunk {
    return (dispatch, _getState, { services }) => {
        dispatch(todayChanged(toCalendarDate(services.clock.getTime())));
    };
}

/** Keeps the date, the connectivity and the foreground state current. Returns a function that stops. */
export function watchDevice(): AppThunk<() => void> {
    return (dispatch, _getState, { services }) => {
        let midnightTimer: ReturnType<typeof setTimeout> | undefined;

        function refreshAndSchedule(): void {
            clearTimeout(midnightTimer);
            midnightTimer = setTimeout(refreshAndSchedule, calculateMsUntilMidnight(services.clock.getTime()));
            dispatch(refreshToday());
        }

        refreshAndSchedule();
        const unsubscribeFromNetwork = services.network.subscribe((isOnline) => dispatch(connectivityChanged({ isOnline })));
        const unsubscribeFromAppState = services.appState.subscribe((isForeground) => {
            // Timers pause in the background, and the time zone may have changed there.
            refreshAndSchedule();
            dispatch(appStateChanged({ isForeground }));
        });
        return () => {
            clearTimeout(midnightTimer);
            unsubscribeFromNetwork();
            unsubscribeFromAppState();
        };
    };
}
