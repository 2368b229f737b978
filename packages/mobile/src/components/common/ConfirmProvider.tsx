import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { ConfirmContext, type ChoiceOptions } from '@/hooks/useConfirm';
import { radius, spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { Button } from './Button';

const MAX_DIALOG_WIDTH = 400;

interface ConfirmProviderProps {
    /** A change cancels the open dialog, whose text and action belong to the previous account. */
    accountId?: string | null;
    children: ReactNode;
}

export function ConfirmProvider({ accountId, children }: ConfirmProviderProps) {
    const [options, setOptions] = useState<ChoiceOptions>({ title: '', choices: [] });
    const [isVisible, setIsVisible] = useState(false);
    const resolveRef = useRef<(choiceIndex: number | null) => void>(null);

    // Percentages fail on iOS, where Paper splits the dialog's style between two nested views.
    const { width, height } = useWindowDimensions();
    const dialogSize = { width: Math.min(width - 2 * spacing.xl, MAX_DIALOG_WIDTH), maxHeight: height * 0.8 };

    const showDialog = useCallback((nextOptions: ChoiceOptions) => {
        // A dialog that is still open counts as cancelled.
        resolveRef.current?.(null);
        Keyboard.dismiss();
        setOptions(nextOptions);
        setIsVisible(true);
        return new Promise<number | null>((resolve) => {
            resolveRef.current = resolve;
        });
    }, []);

    const closeDialog = (choiceIndex: number | null) => {
        setIsVisible(false);
        resolveRef.current?.(choiceIndex);
    };

    const cancelDialog = useEffectEvent(() => closeDialog(null));
    useEffect(() => () => cancelDialog(), [accountId]);

    return (
        <ConfirmContext value={showDialog}>
            <View aria-hidden={isVisible} collapsable={false} style={styles.app}>
                {children}
            </View>
            <View aria-hidden={!isVisible} style={[StyleSheet.absoluteFill, styles.overlay]}>
                <Dialog visible={isVisible} onDismiss={() => closeDialog(null)} style={[styles.dialog, dialogSize]}>
                    <ScrollView
                        role="alertdialog"
                        aria-label={options.title}
                        style={styles.scrollView}
                        contentContainerStyle={styles.content}
                    >
                        <AppText role="heading" variant="title">
                            {options.title}
                        </AppText>
                        {Boolean(options.message) && <AppText color="muted">{options.message}</AppText>}
                        <View style={styles.buttons}>
                            {options.choices.map(({ value, label, variant }, index) => (
                                <Button
                                    key={value}
                                    label={label}
                                    variant={variant ?? (index === 0 ? 'primary' : 'tonal')}
                                    onPress={() => closeDialog(index)}
                                />
                            ))}
                            {options.cancelLabel !== null && (
                                <Button label={options.cancelLabel ?? 'Cancel'} variant="text" onPress={() => closeDialog(null)} />
                            )}
                        </View>
                    </ScrollView>
                </Dialog>
            </View>
        </ConfirmContext>
    );
}

const styles = StyleSheet.create({
    app: { flex: 1 },
    overlay: { pointerEvents: 'box-none' },
    dialog: { alignSelf: 'center', marginHorizontal: 0, borderRadius: radius.sheet },
    // Dialog gives its first child a top margin.
    scrollView: { marginTop: 0 },
    content: { gap: spacing.sm, padding: spacing.xl },
    buttons: { gap: spacing.sm, marginTop: spacing.md },
});
