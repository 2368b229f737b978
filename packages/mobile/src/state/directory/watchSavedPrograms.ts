import { selectIsForeground, selectIsOnline, selectToday } from '../device/deviceSelectors';
import { addAppListener } from '../listeners';
import { accountOpened } from '../session/sessionActions';
import { createTaskQueue } from '../taskQueue';
import type { AppThunk } from '../types';
import { selectIsDirectoryRestored } from './directorySlice';
import { refreshSavedPrograms, restoreSavedPrograms } from './directoryThunks';
import { selectReferencedProgramIds } from './referencedPrograms';

const REFRESH_TRIGGERS = [selectIsDirectoryRestored, selectReferencedProgramIds, selectIsOnline, selectIsForeground, selectToday];

/** Keeps a current copy of the program, staff and events of every school that the player has a record for. */
export function watchSavedPrograms(): AppThunk<() => void> {
    return (dispatch) => {
        const refreshQueue = createTaskQueue();
        const removeRestoreListener = dispatch(
            addAppListener({
                actionCreator: accountOpened,
                effect: ({ payload }) => dispatch(restoreSavedPrograms(payload.session.accountId)),
            })
        );
        const removeRefreshListener = dispatch(
            addAppListener({
                predicate: (_action, state, previousState) =>
                    REFRESH_TRIGGERS.some((selectTrigger) => selectTrigger(state) !== selectTrigger(previousState)),
                effect: () => refreshQueue.enqueueCoalesced(() => dispatch(refreshSavedPrograms())),
            })
        );
        return () => {
            removeRestoreListener();
            removeRefreshListener();
        };
    };
}
