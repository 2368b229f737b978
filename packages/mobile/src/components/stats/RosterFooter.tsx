import { formatSources } from '@/domain/stats/notes';
import type { LevelStats, RosterSummary } from '@/domain/stats/types';

import { CompareLevelsCard } from './CompareLevelsCard';
import { Footnote } from './Footnote';

interface RosterFooterProps {
    roster: RosterSummary;
    level: LevelStats;
}

export function RosterFooter({ roster, level }: RosterFooterProps) {
    return (
        <>
            <Footnote>{formatSources(level.season, [roster, level])}</Footnote>
            <CompareLevelsCard />
        </>
    );
}
