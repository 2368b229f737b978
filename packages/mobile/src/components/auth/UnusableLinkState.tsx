import { EmptyState } from '@/components/common/EmptyState';
import { useGoBack } from '@/hooks/useGoBack';

interface UnusableLinkStateProps {
    isExpired?: boolean;
}

export function UnusableLinkState({ isExpired }: UnusableLinkStateProps) {
    const goBack = useGoBack();
    return (
        <EmptyState
            icon={isExpired ? 'clock-outline' : 'link-variant-off'}
            iconTone="warning"
            title={isExpired ? 'This link has expired' : 'This link doesn’t work'}
            message="A sign-in link works once, for 15 minutes. Ask for a new one from the sign-in screen."
            action={{ label: 'Back to Leadoff', onPress: goBack }}
        />
    );
}
