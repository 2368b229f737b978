import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { FILTER_LABELS, listFilterOptions } from '@/domain/discover/filterOptions';
import { toggleFilterValue, type ProgramFilters } from '@/domain/discover/search';

interface FilterChipGroupProps {
    name: 'division' | 'enrollment';
    filters: ProgramFilters;
    onChange: (filters: ProgramFilters) => void;
}

export function FilterChipGroup({ name, filters, onChange }: FilterChipGroupProps) {
    const selectedValues: string[] = filters[name];
    return (
        <ChipRow role="group" aria-label={FILTER_LABELS[name]}>
            {listFilterOptions(name, filters).map(({ value, label }) => (
                <Chip
                    key={value}
                    role="checkbox"
                    label={label}
                    isSelected={selectedValues.includes(value)}
                    onPress={() => onChange(toggleFilterValue(filters, name, value))}
                />
            ))}
        </ChipRow>
    );
}
