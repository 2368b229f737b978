import { Notice } from '@/components/common/Notice';
import type { DraftNotice } from '@/domain/drafting/draftNotices';

const NOTICE_STYLES = {
    offline: { tone: 'neutral', icon: 'cloud-off-outline' },
    noModel: { tone: 'neutral', icon: 'information-outline' },
    limit: { tone: 'warning', icon: 'timer-sand' },
    failure: { tone: 'error', icon: 'alert-circle-outline' },
} as const;

export function DraftNoticeBanner({ kind, ...text }: DraftNotice) {
    return <Notice {...NOTICE_STYLES[kind]} {...text} />;
}
