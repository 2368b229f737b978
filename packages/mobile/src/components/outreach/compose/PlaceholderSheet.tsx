import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import type { MissingItem } from '@/domain/outreach/missingInfo';
import { MAX_TEXT_LENGTH } from '@/domain/validation/limits';

export type ReplacementHandler = (placeholderText: string, replacement: string) => void;

interface PlaceholderSheetProps {
    isVisible: boolean;
    item: MissingItem;
    onReplace: ReplacementHandler;
    /** Offers to use the same text for every remaining school of a batch. */
    onReplaceInBatch?: ReplacementHandler;
    onDismiss: () => void;
}

/** Asks for the text of a placeholder that the profile cannot fill. */
export function PlaceholderSheet({ isVisible, item, onReplace, onReplaceInBatch, onDismiss }: PlaceholderSheetProps) {
    const [text, setText] = useState('');
    const isEmpty = text.trim() === '';

    const submitText = (handler: ReplacementHandler) => {
        if (isEmpty) return;
        onDismiss();
        handler(item.placeholderText, text.trim());
    };

    const footer = (
        <>
            <Button
                label={onReplaceInBatch ? 'Use for this school' : 'Add to message'}
                isDisabled={isEmpty}
                onPress={() => submitText(onReplace)}
            />
            {onReplaceInBatch && (
                <Button
                    label="Use for every school"
                    variant="tonal"
                    isDisabled={isEmpty}
                    onPress={() => submitText(onReplaceInBatch)}
                />
            )}
        </>
    );

    return (
        <Sheet
            isVisible={isVisible}
            title="Fill in the blank"
            subtitle={`Replaces ${item.placeholderText} in your message`}
            footer={footer}
            onDismiss={onDismiss}
        >
            <TextField
                autoFocus
                label={item.label}
                value={text}
                maxLength={MAX_TEXT_LENGTH}
                returnKeyType="done"
                onChangeText={setText}
                onSubmitEditing={() => submitText(onReplace)}
            />
        </Sheet>
    );
}
