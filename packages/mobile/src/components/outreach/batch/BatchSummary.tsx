import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { SchoolMonogram } from '@/components/common/SchoolMonogram';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { countBatchItems, type OutreachBatch } from '@/domain/outreach/batch';
import { formatCount } from '@/domain/text';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';
import { selectSavedPrograms } from '@/state/directory/directorySlice';
import { retrySkippedSchools } from '@/state/outreach/batchThunks';

interface BatchSummaryProps {
    batch: OutreachBatch;
}

export function BatchSummary({ batch }: BatchSummaryProps) {
    const dispatch = useAppDispatch();
    const goBack = useGoBack();
    const programsById = useAppSelector(selectSavedPrograms);
    const sentCount = countBatchItems(batch, 'sent');
    const skippedCount = countBatchItems(batch, 'skipped');

    const footer = (
        <>
            {skippedCount > 0 && (
                <Button
                    label={`Go back to ${formatCount(skippedCount, 'skipped school')}`}
                    variant="tonal"
                    onPress={() => dispatch(retrySkippedSchools())}
                />
            )}
            <Button label="Done" onPress={goBack} />
        </>
    );

    return (
        <Screen header={<ScreenHeader title="Write to several schools" navigation="close" />} footer={footer}>
            {sentCount > 0 ? (
                <EmptyState
                    icon="check"
                    iconTone="success"
                    title={`${formatCount(sentCount, 'message')} sent`}
                    message="Once a message is logged, Pipeline tells you when it’s time to follow up."
                />
            ) : (
                <EmptyState
                    icon="email-outline"
                    title="Nothing was sent"
                    message="Anything you edited is saved in History as a draft."
                />
            )}
            <ListGroup>
                {batch.items.map(({ programId, status }) => {
                    const program = programsById[programId];
                    const badge = status === 'sent' ? <Badge tone="success" label="Sent" /> : <Badge label="Skipped" />;
                    return (
                        program && (
                            <ListRow
                                key={programId}
                                title={program.shortName}
                                leading={<SchoolMonogram program={program} size={36} />}
                                trailing={badge}
                            />
                        )
                    );
                })}
            </ListGroup>
        </Screen>
    );
}
