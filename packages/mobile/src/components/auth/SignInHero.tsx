import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { ThemeScope } from '@/components/common/ThemeScope';
import { headerPalette } from '@/styles/palettes';
import { centeredContent, spacing } from '@/styles/tokens';

const MIN_LARGE_HEADLINE_WINDOW_HEIGHT = 700;
const INFIELD_HEIGHT = 266;
const MIN_FIELD_SCALE = 0.4;

function FieldLines() {
    const [height, setHeight] = useState(0);
    // The drawing is scaled so that the infield fills the free space, and the foul lines run off the screen.
    const scale = height / INFIELD_HEIGHT;
    return (
        <View style={styles.field} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
            {scale >= MIN_FIELD_SCALE && (
                <Svg aria-hidden width={1000 * scale} height={504 * scale} viewBox="-500 -500 1000 504" style={styles.fieldLines}>
                    <G fill="none" stroke={headerPalette.border} strokeWidth={3} opacity={0.6}>
                        <Path d="M-500-500 0 0 500-500" />
                        <Path d="M-101-101 0-202 101-101" />
                        <Path d="M-151-151a159 159 0 0 1 302 0" />
                        <Circle cy={-101} r={17} />
                    </G>
                </Svg>
            )}
        </View>
    );
}

function Wordmark() {
    return (
        <Row gap="md">
            <Svg aria-hidden width={44} height={44} viewBox="0 0 24 24" fill="none" strokeLinecap="round" strokeLinejoin="round">
                <Path d="M12 22 22 12 12 2 2 12Z" stroke={headerPalette.text} strokeWidth={2.2} />
                <Path d="M12 22 22 12" stroke={headerPalette.accent} strokeWidth={2.4} />
            </Svg>
            <AppText variant="largeTitle" style={styles.wordmark}>
                Leadoff
            </AppText>
        </Row>
    );
}

export function SignInHero() {
    const insets = useSafeAreaInsets();
    const headlineVariant = useWindowDimensions().height >= MIN_LARGE_HEADLINE_WINDOW_HEIGHT ? 'hero' : 'largeTitle';
    return (
        <ThemeScope scope="header">
            <View style={[styles.hero, { paddingTop: insets.top + spacing.md }]}>
                <FieldLines />
                <View style={styles.text}>
                    <Wordmark />
                    <AppText role="heading" variant={headlineVariant} style={styles.headline}>
                        Run your own{'\n'}
                        <AppText variant={headlineVariant} color="accent">
                            recruiting.
                        </AppText>
                    </AppText>
                    <AppText color="muted">Find your programs, write to coaches and compare every offer.</AppText>
                </View>
            </View>
        </ThemeScope>
    );
}

const styles = StyleSheet.create({
    hero: { flexGrow: 1, overflow: 'hidden', backgroundColor: headerPalette.header },
    field: { flexGrow: 1, alignItems: 'center' },
    fieldLines: { position: 'absolute', bottom: 0 },
    text: { ...centeredContent, gap: spacing.xs, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
    wordmark: { fontSize: 38, lineHeight: 46 },
    headline: { marginTop: spacing.md, marginBottom: spacing.xs },
});
