import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useGoBack } from '@/hooks/useGoBack';

export function MessageNotFoundScreen() {
    const goBack = useGoBack();
    return (
        <Screen header={<ScreenHeader title="Message" navigation="back" />}>
            <EmptyState
                title="This message is gone"
                message="It was deleted, or it hasn’t reached this phone yet."
                action={{ label: 'Go back', onPress: goBack }}
            />
        </Screen>
    );
}
