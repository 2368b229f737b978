import { useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/common/ActionSheet';
import { IconButton } from '@/components/common/IconButton';
import type { PipelineSchool } from '@/domain/pipeline/schools';
import type { ProgramDetail } from '@/domain/programs';
import { useAddSchool } from '@/hooks/useAddSchool';
import { useOpenWebPage } from '@/hooks/useOpenWebPage';
import { useRemoveSchool } from '@/hooks/useRemoveSchool';

import { listProgramLinks } from './programLinks';

interface ProgramMenuProps {
    program: ProgramDetail;
    school: PipelineSchool | undefined;
}

export function ProgramMenu({ program, school }: ProgramMenuProps) {
    const addToPipeline = useAddSchool();
    const confirmRemoval = useRemoveSchool();
    const openWebPage = useOpenWebPage();
    const [isVisible, setIsVisible] = useState(false);

    const actions: SheetAction[] = [
        ...listProgramLinks(program).map(({ url, ...link }) => ({ ...link, onPress: () => openWebPage(url) })),
        school
            ? {
                  label: 'Remove from pipeline',
                  icon: 'trash-can-outline',
                  isDestructive: true,
                  onPress: () => confirmRemoval(school),
              }
            : { label: 'Add to pipeline', icon: 'plus', onPress: () => addToPipeline(program) },
    ];

    return (
        <>
            <IconButton icon="dots-horizontal" label="More options" onPress={() => setIsVisible(true)} />
            <ActionSheet isVisible={isVisible} title={program.shortName} actions={actions} onDismiss={() => setIsVisible(false)} />
        </>
    );
}
