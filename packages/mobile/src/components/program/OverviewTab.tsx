import { LoadingState } from '@/components/common/LoadingState';
import type { PipelineSchool } from '@/domain/pipeline/schools';
import type { ProgramDetail } from '@/domain/programs';
import type { ProgramResult } from '@/hooks/useProgram';

import { AboutSection } from './AboutSection';
import { EventsSection } from './EventsSection';
import type { LogContactRequest } from './LogContactSheet';
import { NotesSection } from './NotesSection';
import { ProgramFigures } from './ProgramFigures';
import { ScrollTarget } from './ScrollTarget';
import { StaffSection } from './StaffSection';

interface OverviewTabProps {
    program: ProgramDetail;
    request: Pick<ProgramResult, 'hasDetail' | 'isFetching'>;
    school: PipelineSchool | undefined;
    initialSection: string | undefined;
    onLogContact: (request: LogContactRequest) => void;
}

export function OverviewTab({
    program,
    request: { hasDetail, isFetching },
    school,
    initialSection,
    onLogContact,
}: OverviewTabProps) {
    return (
        <>
            <ProgramFigures program={program} />
            {isFetching && !hasDetail ? (
                <LoadingState label="Loading coaches and camps" rowCount={3} />
            ) : (
                <>
                    <ScrollTarget isActive={initialSection === 'staff'}>
                        <StaffSection programId={program.id} hasDetail={hasDetail} onLogContact={onLogContact} />
                    </ScrollTarget>
                    <ScrollTarget isActive={initialSection === 'events'}>
                        <EventsSection events={program.events} hasDetail={hasDetail} />
                    </ScrollTarget>
                </>
            )}
            {school && <NotesSection school={school} />}
            <AboutSection program={program} />
        </>
    );
}
