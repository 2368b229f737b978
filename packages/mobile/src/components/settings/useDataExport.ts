import { useAppDispatch } from '@/hooks/useAppStore';
import { useSnackbar } from '@/hooks/useSnackbar';
import { exportData } from '@/state/settings/exportThunks';

/** Returns `startExport()`, which reports its own failure. */
export function useDataExport(): () => Promise<void> {
    const dispatch = useAppDispatch();
    const showSnackbar = useSnackbar();
    return () =>
        dispatch(exportData()).catch(() => showSnackbar('Couldn’t export your data. Check this phone’s free space and try again.'));
}
