import { selectProfile } from '../records/recordSelectors';
import { selectLastSyncedAt } from '../sync/syncSelectors';
import type { RootState } from '../types';

type SessionPhase = 'starting' | 'storageFailed' | 'signedOut' | 'firstSync' | 'onboarding' | 'ready';

export const selectSession = (state: RootState) => state.session.current;
export const selectAccountId = (state: RootState) => state.session.current?.accountId ?? null;
export const selectAccountEmail = (state: RootState) => state.session.current?.email ?? '';
export const selectSessionEndReason = (state: RootState) => state.session.endReason;

export function selectSessionPhase(state: RootState): SessionPhase {
    if (state.session.status !== 'signedIn') {
        return state.session.status;
    }
    if (selectProfile(state)) {
        return 'ready';
    }
    // Only a complete pull shows that the account has no profile for onboarding to overwrite.
    return selectLastSyncedAt(state) === null ? 'firstSync' : 'onboarding';
}
