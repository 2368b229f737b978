import { useEffect, useEffectEvent, useRef } from 'react';

import { buildPhoneUrl, toCoachReference, type Coach } from '@/domain/coaches';
import { useServices } from '@/hooks/useServices';
import { useSnackbar } from '@/hooks/useSnackbar';

import type { LogContactRequest } from './LogContactSheet';

const PHONE_CONTACTS = {
    phone: { scheme: 'tel', noun: 'call' },
    text: { scheme: 'sms', noun: 'text' },
} as const;

/** Returns a function that starts a call or a text. When the player returns to the app, `onLogContact` receives its log. */
export function usePhoneContact(onLogContact: (request: LogContactRequest) => void) {
    const { appState, clipboard, links } = useServices();
    const showSnackbar = useSnackbar();
    const pendingRequestRef = useRef<LogContactRequest | null>(null);

    const handleAppStateChange = useEffectEvent((isForeground: boolean) => {
        if (isForeground && pendingRequestRef.current) {
            onLogContact(pendingRequestRef.current);
            pendingRequestRef.current = null;
        }
    });
    useEffect(() => appState.subscribe((isForeground) => handleAppStateChange(isForeground)), [appState]);

    return async (type: keyof typeof PHONE_CONTACTS, coach: Coach) => {
        const { scheme, noun } = PHONE_CONTACTS[type];
        if (await links.openUrl(buildPhoneUrl(scheme, coach.phone))) {
            pendingRequestRef.current = { title: `Log this ${noun}?`, initialValues: { type, ...toCoachReference(coach) } };
        } else {
            showSnackbar(`The ${noun} didn’t start.`, { label: 'Copy number', onPress: () => clipboard.copyText(coach.phone) });
        }
    };
}
