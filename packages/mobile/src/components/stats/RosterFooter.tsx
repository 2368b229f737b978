import { useRouter } from 'expo-router';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { formatSources } from '@/domain/stats/notes';
import type { LevelStats, RosterSummary } from '@/domain/stats/types';

import { Footnote } from './Footnote';

interface RosterFooterProps {
    roster: RosterSummary;
    level: LevelStats;
}

export function RosterFooter({ roster, level }: RosterFooterProps) {
    const router = useRouter();
    return (
        <>
            <Footnote>{formatSources(level.season, [roster, level])}</Footnote>
            <ListGroup>
                <ListRow
                    icon="chart-bar"
                    title="Compare levels"
                    subtitle="Stats, playing time and cost"
                    hasChevron
                    onPress={() => router.push('/levels')}
                />
            </ListGroup>
        </>
    );
}
