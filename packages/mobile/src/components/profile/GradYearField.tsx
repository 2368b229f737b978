import type { FieldValues } from 'react-hook-form';

import { FormChipGroup } from '@/components/common/FormChipGroup';
import type { FormFieldBinding } from '@/components/common/formField';
import { getGradYearLabel, listGradYearChoices, type PlayerMode } from '@/domain/profile/choices';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectToday } from '@/state/device/deviceSelectors';

interface GradYearFieldProps<Values extends FieldValues, Output> extends FormFieldBinding<Values, Output> {
    mode: PlayerMode;
    storedYear: number | null;
}

export function GradYearField<Values extends FieldValues, Output>({
    mode,
    storedYear,
    ...binding
}: GradYearFieldProps<Values, Output>) {
    const today = useAppSelector(selectToday);
    const options = listGradYearChoices(today, storedYear).map((year) => ({ value: year, label: String(year) }));
    return <FormChipGroup {...binding} label={getGradYearLabel(mode)} options={options} />;
}
