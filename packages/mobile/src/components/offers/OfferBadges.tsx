import { Badge } from '@/components/common/Badge';
import { BadgeRow } from '@/components/common/BadgeRow';
import { describeDeadline, isDeadlineUrgent } from '@/domain/offers/deadline';
import type { OfferListing } from '@/domain/offers/listings';
import { OFFER_STATUS_LABELS } from '@/domain/offers/status';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectToday } from '@/state/device/deviceSelectors';
import { selectRejection } from '@/state/records/recordSelectors';

const STATUS_TONES = { accepted: 'success', declined: 'neutral', expired: 'warning' } as const;

interface OfferBadgesProps {
    listing: OfferListing;
}

export function OfferBadges({ listing: { offer, status } }: OfferBadgesProps) {
    const today = useAppSelector(selectToday);
    const isRejected = useAppSelector((state) => selectRejection(state, 'offers', offer.id) !== null);
    return (
        <BadgeRow>
            {status === 'open' ? (
                <Badge
                    label={describeDeadline(offer.deadline, today)}
                    tone={isDeadlineUrgent(offer, today) ? 'error' : 'neutral'}
                />
            ) : (
                <Badge label={OFFER_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
            )}
            {offer.rosterGuarantee && <Badge label="Roster spot" tone="success" />}
            {offer.nil && <Badge label="NIL" tone="success" />}
            {isRejected && <Badge label="Not backed up" tone="error" icon="alert-circle-outline" />}
        </BadgeRow>
    );
}
