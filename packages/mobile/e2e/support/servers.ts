import path from 'node:path';

const APP_PORT = '8181';
const API_PORT = '8100';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../../../..');
export const APP_URL = process.env.E2E_APP_URL ?? `http://localhost:${APP_PORT}`;
export const API_URL = process.env.E2E_API_URL ?? `http://localhost:${API_PORT}`;

function getDatabaseUrl() {
    const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost/leadoff');
    url.pathname += '_e2e';
    return url.href;
}

/** Django on a database of its own, and the exported dev entry. With E2E_APP_URL, the tests use servers that are already running. */
export function getWebServers() {
    if (process.env.E2E_APP_URL) {
        return [];
    }
    return [
        {
            command: `npm run dev:database && npm run dev:server -- --port ${API_PORT} --log-level warning`,
            cwd: REPOSITORY_ROOT,
            env: { DATABASE_URL: getDatabaseUrl(), LOG_LEVEL: 'ERROR' },
            url: `${API_URL}/health`,
            timeout: 300_000,
        },
        {
            command: `npm run preview -- --port ${APP_PORT}`,
            env: { EXPO_PUBLIC_DEV_API_PORT: API_PORT },
            url: APP_URL,
            timeout: 600_000,
        },
    ];
}
