import { useController, type FieldValues } from 'react-hook-form';

import type { FormFieldBinding } from './formField';
import { SelectField, type SelectFieldProps } from './SelectField';

type FormSelectFieldProps<Values extends FieldValues, Output, Value> = FormFieldBinding<Values, Output> &
    Omit<SelectFieldProps<Value>, 'value' | 'error' | 'onChange'>;

export function FormSelectField<Values extends FieldValues, Output, Value>({
    control,
    name,
    ...fieldProps
}: FormSelectFieldProps<Values, Output, Value>) {
    const { field, fieldState } = useController({ control, name });
    return <SelectField {...fieldProps} value={field.value} error={fieldState.error?.message} onChange={field.onChange} />;
}
