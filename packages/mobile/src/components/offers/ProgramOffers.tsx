import { useRouter } from 'expo-router';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectOfferListings } from '@/state/offers/offerSelectors';

import { OfferCard } from './OfferCard';

interface ProgramOffersProps {
    programId: string;
}

export function ProgramOffers({ programId }: ProgramOffersProps) {
    const router = useRouter();
    const listings = useAppSelector(selectOfferListings).filter(({ offer }) => offer.programId === programId);
    const handleAdd = () => router.push({ pathname: '/offer/new', params: { programId } });

    if (listings.length === 0) {
        return (
            <EmptyState
                icon="file-sign"
                title="No offer yet"
                message="When a coach makes one, record the money, the deadline and what was promised."
                action={{ label: 'Record an offer', onPress: handleAdd }}
            />
        );
    }
    return (
        <>
            {listings.map((listing) => (
                <OfferCard key={listing.offer.id} listing={listing} />
            ))}
            <Button label="Add another offer" icon="plus" variant="tonal" onPress={handleAdd} />
        </>
    );
}
