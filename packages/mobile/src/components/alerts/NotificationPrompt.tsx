import { useEffect, useState } from 'react';

import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { useAppDispatch } from '@/hooks/useAppStore';
import { addAppListener } from '@/state/listeners';
import { selectShouldPromptForPermission } from '@/state/notifications/notificationSelectors';
import { enableNotifications } from '@/state/notifications/permissionThunks';
import { updatePreferences } from '@/state/preferences/preferenceThunks';
import { pipelineEntryAdded } from '@/state/records/recordsSlice';

/** Gives the reasons before the system's one-time prompt, the first time that the player adds a school on this phone. */
export function NotificationPrompt() {
    const dispatch = useAppDispatch();
    const [isVisible, setIsVisible] = useState(false);

    useEffect(
        () =>
            dispatch(
                addAppListener({
                    predicate: (action, state) => pipelineEntryAdded.match(action) && selectShouldPromptForPermission(state),
                    effect: () => setIsVisible(true),
                })
            ),
        [dispatch]
    );

    const handleDismiss = () => {
        dispatch(updatePreferences({ hasSeenNotificationPrompt: true }));
        setIsVisible(false);
    };

    const handleAccept = () => {
        void dispatch(enableNotifications());
        setIsVisible(false);
    };

    return (
        <Sheet
            isVisible={isVisible}
            onDismiss={handleDismiss}
            icon="bell-ring-outline"
            title="Stay on top of your schools"
            footer={
                <>
                    <Button label="Turn on notifications" onPress={handleAccept} />
                    <Button variant="tonal" label="Not now" onPress={handleDismiss} />
                </>
            }
        >
            <ListGroup>
                <ListRow icon="flag" iconTone="warning" title="Coach changes" subtitle="When a coach joins or leaves" />
                <ListRow icon="timer-sand" iconTone="error" title="Deadlines" subtitle="Before an offer runs out" />
                <ListRow icon="reply-outline" title="Follow-ups" subtitle="When it’s time to write again" />
            </ListGroup>
        </Sheet>
    );
}
