import { Notice } from '@/components/common/Notice';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSessionEndReason } from '@/state/session/sessionSelectors';

export function SessionEndNotice() {
    const reason = useAppSelector(selectSessionEndReason);
    if (reason === 'expired') {
        return (
            <Notice
                tone="warning"
                icon="clock-outline"
                message="Your session expired. Sign in again to pick up where you left off."
            />
        );
    }
    if (reason === 'deleted') {
        return <Notice message="Your account was deleted, and its data was removed from this phone." />;
    }
    return null;
}
