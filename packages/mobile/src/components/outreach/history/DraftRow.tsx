import { useRouter } from 'expo-router';
import { memo } from 'react';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { SchoolMonogram } from '@/components/common/SchoolMonogram';
import { formatShortDate, toCalendarDate } from '@/domain/dates';
import { getDraftTime } from '@/domain/outreach/history';
import type { Draft } from '@/domain/records';
import { joinFacts } from '@/domain/text';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectToday } from '@/state/device/deviceSelectors';
import { selectSavedPrograms } from '@/state/directory/directorySlice';

import { CHANNEL_ICONS } from '../channelIcons';

const MAX_EXCERPT_LENGTH = 100;

interface DraftRowProps {
    draft: Draft;
}

export const DraftRow = memo(function DraftRow({ draft }: DraftRowProps) {
    const router = useRouter();
    const today = useAppSelector(selectToday);
    const program = useAppSelector((state) => (draft.programId === null ? undefined : selectSavedPrograms(state)[draft.programId]));
    const excerpt = (draft.subject || draft.body).slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');
    const isSent = draft.status === 'sent';
    const date = toCalendarDate(getDraftTime(draft));
    const dateLabel = date === today ? 'Today' : formatShortDate(date, today);

    return (
        <ListRow
            title={program?.shortName ?? (draft.programId === null ? 'No school yet' : 'School not loaded')}
            subtitle={joinFacts([dateLabel, draft.coachName])}
            icon={program ? undefined : CHANNEL_ICONS[draft.channel]}
            leading={program && <SchoolMonogram program={program} />}
            hasChevron
            onPress={() => router.push(isSent ? `/message/${draft.id}` : `/compose?draftId=${draft.id}`)}
        >
            <AppText variant="caption" numberOfLines={1}>
                {draft.channel === 'dm' ? `DM: ${excerpt}` : excerpt}
            </AppText>
        </ListRow>
    );
});
