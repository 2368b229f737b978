import { getCoachId, type Coach } from '@/domain/coaches';
import { compareLogsByRecency } from '@/domain/pipeline/contactLogs';
import type { ContactLog } from '@/domain/records';

import { getCoachAddress, type Channel } from './message';

/**
 * Prefers the coach of the latest contact, then a coach that the player added, the recruiting coach and the order of
 * `coaches`. A coach with no address for `channel` is chosen only when no coach has one.
 */
export function chooseDefaultCoach(coaches: readonly Coach[], logs: readonly ContactLog[], channel: Channel): Coach | null {
    const contactedCoaches = [...logs]
        .sort(compareLogsByRecency)
        .flatMap((log) => coaches.find(({ id }) => id === getCoachId(log)) ?? []);
    const candidates = [
        ...contactedCoaches,
        ...coaches.filter(({ source }) => source === 'custom'),
        ...coaches.filter(({ role }) => role === 'recruiting'),
        ...coaches,
    ];
    return candidates.find((coach) => getCoachAddress(coach, channel) !== null) ?? candidates[0] ?? null;
}
