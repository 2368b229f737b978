import { signInLinkSchema } from '@/domain/signIn';

import { LinkSignIn } from './LinkSignIn';
import { StatusScreen } from './StatusScreen';
import { UnusableLinkState } from './UnusableLinkState';

interface VerifyLinkScreenProps {
    email?: string;
    token?: string;
}

export function VerifyLinkScreen(props: VerifyLinkScreenProps) {
    const { data: link } = signInLinkSchema.safeParse(props);
    return <StatusScreen>{link ? <LinkSignIn key={link.token} {...link} /> : <UnusableLinkState />}</StatusScreen>;
}
