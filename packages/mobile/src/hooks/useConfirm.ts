import { createContext, useContext, useMemo } from 'react';

interface DialogText {
    title: string;
    message?: string;
    /** Null hides the cancel button. The backdrop and Android Back still cancel. */
    cancelLabel?: string | null;
}

export interface ChoiceOptions<Value extends string = string> extends DialogText {
    /** Without a `variant`, the first choice is `primary` and the others are `tonal`. */
    choices: readonly { value: Value; label: string; variant?: 'primary' | 'tonal' | 'danger' }[];
}

interface ConfirmOptions extends DialogText {
    confirmLabel: string;
    isDestructive?: boolean;
}

/** Shows the dialog and resolves with the index of the pressed choice, or null on cancel. */
export const ConfirmContext = createContext<((options: ChoiceOptions) => Promise<number | null>) | null>(null);

export function useConfirm() {
    const showDialog = useContext(ConfirmContext);
    if (!showDialog) {
        throw new Error('useConfirm requires a UiProviders ancestor');
    }

    return useMemo(() => {
        const choose = async <Value extends string>(options: ChoiceOptions<Value>): Promise<Value | null> => {
            const index = await showDialog(options);
            return index === null ? null : (options.choices[index]?.value ?? null);
        };
        const confirm = async ({ confirmLabel, isDestructive, ...text }: ConfirmOptions): Promise<boolean> => {
            const variant = isDestructive ? 'danger' : 'primary';
            return (await choose({ ...text, choices: [{ value: 'confirm', label: confirmLabel, variant }] })) !== null;
        };
        const confirmDiscard = () =>
            confirm({
                title: 'Discard your changes?',
                message: 'What you entered isn’t saved yet.',
                confirmLabel: 'Discard',
                cancelLabel: 'Keep editing',
                isDestructive: true,
            });
        return { confirm, choose, confirmDiscard };
    }, [showDialog]);
}
