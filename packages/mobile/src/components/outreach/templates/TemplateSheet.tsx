import { useRouter, type Href } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { isBuiltInTemplate, type MessageTemplate } from '@/domain/outreach/templateCatalog';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useUndoSnackbar } from '@/hooks/useUndoSnackbar';
import { deleteRecord } from '@/state/records/recordThunks';

import { MessagePreview } from '../MessagePreview';
import { ReadinessBadge } from './ReadinessBadge';
import { useTemplatePreview } from './useTemplatePreview';

interface TemplateSheetProps {
    isVisible: boolean;
    template: MessageTemplate;
    onDismiss: () => void;
}

export function TemplateSheet({ isVisible, template, onDismiss }: TemplateSheetProps) {
    const router = useRouter();
    const dispatch = useAppDispatch();
    const showUndo = useUndoSnackbar();
    const { message, missingItems } = useTemplatePreview(template);
    const isOwn = !isBuiltInTemplate(template);

    const openRoute = (href: Href) => {
        onDismiss();
        router.push(href);
    };

    const handleDelete = () => {
        onDismiss();
        showUndo('Template deleted', dispatch(deleteRecord('templates', template.id)));
    };

    const footer = (
        <>
            <Row style={styles.actions}>
                {isOwn && (
                    <Button
                        isCompact
                        label="Edit"
                        variant="tonal"
                        onPress={() => openRoute(`/template/${template.id}`)}
                        style={styles.action}
                    />
                )}
                <Button
                    isCompact
                    label={isOwn ? 'Duplicate' : 'Duplicate and edit'}
                    variant="tonal"
                    onPress={() => openRoute(`/template/new?sourceId=${template.id}`)}
                    style={styles.action}
                />
                {isOwn && <Button isCompact label="Delete" variant="danger" onPress={handleDelete} style={styles.action} />}
            </Row>
            <Button label="Use template" icon="pencil-outline" onPress={() => openRoute(`/compose?templateId=${template.id}`)} />
        </>
    );

    return (
        <Sheet
            isVisible={isVisible}
            title={template.name}
            subtitle="With your profile and an example coach"
            headerAction={<ReadinessBadge missingItems={missingItems} />}
            footer={footer}
            onDismiss={onDismiss}
        >
            <MessagePreview message={message} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    actions: { flexWrap: 'wrap' },
    action: { flexGrow: 1 },
});
