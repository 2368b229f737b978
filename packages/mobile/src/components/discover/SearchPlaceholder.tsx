import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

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
    const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
    if (!result.isCurrent && !result.hasFailed) {
        return <LoadingState label="Loading programs" rowCount={8} />;
    }

    const isFiltered = hasFilters(search.filters);
    const emptyState = (
        <EmptyState
            icon={isKeyboardVisible ? 'magnify' : undefined}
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
    // Centred under the drawing, the message and its button would be behind the keyboard.
    return (
        <View style={!isKeyboardVisible && styles.fill}>
            {result.hasFailed ? <DirectoryErrorState onRetry={result.refetch} /> : emptyState}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flexGrow: 1 },
});
