import { formatLongDate, type CalendarDate } from '@/domain/dates';

import { PickerField, type PickerFieldAppearance } from './PickerField';
import { useDatePicker } from './useDatePicker';

export interface DateFieldProps extends PickerFieldAppearance {
    value: CalendarDate | null;
    minimumDate?: CalendarDate;
    maximumDate?: CalendarDate;
    /** Receives null when the player clears the field. */
    onChange: (date: CalendarDate | null) => void;
}

export function DateField({ value, minimumDate, maximumDate, onChange, ...fieldProps }: DateFieldProps) {
    const { openDatePicker, datePickerSheet } = useDatePicker({
        title: fieldProps.label,
        value,
        minimumDate,
        maximumDate,
        onChange,
    });
    return (
        <>
            <PickerField
                placeholder="Pick a date"
                {...fieldProps}
                icon="calendar-blank-outline"
                valueText={value && formatLongDate(value)}
                onPress={openDatePicker}
                onClear={() => onChange(null)}
            />
            {datePickerSheet}
        </>
    );
}
