import { Notice } from '@/components/common/Notice';
import type { RecordType } from '@/domain/records';
import { describeRejection } from '@/domain/sync/rejectionText';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectRejection } from '@/state/records/recordSelectors';

interface RejectionNoticeProps {
    type: RecordType;
    id: string;
}

/** Renders nothing unless the server refused the record's current version. */
export function RejectionNotice({ type, id }: RejectionNoticeProps) {
    const rejection = useAppSelector((state) => selectRejection(state, type, id));
    return rejection && <Notice tone="error" title="Saved on this phone only" message={describeRejection(rejection)} />;
}
