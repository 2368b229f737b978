import { useEffect, useRef } from 'react';

import { selectUnreadAlerts } from '@/state/alerts/alertSelectors';
import { useListAlertsQuery } from '@/state/alerts/api/alertsApi';
import { baseApi } from '@/state/api/baseApi';
import { refreshProgram } from '@/state/directory/api/programApi';
import { selectPendingRecords } from '@/state/records/recordSelectors';

import { useAppDispatch, useAppSelector } from './useAppStore';

/** Keeps the alerts loaded, along with the current staff of each school that has a new one. */
export function useAlertUpdates(): void {
    const dispatch = useAppDispatch();
    const unreadAlerts = useAppSelector(selectUnreadAlerts);
    const hasUnsentEntry = useAppSelector((state) => selectPendingRecords(state).some(({ type }) => type === 'pipelineEntries'));
    const handledAlertIds = useRef(new Set<string>());
    useListAlertsQuery();

    useEffect(() => {
        // The server lists a school's alerts only once it has the entry, so the cleanup refetches when that has been sent.
        if (hasUnsentEntry) {
            return () => void dispatch(baseApi.util.invalidateTags(['Alerts']));
        }
    }, [dispatch, hasUnsentEntry]);

    useEffect(() => {
        for (const { id, programId } of unreadAlerts) {
            if (!handledAlertIds.current.has(id)) {
                handledAlertIds.current.add(id);
                dispatch(refreshProgram(programId));
            }
        }
    }, [dispatch, unreadAlerts]);
}
