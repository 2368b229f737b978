import { useController, type FieldValues } from 'react-hook-form';

import type { FormFieldBinding } from './formField';
import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues, Output> = FormFieldBinding<Values, Output> &
    Omit<TextFieldProps, 'value' | 'error' | 'ref' | 'onChangeText' | 'onBlur'>;

export function FormTextField<Values extends FieldValues, Output>({
    control,
    name,
    ...fieldProps
}: FormTextFieldProps<Values, Output>) {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control, name });
    return (
        <TextField
            {...fieldProps}
            ref={ref}
            value={value}
            error={fieldState.error?.message}
            onChangeText={onChange}
            onBlur={onBlur}
        />
    );
}
