import { useRouter } from 'expo-router';

import { NotificationSettings } from '@/components/alerts/NotificationSettings';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SectionHeader } from '@/components/common/SectionHeader';
import { StorageNotice } from '@/components/sync/StorageNotice';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectAccountEmail } from '@/state/session/sessionSelectors';

import { AppearanceSettings } from './AppearanceSettings';
import { DeleteAccountRow } from './DeleteAccountRow';
import { SignOutRow } from './SignOutRow';
import { selectSyncStatus } from './syncStatus';
import { useDataExport } from './useDataExport';

export function SettingsScreen() {
    const router = useRouter();
    const startExport = useDataExport();
    const email = useAppSelector(selectAccountEmail);
    const syncStatus = useAppSelector(selectSyncStatus);

    return (
        <Screen header={<ScreenHeader title="Settings" navigation="back" />}>
            <StorageNotice />
            <SectionHeader title="Appearance" />
            <AppearanceSettings />

            <SectionHeader title="Notifications" />
            <NotificationSettings />

            <SectionHeader title="Your data" />
            <ListGroup>
                <ListRow
                    title="Sync"
                    subtitle={syncStatus.title}
                    icon={syncStatus.icon}
                    iconTone={syncStatus.tone}
                    hasChevron
                    onPress={() => router.push('/settings/sync')}
                />
                <ListRow
                    title="Export my data"
                    subtitle="Everything, as one JSON file"
                    icon="tray-arrow-up"
                    onPress={() => void startExport()}
                />
                <ListRow
                    title="Privacy"
                    subtitle="What’s stored and who sees it"
                    icon="shield-lock-outline"
                    hasChevron
                    onPress={() => router.push('/settings/privacy')}
                />
            </ListGroup>

            <SectionHeader title="Account" />
            <ListGroup>
                <ListRow title="Signed in" subtitle={email || 'With Apple'} icon="account-outline" />
                <SignOutRow />
                <DeleteAccountRow />
            </ListGroup>

            <ListGroup>
                <ListRow
                    title="About Leadoff"
                    subtitle="Version and data credits"
                    icon="information-outline"
                    hasChevron
                    onPress={() => router.push('/settings/about')}
                />
            </ListGroup>
        </Screen>
    );
}
