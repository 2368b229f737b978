import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { getProfileChecklist } from '@/domain/profile/checklist';
import { getProfileFieldPath, PROFILE_FIELDS, type ProfileFields } from '@/domain/profile/fields';
import { formatCount } from '@/domain/text';

const MAX_COLLAPSED_CHIP_COUNT = 5;

interface ChecklistCardProps {
    profile: ProfileFields;
}

export function ChecklistCard({ profile }: ChecklistCardProps) {
    const router = useRouter();
    const [isExpanded, setIsExpanded] = useState(false);
    const { missingFields, progress } = getProfileChecklist(profile);
    const visibleFields =
        isExpanded || missingFields.length <= MAX_COLLAPSED_CHIP_COUNT
            ? missingFields
            : missingFields.slice(0, MAX_COLLAPSED_CHIP_COUNT - 1);
    const hiddenFieldCount = missingFields.length - visibleFields.length;

    if (missingFields.length === 0) {
        return (
            <Notice
                tone="success"
                title="Ready for coaches"
                message="You have what they ask for first. Update your numbers as they improve."
            />
        );
    }
    return (
        <Card>
            <Row>
                <AppText role="heading" variant="heading" style={styles.title}>
                    {formatCount(missingFields.length, 'detail')} coaches will ask for
                </AppText>
                <AppText variant="captionStrong" color="muted">
                    {Math.round(progress * 100)}%
                </AppText>
            </Row>
            <ProgressBar label="Profile completeness" progress={progress} />
            <ChipRow>
                {visibleFields.map((field) => (
                    <Chip
                        key={field}
                        icon="plus"
                        label={PROFILE_FIELDS[field].label}
                        aria-label={`Add ${PROFILE_FIELDS[field].label}`}
                        onPress={() => router.push(getProfileFieldPath(field))}
                    />
                ))}
                {hiddenFieldCount > 0 && (
                    <Chip
                        label={`${hiddenFieldCount} more`}
                        color="link"
                        trailingIcon="chevron-down"
                        onPress={() => setIsExpanded(true)}
                    />
                )}
            </ChipRow>
        </Card>
    );
}

const styles = StyleSheet.create({
    title: { flex: 1 },
});
