import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type TextInput, type ViewStyle } from 'react-native';

import { getFieldFrameStyle } from '@/styles/fieldFrame';
import { useAppTheme } from '@/styles/theme';
import { sizes, spacing, typography } from '@/styles/tokens';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { Row } from './Row';

export interface TextFieldProps extends AppTextInputProps, FieldMessageProps {
    label: string;
    prefix?: string;
    suffix?: string;
    /** The height of an empty `multiline` field, in lines. */
    minLineCount?: number;
    containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
    label,
    error,
    helperText,
    prefix,
    suffix,
    minLineCount = 3,
    containerStyle,
    style,
    ref,
    onFocus,
    onBlur,
    ...inputProps
}: TextFieldProps) {
    const { colors } = useAppTheme();
    const [isFocused, setIsFocused] = useState(false);
    const inputRef = useRef<TextInput>(null);
    useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

    return (
        <View style={containerStyle}>
            <Pressable
                accessible={false}
                tabIndex={-1}
                onPress={() => inputRef.current?.focus()}
                style={[getFieldFrameStyle(colors, { hasError: Boolean(error), isFocused }), styles.frame]}
            >
                <AppText aria-hidden variant="small" color={error ? 'error' : 'muted'}>
                    {label}
                </AppText>
                <Row gap="xs">
                    {Boolean(prefix) && <AppText color="muted">{prefix}</AppText>}
                    <AppTextInput
                        ref={inputRef}
                        aria-label={label}
                        accessibilityHint={error ?? helperText}
                        style={[
                            inputProps.multiline && [styles.multiline, { minHeight: minLineCount * typography.body.lineHeight }],
                            style,
                        ]}
                        onFocus={(event) => {
                            setIsFocused(true);
                            onFocus?.(event);
                        }}
                        onBlur={(event) => {
                            setIsFocused(false);
                            onBlur?.(event);
                        }}
                        {...inputProps}
                    />
                    {Boolean(suffix) && <AppText color="muted">{suffix}</AppText>}
                </Row>
            </Pressable>
            <FieldMessage error={error} helperText={helperText} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { gap: 2, paddingHorizontal: sizes.cardPadding, paddingVertical: spacing.sm },
    multiline: { lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
});
