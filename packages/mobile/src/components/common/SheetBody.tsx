import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';

import { spacing } from '@/styles/tokens';

interface SheetBodyProps {
    onHeightChange: (contentHeight: number) => void;
    children: ReactNode;
}

export function SheetBody({ onHeightChange, children }: SheetBodyProps) {
    const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
    const contentRef = useRef<View>(null);
    const viewportHeightRef = useRef(0);

    // The keyboard shrinks the viewport of a tall sheet, and the library does not scroll the focused input back into it.
    const revealFocusedInput = () => {
        if (!Keyboard.isVisible() || !contentRef.current) {
            return;
        }
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
            scrollRef.current?.scrollTo({ y: Math.max(0, top + height + spacing.xl - viewportHeightRef.current), animated: false });
        });
    };
    const handleViewportLayout = (event: LayoutChangeEvent) => {
        viewportHeightRef.current = event.nativeEvent.layout.height;
        revealFocusedInput();
    };
    const handleContentLayout = (event: LayoutChangeEvent) => {
        onHeightChange(event.nativeEvent.layout.height);
        revealFocusedInput();
    };

    return (
        <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" onLayout={handleViewportLayout}>
            <View ref={contentRef} collapsable={false} style={styles.content} onLayout={handleContentLayout}>
                {children}
            </View>
        </BottomSheetScrollView>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
