import { useRouter } from 'expo-router';

import type { IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { RejectionNotice } from '@/components/sync/RejectionNotice';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { PROFILE_SECTION_TITLES, type ProfileSection } from '@/domain/profile/fields';
import { describeSection } from '@/domain/profile/summaries';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { selectProfile } from '@/state/records/recordSelectors';

import { ChecklistCard } from './ChecklistCard';
import { ModeRow } from './ModeRow';
import { PlayerCard } from './PlayerCard';

const SECTION_ROWS: { section: ProfileSection; icon: IconName }[] = [
    { section: 'portal', icon: 'calendar-clock-outline' },
    { section: 'athletic', icon: 'baseball-bat' },
    { section: 'academic', icon: 'school-outline' },
    { section: 'contact', icon: 'card-account-phone-outline' },
    { section: 'links', icon: 'play-box-outline' },
    { section: 'coaches', icon: 'whistle-outline' },
];

export function ProfileScreen() {
    const router = useRouter();
    const profile = useAppSelector(selectProfile);
    const { isRefreshing, refresh } = useSyncRefresh();

    // Sign-out clears the records before the route guard removes this screen.
    if (!profile) {
        return null;
    }
    const rows = SECTION_ROWS.filter(({ section }) => section !== 'portal' || profile.mode === 'portal');
    const header = (
        <ScreenHeader
            title="Profile"
            actions={<IconButton icon="cog-outline" label="Settings" onPress={() => router.push('/settings')} />}
        >
            <PlayerCard profile={profile} />
        </ScreenHeader>
    );

    return (
        <Screen header={header} isRefreshing={isRefreshing} onRefresh={refresh}>
            <SyncBanner />
            <RejectionNotice type="profiles" id={profile.id} />
            <ChecklistCard profile={profile} />
            <ListGroup>
                {rows.map(({ section, icon }) => (
                    <ListRow
                        key={section}
                        icon={icon}
                        title={PROFILE_SECTION_TITLES[section]}
                        subtitle={describeSection(profile, section)}
                        hasChevron
                        onPress={() => router.push(`/profile/${section}`)}
                    />
                ))}
                <ModeRow mode={profile.mode} />
            </ListGroup>
        </Screen>
    );
}
