import { parseCalendarDate, toCalendarDate } from '@/domain/dates';
import type { DatePickerProps, DatePickerService } from '@/services/types';
import { fontFamilies, radius, spacing } from '@/styles/tokens';

function BrowserCalendar({ value, minimumDate, maximumDate, colorScheme, accentColor, onChange }: DatePickerProps) {
    return (
        <input
            type="date"
            aria-label="Calendar"
            required
            defaultValue={toCalendarDate(value)}
            min={minimumDate ? toCalendarDate(minimumDate) : '2000-01-01'}
            max={maximumDate ? toCalendarDate(maximumDate) : '2099-12-31'}
            onChange={({ target }) => target.validity.valid && onChange(parseCalendarDate(target.value))}
            style={{ ...inputStyle, colorScheme, borderColor: accentColor }}
        />
    );
}

const inputStyle = {
    padding: spacing.lg,
    borderRadius: radius.input,
    borderStyle: 'solid',
    borderWidth: 1,
    background: 'none',
    font: `18px ${fontFamilies.regular}`,
};

export const browserDatePicker: DatePickerService = { presentation: 'inline', Calendar: BrowserCalendar };
