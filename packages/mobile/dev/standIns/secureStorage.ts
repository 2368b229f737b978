import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '@/services/types';

const KEY_PREFIX = 'secure/';

/** A browser has no keychain, so these values are not encrypted. */
export const browserSecureStorage: SecureStorage = {
    getItem: (key) => AsyncStorage.getItem(KEY_PREFIX + key),
    setItem: (key, value) => AsyncStorage.setItem(KEY_PREFIX + key, value),
    removeItem: (key) => AsyncStorage.removeItem(KEY_PREFIX + key),
};
