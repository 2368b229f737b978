import type { Profile, Template } from '@/domain/records';

export interface BuiltInTemplate extends Omit<Template, 'updatedAt'> {
    description: string;
    /** The only mode in which the template is offered. Absent when its wording suits both. */
    mode?: Profile['mode'];
}
