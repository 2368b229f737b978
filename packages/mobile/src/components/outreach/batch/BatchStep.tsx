import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FormScreen } from '@/components/common/FormScreen';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { countBatchItems, formatBatchProgress, type BatchItem, type OutreachBatch } from '@/domain/outreach/batch';
import { convertDraftToComposition } from '@/domain/outreach/composition';
import { joinFacts } from '@/domain/text';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import {
    changeBatchItem,
    clearBatchReplacements,
    removeBatchItem,
    shareBatchReplacement,
    skipRemainingSchools,
} from '@/state/outreach/batchThunks';
import { selectPipelineSchool } from '@/state/pipeline/pipelineSelectors';
import { selectRecordById } from '@/state/records/recordSelectors';

import { ComposeForm } from '../compose/ComposeForm';
import { ComposeMenu } from '../compose/ComposeMenu';
import { SendFooter } from '../compose/SendFooter';
import { UnconfirmedSendNotice } from '../compose/UnconfirmedSendNotice';
import { useComposer } from '../compose/useComposer';
import { useSendMessage } from '../compose/useSendMessage';

interface BatchStepProps {
    batch: OutreachBatch;
    item: BatchItem;
}

/** Composes the message to one school of `batch`. Marking its draft as sent moves the batch on. */
export function BatchStep({ batch, item }: BatchStepProps) {
    const { programId } = item;
    const dispatch = useAppDispatch();
    const services = useServices();
    const savedDraft = useAppSelector((state) => (item.draftId ? selectRecordById(state, 'drafts', item.draftId) : undefined));
    const [newDraftId] = useState(() => services.createUuid());
    const newComposition = { draftId: newDraftId, programId, coachId: null, templateId: batch.templateId, editedMessage: null };
    const composer = useComposer(savedDraft ? convertDraftToComposition(savedDraft) : newComposition, batch.sharedReplacements);
    const { isSending, isUnconfirmed, sendMessage, markAsSent } = useSendMessage(composer);

    const { draftId } = composer.composition;
    // Another device can send the draft, and the batch is not synced.
    const status = composer.savedDraft?.status === 'sent' ? 'sent' : 'pending';
    useEffect(() => {
        dispatch(changeBatchItem(programId, { draftId, status }));
    }, [dispatch, programId, draftId, status]);

    const isInPipeline = useAppSelector((state) => selectPipelineSchool(state, programId) !== undefined);
    useEffect(() => {
        if (!isInPipeline) dispatch(removeBatchItem(programId));
    }, [dispatch, programId, isInPipeline]);

    const menu = (
        <ComposeMenu
            title={`School ${formatBatchProgress(batch)}`}
            subtitle="Close any time and resume from Outreach."
            sendBlocker={composer.sendBlocker}
            destructiveAction={{
                label: 'Skip the rest',
                icon: 'skip-forward-outline',
                onPress: () => dispatch(skipRemainingSchools()),
            }}
            onMarkAsSent={markAsSent}
        />
    );
    const header = (
        <ScreenHeader title={composer.program?.shortName ?? 'Write to coach'} navigation="close" actions={menu}>
            <Row gap="md">
                <View style={styles.progress}>
                    <ProgressBar label="Schools done" progress={1 - countBatchItems(batch, 'pending') / batch.items.length} />
                </View>
                <AppText isTabular variant="captionStrong">
                    {formatBatchProgress(batch)}
                </AppText>
            </Row>
        </ScreenHeader>
    );
    const sharedTexts = Object.values(batch.sharedReplacements);
    const handleSkip = () => dispatch(changeBatchItem(programId, { status: 'skipped' }));

    return (
        <FormScreen
            header={header}
            footer={<SendFooter composer={composer} isSending={isSending} onSend={sendMessage} onSkip={handleSkip} />}
        >
            {isUnconfirmed && <UnconfirmedSendNotice onAnswer={markAsSent} />}
            <ComposeForm
                isSchoolFixed
                composer={composer}
                onReplaceInBatch={(placeholderText, replacement) => dispatch(shareBatchReplacement(placeholderText, replacement))}
            />
            {sharedTexts.length > 0 && (
                <Notice
                    title="Used for every school"
                    message={joinFacts(sharedTexts)}
                    action={{ label: 'Clear', onPress: () => dispatch(clearBatchReplacements()) }}
                />
            )}
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    progress: { flex: 1 },
});
