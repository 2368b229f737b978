import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { selectPreferences } from '@/state/preferences/preferenceSelectors';
import { useAppTheme } from '@/styles/theme';
import { centeredContent, spacing } from '@/styles/tokens';

import { AppleSignIn } from './AppleSignIn';
import { CheckEmailScreen } from './CheckEmailScreen';
import { EmailForm } from './EmailForm';
import { SessionEndNotice } from './SessionEndNotice';
import { SignInHero } from './SignInHero';

/** Space between the caret and the keyboard for an error notice and the submit button. */
const KEYBOARD_CLEARANCE = 160;

export function SignInScreen() {
    const { colors, colorScheme } = useAppTheme();
    const insets = useSafeAreaInsets();
    const { SignInAccessory } = useServices();
    const requestedEmail = useAppSelector((state) => selectPreferences(state).requestedSignInEmail);
    const [sentEmail, setSentEmail] = useState<string | null>(null);

    if (sentEmail !== null) {
        return <CheckEmailScreen email={sentEmail} onBack={() => setSentEmail(null)} />;
    }
    return (
        <KeyboardAwareScrollView
            bounces={false}
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            style={{ backgroundColor: colorScheme === 'dark' ? colors.background : colors.surface }}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
        >
            <SignInHero />
            <View style={styles.form}>
                <SessionEndNotice />
                <EmailForm initialEmail={requestedEmail ?? ''} onEmailSent={setSentEmail} />
                <AppleSignIn />
                <AppText variant="caption" color="muted" align="center">
                    No password. Your list is private to you.
                </AppText>
                {SignInAccessory && <SignInAccessory />}
            </View>
        </KeyboardAwareScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
    form: { ...centeredContent, gap: spacing.md, padding: spacing.xl },
});
