import { useLocalSearchParams } from 'expo-router';

import { TemplateEditorScreen } from '@/components/outreach/templates/TemplateEditorScreen';

export default function EditTemplateRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    return <TemplateEditorScreen templateId={id} />;
}
