import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import type { PipelineSchool } from '@/domain/pipeline/schools';
import { formatTeamName } from '@/domain/pipeline/schoolText';
import { formatFullName, formatPositions } from '@/domain/profile/format';
import { formatProgramFacts } from '@/domain/programs';
import type { Profile } from '@/domain/records';
import { joinFacts } from '@/domain/text';
import { getMonogramColors } from '@/styles/monogramColors';
import { useAppTheme } from '@/styles/theme';
import { radius } from '@/styles/tokens';

// The field is drawn around home plate at (130, 200).
const OUTFIELD_PATH = 'M130 200 10 80A170 170 0 0 1 250 80Z';
const INFIELD_PATH = 'M130 200 62 132A78 78 0 0 1 198 132Z';
const BASE_PATH = 'M130 200 158 172 130 144 102 172Z';
const BASES_PATH = 'M158 166l6 6-6 6-6-6ZM130 138l6 6-6 6-6-6ZM102 166l6 6-6 6-6-6Z';

interface CommitmentCardProps {
    school: PipelineSchool;
    profile: Profile | null;
}

export function CommitmentCard({ school, profile }: CommitmentCardProps) {
    const { programId, name, program } = school;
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
            <Svg aria-hidden width={186} height={222} strokeLinejoin="round" style={styles.field}>
                <Path d={OUTFIELD_PATH} fill={colors.header} fillOpacity={0.16} />
                <Path d={INFIELD_PATH} fill={colors.header} fillOpacity={0.16} />
                <Path d={BASE_PATH} stroke={colors.accent} strokeWidth={4} fill={foreground} fillOpacity={0.14} />
                <Path d={BASES_PATH} fill={foreground} />
                <Circle cx={130} cy={200} r={8} fill={colors.accent} stroke={foreground} strokeWidth={2.5} />
            </Svg>
            <AppText variant="hero" style={textStyle}>
                Committed.
            </AppText>
            <AppText variant="title" style={textStyle}>
                {formatTeamName(school)}
            </AppText>
            {program && (
                <AppText variant="caption" style={textStyle}>
                    {formatProgramFacts(program)}
                </AppText>
            )}
            {profile && (
                <AppText variant="overline" style={[styles.player, textStyle]}>
                    {joinFacts([formatFullName(profile), formatPositions(profile.positions)])}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { padding: 20, borderWidth: 1, borderRadius: radius.sheet, overflow: 'hidden' },
    field: { position: 'absolute', right: 0, bottom: 0 },
    player: { marginTop: 48, marginRight: 80 },
});
