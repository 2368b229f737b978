import { useLocalSearchParams } from 'expo-router';

import { VerifyLinkScreen } from '@/components/auth/VerifyLinkScreen';

export default function VerifyRoute() {
    const { email, token } = useLocalSearchParams<{ email?: string; token?: string }>();
    return <VerifyLinkScreen email={email} token={token} />;
}
