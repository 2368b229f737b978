import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { ListGroupItem } from '@/components/common/ListGroupItem';
import { SchoolMonogram } from '@/components/common/SchoolMonogram';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TextLink } from '@/components/common/TextLink';
import { listSchoolPresets } from '@/domain/outreach/schoolPresets';
import type { PipelineSchool } from '@/domain/pipeline/schools';
import { STAGE_LABELS } from '@/domain/pipeline/stages';
import { joinFacts } from '@/domain/text';
import { spacing } from '@/styles/tokens';

interface BatchSchoolListProps {
    /** Scrolls with the rows. */
    header: ReactNode;
    schools: readonly PipelineSchool[];
    selectedIds: readonly string[];
    onChange: (programIds: readonly string[]) => void;
}

export function BatchSchoolList({ header, schools, selectedIds, onChange }: BatchSchoolListProps) {
    const isSelected = (programId: string) => selectedIds.includes(programId);
    const toggleSchool = (programId: string) =>
        onChange(isSelected(programId) ? selectedIds.filter((id) => id !== programId) : [...selectedIds, programId]);

    const listHeader = (
        <View style={styles.header}>
            {header}
            <SectionHeader
                title="Schools"
                action={selectedIds.length > 0 && <TextLink label="Clear" onPress={() => onChange([])} />}
            />
            <ChipRow isScrollable>
                {listSchoolPresets(schools).map(({ label, programIds }) => (
                    <Chip
                        key={label}
                        role="radio"
                        label={`${label} (${programIds.length})`}
                        isSelected={programIds.length === selectedIds.length && programIds.every(isSelected)}
                        onPress={() => onChange(programIds)}
                    />
                ))}
            </ChipRow>
        </View>
    );

    return (
        <FlashList
            data={schools}
            keyExtractor={(school) => school.programId}
            ListHeaderComponent={listHeader}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            renderItem={({ item: { programId, name, program, stage }, index }) => (
                <ListGroupItem isFirst={index === 0} isLast={index === schools.length - 1}>
                    <ChoiceRow
                        role="checkbox"
                        title={name}
                        subtitle={joinFacts([program?.division, STAGE_LABELS[stage]])}
                        leading={<SchoolMonogram program={program ?? { id: programId, shortName: name }} />}
                        isSelected={isSelected(programId)}
                        onPress={() => toggleSchool(programId)}
                    />
                </ListGroupItem>
            )}
        />
    );
}

const styles = StyleSheet.create({
    content: { padding: spacing.lg },
    header: { gap: spacing.md, paddingBottom: spacing.md },
});
