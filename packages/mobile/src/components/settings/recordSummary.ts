import type { Href } from 'expo-router';

import type { IconName } from '@/components/common/Icon';
import type { RecordsByType, RecordType } from '@/domain/records';
import type { LocalRecord } from '@/domain/sync/localRecords';

interface RecordDetails {
    programId?: string | null;
    name?: string;
    /** The screen on which the player can edit the record. */
    href?: Href;
}

interface RecordPresentation<Value> {
    label: string;
    icon: IconName;
    getDetails(value: Value): RecordDetails;
}

const PRESENTATIONS: { [Type in RecordType]: RecordPresentation<RecordsByType[Type]> } = {
    profiles: { label: 'Profile', icon: 'account-outline', getDetails: () => ({ href: '/profile' }) },
    pipelineEntries: {
        label: 'School',
        icon: 'school-outline',
        getDetails: ({ programId }) => ({ programId, href: `/program/${programId}` }),
    },
    contactLogs: {
        label: 'Contact log',
        icon: 'phone-log-outline',
        getDetails: ({ programId }) => ({ programId, href: `/program/${programId}?section=activity` }),
    },
    offers: {
        label: 'Offer',
        icon: 'file-sign',
        getDetails: ({ id, programId }) => ({ programId, href: `/offer/${id}/edit` }),
    },
    templates: {
        label: 'Template',
        icon: 'file-document-outline',
        getDetails: ({ id, name }) => ({ name, href: `/template/${id}` }),
    },
    drafts: {
        label: 'Message',
        icon: 'email-outline',
        getDetails: ({ id, programId, status }) => ({
            programId,
            href: status === 'sent' ? `/message/${id}` : `/compose?draftId=${id}`,
        }),
    },
    customStaffMembers: {
        label: 'Coach',
        icon: 'whistle-outline',
        getDetails: ({ name, programId }) => ({ name, programId, href: `/program/${programId}?section=staff` }),
    },
    alertReads: { label: 'Alert marked as read', icon: 'bell-outline', getDetails: () => ({}) },
};

/** A tombstone has no content, so a deleted record is named by its type alone. */
export function summarizeRecord<Type extends RecordType>({
    type,
    value,
}: LocalRecord<Type>): RecordDetails & { title: string; icon: IconName } {
    const { label, icon, getDetails }: RecordPresentation<RecordsByType[Type]> = PRESENTATIONS[type];
    return value ? { title: label, icon, ...getDetails(value) } : { title: `${label} deleted`, icon: 'trash-can-outline' };
}
