import { useEffectEvent, useLayoutEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Resolver } from 'react-hook-form';

interface SheetFormOptions<Input extends FieldValues, Output> {
    isVisible: boolean;
    resolver: Resolver<Input, unknown, Output>;
    defaultValues: DefaultValues<Input>;
}

/** A form that resets to the current `defaultValues` each time its sheet opens. */
export function useSheetForm<Input extends FieldValues, Output>({
    isVisible,
    resolver,
    defaultValues,
}: SheetFormOptions<Input, Output>) {
    const form = useForm<Input, unknown, Output>({ resolver, defaultValues });
    const resetForm = useEffectEvent(() => form.reset(defaultValues));

    useLayoutEffect(() => {
        if (isVisible) {
            resetForm();
        }
    }, [isVisible]);

    return form;
}
