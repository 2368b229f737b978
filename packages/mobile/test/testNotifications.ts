import type { Reminder } from '@/domain/notifications/reminders';
import type { NotificationPermission } from '@/services/notificationService';

export const PUSH_TOKEN = 'ExponentPushToken[test]';

/** Starts as `granted`, so that the permission prompt appears only in tests that ask for it. */
export function createTestNotifications() {
    let tapListener: ((data: unknown) => void) | null = null;
    const launchTaps: unknown[] = [];
    const notifications = {
        permission: 'granted' as NotificationPermission,
        /** What the player answers when the system shows its prompt. */
        promptAnswer: 'granted' as NotificationPermission,
        scheduledReminders: [] as Reminder[],
        /** Before the app has subscribed, this is the tap that launches it. */
        tapNotification(data: unknown) {
            if (tapListener) {
                tapListener(data);
            } else {
                launchTaps.push(data);
            }
        },
        getPermission: (): Promise<NotificationPermission> => Promise.resolve(notifications.permission),
        requestPermission(): Promise<NotificationPermission> {
            if (notifications.permission === 'undetermined') {
                notifications.permission = notifications.promptAnswer;
            }
            return Promise.resolve(notifications.permission);
        },
        getPushToken: jest.fn<Promise<string | null>, []>().mockResolvedValue(PUSH_TOKEN),
        replaceReminders(reminders: Reminder[]) {
            notifications.scheduledReminders = reminders;
            return Promise.resolve();
        },
        subscribeToTaps(listener: (data: unknown) => void) {
            tapListener = listener;
            launchTaps.splice(0).forEach((data) => listener(data));
            return () => void (tapListener = null);
        },
    };
    return notifications;
}
