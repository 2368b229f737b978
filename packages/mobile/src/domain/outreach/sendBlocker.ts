import type { Coach } from '@/domain/coaches';
import { formatCount, formatInteger } from '@/domain/text';
import { MAX_BODY_LENGTH, MAX_TEXT_LENGTH } from '@/domain/validation/limits';

import { getCoachAddress, type Message } from './message';
import { listPlaceholderTexts } from './missingInfo';

interface SendContext {
    programId: string | null;
    coach: Coach | null;
    message: Message;
}

/** Returns the reason, in the player's words, that `message` cannot be sent, or null when it can. */
export function findSendBlocker({ programId, coach, message }: SendContext): string | null {
    const isEmail = message.channel === 'email';
    if (programId === null) return 'Choose a school to send';
    if (coach === null) return 'Choose a coach to send';
    // A DM needs no address: its text can be pasted into any app.
    if (isEmail && getCoachAddress(coach, 'email') === null) return `Add an email address for ${coach.name} to send`;

    const placeholderCount = listPlaceholderTexts(message).length;
    if (placeholderCount > 0) return `Fill in or remove ${formatCount(placeholderCount, 'placeholder')} to send`;
    if (isEmail && message.subject.trim() === '') return 'Add a subject to send';
    if (message.body.trim() === '') return 'Write a message to send';
    if (message.subject.length > MAX_TEXT_LENGTH) return `Shorten the subject to ${MAX_TEXT_LENGTH} characters to send`;
    if (message.body.length > MAX_BODY_LENGTH) return `Shorten the message to ${formatInteger(MAX_BODY_LENGTH)} characters to send`;
    return null;
}
