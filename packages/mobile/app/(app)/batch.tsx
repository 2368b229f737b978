import { useLocalSearchParams } from 'expo-router';

import { BatchScreen } from '@/components/outreach/batch/BatchScreen';

export default function BatchRoute() {
    const { programIds, templateId } = useLocalSearchParams<{ programIds?: string; templateId?: string }>();
    return <BatchScreen programIds={programIds ? programIds.split(',') : []} templateId={templateId} />;
}
