import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getFieldFrameStyle } from '@/styles/fieldFrame';
import { useAppTheme } from '@/styles/theme';
import { radius, sizes, spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export interface PickerFieldAppearance extends FieldMessageProps {
    label: string;
    placeholder?: string;
    containerStyle?: StyleProp<ViewStyle>;
}

interface PickerFieldProps extends PickerFieldAppearance {
    valueText: string | null | undefined;
    icon?: IconName;
    onPress: () => void;
    /** Adds a clear button while the field has a value. */
    onClear?: () => void;
}

/** A field that shows a value and opens a picker when pressed. */
export function PickerField({
    label,
    valueText,
    placeholder = 'Choose',
    icon = 'chevron-right',
    error,
    helperText,
    containerStyle,
    onPress,
    onClear,
}: PickerFieldProps) {
    const { colors } = useAppTheme();
    const isClearable = onClear !== undefined && Boolean(valueText);
    return (
        <View style={containerStyle}>
            <View style={[getFieldFrameStyle(colors, { hasError: Boolean(error) }), styles.frame]}>
                <Touchable
                    aria-label={`${label}: ${valueText || placeholder}`}
                    accessibilityHint={error ?? helperText}
                    onPress={onPress}
                    style={styles.target}
                >
                    <View style={styles.text}>
                        <AppText variant="small" color={error ? 'error' : 'muted'}>
                            {label}
                        </AppText>
                        <AppText color={valueText ? 'text' : 'muted'} numberOfLines={2}>
                            {valueText || placeholder}
                        </AppText>
                    </View>
                    {!isClearable && <Icon name={icon} color="muted" />}
                </Touchable>
                {isClearable && <IconButton icon="close" label={`Clear ${label}`} color="muted" onPress={onClear} />}
            </View>
            <FieldMessage error={error} helperText={helperText} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { flexDirection: 'row', alignItems: 'center' },
    target: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: sizes.cardPadding,
        paddingVertical: spacing.sm,
        borderRadius: radius.input,
    },
    text: { flex: 1, gap: 2 },
});
