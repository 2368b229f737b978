import { Redirect } from 'expo-router';
import { useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TextLink } from '@/components/common/TextLink';
import { GroupedList } from '@/components/pipeline/GroupedList';
import { formatBatchProgress } from '@/domain/outreach/batch';
import { findTemplate, getIntroductionTemplate } from '@/domain/outreach/templateCatalog';
import { formatCount } from '@/domain/text';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { startBatch } from '@/state/outreach/batchThunks';
import { selectUnfinishedBatch } from '@/state/outreach/outreachSelectors';
import { selectPipelineSchools } from '@/state/pipeline/pipelineSelectors';
import { selectProfile, selectTemplates } from '@/state/records/recordSelectors';

import { TemplatePickerSheet } from '../TemplatePickerSheet';
import { BatchRecipientRow } from './BatchRecipientRow';
import { TemplateRow } from '../templates/TemplateRow';

interface BatchSetupProps {
    programIds: readonly string[];
    initialTemplateId?: string;
    onStarted: () => void;
}

export function BatchSetup({ programIds, initialTemplateId, onStarted }: BatchSetupProps) {
    const dispatch = useAppDispatch();
    const schools = useAppSelector(selectPipelineSchools).filter(({ programId }) => programIds.includes(programId));
    const profile = useAppSelector(selectProfile);
    const ownTemplates = useAppSelector(selectTemplates);
    const unfinishedBatch = useAppSelector(selectUnfinishedBatch);
    const [templateId, setTemplateId] = useState(initialTemplateId);
    const [isPickerVisible, setIsPickerVisible] = useState(false);

    if (schools.length === 0) return <Redirect href="/select-schools" />;

    const template = findTemplate(templateId, ownTemplates) ?? getIntroductionTemplate(profile);
    const openPicker = () => setIsPickerVisible(true);
    const handleStart = () => {
        const pipelineProgramIds = schools.map(({ programId }) => programId);
        dispatch(startBatch(template.id, pipelineProgramIds));
        onStarted();
    };

    const listHeader = (
        <>
            {unfinishedBatch && (
                <Notice
                    tone="warning"
                    message={`You’re on ${formatBatchProgress(unfinishedBatch)} in an earlier list. Starting this one replaces it.`}
                    action={{ label: 'Resume', onPress: onStarted }}
                />
            )}
            <SectionHeader
                title="Template"
                action={<TextLink label="Change" aria-label="Change template" onPress={openPicker} />}
            />
            <ListGroup>
                <TemplateRow template={template} onPress={openPicker} />
            </ListGroup>
            <SectionHeader title={formatCount(schools.length, 'school')} />
        </>
    );
    const footer = (
        <>
            <AppText variant="caption" color="muted" align="center">
                You read and send each message yourself.
            </AppText>
            <Button label="Start writing" onPress={handleStart} />
        </>
    );

    return (
        <Screen header={<ScreenHeader title="Write to several schools" navigation="close" />} footer={footer} isScrollable={false}>
            <GroupedList
                header={listHeader}
                items={schools}
                getKey={(school) => school.programId}
                renderRow={(school) => <BatchRecipientRow school={school} channel={template.channel} />}
            />
            <TemplatePickerSheet
                isVisible={isPickerVisible}
                templateId={template.id}
                onSelect={setTemplateId}
                onDismiss={() => setIsPickerVisible(false)}
            />
        </Screen>
    );
}
