import { useRouter } from 'expo-router';

import { EmptyState } from '@/components/common/EmptyState';
import { LoadingState } from '@/components/common/LoadingState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { LoadErrorState } from '@/components/network/LoadErrorState';
import { useAppSelector } from '@/hooks/useAppStore';
import { useProgram, type ProgramResult } from '@/hooks/useProgram';
import { useSheetState } from '@/hooks/useSheetState';
import { selectPipelineSchool } from '@/state/pipeline/pipelineSelectors';

import { LogContactSheet, type LogContactRequest } from './LogContactSheet';
import { ProgramDetails } from './ProgramDetails';
import { SchoolRecordsScreen } from './SchoolRecordsScreen';

interface ProgramScreenProps {
    programId: string;
    /** `staff`, `events`, `activity` or `offers`. Any other value is ignored. */
    section?: string;
}

function MissingProgramState({ isFetching, isNotFound, refetch }: ProgramResult) {
    const router = useRouter();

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
    return (
        <LoadErrorState
            title="Can’t load this school"
            offlineMessage="This school isn’t saved on your phone yet. Connect to see it."
            onRetry={refetch}
        />
    );
}

interface ProgramContentProps extends ProgramScreenProps {
    onLogContact: (request: LogContactRequest) => void;
}

function ProgramContent({ programId, section, onLogContact }: ProgramContentProps) {
    const request = useProgram(programId);
    const school = useAppSelector((state) => selectPipelineSchool(state, programId));

    if (request.program) {
        return (
            <ProgramDetails
                program={request.program}
                request={request}
                school={school}
                section={section}
                onLogContact={onLogContact}
            />
        );
    }
    if (school && !request.isFetching) {
        return <SchoolRecordsScreen school={school} onRetry={request.refetch} onLogContact={onLogContact} />;
    }
    return (
        <Screen header={<ScreenHeader navigation="back" title="School" />}>
            <MissingProgramState {...request} />
        </Screen>
    );
}

export function ProgramScreen({ programId, section }: ProgramScreenProps) {
    // The sheet is outside the content, so that it keeps its input when the program arrives.
    const logSheet = useSheetState<LogContactRequest>();

    return (
        <>
            <ProgramContent
                key={`${programId}/${section}`}
                programId={programId}
                section={section}
                onLogContact={logSheet.openSheet}
            />
            <LogContactSheet programId={programId} {...logSheet.target} {...logSheet.sheetProps} />
        </>
    );
}
