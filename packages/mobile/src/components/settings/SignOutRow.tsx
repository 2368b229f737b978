import { ListRow } from '@/components/common/ListRow';

import { useSignOutFlow } from './useSignOutFlow';

export function SignOutRow() {
    const { isSending, startSignOut } = useSignOutFlow();

    return (
        <ListRow
            title="Sign out"
            subtitle={isSending ? 'Sending your latest changes…' : 'Removes your data from this phone'}
            icon="logout"
            isDisabled={isSending}
            onPress={startSignOut}
        />
    );
}
