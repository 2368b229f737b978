import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { SchoolMonogram } from '@/components/common/SchoolMonogram';
import type { Alert } from '@/domain/alerts/alerts';
import { formatAlertAge, formatAlertMessage, formatAlertTitle } from '@/domain/alerts/alertText';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { markAlertsRead, markProgramAlertsRead } from '@/state/alerts/alertThunks';
import { selectSavedPrograms } from '@/state/directory/directorySlice';
import { selectContactLogs } from '@/state/records/recordSelectors';
import { spacing } from '@/styles/tokens';

interface AlertCardProps {
    alert: Alert;
    isUnread: boolean;
    /** UTC milliseconds. */
    now: number;
}

export function AlertCard({ alert, isUnread, now }: AlertCardProps) {
    const { programId, programName, programColor } = alert;
    const router = useRouter();
    const dispatch = useAppDispatch();
    const logs = useAppSelector(selectContactLogs);
    const newCoach = useAppSelector((state) =>
        selectSavedPrograms(state)[programId]?.staff.find(({ id }) => id === alert.newStaffId)
    );

    const handleReviewStaff = () => {
        dispatch(markProgramAlertsRead(programId));
        router.push({ pathname: '/program/[id]', params: { id: programId, section: 'staff' } });
    };

    const handleWrite = () => {
        dispatch(markAlertsRead([alert]));
        router.push({ pathname: '/compose', params: { programId, coachId: newCoach?.id } });
    };

    return (
        <Card style={styles.card}>
            <Row gap="md">
                <SchoolMonogram program={{ id: programId, shortName: programName, primaryColor: programColor }} />
                <View style={styles.heading}>
                    <AppText variant="heading">{programName}</AppText>
                    <AppText variant="caption" color="muted">
                        {formatAlertAge(alert.publishedAt, now)}
                    </AppText>
                </View>
                {isUnread && <Icon name="circle" size={12} color="accentIcon" />}
            </Row>
            <AppText>
                <AppText variant="bodyStrong">{formatAlertTitle(alert)}</AppText> {formatAlertMessage(alert, logs)}
            </AppText>
            <Row style={styles.actions}>
                <Button
                    isCompact
                    variant={isUnread ? 'primary' : 'tonal'}
                    label="Review staff"
                    aria-label={`Review staff at ${programName}`}
                    onPress={handleReviewStaff}
                    style={styles.action}
                />
                {newCoach && (
                    <Button
                        isCompact
                        variant="tonal"
                        label="Write to coach"
                        aria-label={`Write to coach ${newCoach.name}`}
                        onPress={handleWrite}
                        style={styles.action}
                    />
                )}
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    heading: { flex: 1 },
    actions: { flexWrap: 'wrap' },
    action: { flexGrow: 1 },
});
