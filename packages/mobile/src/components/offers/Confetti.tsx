import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { useAppTheme } from '@/styles/theme';

const PIECE_COUNT = 32;
const FALL_ANIMATION = { duration: 1800, easing: Easing.out(Easing.cubic) };
const COVERED_HEIGHT_FRACTION = 0.27;

// Multiples of these two steps, modulo 1, spread points evenly over a square without forming a grid.
const X_STEP = 0.7549;
const Y_STEP = 0.5698;

interface ConfettiPieceProps {
    index: number;
    progress: SharedValue<number>;
}

function ConfettiPiece({ index, progress }: ConfettiPieceProps) {
    const { stageColors } = useAppTheme();
    const { width, height } = useWindowDimensions();
    const pieceColors = [
        stageColors.offered,
        stageColors.committed,
        stageColors.contacted,
        stageColors.inConversation,
        stageColors.visited,
    ];
    const fallDistance = ((index * Y_STEP) % 1) * height * COVERED_HEIGHT_FRACTION;
    const animatedStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: progress.get() * fallDistance }, { rotate: `${progress.get() * (360 + index * 47)}deg` }],
    }));
    const appearance = { left: ((index * X_STEP) % 1) * width, backgroundColor: pieceColors[index % pieceColors.length] };
    return <Animated.View style={[styles.piece, appearance, animatedStyle]} />;
}

/** Falls once and comes to rest. With Reduce Motion, Reanimated shows only the end state. */
export function Confetti() {
    const progress = useSharedValue(0);
    useEffect(() => progress.set(withTiming(1, FALL_ANIMATION)), [progress]);
    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
            {Array.from({ length: PIECE_COUNT }, (_, index) => (
                <ConfettiPiece key={index} index={index} progress={progress} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { overflow: 'hidden', pointerEvents: 'none' },
    piece: { position: 'absolute', top: -16, width: 6, height: 13, borderRadius: 2, opacity: 0.85 },
});
