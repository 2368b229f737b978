import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { LoadingState } from '@/components/common/LoadingState';
import { DEFAULT_SEARCH, EMPTY_FILTERS, hasFilters, type ProgramSearch } from '@/domain/discover/search';
import type { ProgramSearchResult } from '@/hooks/useProgramSearch';

import { DirectoryErrorState } from './DirectoryErrorState';

interface SearchPlaceholderProps {
    search: ProgramSearch;
    result: ProgramSearchResult;
    onSearchChange: (search: ProgramSearch) => void;
}

/** The loading, error or empty state, for a result without programs. */
export function SearchPlaceholder({ search, result, onSearchChange }: SearchPlaceholderProps) {
    if (result.hasFailed) {
        return <DirectoryErrorState onRetry={result.refetch} />;
    }
    if (!result.isCurrent) {
        return <LoadingState label="Loading programs" rowCount={8} />;
    }
    const isFiltered = hasFilters(search.filters);
    return (
        <EmptyState
            title="No programs match"
            message={isFiltered ? 'Try fewer filters.' : 'Check the spelling, or try the city or mascot.'}
            action={{ label: 'Reset search', onPress: () => onSearchChange(DEFAULT_SEARCH) }}
        >
            {isFiltered && search.text.trim() !== '' && (
                <Button
                    variant="text"
                    label="Search without filters"
                    onPress={() => onSearchChange({ ...search, filters: EMPTY_FILTERS })}
                />
            )}
        </EmptyState>
    );
}
