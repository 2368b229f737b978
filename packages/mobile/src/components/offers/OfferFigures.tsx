import { Figure } from '@/components/common/Figure';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { formatUsd } from '@/domain/money';
import { calculatePercentCovered, formatNetCost, formatPercentCovered } from '@/domain/offers/amounts';
import type { Offer } from '@/domain/records';

interface OfferFiguresProps {
    offer: Pick<Offer, 'amountPerYearUsd' | 'costOfAttendanceUsd'>;
}

export function OfferFigures({ offer }: OfferFiguresProps) {
    const percent = calculatePercentCovered(offer.amountPerYearUsd, offer.costOfAttendanceUsd);
    return (
        <>
            <Row>
                <Figure label="Per year" value={formatUsd(offer.amountPerYearUsd)} />
                <Figure label="Net cost" value={formatNetCost(offer)} />
                <Figure label="Covered" value={formatPercentCovered(percent)} />
            </Row>
            {percent !== null && <ProgressBar label="Cost covered" progress={percent / 100} color="successBar" />}
        </>
    );
}
