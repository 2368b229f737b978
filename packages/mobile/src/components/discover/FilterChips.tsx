import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { FILTER_LABELS, formatFilterValue } from '@/domain/discover/filterOptions';
import { LIST_FILTER_NAMES, toggleFilterValue, type ListFilterName, type ProgramFilters } from '@/domain/discover/search';

interface FilterChipsProps {
    filters: ProgramFilters;
    onChange: (filters: ProgramFilters) => void;
    onOpenFilter: (name: ListFilterName) => void;
}

function listActiveFilters(filters: ProgramFilters): { label: string; remainingFilters: ProgramFilters }[] {
    const activeFilters = LIST_FILTER_NAMES.flatMap((name) =>
        filters[name].map((value) => ({
            label: formatFilterValue(name, value),
            remainingFilters: toggleFilterValue(filters, name, value),
        }))
    );
    if (filters.public !== null) {
        activeFilters.push({ label: filters.public ? 'Public' : 'Private', remainingFilters: { ...filters, public: null } });
    }
    return activeFilters;
}

export function FilterChips({ filters, onChange, onOpenFilter }: FilterChipsProps) {
    const activeFilters = listActiveFilters(filters);
    return (
        // The key resets the scroll offset, so that a newly active filter is in view.
        <ChipRow key={activeFilters.length} isScrollable>
            {activeFilters.map(({ label, remainingFilters }) => (
                <Chip
                    key={label}
                    label={label}
                    aria-label={`Remove filter ${label}`}
                    isSelected
                    trailingIcon="close"
                    onPress={() => onChange(remainingFilters)}
                />
            ))}
            {LIST_FILTER_NAMES.filter((name) => filters[name].length === 0).map((name) => (
                <Chip key={name} label={FILTER_LABELS[name]} trailingIcon="chevron-down" onPress={() => onOpenFilter(name)} />
            ))}
        </ChipRow>
    );
}
