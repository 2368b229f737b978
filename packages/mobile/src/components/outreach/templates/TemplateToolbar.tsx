import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';

import { FieldPickerSheet } from './FieldPickerSheet';
import type { useTemplateCursor } from './useTemplateCursor';

interface TemplateToolbarProps {
    cursor: ReturnType<typeof useTemplateCursor>;
}

export function TemplateToolbar({ cursor }: TemplateToolbarProps) {
    const [isPickerVisible, setIsPickerVisible] = useState(false);
    return (
        <>
            {cursor.hasSelectionError && (
                <AppText role="alert" variant="caption" color="warning" align="center">
                    Select a phrase that has a field in it and isn’t optional yet.
                </AppText>
            )}
            <Row align="stretch">
                <Button
                    isCompact
                    label="Insert field"
                    icon="plus"
                    variant="tonal"
                    onPress={() => setIsPickerVisible(true)}
                    style={styles.button}
                />
                <Button
                    isCompact
                    label={cursor.isInOptionalPhrase ? 'Make required' : 'Make optional'}
                    variant="tonal"
                    onPress={cursor.toggleOptional}
                    style={styles.button}
                />
            </Row>
            <FieldPickerSheet
                isVisible={isPickerVisible}
                onSelect={cursor.insertField}
                onDismiss={() => setIsPickerVisible(false)}
            />
        </>
    );
}

const styles = StyleSheet.create({
    button: { flex: 1 },
});
