import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/styles/theme';
import { radius } from '@/styles/tokens';

interface ListGroupItemProps {
    isFirst: boolean;
    isLast: boolean;
    children: ReactNode;
}

/** Gives the rows of a virtualized list, which have no common parent to style, the look of one ListGroup. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps) {
    const { colors } = useAppTheme();
    const colorStyle = { backgroundColor: colors.surface, borderColor: colors.divider };
    return <View style={[styles.item, colorStyle, isFirst && styles.first, isLast && styles.last]}>{children}</View>;
}

const styles = StyleSheet.create({
    item: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
    first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
