import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useConfirm } from '@/hooks/useConfirm';
import { useOpenSheetRegistration } from '@/hooks/useOpenSheetRegistration';
import { useAppTheme } from '@/styles/theme';
import { centeredContent, radius, spacing } from '@/styles/tokens';

import { SheetLayout, type SheetContent } from './SheetLayout';

export const SHEET_ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };

export interface SheetProps extends SheetContent {
    isVisible: boolean;
    /** Called when the player closes the sheet. It must set `isVisible` to false. */
    onDismiss: () => void;
    /** Keeps the maximum height instead of fitting the content, for a list that is filtered. */
    isFullHeight?: boolean;
    /** Disables drag-to-close, and asks for confirmation before `onDismiss`. */
    hasUnsavedChanges?: boolean;
}

export function SheetPanel({ isVisible, onDismiss, isFullHeight, hasUnsavedChanges, ...content }: SheetProps) {
    const { colors } = useAppTheme();
    const { confirmDiscard } = useConfirm();
    const sheetRef = useRef<BottomSheet>(null);
    const animatedIndex = useSharedValue(-1);
    const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

    // The library's dynamic sizing measures only the scroll view, so it would leave out the header and the footer.
    const [contentHeight, setContentHeight] = useState(1);
    const topInset = useSafeAreaInsets().top + spacing.sm;
    // The sheet stays shorter than its container, because after a window resize the library ignores a move to position 0.
    const maxHeight = useWindowDimensions().height - topInset - spacing.lg;
    const height = isFullHeight ? maxHeight : Math.min(contentHeight, maxHeight);
    const snapPoints = useMemo(() => [height], [height]);

    const requestDismiss = async () => {
        if (!hasUnsavedChanges || (await confirmDiscard())) {
            onDismiss();
        }
    };
    useAndroidBack(isVisible, requestDismiss);
    useOpenSheetRegistration(isVisible);

    useEffect(() => {
        if (!isVisible) {
            sheetRef.current?.forceClose();
        }
    }, [isVisible]);

    return (
        <View aria-hidden={!isVisible} onAccessibilityEscape={requestDismiss} style={StyleSheet.absoluteFill}>
            <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}>
                <Pressable
                    role="button"
                    aria-label="Dismiss"
                    onPress={requestDismiss}

                    style={StyleSheet.absoluteFill}
                />
            </Animated.View>
            <View style={styles.column}>
                <BottomSheet
                    ref={sheetRef}
                    accessible={false}
                    accessibilityRole={null}
                    accessibilityLabel={null}
                    snapPoints={snapPoints}
                    topInset={topInset}
                    animatedIndex={animatedIndex}
                    animationConfigs={SHEET_ANIMATION}
                    enableDynamicSizing={false}
                    enablePanDownToClose={!hasUnsavedChanges}
                    keyboardBlurBehavior="restore"
                    handleComponent={null}
                    backgroundComponent={null}
                    style={[styles.sheet, { backgroundColor: colors.surface }]}
                    onClose={isVisible ? onDismiss : undefined}
                >
                    <SheetLayout {...content} onHeightChange={setContentHeight} />
                </BottomSheet>
            </View>
            {/* Absorbs taps during the closing animation, so that a double tap cannot submit twice. */}
            {!isVisible && <View collapsable={false} style={StyleSheet.absoluteFill} />}
        </View>
    );
}

const styles = StyleSheet.create({
    column: { ...centeredContent, flex: 1, pointerEvents: 'box-none' },
    sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
});
