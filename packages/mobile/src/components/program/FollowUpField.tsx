import { DateField } from '@/components/common/DateField';
import { addCalendarDays, formatShortDate, type CalendarDate } from '@/domain/dates';
import { getContactNotice } from '@/domain/pipeline/contactRules';
import { getChosenFollowUpDate, getFollowUpDate } from '@/domain/pipeline/followUps';
import type { PipelineSchool } from '@/domain/pipeline/schools';
import { getActiveSchools } from '@/domain/pipeline/upNext';
import type { Profile } from '@/domain/records';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectToday } from '@/state/device/deviceSelectors';
import { selectPipelineSchools } from '@/state/pipeline/pipelineSelectors';
import { updateSchool } from '@/state/pipeline/pipelineThunks';
import { selectProfile } from '@/state/records/recordSelectors';

interface FollowUpFieldProps {
    school: PipelineSchool;
}

function getHelperText(school: PipelineSchool, profile: Profile | null, today: CalendarDate): string {
    const dueDate = getFollowUpDate(school, profile);
    const contactNotice = getContactNotice({ profile, division: school.program?.division, today });
    if (contactNotice) {
        return contactNotice;
    }
    if (dueDate === null) {
        return 'Up next reminds you on the day you pick.';
    }
    return dueDate <= today ? 'A follow-up is due now.' : `Up next reminds you on ${formatShortDate(dueDate, today)}.`;
}

/** Renders nothing for a school that Up next leaves out, where a date would have no effect. */
export function FollowUpField({ school }: FollowUpFieldProps) {
    const dispatch = useAppDispatch();
    const today = useAppSelector(selectToday);
    const profile = useAppSelector(selectProfile);
    const isActive = useAppSelector((state) =>
        getActiveSchools(selectPipelineSchools(state)).some(({ programId }) => programId === school.programId)
    );

    return (
        isActive && (
            <DateField
                label="Follow-up date"
                helperText={getHelperText(school, profile, today)}
                value={getChosenFollowUpDate(school)}
                minimumDate={addCalendarDays(today, 1)}
                onChange={(followUpDate) => dispatch(updateSchool(school.programId, { followUpDate }))}
            />
        )
    );
}
