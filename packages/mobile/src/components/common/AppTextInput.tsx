import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useAppTheme } from '@/styles/theme';
import { typography } from '@/styles/tokens';

export interface AppTextInputProps extends TextInputProps {
    ref?: Ref<TextInput>;
}

function SheetTextInput({ value, onChangeText, onFocus, onBlur, ...inputProps }: AppTextInputProps) {
    // The sheet moves with the keyboard only while one of its inputs is registered as the keyboard's target.
    const { animatedKeyboardState } = useBottomSheetInternal();

    // A portal delivers `value` one render after the keystroke. Without a local copy, the input reverts and the caret jumps.
    const [text, setText] = useState(value);
    const [previousValue, setPreviousValue] = useState(value);
    if (value !== previousValue) {
        setPreviousValue(value);
        setText(value);
    }

    return (
        <TextInput
            {...inputProps}
            value={text}
            onChangeText={(nextText) => {
                setText(nextText);
                onChangeText?.(nextText);
            }}
            onFocus={(event) => {
                animatedKeyboardState.set({ ...animatedKeyboardState.get(), target: event.nativeEvent.target });
                onFocus?.(event);
            }}
            onBlur={(event) => {
                const keyboardState = animatedKeyboardState.get();
                if (keyboardState.target === event.nativeEvent.target) {
                    animatedKeyboardState.set({ ...keyboardState, target: undefined });
                }
                onBlur?.(event);
            }}
        />
    );
}

/** A themed, borderless input that works both inside and outside a Sheet. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
    const { colors, colorScheme } = useAppTheme();
    const Input = useBottomSheetInternal(true) ? SheetTextInput : TextInput;
    return (
        <Input
            keyboardAppearance={colorScheme}
            placeholderTextColor={colors.muted}
            cursorColor={colors.primary}
            maxFontSizeMultiplier={2}
            style={[styles.input, { color: colors.text }, style]}
            {...inputProps}
        />
    );
}

const styles = StyleSheet.create({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: typography.body.lineHeight,
        padding: 0,
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
        // The surrounding frame shows the focus state.
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});
