import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { PipelineMonogram } from '@/components/pipeline/PipelineMonogram';
import type { ComparisonColumn } from '@/domain/comparison/types';
import { radius } from '@/styles/tokens';

import { useColumnLayout } from './useColumnLayout';

interface ComparisonHeaderProps {
    columns: ComparisonColumn[];
}

export function ComparisonHeader({ columns }: ComparisonHeaderProps) {
    const router = useRouter();
    const { isNarrow, gap, paddingHorizontal } = useColumnLayout(columns.length);
    return (
        <Row align="flex-start" gap={gap} style={{ paddingHorizontal }}>
            {columns.map(({ school, offer }) => (
                <Touchable
                    key={offer?.id ?? school.programId}
                    aria-label={school.name}
                    onPress={() => router.push(offer ? `/offer/${offer.id}` : `/program/${school.programId}`)}
                    style={styles.column}
                >
                    <PipelineMonogram school={school} />
                    <AppText variant={isNarrow ? 'smallStrong' : 'captionStrong'} align="center" numberOfLines={2}>
                        {school.name}
                    </AppText>
                </Touchable>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    column: { flex: 1, alignItems: 'center', gap: 6, borderRadius: radius.badge },
});
