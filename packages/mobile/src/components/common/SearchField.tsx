import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_TEXT_LENGTH } from '@/domain/validation/limits';
import { themes, useAppTheme } from '@/styles/theme';
import { radius, sizes, spacing } from '@/styles/tokens';

import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ThemeScope } from './ThemeScope';

interface SearchFieldProps {
    /** The accessible name. */
    label: string;
    placeholder: string;
    value: string;
    onChangeText: (value: string) => void;
    /** An IconButton at the end of the field. */
    action?: ReactNode;
}

export function SearchField({ label, action, ...inputProps }: SearchFieldProps) {
    const { colors } = themes[useAppTheme().colorScheme].content;
    return (
        <ThemeScope scope="content">
            <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }]}>
                <Icon name="magnify" color="muted" />
                <AppTextInput
                    aria-label={label}
                    autoCapitalize="none"
                    autoCorrect={false}
                    maxLength={MAX_TEXT_LENGTH}
                    returnKeyType="search"
                    style={styles.input}
                    {...inputProps}
                />
                {inputProps.value !== '' && (
                    <IconButton icon="close" label="Clear search" color="muted" onPress={() => inputProps.onChangeText('')} />
                )}
                {action}
            </View>
        </ThemeScope>
    );
}

const styles = StyleSheet.create({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: 13,
        paddingRight: 2,
        borderWidth: 1,
        borderRadius: radius.input,
    },
    input: { minHeight: sizes.button - 2, marginLeft: spacing.sm },
});
