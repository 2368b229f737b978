import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { StageDiamond } from '@/components/common/StageDiamond';
import { ThemeScope } from '@/components/common/ThemeScope';
import { PipelineMonogram } from '@/components/pipeline/PipelineMonogram';
import { formatTeamName } from '@/domain/pipeline/schoolText';
import { formatProgramFacts } from '@/domain/programs';
import { useAppSelector } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';
import { selectPipelineSchool } from '@/state/pipeline/pipelineSelectors';
import { useAppTheme } from '@/styles/theme';
import { centeredContent, spacing } from '@/styles/tokens';

import { Confetti } from './Confetti';
import { ThankCoachesButton } from './ThankCoachesButton';

const DIAMOND_HEIGHT_FRACTION = 0.18;
const SNACKBAR_CLEARANCE = 132;

interface CommitmentScreenProps {
    programId: string;
}

export function CommitmentScreen({ programId }: CommitmentScreenProps) {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const diamondSize = useWindowDimensions().height * DIAMOND_HEIGHT_FRACTION;
    const goBack = useGoBack();
    const school = useAppSelector((state) => selectPipelineSchool(state, programId));
    const isCommitted = school?.stage === 'committed';

    // Undo ends the celebration.
    useFocusEffect(
        useCallback(() => {
            if (!isCommitted) {
                goBack();
            }
        }, [isCommitted, goBack])
    );

    const padding = { paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom + SNACKBAR_CLEARANCE };
    return (
        <ThemeScope scope="header">
            <View style={[styles.screen, { backgroundColor: colors.header }]}>
                <Confetti />
                {school && (
                    <ScrollView contentContainerStyle={[styles.content, padding]}>
                        <View style={styles.emblem}>
                            <StageDiamond stage="committed" size={diamondSize} />
                            <View style={styles.monogram}>
                                <PipelineMonogram school={school} size={diamondSize / 3} />
                            </View>
                        </View>
                        <AppText role="heading" variant="hero" color="accent" align="center">
                            Committed.
                        </AppText>
                        <AppText variant="headline" align="center">
                            {formatTeamName(school)}
                        </AppText>
                        {school.program && (
                            <AppText variant="caption" color="muted" align="center">
                                {formatProgramFacts(school.program)}
                            </AppText>
                        )}
                        <AppText align="center" style={styles.advice}>
                            Call your new coach, then thank the others who recruited you.
                        </AppText>
                        <Button label="Done" variant="accent" onPress={goBack} style={styles.button} />
                        <ThankCoachesButton />
                    </ScrollView>
                )}
            </View>
        </ThemeScope>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { ...centeredContent, flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
    emblem: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.sm },
    monogram: { position: 'absolute' },
    advice: { maxWidth: 320, marginVertical: spacing.lg },
    button: { minWidth: 200 },
});
