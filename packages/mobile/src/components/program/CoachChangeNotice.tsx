import { Notice } from '@/components/common/Notice';
import { formatAlertMessage, formatAlertTitle } from '@/domain/alerts/alertText';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { markAlertsRead } from '@/state/alerts/alertThunks';
import { selectContactLogs } from '@/state/records/recordSelectors';

import { useRecentAlerts } from './useRecentAlerts';

interface CoachChangeNoticeProps {
    programId: string;
}

export function CoachChangeNotice({ programId }: CoachChangeNoticeProps) {
    const dispatch = useAppDispatch();
    const logs = useAppSelector(selectContactLogs);
    const { recentAlerts, unreadAlerts } = useRecentAlerts(programId);
    const message = recentAlerts.map((alert) => `${formatAlertTitle(alert)} ${formatAlertMessage(alert, logs)}`).join('\n');

    if (unreadAlerts.length > 0) {
        const action = { label: 'Got it', onPress: () => dispatch(markAlertsRead(unreadAlerts)) };
        return <Notice tone="warning" icon="flag" message={message} action={action} />;
    }
    return recentAlerts.length > 0 && <Notice icon="flag-outline" message={message} />;
}
