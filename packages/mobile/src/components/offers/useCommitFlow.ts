import { useRouter } from 'expo-router';
import { useStore } from 'react-redux';

import { formatUsd } from '@/domain/money';
import { describeCommitment, planCommitment } from '@/domain/offers/commitment';
import { SCHOLARSHIP_TYPE_LABELS } from '@/domain/offers/scholarshipTypes';
import { isOpenOrAccepted } from '@/domain/offers/status';
import type { Stage } from '@/domain/pipeline/stages';
import { joinFacts } from '@/domain/text';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/hooks/useServices';
import { useUndoSnackbar } from '@/hooks/useUndoSnackbar';
import { selectOfferListings } from '@/state/offers/offerSelectors';
import { applyCommitment } from '@/state/offers/offerThunks';
import { selectPipelineSchool, selectPipelineSchools } from '@/state/pipeline/pipelineSelectors';
import { changeStage } from '@/state/pipeline/pipelineThunks';
import type { RootState } from '@/state/types';

/** The dialogs that start and end a commitment. Each step reads the current state, because a sync can land between two dialogs. */
export function useCommitFlow() {
    const { getState } = useStore<RootState>();
    const dispatch = useAppDispatch();
    const router = useRouter();
    const { haptics } = useServices();
    const { confirm, choose } = useConfirm();
    const showUndo = useUndoSnackbar();

    async function confirmCommitment(programId: string, acceptedOfferId: string | null): Promise<void> {
        const school = selectPipelineSchool(getState(), programId);
        if (!school) {
            return;
        }
        const plan = planCommitment({
            school,
            acceptedOfferId,
            schools: selectPipelineSchools(getState()),
            listings: selectOfferListings(getState()),
        });
        if (await confirm({ title: `Commit to ${school.name}?`, message: describeCommitment(plan), confirmLabel: 'Commit' })) {
            showUndo(`Committed to ${school.name}`, dispatch(applyCommitment(plan)));
            haptics.playFeedback('success');
            router.push(`/program/${programId}/committed`);
        }
    }

    async function startCommit(programId: string): Promise<void> {
        const offers = selectOfferListings(getState())
            .filter(({ offer, status }) => offer.programId === programId && isOpenOrAccepted(status))
            .map(({ offer }) => offer);
        if (offers.length <= 1) {
            return confirmCommitment(programId, offers[0]?.id ?? null);
        }
        const offerId = await choose({
            title: 'Which offer are you accepting?',
            choices: offers.map((offer) => ({
                value: offer.id,
                label: joinFacts([SCHOLARSHIP_TYPE_LABELS[offer.scholarshipType], formatUsd(offer.amountPerYearUsd)]),
                variant: 'tonal',
            })),
        });
        if (offerId) {
            await confirmCommitment(programId, offerId);
        }
    }

    async function withdrawCommitment(programId: string, nextStage: Exclude<Stage, 'committed'>): Promise<void> {
        const isConfirmed = await confirm({
            title: 'End your commitment?',
            message: 'Offers that you declined stay declined. You can reopen them in Offers.',
            confirmLabel: 'End commitment',
            isDestructive: true,
        });
        if (isConfirmed) {
            showUndo('Commitment ended', dispatch(changeStage(programId, nextStage)));
        }
    }

    return { startCommit, confirmCommitment, withdrawCommitment };
}
