import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { SchoolMonogram } from '@/components/common/SchoolMonogram';
import { SectionHeader } from '@/components/common/SectionHeader';
import { formatProgramFacts, type ProgramSummary } from '@/domain/programs';

import { ProgramFacts } from './ProgramFacts';

interface SchoolGroupProps {
    title: string;
    programs: readonly ProgramSummary[];
    onSelect: (program: ProgramSummary) => void;
}

export function SchoolGroup({ title, programs, onSelect }: SchoolGroupProps) {
    if (programs.length === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader title={title} />
            <ListGroup role="group" aria-label={title}>
                {programs.map((program) => (
                    <ListRow
                        key={program.id}
                        aria-label={program.shortName}
                        accessibilityHint={formatProgramFacts(program)}
                        title={program.shortName}
                        subtitle={<ProgramFacts program={program} />}
                        leading={<SchoolMonogram program={program} />}
                        onPress={() => onSelect(program)}
                    />
                ))}
            </ListGroup>
        </>
    );
}
