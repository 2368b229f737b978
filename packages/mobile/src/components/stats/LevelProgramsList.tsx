import { useRouter } from 'expo-router';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { DIVISION_FACTS } from '@/domain/stats/divisions';
import type { Level } from '@/domain/stats/types';
import { formatCount, joinFacts } from '@/domain/text';

interface LevelProgramsListProps {
    levels: readonly Level[];
}

export function LevelProgramsList({ levels }: LevelProgramsListProps) {
    const router = useRouter();
    return (
        <>
            <SectionHeader title="Find programs" />
            <ListGroup>
                {levels.map(({ division, programCount }) => (
                    <ListRow
                        key={division}
                        title={DIVISION_FACTS[division].name}
                        subtitle={joinFacts([formatCount(programCount, 'program'), DIVISION_FACTS[division].note])}
                        hasChevron
                        onPress={() => router.dismissTo({ pathname: '/discover', params: { division } })}
                    />
                ))}
            </ListGroup>
        </>
    );
}
