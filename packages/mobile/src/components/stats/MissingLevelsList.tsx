import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { DIVISION_FACTS } from '@/domain/stats/divisions';
import type { LevelComparison } from '@/domain/stats/types';
import { useOpenWebPage } from '@/hooks/useOpenWebPage';

interface MissingLevelsListProps {
    comparison: LevelComparison;
}

export function MissingLevelsList({ comparison: { season, results } }: MissingLevelsListProps) {
    const openWebPage = useOpenWebPage();
    const missingLevels = results.filter((level) => level.stats === null);
    if (missingLevels.length === 0) {
        return null;
    }
    return (
        <ListGroup>
            {missingLevels.map(({ division }) => (
                <ListRow
                    key={division}
                    role="link"
                    title={`No ${division} stats ${season ? `for ${season}` : 'yet'}`}
                    subtitle={`Look them up on ${DIVISION_FACTS[division].websiteHost}`}
                    trailing={<Icon name="open-in-new" size={18} color="muted" />}
                    onPress={() => void openWebPage(`https://www.${DIVISION_FACTS[division].websiteHost}`)}
                />
            ))}
        </ListGroup>
    );
}
