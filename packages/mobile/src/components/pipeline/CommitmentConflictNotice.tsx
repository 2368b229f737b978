import { Notice } from '@/components/common/Notice';
import { useCommitFlow } from '@/components/offers/useCommitFlow';
import type { PipelineSchool } from '@/domain/pipeline/schools';
import { formatList } from '@/domain/text';
import { useConfirm } from '@/hooks/useConfirm';

interface CommitmentConflictNoticeProps {
    committedSchools: readonly PipelineSchool[];
}

/** Sync settles each entry on its own, so two phones that commit while offline leave two commitments. */
export function CommitmentConflictNotice({ committedSchools }: CommitmentConflictNoticeProps) {
    const { choose } = useConfirm();
    const { startCommit } = useCommitFlow();

    const handleChoose = async () => {
        const programId = await choose({
            title: 'Which commitment stands?',
            choices: committedSchools.map((school) => ({ value: school.programId, label: school.name, variant: 'tonal' })),
        });
        if (programId) {
            await startCommit(programId);
        }
    };

    return (
        <Notice
            tone="warning"
            message={`You committed to ${formatList(committedSchools.map(({ name }) => name))} on different phones.`}
            action={{ label: 'Choose one', onPress: handleChoose }}
        />
    );
}
