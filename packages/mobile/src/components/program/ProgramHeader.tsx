import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { SchoolMonogram } from '@/components/common/SchoolMonogram';
import { Tile } from '@/components/common/Tile';
import type { PipelineSchool } from '@/domain/pipeline/schools';
import { formatProgramFacts, type ProgramDetail } from '@/domain/programs';
import { spacing } from '@/styles/tokens';

import { PipelineStatus } from './PipelineStatus';

interface ProgramHeaderProps {
    program: ProgramDetail;
    school: PipelineSchool | undefined;
    onLogContact: () => void;
    onAddOffer: () => void;
}

export function ProgramHeader({ program, school, onLogContact, onAddOffer }: ProgramHeaderProps) {
    const router = useRouter();

    return (
        <View style={styles.header}>
            <Row gap="md">
                <SchoolMonogram program={program} size={60} />
                <View style={styles.name}>
                    <AppText role="heading" variant="headline">
                        {program.shortName}
                    </AppText>
                    <AppText variant="caption" color="muted">
                        {formatProgramFacts(program)}
                    </AppText>
                </View>
            </Row>
            <PipelineStatus program={program} school={school} />
            <Row style={styles.tiles}>
                <Row style={styles.wideTile}>
                    <Tile icon="phone-log-outline" label="Log contact" isSelected={school !== undefined} onPress={onLogContact} />
                </Row>
                <Tile
                    icon="email-edit-outline"
                    label="Write"
                    aria-label="Write to coach"
                    onPress={() => router.push({ pathname: '/compose', params: { programId: program.id } })}
                />
                <Tile icon="file-sign" label="Add offer" onPress={onAddOffer} />
                <Tile icon="chart-box-outline" label="Stats" onPress={() => router.push(`/program/${program.id}/stats`)} />
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.sm },
    name: { flex: 1 },
    tiles: { gap: 6 },
    wideTile: { flex: 1, minWidth: 78, alignSelf: 'stretch' },
});
