import { Badge } from '@/components/common/Badge';
import { ListRow } from '@/components/common/ListRow';
import { PipelineMonogram } from '@/components/pipeline/PipelineMonogram';
import { listCoaches } from '@/domain/coaches';
import { chooseDefaultCoach } from '@/domain/outreach/defaultCoach';
import { getCoachAddress, type Channel } from '@/domain/outreach/message';
import type { PipelineSchool } from '@/domain/pipeline/schools';
import { joinFacts } from '@/domain/text';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectContactLogs, selectCustomStaffMembers } from '@/state/records/recordSelectors';

interface BatchRecipientRowProps {
    school: PipelineSchool;
    channel: Channel;
}

/** Reads the phone's copy of the staff, where useCoaches would make one request per row. */
export function BatchRecipientRow({ school, channel }: BatchRecipientRowProps) {
    const belongsToSchool = ({ programId }: { programId: string }) => programId === school.programId;
    const customStaff = useAppSelector(selectCustomStaffMembers).filter(belongsToSchool);
    const logs = useAppSelector(selectContactLogs).filter(belongsToSchool);
    const coach = chooseDefaultCoach(listCoaches(school.program?.staff ?? [], customStaff), logs, channel);
    const hasAddress = coach !== null && getCoachAddress(coach, channel) !== null;

    return (
        <ListRow
            title={school.name}
            subtitle={coach ? joinFacts([coach.name, coach.title]) : 'You’ll be asked for a coach'}
            leading={<PipelineMonogram school={school} />}
            trailing={!hasAddress && <Badge tone="warning" label="No address" />}
        />
    );
}
