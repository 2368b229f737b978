import { signInLinkSchema } from '@/domain/signIn';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSessionPhase } from '@/state/session/sessionSelectors';

import { LinkSignIn } from './LinkSignIn';
import { StatusScreen } from './StatusScreen';
import { StorageFailureScreen } from './StorageFailureScreen';
import { UnusableLinkState } from './UnusableLinkState';

interface VerifyLinkScreenProps {
    email?: string;
    token?: string;
}

export function VerifyLinkScreen(props: VerifyLinkScreenProps) {
    const { data: link } = signInLinkSchema.safeParse(props);
    const phase = useAppSelector(selectSessionPhase);

    // Signing in would overwrite the stored session and preferences that could not be read.
    if (phase === 'storageFailed') {
        return <StorageFailureScreen />;
    }
    return <StatusScreen>{link ? <LinkSignIn key={link.token} {...link} /> : <UnusableLinkState />}</StatusScreen>;
}
