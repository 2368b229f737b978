import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/styles/tokens';

import { AppText } from './AppText';

export interface FieldMessageProps {
    /** Replaces `helperText`. */
    error?: string;
    helperText?: string;
}

export function FieldMessage({ error, helperText }: FieldMessageProps) {
    useAnnouncement(error);
    if (!error && !helperText) {
        return null;
    }
    return (
        <AppText
            role={error ? 'alert' : undefined}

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
