import { useRouter } from 'expo-router';
import { useState } from 'react';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ProgramOffers } from '@/components/offers/ProgramOffers';
import { SyncBanner } from '@/components/sync/SyncBanner';
import type { PipelineSchool } from '@/domain/pipeline/schools';
import type { ProgramDetail } from '@/domain/programs';
import { useAppSelector } from '@/hooks/useAppStore';
import type { ProgramResult } from '@/hooks/useProgram';
import { selectIsOnline } from '@/state/device/deviceSelectors';

import { ActivityTab } from './ActivityTab';
import type { LogContactRequest } from './LogContactSheet';
import { OverviewTab } from './OverviewTab';
import { ProgramHeader } from './ProgramHeader';
import { ProgramLayout } from './ProgramLayout';
import { ProgramMenu } from './ProgramMenu';

type Tab = 'overview' | 'activity' | 'offers';

interface ProgramDetailsProps {
    program: ProgramDetail;
    request: Omit<ProgramResult, 'program'>;
    school: PipelineSchool | undefined;
    section: string | undefined;
    onLogContact: (request: LogContactRequest) => void;
}

function formatTabLabel(label: string, count = 0): string {
    return count > 0 ? `${label} ${count}` : label;
}

export function ProgramDetails({ program, request, school, section, onLogContact }: ProgramDetailsProps) {
    const router = useRouter();
    const isOnline = useAppSelector(selectIsOnline);
    const [chosenTab, setChosenTab] = useState<Tab | null>(null);
    const tab = chosenTab ?? (section === 'activity' || section === 'offers' ? section : 'overview');

    const handleAddOffer = () => {
        // The editor returns to the tab that shows the new offer.
        setChosenTab('offers');
        router.push({ pathname: '/offer/new', params: { programId: program.id } });
    };

    return (
        <ProgramLayout
            title={program.shortName}
            menu={<ProgramMenu program={program} school={school} />}
            header={
                <ProgramHeader
                    program={program}
                    school={school}
                    onLogContact={() => onLogContact({})}
                    onAddOffer={handleAddOffer}
                />
            }
        >
            {isOnline && request.isCached ? (
                <OfflineBanner message="Showing the copy saved on this phone." onRetry={request.refetch} />
            ) : (
                <SyncBanner />
            )}
            <SegmentedControl<Tab>
                label="School sections"
                value={tab}
                onChange={setChosenTab}
                options={[
                    { value: 'overview', label: 'Overview' },
                    { value: 'activity', label: formatTabLabel('Activity', school?.logCount) },
                    { value: 'offers', label: formatTabLabel('Offers', school?.offerCount) },
                ]}
            />
            {tab === 'overview' && (
                <OverviewTab
                    program={program}
                    request={request}
                    school={school}
                    initialSection={chosenTab ? undefined : section}
                    onLogContact={onLogContact}
                />
            )}
            {tab === 'activity' && <ActivityTab programId={program.id} onLogContact={onLogContact} />}
            {tab === 'offers' && <ProgramOffers programId={program.id} />}
        </ProgramLayout>
    );
}
