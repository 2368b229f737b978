import { registerRootComponent } from 'expo';

import { createRootComponent } from '@/createRootComponent';
import { createNativeServices } from '@/services/native/createNativeServices';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}

registerRootComponent(createRootComponent(createNativeServices(apiBaseUrl)));
