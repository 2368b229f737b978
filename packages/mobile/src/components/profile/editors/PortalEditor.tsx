import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { portalSchema, toProfileFormValues } from '@/domain/profile/formSchemas';

import type { EditorProps } from './editorProps';
import { EditorScreen } from './EditorScreen';
import { PortalFields } from './PortalFields';

export function PortalEditor({ profile, focusedField }: EditorProps) {
    const form = useForm({ resolver: zodResolver(portalSchema), defaultValues: toProfileFormValues(profile) });
    return (
        <EditorScreen section="portal" form={form}>
            <PortalFields form={form} focusedField={focusedField} />
        </EditorScreen>
    );
}
