import { memo } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';

import type { PipelineSchool } from '@/domain/pipeline/schools';
import { STAGES_FURTHEST_FIRST } from '@/domain/pipeline/stages';
import { useSheetState } from '@/hooks/useSheetState';

import { SchoolMenu } from './SchoolMenu';
import { StageSection } from './StageSection';

interface StageListProps {
    scrollRef: AnimatedRef<ScrollView>;
}

export const StageList = memo(function StageList({ scrollRef }: StageListProps) {
    const menu = useSheetState<PipelineSchool>();

    return (
        <>
            {STAGES_FURTHEST_FIRST.map((stage) => (
                <StageSection key={stage} stage={stage} scrollRef={scrollRef} onOpenMenu={menu.openSheet} />
            ))}
            {menu.target && <SchoolMenu school={menu.target} {...menu.sheetProps} />}
        </>
    );
});
