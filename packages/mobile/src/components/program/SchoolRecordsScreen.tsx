import { Button } from '@/components/common/Button';
import { FormScreen } from '@/components/common/FormScreen';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SectionHeader } from '@/components/common/SectionHeader';
import { ProgramOffers } from '@/components/offers/ProgramOffers';
import type { PipelineSchool } from '@/domain/pipeline/schools';

import { ActivityTab } from './ActivityTab';
import type { LogContactRequest } from './LogContactSheet';
import { NotesSection } from './NotesSection';

interface SchoolRecordsScreenProps {
    school: PipelineSchool;
    onRetry: () => void;
    onLogContact: (request: LogContactRequest) => void;
}

/** Replaces School Detail while the phone has the player's records of a school, but not its program. */
export function SchoolRecordsScreen({ school, onRetry, onLogContact }: SchoolRecordsScreenProps) {
    return (
        <FormScreen
            header={<ScreenHeader navigation="back" title={school.name} />}
            footer={<Button label="Log contact" icon="phone-log-outline" onPress={() => onLogContact({})} />}
        >
            <OfflineBanner message="Can’t load this school’s details. Your own records are below." onRetry={onRetry} />
            <NotesSection school={school} />
            <SectionHeader title="Activity" />
            <ActivityTab programId={school.programId} onLogContact={onLogContact} />
            <SectionHeader title="Offers" />
            <ProgramOffers programId={school.programId} />
        </FormScreen>
    );
}
