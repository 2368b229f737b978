import { AppState } from 'react-native';

import type { AppStateService } from '../types';

export const nativeAppState: AppStateService = {
    subscribe(listener) {
        const subscription = AppState.addEventListener('change', (status) => listener(status === 'active'));
        return () => subscription.remove();
    },
};
