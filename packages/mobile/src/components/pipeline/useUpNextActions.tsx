import { useRouter } from 'expo-router';

import { LogContactSheet } from '@/components/program/LogContactSheet';
import { getCoachId } from '@/domain/coaches';
import type { PipelineSchool } from '@/domain/pipeline/schools';
import type { UpNextItem } from '@/domain/pipeline/upNext';
import type { ContactLog } from '@/domain/records';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useSheetState } from '@/hooks/useSheetState';
import { markProgramAlertsRead } from '@/state/alerts/alertThunks';

import { SnoozeSheet } from './SnoozeSheet';

export interface UpNextActions {
    onOpen: (item: UpNextItem) => void;
    onSnooze: (school: PipelineSchool) => void;
    onLogReply: (inboundLog: ContactLog) => void;
}

/** Returns the handlers of an UpNextRow, and the `sheets` element that the caller must render. */
export function useUpNextActions() {
    const router = useRouter();
    const dispatch = useAppDispatch();
    const snoozeSheet = useSheetState<PipelineSchool>();
    const replySheet = useSheetState<ContactLog>();

    const openCompose = ({ programId, latestLog }: PipelineSchool, templateId: string) => {
        const coachId = latestLog && getCoachId(latestLog);
        router.push({ pathname: '/compose', params: { programId, templateId, ...(coachId ? { coachId } : {}) } });
    };

    const openItem = (item: UpNextItem) => {
        const { school } = item;
        const openSection = (section: string) => router.push(`/program/${school.programId}?section=${section}`);
        switch (item.kind) {
            case 'offerDeadline':
                return router.push(`/offer/${item.offer.id}`);
            case 'reply':
                return openCompose(school, 'reply');
            case 'followUp':
                return openCompose(school, 'follow-up');
            case 'coachChange':
                dispatch(markProgramAlertsRead(school.programId));
                return openSection('staff');
            case 'event':
                return openSection('events');
        }
    };

    const actions: UpNextActions = { onOpen: openItem, onSnooze: snoozeSheet.openSheet, onLogReply: replySheet.openSheet };
    const sheets = (
        <>
            {snoozeSheet.target && <SnoozeSheet school={snoozeSheet.target} {...snoozeSheet.sheetProps} />}
            {replySheet.target && (
                <LogContactSheet
                    title="Log your reply"
                    programId={replySheet.target.programId}
                    initialValues={{ type: replySheet.target.type }}
                    {...replySheet.sheetProps}
                />
            )}
        </>
    );
    return { actions, sheets };
}
