import { Notice } from '@/components/common/Notice';
import { RejectionNotice } from '@/components/sync/RejectionNotice';
import { StorageNotice } from '@/components/sync/StorageNotice';

import type { Composer } from './useComposer';

interface ComposeNoticesProps {
    composer: Composer;
}

export function ComposeNotices({ composer }: ComposeNoticesProps) {
    const { composition, programQuery, template, contactNotice } = composer;
    const addressedCoachName = composition.editedMessage?.coachName;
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
            {composer.hasCoachLeft && (
                <Notice
                    tone="warning"
                    title={`${addressedCoachName || 'That coach'} is no longer listed`}
                    message="Choose another coach to start a new message."
                />
            )}
            {composer.isTemplateDeleted && (
                <Notice
                    tone="warning"
                    title="That template was deleted"
                    message={`This message uses “${template?.name}” instead.`}
                />
            )}
            {contactNotice !== null && <Notice message={contactNotice} />}
            {composer.canUndoGeneration && (
                <Notice
                    icon="creation"
                    message="AI draft. Check every fact and make it sound like you."
                    action={{ label: 'Undo', onPress: composer.undoGeneration }}
                />
            )}
        </>
    );
}
