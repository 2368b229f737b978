import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { SchoolMonogram } from '@/components/common/SchoolMonogram';
import { formatShortDate, toCalendarDate } from '@/domain/dates';
import { getDraftTime } from '@/domain/outreach/history';
import { CHANNEL_LABELS } from '@/domain/outreach/message';
import type { Draft } from '@/domain/records';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectToday } from '@/state/device/deviceSelectors';
import { selectSavedPrograms } from '@/state/directory/directorySlice';
import { spacing } from '@/styles/tokens';

import { CHANNEL_ICONS } from '../channelIcons';

const MAX_EXCERPT_LENGTH = 100;

interface DraftRowProps {
    draft: Draft;
}

export const DraftRow = memo(function DraftRow({ draft }: DraftRowProps) {
    const router = useRouter();
    const today = useAppSelector(selectToday);
    const program = useAppSelector((state) => (draft.programId === null ? undefined : selectSavedPrograms(state)[draft.programId]));
    const isSent = draft.status === 'sent';
    const date = toCalendarDate(getDraftTime(draft));
    const channelLabel = CHANNEL_LABELS[draft.channel];

    return (
        <ListRow
            title={program?.shortName ?? (draft.programId === null ? 'No school yet' : 'School not loaded')}
            subtitle={draft.coachName ? `${channelLabel} to ${draft.coachName}` : channelLabel}
            icon={program ? undefined : CHANNEL_ICONS[draft.channel]}
            leading={program && <SchoolMonogram program={program} />}
            trailing={
                <View style={styles.status}>
                    <AppText variant="caption" color="muted">
                        {date === today ? 'Today' : formatShortDate(date, today)}
                    </AppText>
                    <Icon name={isSent ? 'check' : 'pencil-outline'} size={18} color={isSent ? 'success' : 'warning'} />
                </View>
            }
            onPress={() => router.push(isSent ? `/message/${draft.id}` : `/compose?draftId=${draft.id}`)}
        >
            <AppText variant="caption" numberOfLines={1}>
                {(draft.subject || draft.body).slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ')}
            </AppText>
        </ListRow>
    );
});

const styles = StyleSheet.create({
    status: { alignItems: 'flex-end', gap: spacing.xs },
});
