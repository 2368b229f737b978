import { useEffect, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/types';
import { startApp } from '@/state/startApp';
import type { AppStore } from '@/state/store';

interface AppProvidersProps {
    services: Services;
    store: AppStore;
    children: ReactNode;
}

export function AppProviders({ services, store, children }: AppProvidersProps) {
    useEffect(() => store.dispatch(startApp()), [store]);

    return (
        <ServicesContext value={services}>
            <Provider store={store}>{children}</Provider>
        </ServicesContext>
    );
}
