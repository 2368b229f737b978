import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Pressable, StyleSheet, Text } from 'react-native';

import type { AppleAuthService, AppleButtonProps } from '@/services/types';
import { spacing, typography } from '@/styles/tokens';

import { showSystemDialog } from './systemDialog';

const LABEL = 'Sign in with Apple';

function AppleButton({ colorScheme, height, cornerRadius, onPress }: AppleButtonProps) {
    const [backgroundColor, color] = colorScheme === 'dark' ? ['white', 'black'] : ['black', 'white'];
    return (
        <Pressable
            role="button"
            aria-label={LABEL}
            onPress={onPress}
            style={[styles.button, { height, borderRadius: cornerRadius, backgroundColor }]}
        >
            <MaterialCommunityIcons name="apple" size={22} color={color} />
            <Text style={[typography.heading, { color }]}>{LABEL}</Text>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});

export const browserAppleAuth: AppleAuthService = {
    isAvailable: () => Promise.resolve(true),
    async requestCredential() {
        await showSystemDialog({
            title: LABEL,
            contentHtml: '<p>This needs an iPhone. Use email or a demo login here.</p>',
            actions: ['Close'],
        });
        return null;
    },
    Button: AppleButton,
};
