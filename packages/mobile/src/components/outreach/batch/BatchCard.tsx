import { useRouter } from 'expo-router';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { formatBatchProgress } from '@/domain/outreach/batch';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectUnfinishedBatch } from '@/state/outreach/outreachSelectors';

export function BatchCard() {
    const router = useRouter();
    const batch = useAppSelector(selectUnfinishedBatch);
    return (
        <ListGroup>
            <ListRow
                hasChevron
                icon={batch ? 'play' : 'email-multiple-outline'}
                iconTone={batch ? 'warning' : 'neutral'}
                title={batch ? 'Resume writing to schools' : 'Write to several schools'}
                subtitle={batch ? `You’re on ${formatBatchProgress(batch)}` : 'One template, one coach at a time'}
                onPress={() => router.push('/batch')}
            />
        </ListGroup>
    );
}
