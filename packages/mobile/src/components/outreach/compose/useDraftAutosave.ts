import { useCallback, useEffect, useRef, useState } from 'react';

import type { DraftFields } from '@/domain/outreach/composition';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { saveDraft } from '@/state/outreach/draftThunks';

const SAVE_INTERVAL_MS = 400;

/** Saves a draft at most once per interval while it is typed, and at once when the screen closes or the app leaves the foreground. */
export function useDraftAutosave() {
    const dispatch = useAppDispatch();
    const { appState } = useServices();
    const pendingSave = useRef<{ draft: DraftFields; timer: ReturnType<typeof setTimeout> } | null>(null);
    const [isSavePending, setIsSavePending] = useState(false);

    const flushSave = useCallback(() => {
        if (pendingSave.current === null) return;
        const { draft, timer } = pendingSave.current;
        pendingSave.current = null;
        clearTimeout(timer);
        dispatch(saveDraft(draft));
        setIsSavePending(false);
    }, [dispatch]);

    useEffect(() => appState.subscribe(flushSave), [appState, flushSave]);
    useEffect(() => flushSave, [flushSave]);

    const scheduleSave = (draft: DraftFields) => {
        pendingSave.current = { draft, timer: pendingSave.current?.timer ?? setTimeout(flushSave, SAVE_INTERVAL_MS) };
        setIsSavePending(true);
    };

    return { isSavePending, scheduleSave, flushSave };
}
