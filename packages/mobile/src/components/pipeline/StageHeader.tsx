import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { StageDiamond } from '@/components/common/StageDiamond';
import { Touchable } from '@/components/common/Touchable';
import { STAGE_LABELS, type Stage } from '@/domain/pipeline/stages';
import { formatCount } from '@/domain/text';
import { radius, sizes, spacing } from '@/styles/tokens';

interface StageHeaderProps {
    stage: Stage;
    schoolCount: number;
    isExpanded: boolean;
    onToggle: () => void;
}

export function StageHeader({ stage, schoolCount, isExpanded, onToggle }: StageHeaderProps) {
    return (
        <Touchable
            aria-label={`${STAGE_LABELS[stage]}, ${formatCount(schoolCount, 'school')}`}
            aria-expanded={isExpanded}
            style={styles.header}
            onPress={onToggle}
        >
            <StageDiamond stage={stage} />
            <AppText variant="heading">{STAGE_LABELS[stage]}</AppText>
            <AppText variant="caption" color="muted" style={styles.count}>
                {schoolCount}
            </AppText>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    header: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        marginVertical: -6,
        borderRadius: radius.badge,
    },
    count: { flex: 1 },
});
