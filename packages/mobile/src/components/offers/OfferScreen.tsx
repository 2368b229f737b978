import { useRouter } from 'expo-router';
import { useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { PipelineMonogram } from '@/components/pipeline/PipelineMonogram';
import { RejectionNotice } from '@/components/sync/RejectionNotice';
import type { OfferListing } from '@/domain/offers/listings';
import { formatProgramFacts } from '@/domain/programs';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';
import { useUndoSnackbar } from '@/hooks/useUndoSnackbar';
import { selectOfferListing } from '@/state/offers/offerSelectors';
import { deleteRecord } from '@/state/records/recordThunks';

import { MissingOfferScreen } from './MissingOfferScreen';
import { OfferBadges } from './OfferBadges';
import { OfferDecisionButtons } from './OfferDecisionButtons';
import { OfferFigures } from './OfferFigures';
import { OfferTermList } from './OfferTermList';

interface OfferScreenProps {
    offerId: string;
}

export function OfferScreen({ offerId }: OfferScreenProps) {
    const dispatch = useAppDispatch();
    const router = useRouter();
    const goBack = useGoBack();
    const showUndo = useUndoSnackbar();
    // Keeps the content on screen during the back animation that follows a deletion.
    const [deletedListing, setDeletedListing] = useState<OfferListing>();
    const listing = useAppSelector((state) => selectOfferListing(state, offerId)) ?? deletedListing;
    if (!listing) {
        return <MissingOfferScreen />;
    }

    const { offer, school, status } = listing;
    const notes = Object.entries({ 'NIL details': offer.nil ? offer.nilNotes : '', Notes: offer.notes }).filter(
        ([, text]) => text !== ''
    );
    const handleDelete = () => {
        setDeletedListing(listing);
        goBack();
        showUndo('Offer deleted', dispatch(deleteRecord('offers', offerId)));
    };
    const actions = (
        <>
            <IconButton icon="trash-can-outline" label="Delete offer" onPress={handleDelete} />
            <IconButton icon="pencil-outline" label="Edit offer" onPress={() => router.push(`/offer/${offerId}/edit`)} />
        </>
    );

    return (
        <Screen
            header={<ScreenHeader title="Offer" navigation="back" actions={actions} />}
            footer={<OfferDecisionButtons listing={listing} />}
        >
            <RejectionNotice type="offers" id={offerId} />
            {status === 'expired' && (
                <Notice tone="warning" message="The deadline has passed. If the coach gave you more time, edit the deadline." />
            )}
            <ListGroup>
                <ListRow
                    title={school.name}
                    subtitle={school.program && formatProgramFacts(school.program)}
                    leading={<PipelineMonogram school={school} />}
                    hasChevron
                    onPress={() => router.push(`/program/${school.programId}`)}
                />
            </ListGroup>
            <Card>
                <OfferFigures offer={offer} />
                <OfferBadges listing={listing} />
            </Card>
            <OfferTermList offer={offer} />
            {notes.map(([label, text]) => (
                <Card key={label}>
                    <AppText variant="overline" color="muted">
                        {label}
                    </AppText>
                    <AppText selectable>{text}</AppText>
                </Card>
            ))}
            {!offer.isWritten && status !== 'declined' && (
                <Notice message="A verbal offer doesn’t bind the school. Ask for it in writing." />
            )}
        </Screen>
    );
}
