import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Binds a field to a react-hook-form form whose schema parses `Values` into `Output`. */
export interface FormFieldBinding<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
}
