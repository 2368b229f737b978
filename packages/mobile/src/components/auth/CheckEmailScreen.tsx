import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from 'expo-router';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { FormScreen } from '@/components/common/FormScreen';
import { FormTextField } from '@/components/common/FormTextField';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SectionHeader } from '@/components/common/SectionHeader';
import { codeFormSchema, SIGN_IN_CODE_LENGTH } from '@/domain/signIn';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useSnackbar } from '@/hooks/useSnackbar';
import { requestSignInEmail, signInWithCode } from '@/state/session/sessionThunks';
import { fontFamilies } from '@/styles/tokens';

import { SignInErrorNotice } from './SignInErrorNotice';
import { useSignInRequest } from './useSignInRequest';

interface CheckEmailScreenProps {
    email: string;
    onBack: () => void;
}

export function CheckEmailScreen({ email, onBack }: CheckEmailScreenProps) {
    const dispatch = useAppDispatch();
    const showSnackbar = useSnackbar();
    const codeRequest = useSignInRequest();
    const resendRequest = useSignInRequest();
    const { control, handleSubmit, reset } = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
    useAndroidBack(useIsFocused(), onBack);

    const handleSignIn = handleSubmit(({ code }) => codeRequest.sendRequest(() => dispatch(signInWithCode({ email, code }))));
    const handleResend = async () => {
        if (await resendRequest.sendRequest(() => dispatch(requestSignInEmail(email)))) {
            reset();
            codeRequest.clearError();
            showSnackbar('We sent a new email.');
        }
    };

    return (
        <FormScreen
            header={<ScreenHeader title="Check your email" navigation="back" onNavigate={onBack} />}
            footer={<Button label="Sign in" isLoading={codeRequest.isPending} onPress={handleSignIn} />}
        >
            <ListGroup>
                <ListRow
                    icon="email-check-outline"
                    iconTone="success"
                    title={email}
                    subtitle="We sent you a link. Open it on this phone within 15 minutes."
                />
            </ListGroup>
            <SectionHeader title="Reading it on another device?" />
            <FormTextField
                control={control}
                name="code"
                label="Code"
                helperText={`Enter the ${SIGN_IN_CODE_LENGTH}-character code from the same email.`}
                autoComplete="one-time-code"
                autoCapitalize="characters"
                autoCorrect={false}
                returnKeyType="go"
                onSubmitEditing={() => handleSignIn()}
                style={styles.code}
            />
            <SignInErrorNotice error={codeRequest.error} onRetry={handleSignIn} />
            <SectionHeader title="Nothing yet?" />
            <AppText color="muted">
                Give it a minute and check your spam folder. School addresses sometimes block outside mail.
            </AppText>
            <Button label="Send a new email" variant="tonal" isLoading={resendRequest.isPending} onPress={handleResend} />
            <SignInErrorNotice error={resendRequest.error} onRetry={handleResend} />
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    code: { minHeight: 32, fontFamily: fontFamilies.semibold, fontSize: 22, letterSpacing: 4 },
});
