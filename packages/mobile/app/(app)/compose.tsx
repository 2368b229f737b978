import { useLocalSearchParams } from 'expo-router';

import { ComposeScreen } from '@/components/outreach/compose/ComposeScreen';

type ComposeParams = { programId?: string; coachId?: string; templateId?: string; channel?: string; draftId?: string };

export default function ComposeRoute() {
    const params = useLocalSearchParams<ComposeParams>();
    // The screen reads its props once, so a link that changes the parameters of an open route needs a new instance.
    return <ComposeScreen key={JSON.stringify(params)} {...params} />;
}
