import { z } from 'zod';

const notificationTargetSchema = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('coachChange'), programId: z.string() }),
    z.object({ kind: z.literal('followUp'), programId: z.string() }),
    z.object({ kind: z.literal('offerDeadline'), programId: z.string() }),
    z.object({ kind: z.literal('upNext') }),
    z.object({ kind: z.literal('portalDeadline') }),
]);

/** The data of a push or a reminder, which says what a tap on it opens. */
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** Returns null for data that this release does not know. */
export function parseNotificationTarget(data: unknown): NotificationTarget | null {
    return notificationTargetSchema.safeParse(data).data ?? null;
}
