import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkService } from '../types';

export function createNativeNetwork(apiBaseUrl: string): NetworkService {
    // NetInfo probes a third party's URL by default.
    configure({
        reachabilityUrl: `${apiBaseUrl}/health`,
        reachabilityMethod: 'GET',
        // Any answer proves a connection. A 5xx is reported as a server failure by the request that meets it.
        reachabilityTest: () => Promise.resolve(true),
        useNativeReachability: false,
    });

    return {
        // Both values are null until NetInfo has measured them.
        subscribe: (listener) =>
            addEventListener((state) => listener(state.isConnected !== false && state.isInternetReachable !== false)),
    };
}
