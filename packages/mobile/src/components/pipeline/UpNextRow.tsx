import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import type { UpNextItem } from '@/domain/pipeline/upNext';
import { describeUpNextItem } from '@/domain/pipeline/upNextText';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectToday } from '@/state/device/deviceSelectors';
import type { Tone } from '@/styles/palettes';

import type { UpNextActions } from './useUpNextActions';

const APPEARANCES: Record<UpNextItem['kind'], { icon: IconName; iconTone: Tone }> = {
    offerDeadline: { icon: 'timer-sand', iconTone: 'error' },
    reply: { icon: 'message-reply-text-outline', iconTone: 'success' },
    followUp: { icon: 'reply-outline', iconTone: 'warning' },
    coachChange: { icon: 'flag-outline', iconTone: 'warning' },
    event: { icon: 'calendar-star-outline', iconTone: 'neutral' },
};

interface UpNextRowProps extends UpNextActions {
    item: UpNextItem;
}

function getSecondaryAction({ item, onSnooze, onLogReply }: UpNextRowProps) {
    const { school } = item;
    switch (item.kind) {
        case 'followUp':
            return { icon: 'alarm-snooze', label: `Snooze ${school.name}`, onPress: () => onSnooze(school) } as const;
        case 'reply':
            return {
                icon: 'check-circle-outline',
                label: `Log your reply to ${school.name}`,
                onPress: () => onLogReply(item.log),
            } as const;
        default:
            return null;
    }
}

export function UpNextRow(props: UpNextRowProps) {
    const { item, onOpen } = props;
    const today = useAppSelector(selectToday);
    const { title, detail } = describeUpNextItem(item, today);
    const secondaryAction = getSecondaryAction(props);

    return (
        <ListRow
            {...APPEARANCES[item.kind]}
            aria-label={`${title}. ${detail}`}
            title={title}
            subtitle={detail}
            hasChevron={!secondaryAction}
            onPress={() => onOpen(item)}
            actions={
                secondaryAction && (
                    <View style={styles.secondaryAction}>
                        <IconButton color="muted" {...secondaryAction} />
                    </View>
                )
            }
        />
    );
}

const styles = StyleSheet.create({
    // Aligns the glyph with the chevrons of the other rows.
    secondaryAction: { marginLeft: -8, marginRight: -10 },
});
