import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/styles/tokens';

interface RowProps extends ViewProps {
    gap?: keyof typeof spacing;
    align?: ViewStyle['alignItems'];
    justify?: ViewStyle['justifyContent'];
}

export function Row({ gap = 'sm', align = 'center', justify, style, ...viewProps }: RowProps) {
    return (
        <View
            style={[{ flexDirection: 'row', gap: spacing[gap], alignItems: align, justifyContent: justify }, style]}
            {...viewProps}
        />
    );
}
