import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import type { LinkService } from '../types';

function isFulfilled(promise: Promise<unknown>): Promise<boolean> {
    return promise.then(
        () => true,
        () => false
    );
}

export const nativeLinks: LinkService = {
    openUrl: (url) => isFulfilled(Linking.openURL(url)),
    openWebPage: (url) => isFulfilled(openBrowserAsync(url)),
    openSystemSettings: () => Linking.openSettings(),
};
