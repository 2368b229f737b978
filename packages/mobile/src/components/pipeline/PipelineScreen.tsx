import { useRouter } from 'expo-router';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { AlertBell } from '@/components/alerts/AlertBell';
import { Chip } from '@/components/common/Chip';
import { EmptyState } from '@/components/common/EmptyState';
import { LoadingState } from '@/components/common/LoadingState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { selectIsDirectoryRestored } from '@/state/directory/directorySlice';
import { selectPipelineSchools } from '@/state/pipeline/pipelineSelectors';
import { selectProfile } from '@/state/records/recordSelectors';

import { CommitmentCard } from './CommitmentCard';
import { CommitmentConflictNotice } from './CommitmentConflictNotice';
import { PipelineFigures } from './PipelineFigures';
import { PortalCountdown } from './PortalCountdown';
import { StageList } from './StageList';
import { UpNextSection } from './UpNextSection';

export function PipelineScreen() {
    const router = useRouter();
    const scrollRef = useAnimatedRef<ScrollView>();
    const { isRefreshing, refresh } = useSyncRefresh();
    const schools = useAppSelector(selectPipelineSchools);
    const profile = useAppSelector(selectProfile);
    const isDirectoryRestored = useAppSelector(selectIsDirectoryRestored);
    const committedSchools = schools.filter((school) => school.stage === 'committed');
    const hasSchools = schools.length > 0;

    const header = (
        <ScreenHeader
            title="Pipeline"
            actions={
                <>
                    {schools.length > 1 && (
                        <Chip
                            label="Select"
                            aria-label="Select schools to compare or write to"
                            onPress={() => router.push('/select-schools')}
                        />
                    )}
                    <AlertBell />
                </>
            }
        >
            {profile?.mode === 'portal' && committedSchools.length === 0 ? (
                <PortalCountdown profile={profile} />
            ) : (
                hasSchools && <PipelineFigures schools={schools} />
            )}
        </ScreenHeader>
    );

    return (
        <Screen header={header} scrollRef={scrollRef} isRefreshing={isRefreshing} onRefresh={refresh}>
            <SyncBanner />
            {!hasSchools && (
                <EmptyState
                    title="Add schools from Discover"
                    message="Save the programs you like. Every call, visit and offer will line up here."
                    action={{ label: 'Find programs', icon: 'magnify', onPress: () => router.navigate('/discover') }}
                />
            )}
            {hasSchools && !isDirectoryRestored && <LoadingState label="Loading your schools" />}
            {hasSchools && isDirectoryRestored && (
                <>
                    {committedSchools.length > 1 ? (
                        <CommitmentConflictNotice committedSchools={committedSchools} />
                    ) : (
                        committedSchools[0] && <CommitmentCard school={committedSchools[0]} profile={profile} />
                    )}
                    <UpNextSection />
                    <StageList scrollRef={scrollRef} />
                </>
            )}
        </Screen>
    );
}
