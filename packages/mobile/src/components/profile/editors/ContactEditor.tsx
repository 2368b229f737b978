import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FieldRow } from '@/components/common/FieldRow';
import { FormSelectField } from '@/components/common/FormSelectField';
import { FormTextField } from '@/components/common/FormTextField';
import { inputPresets } from '@/components/common/inputPresets';
import { SectionHeader } from '@/components/common/SectionHeader';
import { contactSchema, toProfileFormValues } from '@/domain/profile/formSchemas';
import { STATE_NAMES } from '@/domain/usStates';

import { createFieldBinder, type EditorProps } from './editorProps';
import { EditorScreen } from './EditorScreen';

const STATE_OPTIONS = Object.entries(STATE_NAMES).map(([value, label]) => ({ value, label }));

export function ContactEditor({ profile, focusedField }: EditorProps) {
    const form = useForm({ resolver: zodResolver(contactSchema), defaultValues: toProfileFormValues(profile) });
    const bindField = createFieldBinder(form, focusedField);
    return (
        <EditorScreen section="contact" form={form}>
            <FieldRow>
                <FormTextField {...bindField('firstName', 'lastName')} autoComplete="given-name" {...inputPresets.name} />
                <FormTextField {...bindField('lastName', 'phone')} autoComplete="family-name" {...inputPresets.name} />
            </FieldRow>
            <SectionHeader title="How coaches reach you" />
            <FormTextField {...bindField('phone')} autoComplete="tel" {...inputPresets.phone} />
            <FormTextField {...bindField('contactEmail', 'city')} autoComplete="email" {...inputPresets.email} />
            <SectionHeader title="Hometown" />
            <FormTextField {...bindField('city')} {...inputPresets.name} />
            <FormSelectField
                {...bindField('state')}
                options={STATE_OPTIONS}
                helperText="Your state decides where you see in-state costs."
                onClear={() => form.setValue('state', '', { shouldDirty: true })}
            />
        </EditorScreen>
    );
}
