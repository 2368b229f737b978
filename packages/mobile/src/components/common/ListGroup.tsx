import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from './Card';

interface ListGroupProps extends AccessibilityProps {
    children: ReactNode;
}

/** A card with a divider between its direct children. */
export function ListGroup({ children, ...accessibilityProps }: ListGroupProps) {
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <Card hasPadding={false} {...accessibilityProps}>
            {rows.map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 && <Divider bold />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}
