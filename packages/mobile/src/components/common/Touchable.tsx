import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '@/styles/theme';

interface TouchableProps extends AccessibilityProps {
    onPress: () => void;
    onLongPress?: () => void;
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** The base of every control: the button role, with a ripple on Android and a highlight on iOS. */
export function Touchable({ onPress, isDisabled, style, children, ...pressableProps }: TouchableProps) {
    const { colors } = useAppTheme();
    return (
        <TouchableRipple
            role="button"
            // Draws the Android ripple in the foreground, where the border radius clips it.
            borderless
            disabled={isDisabled}
            rippleColor={colors.pressed}
            underlayColor={colors.pressed}
            onPress={() => onPress()}
            style={[styles.clipped, style]}
            {...pressableProps}
        >
            <>{children}</>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    clipped: { overflow: 'hidden' },
});
