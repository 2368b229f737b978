import { Pressable, StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/styles/theme';
import { radius, shadows, sizes, spacing } from '@/styles/tokens';

import { AppText } from './AppText';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value> {
    /** The accessible name of the group. */
    label: string;
    options: readonly { value: Value; label: string }[];
    value: Value;
    onChange: (value: Value) => void;
    /** `tab` when the segments switch views, `radio` when they set a value. */
    role?: 'tab' | 'radio';
}

export function SegmentedControl<Value>({ label, options, value, onChange, role = 'tab' }: SegmentedControlProps<Value>) {
    const { colors } = useAppTheme();
    return (
        <View
            role={role === 'tab' ? 'tablist' : 'radiogroup'}
            aria-label={label}
            style={[styles.track, { backgroundColor: colors.tonal }]}
        >
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Pressable
                        key={String(option.value)}
                        role={role}
                        aria-label={option.label}
                        aria-selected={role === 'tab' ? isSelected : undefined}
                        aria-checked={role === 'radio' ? isSelected : undefined}
                        onPress={() => onChange(option.value)}
                        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
                    >
                        <View style={[styles.segment, isSelected && [shadows.raised, { backgroundColor: colors.surface }]]}>
                            <AppText
                                variant="controlStrong"
                                color={isSelected ? 'text' : 'muted'}
                                align="center"
                                maxFontSizeMultiplier={1.4}
                            >
                                {option.label}
                            </AppText>
                        </View>
                    </Pressable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: radius.input },
    target: { flex: 1, minHeight: sizes.touchTarget, padding: SEGMENT_INSET },
    pressed: { opacity: 0.6 },
    segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radius.input - SEGMENT_INSET },
});
