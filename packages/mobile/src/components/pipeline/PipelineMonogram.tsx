import { SchoolMonogram } from '@/components/common/SchoolMonogram';
import type { PipelineSchool } from '@/domain/pipeline/schools';

interface PipelineMonogramProps {
    school: PipelineSchool;
}

export function PipelineMonogram({ school: { programId, name, program } }: PipelineMonogramProps) {
    return <SchoolMonogram program={program ?? { id: programId, shortName: name }} />;
}
