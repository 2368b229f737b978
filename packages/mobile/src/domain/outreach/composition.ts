import { getCoachId, toCoachReference, type Coach, type CoachReference } from '@/domain/coaches';
import type { Draft } from '@/domain/records';

import type { Message } from './message';

/** Text that no longer follows a template, with the coach for whom it was written. */
export type EditedMessage = Message & CoachReference & Pick<Draft, 'aiGenerated'>;

export type DraftFields = Omit<Draft, 'updatedAt'>;

/** The player's choices on the Compose screen. */
export interface Composition {
    draftId: string;
    programId: string | null;
    /** Null selects the default coach. */
    coachId: string | null;
    templateId: string | null;
    /** Null while the message is rendered from the template, in which case there is nothing to save. */
    editedMessage: EditedMessage | null;
}

export type CompositionChange = { programId: string } | { coach: Coach } | { templateId: string };

export function convertDraftToComposition(draft: Draft): Composition {
    return {
        draftId: draft.id,
        programId: draft.programId,
        coachId: getCoachId(draft),
        templateId: draft.templateId,
        editedMessage: draft,
    };
}

export function buildDraftFields({ draftId, programId, templateId }: Composition, message: EditedMessage): DraftFields {
    return { ...message, id: draftId, programId, templateId, recipient: '', status: 'draft', sentAt: null };
}

/** An unsent draft has a `recipient` only from its hand-off to another app until the outcome is known or the text is edited. */
export function isDeliveryUnconfirmed(draft: Draft): boolean {
    return draft.status === 'draft' && draft.recipient !== '';
}

/** Applies `change` and keeps the edited text. Returns null when that text was written for another school, coach or template. */
export function applyChangeKeepingEdits(composition: Composition, change: CompositionChange): Composition | null {
    const { editedMessage, programId, templateId } = composition;
    const changed = applyChange(composition, change);
    if (editedMessage === null) return changed;
    if ('templateId' in change) return change.templateId === templateId ? changed : null;
    if ('programId' in change) return programId === null || change.programId === programId ? changed : null;

    const addressedCoachId = getCoachId(editedMessage);
    // Adding an address to a directory coach makes a private copy, which has the same name and a new id.
    const isSameCoach = addressedCoachId === change.coach.id || editedMessage.coachName === change.coach.name;
    if (addressedCoachId !== null && !isSameCoach) return null;
    return { ...changed, editedMessage: { ...editedMessage, ...toCoachReference(change.coach) } };
}

/** Applies `change` to a new, unedited message under `draftId`, which leaves the previous draft as it was saved. */
export function restartComposition(composition: Composition, change: CompositionChange, draftId: string): Composition {
    return { ...applyChange(composition, change), draftId, editedMessage: null };
}

function applyChange(composition: Composition, change: CompositionChange): Composition {
    if ('coach' in change) return { ...composition, coachId: change.coach.id };
    const isOtherSchool = 'programId' in change && change.programId !== composition.programId;
    return { ...composition, ...change, coachId: isOtherSchool ? null : composition.coachId };
}
