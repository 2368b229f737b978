import { formatShortDate, toCalendarDate, type CalendarDate } from '@/domain/dates';
import { findLatestLog } from '@/domain/pipeline/contactLogs';
import { isPitchingPosition } from '@/domain/profile/choices';
import type { ContactLog, Profile, Template } from '@/domain/records';
import { joinFacts } from '@/domain/text';

import { DIRECT_MESSAGES, TRANSFER_DM } from './builtInTemplates/directMessages';
import { FOLLOW_UP_EMAILS } from './builtInTemplates/followUpEmails';
import { HITTER_INTRODUCTION, PITCHER_INTRODUCTION, TRANSFER_INTRODUCTION } from './builtInTemplates/introductions';
import type { BuiltInTemplate } from './builtInTemplates/types';
import { CHANNEL_LABELS } from './message';

export type MessageTemplate = Template | BuiltInTemplate;

export const BUILT_IN_TEMPLATES: readonly BuiltInTemplate[] = [
    TRANSFER_INTRODUCTION,
    TRANSFER_DM,
    HITTER_INTRODUCTION,
    PITCHER_INTRODUCTION,
    ...FOLLOW_UP_EMAILS,
    ...DIRECT_MESSAGES,
];

const NEXT_TEMPLATE_IDS: Record<ContactLog['direction'], string> = { outbound: 'follow-up', inbound: 'reply' };

export function isBuiltInTemplate(template: MessageTemplate): template is BuiltInTemplate {
    return 'description' in template;
}

/** Returns the introduction that suits the mode and first position of `profile`. */
export function getIntroductionTemplate(profile: Profile | null): BuiltInTemplate {
    if (profile?.mode === 'portal') return TRANSFER_INTRODUCTION;
    return isPitchingPosition(profile?.positions[0]) ? PITCHER_INTRODUCTION : HITTER_INTRODUCTION;
}

/** Lists the built-in templates for the mode of `profile`, starting with its introduction. */
export function listBuiltInTemplates(profile: Profile | null): BuiltInTemplate[] {
    const introduction = getIntroductionTemplate(profile);
    const others = BUILT_IN_TEMPLATES.filter(({ id, mode }) => id !== introduction.id && (!mode || mode === introduction.mode));
    return [introduction, ...others];
}

export function findTemplate(templateId: string | null | undefined, ownTemplates: readonly Template[]): MessageTemplate | null {
    return [...ownTemplates, ...BUILT_IN_TEMPLATES].find(({ id }) => id === templateId) ?? null;
}

/** Returns the email that continues the conversation in `logs`, or the introduction when there is none. */
export function chooseDefaultTemplate(profile: Profile | null, logs: readonly ContactLog[]): MessageTemplate {
    const latestLog = findLatestLog(logs);
    return findTemplate(latestLog && NEXT_TEMPLATE_IDS[latestLog.direction], []) ?? getIntroductionTemplate(profile);
}

export function describeTemplate(template: MessageTemplate, today: CalendarDate): string {
    if (isBuiltInTemplate(template)) return template.description;
    return joinFacts([CHANNEL_LABELS[template.channel], `edited ${formatShortDate(toCalendarDate(template.updatedAt), today)}`]);
}
