import { ChoiceRow } from '@/components/common/ChoiceRow';
import { EmptyState } from '@/components/common/EmptyState';
import { ListGroup } from '@/components/common/ListGroup';
import type { FilterOption } from '@/domain/discover/filterOptions';
import { matchesSearchText } from '@/domain/discover/textMatch';

interface FilterOptionListProps {
    options: readonly FilterOption[];
    selectedValues: readonly string[];
    searchText: string;
    onToggle: (value: string) => void;
}

export function FilterOptionList({ options, selectedValues, searchText, onToggle }: FilterOptionListProps) {
    const matchingOptions = options.filter(({ label, abbreviation }) => matchesSearchText([label, abbreviation], searchText));
    if (matchingOptions.length === 0) {
        return <EmptyState icon="magnify" title="No matches" message="Try a shorter search or fewer filters." />;
    }
    return (
        <ListGroup>
            {matchingOptions.map(({ value, label, description }) => (
                <ChoiceRow
                    key={value}
                    role="checkbox"
                    title={label}
                    subtitle={description}
                    isSelected={selectedValues.includes(value)}
                    onPress={() => onToggle(value)}
                />
            ))}
        </ListGroup>
    );
}
