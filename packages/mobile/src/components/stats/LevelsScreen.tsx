import { useState } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { getPositionCategory } from '@/domain/stats/positionGroups';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectProfile } from '@/state/records/recordSelectors';
import { useGetLevelsQuery } from '@/state/stats/api/statsApi';

import { LevelCostCard } from './LevelCostCard';
import { LevelProgramsList } from './LevelProgramsList';
import { LevelStatsSection } from './LevelStatsSection';
import { MissingLevelsList } from './MissingLevelsList';
import { SavedStatsBanner } from './SavedStatsBanner';
import { SeasonPicker } from './SeasonPicker';
import { StatsPlaceholder } from './StatsPlaceholder';

export function LevelsScreen() {
    const profile = useAppSelector(selectProfile);
    const [category, setCategory] = useState(getPositionCategory(profile?.positions[0]));
    const [season, setSeason] = useState<number>();
    const defaults = useGetLevelsQuery({}).currentData?.value;
    const { currentData, isFetching, refetch } = useGetLevelsQuery({ season });

    const seasonPicker = <SeasonPicker defaults={defaults} season={season} onChange={setSeason} />;
    const header = <ScreenHeader navigation="back" title="Compare levels" actions={seasonPicker} />;
    if (!currentData) {
        return (
            <Screen header={header}>
                <StatsPlaceholder isLoading={isFetching} onRetry={refetch} />
            </Screen>
        );
    }
    const comparison = currentData.value;
    const levelStats = comparison.results.flatMap((level) => level.stats ?? []);
    return (
        <Screen header={header} isRefreshing={isFetching} onRefresh={refetch}>
            <SavedStatsBanner isCached={currentData.isCached} onRetry={refetch} />
            {comparison.season !== null && levelStats.length > 0 && (
                <LevelStatsSection
                    season={comparison.season}
                    levels={levelStats}
                    category={category}
                    onChangeCategory={setCategory}
                />
            )}
            <MissingLevelsList comparison={comparison} />
            <LevelCostCard levels={comparison.results} />
            <LevelProgramsList levels={comparison.results} />
        </Screen>
    );
}
