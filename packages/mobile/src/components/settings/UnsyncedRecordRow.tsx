import { useRouter } from 'expo-router';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import type { LocalRecord } from '@/domain/sync/localRecords';
import { describeRejection } from '@/domain/sync/rejectionText';
import { joinFacts } from '@/domain/text';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectPipelineSchool } from '@/state/pipeline/pipelineSelectors';

import { summarizeRecord } from './recordSummary';

interface UnsyncedRecordRowProps {
    record: LocalRecord;
}

export function UnsyncedRecordRow({ record }: UnsyncedRecordRowProps) {
    const router = useRouter();
    const { title, icon, name, programId, href } = summarizeRecord(record);
    const schoolName = useAppSelector((state) => programId && selectPipelineSchool(state, programId)?.name);

    return (
        <ListRow
            title={title}
            subtitle={joinFacts([name, schoolName])}
            icon={icon}
            iconTone={record.rejection ? 'error' : 'neutral'}
            hasChevron={href !== undefined}
            onPress={href === undefined ? undefined : () => router.push(href)}
        >
            {record.rejection && (
                <AppText variant="caption" color="error">
                    {describeRejection(record.rejection)}
                </AppText>
            )}
        </ListRow>
    );
}
