import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import type { PipelineSchool } from '@/domain/pipeline/schools';
import { formatPositions } from '@/domain/profile/format';
import { formatProgramFacts } from '@/domain/programs';
import type { Profile } from '@/domain/records';
import { joinFacts } from '@/domain/text';
import { getMonogramColors } from '@/styles/monogramColors';
import { useAppTheme } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

const BASE_PATH = 'M110 190 180 120 110 50 40 120Z';
const FIELD_LINES = 'M110 190 250 50M110 190 15 95A100 100 0 0 1 205 95';
const BASES = 'M180 112l8 8-8 8-8-8ZM110 42l8 8-8 8-8-8ZM40 112l8 8-8 8-8-8Z';

interface CommitmentCardProps {
    school: PipelineSchool;
    profile: Profile | null;
}

export function CommitmentCard({ school: { programId, name, program }, profile }: CommitmentCardProps) {
    const { colors } = useAppTheme();
    const { fill, foreground } = getMonogramColors(programId, program?.primaryColor);
    const textStyle = { color: foreground };

    return (
        <View
            accessible
            role="img"
            aria-label={`Committed to ${name}`}
            style={[styles.card, { backgroundColor: fill, borderColor: colors.pressed }]}
        >
            <Svg aria-hidden width={200} height={200} viewBox="0 0 210 210" strokeLinejoin="round" style={styles.field}>
                <Path d={FIELD_LINES} stroke={foreground} strokeOpacity={0.16} strokeWidth={2} fill="none" />
                <Path d={BASE_PATH} stroke={foreground} strokeOpacity={0.2} strokeWidth={4} fill={foreground} fillOpacity={0.06} />
                <Path d={BASES} fill={foreground} fillOpacity={0.24} />
                <Circle cx={110} cy={190} r={9} fill={colors.accent} stroke={foreground} strokeWidth={2.5} />
            </Svg>
            <AppText variant="hero" style={textStyle}>
                Committed.
            </AppText>
            <AppText variant="title" style={textStyle}>
                {`${name} ${program?.nickname ?? ''}`.trim()}
            </AppText>
            {program && (
                <AppText variant="caption" style={textStyle}>
                    {formatProgramFacts(program)}
                </AppText>
            )}
            {profile && (
                <AppText variant="overline" style={[styles.player, textStyle]}>
                    {joinFacts([`${profile.firstName} ${profile.lastName}`, formatPositions(profile.positions)])}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { padding: 20, borderWidth: 1, borderRadius: radius.sheet, overflow: 'hidden' },
    field: { position: 'absolute', right: -spacing.xl, bottom: 0 },
    player: { marginTop: spacing.xxl, marginRight: 72 },
});
