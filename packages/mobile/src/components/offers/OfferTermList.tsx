import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListGroup } from '@/components/common/ListGroup';
import { Row } from '@/components/common/Row';
import { formatLongDate } from '@/domain/dates';
import { formatUsd } from '@/domain/money';
import { SCHOLARSHIP_TYPE_LABELS } from '@/domain/offers/scholarshipTypes';
import type { Offer } from '@/domain/records';
import { MISSING_VALUE } from '@/domain/text';
import { sizes, spacing } from '@/styles/tokens';

interface OfferTermListProps {
    offer: Offer;
}

export function OfferTermList({ offer }: OfferTermListProps) {
    const terms = {
        'Scholarship type': SCHOLARSHIP_TYPE_LABELS[offer.scholarshipType],
        'Cost of attendance': offer.costOfAttendanceUsd ? formatUsd(offer.costOfAttendanceUsd) : MISSING_VALUE,
        Deadline: offer.deadline ? formatLongDate(offer.deadline) : 'None',
        'Years guaranteed': offer.guaranteedYears ?? MISSING_VALUE,
        'Roster spot guaranteed': offer.rosterGuarantee ? 'Yes' : 'No',
        'In writing': offer.isWritten ? 'Yes' : 'No',
        'NIL opportunity': offer.nil ? 'Yes' : 'No',
    };
    return (
        <ListGroup>
            {Object.entries(terms).map(([label, value]) => (
                <Row key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.row}>
                    <AppText color="muted" style={styles.label}>
                        {label}
                    </AppText>
                    <AppText variant="bodyStrong" align="right" style={styles.value}>
                        {value}
                    </AppText>
                </Row>
            ))}
        </ListGroup>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: sizes.cardPadding, paddingVertical: spacing.md },
    label: { flexGrow: 1, flexShrink: 1 },
    value: { flexShrink: 1 },
});
