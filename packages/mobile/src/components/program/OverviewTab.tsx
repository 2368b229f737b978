import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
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

function DetailPlaceholder({ isFetching }: Pick<ProgramResult, 'isFetching'>) {
    return isFetching ? (
        <LoadingState label="Loading coaches and camps" rowCount={3} />
    ) : (
        <ListGroup>
            <ListRow
                icon="cloud-off-outline"
                title="Coaches and camps aren’t loaded yet"
                subtitle="They appear when you’re connected."
            />
        </ListGroup>
    );
}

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
            {/* Stays mounted during a request: it holds the coach editor, and a new mount would repeat a failed request. */}
            <ScrollTarget isActive={initialSection === 'staff'}>
                <StaffSection program={program} hasDetail={hasDetail} onLogContact={onLogContact} />
            </ScrollTarget>
            {hasDetail ? (
                <ScrollTarget isActive={initialSection === 'events'}>
                    <EventsSection events={program.events} />
                </ScrollTarget>
            ) : (
                <DetailPlaceholder isFetching={isFetching} />
            )}
            {school && <NotesSection school={school} />}
            <AboutSection program={program} />
        </>
    );
}
