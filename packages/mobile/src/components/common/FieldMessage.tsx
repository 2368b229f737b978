import { StyleSheet } from 'react-native';

import { spacing } from '@/styles/tokens';

import { AppText } from './AppText';

export interface FieldMessageProps {
    /** Replaces `helperText`. */
    error?: string;
    helperText?: string;
}

export function FieldMessage({ error, helperText }: FieldMessageProps) {
    if (!error && !helperText) {
        return null;
    }
    return (
        <AppText
            role={error ? 'alert' : undefined}
            aria-live="polite"
            variant="caption"
            color={error ? 'error' : 'muted'}
            style={styles.message}
        >
            {error || helperText}
        </AppText>
    );
}

const styles = StyleSheet.create({
    message: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
});
