import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormTextField } from '@/components/common/FormTextField';
import { inputPresets } from '@/components/common/inputPresets';
import { Notice } from '@/components/common/Notice';
import { SectionHeader } from '@/components/common/SectionHeader';
import { coachesSchema, toProfileFormValues } from '@/domain/profile/formSchemas';

import { createFieldBinder, type EditorProps } from './editorProps';
import { EditorScreen } from './EditorScreen';

export function CoachesEditor({ profile, focusedField }: EditorProps) {
    const form = useForm({ resolver: zodResolver(coachesSchema), defaultValues: toProfileFormValues(profile) });
    const bindField = createFieldBinder(form, focusedField);
    return (
        <EditorScreen section="coaches" form={form}>
            <Notice message="College coaches call your references. Ask your coaches before you share their details." />
            <SectionHeader title="High school" />
            <FormTextField {...bindField('hsCoachName', 'hsCoachPhone')} {...inputPresets.name} />
            <FormTextField {...bindField('hsCoachPhone')} {...inputPresets.phone} />
            <FormTextField {...bindField('hsCoachEmail', 'travelTeam')} {...inputPresets.email} />
            <SectionHeader title="Travel ball" />
            <FormTextField {...bindField('travelTeam', 'travelCoachName')} {...inputPresets.name} />
            <FormTextField {...bindField('travelCoachName', 'travelCoachPhone')} {...inputPresets.name} />
            <FormTextField {...bindField('travelCoachPhone')} {...inputPresets.phone} />
            <FormTextField {...bindField('travelCoachEmail')} {...inputPresets.email} />
        </EditorScreen>
    );
}
