import { z } from 'zod';

import { emailSchema, requireValue } from './validation/fieldSchemas';

export const SIGN_IN_CODE_LENGTH = 8;

export const emailFormSchema = z.object({ email: requireValue(emailSchema, 'Enter your email address.') });

export const codeFormSchema = z.object({
    code: z
        .string()
        .overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase())
        .length(SIGN_IN_CODE_LENGTH, `The code has ${SIGN_IN_CODE_LENGTH} characters.`),
});

export const signInLinkSchema = z.object({ email: z.email().toLowerCase(), token: z.string().min(1) });

export type SignInLink = z.output<typeof signInLinkSchema>;
