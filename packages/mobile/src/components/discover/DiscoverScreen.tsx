import { useRouter } from 'expo-router';
import { useState } from 'react';

import { AlertBell } from '@/components/alerts/AlertBell';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { DEFAULT_SEARCH, EMPTY_FILTERS, type ProgramSearch } from '@/domain/discover/search';
import type { Division } from '@/domain/programs';
import { useProgramSearch } from '@/hooks/useProgramSearch';

import { ProgramList } from './ProgramList';
import { SearchControls } from './SearchControls';
import { SearchPlaceholder } from './SearchPlaceholder';

interface DiscoverScreenProps {
    /** From a link. It replaces the current search. */
    linkedDivision: Division | undefined;
}

export function DiscoverScreen({ linkedDivision }: DiscoverScreenProps) {
    const router = useRouter();
    const [search, setSearch] = useState(DEFAULT_SEARCH);
    const [appliedDivision, setAppliedDivision] = useState<Division>();
    const result = useProgramSearch(search);
    const hasPrograms = result.programs.length > 0;

    if (linkedDivision !== appliedDivision) {
        setAppliedDivision(linkedDivision);
        if (linkedDivision) {
            setSearch({ ...DEFAULT_SEARCH, filters: { ...EMPTY_FILTERS, division: [linkedDivision] } });
        }
    }

    const handleSearchChange = (nextSearch: ProgramSearch) => {
        setSearch(nextSearch);
        // The tab stays mounted, so the parameter is cleared to let the same link apply again later.
        if (linkedDivision) {
            router.setParams({ division: undefined });
        }
    };

    return (
        <Screen
            isScrollable={!hasPrograms}
            header={
                <ScreenHeader title="Discover" actions={<AlertBell />}>
                    <SearchControls search={search} result={result} onChange={handleSearchChange} />
                </ScreenHeader>
            }
        >
            {hasPrograms ? (
                <ProgramList
                    key={linkedDivision}
                    search={search}
                    result={result}
                    onSortChange={(sort) => setSearch({ ...search, sort })}
                />
            ) : (
                <SearchPlaceholder search={search} result={result} onSearchChange={handleSearchChange} />
            )}
        </Screen>
    );
}
