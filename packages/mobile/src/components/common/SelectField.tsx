import { useState } from 'react';

import { OptionSheet, type SelectOption } from './OptionSheet';
import { PickerField, type PickerFieldAppearance } from './PickerField';

export interface SelectFieldProps<Value> extends PickerFieldAppearance {
    options: readonly SelectOption<Value>[];
    value: Value | null;
    /** Opens the list of options on mount. */
    autoFocus?: boolean;
    onChange: (value: Value) => void;
    onClear?: () => void;
}

export function SelectField<Value>({ options, value, autoFocus = false, onChange, ...fieldProps }: SelectFieldProps<Value>) {
    const [isOpen, setIsOpen] = useState(autoFocus);
    const selectedOption = options.find((option) => option.value === value);
    return (
        <>
            <PickerField {...fieldProps} valueText={selectedOption?.label} onPress={() => setIsOpen(true)} />
            <OptionSheet
                isVisible={isOpen}
                title={fieldProps.label}
                options={options}
                value={value}
                onSelect={onChange}
                onDismiss={() => setIsOpen(false)}
            />
        </>
    );
}
