import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '@/domain/comparison/comparison';
import { formatCount, joinFacts } from '@/domain/text';

interface SelectionActionsProps {
    programIds: readonly string[];
}

export function SelectionActions({ programIds }: SelectionActionsProps) {
    const router = useRouter();
    const params = { programIds: programIds.join(',') };
    const selectedCount = programIds.length;
    const canCompare = selectedCount >= MIN_COMPARED_COUNT && selectedCount <= MAX_COMPARED_COUNT;

    return (
        <>
            <AppText aria-live="polite" variant="caption" color="muted" align="center">
                {joinFacts([
                    `${formatCount(selectedCount, 'school')} selected`,
                    !canCompare && `Compare takes ${MIN_COMPARED_COUNT} to ${MAX_COMPARED_COUNT}`,
                ])}
            </AppText>
            <Row align="stretch">
                <Button
                    variant="tonal"
                    label="Compare"
                    isDisabled={!canCompare}
                    style={styles.button}
                    onPress={() => router.push({ pathname: '/compare', params })}
                />
                <Button
                    label={selectedCount > 0 ? `Write to ${selectedCount}` : 'Write'}
                    isDisabled={selectedCount === 0}
                    style={styles.button}
                    onPress={() => router.replace({ pathname: '/batch', params })}
                />
            </Row>
        </>
    );
}

const styles = StyleSheet.create({
    button: { flex: 1 },
});
