import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { LoadingState } from '@/components/common/LoadingState';
import { DEFAULT_SEARCH } from '@/domain/discover/search';
import { matchesSearchText } from '@/domain/discover/textMatch';
import type { ProgramSummary } from '@/domain/programs';
import { useProgramSearch } from '@/hooks/useProgramSearch';

import { DirectoryErrorState } from './DirectoryErrorState';
import { SchoolGroup } from './SchoolGroup';

interface SchoolSearchResultsProps {
    text: string;
    pipelinePrograms: readonly ProgramSummary[];
    onSelect: (program: ProgramSummary) => void;
}

function includesProgram(programs: readonly ProgramSummary[], { id }: ProgramSummary): boolean {
    return programs.some((program) => program.id === id);
}

export function SchoolSearchResults({ text, pipelinePrograms, onSelect }: SchoolSearchResultsProps) {
    const result = useProgramSearch({ ...DEFAULT_SEARCH, text });
    const directoryMatches = result.isCurrent ? result.programs : [];
    // Pipeline schools are also matched on the phone, so that they can be picked offline.
    const pipelineMatches = pipelinePrograms.filter(
        (program) =>
            includesProgram(directoryMatches, program) ||
            matchesSearchText([program.name, program.shortName, program.nickname, program.city], text)
    );
    const otherMatches = directoryMatches.filter((program) => !includesProgram(pipelinePrograms, program));

    return (
        <>
            <SchoolGroup title="Your pipeline" programs={pipelineMatches} onSelect={onSelect} />
            <SchoolGroup title="All programs" programs={otherMatches} onSelect={onSelect} />
            {!result.isCurrent &&
                (result.hasFailed ? (
                    <DirectoryErrorState onRetry={result.refetch} />
                ) : (
                    <LoadingState label="Searching" rowCount={3} />
                ))}
            {result.isCurrent && pipelineMatches.length + otherMatches.length === 0 && (
                <EmptyState icon="magnify" title="No programs match" message="Check the spelling, or try the city or mascot." />
            )}
            {result.isCurrent && result.hasNextPage && (
                <AppText variant="caption" color="muted" align="center">
                    Keep typing to narrow the list.
                </AppText>
            )}
        </>
    );
}
