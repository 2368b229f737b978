import { useRouter } from 'expo-router';

import { PickerField } from '@/components/common/PickerField';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Sheet } from '@/components/common/Sheet';
import { TextLink } from '@/components/common/TextLink';
import { FILTER_LABELS, formatFilterValue } from '@/domain/discover/filterOptions';
import { EMPTY_FILTERS, hasFilters, type ListFilterName, type ProgramFilters } from '@/domain/discover/search';
import type { ProgramSearchResult } from '@/hooks/useProgramSearch';

import { FilterChipGroup } from './FilterChipGroup';
import { ShowProgramsButton } from './ShowProgramsButton';

const PICKER_FILTER_NAMES = ['state', 'conference'] as const;
const SCHOOL_TYPE_OPTIONS = [
    { value: null, label: 'Any' },
    { value: true, label: 'Public' },
    { value: false, label: 'Private' },
];

interface FilterSheetProps {
    isVisible: boolean;
    filters: ProgramFilters;
    result: ProgramSearchResult;
    onChange: (filters: ProgramFilters) => void;
    onOpenFilter: (name: ListFilterName) => void;
    onDismiss: () => void;
}

/** Each change applies at once, so closing the sheet in any way keeps it. */
export function FilterSheet({ isVisible, filters, result, onChange, onOpenFilter, onDismiss }: FilterSheetProps) {
    const router = useRouter();
    const handleCompareLevels = () => {
        onDismiss();
        router.push('/levels');
    };

    return (
        <Sheet
            isVisible={isVisible}
            title="Filters"
            headerAction={hasFilters(filters) && <TextLink label="Reset" onPress={() => onChange(EMPTY_FILTERS)} />}
            footer={<ShowProgramsButton result={result} onPress={onDismiss} />}
            onDismiss={onDismiss}
        >
            <SectionHeader title="Division" action={<TextLink label="Compare levels" onPress={handleCompareLevels} />} />
            <FilterChipGroup name="division" filters={filters} onChange={onChange} />
            {PICKER_FILTER_NAMES.map((name) => (
                <PickerField
                    key={name}
                    label={FILTER_LABELS[name]}
                    placeholder="Any"
                    valueText={filters[name].map((value) => formatFilterValue(name, value)).join(', ')}
                    onPress={() => onOpenFilter(name)}
                />
            ))}
            <SectionHeader title="School type" />
            <SegmentedControl
                role="radio"
                label="School type"
                options={SCHOOL_TYPE_OPTIONS}
                value={filters.public}
                onChange={(isPublic) => onChange({ ...filters, public: isPublic })}
            />
            <SectionHeader title="Enrollment" />
            <FilterChipGroup name="enrollment" filters={filters} onChange={onChange} />
        </Sheet>
    );
}
