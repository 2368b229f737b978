import type { Alert } from '@/domain/alerts/alerts';
import { getAlertReadId } from '@/domain/recordIds';
import type { RecordChange } from '@/domain/records';
import { trackEvent } from '@/state/analytics/analyticsThunks';
import { applyRecordChanges } from '@/state/records/recordThunks';
import type { AppThunk } from '@/state/types';

import { selectUnreadAlerts } from './alertSelectors';
import { alertsApi } from './api/alertsApi';

/** Returns the changes that mark `alerts` unread again. */
export function markAlertsRead(alerts: readonly Alert[]): AppThunk<RecordChange[]> {
    return (dispatch, _getState, { services }) => {
        const readAt = services.clock.getTime();
        return dispatch(
            applyRecordChanges(
                alerts.map(({ id }) => ({ type: 'alertReads', id: getAlertReadId(id), fields: { alertId: id, readAt } }))
            )
        );
    };
}

export function markProgramAlertsRead(programId: string): AppThunk {
    return (dispatch, getState) => {
        const alerts = selectUnreadAlerts(getState()).filter((alert) => alert.programId === programId);
        if (alerts.length > 0) {
            dispatch(markAlertsRead(alerts));
            dispatch(trackEvent('alert_reviewed'));
        }
    };
}

/** For a tap on a push, which can come before the app has fetched the alert. */
export function fetchAndMarkProgramAlertsRead(programId: string): AppThunk<Promise<void>> {
    return async (dispatch) => {
        await dispatch(alertsApi.endpoints.listAlerts.initiate(undefined, { forceRefetch: true, subscribe: false }));
        dispatch(markProgramAlertsRead(programId));
    };
}
