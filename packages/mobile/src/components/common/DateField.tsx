import { useEffect, useEffectEvent } from 'react';

import { formatLongDate, type CalendarDate } from '@/domain/dates';

import { PickerField, type PickerFieldAppearance } from './PickerField';
import { useDatePicker } from './useDatePicker';

export interface DateFieldProps extends PickerFieldAppearance {
    value: CalendarDate | null;
    minimumDate?: CalendarDate;
    maximumDate?: CalendarDate;
    /** Opens the picker on mount. */
    autoFocus?: boolean;
    /** Receives null when the player clears the field. */
    onChange: (date: CalendarDate | null) => void;
}

export function DateField({ value, minimumDate, maximumDate, autoFocus, onChange, ...fieldProps }: DateFieldProps) {
    const { openDatePicker, datePickerSheet } = useDatePicker({
        title: fieldProps.label,
        value,
        minimumDate,
        maximumDate,
        onChange,
    });
    const openOnMount = useEffectEvent(openDatePicker);

    useEffect(() => {
        if (autoFocus) {
            openOnMount();
        }
    }, [autoFocus]);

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
