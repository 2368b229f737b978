import { Redirect } from 'expo-router';
import { useState } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { selectRecordById } from '@/state/records/recordSelectors';

import { MissingRecordScreen } from '../MissingRecordScreen';
import { SentMessage } from './SentMessage';

interface SentMessageScreenProps {
    draftId: string;
}

export function SentMessageScreen({ draftId }: SentMessageScreenProps) {
    const storedDraft = useAppSelector((state) => selectRecordById(state, 'drafts', draftId));
    // The first copy keeps the screen filled while it closes after a delete.
    const [firstDraft] = useState(storedDraft);
    const draft = storedDraft ?? firstDraft;

    if (!draft) return <MissingRecordScreen recordName="Message" />;
    return draft.status === 'sent' ? <SentMessage draft={draft} /> : <Redirect href={`/compose?draftId=${draftId}`} />;
}
