const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
// Spreads consecutive seeds over the generator's range.
const SEED_MULTIPLIER = 1_327_217_885;

/** A Lehmer generator. Equal values of `seed`, a positive integer, give equal sequences. */
export function createRandom(seed: number) {
    let state = (seed * SEED_MULTIPLIER) % MODULUS;

    function getFraction(): number {
        state = (state * MULTIPLIER) % MODULUS;
        return state / MODULUS;
    }

    function getInteger(exclusiveMaximum: number): number {
        return Math.floor(getFraction() * exclusiveMaximum);
    }

    function pickItem<Item>(items: readonly Item[]): Item {
        const item = items[getInteger(items.length)];
        if (item === undefined) {
            throw new Error('items must not be empty');
        }
        return item;
    }

    return { getFraction, getInteger, pickItem };
}

export type Random = ReturnType<typeof createRandom>;
