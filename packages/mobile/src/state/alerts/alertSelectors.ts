import { createSelector } from '@reduxjs/toolkit';

import { filterVisibleAlerts } from '@/domain/alerts/alerts';
import { selectAlertReads, selectPipelineEntries } from '@/state/records/recordSelectors';
import type { RootState } from '@/state/types';

import { alertsApi } from './api/alertsApi';

const selectAlertsQuery = alertsApi.endpoints.listAlerts.select();

const selectFetchedAlerts = (state: RootState) => selectAlertsQuery(state).data?.value.results;

const selectAlerts = createSelector([selectFetchedAlerts, selectPipelineEntries], (alerts, entries) =>
    filterVisibleAlerts(alerts ?? [], entries)
);

const selectReadAlertIds = createSelector([selectAlertReads], (reads) => new Set(reads.map((read) => read.alertId)));

/** Newest first. */
export const selectUnreadAlerts = createSelector([selectAlerts, selectReadAlertIds], (alerts, readIds) =>
    alerts.filter((alert) => !readIds.has(alert.id))
);

/** Newest first. */
export const selectReadAlerts = createSelector([selectAlerts, selectReadAlertIds], (alerts, readIds) =>
    alerts.filter((alert) => readIds.has(alert.id))
);
