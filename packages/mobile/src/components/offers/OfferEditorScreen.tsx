import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { FormDateField } from '@/components/common/FormDateField';
import { FormScreen } from '@/components/common/FormScreen';
import { FormSelectField } from '@/components/common/FormSelectField';
import { FormSwitchRow } from '@/components/common/FormSwitchRow';
import { FormTextField } from '@/components/common/FormTextField';
import { inputPresets } from '@/components/common/inputPresets';
import { ListGroup } from '@/components/common/ListGroup';
import { Notice } from '@/components/common/Notice';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SectionHeader } from '@/components/common/SectionHeader';
import { RejectionNotice } from '@/components/sync/RejectionNotice';
import { formatUsd } from '@/domain/money';
import { createOfferFormValues, offerFormSchema, type OfferTerms } from '@/domain/offers/offerForm';
import { isAthleticAidAtD3, SCHOLARSHIP_TYPE_LABELS, SCHOLARSHIP_TYPES } from '@/domain/offers/scholarshipTypes';
import type { Offer } from '@/domain/records';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useConfirm } from '@/hooks/useConfirm';
import { useGoBack } from '@/hooks/useGoBack';
import { useProgram } from '@/hooks/useProgram';
import { useServices } from '@/hooks/useServices';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { rememberProgram } from '@/state/directory/directoryThunks';
import { addOffer, editOffer } from '@/state/offers/offerThunks';

import { OfferAmountFields } from './OfferAmountFields';
import type { OfferForm } from './offerFormType';
import { OfferSchoolField } from './OfferSchoolField';

const SCHOLARSHIP_TYPE_OPTIONS = SCHOLARSHIP_TYPES.map((value) => ({ value, label: SCHOLARSHIP_TYPE_LABELS[value] }));

interface OfferEditorScreenProps {
    /** The offer to edit. Without one, the editor adds an offer. */
    offer?: Offer;
    initialProgramId?: string;
}

export function OfferEditorScreen({ offer, initialProgramId }: OfferEditorScreenProps) {
    const dispatch = useAppDispatch();
    const goBack = useGoBack();
    const showSnackbar = useSnackbar();
    const { confirm } = useConfirm();
    const { haptics } = useServices();
    const form: OfferForm = useForm({
        resolver: zodResolver(offerFormSchema),
        defaultValues: createOfferFormValues(offer, initialProgramId),
    });
    const { control, formState } = form;
    const [programId, scholarshipType, hasNil] = useWatch({ control, name: ['programId', 'scholarshipType', 'nil'] });
    const { program } = useProgram(programId || null);
    const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
    const [isSaved, setIsSaved] = useState(false);

    const confirmFigures = async ({ amountPerYearUsd, costOfAttendanceUsd }: OfferTerms) => {
        if (!costOfAttendanceUsd || amountPerYearUsd <= costOfAttendanceUsd) {
            return true;
        }
        return confirm({
            title: 'More aid than cost?',
            message: `${formatUsd(amountPerYearUsd)} is more than the cost of ${formatUsd(costOfAttendanceUsd)}. Check that both figures are for one year.`,
            confirmLabel: 'Save anyway',
            cancelLabel: 'Check the figures',
        });
    };

    const handleSave = form.handleSubmit(async (terms) => {
        if (!(await confirmFigures(terms))) {
            return;
        }
        if (program) {
            dispatch(rememberProgram(program));
        }
        dispatch(offer ? editOffer(offer, terms) : addOffer(terms));
        setIsSaved(true);
        haptics.playFeedback('success');
        showSnackbar('Offer saved');
        allowLeaving();
        goBack();
    });

    return (
        <FormScreen
            header={<ScreenHeader title={offer ? `Edit ${program?.shortName ?? 'the'} offer` : 'Add offer'} navigation="close" />}
            footer={<Button label="Save offer" isLoading={formState.isSubmitting || isSaved} onPress={handleSave} />}
        >
            {offer ? <RejectionNotice type="offers" id={offer.id} /> : <OfferSchoolField form={form} program={program} />}
            <FormSelectField control={control} name="scholarshipType" label="Scholarship type" options={SCHOLARSHIP_TYPE_OPTIONS} />
            {isAthleticAidAtD3(scholarshipType, program?.division) && (
                <Notice
                    tone="warning"
                    message="D3 schools award no athletic scholarships. Ask whether this is academic or need-based aid."
                />
            )}
            <SectionHeader title="Money" />
            <OfferAmountFields form={form} program={program} />
            <SectionHeader title="Terms" />
            <FormDateField control={control} name="deadline" label="Deadline" placeholder="No deadline" />
            <FormTextField control={control} name="guaranteedYears" label="Years guaranteed" {...inputPresets.integer} />
            <ListGroup>
                <FormSwitchRow control={control} name="rosterGuarantee" title="Roster spot guaranteed" />
                <FormSwitchRow control={control} name="isWritten" title="In writing" />
                <FormSwitchRow
                    control={control}
                    name="nil"
                    title="NIL opportunity"
                    subtitle="Pay for your name, image and likeness"
                />
            </ListGroup>
            {(hasNil || formState.errors.nilNotes) && (
                <FormTextField control={control} name="nilNotes" label="NIL details" multiline />
            )}
            <FormTextField control={control} name="notes" label="Notes" multiline />
        </FormScreen>
    );
}
