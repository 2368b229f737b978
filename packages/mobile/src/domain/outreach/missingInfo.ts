import type { ProfileField } from '@/domain/profile/fields';
import type { Profile } from '@/domain/records';

import { getMergeField, type MergeToken } from './mergeFields';
import type { Message } from './message';
import { findPlaceholders, findPlaceholderToken } from './placeholders';

export interface MissingItem {
    placeholderText: string;
    label: string;
    /** Null when no merge field stands behind the placeholder, as with `[Event name]`. */
    token: MergeToken | null;
    /** Null when the value does not come from the profile. */
    profileField: ProfileField | null;
}

/** Lists the distinct placeholders of `message` in reading order. */
export function listPlaceholderTexts({ subject, body }: Message): string[] {
    return [...new Set([subject, body].flatMap(findPlaceholders).map(({ text }) => text))];
}

export function listMissingItems(message: Message, profile: Profile | null): MissingItem[] {
    return listPlaceholderTexts(message).map((placeholderText) => {
        const token = findPlaceholderToken(placeholderText);
        const label = token ? getMergeField(token).label : placeholderText.replace(/[[\]{}]/g, '').trim() || placeholderText;
        return { placeholderText, label, token, profileField: token && findSourceField(token, profile) };
    });
}

/** True for a coach or school field, which choosing a recipient fills. */
export function isRecipientItem({ token, profileField }: MissingItem): boolean {
    return token !== null && profileField === null;
}

function findSourceField(token: MergeToken, profile: Profile | null): ProfileField | null {
    if (token === 'batsThrows' && profile?.bats) return 'throws';
    if (token === 'currentSchool' && profile?.mode === 'portal') return 'currentCollege';
    return getMergeField(token).profileField ?? null;
}
