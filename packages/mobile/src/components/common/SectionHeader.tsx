import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { Row } from './Row';

interface SectionHeaderProps {
    title: string;
    /** Usually a TextLink. */
    action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
    return (
        <Row style={styles.header}>
            <AppText role="heading" variant="overline" color="muted" style={styles.title}>
                {title}
            </AppText>
            {action}
        </Row>
    );
}

const styles = StyleSheet.create({
    header: { marginTop: spacing.xs },
    title: { flex: 1 },
});
