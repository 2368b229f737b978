import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import type { MergeToken } from '@/domain/outreach/mergeFields';
import { findEnclosingFragment, insertToken, toggleOptionalPhrase, type TextEdit } from '@/domain/outreach/templateEditing';
import type { TemplateFormValues } from '@/domain/outreach/templateSchema';
import type { TextRange } from '@/domain/outreach/textRanges';

type TextFieldName = 'subject' | 'body';

interface FieldSelection {
    range: TextRange;
    /** True from a toolbar edit until the input reports its next selection. */
    isControlled: boolean;
}

/** Tracks the selection in the subject and body inputs, and applies the toolbar's edits to the one that was focused last. */
export function useTemplateCursor(form: UseFormReturn<TemplateFormValues>) {
    const [channel, subject, body] = useWatch({ control: form.control, name: ['channel', 'subject', 'body'] });
    const [lastFocusedField, setLastFocusedField] = useState<TextFieldName>('body');
    const [selections, setSelections] = useState<Partial<Record<TextFieldName, FieldSelection>>>({});
    const [hasSelectionError, setHasSelectionError] = useState(false);

    const activeField = channel === 'email' ? lastFocusedField : 'body';
    const text = activeField === 'body' ? body : subject;
    const range = selections[activeField]?.range ?? { start: text.length, end: text.length };

    const updateSelection = (fieldName: TextFieldName, selection: FieldSelection) => {
        setSelections((previous) => ({ ...previous, [fieldName]: selection }));
        setHasSelectionError(false);
    };

    const applyEdit = ({ text: editedText, cursorIndex }: TextEdit) => {
        form.setValue(activeField, editedText, { shouldDirty: true, shouldValidate: true });
        updateSelection(activeField, { range: { start: cursorIndex, end: cursorIndex }, isControlled: true });
    };

    const toggleOptional = () => {
        const edit = toggleOptionalPhrase(text, range);
        if (edit) applyEdit(edit);
        else setHasSelectionError(true);
    };

    const getInputProps = (fieldName: TextFieldName): Pick<TextInputProps, 'selection' | 'onSelectionChange' | 'onFocus'> => ({
        // A selection that stays controlled lags behind typing, and moves the caret back.
        selection: selections[fieldName]?.isControlled ? selections[fieldName].range : undefined,
        onSelectionChange: ({ nativeEvent }) => updateSelection(fieldName, { range: nativeEvent.selection, isControlled: false }),
        onFocus: () => setLastFocusedField(fieldName),
    });

    return {
        isInOptionalPhrase: findEnclosingFragment(text, range) !== null,
        hasSelectionError,
        insertField: (token: MergeToken) => applyEdit(insertToken(text, range, token)),
        toggleOptional,
        getInputProps,
    };
}
