import type { RecordChange } from '@/domain/records';
import type { LocalRecord } from '@/domain/sync/localRecords';
import type { Services } from '@/services/types';
import { applyRecordChanges } from '@/state/records/recordThunks';
import type { AppThunk } from '@/state/types';
import type { FakeApi } from '@dev/fakeApi/createFakeApi';

import { createMemoryStorage } from '../memoryStorage';
import { launchSignedInPhone } from '../testPhone';
import { createTestServices } from '../testServices';
import { waitRandomly } from './faultyNetwork';
import type { Random } from './random';

const HOUR_MS = 3_600_000;
const CLOCK_SKEWS_MS = [0, 0, 250, -4_000, HOUR_MS, -HOUR_MS, -24 * HOUR_MS];
const MAX_WRITE_DELAY_MS = 20;
// An edit waits for at most one running flush of two writes, and then for its own write.
const MAX_SAVE_DURATION_MS = 3 * MAX_WRITE_DELAY_MS;

export interface PlayerWrite {
    record: LocalRecord;
    /** The timestamp of the version that the player saw and replaced, or 0. */
    replacedUpdatedAt: number;
    writtenAt: number;
    /** False if the app was killed before the write could reach storage. */
    isSaved: boolean;
}

/** Stores part of each batch at once and the rest after a delay. `interruptWrites` discards that rest. */
function createNonAtomicStorage(random: Random) {
    const storage = createMemoryStorage();
    let interruptionCount = 0;
    return {
        ...storage,
        interruptWrites: () => void (interruptionCount += 1),
        async multiSet(entries: [string, string][]) {
            const initialCount = interruptionCount;
            await storage.multiSet(entries.filter(() => random.getFraction() < 0.5));
            await waitRandomly(random, MAX_WRITE_DELAY_MS);
            await storage.multiSet(interruptionCount === initialCount ? entries : []);
        },
    };
}

/** A signed-in phone with a skewed clock, which records every write that its player makes. */
export async function launchSimulatedDevice(api: FakeApi, random: Random, openSocket: Services['openSocket']) {
    let clockSkewMs = random.pickItem(CLOCK_SKEWS_MS);
    let undoChanges: RecordChange[] = [];
    const writes: PlayerWrite[] = [];
    const storage = createNonAtomicStorage(random);
    const clock = { getTime: () => Date.now() + clockSkewMs };
    const phone = await launchSignedInPhone(api, { ...createTestServices(api), storage, clock, openSocket });
    const getTables = () => phone.select((state) => state.records);

    function performAction(action: AppThunk<RecordChange[]>): void {
        const previousTables = getTables();
        undoChanges = phone.dispatch(action);
        for (const record of undoChanges.flatMap(({ type, id }) => getTables()[type][id] ?? [])) {
            const replacedUpdatedAt = previousTables[record.type][record.id]?.updatedAt ?? 0;
            writes.push({ record, replacedUpdatedAt, writtenAt: Date.now(), isSaved: true });
        }
    }

    function crashApp(): Promise<void> {
        writes.filter((write) => Date.now() - write.writtenAt <= MAX_SAVE_DURATION_MS).forEach((write) => (write.isSaved = false));
        storage.interruptWrites();
        return phone.restartApp();
    }

    return {
        phone,
        writes,
        performAction,
        crashApp,
        undoLastAction: () => performAction(applyRecordChanges(undoChanges)),
        changeClock: () => void (clockSkewMs = random.pickItem(CLOCK_SKEWS_MS)),
        listRecords: () => Object.values(getTables()).flatMap((table): LocalRecord[] => Object.values(table)),
    };
}

export type SimulatedDevice = Awaited<ReturnType<typeof launchSimulatedDevice>>;
