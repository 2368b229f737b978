import { Redirect } from 'expo-router';

import { FirstSyncScreen } from '@/components/auth/FirstSyncScreen';
import { StorageFailureScreen } from '@/components/auth/StorageFailureScreen';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectPipelineEntries } from '@/state/records/recordSelectors';
import { selectSessionPhase } from '@/state/session/sessionSelectors';

/** A guarded route falls back to this one, which picks the screen for the session's phase. */
export default function StartRoute() {
    const phase = useAppSelector(selectSessionPhase);
    const hasSchools = useAppSelector((state) => selectPipelineEntries(state).length > 0);

    switch (phase) {
        case 'starting':
            return null;
        case 'storageFailed':
            return <StorageFailureScreen />;
        case 'signedOut':
            return <Redirect href="/sign-in" />;
        case 'firstSync':
            return <FirstSyncScreen />;
        case 'onboarding':
            return <Redirect href="/onboarding" />;
        case 'ready':
            return <Redirect href={hasSchools ? '/pipeline' : '/discover'} />;
    }
}
