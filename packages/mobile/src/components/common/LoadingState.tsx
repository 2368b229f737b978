import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useAppTheme } from '@/styles/theme';
import { radius, sizes, spacing } from '@/styles/tokens';

import { ListGroup } from './ListGroup';
import { Row } from './Row';

const PULSE_DURATION_MS = 800;

interface LoadingStateProps {
    /** The accessible name. */
    label?: string;
    rowCount?: number;
}

function SkeletonRow() {
    const { colors } = useAppTheme();
    const fillStyle = { backgroundColor: colors.tonal };
    return (
        <Row gap="md" style={styles.row}>
            <View style={[styles.tile, fillStyle]} />
            <View style={styles.lines}>
                <View style={[styles.title, fillStyle]} />
                <View style={[styles.subtitle, fillStyle]} />
            </View>
        </Row>
    );
}

export function LoadingState({ label = 'Loading', rowCount = 6 }: LoadingStateProps) {
    const opacity = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        opacity.set(withRepeat(withTiming(0.6, { duration: PULSE_DURATION_MS }), -1, true));
    }, [opacity]);

    return (
        <Animated.View accessible role="progressbar" aria-label={label} aria-busy style={pulseStyle}>
            <ListGroup>
                {Array.from({ length: rowCount }, (_, index) => (
                    <SkeletonRow key={index} />
                ))}
            </ListGroup>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: sizes.cardPadding, paddingVertical: spacing.md },
    tile: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.input },
    lines: { flex: 1, gap: spacing.sm },
    title: { width: '50%', height: 14, borderRadius: radius.pill },
    subtitle: { width: '78%', height: 10, borderRadius: radius.pill },
});
