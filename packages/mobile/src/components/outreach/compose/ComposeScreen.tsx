import { Redirect } from 'expo-router';
import { useState } from 'react';

import { convertDraftToComposition } from '@/domain/outreach/composition';
import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { selectBuiltInTemplates } from '@/state/outreach/outreachSelectors';
import { selectRecordById } from '@/state/records/recordSelectors';

import { MissingRecordScreen } from '../MissingRecordScreen';
import { SingleMessageComposer } from './SingleMessageComposer';

interface ComposeScreenProps {
    programId?: string | null;
    coachId?: string | null;
    templateId?: string;
    /** Selects the first built-in template of this channel when there is no `templateId`. */
    channel?: string;
    /** Continues a saved draft, and takes precedence over the other props. */
    draftId?: string;
}

export function ComposeScreen({ programId = null, coachId = null, templateId, channel, draftId }: ComposeScreenProps) {
    const services = useServices();
    const storedDraft = useAppSelector((state) => (draftId ? selectRecordById(state, 'drafts', draftId) : undefined));
    // Read once: this screen itself goes on to send or delete the draft.
    const [draft] = useState(storedDraft);
    const channelTemplate = useAppSelector(selectBuiltInTemplates).find((template) => template.channel === channel);
    const [newDraftId] = useState(() => services.createUuid());

    if (draft?.status === 'sent') return <Redirect href={`/message/${draft.id}`} />;
    if (draft) return <SingleMessageComposer initialComposition={convertDraftToComposition(draft)} />;
    if (draftId) return <MissingRecordScreen recordName="Message" />;

    const choices = { programId, coachId, templateId: templateId ?? channelTemplate?.id ?? null };
    return <SingleMessageComposer initialComposition={{ ...choices, draftId: newDraftId, editedMessage: null }} />;
}
