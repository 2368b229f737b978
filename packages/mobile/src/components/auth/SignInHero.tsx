import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { ThemeScope } from '@/components/common/ThemeScope';
import { headerPalette } from '@/styles/palettes';
import { centeredContent, spacing } from '@/styles/tokens';

const MIN_LARGE_HEADLINE_WINDOW_HEIGHT = 700;

function FieldLines() {
    return (
        <Svg aria-hidden width={1400} height={704} viewBox="-700 -700 1400 704" style={styles.fieldLines}>
            <G fill="none" stroke={headerPalette.border} strokeWidth={3} opacity={0.6}>
                <Path d="M-700-700 0 0 700-700" />
                <Path d="M-101-101 0-202 101-101" />
                <Path d="M-151-151a159 159 0 0 1 302 0" />
                <Circle cy={-101} r={17} />
            </G>
        </Svg>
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
            <View style={[styles.hero, { paddingTop: insets.top + spacing.xl }]}>
                <View style={styles.field}>
                    <FieldLines />
                </View>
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
    headline: { marginTop: spacing.md },
});
