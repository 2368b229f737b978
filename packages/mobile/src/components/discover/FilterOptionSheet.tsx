import type { ReactNode } from 'react';

import { LoadingState } from '@/components/common/LoadingState';
import { SearchField } from '@/components/common/SearchField';
import { Sheet } from '@/components/common/Sheet';
import { TextLink } from '@/components/common/TextLink';
import { FILTER_LABELS, listFilterOptions } from '@/domain/discover/filterOptions';
import { toggleFilterValue, type ListFilterName, type ProgramFilters } from '@/domain/discover/search';
import { useGetProgramFiltersQuery } from '@/state/discover/api/discoverApi';

import { DirectoryErrorState } from './DirectoryErrorState';
import { FilterOptionList } from './FilterOptionList';
import { useSheetSearchText } from './useSheetSearchText';

const SUBTITLES: Partial<Record<ListFilterName, string>> = { enrollment: 'Number of undergraduate students' };

interface FilterOptionSheetProps {
    isVisible: boolean;
    name: ListFilterName;
    filters: ProgramFilters;
    footer: ReactNode;
    onChange: (filters: ProgramFilters) => void;
    onDismiss: () => void;
}

/** Picks any number of values for one filter. */
export function FilterOptionSheet({ isVisible, name, filters, footer, onChange, onDismiss }: FilterOptionSheetProps) {
    const [searchText, setSearchText] = useSheetSearchText(isVisible);
    const { data, isError, refetch } = useGetProgramFiltersQuery();
    const isFromDirectory = name === 'state' || name === 'conference';
    const isNarrowed = name === 'conference' && filters.division.length + filters.state.length > 0;
    const searchLabel = `Search ${name}s`;
    const placeholder = isError ? <DirectoryErrorState onRetry={refetch} /> : <LoadingState />;

    return (
        <Sheet
            isVisible={isVisible}
            isFullHeight={isFromDirectory}
            title={FILTER_LABELS[name]}
            subtitle={isNarrowed ? 'In the divisions and states you picked' : SUBTITLES[name]}
            headerAction={
                filters[name].length > 0 && <TextLink label="Clear" onPress={() => onChange({ ...filters, [name]: [] })} />
            }
            pinnedContent={
                isFromDirectory && (
                    <SearchField label={searchLabel} placeholder={searchLabel} value={searchText} onChangeText={setSearchText} />
                )
            }
            footer={footer}
            onDismiss={onDismiss}
        >
            {isFromDirectory && !data ? (
                placeholder
            ) : (
                <FilterOptionList
                    options={listFilterOptions(name, filters, data?.value)}
                    selectedValues={filters[name]}
                    searchText={searchText}
                    onToggle={(value) => onChange(toggleFilterValue(filters, name, value))}
                />
            )}
        </Sheet>
    );
}
