import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FieldRow } from '@/components/common/FieldRow';
import { FormTextField } from '@/components/common/FormTextField';
import { inputPresets } from '@/components/common/inputPresets';
import { SectionHeader } from '@/components/common/SectionHeader';
import { academicSchema, toProfileFormValues } from '@/domain/profile/formSchemas';

import { GradYearField } from '../GradYearField';
import { createFieldBinder, type EditorProps } from './editorProps';
import { EditorScreen } from './EditorScreen';

export function AcademicEditor({ profile, focusedField }: EditorProps) {
    const form = useForm({ resolver: zodResolver(academicSchema), defaultValues: toProfileFormValues(profile) });
    const bindField = createFieldBinder(form, focusedField);
    return (
        <EditorScreen section="academic" form={form}>
            <FormTextField {...bindField('highSchool', 'intendedMajor')} {...inputPresets.name} />
            <FormTextField {...bindField('intendedMajor', 'gpa')} />
            <GradYearField control={form.control} name="gradYear" mode={profile.mode} storedYear={profile.gradYear} />
            <SectionHeader title="Grades and tests" />
            <FormTextField
                {...bindField('gpa')}
                helperText="As it appears on your transcript, up to 5.0."
                {...inputPresets.decimal}
            />
            <FieldRow>
                <FormTextField {...bindField('satScore')} {...inputPresets.integer} />
                <FormTextField {...bindField('actScore')} {...inputPresets.integer} />
            </FieldRow>
        </EditorScreen>
    );
}
