import { addCalendarDays, type CalendarDate } from '@/domain/dates';
import type { Profile } from '@/domain/records';

import { getEarliestReplyDate } from './contactRules';
import type { PipelineSchool } from './schools';

const FOLLOW_UP_DAYS: Record<Profile['mode'], number> = { highSchool: 14, portal: 2 };

/** Returns the player's own follow-up date, unless a contact on or after that date has fulfilled it. */
export function getChosenFollowUpDate({ entry: { followUpDate }, latestLog }: PipelineSchool): CalendarDate | null {
    return followUpDate && latestLog && latestLog.date >= followUpDate ? null : followUpDate;
}

function getSuggestedFollowUpDate({ latestLog, program }: PipelineSchool, profile: Profile | null): CalendarDate | null {
    if (latestLog?.direction !== 'outbound') {
        return null;
    }
    const date = addCalendarDays(latestLog.date, FOLLOW_UP_DAYS[profile?.mode ?? 'highSchool']);
    const earliestReplyDate = getEarliestReplyDate(profile, program?.division);
    return earliestReplyDate && earliestReplyDate > date ? earliestReplyDate : date;
}

/** Returns the day on which a follow-up with `school` is due, which may be in the past, or null if none is needed. */
export function getFollowUpDate(school: PipelineSchool, profile: Profile | null): CalendarDate | null {
    return getChosenFollowUpDate(school) ?? getSuggestedFollowUpDate(school, profile);
}
