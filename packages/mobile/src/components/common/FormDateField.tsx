import { useController, type FieldValues } from 'react-hook-form';

import { DateField, type DateFieldProps } from './DateField';
import type { FormFieldBinding } from './formField';

type FormDateFieldProps<Values extends FieldValues, Output> = FormFieldBinding<Values, Output> &
    Omit<DateFieldProps, 'value' | 'error' | 'onChange'>;

export function FormDateField<Values extends FieldValues, Output>({
    control,
    name,
    ...fieldProps
}: FormDateFieldProps<Values, Output>) {
    const { field, fieldState } = useController({ control, name });
    return <DateField {...fieldProps} value={field.value} error={fieldState.error?.message} onChange={field.onChange} />;
}
