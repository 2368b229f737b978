import { useRouter } from 'expo-router';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { BadgeRow } from '@/components/common/BadgeRow';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { SchoolMonogram } from '@/components/common/SchoolMonogram';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { RejectionNotice } from '@/components/sync/RejectionNotice';
import { getCoachId } from '@/domain/coaches';
import { formatLongDate, toCalendarDate } from '@/domain/dates';
import { getDraftTime } from '@/domain/outreach/history';
import type { Draft } from '@/domain/records';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';
import { useProgram } from '@/hooks/useProgram';
import { useUndoSnackbar } from '@/hooks/useUndoSnackbar';
import { logDraftContact } from '@/state/outreach/draftThunks';
import { selectContactLogs } from '@/state/records/recordSelectors';
import { deleteRecord } from '@/state/records/recordThunks';

import { CHANNEL_ICONS } from '../channelIcons';
import { MessagePreview } from '../MessagePreview';

interface SentMessageProps {
    draft: Draft;
}

export function SentMessage({ draft }: SentMessageProps) {
    const router = useRouter();
    const goBack = useGoBack();
    const dispatch = useAppDispatch();
    const showUndo = useUndoSnackbar();
    const { program } = useProgram(draft.programId);
    const isLogged = useAppSelector((state) => selectContactLogs(state).some((log) => log.draftId === draft.id));
    const isEmail = draft.channel === 'email';

    const handleDelete = () => {
        goBack();
        showUndo('Message deleted', dispatch(deleteRecord('drafts', draft.id)));
    };

    const handleFollowUp = () => {
        const params = {
            programId: draft.programId,
            coachId: getCoachId(draft),
            templateId: isEmail ? 'follow-up' : 'follow-up-dm',
        };
        router.push({ pathname: '/compose', params });
    };

    const deleteButton = <IconButton icon="trash-can-outline" label="Delete message" onPress={handleDelete} />;
    return (
        <Screen
            header={<ScreenHeader title={isEmail ? 'Sent email' : 'Sent DM'} navigation="back" actions={deleteButton} />}
            footer={<Button label="Write a follow-up" icon="reply-outline" onPress={handleFollowUp} />}
        >
            <RejectionNotice type="drafts" id={draft.id} />
            <ListGroup>
                <ListRow
                    title={draft.coachName || 'Coach'}
                    subtitle={program?.shortName}
                    icon={program ? undefined : CHANNEL_ICONS[draft.channel]}
                    leading={program && <SchoolMonogram program={program} />}
                    hasChevron={Boolean(program)}
                    onPress={program ? () => router.push(`/program/${program.id}?section=activity`) : undefined}
                >
                    {draft.recipient !== '' && (
                        <AppText variant="caption" color="muted">
                            {draft.recipient}
                        </AppText>
                    )}
                </ListRow>
            </ListGroup>
            <BadgeRow>
                <Badge tone="success" icon="check" label={`Sent ${formatLongDate(toCalendarDate(getDraftTime(draft)))}`} />
                {isLogged && <Badge icon="notebook-check-outline" label="Logged" />}
                {draft.aiGenerated && <Badge icon="creation" label="Drafted with AI" />}
            </BadgeRow>
            {!isLogged && (
                <Notice
                    message="This isn’t in your contact log."
                    action={{ label: 'Log it', onPress: () => dispatch(logDraftContact(draft.id)) }}
                />
            )}
            <MessagePreview message={draft} />
        </Screen>
    );
}
