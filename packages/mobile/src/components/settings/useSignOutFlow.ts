import { useState } from 'react';

import { formatCount } from '@/domain/text';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useConfirm, type ChoiceOptions } from '@/hooks/useConfirm';
import { signOut } from '@/state/session/sessionThunks';
import { sendPendingChanges } from '@/state/sync/syncThunks';

import { useDataExport } from './useDataExport';

function buildDialog(unsyncedCount: number): ChoiceOptions<'export' | 'signOut'> {
    if (unsyncedCount === 0) {
        return {
            title: 'Sign out?',
            message: 'Your data will be removed from this phone. It stays in your account for the next time you sign in.',
            choices: [{ value: 'signOut', label: 'Sign out' }],
        };
    }
    return {
        title: `${formatCount(unsyncedCount, 'change hasn’t', 'changes haven’t')} synced`,
        message: 'Signing out removes your data from this phone. Anything that hasn’t synced will be gone for good.',
        cancelLabel: 'Stay signed in',
        choices: [
            { value: 'export', label: 'Export my data first' },
            { value: 'signOut', label: 'Sign out anyway', variant: 'danger' },
        ],
    };
}

/** `startSignOut` tries to send the queue, then asks for confirmation, with a warning if changes are still unsent. */
export function useSignOutFlow() {
    const dispatch = useAppDispatch();
    const { choose } = useConfirm();
    const startExport = useDataExport();
    const [isSending, setIsSending] = useState(false);

    async function startSignOut() {
        setIsSending(true);
        const unsyncedCount = await dispatch(sendPendingChanges());
        setIsSending(false);
        const choice = await choose(buildDialog(unsyncedCount));
        if (choice === 'export') await startExport();
        if (choice === 'signOut') await dispatch(signOut());
    }

    return { isSending, startSignOut };
}
