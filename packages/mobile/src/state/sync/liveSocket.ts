import { calculateBackoffMs } from '@/domain/sync/backoff';
import type { Services, Socket } from '@/services/types';

// A server that accepts connections and closes them at once must not reset the backoff.
const MIN_STABLE_CONNECTION_MS = 30_000;

interface LiveSocketHandlers {
    onMessage(messageType: unknown): void;
    /** Called when an open connection is lost. */
    onDisconnect(): void;
}

function parseMessageType(data: string): unknown {
    try {
        return JSON.parse(data).type;
    } catch {
        return null;
    }
}

/** Keeps an authenticated socket to /ws/changes open, reconnecting with backoff. Returns a function that closes it. */
export function connectLiveSocket(services: Services, token: string, handlers: LiveSocketHandlers): () => void {
    const url = `${services.apiBaseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws/changes`;
    let socket: Socket;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;
    let connectedAt: number | null = null;
    let isClosed = false;

    function handleOpen(): void {
        if (isClosed) return;
        connectedAt = services.clock.getTime();
        socket.send(JSON.stringify({ token }));
    }

    function handleMessage(data: string): void {
        if (isClosed) return;
        handlers.onMessage(parseMessageType(data));
    }

    function handleClose(): void {
        if (isClosed) return;
        const wasStable = connectedAt !== null && services.clock.getTime() - connectedAt >= MIN_STABLE_CONNECTION_MS;
        failureCount = wasStable ? 1 : failureCount + 1;
        reconnectTimer = setTimeout(openSocket, calculateBackoffMs(failureCount, Math.random()));
        if (connectedAt !== null) {
            handlers.onDisconnect();
        }
    }

    function openSocket(): void {
        connectedAt = null;
        socket = services.openSocket(url, { onOpen: handleOpen, onMessage: handleMessage, onClose: handleClose });
    }

    openSocket();
    return () => {
        isClosed = true;
        clearTimeout(reconnectTimer);
        socket.close();
    };
}
