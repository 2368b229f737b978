import { useEffect, useState } from 'react';

import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { getPositionCategory } from '@/domain/stats/positionGroups';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useProgram } from '@/hooks/useProgram';
import { trackEvent } from '@/state/analytics/analyticsThunks';
import { selectProfile } from '@/state/records/recordSelectors';
import { useGetProgramStatsQuery } from '@/state/stats/api/statsApi';

import { Footnote } from './Footnote';
import { NoProgramStats } from './NoProgramStats';
import { RosterTabs, type RosterTab } from './RosterTabs';
import { SavedStatsBanner } from './SavedStatsBanner';
import { SeasonPicker } from './SeasonPicker';
import { StatsPlaceholder } from './StatsPlaceholder';

interface ProgramStatsScreenProps {
    programId: string;
}

export function ProgramStatsScreen({ programId }: ProgramStatsScreenProps) {
    const dispatch = useAppDispatch();
    const profile = useAppSelector(selectProfile);
    const { program, isNotFound } = useProgram(programId);
    const [tab, setTab] = useState<RosterTab>(getPositionCategory(profile?.positions[0]));
    const [season, setSeason] = useState<number>();
    const defaults = useGetProgramStatsQuery({ programId }).currentData?.value;
    const { currentData, isFetching, refetch } = useGetProgramStatsQuery({ programId, season });

    useEffect(() => {
        dispatch(trackEvent('stats_viewed'));
    }, [dispatch]);

    if (isNotFound) {
        return <NotFoundScreen />;
    }
    const { roster, level } = currentData?.value ?? {};
    const header = (
        <ScreenHeader
            navigation="back"
            title={program ? `${program.shortName} stats` : 'Player stats'}
            actions={<SeasonPicker defaults={defaults} season={season} onChange={setSeason} />}
        >
            {program && level && level.division !== program.division && (
                <Footnote>
                    Played in {level.division} in {level.season}. Now in {program.division}.
                </Footnote>
            )}
        </ScreenHeader>
    );
    if (!currentData || !roster || !level) {
        return (
            <Screen header={header}>
                {currentData ? <NoProgramStats program={program} /> : <StatsPlaceholder isLoading={isFetching} onRetry={refetch} />}
            </Screen>
        );
    }
    return (
        <Screen header={header} isScrollable={false}>
            <RosterTabs
                banner={<SavedStatsBanner isCached={currentData.isCached} onRetry={refetch} />}
                players={currentData.value.results}
                roster={roster}
                level={level}
                tab={tab}
                isRefreshing={isFetching}
                onChangeTab={setTab}
                onRefresh={refetch}
            />
        </Screen>
    );
}
