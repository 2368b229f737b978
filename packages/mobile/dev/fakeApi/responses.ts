import type { FakeResponse, Schemas } from './types';

export const NO_CONTENT: FakeResponse = { status: 204 };

export function createJsonResponse<Body>(body: Body): FakeResponse {
    return { status: 200, body };
}

export function createErrorResponse(status: number, code: string, fields?: Schemas['Error']['fields']): FakeResponse {
    return { status, body: { code, message: `The fake API answered ${code}.`, fields } satisfies Schemas['Error'] };
}
