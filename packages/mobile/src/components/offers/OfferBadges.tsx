import { Badge } from '@/components/common/Badge';
import { BadgeRow } from '@/components/common/BadgeRow';
import { describeOfferStatus, isDeadlineUrgent } from '@/domain/offers/deadline';
import type { OfferListing } from '@/domain/offers/listings';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectToday } from '@/state/device/deviceSelectors';
import { selectRejection } from '@/state/records/recordSelectors';

const STATUS_TONES = { open: 'neutral', accepted: 'success', declined: 'neutral', expired: 'warning' } as const;

interface OfferBadgesProps {
    listing: OfferListing;
}

export function OfferBadges({ listing: { offer, status } }: OfferBadgesProps) {
    const today = useAppSelector(selectToday);
    const isRejected = useAppSelector((state) => selectRejection(state, 'offers', offer.id) !== null);
    return (
        <BadgeRow>
            <Badge
                label={describeOfferStatus(offer, today)}
                tone={isDeadlineUrgent(offer, today) ? 'error' : STATUS_TONES[status]}
            />
            {offer.rosterGuarantee && <Badge label="Roster spot" tone="success" />}
            {offer.nil && <Badge label="NIL" tone="success" />}
            {isRejected && <Badge label="Needs a fix to sync" tone="error" icon="alert-circle-outline" />}
        </BadgeRow>
    );
}
