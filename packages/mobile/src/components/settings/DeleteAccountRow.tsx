import { useState } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useConfirm, type ChoiceOptions } from '@/hooks/useConfirm';
import { useSnackbar } from '@/hooks/useSnackbar';
import { selectIsOnline } from '@/state/device/deviceSelectors';
import { deleteAccount } from '@/state/session/sessionThunks';

import { useDataExport } from './useDataExport';

const DELETION_DIALOG: ChoiceOptions<'export' | 'delete'> = {
    title: 'Delete your account?',
    message:
        'Your profile, schools, contact logs, offers and messages will be erased from Leadoff and from every phone you use. This can’t be undone.',
    cancelLabel: 'Keep my account',
    choices: [
        { value: 'export', label: 'Export my data first' },
        { value: 'delete', label: 'Delete forever', variant: 'danger' },
    ],
};

export function DeleteAccountRow() {
    const dispatch = useAppDispatch();
    const { choose } = useConfirm();
    const showSnackbar = useSnackbar();
    const startExport = useDataExport();
    const isOnline = useAppSelector(selectIsOnline);
    const [isDeleting, setIsDeleting] = useState(false);

    async function requestDeletion() {
        setIsDeleting(true);
        const error = await dispatch(deleteAccount());
        setIsDeleting(false);
        if (error) {
            showSnackbar('Couldn’t confirm that your account was deleted. Check your connection and try again.');
        }
    }

    async function handlePress() {
        if (!isOnline) {
            showSnackbar('Connect to the internet to delete your account.');
            return;
        }
        const choice = await choose(DELETION_DIALOG);
        if (choice === 'export') await startExport();
        if (choice === 'delete') await requestDeletion();
    }

    return (
        <ListRow
            title="Delete account"
            titleColor="error"
            subtitle={isDeleting ? 'Deleting…' : 'Erases everything, everywhere'}
            icon="trash-can-outline"
            iconTone="error"
            isDisabled={isDeleting}
            onPress={() => void handlePress()}
        />
    );
}
