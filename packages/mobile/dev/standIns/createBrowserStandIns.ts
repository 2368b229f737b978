import type { Services } from '@/services/types';

import { createBrowserAppearance } from './appearance';
import { browserAppleAuth } from './appleAuth';
import { browserDatePicker } from './datePicker';
import { createExternalAppStandIns } from './externalApps';
import { browserMail } from './mail';
import { browserNetwork } from './network';
import { createBrowserNotifications } from './notifications';
import { browserSecureStorage } from './secureStorage';
import { browserSharing } from './sharing';

/** Replaces the native modules that do nothing in a browser. */
export function createBrowserStandIns(apiBaseUrl: string): Partial<Services> {
    return {
        ...createExternalAppStandIns(),
        appearance: createBrowserAppearance(),
        appleAuth: browserAppleAuth,
        datePicker: browserDatePicker,
        mail: browserMail,
        network: browserNetwork,
        notifications: createBrowserNotifications(apiBaseUrl),
        secureStorage: browserSecureStorage,
        sharing: browserSharing,
    };
}
