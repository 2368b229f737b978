import { zodResolver } from '@hookform/resolvers/zod';
import { useFieldArray, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { IconButton } from '@/components/common/IconButton';
import { inputPresets } from '@/components/common/inputPresets';
import { Row } from '@/components/common/Row';
import { SectionHeader } from '@/components/common/SectionHeader';
import { PROFILE_FIELDS } from '@/domain/profile/fields';
import { linksSchema, toProfileFormValues } from '@/domain/profile/formSchemas';
import { MAX_SOCIAL_URL_COUNT } from '@/domain/validation/limits';
import { sizes } from '@/styles/tokens';

import { createFieldBinder, type EditorProps } from './editorProps';
import { EditorScreen } from './EditorScreen';

export function LinksEditor({ profile, focusedField }: EditorProps) {
    const form = useForm({ resolver: zodResolver(linksSchema), defaultValues: toProfileFormValues(profile) });
    const bindField = createFieldBinder(form, focusedField);
    const { fields: rows, append, remove } = useFieldArray({ control: form.control, name: 'socialUrls' });
    return (
        <EditorScreen section="links" form={form}>
            <FormTextField
                {...bindField('videoUrl')}
                placeholder="youtu.be/your-video"
                helperText="Make sure coaches can open it without a login."
                {...inputPresets.url}
            />
            <SectionHeader title={PROFILE_FIELDS.socialUrls.label} />
            {rows.map((row, index) => (
                <Row key={row.id} gap="xs" align="flex-start">
                    <FormTextField
                        control={form.control}
                        name={`socialUrls.${index}.url`}
                        label={`Social link ${index + 1}`}
                        placeholder="x.com/yourname"
                        autoFocus={index === 0 && focusedField === 'socialUrls'}
                        containerStyle={styles.field}
                        {...inputPresets.url}
                    />
                    <View style={styles.removeButton}>
                        <IconButton
                            icon="trash-can-outline"
                            color="muted"
                            label={`Remove social link ${index + 1}`}
                            onPress={() => remove(index)}
                        />
                    </View>
                </Row>
            ))}
            {rows.length < MAX_SOCIAL_URL_COUNT && (
                <Button label="Add a link" icon="plus" variant="tonal" isCompact onPress={() => append({ url: '' })} />
            )}
        </EditorScreen>
    );
}

const styles = StyleSheet.create({
    field: { flex: 1 },
    removeButton: { height: sizes.field, justifyContent: 'center' },
});
