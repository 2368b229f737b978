import { useRouter } from 'expo-router';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

export function NotFoundScreen() {
    const router = useRouter();
    return (
        <Screen header={<ScreenHeader title="Page not found" navigation="back" />}>
            <EmptyState
                title="That link is out of play"
                message="It doesn’t lead to anything in Leadoff. It may be old or incomplete."
                action={{ label: 'Back to Leadoff', onPress: () => router.replace('/') }}
            />
        </Screen>
    );
}
