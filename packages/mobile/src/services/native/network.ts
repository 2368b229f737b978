import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkService } from '../types';

export function createNativeNetwork(apiBaseUrl: string): NetworkService {
    // NetInfo probes a third party's URL by default.
    configure({
        reachabilityUrl: `${apiBaseUrl}/health`,
        reachabilityMethod: 'GET',
        reachabilityTest: (response) => Promise.resolve(response.ok),
        useNativeReachability: false,
    });

    return {
        // Both values are null until NetInfo has measured them.
        subscribe: (listener) =>
            addEventListener((state) => listener(state.isConnected !== false && state.isInternetReachable !== false)),
    };
}
