import { Notice } from '@/components/common/Notice';
import { RejectionNotice } from '@/components/sync/RejectionNotice';
import { StorageNotice } from '@/components/sync/StorageNotice';

import type { Composer } from './useComposer';

interface ComposeNoticesProps {
    composer: Composer;
}

export function ComposeNotices({ composer }: ComposeNoticesProps) {
    const { composition, programQuery, departedCoachName, contactNotice, canUndoGeneration, undoGeneration } = composer;
    const hasStaffLoadFailed = composition.programId !== null && !programQuery.hasDetail && !programQuery.isFetching;
    return (
        <>
            <StorageNotice />
            <RejectionNotice type="drafts" id={composition.draftId} />
            {hasStaffLoadFailed && (
                <Notice
                    icon="cloud-off-outline"
                    message={
                        programQuery.isNotFound
                            ? 'That school isn’t in the directory.'
                            : 'The staff list didn’t load. Check your connection.'
                    }
                    action={{ label: 'Retry', onPress: programQuery.refetch }}
                />
            )}
            {departedCoachName !== null && (
                <Notice
                    tone="warning"
                    title={`${departedCoachName} is no longer listed`}
                    message="This draft was written for that coach. Choose another to start a new message."
                />
            )}
            {contactNotice !== null && <Notice message={contactNotice} />}
            {canUndoGeneration && (
                <Notice
                    icon="creation"
                    message="AI draft. Check every fact and make it sound like you."
                    action={{ label: 'Undo', onPress: undoGeneration }}
                />
            )}
        </>
    );
}
