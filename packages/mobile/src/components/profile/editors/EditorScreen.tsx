import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { FormScreen } from '@/components/common/FormScreen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { PROFILE_SECTION_TITLES, type ProfileFields, type ProfileSection } from '@/domain/profile/fields';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';
import { useServices } from '@/hooks/useServices';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { selectProfile } from '@/state/records/recordSelectors';
import { saveEdits } from '@/state/records/recordThunks';

interface EditorScreenProps<Values extends FieldValues, Output> {
    section: ProfileSection;
    form: UseFormReturn<Values, unknown, Output>;
    children: ReactNode;
}

export function EditorScreen<Values extends FieldValues, Output extends Partial<ProfileFields>>({
    section,
    form,
    children,
}: EditorScreenProps<Values, Output>) {
    const dispatch = useAppDispatch();
    const goBack = useGoBack();
    const { haptics } = useServices();
    const [openedProfile] = useState(useAppSelector(selectProfile));
    const { isDirty } = useFormState({ control: form.control });
    const { allowLeaving } = useUnsavedChangesGuard(isDirty);

    const handleSave = form.handleSubmit((fields) => {
        // Writing an unchanged form could overwrite a newer edit from another device.
        if (isDirty && openedProfile) {
            dispatch(saveEdits('profiles', openedProfile, fields));
            haptics.playFeedback('success');
        }
        allowLeaving();
        goBack();
    });

    return (
        <FormScreen
            header={<ScreenHeader title={PROFILE_SECTION_TITLES[section]} navigation="back" />}
            footer={<Button label="Save" onPress={handleSave} />}
        >
            {children}
        </FormScreen>
    );
}
