import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';

import { FieldRow } from '@/components/common/FieldRow';
import { FormChipGroup } from '@/components/common/FormChipGroup';
import { FormTextField } from '@/components/common/FormTextField';
import { inputPresets } from '@/components/common/inputPresets';
import { SectionHeader } from '@/components/common/SectionHeader';
import { isPitchingPosition, type Position } from '@/domain/profile/choices';
import { athleticSchema, toProfileFormValues } from '@/domain/profile/formSchemas';

import { createFieldBinder, type EditorProps } from './editorProps';
import { EditorScreen } from './EditorScreen';
import { PositionPicker } from './PositionPicker';

const THROWS_OPTIONS = [
    { value: 'R', label: 'Right' },
    { value: 'L', label: 'Left' },
];
const BATS_OPTIONS = [...THROWS_OPTIONS, { value: 'S', label: 'Switch' }];

export function AthleticEditor({ profile, focusedField }: EditorProps) {
    const form = useForm({ resolver: zodResolver(athleticSchema), defaultValues: toProfileFormValues(profile) });
    const bindField = createFieldBinder(form, focusedField);
    const { control } = form;

    const handlePositionsChange = (positions: Position[]) => {
        form.setValue('positions', positions, { shouldDirty: true });
        const pitchingPosition = positions.find(isPitchingPosition);
        if (pitchingPosition && form.getValues('throws') === null) {
            form.setValue('throws', pitchingPosition === 'LHP' ? 'L' : 'R', { shouldDirty: true });
        }
    };
    return (
        <EditorScreen section="athletic" form={form}>
            <Controller
                control={control}
                name="positions"
                render={({ field }) => <PositionPicker value={field.value} onChange={handlePositionsChange} />}
            />
            <FormChipGroup {...bindField('bats')} options={BATS_OPTIONS} isClearable />
            <FormChipGroup {...bindField('throws')} options={THROWS_OPTIONS} isClearable />
            <SectionHeader title="Height and weight" />
            <FieldRow>
                <FormTextField
                    control={control}
                    name="heightFeet"
                    label="Feet"
                    suffix="ft"
                    autoFocus={focusedField === 'heightIn'}
                    {...inputPresets.integer}
                />
                <FormTextField control={control} name="heightInches" label="Inches" suffix="in" {...inputPresets.integer} />
                <FormTextField {...bindField('weightLb')} suffix="lb" {...inputPresets.integer} />
            </FieldRow>
            <SectionHeader title="Measurables" />
            <FieldRow>
                <FormTextField {...bindField('fastballMph')} suffix="mph" {...inputPresets.integer} />
                <FormTextField {...bindField('exitVelo')} suffix="mph" {...inputPresets.integer} />
            </FieldRow>
            <FieldRow>
                <FormTextField {...bindField('sixtyYard')} suffix="sec" {...inputPresets.decimal} />
                <FormTextField {...bindField('popTime')} suffix="sec" {...inputPresets.decimal} />
            </FieldRow>
        </EditorScreen>
    );
}
