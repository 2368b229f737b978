import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useSnackbar } from '@/hooks/useSnackbar';
import { spacing } from '@/styles/tokens';

import { DEMO_ACCOUNTS, signInToDemoAccount, type DemoAccount } from './demoAccounts';

export function DemoLogins() {
    const dispatch = useAppDispatch();
    const showSnackbar = useSnackbar();

    const handlePress = (account: DemoAccount) =>
        dispatch(signInToDemoAccount(account)).catch(() => showSnackbar('The development server did not answer.'));

    return (
        <View style={styles.container}>
            <AppText variant="overline" color="muted">
                Demo logins
            </AppText>
            <ChipRow>
                {DEMO_ACCOUNTS.map((account) => (
                    <Chip
                        key={account.label}
                        label={account.label}
                        aria-label={`Demo login: ${account.label}`}
                        onPress={() => handlePress(account)}
                    />
                ))}
            </ChipRow>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { alignItems: 'center', gap: spacing.sm },
});
