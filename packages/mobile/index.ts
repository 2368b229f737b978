import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createRootComponent } from '@/createRootComponent';
import { createNativeServices } from '@/services/native/createNativeServices';

// Read from the app config, because Metro's cache can keep an inlined environment variable from an earlier build.
const apiBaseUrl: string | undefined = Constants.expoConfig?.extra?.apiBaseUrl;
if (!apiBaseUrl) {
    throw new Error('The app config has no extra.apiBaseUrl');
}

registerRootComponent(createRootComponent(createNativeServices(apiBaseUrl)));
