import { useState } from 'react';

import { OptionSheet } from '@/components/common/OptionSheet';
import { TextLink } from '@/components/common/TextLink';
import type { ProgramSearch, ProgramSort } from '@/domain/discover/search';
import { getEffectiveSort, listSortOptions, SORT_LABELS } from '@/domain/discover/sort';

interface SortButtonProps {
    search: ProgramSearch;
    onChange: (sort: ProgramSort) => void;
}

export function SortButton({ search, onChange }: SortButtonProps) {
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const sort = getEffectiveSort(search);

    // With no text, "Name" stands for the default order, so that the next search still lists its best match first.
    const handleSelect = (selectedSort: ProgramSort) =>
        onChange(selectedSort === 'name' && !search.text.trim() ? 'relevance' : selectedSort);

    return (
        <>
            <TextLink
                label={SORT_LABELS[sort]}
                aria-label={`Sort: ${SORT_LABELS[sort]}`}
                color="muted"
                trailingIcon="swap-vertical"
                onPress={() => setIsSheetVisible(true)}
            />
            <OptionSheet
                isVisible={isSheetVisible}
                title="Sort by"
                subtitle="Cost is the published yearly price, before aid."
                options={listSortOptions(search.text)}
                value={sort}
                onSelect={handleSelect}
                onDismiss={() => setIsSheetVisible(false)}
            />
        </>
    );
}
