import { useRouter } from 'expo-router';
import { useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ListGroup } from '@/components/common/ListGroup';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TextLink } from '@/components/common/TextLink';
import { formatBatchProgress } from '@/domain/outreach/batch';
import { findTemplate, getIntroductionTemplate } from '@/domain/outreach/templateCatalog';
import { formatCount } from '@/domain/text';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { startBatch } from '@/state/outreach/batchThunks';
import { selectUnfinishedBatch } from '@/state/outreach/outreachSelectors';
import { selectPipelineSchools } from '@/state/pipeline/pipelineSelectors';
import { selectProfile, selectTemplates } from '@/state/records/recordSelectors';

import { TemplatePickerSheet } from '../TemplatePickerSheet';
import { TemplateRow } from '../templates/TemplateRow';
import { BatchSchoolList } from './BatchSchoolList';

interface BatchSetupProps {
    initialProgramIds: readonly string[];
    initialTemplateId?: string;
    onStarted: () => void;
}

export function BatchSetup({ initialProgramIds, initialTemplateId, onStarted }: BatchSetupProps) {
    const router = useRouter();
    const dispatch = useAppDispatch();
    const schools = useAppSelector(selectPipelineSchools);
    const profile = useAppSelector(selectProfile);
    const ownTemplates = useAppSelector(selectTemplates);
    const unfinishedBatch = useAppSelector(selectUnfinishedBatch);
    const [selectedIds, setSelectedIds] = useState(initialProgramIds);
    const [templateId, setTemplateId] = useState(initialTemplateId);
    const [isPickerVisible, setIsPickerVisible] = useState(false);

    const template = findTemplate(templateId, ownTemplates) ?? getIntroductionTemplate(profile);
    const programIds = schools.map(({ programId }) => programId).filter((programId) => selectedIds.includes(programId));
    const header = <ScreenHeader title="Write to several schools" navigation="close" />;

    if (schools.length === 0) {
        return (
            <Screen header={header}>
                <EmptyState
                    title="Add some schools first"
                    message="Once they’re in your pipeline, you can write to them one after another."
                    action={{ label: 'Find programs', icon: 'magnify', onPress: () => router.dismissTo('/discover') }}
                />
            </Screen>
        );
    }

    const openPicker = () => setIsPickerVisible(true);
    const handleStart = () => {
        dispatch(startBatch(template.id, programIds));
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
        </>
    );
    const footer = (
        <>
            <AppText variant="caption" color="muted" align="center">
                You read and send each message yourself.
            </AppText>
            <Button
                label={programIds.length === 0 ? 'Choose schools' : `Write to ${formatCount(programIds.length, 'school')}`}
                isDisabled={programIds.length === 0}
                onPress={handleStart}
            />
        </>
    );

    return (
        <Screen header={header} footer={footer} isScrollable={false}>
            <BatchSchoolList header={listHeader} schools={schools} selectedIds={programIds} onChange={setSelectedIds} />
            <TemplatePickerSheet
                isVisible={isPickerVisible}
                templateId={template.id}
                onSelect={setTemplateId}
                onDismiss={() => setIsPickerVisible(false)}
            />
        </Screen>
    );
}
