import { useState } from 'react';

import { GREETING } from '@/domain/outreach/builtInTemplates/sharedText';
import { findTemplate } from '@/domain/outreach/templateCatalog';
import type { TemplateFormValues } from '@/domain/outreach/templateSchema';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectTemplates } from '@/state/records/recordSelectors';

import { MissingRecordScreen } from '../MissingRecordScreen';
import { TemplateForm } from './TemplateForm';

const NEW_TEMPLATE_VALUES: TemplateFormValues = {
    name: '',
    channel: 'email',
    subject: '',
    body: `${GREETING}\n\n\n\nThank you,\n{fullName}`,
};

interface TemplateEditorScreenProps {
    /** The player's own template to edit. Omitted for a new one. */
    templateId?: string;
    /** The template, built in or the player's own, that a new one copies. */
    sourceId?: string;
}

export function TemplateEditorScreen({ templateId, sourceId }: TemplateEditorScreenProps) {
    // Read once, so that a change from another device cannot discard what is being typed.
    const [ownTemplates] = useState(useAppSelector(selectTemplates));
    const template = templateId ? ownTemplates.find(({ id }) => id === templateId) : findTemplate(sourceId, ownTemplates);

    if (template) {
        const { name, channel, subject, body } = template;
        return (
            <TemplateForm
                templateId={templateId}
                defaultValues={{ name: templateId ? name : `${name} copy`, channel, subject, body }}
            />
        );
    }
    if (!templateId) return <TemplateForm defaultValues={NEW_TEMPLATE_VALUES} />;
    return <MissingRecordScreen recordName="Template" />;
}
