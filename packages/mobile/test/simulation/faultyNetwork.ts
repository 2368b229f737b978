import type { Services } from '@/services/types';
import type { FakeOutcome } from '@dev/fakeApi/axiosAdapter';
import type { FakeApi } from '@dev/fakeApi/createFakeApi';
import { createErrorResponse } from '@dev/fakeApi/responses';
import type { FakeResponse } from '@dev/fakeApi/types';

import { CAPTIVE_PORTAL_RESPONSE } from '../fakeServer';
import type { Random } from './random';

const FAULT_PROBABILITY = 0.35;
const MAX_LATENCY_MS = 1_500;
const MAX_LATE_DELIVERY_MS = 30_000;

type Fault = (deliver: () => FakeResponse, deliverLate: () => void) => FakeOutcome;

const FAULTS: Record<string, Fault> = {
    dropRequest: () => 'networkError',
    dropResponse(deliver) {
        deliver();
        return 'networkError';
    },
    deliverAfterTimeout(_deliver, deliverLate) {
        deliverLate();
        return 'timeout';
    },
    repeatRequest(deliver, deliverLate) {
        deliverLate();
        return deliver();
    },
    answerWithServerError: () => createErrorResponse(503, 'unavailable'),
    answerWithCaptivePortal: () => CAPTIVE_PORTAL_RESPONSE,
};

export function waitRandomly(random: Random, maxDelayMs: number): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, random.getInteger(maxDelayMs)));
}

/** Delays every sync request and response, and drops or repeats some. Returns a function that ends the faults. */
export function injectSyncFaults(api: FakeApi, random: Random): () => void {
    return api.overrideEndpoint('PUT /sync', async (deliver) => {
        const deliverLate = () => void waitRandomly(random, MAX_LATE_DELIVERY_MS).then(deliver);
        await waitRandomly(random, MAX_LATENCY_MS);
        const outcome =
            random.getFraction() < FAULT_PROBABILITY ? random.pickItem(Object.values(FAULTS))(deliver, deliverLate) : deliver();
        await waitRandomly(random, MAX_LATENCY_MS);
        return outcome;
    });
}

/** Sockets that delay their messages. `dropConnections` loses the messages in transit. */
export function createFaultySockets(api: FakeApi, random: Random) {
    const dropFunctions = new Set<() => void>();

    const openSocket: Services['openSocket'] = (url, handlers) => {
        const socket = api.openSocket(url, {
            onOpen: handlers.onOpen,
            onClose: dropConnection,
            onMessage: (data) =>
                void waitRandomly(random, MAX_LATENCY_MS).then(() => dropFunctions.has(dropConnection) && handlers.onMessage(data)),
        });
        function dropConnection(): void {
            socket.close();
            if (dropFunctions.delete(dropConnection)) {
                handlers.onClose();
            }
        }
        dropFunctions.add(dropConnection);
        return { send: socket.send, close: dropConnection };
    };

    return { openSocket, dropConnections: () => [...dropFunctions].forEach((dropConnection) => dropConnection()) };
}
