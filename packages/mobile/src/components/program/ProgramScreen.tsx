import { useRouter } from 'expo-router';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { LoadingState } from '@/components/common/LoadingState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useAppSelector } from '@/hooks/useAppStore';
import { useProgram, type ProgramResult } from '@/hooks/useProgram';
import { selectIsOnline } from '@/state/device/deviceSelectors';
import { selectPipelineSchool } from '@/state/pipeline/pipelineSelectors';

import { ProgramDetails } from './ProgramDetails';

interface ProgramScreenProps {
    programId: string;
    /** `staff`, `events`, `activity` or `offers`. Any other value is ignored. */
    section?: string;
}

function MissingProgramState({ isFetching, isNotFound, refetch }: ProgramResult) {
    const router = useRouter();
    const isOnline = useAppSelector(selectIsOnline);

    if (isFetching) {
        return <LoadingState label="Loading school" />;
    }
    if (isNotFound) {
        return (
            <EmptyState
                title="We can’t find this school"
                message="The link may be out of date. Try searching for it by name."
                action={{ label: 'Find programs', icon: 'magnify', onPress: () => router.dismissTo('/discover') }}
            />
        );
    }
    return isOnline ? (
        <ErrorState
            title="This school didn’t load"
            message="Leadoff isn’t answering right now. Try again in a moment."
            onRetry={refetch}
        />
    ) : (
        <ErrorState
            isOffline
            title="You’re offline"
            message="This school isn’t saved on your phone yet. Connect to see it."
            onRetry={refetch}
        />
    );
}

export function ProgramScreen({ programId, section }: ProgramScreenProps) {
    const result = useProgram(programId);
    const school = useAppSelector((state) => selectPipelineSchool(state, programId));

    if (!result.program) {
        return (
            <Screen header={<ScreenHeader navigation="back" title={school?.name ?? 'School'} />}>
                <MissingProgramState {...result} />
            </Screen>
        );
    }
    return (
        <ProgramDetails
            key={`${programId}/${section}`}
            program={result.program}
            request={result}
            school={school}
            section={section}
        />
    );
}
