import { renderMessage, type Message } from '@/domain/outreach/message';
import { listMissingItems } from '@/domain/outreach/missingInfo';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectPreviewValues } from '@/state/outreach/outreachSelectors';
import { selectProfile } from '@/state/records/recordSelectors';

/** Renders `template` with the player's profile and an example recipient. */
export function useTemplatePreview(template: Message) {
    const profile = useAppSelector(selectProfile);
    const message = renderMessage(template, useAppSelector(selectPreviewValues));
    return { message, missingItems: listMissingItems(message, profile) };
}
