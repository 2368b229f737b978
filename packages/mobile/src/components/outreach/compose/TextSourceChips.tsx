import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { Row } from '@/components/common/Row';
import { spacing } from '@/styles/tokens';

import type { Composer } from './useComposer';

interface TextSourceChipsProps {
    composer: Composer;
    onTemplatePress: () => void;
    onAiPress: () => void;
}

export function TextSourceChips({ composer: { template, composition }, onTemplatePress, onAiPress }: TextSourceChipsProps) {
    return (
        <Row style={styles.row}>
            <Chip
                label={template?.name ?? 'Template'}
                aria-label={`Template: ${template?.name ?? 'none'}`}
                trailingIcon="chevron-down"
                isSelected={template !== null}
                onPress={onTemplatePress}
            />
            <View style={styles.fixedWidth}>
                <Chip label="AI Generate" icon="creation" isSelected={composition.editedMessage?.aiGenerated} onPress={onAiPress} />
            </View>
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { marginVertical: -spacing.xs },
    fixedWidth: { flexShrink: 0 },
});
