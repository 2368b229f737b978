import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { FormScreen } from '@/components/common/FormScreen';
import { FormTextField } from '@/components/common/FormTextField';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { RejectionNotice } from '@/components/sync/RejectionNotice';
import { CHANNEL_OPTIONS } from '@/domain/outreach/message';
import { templateSchema, type TemplateFormValues } from '@/domain/outreach/templateSchema';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';
import { useServices } from '@/hooks/useServices';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { trackEvent } from '@/state/analytics/analyticsThunks';
import { saveEdits, saveRecord } from '@/state/records/recordThunks';
import { radius, spacing } from '@/styles/tokens';

import { MessagePreview } from '../MessagePreview';
import { ReadinessBadge } from './ReadinessBadge';
import { TemplateToolbar } from './TemplateToolbar';
import { useTemplateCursor } from './useTemplateCursor';
import { useTemplatePreview } from './useTemplatePreview';

interface TemplateFormProps {
    /** Omitted for a new template. */
    templateId?: string;
    defaultValues: TemplateFormValues;
}

export function TemplateForm({ templateId, defaultValues }: TemplateFormProps) {
    const dispatch = useAppDispatch();
    const goBack = useGoBack();
    const showSnackbar = useSnackbar();
    const { haptics } = useServices();
    const form = useForm<TemplateFormValues>({ resolver: zodResolver(templateSchema), defaultValues });
    const { control } = form;
    const { isDirty } = form.formState;
    const { allowLeaving } = useUnsavedChangesGuard(isDirty);
    const [channel, subject, body] = useWatch({ control, name: ['channel', 'subject', 'body'] });
    const preview = useTemplatePreview({ channel, subject, body });
    const cursor = useTemplateCursor(form);

    const handleSave = form.handleSubmit((values) => {
        // Writing an unchanged form could overwrite a newer edit from another device.
        if (isDirty || !templateId) {
            dispatch(
                templateId ? saveEdits('templates', { ...defaultValues, id: templateId }, values) : saveRecord('templates', values)
            );
            dispatch(trackEvent('template_saved'));
            haptics.playFeedback('success');
            showSnackbar('Template saved');
        }
        allowLeaving();
        goBack();
    });

    const saveButton = (
        <Button isCompact label="Save" aria-label="Save template" variant="accent" onPress={handleSave} style={styles.saveButton} />
    );

    return (
        <FormScreen
            header={<ScreenHeader title={templateId ? 'Edit template' : 'New template'} navigation="close" actions={saveButton} />}
            footer={<TemplateToolbar cursor={cursor} />}
        >
            {templateId !== undefined && <RejectionNotice type="templates" id={templateId} />}
            <FormTextField control={control} name="name" label="Template name" placeholder="Summer schedule" returnKeyType="done" />
            <SegmentedControl
                role="radio"
                label="Channel"
                options={CHANNEL_OPTIONS}
                value={channel}
                onChange={(value) => form.setValue('channel', value, { shouldDirty: true })}
            />
            {channel === 'email' && (
                <FormTextField
                    control={control}
                    name="subject"
                    label="Subject"
                    returnKeyType="done"
                    {...cursor.getInputProps('subject')}
                />
            )}
            <FormTextField
                multiline
                control={control}
                name="body"
                label="Message"
                helperText="An optional phrase, shown in [[ ]], is left out when a field in it is blank."
                minLineCount={6}
                scrollEnabled={false}
                {...cursor.getInputProps('body')}
            />
            <SectionHeader title="Preview with an example coach" action={<ReadinessBadge missingItems={preview.missingItems} />} />
            <MessagePreview message={preview.message} />
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    saveButton: { marginRight: 10, paddingHorizontal: spacing.xl, borderRadius: radius.pill },
});
