import { useRouter, type Href } from 'expo-router';
import { useEffect } from 'react';

import { parseNotificationTarget, type NotificationTarget } from '@/domain/notifications/notificationTarget';
import { fetchAndMarkProgramAlertsRead } from '@/state/alerts/alertThunks';

import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';

function getTargetHref(target: NotificationTarget): Href {
    switch (target.kind) {
        case 'coachChange':
            return { pathname: '/program/[id]', params: { id: target.programId, section: 'staff' } };
        case 'offerDeadline':
            return { pathname: '/program/[id]', params: { id: target.programId, section: 'offers' } };
        case 'followUp':
            return { pathname: '/compose', params: { programId: target.programId, templateId: 'follow-up' } };
        case 'upNext':
            return '/up-next';
        case 'portalDeadline':
            return '/pipeline';
    }
}

/** Opens the screen of a tapped push or reminder, including the tap that launched the app. */
export function useNotificationTaps(): void {
    const router = useRouter();
    const dispatch = useAppDispatch();
    const { notifications } = useServices();

    useEffect(
        () =>
            notifications.subscribeToTaps((data) => {
                const target = parseNotificationTarget(data);
                if (target === null) {
                    return;
                }
                // `router.push` keeps whatever the player was editing on the stack.
                router.push(getTargetHref(target));
                if (target.kind === 'coachChange') {
                    void dispatch(fetchAndMarkProgramAlertsRead(target.programId));
                }
            }),
        [dispatch, notifications, router]
    );
}
