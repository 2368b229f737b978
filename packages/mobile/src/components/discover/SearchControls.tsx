import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { SearchField } from '@/components/common/SearchField';
import { LIST_FILTER_NAMES, type ListFilterName, type ProgramFilters, type ProgramSearch } from '@/domain/discover/search';
import type { ProgramSearchResult } from '@/hooks/useProgramSearch';

import { FilterChips } from './FilterChips';
import { FilterOptionSheet } from './FilterOptionSheet';
import { FilterSheet } from './FilterSheet';
import { ShowProgramsButton } from './ShowProgramsButton';

interface SearchControlsProps {
    search: ProgramSearch;
    result: ProgramSearchResult;
    onChange: (search: ProgramSearch) => void;
}

export function SearchControls({ search, result, onChange }: SearchControlsProps) {
    const [isFilterSheetVisible, setIsFilterSheetVisible] = useState(false);
    const [openFilterName, setOpenFilterName] = useState<ListFilterName | null>(null);
    const filterProps = { filters: search.filters, onChange: (filters: ProgramFilters) => onChange({ ...search, filters }) };

    const closeOptionSheet = () => setOpenFilterName(null);
    const optionSheetFooter = isFilterSheetVisible ? (
        <Button label="Done" onPress={closeOptionSheet} />
    ) : (
        <ShowProgramsButton result={result} onPress={closeOptionSheet} />
    );

    return (
        <>
            <SearchField
                label="Search programs"
                placeholder="School, city or mascot"
                value={search.text}
                onChangeText={(text) => onChange({ ...search, text })}
                action={<IconButton icon="tune-variant" label="Filters" onPress={() => setIsFilterSheetVisible(true)} />}
            />
            <FilterChips {...filterProps} onOpenFilter={setOpenFilterName} />
            <FilterSheet
                {...filterProps}
                isVisible={isFilterSheetVisible}
                result={result}
                onOpenFilter={setOpenFilterName}
                onDismiss={() => setIsFilterSheetVisible(false)}
            />
            {LIST_FILTER_NAMES.map((name) => (
                <FilterOptionSheet
                    key={name}
                    {...filterProps}
                    name={name}
                    isVisible={name === openFilterName}
                    footer={optionSheetFooter}
                    onDismiss={closeOptionSheet}
                />
            ))}
        </>
    );
}
