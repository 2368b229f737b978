import { selectSession } from '@/state/session/sessionSelectors';

import { createBackup, getServerAccount, startFakeServer } from '../fakeServer';
import { createFaultySockets, injectSyncFaults } from './faultyNetwork';
import { findDivergences, findLostWrites, findOrphanedRecords, findUnwrittenVersions } from './invariants';
import { addRandomSchool, deleteRandomRecord, saveRandomRecord } from './playerActions';
import { createRandom } from './random';
import { launchSimulatedDevice, type SimulatedDevice } from './simulatedDevice';

const STEP_COUNT = 100;
const STEP_INTERVALS_MS = [0, 0, 5, 30, 300, 1_000, 4_000];
// Longer than the longest retry delay plus the latest delivery of a request.
const RECOVERY_DURATION_MS = 300_000;

async function createSimulation(seed: number) {
    const random = createRandom(seed);
    const api = startFakeServer();
    const sockets = createFaultySockets(api, random);
    const launchDevice = () => launchSimulatedDevice(api, random, sockets.openSocket);
    const devices = [await launchDevice(), await launchDevice(), await launchDevice()];
    return { random, api, sockets, devices, backups: [createBackup(api)] };
}

type Simulation = Awaited<ReturnType<typeof createSimulation>>;
type Step = (device: SimulatedDevice, simulation: Simulation) => unknown;

const restoreBackup: Step = (_device, { api, backups, random, sockets }) => {
    random.pickItem(backups)();
    api.database.epoch = String(Number(api.database.epoch) + 1);
    sockets.dropConnections();
};

const expireSession: Step = async ({ phone }, { api, random }) => {
    api.database.sessions.delete(phone.select(selectSession)?.token ?? '');
    api.database.socketServer.closeEndedSessions();
    await jest.advanceTimersByTimeAsync(random.pickItem(STEP_INTERVALS_MS));
    await phone.signIn();
};

// Most timers deliver a response or finish a write, so the crash often falls between two storage writes.
const crashAfterNextTimer: Step = async (device) => {
    await jest.advanceTimersToNextTimerAsync();
    await device.crashApp();
};

const WEIGHTED_STEPS: [weight: number, step: Step][] = [
    [24, (device, { random }) => device.performAction(saveRandomRecord(random))],
    [9, (device, { random }) => device.performAction(deleteRandomRecord(random))],
    [3, (device, { random }) => device.performAction(addRandomSchool(random))],
    [3, (device) => device.undoLastAction()],
    [5, ({ phone }, { random }) => phone.services.network.setOnline(random.getFraction() < 0.6)],
    [2, ({ phone }, { random }) => phone.services.appState.setForeground(random.getFraction() < 0.6)],
    [5, crashAfterNextTimer],
    [1, (device) => device.changeClock()],
    [1, expireSession],
    [1, (_device, { sockets }) => sockets.dropConnections()],
    [2, (_device, { api, backups }) => backups.push(createBackup(api))],
    [1, restoreBackup],
];
const STEPS = WEIGHTED_STEPS.flatMap(([weight, step]) => Array<Step>(weight).fill(step));

async function runFaultyPeriod(simulation: Simulation): Promise<void> {
    const { api, devices, random } = simulation;
    const endFaults = injectSyncFaults(api, random);
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
        await random.pickItem(STEPS)(random.pickItem(devices), simulation);
        await jest.advanceTimersByTimeAsync(random.pickItem(STEP_INTERVALS_MS));
    }
    endFaults();
}

/** Requests no sync: the app's own triggers must suffice. The offline restart leaves each phone with what it stored. */
async function runRecoveryPeriod({ devices }: Simulation): Promise<void> {
    for (const { phone } of devices) {
        phone.services.network.setOnline(true);
        phone.services.appState.setForeground(true);
    }
    await jest.advanceTimersByTimeAsync(RECOVERY_DURATION_MS);
    for (const { phone } of devices) {
        await phone.setOnline(false);
        await phone.restartApp();
    }
}

/** Runs three phones of one account through random edits and faults. Returns the violated invariants. */
export async function runSimulation(seed: number): Promise<string[]> {
    // The app takes its backoff jitter from Math.random.
    const randomSpy = jest.spyOn(Math, 'random').mockImplementation(createRandom(seed).getFraction);
    const simulation = await createSimulation(seed);
    await runFaultyPeriod(simulation);
    await runRecoveryPeriod(simulation);
    randomSpy.mockRestore();

    const { rows } = getServerAccount(simulation.api);
    const writes = simulation.devices.flatMap((device) => device.writes);
    return [
        ...simulation.devices.flatMap((device) => findDivergences(device.listRecords(), rows)),
        ...findLostWrites(writes, rows),
        ...findUnwrittenVersions(writes, rows),
        ...findOrphanedRecords(rows),
    ];
}
