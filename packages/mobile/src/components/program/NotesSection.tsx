import { SectionHeader } from '@/components/common/SectionHeader';
import { TextField } from '@/components/common/TextField';
import { RejectionNotice } from '@/components/sync/RejectionNotice';
import type { PipelineSchool } from '@/domain/pipeline/schools';
import { notesSchema } from '@/domain/validation/fieldSchemas';
import { useAppDispatch } from '@/hooks/useAppStore';
import { updateSchool } from '@/state/pipeline/pipelineThunks';

import { FollowUpField } from './FollowUpField';
import { useAutosavedText } from './useAutosavedText';

interface NotesSectionProps {
    school: PipelineSchool;
}

export function NotesSection({ school }: NotesSectionProps) {
    const dispatch = useAppDispatch();
    // Notes over the limit are stored too, so that leaving the screen loses nothing. They sync once they are shortened.
    const [notes, setNotes] = useAutosavedText(school.entry.notes, (text) =>
        dispatch(updateSchool(school.programId, { notes: text }))
    );

    return (
        <>
            <SectionHeader title="Notes and follow-up" />
            <RejectionNotice type="pipelineEntries" id={school.entry.id} />
            <TextField
                multiline
                label="Your notes"
                placeholder="Saved as you type"
                value={notes}
                error={notesSchema.safeParse(notes).error?.issues[0]?.message}
                onChangeText={setNotes}
            />
            <FollowUpField school={school} />
        </>
    );
}
