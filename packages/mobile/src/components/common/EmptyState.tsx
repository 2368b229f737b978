import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/styles/palettes';
import { spacing } from '@/styles/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { FieldIllustration } from './FieldIllustration';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface EmptyStateProps {
    title: string;
    message?: string;
    /** Replaces the field drawing with a smaller icon, for a section or a sheet. */
    icon?: IconName;
    iconTone?: Tone;
    action?: { label: string; icon?: IconName; isLoading?: boolean; onPress: () => void };
    /** Shown under the action. */
    children?: ReactNode;
}

export function EmptyState({ title, message, icon, iconTone, action, children }: EmptyStateProps) {
    return (
        <View style={styles.container}>
            {icon ? <IconCircle icon={icon} tone={iconTone} size={64} /> : <FieldIllustration />}
            <AppText role="heading" variant={icon ? 'title' : 'figure'} align="center" style={styles.title}>
                {title}
            </AppText>
            {Boolean(message) && (
                <AppText color="muted" align="center" style={styles.message}>
                    {message}
                </AppText>
            )}
            {action && <Button style={styles.action} {...action} />}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
    title: { marginTop: spacing.sm },
    message: { width: '100%', maxWidth: 320 },
    action: { marginTop: spacing.md },
});
