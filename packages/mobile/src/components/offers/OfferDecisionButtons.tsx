import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import type { OfferListing } from '@/domain/offers/listings';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useConfirm } from '@/hooks/useConfirm';
import { useUndoSnackbar } from '@/hooks/useUndoSnackbar';
import { selectOfferListings } from '@/state/offers/offerSelectors';
import { declineOffer, reopenOffer } from '@/state/offers/offerThunks';

import { useCommitFlow } from './useCommitFlow';

interface OfferDecisionButtonsProps {
    listing: OfferListing;
}

export function OfferDecisionButtons({ listing: { offer, school, status } }: OfferDecisionButtonsProps) {
    const dispatch = useAppDispatch();
    const { choose } = useConfirm();
    const showUndo = useUndoSnackbar();
    const { confirmCommitment, withdrawCommitment } = useCommitFlow();
    const hasOtherOpenOffer = useAppSelector(selectOfferListings).some(
        (other) => other.status === 'open' && other.offer.programId === offer.programId && other.offer.id !== offer.id
    );

    const chooseDeclineScope = () =>
        choose({
            title: `Are you done with ${school.name}?`,
            message: 'You can move the school to Declined too, or keep it in play for a better offer.',
            choices: [
                { value: 'school', label: 'Decline offer and school' },
                { value: 'offer', label: 'Decline only this offer' },
            ],
        });

    const handleDecline = async () => {
        const scope = school.stage === 'offered' && !hasOtherOpenOffer ? await chooseDeclineScope() : 'offer';
        if (scope) {
            showUndo('Offer declined', dispatch(declineOffer(offer, { isSchoolDeclined: scope === 'school' })));
        }
    };

    if (status === 'accepted') {
        return <Button label="End commitment" variant="tonal" onPress={() => withdrawCommitment(school.programId, 'offered')} />;
    }
    if (status === 'declined') {
        return (
            <Button label="Reopen offer" variant="tonal" onPress={() => showUndo('Offer reopened', dispatch(reopenOffer(offer)))} />
        );
    }
    return (
        <Row align="stretch">
            <Button label="Decline" variant="tonal" onPress={handleDecline} />
            <Button label="Accept and commit" onPress={() => confirmCommitment(school.programId, offer.id)} style={styles.accept} />
        </Row>
    );
}

const styles = StyleSheet.create({
    accept: { flex: 1 },
});
