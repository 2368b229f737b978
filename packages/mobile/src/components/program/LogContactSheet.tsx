import { zodResolver } from '@hookform/resolvers/zod';
import { useController } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Sheet } from '@/components/common/Sheet';
import { getCoachId, toCoachReference } from '@/domain/coaches';
import { contactLogSchema, type ContactLogValues } from '@/domain/pipeline/formSchemas';
import type { ContactLog } from '@/domain/records';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useCoaches } from '@/hooks/useCoaches';
import { useProgram } from '@/hooks/useProgram';
import { useServices } from '@/hooks/useServices';
import { useSheetForm } from '@/hooks/useSheetForm';
import { useUndoSnackbar } from '@/hooks/useUndoSnackbar';
import { editContact } from '@/state/contacts/contactThunks';
import { selectToday } from '@/state/device/deviceSelectors';
import { rememberProgram } from '@/state/directory/directoryThunks';
import { selectPipelineSchool } from '@/state/pipeline/pipelineSelectors';

import { ContactCoachField } from './ContactCoachField';
import { ContactDateField } from './ContactDateField';
import { ContactTypeField } from './ContactTypeField';
import { useLogContact } from './useLogContact';

const DIRECTION_OPTIONS = [
    { value: 'outbound', label: 'I reached out' },
    { value: 'inbound', label: 'Coach reached out' },
] as const;

export interface LogContactRequest {
    title?: string;
    /** Overrides the defaults of a new log. */
    initialValues?: Partial<ContactLog>;
    editedLog?: ContactLog;
}

interface LogContactSheetProps extends LogContactRequest {
    isVisible: boolean;
    programId: string;
    onDismiss: () => void;
}

function useDefaultValues(programId: string, initialValues: Partial<ContactLog>): ContactLogValues {
    const today = useAppSelector(selectToday);
    const latestLog = useAppSelector((state) => selectPipelineSchool(state, programId)?.latestLog);
    const coaches = useCoaches(programId);
    const defaultCoach = coaches.find((coach) => latestLog && coach.id === getCoachId(latestLog)) ?? coaches[0] ?? null;
    const { staffId, customStaffId, coachName } = { ...toCoachReference(defaultCoach), ...initialValues };
    const { type = 'phone', direction = 'outbound', date = today, notes = '' } = initialValues;
    return { type, direction, date, notes, coach: { staffId, customStaffId, coachName } };
}

export function LogContactSheet({
    isVisible,
    programId,
    title = 'Log contact',
    initialValues = {},
    editedLog,
    onDismiss,
}: LogContactSheetProps) {
    const dispatch = useAppDispatch();
    const showUndo = useUndoSnackbar();
    const logNewContact = useLogContact(programId);
    const { haptics } = useServices();
    const { program } = useProgram(programId);
    const coaches = useCoaches(programId);
    const defaultValues = useDefaultValues(programId, editedLog ?? initialValues);
    const { control, formState, handleSubmit } = useSheetForm({
        isVisible,
        resolver: zodResolver(contactLogSchema),
        defaultValues,
    });
    const { field: typeField } = useController({ control, name: 'type' });
    const { field: directionField } = useController({ control, name: 'direction' });
    const { field: dateField } = useController({ control, name: 'date' });
    const { field: coachField } = useController({ control, name: 'coach' });

    const handleSave = handleSubmit(({ coach, ...values }) => {
        if (editedLog) {
            showUndo('Contact updated', dispatch(editContact(editedLog, { ...values, ...coach })));
        } else {
            if (program) {
                dispatch(rememberProgram(program));
            }
            logNewContact({ ...values, ...coach });
        }
        haptics.playFeedback('success');
        onDismiss();
    });

    return (
        <Sheet
            isVisible={isVisible}
            title={title}
            subtitle={program?.shortName}
            hasUnsavedChanges={formState.isDirty}
            onDismiss={onDismiss}
            footer={<Button label="Save contact" onPress={handleSave} />}
        >
            <ContactTypeField value={typeField.value} onChange={typeField.onChange} />
            <SegmentedControl
                role="radio"
                label="Who reached out"
                options={DIRECTION_OPTIONS}
                value={directionField.value}
                onChange={directionField.onChange}
            />
            <ContactDateField value={dateField.value} onChange={dateField.onChange} />
            <ContactCoachField
                coaches={coaches}
                value={coachField.value}
                error={formState.errors.coach?.coachName?.message}
                onChange={coachField.onChange}
            />
            <FormTextField
                control={control}
                name="notes"
                label="Notes"
                placeholder="What did you talk about?"
                multiline
                minLineCount={2}
            />
        </Sheet>
    );
}
