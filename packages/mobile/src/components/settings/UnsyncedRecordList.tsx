import { AppText } from '@/components/common/AppText';
import { ListGroup } from '@/components/common/ListGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { getRecordKey, type LocalRecord } from '@/domain/sync/localRecords';
import { formatInteger } from '@/domain/text';

import { UnsyncedRecordRow } from './UnsyncedRecordRow';

// After the server is restored from a backup, every record of the account is pending.
const MAX_ROW_COUNT = 30;

interface UnsyncedRecordListProps {
    title: string;
    records: readonly LocalRecord[];
}

export function UnsyncedRecordList({ title, records }: UnsyncedRecordListProps) {
    if (records.length === 0) {
        return null;
    }
    const latestRecords = [...records].sort((first, second) => second.updatedAt - first.updatedAt).slice(0, MAX_ROW_COUNT);
    const hiddenCount = records.length - latestRecords.length;

    return (
        <>
            <SectionHeader title={title} />
            <ListGroup>
                {latestRecords.map((record) => (
                    <UnsyncedRecordRow key={getRecordKey(record)} record={record} />
                ))}
            </ListGroup>
            {hiddenCount > 0 && (
                <AppText variant="caption" color="muted" align="center">
                    And {formatInteger(hiddenCount)} more
                </AppText>
            )}
        </>
    );
}
