import type { Services, SocketHandlers } from '@/services/types';

type MessageType = 'recordsChanged' | 'alertsChanged';

export interface SocketServer {
    openSocket: Services['openSocket'];
    notifyAccount(accountId: string, messageType: MessageType): void;
    /** Closes the sockets whose session is no longer valid. */
    closeEndedSessions(): void;
}

function sendMessage(client: SocketHandlers, type: MessageType): void {
    void Promise.resolve(JSON.stringify({ type })).then(client.onMessage);
}

export function createSocketServer(findAccountId: (token: string) => string | null): SocketServer {
    const tokensByClient = new Map<SocketHandlers, string>();

    function closeEndedSessions(): void {
        for (const [client, token] of tokensByClient) {
            if (findAccountId(token) === null) {
                tokensByClient.delete(client);
                void Promise.resolve().then(client.onClose);
            }
        }
    }

    return {
        closeEndedSessions,
        openSocket(_url, client) {
            void Promise.resolve().then(client.onOpen);
            return {
                send(data) {
                    tokensByClient.set(client, JSON.parse(data).token);
                    closeEndedSessions();
                    if (tokensByClient.has(client)) {
                        sendMessage(client, 'recordsChanged');
                        sendMessage(client, 'alertsChanged');
                    }
                },
                close: () => tokensByClient.delete(client),
            };
        },
        notifyAccount(accountId, messageType) {
            for (const [client, token] of tokensByClient) {
                if (findAccountId(token) === accountId) {
                    sendMessage(client, messageType);
                }
            }
        },
    };
}
