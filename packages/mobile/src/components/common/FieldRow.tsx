import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Row';

interface FieldRowProps {
    children: ReactNode;
}

/** Lays fields out side by side, in equal columns. */
export function FieldRow({ children }: FieldRowProps) {
    return (
        <Row gap="md" align="flex-start">
            {Children.map(children, (field) => (
                <View style={styles.column}>{field}</View>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    column: { flex: 1 },
});
