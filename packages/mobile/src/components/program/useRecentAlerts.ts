import type { Alert } from '@/domain/alerts/alerts';
import { countDaysBetween, toCalendarDate } from '@/domain/dates';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectReadAlerts, selectUnreadAlerts } from '@/state/alerts/alertSelectors';
import { selectToday } from '@/state/device/deviceSelectors';

/** "Review staff" marks an alert read before it opens the staff, so a read alert counts as recent for this long. */
const RECENT_ALERT_DAYS = 14;

/** Returns a program's coach changes. `recentAlerts` includes `unreadAlerts`. */
export function useRecentAlerts(programId: string): { recentAlerts: Alert[]; unreadAlerts: Alert[] } {
    const today = useAppSelector(selectToday);
    const unreadAlerts = useAppSelector(selectUnreadAlerts).filter((alert) => alert.programId === programId);
    const recentReadAlerts = useAppSelector(selectReadAlerts).filter(
        (alert) => alert.programId === programId && countDaysBetween(toCalendarDate(alert.publishedAt), today) <= RECENT_ALERT_DAYS
    );
    return { recentAlerts: [...unreadAlerts, ...recentReadAlerts], unreadAlerts };
}
