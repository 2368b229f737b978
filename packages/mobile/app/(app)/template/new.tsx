import { useLocalSearchParams } from 'expo-router';

import { TemplateEditorScreen } from '@/components/outreach/templates/TemplateEditorScreen';

export default function NewTemplateRoute() {
    const { sourceId } = useLocalSearchParams<{ sourceId?: string }>();
    return <TemplateEditorScreen sourceId={sourceId} />;
}
