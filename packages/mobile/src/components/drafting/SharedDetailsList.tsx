import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListGroup } from '@/components/common/ListGroup';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { SectionHeader } from '@/components/common/SectionHeader';
import { listSharedFacts, type SharedDetails } from '@/domain/drafting/sharedProfile';
import { sizes, spacing } from '@/styles/tokens';

interface SharedDetailsListProps {
    details: SharedDetails;
}

export function SharedDetailsList({ details }: SharedDetailsListProps) {
    return (
        <>
            <AppText>To write a draft, part of your profile goes to an AI model on Leadoff’s server.</AppText>
            <Notice
                tone="success"
                icon="shield-check-outline"
                title="Never shared"
                message="Phone numbers, email addresses, your notes, your offers and your other schools."
            />
            <SectionHeader title="Shared for this draft" />
            <ListGroup>
                {listSharedFacts(details).map(({ label, value }) => (
                    <Row key={label} accessible gap="md" align="flex-start" style={styles.row}>
                        <AppText variant="caption" color="muted" style={styles.label}>
                            {label}
                        </AppText>
                        <AppText variant="captionStrong" align="right" style={styles.value}>
                            {value}
                        </AppText>
                    </Row>
                ))}
            </ListGroup>
        </>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: sizes.cardPadding, paddingVertical: spacing.sm },
    label: { maxWidth: '50%' },
    value: { flex: 1 },
});
