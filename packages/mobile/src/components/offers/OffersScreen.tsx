import { useRouter } from 'expo-router';
import { useState } from 'react';

import { AlertBell } from '@/components/alerts/AlertBell';
import { EmptyState } from '@/components/common/EmptyState';
import { FloatingButton } from '@/components/common/FloatingButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TextLink } from '@/components/common/TextLink';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '@/domain/comparison/comparison';
import { OFFER_STATUSES, type OfferStatus } from '@/domain/offers/status';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { selectOfferListings } from '@/state/offers/offerSelectors';

import { OfferCard } from './OfferCard';
import { OfferStatusFilter } from './OfferStatusFilter';
import { useOfferSelection } from './useOfferSelection';

const EMPTY_STATUS_TEXT: Record<OfferStatus, { title: string; message: string }> = {
    open: { title: 'No open offers', message: 'An offer stays here until you answer it or its deadline passes.' },
    accepted: { title: 'No accepted offer', message: 'When you commit, the offer you take shows here.' },
    declined: { title: 'No declined offers', message: 'Offers you turn down are kept here.' },
    expired: { title: 'No expired offers', message: 'An open offer moves here the day after its deadline.' },
};

export function OffersScreen() {
    const router = useRouter();
    const listings = useAppSelector(selectOfferListings);
    const { isRefreshing, refresh } = useSyncRefresh();
    const { selectedIds, toggleListing, setSelection } = useOfferSelection(listings);
    const [chosenStatus, setChosenStatus] = useState<OfferStatus>();

    const status =
        chosenStatus ?? OFFER_STATUSES.find((candidate) => listings.some((listing) => listing.status === candidate)) ?? 'open';
    const visibleListings = listings.filter((listing) => listing.status === status);
    const handleAdd = () => {
        setChosenStatus(undefined);
        router.push('/offer/new');
    };
    const handleCompare = () => {
        setSelection([]);
        router.push({ pathname: '/compare', params: { offerIds: selectedIds.join(',') } });
    };
    const addAction = { label: 'Add offer', icon: 'plus', onPress: handleAdd } as const;

    if (listings.length === 0) {
        return (
            <Screen
                header={<ScreenHeader title="Offers" actions={<AlertBell />} />}
                isRefreshing={isRefreshing}
                onRefresh={refresh}
            >
                <SyncBanner />
                <EmptyState
                    title="No offers yet"
                    message="Record each offer as it comes, then see what every school would really cost."
                    action={addAction}
                />
            </Screen>
        );
    }

    const canSelect = listings.length >= MIN_COMPARED_COUNT;
    const canCompare = selectedIds.length >= MIN_COMPARED_COUNT;
    const canSelectAll = visibleListings.length >= MIN_COMPARED_COUNT && visibleListings.length <= MAX_COMPARED_COUNT;
    const compareButton = (
        <FloatingButton
            position="center"
            icon="compare-horizontal"
            label={canCompare ? `Compare ${selectedIds.length} offers` : 'Select one more'}
            isDisabled={!canCompare}
            onPress={handleCompare}
        />
    );
    const selectionLink =
        selectedIds.length > 0 ? (
            <TextLink label="Clear" onPress={() => setSelection([])} />
        ) : (
            canSelectAll && <TextLink label="Select all" onPress={() => setSelection(visibleListings)} />
        );

    return (
        <Screen
            header={
                <ScreenHeader title="Offers" actions={<AlertBell />}>
                    <OfferStatusFilter listings={listings} value={status} onChange={setChosenStatus} />
                </ScreenHeader>
            }
            floatingButton={canSelect && selectedIds.length > 0 ? compareButton : <FloatingButton {...addAction} />}
            isRefreshing={isRefreshing}
            onRefresh={refresh}
        >
            <SyncBanner />
            {visibleListings.length === 0 && <EmptyState icon="file-sign" {...EMPTY_STATUS_TEXT[status]} />}
            {visibleListings.length > 0 && canSelect && (
                <SectionHeader title={`Select ${MIN_COMPARED_COUNT}–${MAX_COMPARED_COUNT} to compare`} action={selectionLink} />
            )}
            {visibleListings.map((listing) => (
                <OfferCard
                    key={listing.offer.id}
                    listing={listing}
                    isSelected={selectedIds.includes(listing.offer.id)}
                    onToggleSelection={canSelect ? () => toggleListing(listing) : undefined}
                />
            ))}
        </Screen>
    );
}
