import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Row } from '@/components/common/Row';
import { SectionHeader } from '@/components/common/SectionHeader';
import { CompareLevelsCard } from '@/components/stats/CompareLevelsCard';
import { hasCriteria, type ProgramSearch, type ProgramSort } from '@/domain/discover/search';
import { formatCount } from '@/domain/text';
import type { ProgramSearchResult } from '@/hooks/useProgramSearch';
import { useAppTheme } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { SearchBanner } from './SearchBanner';
import { SortButton } from './SortButton';

interface ProgramListHeaderProps {
    search: ProgramSearch;
    result: ProgramSearchResult;
    onSortChange: (sort: ProgramSort) => void;
}

export function ProgramListHeader({ search, result, onSortChange }: ProgramListHeaderProps) {
    const { colors } = useAppTheme();
    return (
        <View style={styles.header}>
            <SearchBanner result={result} />
            {!hasCriteria(search) && <CompareLevelsCard />}
            <SectionHeader
                title={formatCount(result.count ?? 0, 'program')}
                action={
                    <Row>
                        {result.isFetching && <ActivityIndicator aria-label="Searching" color={colors.muted} />}
                        <SortButton search={search} onChange={onSortChange} />
                    </Row>
                }
            />
        </View>
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.md, paddingBottom: spacing.md },
});
