import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { createNextKeyProps } from '@/components/common/inputPresets';
import { PROFILE_FIELDS, type ProfileField, type ProfileFields } from '@/domain/profile/fields';

export interface EditorProps {
    profile: ProfileFields;
    focusedField?: ProfileField;
}

/** Returns a function that gives a field its form binding, its label, its initial focus and the target of its return key. */
export function createFieldBinder<Values extends FieldValues, Output>(
    form: UseFormReturn<Values, unknown, Output>,
    focusedField?: ProfileField
) {
    return (name: FieldPath<Values> & ProfileField, nextName?: FieldPath<Values>) => ({
        control: form.control,
        name,
        label: PROFILE_FIELDS[name].label,
        autoFocus: name === focusedField,
        ...(nextName && createNextKeyProps(() => form.setFocus(nextName))),
    });
}
