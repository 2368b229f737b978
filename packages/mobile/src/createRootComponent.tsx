import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import type { Services } from '@/services/types';
import { createStore } from '@/state/store';

const routeContext = require.context('../app', true, /\.tsx$/);

export function createRootComponent(services: Services): ComponentType {
    const store = createStore(services);
    return function Root() {
        return (
            <AppProviders services={services} store={store}>
                <ExpoRoot context={routeContext} />
            </AppProviders>
        );
    };
}
