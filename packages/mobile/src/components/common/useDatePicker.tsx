import { useState } from 'react';

import { parseCalendarDate, toCalendarDate, type CalendarDate } from '@/domain/dates';
import { useServices } from '@/hooks/useServices';
import { useAppTheme } from '@/styles/theme';

import { Button } from './Button';
import { Row } from './Row';
import { Sheet } from './Sheet';

interface DatePickerOptions {
    title: string;
    value: CalendarDate | null;
    minimumDate?: CalendarDate;
    maximumDate?: CalendarDate;
    onChange: (date: CalendarDate) => void;
}

/** Returns `openDatePicker`, and the `datePickerSheet` element that the caller must render. */
export function useDatePicker({ title, value, minimumDate, maximumDate, onChange }: DatePickerOptions) {
    const { datePicker, clock } = useServices();
    const { colors, colorScheme } = useAppTheme();
    const [isOpen, setIsOpen] = useState(false);
    const [pendingDate, setPendingDate] = useState<Date | null>(null);

    const pickerProps = {
        colorScheme,
        accentColor: colors.primary,
        minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
        maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined,
    };

    const getInitialDate = (): CalendarDate => {
        const date = value ?? toCalendarDate(clock.getTime());
        if (minimumDate && date < minimumDate) return minimumDate;
        if (maximumDate && date > maximumDate) return maximumDate;
        return date;
    };
    const confirmDate = (date: Date) => {
        setIsOpen(false);
        onChange(toCalendarDate(date));
    };
    const openDatePicker = () => {
        const initialDate = parseCalendarDate(getInitialDate());
        if (datePicker.presentation === 'dialog') {
            datePicker.openDialog({ ...pickerProps, value: initialDate, onChange: confirmDate });
        } else {
            setPendingDate(initialDate);
            setIsOpen(true);
        }
    };

    const datePickerSheet = datePicker.presentation === 'inline' && pendingDate && (
        <Sheet
            isVisible={isOpen}
            title={title}
            onDismiss={() => setIsOpen(false)}
            footer={<Button label="Done" onPress={() => confirmDate(pendingDate)} />}
        >
            <Row justify="center">
                <datePicker.Calendar {...pickerProps} value={pendingDate} onChange={setPendingDate} />
            </Row>
        </Sheet>
    );

    return { openDatePicker, datePickerSheet };
}
