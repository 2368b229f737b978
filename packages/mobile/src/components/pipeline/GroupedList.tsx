import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListGroupItem } from '@/components/common/ListGroupItem';
import { spacing } from '@/styles/tokens';

interface GroupedListProps<Item> {
    /** Scrolls with the list, above its first row. */
    header?: ReactNode;
    items: readonly Item[];
    getKey: (item: Item) => string;
    renderRow: (item: Item) => ReactNode;
}

/** A virtualized ListGroup that fills a Screen. */
export function GroupedList<Item>({ header, items, getKey, renderRow }: GroupedListProps<Item>) {
    const insets = useSafeAreaInsets();

    return (
        <FlashList
            data={items}
            keyExtractor={getKey}
            contentContainerStyle={{ padding: spacing.lg, paddingBottom: insets.bottom + spacing.lg }}
            ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
            renderItem={({ item, index }) => (
                <ListGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
                    {renderRow(item)}
                </ListGroupItem>
            )}
        />
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.md, paddingBottom: spacing.md },
});
