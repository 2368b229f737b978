import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

const INDICATORS = {
    radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
    checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} as const;

interface ChoiceRowProps {
    title: string;
    subtitle?: string;
    icon?: IconName;
    leading?: ReactNode;
    role?: 'radio' | 'checkbox';
    isSelected: boolean;
    isDisabled?: boolean;
    onPress: () => void;
}

export function ChoiceRow({ role = 'radio', isSelected, ...rowProps }: ChoiceRowProps) {
    const indicator = isSelected ? (
        <Icon name={INDICATORS[role].checked} color="primary" />
    ) : (
        <Icon name={INDICATORS[role].unchecked} color={rowProps.isDisabled ? 'divider' : 'muted'} />
    );
    return (
        <ListRow
            role={role}
            aria-label={rowProps.title}
            accessibilityHint={rowProps.subtitle}
            aria-checked={isSelected}
            trailing={indicator}
            {...rowProps}
        />
    );
}
