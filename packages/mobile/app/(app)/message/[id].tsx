import { useLocalSearchParams } from 'expo-router';

import { SentMessageScreen } from '@/components/outreach/history/SentMessageScreen';

export default function SentMessageRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    return <SentMessageScreen draftId={id} />;
}
