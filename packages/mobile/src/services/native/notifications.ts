import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder } from '@/domain/notifications/reminders';

import type { NotificationPermission, NotificationService } from '../notificationService';

// The server addresses its pushes to this channel.
const COACH_CHANGES_CHANNEL_ID = 'coach-changes';
const REMINDERS_CHANNEL_ID = 'reminders';

/** Android shows the permission prompt, and delivers to a channel, only after the channel exists. */
async function createAndroidChannels(): Promise<void> {
    if (Platform.OS === 'android') {
        const importance = Notifications.AndroidImportance.HIGH;
        await Notifications.setNotificationChannelAsync(COACH_CHANGES_CHANNEL_ID, { name: 'Coach changes', importance });
        await Notifications.setNotificationChannelAsync(REMINDERS_CHANNEL_ID, { name: 'Deadlines and follow-ups', importance });
    }
}

// Android reports the status 'denied' before the first prompt too, so only `canAskAgain` identifies a refusal.
function toPermission({ status, canAskAgain }: Notifications.NotificationPermissionsStatus): NotificationPermission {
    if (status === 'granted') {
        return 'granted';
    }
    return canAskAgain ? 'undetermined' : 'denied';
}

async function scheduleReminders(reminders: Reminder[]): Promise<void> {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await createAndroidChannels();
    for (const { triggerAt, ...content } of reminders) {
        await Notifications.scheduleNotificationAsync({
            content: { ...content, sound: true },
            trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: triggerAt, channelId: REMINDERS_CHANNEL_ID },
        });
    }
}

async function getPushToken(): Promise<string | null> {
    try {
        await createAndroidChannels();
        return (await Notifications.getExpoPushTokenAsync()).data;
    } catch {
        return null;
    }
}

function subscribeToTaps(listener: (data: unknown) => void): () => void {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (response) {
            // Otherwise the next subscriber would receive this tap again.
            Notifications.clearLastNotificationResponse();
            listener(response.notification.request.content.data);
        }
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
}

export function createNativeNotifications(): NotificationService {
    Notifications.setNotificationHandler({
        handleNotification: () =>
            Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: false, shouldSetBadge: false }),
    });
    let latestReplacement = Promise.resolve();

    return {
        getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
        async requestPermission() {
            await createAndroidChannels();
            return toPermission(await Notifications.requestPermissionsAsync());
        },
        getPushToken,
        replaceReminders(reminders) {
            latestReplacement = Promise.allSettled([latestReplacement]).then(() => scheduleReminders(reminders));
            return latestReplacement;
        },
        subscribeToTaps,
    };
}
