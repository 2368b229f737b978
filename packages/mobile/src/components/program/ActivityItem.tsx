import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { IconCircle } from '@/components/common/IconCircle';
import { Row } from '@/components/common/Row';
import { TextLink } from '@/components/common/TextLink';
import { RejectionNotice } from '@/components/sync/RejectionNotice';
import { formatCalendarDate, formatShortDate } from '@/domain/dates';
import { CONTACT_TYPE_LABELS, describeContact } from '@/domain/pipeline/contactLogs';
import type { ContactLog } from '@/domain/records';
import { joinFacts } from '@/domain/text';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectToday } from '@/state/device/deviceSelectors';
import { selectRecordById } from '@/state/records/recordSelectors';
import { useAppTheme } from '@/styles/theme';
import { sizes, spacing } from '@/styles/tokens';

import { CONTACT_ICONS } from './contactIcons';

interface ActivityItemProps {
    log: ContactLog;
    isLast: boolean;
    onOpenMenu: (log: ContactLog) => void;
}

export const ActivityItem = memo(function ActivityItem({ log, isLast, onOpenMenu }: ActivityItemProps) {
    const router = useRouter();
    const { colors } = useAppTheme();
    const today = useAppSelector(selectToday);
    const message = useAppSelector((state) => (log.draftId ? selectRecordById(state, 'drafts', log.draftId) : undefined));
    const date = formatShortDate(log.date, today);

    return (
        <View role="listitem" style={[styles.item, isLast && styles.lastItem]}>
            <View style={styles.marker}>
                <IconCircle icon={CONTACT_ICONS[log.type]} tone={log.direction === 'inbound' ? 'success' : 'neutral'} />
                {!isLast && <View style={[styles.connector, { backgroundColor: colors.divider }]} />}
            </View>
            <View style={styles.content}>
                <Row gap="xs" align="flex-start" style={styles.titleLine}>
                    <View style={styles.title}>
                        <AppText variant="heading">{describeContact(log)}</AppText>
                        <AppText variant="caption" color="muted">
                            {joinFacts([CONTACT_TYPE_LABELS[log.type], `${formatCalendarDate(log.date, 'EEE')}, ${date}`])}
                        </AppText>
                    </View>
                    <IconButton
                        icon="dots-horizontal"
                        color="muted"
                        label={`Options for ${describeContact(log)}, ${date}`}
                        onPress={() => onOpenMenu(log)}
                    />
                </Row>
                {log.notes !== '' && <AppText selectable>{log.notes}</AppText>}
                {message?.status === 'sent' && (
                    <Row>
                        <TextLink
                            role="link"
                            label="View message"
                            trailingIcon="chevron-right"
                            onPress={() => router.push(`/message/${message.id}`)}
                        />
                    </Row>
                )}
                <RejectionNotice type="contactLogs" id={log.id} />
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    item: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: sizes.cardPadding, paddingTop: sizes.cardPadding },
    lastItem: { paddingBottom: sizes.cardPadding - spacing.xs },
    marker: { alignItems: 'center' },
    connector: { flex: 1, width: 2, marginBottom: -sizes.cardPadding },
    content: { flex: 1, gap: spacing.xs, paddingBottom: spacing.xs },
    titleLine: { marginRight: -spacing.sm },
    title: { flex: 1, paddingTop: 2 },
});
