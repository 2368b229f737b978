import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import type { MergeToken } from '@/domain/outreach/mergeFields';
import { findEnclosingFragment, insertToken, toggleOptionalPhrase, type TextEdit } from '@/domain/outreach/templateEditing';
import type { TemplateFormValues } from '@/domain/outreach/templateSchema';
import type { TextRange } from '@/domain/outreach/textRanges';

type TextFieldName = 'subject' | 'body';

interface Cursor {
    fieldName: TextFieldName;
    selection: TextRange;
    /** `edit`: the input has yet to move to `selection`. `refusedEdit`: the phrase at `selection` cannot be optional. */
    source: 'input' | 'edit' | 'refusedEdit';
}

/** Tracks the selection in the subject and body inputs, and applies the toolbar's edits at it. */
export function useTemplateCursor(form: UseFormReturn<TemplateFormValues>) {
    const [channel, subject, body] = useWatch({ control: form.control, name: ['channel', 'subject', 'body'] });
    const [lastCursor, setLastCursor] = useState<Cursor | null>(null);

    const endOfBody: Cursor = { fieldName: 'body', selection: { start: body.length, end: body.length }, source: 'input' };
    const cursor = lastCursor && (lastCursor.fieldName === 'body' || channel === 'email') ? lastCursor : endOfBody;
    const text = cursor.fieldName === 'body' ? body : subject;

    const applyEdit = ({ text: editedText, cursorIndex }: TextEdit) => {
        form.setValue(cursor.fieldName, editedText, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
        setLastCursor({ ...cursor, selection: { start: cursorIndex, end: cursorIndex }, source: 'edit' });
    };

    const toggleOptional = () => {
        const edit = toggleOptionalPhrase(text, cursor.selection);
        if (edit) applyEdit(edit);
        else setLastCursor({ ...cursor, source: 'refusedEdit' });
    };

    const getInputProps = (fieldName: TextFieldName): Pick<TextInputProps, 'selection' | 'onSelectionChange'> => ({
        // A selection that stays controlled while the player types makes the caret jump on Android.
        selection: cursor.source === 'edit' && cursor.fieldName === fieldName ? cursor.selection : undefined,
        onSelectionChange: ({ nativeEvent }) => setLastCursor({ fieldName, selection: nativeEvent.selection, source: 'input' }),
    });

    return {
        isInOptionalPhrase: findEnclosingFragment(text, cursor.selection) !== null,
        isOptionalRefused: cursor.source === 'refusedEdit',
        insertField: (token: MergeToken) => applyEdit(insertToken(text, cursor.selection, token)),
        toggleOptional,
        getInputProps,
    };
}
