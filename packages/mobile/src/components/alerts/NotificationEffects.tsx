import { useEffect } from 'react';

import { useAlertUpdates } from '@/hooks/useAlertUpdates';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useNotificationTaps } from '@/hooks/useNotificationTaps';
import { watchNotifications } from '@/state/notifications/watchNotifications';

import { NotificationPrompt } from './NotificationPrompt';

/** Mounted once, for as long as a player is signed in. */
export function NotificationEffects() {
    const dispatch = useAppDispatch();
    useAlertUpdates();
    useNotificationTaps();
    useEffect(() => dispatch(watchNotifications()), [dispatch]);
    return <NotificationPrompt />;
}
