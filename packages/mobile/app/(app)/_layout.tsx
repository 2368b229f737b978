import { NotificationEffects } from '@/components/alerts/NotificationEffects';
import { AppStack } from '@/components/app/AppStack';

// A deep link opens above the tabs, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
    return (
        <>
            <AppStack />
            <NotificationEffects />
        </>
    );
}
