import { isProfileField, PROFILE_FIELDS } from '../profile/fields';
import { formatList } from '../text';
import type { RejectedFields } from './localRecords';

// The only rejection that the server does not attribute to a field is the limit on records per account.
const ACCOUNT_LIMIT_FIELD_NAME = 'nonFieldErrors';

const FIELD_LABELS: Partial<Record<string, string>> = {
    amountPerYearUsd: 'Amount per year',
    body: 'Message',
    coachName: 'Coach',
    costOfAttendanceUsd: 'Cost of attendance',
    date: 'Date',
    deadline: 'Deadline',
    email: 'Email',
    followUpDate: 'Follow-up date',
    guaranteedYears: 'Years guaranteed',
    name: 'Name',
    nilNotes: 'NIL details',
    notes: 'Notes',
    recipient: 'To',
    social: 'Social',
    subject: 'Subject',
    title: 'Title',
};

function findFieldLabel(fieldName: string): string | undefined {
    return isProfileField(fieldName) ? PROFILE_FIELDS[fieldName].label : FIELD_LABELS[fieldName];
}

/** Tells the player what to fix. The record's form then names the limit at that field. */
export function describeRejection(fields: RejectedFields): string {
    if (ACCOUNT_LIMIT_FIELD_NAME in fields) {
        return 'Your account is full at 50,000 items. Delete some old ones, then save this again.';
    }
    const labels = Object.keys(fields).flatMap((fieldName) => findFieldLabel(fieldName) ?? []);
    return labels.length > 0
        ? `Check ${formatList(labels.map((label) => `“${label}”`))}, then save again.`
        : 'Leadoff couldn’t accept this. Edit it and save again.';
}
