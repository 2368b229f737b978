import { useState } from 'react';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { pickSharedProfile, type SharedDetails, type Tone } from '@/domain/drafting/sharedProfile';
import type { Channel, Message } from '@/domain/outreach/message';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDraftGeneration } from '@/hooks/useDraftGeneration';
import { trackEvent } from '@/state/analytics/analyticsThunks';
import { selectPreferences } from '@/state/preferences/preferenceSelectors';
import { updatePreferences } from '@/state/preferences/preferenceThunks';
import { selectProfile } from '@/state/records/recordSelectors';

import { DraftNoticeBanner } from './DraftNoticeBanner';
import { DraftOptions } from './DraftOptions';
import { DraftProgress } from './DraftProgress';
import { SharedDetailsSheet } from './SharedDetailsSheet';

interface AiGenerateSheetProps {
    isVisible: boolean;
    programName: string;
    coach: { name: string; title: string } | null;
    initialChannel: Channel;
    /** Called after `onDismiss`, and never for a generation that was cancelled. */
    onGenerated: (message: Message) => void;
    onDismiss: () => void;
}

export function AiGenerateSheet({ isVisible, programName, coach, initialChannel, onGenerated, onDismiss }: AiGenerateSheetProps) {
    const dispatch = useAppDispatch();
    const profile = useAppSelector(selectProfile);
    const { hasAiConsent } = useAppSelector(selectPreferences);
    const { status, notice, isGenerating, generateDraft, cancelGeneration } = useDraftGeneration(isVisible);
    const [chosenChannel, setChosenChannel] = useState<Channel | null>(null);
    const [tone, setTone] = useState<Tone>('professional');
    const [overlay, setOverlay] = useState<'consent' | 'details' | null>(null);

    if (!profile) {
        return null;
    }
    const channel = chosenChannel ?? initialChannel;
    const details: SharedDetails = {
        profile: pickSharedProfile(profile),
        programName,
        coachName: coach?.name ?? '',
        coachTitle: coach?.title ?? '',
    };

    const closeOverlay = () => setOverlay(null);

    const handleDismiss = () => {
        setChosenChannel(null);
        onDismiss();
    };

    const handleGenerate = async () => {
        const draft = await generateDraft({ ...details, channel, tone });
        if (draft) {
            dispatch(trackEvent('draft_generated'));
            handleDismiss();
            onGenerated({ channel, subject: draft.subject, body: draft.body });
        }
    };

    const handleAgree = () => {
        dispatch(updatePreferences({ hasAiConsent: true }));
        closeOverlay();
        void handleGenerate();
    };

    const footer = isGenerating ? (
        <Button variant="tonal" label="Cancel" onPress={cancelGeneration} />
    ) : (
        <Button
            label={notice?.kind === 'failure' ? 'Try again' : 'Generate draft'}
            isDisabled={notice !== null && notice.kind !== 'failure'}
            onPress={hasAiConsent ? handleGenerate : () => setOverlay('consent')}
        />
    );

    return (
        <>
            <Sheet
                isVisible={isVisible}
                onDismiss={handleDismiss}
                icon="creation"
                title="AI Generate"
                headerAction={status?.isModelConfigured && <Badge label={`${status.remaining} of ${status.limit} left today`} />}
                pinnedContent={notice && !isGenerating && <DraftNoticeBanner {...notice} />}
                footer={footer}
            >
                {isGenerating ? (
                    <DraftProgress />
                ) : (
                    <DraftOptions
                        channel={channel}
                        tone={tone}
                        onChannelChange={setChosenChannel}
                        onToneChange={setTone}
                        onShowSharedDetails={() => setOverlay('details')}
                    />
                )}
            </Sheet>
            <SharedDetailsSheet isVisible={overlay === 'details'} details={details} onDismiss={closeOverlay} />
            <SharedDetailsSheet
                isVisible={overlay === 'consent'}
                details={details}
                onAgree={handleAgree}
                onDismiss={closeOverlay}
            />
        </>
    );
}
