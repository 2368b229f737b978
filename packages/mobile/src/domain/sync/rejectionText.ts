import type { RejectedFields } from './localRecords';

export function describeRejection(fields: RejectedFields): string {
    return `Check ${Object.keys(fields).join(', ')}, then save again.`;
}
