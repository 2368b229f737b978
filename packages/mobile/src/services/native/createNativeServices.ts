import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../types';
import { nativeAppearance } from './appearance';
import { nativeAppleAuth } from './appleAuth';
import { nativeAppState } from './appState';
import { nativeClipboard } from './clipboard';
import { nativeDatePicker } from './datePicker';
import { nativeHaptics } from './haptics';
import { nativeLinks } from './links';
import { nativeMail } from './mail';
import { createNativeNetwork } from './network';
import { createNativeNotifications } from './notifications';
import { nativeSecureStorage } from './secureStorage';
import { nativeSharing } from './sharing';
import { openWebSocket } from './socket';

export function createNativeServices(apiBaseUrl: string): Services {
    return {
        apiBaseUrl,
        appVersion: Constants.expoConfig?.version ?? '',
        storage: AsyncStorage,
        secureStorage: nativeSecureStorage,
        network: createNativeNetwork(apiBaseUrl),
        appState: nativeAppState,
        appearance: nativeAppearance,
        clock: { getTime: () => Date.now() },
        createUuid: randomUUID,
        openSocket: openWebSocket,
        mail: nativeMail,
        links: nativeLinks,
        clipboard: nativeClipboard,
        sharing: nativeSharing,
        haptics: nativeHaptics,
        notifications: createNativeNotifications(),
        appleAuth: nativeAppleAuth,
        datePicker: nativeDatePicker,
    };
}
