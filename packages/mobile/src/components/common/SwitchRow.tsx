import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { useAppTheme } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

export interface SwitchRowProps {
    title: string;
    subtitle?: string;
    icon?: IconName;
    value: boolean;
    isDisabled?: boolean;
    onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
    const { colors } = useAppTheme();
    return (
        <ListRow
            {...rowProps}
            actions={
                <Switch
                    accessibilityLabel={rowProps.title}
                    value={value}
                    disabled={rowProps.isDisabled}
                    color={colors.switchThumb}
                    trackColor={{ false: colors.border, true: colors.successBar }}
                    style={styles.switch}
                    hitSlop={spacing.md}
                    onValueChange={onChange}
                />
            }
        />
    );
}

const styles = StyleSheet.create({
    // On iOS, Switch sets alignSelf to 'flex-start'.
    switch: { alignSelf: 'center' },
});
