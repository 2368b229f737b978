import { useRouter } from 'expo-router';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';

export function CompareLevelsCard() {
    const router = useRouter();
    return (
        <ListGroup>
            <ListRow
                icon="chart-bar"
                title="Compare levels"
                subtitle="D1 to JUCO, side by side"
                hasChevron
                onPress={() => router.push('/levels')}
            />
        </ListGroup>
    );
}
