import type { NotificationPermission, NotificationService } from '@/services/notificationService';

export function createBrowserNotifications(_apiBaseUrl: string): NotificationService {
    let permission: NotificationPermission = 'undetermined';
    return {
        getPermission: async () => permission,
        requestPermission: async () => (permission = 'granted'),
        getPushToken: async () => null,
        replaceReminders: async () => undefined,
        subscribeToTaps: () => () => undefined,
    };
}
