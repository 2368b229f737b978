import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { spacing } from '@/styles/tokens';

interface ChartCardProps {
    title: string;
    children: ReactNode;
}

export function ChartCard({ title, children }: ChartCardProps) {
    return (
        <Card style={styles.card}>
            <AppText role="heading" variant="overline" color="muted">
                {title}
            </AppText>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
});
