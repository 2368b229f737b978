import { ActionSheet } from '@/components/common/ActionSheet';
import { addCalendarDays, formatCalendarDate, formatShortDate } from '@/domain/dates';
import type { PipelineSchool } from '@/domain/pipeline/schools';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useUndoSnackbar } from '@/hooks/useUndoSnackbar';
import { selectToday } from '@/state/device/deviceSelectors';
import { updateSchool } from '@/state/pipeline/pipelineThunks';

const SNOOZE_OPTIONS = [
    { label: 'Tomorrow', icon: 'weather-sunset-up', dayCount: 1 },
    { label: 'In 3 days', icon: 'calendar-today-outline', dayCount: 3 },
    { label: 'In a week', icon: 'calendar-week-outline', dayCount: 7 },
    { label: 'In a month', icon: 'calendar-month-outline', dayCount: 30 },
] as const;

interface SnoozeSheetProps {
    isVisible: boolean;
    school: PipelineSchool;
    onDismiss: () => void;
}

export function SnoozeSheet({ school, ...sheetProps }: SnoozeSheetProps) {
    const dispatch = useAppDispatch();
    const showUndo = useUndoSnackbar();
    const today = useAppSelector(selectToday);

    const actions = SNOOZE_OPTIONS.map(({ label, icon, dayCount }) => {
        const followUpDate = addCalendarDays(today, dayCount);
        return {
            label,
            icon,
            description: formatCalendarDate(followUpDate, 'EEEE, MMMM d'),
            onPress: () =>
                showUndo(
                    `Snoozed until ${formatShortDate(followUpDate, today)}`,
                    dispatch(updateSchool(school.programId, { followUpDate }))
                ),
        };
    });

    return <ActionSheet title="Snooze follow-up" subtitle={school.name} actions={actions} {...sheetProps} />;
}
