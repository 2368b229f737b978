import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { shallowEqual } from 'react-redux';

import { Badge } from '@/components/common/Badge';
import { BadgeRow } from '@/components/common/BadgeRow';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import type { PipelineSchool } from '@/domain/pipeline/schools';
import { describeLastContact, describeOfferDeadline } from '@/domain/pipeline/schoolText';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectToday } from '@/state/device/deviceSelectors';
import { selectPipelineSchool } from '@/state/pipeline/pipelineSelectors';
import { sizes, spacing } from '@/styles/tokens';

import { PipelineMonogram } from './PipelineMonogram';
import { SchoolFacts } from './SchoolFacts';

interface SchoolCardProps {
    programId: string;
    onOpenMenu: (school: PipelineSchool) => void;
}

/** Selects its own school, so that a change to another school does not re-render it. */
export const SchoolCard = memo(function SchoolCard({ programId, onOpenMenu }: SchoolCardProps) {
    const router = useRouter();
    const today = useAppSelector(selectToday);
    const school = useAppSelector((state) => selectPipelineSchool(state, programId), shallowEqual);

    // The grid unmounts a card one render after its school is removed.
    if (!school) {
        return null;
    }
    const { name, program, hasCoachChange } = school;
    const offerDeadline = describeOfferDeadline(school, today);
    const hasOnlyClosedOffers = school.stage === 'offered' && school.offerCount > 0 && school.openOfferCount === 0;
    const labelParts = [
        name,
        program?.division,
        describeLastContact(school, today),
        offerDeadline,
        hasOnlyClosedOffers && 'No open offer',
        hasCoachChange && 'Coach change',
    ];

    return (
        <Card hasPadding={false}>
            <ListRow
                aria-label={labelParts.filter(Boolean).join(', ')}
                title={name}
                subtitle={<SchoolFacts school={school} today={today} />}
                leading={<PipelineMonogram school={school} />}
                onPress={() => router.push(`/program/${programId}`)}
                onLongPress={() => onOpenMenu(school)}
                actions={
                    <View style={styles.controls}>
                        <IconButton
                            icon="dots-horizontal"
                            color="muted"
                            label={`Options for ${name}`}
                            onPress={() => onOpenMenu(school)}
                        />
                        <Sortable.Handle>
                            <View testID={`drag-handle-${programId}`} style={styles.handle}>
                                <Icon name="drag" size={24} color="muted" />
                            </View>
                        </Sortable.Handle>
                    </View>
                }
            >
                {(offerDeadline !== null || hasOnlyClosedOffers || hasCoachChange) && (
                    <BadgeRow>
                        {offerDeadline !== null && <Badge tone="error" label={offerDeadline} />}
                        {hasOnlyClosedOffers && <Badge label="No open offer" />}
                        {hasCoachChange && <Badge tone="warning" icon="flag" label="Coach change" />}
                    </BadgeRow>
                )}
            </ListRow>
        </Card>
    );
});

const styles = StyleSheet.create({
    controls: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.sm, marginRight: -spacing.md },
    handle: { width: sizes.touchTarget, height: 64, alignItems: 'center', justifyContent: 'center' },
});
