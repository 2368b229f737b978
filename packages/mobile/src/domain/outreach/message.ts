import { buildSocialUrl, type Coach } from '@/domain/coaches';
import type { Draft } from '@/domain/records';

import type { MergeValues } from './mergeFields';
import { renderTemplate } from './renderTemplate';

export type Channel = Draft['channel'];

/** The text of a template or a draft. A DM has an empty `subject`. */
export type Message = Pick<Draft, 'channel' | 'subject' | 'body'>;

export const CHANNEL_LABELS: Record<Channel, string> = { email: 'Email', dm: 'DM' };

export const CHANNEL_OPTIONS = (['email', 'dm'] as const).map((value) => ({ value, label: CHANNEL_LABELS[value] }));

/** Applies `transform` to the subject and the body. The subject stays on one line. */
export function mapMessageText({ channel, subject, body }: Message, transform: (text: string) => string): Message {
    return { channel, subject: channel === 'email' ? transform(subject).replace(/[\r\n]+/g, ' ') : '', body: transform(body) };
}

export function renderMessage(template: Message, values: MergeValues): Message {
    return mapMessageText(template, (text) => renderTemplate(text, values));
}

/** Returns the email address or social page URL at which `coach` receives `channel`, or null if there is none. */
export function getCoachAddress(coach: Coach, channel: Channel): string | null {
    return channel === 'email' ? coach.email.trim() || null : buildSocialUrl(coach.social);
}
