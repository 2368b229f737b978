import { useRouter } from 'expo-router';
import { useState } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { OptionSheet } from '@/components/common/OptionSheet';
import { MODE_LABELS, type PlayerMode } from '@/domain/profile/choices';
import { getProfileFieldPath } from '@/domain/profile/fields';
import { PROFILE_ID } from '@/domain/recordIds';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useSnackbar } from '@/hooks/useSnackbar';
import { updateRecord } from '@/state/records/recordThunks';

import { MODE_OPTIONS } from './modeOptions';

interface ModeRowProps {
    mode: PlayerMode;
}

export function ModeRow({ mode }: ModeRowProps) {
    const dispatch = useAppDispatch();
    const router = useRouter();
    const showSnackbar = useSnackbar();
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    const handleSelect = (nextMode: PlayerMode) => {
        if (nextMode === mode) {
            return;
        }
        dispatch(updateRecord('profiles', PROFILE_ID, { mode: nextMode }));
        // `gradYear` refers to the school that the player attends now, so its meaning changes with the mode.
        showSnackbar('Mode changed. Is your graduation year still right?', {
            label: 'Check',
            onPress: () => router.push(getProfileFieldPath('gradYear')),
        });
    };

    return (
        <>
            <ListRow
                icon="swap-horizontal"
                title="Mode"
                subtitle={MODE_LABELS[mode]}
                hasChevron
                onPress={() => setIsSheetVisible(true)}
            />
            <OptionSheet
                isVisible={isSheetVisible}
                title="Mode"
                subtitle="Switching keeps everything you’ve saved."
                options={MODE_OPTIONS}
                value={mode}
                onSelect={handleSelect}
                onDismiss={() => setIsSheetVisible(false)}
            />
        </>
    );
}
