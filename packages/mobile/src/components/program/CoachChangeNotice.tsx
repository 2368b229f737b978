import { Notice } from '@/components/common/Notice';
import { formatAlertMessage, formatAlertTitle } from '@/domain/alerts/alertText';
import { countDaysBetween, toCalendarDate } from '@/domain/dates';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectReadAlerts, selectUnreadAlerts } from '@/state/alerts/alertSelectors';
import { markAlertsRead } from '@/state/alerts/alertThunks';
import { selectToday } from '@/state/device/deviceSelectors';
import { selectContactLogs } from '@/state/records/recordSelectors';

/** "Review staff" marks an alert read before it opens the staff, so a read alert stays visible for this long. */
const READ_ALERT_VISIBLE_DAYS = 14;

interface CoachChangeNoticeProps {
    programId: string;
}

export function CoachChangeNotice({ programId }: CoachChangeNoticeProps) {
    const dispatch = useAppDispatch();
    const today = useAppSelector(selectToday);
    const logs = useAppSelector(selectContactLogs);
    const unreadAlerts = useAppSelector(selectUnreadAlerts).filter((alert) => alert.programId === programId);
    const recentReadAlerts = useAppSelector(selectReadAlerts).filter(
        (alert) =>
            alert.programId === programId && countDaysBetween(toCalendarDate(alert.publishedAt), today) <= READ_ALERT_VISIBLE_DAYS
    );
    const message = [...unreadAlerts, ...recentReadAlerts]
        .map((alert) => `${formatAlertTitle(alert)} ${formatAlertMessage(alert, logs)}`)
        .join('\n');

    if (unreadAlerts.length > 0) {
        return (
            <Notice
                tone="warning"
                icon="flag"
                message={message}
                action={{ label: 'Got it', onPress: () => dispatch(markAlertsRead(unreadAlerts)) }}
            />
        );
    }
    return message !== '' && <Notice icon="flag-outline" message={message} />;
}
