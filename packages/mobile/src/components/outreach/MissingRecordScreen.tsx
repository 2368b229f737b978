import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useGoBack } from '@/hooks/useGoBack';

interface MissingRecordScreenProps {
    recordName: 'Message' | 'Template';
}

export function MissingRecordScreen({ recordName }: MissingRecordScreenProps) {
    const goBack = useGoBack();
    return (
        <Screen header={<ScreenHeader title={recordName} navigation="back" />}>
            <EmptyState
                title={`This ${recordName.toLowerCase()} is gone`}
                message="It was deleted, or it hasn’t reached this phone yet."
                action={{ label: 'Go back', onPress: goBack }}
            />
        </Screen>
    );
}
