import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { AppText } from '@/components/common/AppText';
import { FormScreen } from '@/components/common/FormScreen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { Composition } from '@/domain/outreach/composition';
import { useGoBack } from '@/hooks/useGoBack';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useUndoSnackbar } from '@/hooks/useUndoSnackbar';

import { ComposeForm } from './ComposeForm';
import { ComposeMenu } from './ComposeMenu';
import { SendFooter } from './SendFooter';
import { UnconfirmedSendNotice } from './UnconfirmedSendNotice';
import { useComposer } from './useComposer';
import { useSendMessage, type SendOutcome } from './useSendMessage';
import { SentMessage } from '../history/SentMessage';

interface SingleMessageComposerProps {
    initialComposition: Composition;
}

export function SingleMessageComposer({ initialComposition }: SingleMessageComposerProps) {
    const goBack = useGoBack();
    const showSnackbar = useSnackbar();
    const showUndo = useUndoSnackbar();
    const composer = useComposer(initialComposition);
    const { savedDraft } = composer;

    // Before "Log this contact?" is answered, a notification can open another screen, or the session can end.
    const isFocusedRef = useRef(false);
    useFocusEffect(
        useCallback(() => {
            isFocusedRef.current = true;
            return () => {
                isFocusedRef.current = false;
            };
        }, [])
    );

    const handleSent = (outcome: SendOutcome) => {
        if (!isFocusedRef.current) return;
        goBack();
        showSnackbar(outcome === 'logged' ? 'Sent and logged' : 'Marked as sent');
    };
    const { isSending, isUnconfirmed, sendMessage, markAsSent } = useSendMessage(composer, handleSent);

    const handleDelete = () => {
        goBack();
        showUndo('Draft deleted', composer.deleteDraft());
    };

    // Another device can send the draft while it is open here.
    if (savedDraft?.status === 'sent' && !isSending) return <SentMessage draft={savedDraft} />;

    const actions = savedDraft && (
        <>
            <AppText variant="caption" color="muted">
                Saved
            </AppText>
            <ComposeMenu
                title="Draft saved"
                subtitle="You’ll find it under Outreach, in History."
                sendBlocker={composer.sendBlocker}
                destructiveAction={{ label: 'Delete draft', icon: 'trash-can-outline', onPress: handleDelete }}
                onMarkAsSent={markAsSent}
            />
        </>
    );

    return (
        <FormScreen
            header={<ScreenHeader title="Write to coach" navigation="close" actions={actions} />}
            footer={<SendFooter composer={composer} isSending={isSending} onSend={sendMessage} />}
        >
            {isUnconfirmed && <UnconfirmedSendNotice onAnswer={markAsSent} />}
            <ComposeForm composer={composer} />
        </FormScreen>
    );
}
