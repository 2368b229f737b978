import { useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/common/ActionSheet';
import { IconButton } from '@/components/common/IconButton';

interface ComposeMenuProps {
    title: string;
    subtitle: string;
    sendBlocker: string | null;
    destructiveAction: SheetAction;
    onMarkAsSent: () => void;
}

export function ComposeMenu({ sendBlocker, destructiveAction, onMarkAsSent, ...sheetText }: ComposeMenuProps) {
    const [isVisible, setIsVisible] = useState(false);
    const markAsSentAction: SheetAction = {
        label: 'I already sent this',
        description: sendBlocker ?? 'Mark it as sent without sending it again',
        icon: 'check',
        isDisabled: sendBlocker !== null,
        onPress: onMarkAsSent,
    };

    return (
        <>
            <IconButton icon="dots-horizontal" label="More actions" onPress={() => setIsVisible(true)} />
            <ActionSheet
                {...sheetText}
                isVisible={isVisible}
                actions={[markAsSentAction, { ...destructiveAction, isDestructive: true }]}
                onDismiss={() => setIsVisible(false)}
            />
        </>
    );
}
