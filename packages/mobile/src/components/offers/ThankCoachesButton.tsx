import { useRouter } from 'expo-router';

import { Button } from '@/components/common/Button';
import type { Stage } from '@/domain/pipeline/stages';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectPipelineSchools } from '@/state/pipeline/pipelineSelectors';

const RECRUITING_STAGES: readonly Stage[] = ['inConversation', 'visited', 'offered'];

/** Starts a batch of thank-you messages to the schools that were still recruiting the player. */
export function ThankCoachesButton() {
    const router = useRouter();
    const schools = useAppSelector(selectPipelineSchools).filter(({ stage }) => RECRUITING_STAGES.includes(stage));
    if (schools.length === 0) {
        return null;
    }
    const params = { programIds: schools.map(({ programId }) => programId).join(','), templateId: 'commitment-thanks' };
    return <Button label="Thank the other coaches" variant="text" onPress={() => router.replace({ pathname: '/batch', params })} />;
}
