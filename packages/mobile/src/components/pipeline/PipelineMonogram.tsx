import { SchoolMonogram } from '@/components/common/SchoolMonogram';
import type { PipelineSchool } from '@/domain/pipeline/schools';

interface PipelineMonogramProps {
    school: PipelineSchool;
    size?: number;
}

export function PipelineMonogram({ school: { programId, name, program }, size }: PipelineMonogramProps) {
    return <SchoolMonogram program={program ?? { id: programId, shortName: name }} size={size} />;
}
