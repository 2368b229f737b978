import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const NAVY = '#0B1F3A';
const AMBER = '#F5A623';
const applicationId = process.env.APPLICATION_ID ?? 'app.leadoff.mobile';
const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

if (!/^https:\/\/\S*[^/\s]$/.test(apiBaseUrl)) {
    throw new Error('Set EXPO_PUBLIC_API_URL to the https address of the server, without a trailing slash.');
}

const config: ExpoConfig = {
    name: 'Leadoff',
    slug: 'leadoff',
    scheme: 'leadoff',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    backgroundColor: NAVY,
    ios: {
        bundleIdentifier: applicationId,
        supportsTablet: true,
        usesAppleSignIn: true,
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: applicationId,
        // Expo push reaches Android through Firebase Cloud Messaging.
        googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
        adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
        // A backup would keep a copy of the player's records after sign-out or account deletion.
        allowBackup: false,
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.USE_BIOMETRIC',
            'android.permission.USE_FINGERPRINT',
        ],
    },
    plugins: [
        'expo-router',
        'expo-apple-authentication',
        'expo-mail-composer',
        '@react-native-community/datetimepicker',
        ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
        ['expo-notifications', { icon: './assets/notification-icon.png', color: AMBER }],
        ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: NAVY }],
        ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 512 }],
    ],
    extra: {
        apiBaseUrl,
        // The Expo push service issues tokens only to a build with a project id.
        eas: { projectId: process.env.EXPO_PROJECT_ID },
    },
};

export default config;
