import type { CalendarDate } from '../dates';
import type { Offer } from '../records';

export type OfferStatus = Offer['status'];

export const OFFER_STATUSES: readonly OfferStatus[] = ['open', 'accepted', 'declined', 'expired'];

export const OFFER_STATUS_LABELS: Record<OfferStatus, string> = {
    open: 'Open',
    accepted: 'Accepted',
    declined: 'Declined',
    expired: 'Expired',
};

/** An open offer expires when its deadline day is over. The result is never stored: a stale phone would overwrite a newer edit. */
export function getOfferStatus(offer: Pick<Offer, 'status' | 'deadline'>, today: CalendarDate): OfferStatus {
    return offer.status === 'open' && offer.deadline !== null && offer.deadline < today ? 'expired' : offer.status;
}

export function isOpenOrAccepted(status: OfferStatus): boolean {
    return status === 'open' || status === 'accepted';
}
