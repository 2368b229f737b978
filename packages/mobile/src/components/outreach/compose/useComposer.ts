import { useState } from 'react';

import { toCoachReference } from '@/domain/coaches';
import {
    applyChangeKeepingEdits,
    buildDraftFields,
    convertDraftToComposition,
    restartComposition,
    type Composition,
    type CompositionChange,
    type DraftFields,
    type EditedMessage,
} from '@/domain/outreach/composition';
import { getCoachAddress, type Message } from '@/domain/outreach/message';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/hooks/useServices';
import { selectRecordById } from '@/state/records/recordSelectors';
import { deleteRecord } from '@/state/records/recordThunks';

import { useDraftAutosave } from './useDraftAutosave';
import { useResolvedMessage } from './useResolvedMessage';

export type Composer = ReturnType<typeof useComposer>;

/** Holds one message while it is written. `sharedReplacements` maps placeholders to text entered for a whole batch. */
export function useComposer(initialComposition: Composition, sharedReplacements: Record<string, string> = {}) {
    const dispatch = useAppDispatch();
    const services = useServices();
    const { confirm } = useConfirm();
    const { isSavePending, scheduleSave, flushSave } = useDraftAutosave();
    const [localComposition, setLocalComposition] = useState(initialComposition);
    const savedDraft = useAppSelector((state) => selectRecordById(state, 'drafts', localComposition.draftId));
    // The saved draft can hold a later edit from another device.
    const latestComposition = savedDraft && !isSavePending ? convertDraftToComposition(savedDraft) : localComposition;
    // The states that AI drafts replaced, latest first. Any other change clears it.
    const [undoStack, setUndoStack] = useState<Composition[]>([]);
    const resolved = useResolvedMessage(latestComposition, sharedReplacements);
    const { coach, template, message } = resolved;
    const composition: Composition = { ...latestComposition, templateId: template?.id ?? null };

    const updateComposition = (next: Composition, nextUndoStack: Composition[] = []) => {
        setLocalComposition(next);
        setUndoStack(nextUndoStack);
        if (next.editedMessage) scheduleSave(buildDraftFields(next, next.editedMessage));
    };

    const buildEditedMessage = (changes: Partial<EditedMessage>): EditedMessage => {
        const previous = composition.editedMessage ?? { ...toCoachReference(null), aiGenerated: false };
        return { ...previous, ...(coach && toCoachReference(coach)), ...message, ...changes };
    };

    const editMessage = (changes: Partial<Message>) =>
        updateComposition({ ...composition, editedMessage: buildEditedMessage(changes) });

    const requestChange = async (change: CompositionChange) => {
        const changed = applyChangeKeepingEdits(latestComposition, change);
        if (changed) return updateComposition(changed);

        const coachName = composition.editedMessage?.coachName;
        const isConfirmed = await confirm({
            title: 'Start a new message?',
            message: `Your edits won’t carry over. This message${coachName ? ` to ${coachName}` : ''} stays in History as a draft.`,
            confirmLabel: 'Start new message',
            cancelLabel: 'Keep editing',
        });
        if (!isConfirmed) return;
        flushSave();
        updateComposition(restartComposition(latestComposition, change, services.createUuid()));
    };

    const insertGeneratedMessage = (generated: Message) => {
        flushSave();
        // The player's own text stays in History under its id. Only an AI draft that was not edited is overwritten.
        const draftId = undoStack.length > 0 ? composition.draftId : services.createUuid();
        const editedMessage = buildEditedMessage({ ...generated, aiGenerated: true });
        updateComposition({ ...composition, draftId, templateId: null, editedMessage }, [composition, ...undoStack]);
    };

    const deleteDraft = () => {
        flushSave();
        return dispatch(deleteRecord('drafts', composition.draftId));
    };

    const undoGeneration = () => {
        const [previous, ...earlier] = undoStack;
        if (!previous) return;
        if (previous.draftId === composition.draftId) return updateComposition(previous, earlier);

        deleteDraft();
        setLocalComposition(previous);
        setUndoStack(earlier);
    };

    /** Saves the text and recipient that are on screen, edited or not, and returns them. */
    const saveForSending = (): DraftFields => {
        const recipient = (coach && getCoachAddress(coach, message.channel)) ?? '';
        const draft = { ...buildDraftFields(composition, buildEditedMessage({})), recipient };
        scheduleSave(draft);
        flushSave();
        return draft;
    };

    return {
        ...resolved,
        composition,
        savedDraft,
        canUndoGeneration: undoStack.length > 0,
        editMessage,
        requestChange,
        insertGeneratedMessage,
        undoGeneration,
        saveForSending,
        deleteDraft,
    };
}
