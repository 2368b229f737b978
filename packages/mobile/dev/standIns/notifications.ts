import { randomUUID } from 'expo-crypto';

import type { Reminder } from '@/domain/notifications/reminders';
import type { NotificationPermission, NotificationService } from '@/services/notificationService';

import { showNotificationBanner, type BannerContent } from './notificationBanner';
import { PERMISSION_STORAGE_KEY, PUSH_TOKEN_STORAGE_KEY } from './notificationStorageKeys';
import { showSystemDialog } from './systemDialog';

const POLL_INTERVAL_MS = 1500;

type Notification = BannerContent & { data: unknown };

function readPermission(): NotificationPermission {
    return (localStorage.getItem(PERMISSION_STORAGE_KEY) as NotificationPermission | null) ?? 'undetermined';
}

async function requestPermission(): Promise<NotificationPermission> {
    if (readPermission() === 'undetermined') {
        const action = await showSystemDialog({
            title: 'Notifications',
            contentHtml: '<p>“Leadoff” would like to send you notifications.</p>',
            actions: ['Don’t allow', 'Allow'],
        });
        localStorage.setItem(PERMISSION_STORAGE_KEY, action === 'Allow' ? 'granted' : 'denied');
    }
    return readPermission();
}

function getOrCreatePushToken(): string {
    const pushToken = localStorage.getItem(PUSH_TOKEN_STORAGE_KEY) ?? `ExponentPushToken[${randomUUID()}]`;
    localStorage.setItem(PUSH_TOKEN_STORAGE_KEY, pushToken);
    return pushToken;
}

async function collectPushes(apiBaseUrl: string): Promise<Notification[]> {
    const pushToken = localStorage.getItem(PUSH_TOKEN_STORAGE_KEY);
    if (pushToken === null || !navigator.onLine || process.env.EXPO_PUBLIC_FAKE_API === '1') {
        return [];
    }
    const url = `${apiBaseUrl}/dev/pushes?token=${encodeURIComponent(pushToken)}`;
    const response = await fetch(url, { method: 'POST' }).catch(() => null);
    return response?.ok ? (await response.json()).results : [];
}

/** Shows the development server's pushes, and reminders that come due while the page is open, as banners. */
export function createBrowserNotifications(apiBaseUrl: string): NotificationService {
    let scheduledReminders: Reminder[] = [];

    function takeDueReminders(): Reminder[] {
        const dueReminders = scheduledReminders.filter((reminder) => reminder.triggerAt <= Date.now());
        scheduledReminders = scheduledReminders.filter((reminder) => !dueReminders.includes(reminder));
        return dueReminders;
    }

    return {
        getPermission: () => Promise.resolve(readPermission()),
        requestPermission,
        getPushToken: () => Promise.resolve(getOrCreatePushToken()),
        replaceReminders(reminders) {
            scheduledReminders = reminders;
            return Promise.resolve();
        },
        subscribeToTaps(listener) {
            const intervalId = setInterval(async () => {
                for (const notification of [...takeDueReminders(), ...(await collectPushes(apiBaseUrl))]) {
                    showNotificationBanner(notification, () => listener(notification.data));
                }
            }, POLL_INTERVAL_MS);
            return () => clearInterval(intervalId);
        },
    };
}
