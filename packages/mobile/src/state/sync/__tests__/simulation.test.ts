import { runSimulation } from '@test/simulation/runSimulation';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 10);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

describe('three devices under random edits and faults', () => {
    it.each(SEEDS)('converge and lose no saved record with seed %i', async (seed) => {
        expect(await runSimulation(seed)).toEqual([]);
    });
});
