import type { components } from '@/services/api.generated';

type Schemas = components['schemas'];

export type Profile = Schemas['Profile'];
export type PipelineEntry = Schemas['PipelineEntry'];
export type ContactLog = Schemas['ContactLog'];
export type Offer = Schemas['Offer'];
export type Template = Schemas['Template'];
export type Draft = Schemas['Draft'];
export type CustomStaffMember = Schemas['CustomStaffMember'];
export type AlertRead = Schemas['AlertRead'];

export interface RecordsByType {
    profiles: Profile;
    pipelineEntries: PipelineEntry;
    contactLogs: ContactLog;
    offers: Offer;
    templates: Template;
    drafts: Draft;
    customStaffMembers: CustomStaffMember;
    alertReads: AlertRead;
}

export type RecordType = keyof RecordsByType;

export const RECORD_TYPES = [
    'profiles',
    'pipelineEntries',
    'contactLogs',
    'offers',
    'templates',
    'drafts',
    'customStaffMembers',
    'alertReads',
] as const satisfies readonly RecordType[];

/** The content of a record. The store assigns `id` and `updatedAt`. */
export type RecordFields<Type extends RecordType> = Omit<RecordsByType[Type], 'id' | 'updatedAt'>;

/** Replaces the content of one record, or deletes the record when `fields` is null. */
export type RecordChange<Type extends RecordType = RecordType> = {
    [Key in Type]: { type: Key; id: string; fields: RecordFields<Key> | null };
}[Type];

export function createRecordChange<Type extends RecordType>(
    type: Type,
    id: string,
    fields: RecordFields<Type> | null
): RecordChange {
    // TypeScript cannot narrow a generic pair of `type` and `fields` to one member of the union.
    return { type, id, fields } as RecordChange;
}
