import type { OutreachBatch } from '@/domain/outreach/batch';
import type { PipelineEntry } from '@/domain/records';

export type ThemeMode = 'system' | 'light' | 'dark';

/** Kept on this phone for whoever uses it. */
export interface DevicePreferences {
    themeMode: ThemeMode;
    areNotificationsEnabled: boolean;
    isAnalyticsEnabled: boolean;
    /** The address for which this phone last requested a sign-in email, until someone signs in. */
    requestedSignInEmail: string | null;
}

/** Kept on this phone for one account, and wiped with it. */
export interface AccountPreferences {
    hasAiConsent: boolean;
    hasSeenNotificationPrompt: boolean;
    collapsedStages: PipelineEntry['stage'][];
    outreachBatch: OutreachBatch | null;
}

export type Preferences = DevicePreferences & AccountPreferences;

export const DEFAULT_DEVICE_PREFERENCES: DevicePreferences = {
    themeMode: 'system',
    areNotificationsEnabled: true,
    isAnalyticsEnabled: true,
    requestedSignInEmail: null,
};

export const DEFAULT_ACCOUNT_PREFERENCES: AccountPreferences = {
    hasAiConsent: false,
    hasSeenNotificationPrompt: false,
    collapsedStages: [],
    outreachBatch: null,
};
