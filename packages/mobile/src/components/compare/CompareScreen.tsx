import { useEffect, useState } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { ListGroup } from '@/components/common/ListGroup';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { buildOfferComparison, buildSchoolComparison, MIN_COMPARED_COUNT } from '@/domain/comparison/comparison';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';
import { useServices } from '@/hooks/useServices';
import { useSnackbar } from '@/hooks/useSnackbar';
import { trackEvent } from '@/state/analytics/analyticsThunks';
import { selectToday } from '@/state/device/deviceSelectors';
import { selectOfferListings } from '@/state/offers/offerSelectors';
import { selectPipelineSchools } from '@/state/pipeline/pipelineSelectors';
import { selectProfile } from '@/state/records/recordSelectors';

import { ComparisonHeader } from './ComparisonHeader';
import { buildComparisonHtml } from './comparisonHtml';
import { ComparisonRowView } from './ComparisonRowView';
import { MissingCostNotice } from './MissingCostNotice';

interface CompareScreenProps {
    offerIds: string[];
    /** Compared instead of offers if not empty. */
    programIds: string[];
}

export function CompareScreen({ offerIds, programIds }: CompareScreenProps) {
    const dispatch = useAppDispatch();
    const goBack = useGoBack();
    const showSnackbar = useSnackbar();
    const { sharing } = useServices();
    const listings = useAppSelector(selectOfferListings);
    const schools = useAppSelector(selectPipelineSchools);
    const context = { profile: useAppSelector(selectProfile), today: useAppSelector(selectToday) };
    const [isSharing, setIsSharing] = useState(false);

    useEffect(() => void dispatch(trackEvent('offers_compared')), [dispatch]);

    const comparison =
        programIds.length > 0
            ? buildSchoolComparison(programIds, { schools, listings }, context)
            : buildOfferComparison(offerIds, listings, context);
    const { columns, rows } = comparison;
    if (columns.length < MIN_COMPARED_COUNT) {
        return (
            <Screen header={<ScreenHeader title="Compare" navigation="back" />}>
                <EmptyState
                    icon="compare-horizontal"
                    title="Nothing to compare"
                    message="Select two to four offers, or two to four schools in your pipeline."
                    action={{ label: 'Go back', onPress: goBack }}
                />
            </Screen>
        );
    }

    const handleShare = async () => {
        setIsSharing(true);
        await sharing
            .sharePdf({ fileName: `leadoff-comparison-${context.today}.pdf`, html: buildComparisonHtml(comparison, context) })
            .catch(() => showSnackbar('Couldn’t share the PDF. Try again.'));
        setIsSharing(false);
    };

    return (
        <Screen
            header={
                <ScreenHeader
                    title="Compare"
                    navigation="back"
                    actions={<IconButton icon="export-variant" label="Share as PDF" isDisabled={isSharing} onPress={handleShare} />}
                >
                    <ComparisonHeader columns={columns} />
                </ScreenHeader>
            }
        >
            <MissingCostNotice columns={columns} />
            <ListGroup role="table" aria-label="Comparison">
                {rows.map((row) => (
                    <ComparisonRowView key={row.label} row={row} columns={columns} />
                ))}
            </ListGroup>
            <Button label="Share with family" icon="file-pdf-box" variant="tonal" isLoading={isSharing} onPress={handleShare} />
        </Screen>
    );
}
