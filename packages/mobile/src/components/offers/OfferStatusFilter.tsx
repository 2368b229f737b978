import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import type { OfferListing } from '@/domain/offers/listings';
import { OFFER_STATUS_LABELS, OFFER_STATUSES, type OfferStatus } from '@/domain/offers/status';

interface OfferStatusFilterProps {
    listings: OfferListing[];
    value: OfferStatus;
    onChange: (status: OfferStatus) => void;
}

export function OfferStatusFilter({ listings, value, onChange }: OfferStatusFilterProps) {
    return (
        <ChipRow isScrollable isScrolledToEnd={value === OFFER_STATUSES.at(-1)} role="radiogroup" aria-label="Offer status">
            {OFFER_STATUSES.map((status) => {
                const offerCount = listings.filter((listing) => listing.status === status).length;
                const label = offerCount > 0 ? `${OFFER_STATUS_LABELS[status]} ${offerCount}` : OFFER_STATUS_LABELS[status];
                return (
                    <Chip key={status} role="radio" label={label} isSelected={status === value} onPress={() => onChange(status)} />
                );
            })}
        </ChipRow>
    );
}
