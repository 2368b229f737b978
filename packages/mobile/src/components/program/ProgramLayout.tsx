import { useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ThemeScope } from '@/components/common/ThemeScope';
import { useAppTheme } from '@/styles/theme';
import { centeredContent, spacing } from '@/styles/tokens';

import { ScrollToViewContext } from './ScrollTarget';

/** The scroll offset at which the school's name has left the screen. */
const TITLE_SCROLL_OFFSET = 48;
const KEYBOARD_CLEARANCE = 56;

interface ProgramLayoutProps {
    /** Shown in the title bar once `header` has scrolled away. */
    title: string;
    menu: ReactNode;
    header: ReactNode;
    children: ReactNode;
}

/** Unlike Screen, this scrolls the header with the content: pinned, it would fill half of a small phone. */
export function ProgramLayout({ title, menu, header, children }: ProgramLayoutProps) {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
    const contentRef = useRef<View>(null);
    const [isTitleVisible, setIsTitleVisible] = useState(false);

    const scrollToView = useCallback((view: View) => {
        if (contentRef.current) {
            view.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y: y - spacing.md, animated: false }));
        }
    }, []);

    return (
        <View style={[styles.screen, { backgroundColor: colors.background }]}>
            <View style={[styles.overscrollBackground, { backgroundColor: colors.header }]} />
            <ScreenHeader navigation="back" title={isTitleVisible ? title : undefined} actions={menu} />
            <KeyboardAwareScrollView
                ref={scrollRef}
                bottomOffset={KEYBOARD_CLEARANCE}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.grow}
                onScroll={(event) => setIsTitleVisible(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)}
            >
                <View ref={contentRef} collapsable={false} style={[styles.grow, { backgroundColor: colors.background }]}>
                    <ThemeScope scope="header">
                        <View style={{ backgroundColor: colors.header }}>
                            <View style={styles.header}>{header}</View>
                        </View>
                    </ThemeScope>
                    <View style={[styles.body, { paddingBottom: insets.bottom + spacing.lg }]}>
                        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
                    </View>
                </View>
            </KeyboardAwareScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    overscrollBackground: { position: 'absolute', top: 0, left: 0, right: 0, height: '50%' },
    grow: { flexGrow: 1 },
    header: { ...centeredContent, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
    body: { ...centeredContent, flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
