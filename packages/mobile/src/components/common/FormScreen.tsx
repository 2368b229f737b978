import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@/styles/theme';
import { centeredContent, spacing } from '@/styles/tokens';

import { StickyFooter } from './StickyFooter';

/** Space under the caret for the field's border and its error text. */
const FIELD_CLEARANCE = 48;

interface FormScreenProps {
    header: ReactNode;
    /** Pinned under the form, and above the keyboard while it is open. */
    footer?: ReactNode;
    children: ReactNode;
}

export function FormScreen({ header, footer, children }: FormScreenProps) {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const [footerHeight, setFooterHeight] = useState(0);
    return (
        <View style={[styles.screen, { backgroundColor: colors.background }]}>
            {header}
            <KeyboardAwareScrollView
                bottomOffset={footerHeight + FIELD_CLEARANCE}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, !footer && { paddingBottom: insets.bottom + spacing.lg }]}
            >
                {children}
            </KeyboardAwareScrollView>
            <KeyboardStickyView
                offset={{ opened: insets.bottom }}
                onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
                {Boolean(footer) && <StickyFooter>{footer}</StickyFooter>}
            </KeyboardStickyView>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { ...centeredContent, flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
