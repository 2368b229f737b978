import { useState, type ReactNode } from 'react';

import { ChoiceRow } from './ChoiceRow';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 20;

export interface SelectOption<Value> {
    value: Value;
    label: string;
    description?: string;
    icon?: IconName;
    leading?: ReactNode;
    isDisabled?: boolean;
}

interface OptionSheetProps<Value> {
    isVisible: boolean;
    title: string;
    subtitle?: string;
    options: readonly SelectOption<Value>[];
    value: Value | null | undefined;
    footer?: ReactNode;
    onSelect: (value: Value) => void;
    /** Also called before `onSelect`. */
    onDismiss: () => void;
}

export function OptionSheet<Value>({ options, value, onSelect, onDismiss, ...sheetProps }: OptionSheetProps<Value>) {
    const [query, setQuery] = useState('');
    const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
    const matchingOptions = options.filter((option) => option.label.toLowerCase().includes(query.trim().toLowerCase()));

    const handleDismiss = () => {
        setQuery('');
        onDismiss();
    };
    const handleSelect = (selectedValue: Value) => {
        handleDismiss();
        onSelect(selectedValue);
    };

    return (
        <Sheet
            {...sheetProps}
            onDismiss={handleDismiss}
            isFullHeight={isSearchable}
            pinnedContent={
                isSearchable && <SearchField label="Search this list" placeholder="Search" value={query} onChangeText={setQuery} />
            }
        >
            {matchingOptions.length > 0 && (
                <ListGroup role="radiogroup">
                    {matchingOptions.map((option) => (
                        <ChoiceRow
                            key={String(option.value)}
                            title={option.label}
                            subtitle={option.description}
                            icon={option.icon}
                            leading={option.leading}
                            isDisabled={option.isDisabled}
                            isSelected={option.value === value}
                            onPress={() => handleSelect(option.value)}
                        />
                    ))}
                </ListGroup>
            )}
            {isSearchable && matchingOptions.length === 0 && (
                <EmptyState icon="magnify" title="No matches" message="Try a shorter search." />
            )}
        </Sheet>
    );
}
