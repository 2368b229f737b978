import { useRouter } from 'expo-router';
import { useState } from 'react';

import { AlertBell } from '@/components/alerts/AlertBell';
import { EmptyState } from '@/components/common/EmptyState';
import { FloatingButton } from '@/components/common/FloatingButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { selectDrafts } from '@/state/records/recordSelectors';

import { BatchCard } from './batch/BatchCard';
import { HistoryList } from './history/HistoryList';
import { TemplateList } from './templates/TemplateList';

const SECTION_OPTIONS = [
    { value: 'templates', label: 'Templates' },
    { value: 'history', label: 'History' },
] as const;

export function OutreachScreen() {
    const router = useRouter();
    const { isRefreshing, refresh } = useSyncRefresh();
    const hasDrafts = useAppSelector((state) => selectDrafts(state).length > 0);
    const [section, setSection] = useState<'templates' | 'history'>('templates');

    const openCompose = () => router.push('/compose');
    const header = <ScreenHeader title="Outreach" actions={<AlertBell />} />;
    const writeButton = <FloatingButton label="Write" icon="pencil-outline" onPress={openCompose} />;
    const sectionControl = (
        <>
            <SyncBanner />
            <SegmentedControl label="Outreach section" options={SECTION_OPTIONS} value={section} onChange={setSection} />
        </>
    );

    if (section === 'history' && hasDrafts) {
        return (
            <Screen header={header} floatingButton={writeButton} isScrollable={false}>
                <HistoryList header={sectionControl} />
            </Screen>
        );
    }
    return (
        <Screen
            header={header}
            floatingButton={section === 'templates' && writeButton}
            isRefreshing={isRefreshing}
            onRefresh={refresh}
        >
            {sectionControl}
            {section === 'templates' ? (
                <>
                    <BatchCard />
                    <TemplateList />
                </>
            ) : (
                <EmptyState
                    title="No messages yet"
                    message="Your drafts and everything you send to coaches will line up here."
                    action={{ label: 'Write to a coach', icon: 'pencil-outline', onPress: openCompose }}
                />
            )}
        </Screen>
    );
}
