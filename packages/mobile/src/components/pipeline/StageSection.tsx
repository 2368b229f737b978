import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { shallowEqual } from 'react-redux';

import { Button } from '@/components/common/Button';
import type { PipelineSchool } from '@/domain/pipeline/schools';
import { STAGE_LABELS, type Stage } from '@/domain/pipeline/stages';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { selectStageProgramIds } from '@/state/pipeline/pipelineSelectors';
import { moveSchool, toggleStageCollapsed } from '@/state/pipeline/pipelineThunks';
import { selectPreferences } from '@/state/preferences/preferenceSelectors';
import { spacing } from '@/styles/tokens';

import { SchoolCard } from './SchoolCard';
import { StageHeader } from './StageHeader';

// A sortable grid mounts all of its items, so a long stage is shown in pages to bound the launch time.
const FIRST_PAGE_SIZE = 10;
const PAGE_SIZE = 25;

/** Long enough that a scroll which starts on a handle is not taken for a drag. */
const DRAG_ACTIVATION_DELAY_MS = 120;

interface StageSectionProps {
    stage: Stage;
    scrollRef: AnimatedRef<ScrollView>;
    onOpenMenu: (school: PipelineSchool) => void;
}

export function StageSection({ stage, scrollRef, onOpenMenu }: StageSectionProps) {
    const dispatch = useAppDispatch();
    const { haptics } = useServices();
    const programIds = useAppSelector((state) => selectStageProgramIds(state, stage), shallowEqual);
    const isExpanded = useAppSelector((state) => !selectPreferences(state).collapsedStages.includes(stage));
    const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
    const visibleIds = useMemo(() => programIds.slice(0, visibleCount), [programIds, visibleCount]);
    const hiddenCount = programIds.length - visibleIds.length;

    const renderCard = useCallback<SortableGridRenderItem<string>>(
        ({ item }) => <SchoolCard programId={item} onOpenMenu={onOpenMenu} />,
        [onOpenMenu]
    );

    if (programIds.length === 0) {
        return null;
    }
    return (
        <View role="region" aria-label={STAGE_LABELS[stage]} style={styles.section}>
            <StageHeader
                stage={stage}
                schoolCount={programIds.length}
                isExpanded={isExpanded}
                onToggle={() => dispatch(toggleStageCollapsed(stage))}
            />
            {isExpanded && (
                <Sortable.Grid
                    customHandle
                    data={visibleIds}
                    renderItem={renderCard}
                    rowGap={spacing.md}
                    scrollableRef={scrollRef}
                    dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
                    activeItemScale={1.02}
                    inactiveItemOpacity={0.7}
                    enableActiveItemSnap={false}
                    overDrag="vertical"
                    itemEntering={null}
                    itemExiting={null}
                    onDragStart={() => haptics.playFeedback('impact')}
                    onOrderChange={() => haptics.playFeedback('selection')}
                    onDragEnd={({ key, toIndex }) => dispatch(moveSchool(key, toIndex))}
                />
            )}
            {isExpanded && hiddenCount > 0 && (
                <Button
                    isCompact
                    variant="tonal"
                    label={`Show ${Math.min(hiddenCount, PAGE_SIZE)} more`}
                    onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: spacing.md },
});
