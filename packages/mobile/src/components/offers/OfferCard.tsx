import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { PipelineMonogram } from '@/components/pipeline/PipelineMonogram';
import { formatUsd } from '@/domain/money';
import { formatNetCost } from '@/domain/offers/amounts';
import { describeOfferStatus } from '@/domain/offers/deadline';
import type { OfferListing } from '@/domain/offers/listings';
import { SCHOLARSHIP_TYPE_LABELS } from '@/domain/offers/scholarshipTypes';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectToday } from '@/state/device/deviceSelectors';
import { radius, sizes, spacing } from '@/styles/tokens';

import { OfferBadges } from './OfferBadges';
import { OfferFigures } from './OfferFigures';

interface OfferCardProps {
    listing: OfferListing;
    isSelected?: boolean;
    /** Adds the checkbox that selects the offer for Compare. */
    onToggleSelection?: () => void;
}

export function OfferCard({ listing, isSelected = false, onToggleSelection }: OfferCardProps) {
    const router = useRouter();
    const today = useAppSelector(selectToday);
    const { offer, school } = listing;
    const typeLabel = SCHOLARSHIP_TYPE_LABELS[offer.scholarshipType];
    const description = `${school.name} offer, ${typeLabel}, ${formatUsd(offer.amountPerYearUsd)} per year`;
    const cardLabel = `${description}, net cost ${formatNetCost(offer)}, ${describeOfferStatus(offer, today)}`;
    return (
        <View>
            <Card aria-label={cardLabel} isSelected={isSelected} onPress={() => router.push(`/offer/${offer.id}`)}>
                <Row gap="md" style={styles.heading}>
                    <PipelineMonogram school={school} />
                    <View style={styles.names}>
                        <AppText variant="heading">{school.name}</AppText>
                        <AppText variant="caption" color="muted">
                            {typeLabel}
                        </AppText>
                    </View>
                </Row>
                <OfferFigures offer={offer} />
                <OfferBadges listing={listing} />
            </Card>
            {onToggleSelection && (
                <Touchable
                    role="checkbox"
                    aria-checked={isSelected}
                    aria-label={`Compare ${description}`}
                    onPress={onToggleSelection}
                    style={styles.checkbox}
                >
                    <Icon
                        name={isSelected ? 'check-circle' : 'circle-outline'}
                        size={28}
                        color={isSelected ? 'primary' : 'muted'}
                    />
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { paddingRight: spacing.xxl },
    names: { flex: 1 },
    checkbox: {
        position: 'absolute',
        top: spacing.sm,
        right: 0,
        width: sizes.field,
        height: sizes.field,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
    },
});
