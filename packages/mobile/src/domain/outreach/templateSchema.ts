import { z } from 'zod';

import { createTextSchema, textSchema } from '@/domain/validation/fieldSchemas';
import { MAX_BODY_LENGTH, MAX_TEXT_LENGTH } from '@/domain/validation/limits';

import { findTemplateError } from './templateValidation';

function createTemplateTextSchema(maxLength: number, emptyMessage: string) {
    return createTextSchema(maxLength)
        .min(1, emptyMessage)
        .superRefine((text, context) => {
            const message = findTemplateError(text);
            if (message !== null) context.addIssue({ code: 'custom', message });
        });
}

const sharedFields = {
    name: textSchema.min(1, 'Give the template a name.'),
    body: createTemplateTextSchema(MAX_BODY_LENGTH, 'Write the message.'),
};

export const templateSchema = z.discriminatedUnion('channel', [
    z.object({
        ...sharedFields,
        channel: z.literal('email'),
        subject: createTemplateTextSchema(MAX_TEXT_LENGTH, 'Add a subject.'),
    }),
    z.object({ ...sharedFields, channel: z.literal('dm'), subject: z.string().overwrite(() => '') }),
]);

export type TemplateFormValues = z.infer<typeof templateSchema>;
