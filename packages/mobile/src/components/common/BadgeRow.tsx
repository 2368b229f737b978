import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface BadgeRowProps {
    children: ReactNode;
}

export function BadgeRow({ children }: BadgeRowProps) {
    return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 3 },
});
