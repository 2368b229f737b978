import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DatePickerProps, DatePickerService } from '../types';

function openAndroidDialog({ value, minimumDate, maximumDate, onChange }: DatePickerProps): void {
    DateTimePickerAndroid.open({ mode: 'date', value, minimumDate, maximumDate, onValueChange: (_event, date) => onChange(date) });
}

function IosCalendar({ colorScheme, onChange, ...pickerProps }: DatePickerProps) {
    return (
        <DateTimePicker
            {...pickerProps}
            mode="date"
            display="inline"
            themeVariant={colorScheme}
            onValueChange={(_event, date) => onChange(date)}
        />
    );
}

export const nativeDatePicker: DatePickerService =
    Platform.OS === 'android'
        ? { presentation: 'dialog', openDialog: openAndroidDialog }
        : { presentation: 'inline', Calendar: IosCalendar };
