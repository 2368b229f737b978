import { useController, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';

import { ChoiceRow } from '@/components/common/ChoiceRow';
import { FieldMessage } from '@/components/common/FieldMessage';
import { FieldRow } from '@/components/common/FieldRow';
import { FormTextField } from '@/components/common/FormTextField';
import { inputPresets } from '@/components/common/inputPresets';
import { ListGroup } from '@/components/common/ListGroup';
import { createFieldBinder } from '@/components/profile/editors/editorProps';
import { GradYearField } from '@/components/profile/GradYearField';
import type { PlayerMode } from '@/domain/profile/choices';
import type { onboardingSchema } from '@/domain/profile/formSchemas';

interface IdentityStepProps {
    form: UseFormReturn<z.input<typeof onboardingSchema>, unknown, z.output<typeof onboardingSchema>>;
    mode: PlayerMode;
}

export function IdentityStep({ form, mode }: IdentityStepProps) {
    const bindField = createFieldBinder(form);
    const { field, fieldState } = useController({ control: form.control, name: 'hasConfirmedAge' });
    return (
        <>
            <FieldRow>
                <FormTextField {...bindField('firstName', 'lastName')} autoComplete="given-name" {...inputPresets.name} />
                <FormTextField {...bindField('lastName')} autoComplete="family-name" {...inputPresets.name} />
            </FieldRow>
            <GradYearField control={form.control} name="gradYear" mode={mode} storedYear={null} />
            <View>
                <ListGroup>
                    <ChoiceRow
                        role="checkbox"
                        title="I’m 13 or older"
                        isSelected={field.value}
                        onPress={() => field.onChange(!field.value)}
                    />
                </ListGroup>
                <FieldMessage error={fieldState.error?.message} />
            </View>
        </>
    );
}
