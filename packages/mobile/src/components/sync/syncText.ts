import { formatCount } from '@/domain/text';
import type { SyncFailure } from '@/state/sync/syncSlice';

export const SYNC_FAILURE_TEXT: Record<SyncFailure, string> = {
    unreachable: 'Can’t reach Leadoff.',
    invalidResponse: 'This network is blocking Leadoff. It may need a Wi-Fi sign-in.',
    rateLimited: 'Leadoff is busy and will sync again shortly.',
    serverError: 'Leadoff is having trouble syncing.',
};

export function describePendingChanges(pendingCount: number): string {
    return pendingCount === 0
        ? 'Changes are saved on this phone.'
        : `${formatCount(pendingCount, 'change is', 'changes are')} saved on this phone.`;
}
