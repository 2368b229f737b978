import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { useDatePicker } from '@/components/common/useDatePicker';
import { addCalendarDays, formatShortDate, type CalendarDate } from '@/domain/dates';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectToday } from '@/state/device/deviceSelectors';

interface ContactDateFieldProps {
    value: CalendarDate;
    onChange: (date: CalendarDate) => void;
}

export function ContactDateField({ value, onChange }: ContactDateFieldProps) {
    const today = useAppSelector(selectToday);
    const yesterday = addCalendarDays(today, -1);
    const isOtherDate = value !== today && value !== yesterday;
    const { openDatePicker, datePickerSheet } = useDatePicker({ title: 'Date of contact', value, maximumDate: today, onChange });

    return (
        <>
            <SectionHeader title="Date" />
            <ChipRow role="radiogroup" aria-label="Date">
                <Chip role="radio" label="Today" isSelected={value === today} onPress={() => onChange(today)} />
                <Chip role="radio" label="Yesterday" isSelected={value === yesterday} onPress={() => onChange(yesterday)} />
                <Chip
                    role="radio"
                    icon="calendar-blank-outline"
                    label={isOtherDate ? formatShortDate(value, today) : 'Pick a date'}
                    isSelected={isOtherDate}
                    onPress={openDatePicker}
                />
            </ChipRow>
            {datePickerSheet}
        </>
    );
}
