import type { PipelineEntry } from '@/domain/records';
import type { components } from '@/services/api.generated';

export type Alert = components['schemas']['Alert'];

/** The server applies the same rule, but it has not yet seen a school that was removed or added again offline. */
export function filterVisibleAlerts(alerts: readonly Alert[], entries: readonly PipelineEntry[]): Alert[] {
    const addedAtByProgramId = new Map(entries.map((entry) => [entry.programId, entry.createdAt]));
    return alerts.filter((alert) => alert.publishedAt >= (addedAtByProgramId.get(alert.programId) ?? Infinity));
}
