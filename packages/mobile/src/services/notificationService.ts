import type { Reminder } from '@/domain/notifications/reminders';

/** `undetermined` means that the system would show its prompt; after `denied` only the system settings can change it. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationService {
    getPermission(): Promise<NotificationPermission>;
    requestPermission(): Promise<NotificationPermission>;
    /** Resolves to null if the push service is unreachable or the build cannot receive pushes. */
    getPushToken(): Promise<string | null>;
    /** Replaces every scheduled reminder. An empty list cancels them all. Calls take effect in order. */
    replaceReminders(reminders: Reminder[]): Promise<void>;
    /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
    subscribeToTaps(listener: (data: unknown) => void): () => void;
}
