import { useRouter } from 'expo-router';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';

export function MissingOfferScreen() {
    const router = useRouter();
    return (
        <Screen header={<ScreenHeader title="Offer" navigation="back" />}>
            <EmptyState
                icon="file-remove-outline"
                title="This offer is gone"
                message="It was deleted here or on another phone."
                action={{ label: 'See your offers', onPress: () => router.dismissTo('/offers') }}
            />
        </Screen>
    );
}
