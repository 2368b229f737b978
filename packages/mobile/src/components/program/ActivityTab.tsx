import { useMemo } from 'react';

import { ActionSheet, type SheetAction } from '@/components/common/ActionSheet';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { formatLongDate } from '@/domain/dates';
import { compareLogsByRecency, describeContact } from '@/domain/pipeline/contactLogs';
import type { ContactLog } from '@/domain/records';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useSheetState } from '@/hooks/useSheetState';
import { useUndoSnackbar } from '@/hooks/useUndoSnackbar';
import { selectContactLogs } from '@/state/records/recordSelectors';
import { deleteRecord } from '@/state/records/recordThunks';

import { ActivityItem } from './ActivityItem';
import type { LogContactRequest } from './LogContactSheet';

interface ActivityTabProps {
    programId: string;
    onLogContact: (request: LogContactRequest) => void;
}

export function ActivityTab({ programId, onLogContact }: ActivityTabProps) {
    const dispatch = useAppDispatch();
    const showUndo = useUndoSnackbar();
    const menu = useSheetState<ContactLog>();
    const allLogs = useAppSelector(selectContactLogs);
    const logs = useMemo(
        () => allLogs.filter((log) => log.programId === programId).sort(compareLogsByRecency),
        [allLogs, programId]
    );

    const listActions = (log: ContactLog): SheetAction[] => [
        { label: 'Edit contact', icon: 'pencil-outline', onPress: () => onLogContact({ title: 'Edit contact', editedLog: log }) },
        {
            label: 'Delete contact',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => showUndo('Contact deleted', dispatch(deleteRecord('contactLogs', log.id))),
        },
    ];

    return (
        <>
            {logs.length === 0 ? (
                <EmptyState
                    icon="phone-log-outline"
                    title="No contacts yet"
                    message="Every email, call, text, DM and visit you log lines up here."
                    action={{ label: 'Log your first contact', onPress: () => onLogContact({}) }}
                />
            ) : (
                <Card hasPadding={false} role="list" aria-label="Contacts">
                    {logs.map((log, index) => (
                        <ActivityItem key={log.id} log={log} isLast={index === logs.length - 1} onOpenMenu={menu.openSheet} />
                    ))}
                </Card>
            )}
            {menu.target && (
                <ActionSheet
                    title={describeContact(menu.target)}
                    subtitle={formatLongDate(menu.target.date)}
                    actions={listActions(menu.target)}
                    {...menu.sheetProps}
                />
            )}
        </>
    );
}
