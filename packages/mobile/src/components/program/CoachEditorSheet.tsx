import { zodResolver } from '@hookform/resolvers/zod';

import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { createNextKeyProps, inputPresets } from '@/components/common/inputPresets';
import { Sheet } from '@/components/common/Sheet';
import { RejectionNotice } from '@/components/sync/RejectionNotice';
import { convertCustomStaffMember, type Coach } from '@/domain/coaches';
import { customCoachSchema } from '@/domain/pipeline/formSchemas';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useSheetForm } from '@/hooks/useSheetForm';
import { saveEdits, saveRecord } from '@/state/records/recordThunks';

interface CoachEditorSheetProps {
    isVisible: boolean;
    programId: string;
    /** A custom coach is edited. A directory coach fills in the form, and is saved as a private copy. */
    coach?: Coach | null;
    onSaved?: (coach: Coach) => void;
    /** Also called before `onSaved`. */
    onDismiss: () => void;
}

export function CoachEditorSheet({ isVisible, programId, coach, onSaved, onDismiss }: CoachEditorSheetProps) {
    const dispatch = useAppDispatch();
    const { createUuid, haptics } = useServices();
    const editedId = coach?.source === 'custom' ? coach.id : null;
    const { name = '', title = '', email = '', phone = '', social = '' } = coach ?? {};
    const defaultValues = { name, title, email, phone, social };
    const { control, formState, handleSubmit, setFocus } = useSheetForm({
        isVisible,
        resolver: zodResolver(customCoachSchema),
        defaultValues,
    });

    const handleSave = handleSubmit((values) => {
        const member = { ...values, id: editedId ?? createUuid(), programId };
        const openedMember = { ...member, ...defaultValues };
        dispatch(editedId ? saveEdits('customStaffMembers', openedMember, values) : saveRecord('customStaffMembers', member));
        haptics.playFeedback('success');
        onDismiss();
        onSaved?.(convertCustomStaffMember(member));
    });

    // Autofill would suggest the player's own details.
    const fieldProps = { control, autoComplete: 'off' } as const;
    const optionalFieldProps = { ...fieldProps, placeholder: 'Optional' };

    return (
        <Sheet
            isVisible={isVisible}
            title={editedId ? 'Edit coach' : 'Add a coach'}
            subtitle="Only you see the coaches you add."
            hasUnsavedChanges={formState.isDirty}
            onDismiss={onDismiss}
            footer={<Button label="Save coach" onPress={handleSave} />}
        >
            {editedId && <RejectionNotice type="customStaffMembers" id={editedId} />}
            <FormTextField
                name="name"
                label="Name"
                {...fieldProps}
                {...inputPresets.name}
                {...createNextKeyProps(() => setFocus('title'))}
            />
            <FormTextField
                name="title"
                label="Title"
                {...optionalFieldProps}
                {...inputPresets.name}
                {...createNextKeyProps(() => setFocus('email'))}
            />
            <FormTextField
                name="email"
                label="Email"
                {...optionalFieldProps}
                {...inputPresets.email}
                {...createNextKeyProps(() => setFocus('phone'))}
            />
            <FormTextField
                name="phone"
                label="Phone"
                {...optionalFieldProps}
                {...inputPresets.phone}
                {...createNextKeyProps(() => setFocus('social'))}
            />
            <FormTextField
                name="social"
                label="X handle or profile link"
                {...optionalFieldProps}
                {...inputPresets.email}
                returnKeyType="done"
                onSubmitEditing={() => handleSave()}
            />
        </Sheet>
    );
}
