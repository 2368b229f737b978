import { millisecondsInDay } from 'date-fns/constants';

import type { DraftRequest, Tone } from '@/domain/drafting/sharedProfile';
import { getCoachSurname } from '@/domain/outreach/coachSurname';
import { formatPositions } from '@/domain/profile/format';
import { joinFacts } from '@/domain/text';

import type { FakeAccount, FakeDatabase } from './database';
import { createErrorResponse, createJsonResponse } from './responses';
import type { FakeRoute, Schemas } from './types';

const DAILY_DRAFT_LIMIT = 30;

const INTEREST_PHRASES: Record<Tone, string> = {
    professional: "I'm interested in playing for",
    friendly: "I'd love to play for",
    confident: 'I believe I can help win games at',
};

function buildSampleDraft({ channel, tone, profile, programName, coachName }: DraftRequest): { subject: string; body: string } {
    const name = `${profile.firstName} ${profile.lastName}`;
    const role = `${profile.gradYear ?? 'transfer'} ${formatPositions(profile.positions) || 'player'}`;
    const sentences = [
        `${`Coach ${getCoachSurname(coachName)}`.trim()},`,
        `I'm ${name}, a ${role}. ${INTEREST_PHRASES[tone]} ${programName}.`,
        'What is the best way for your staff to see me play?',
        profile.videoUrl && `My video: ${profile.videoUrl}`,
    ].filter(Boolean);
    return channel === 'dm'
        ? { subject: '', body: sentences.join(' ') }
        : { subject: joinFacts([name, role]), body: [...sentences, `Thank you,\n${name}`].join('\n\n') };
}

export function createDraftingRoutes(): FakeRoute[] {
    const generations: { accountId: string; resetsAt: number }[] = [];

    function getQuota(account: FakeAccount, { clock }: FakeDatabase) {
        const resetsAt = (Math.floor(clock.getTime() / millisecondsInDay) + 1) * millisecondsInDay;
        const usedCount = generations.filter(
            (generation) => generation.accountId === account.id && generation.resetsAt === resetsAt
        ).length;
        return { limit: DAILY_DRAFT_LIMIT, remaining: DAILY_DRAFT_LIMIT - usedCount, resetsAt };
    }

    return [
        {
            endpoint: 'GET /ai/status',
            handleRequest: ({ account, database }) =>
                createJsonResponse<Schemas['DraftingStatus']>({ ...getQuota(account, database), isModelConfigured: true }),
        },
        {
            endpoint: 'POST /ai/draft',
            handleRequest({ account, database, body }) {
                const { remaining, resetsAt } = getQuota(account, database);
                if (remaining === 0) {
                    return createErrorResponse(429, 'draft_limit_reached');
                }
                generations.push({ accountId: account.id, resetsAt });
                return createJsonResponse<Schemas['GeneratedDraft']>({
                    ...buildSampleDraft(body as DraftRequest),
                    ...getQuota(account, database),
                });
            },
        },
    ];
}
