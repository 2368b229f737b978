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
import { CONTACT_ICONS } from '@/components/program/contactIcons';
import { describeLastContact, describeOfferDeadline } from '@/domain/pipeline/schoolText';
import type { PipelineSchool } from '@/domain/pipeline/schools';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectToday } from '@/state/device/deviceSelectors';
import { selectPipelineSchool } from '@/state/pipeline/pipelineSelectors';
import { sizes, spacing } from '@/styles/tokens';

import { PipelineMonogram } from './PipelineMonogram';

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
    const { name, program, latestLog, hasCoachChange } = school;
    const lastContact = describeLastContact(school, today);
    const offerDeadline = describeOfferDeadline(school, today);

    return (
        <Card hasPadding={false}>
            <ListRow
                aria-label={[name, program?.division, lastContact, offerDeadline, hasCoachChange && 'Coach change']
                    .filter(Boolean)
                    .join(', ')}
                title={name}
                subtitle={
                    <>
                        {program && `${program.division} · `}
                        {latestLog && <Icon name={CONTACT_ICONS[latestLog.type]} size={13} color="muted" />}
                        {latestLog && ' '}
                        {lastContact}
                    </>
                }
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
                {(offerDeadline !== null || hasCoachChange) && (
                    <BadgeRow>
                        {offerDeadline !== null && <Badge tone="error" label={offerDeadline} />}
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
