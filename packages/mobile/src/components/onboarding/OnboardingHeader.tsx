import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { ScreenHeader } from '@/components/common/ScreenHeader';

interface OnboardingHeaderProps {
    title: string;
    message: string;
    stepIndex: number;
    stepCount: number;
    onBack: () => void;
}

export function OnboardingHeader({ title, message, stepIndex, stepCount, onBack }: OnboardingHeaderProps) {
    const stepLabel = `Step ${stepIndex + 1} of ${stepCount}`;
    return (
        <ScreenHeader title={title} navigation={stepIndex > 0 ? 'back' : undefined} onNavigate={onBack}>
            <AppText color="muted">{message}</AppText>
            <ProgressBar label={stepLabel} progress={(stepIndex + 1) / stepCount} />
        </ScreenHeader>
    );
}
