import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Figure } from '@/components/common/Figure';
import { Row } from '@/components/common/Row';
import type { ProfileFields } from '@/domain/profile/fields';
import { formatFullName } from '@/domain/profile/format';
import { describePlayer, listCardFigures } from '@/domain/profile/summaries';
import { useAppTheme } from '@/styles/theme';
import { radius } from '@/styles/tokens';

const MAX_HEADLINE_LENGTH = 18;

interface PlayerCardProps {
    profile: ProfileFields;
}

export function PlayerCard({ profile }: PlayerCardProps) {
    const { colors } = useAppTheme();
    const fullName = formatFullName(profile);
    const initials = [profile.firstName, profile.lastName].map(([initial]) => initial).join('');
    return (
        <>
            <Row gap="md">
                <View aria-hidden style={[styles.avatar, { backgroundColor: colors.accent }]}>
                    <AppText variant="figure" color="onAccent" allowFontScaling={false}>
                        {initials.toUpperCase()}
                    </AppText>
                </View>
                <View style={styles.identity}>
                    <AppText variant={fullName.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'} numberOfLines={2}>
                        {fullName}
                    </AppText>
                    <AppText variant="caption" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
                        {describePlayer(profile)}
                    </AppText>
                </View>
            </Row>
            <Row>
                {listCardFigures(profile).map((figure) => (
                    <Figure key={figure.label} {...figure} />
                ))}
            </Row>
        </>
    );
}

const styles = StyleSheet.create({
    avatar: { width: 60, height: 60, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
    identity: { flex: 1 },
});
