import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/FormTextField';
import { inputPresets } from '@/components/common/inputPresets';
import { emailFormSchema } from '@/domain/signIn';
import { useAppDispatch } from '@/hooks/useAppStore';
import { requestSignInEmail } from '@/state/session/sessionThunks';

import { SignInErrorNotice } from './SignInErrorNotice';
import { useSignInRequest } from './useSignInRequest';

interface EmailFormProps {
    initialEmail: string;
    /** Called when an email to this address is waiting to be read. */
    onEmailSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onEmailSent }: EmailFormProps) {
    const dispatch = useAppDispatch();
    const { isPending, error, sendRequest } = useSignInRequest();
    const { control, handleSubmit } = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: initialEmail } });

    const handleSend = handleSubmit(async ({ email }) => {
        if (await sendRequest(() => dispatch(requestSignInEmail(email)))) {
            onEmailSent(email);
        }
    });
    const hasEarlierEmail = initialEmail !== '' || error?.code === 'sign_in_rate_limited';

    return (
        <>
            <FormTextField
                control={control}
                name="email"
                label="Email"
                placeholder="you@example.com"
                {...inputPresets.email}
                autoComplete="email"
                returnKeyType="send"
                onSubmitEditing={() => handleSend()}
            />
            <SignInErrorNotice error={error} onRetry={handleSend} />
            <Button label="Email me a sign-in link" variant="accent" isLoading={isPending} onPress={handleSend} />
            {hasEarlierEmail && (
                <Button label="I already have a code" variant="tonal" onPress={handleSubmit(({ email }) => onEmailSent(email))} />
            )}
        </>
    );
}
