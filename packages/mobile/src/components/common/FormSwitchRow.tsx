import { useController, type FieldValues } from 'react-hook-form';

import type { FormFieldBinding } from './formField';
import { SwitchRow, type SwitchRowProps } from './SwitchRow';

type FormSwitchRowProps<Values extends FieldValues, Output> = FormFieldBinding<Values, Output> &
    Omit<SwitchRowProps, 'value' | 'onChange'>;

export function FormSwitchRow<Values extends FieldValues, Output>({
    control,
    name,
    ...rowProps
}: FormSwitchRowProps<Values, Output>) {
    const { field } = useController({ control, name });
    return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}
