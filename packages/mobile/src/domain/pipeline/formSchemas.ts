import { z } from 'zod';

import { buildSocialUrl } from '@/domain/coaches';
import { emailSchema, notesSchema, phoneSchema, requireValue, textSchema } from '@/domain/validation/fieldSchemas';

import { CONTACT_TYPES } from './contactLogs';

export const customCoachSchema = z.object({
    name: requireValue(textSchema, 'Enter the coach’s name.'),
    title: textSchema,
    email: emailSchema,
    phone: phoneSchema,
    social: textSchema.refine(
        (social) => social === '' || buildSocialUrl(social) !== null,
        'Enter an X handle like @coachsmith, or a link to the profile.'
    ),
});

export const contactLogSchema = z.object({
    type: z.enum(CONTACT_TYPES),
    direction: z.enum(['outbound', 'inbound']),
    date: z.iso.date(),
    coach: z.object({ staffId: z.string().nullable(), customStaffId: z.string().nullable(), coachName: textSchema }),
    notes: notesSchema,
});

export type ContactLogValues = z.infer<typeof contactLogSchema>;
