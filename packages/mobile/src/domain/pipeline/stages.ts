import type { ContactLog, PipelineEntry } from '@/domain/records';

export type Stage = PipelineEntry['stage'];

interface ActivityCounts {
    logCount: number;
    offerCount: number;
}

/** In order of progress. `committed` and `declined` come last, so no automatic move overrides them. */
export const STAGES: readonly Stage[] = [
    'researching',
    'contacted',
    'inConversation',
    'visited',
    'offered',
    'committed',
    'declined',
];

export const STAGES_FURTHEST_FIRST: readonly Stage[] = [
    'committed',
    'offered',
    'visited',
    'inConversation',
    'contacted',
    'researching',
    'declined',
];

export const STAGE_LABELS: Record<Stage, string> = {
    researching: 'Researching',
    contacted: 'Contacted',
    inConversation: 'In conversation',
    visited: 'Visited',
    offered: 'Offered',
    committed: 'Committed',
    declined: 'Declined',
};

function getMinimumStage({ logCount, offerCount }: ActivityCounts): Stage {
    if (offerCount > 0) {
        return 'offered';
    }
    return logCount > 0 ? 'contacted' : 'researching';
}

function isStageBefore(stage: Stage, otherStage: Stage): boolean {
    return STAGES.indexOf(stage) < STAGES.indexOf(otherStage);
}

/** Applies the automatic moves to `chosenStage`. The result is never stored: a stale device would overwrite a newer choice. */
export function deriveStage(chosenStage: Stage, counts: ActivityCounts): Stage {
    const minimumStage = getMinimumStage(counts);
    return isStageBefore(chosenStage, minimumStage) ? minimumStage : chosenStage;
}

/** Returns the reason why `stage` cannot be chosen, or null when it can. */
export function getStageRestriction(stage: Stage, counts: ActivityCounts): string | null {
    if (deriveStage(stage, counts) === stage) {
        return null;
    }
    return counts.offerCount > 0 ? 'You already have an offer here' : 'You already logged a contact';
}

/** Returns the later stage that a reply or a campus visit points to, or null. Only the player makes that move. */
export function suggestStage({ type, direction }: Pick<ContactLog, 'type' | 'direction'>, currentStage: Stage): Stage | null {
    if (direction === 'outbound' && type !== 'visit') {
        return null;
    }
    const suggestedStage = direction === 'inbound' ? 'inConversation' : 'visited';
    return isStageBefore(currentStage, suggestedStage) ? suggestedStage : null;
}
