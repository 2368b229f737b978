import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { selectCanNotify, selectNotificationPermission } from '@/state/notifications/notificationSelectors';
import { enableNotifications } from '@/state/notifications/permissionThunks';
import { updatePreferences } from '@/state/preferences/preferenceThunks';

export function NotificationSettings() {
    const dispatch = useAppDispatch();
    const { links } = useServices();
    const canNotify = useAppSelector(selectCanNotify);
    const isDenied = useAppSelector(selectNotificationPermission) === 'denied';

    const handleOpenSystemSettings = () => {
        // Allowing notifications there must be enough, without a second switch here.
        dispatch(updatePreferences({ areNotificationsEnabled: true }));
        void links.openSystemSettings();
    };

    const handleChange = (isEnabled: boolean) => {
        if (!isEnabled) {
            dispatch(updatePreferences({ areNotificationsEnabled: false }));
        } else if (isDenied) {
            handleOpenSystemSettings();
        } else {
            void dispatch(enableNotifications());
        }
    };

    return (
        <ListGroup>
            <SwitchRow
                icon={canNotify ? 'bell-outline' : 'bell-off-outline'}
                title="Notifications"
                subtitle={canNotify ? 'Coach changes, deadlines and follow-ups' : 'Off. Alerts still show in the app.'}
                value={canNotify}
                onChange={handleChange}
            />
            {isDenied && (
                <ListRow
                    icon="cellphone-cog"
                    iconTone="warning"
                    title="Open phone settings"
                    subtitle="Your phone is blocking notifications from Leadoff."
                    hasChevron
                    onPress={handleOpenSystemSettings}
                />
            )}
        </ListGroup>
    );
}
