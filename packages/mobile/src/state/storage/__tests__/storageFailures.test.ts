import { selectHasWriteFailed } from '@/state/device/deviceSelectors';
import { refreshProgram } from '@/state/directory/api/programApi';
import { selectContactLogs } from '@/state/records/recordSelectors';
import { saveRecord, updateRecord } from '@/state/records/recordThunks';
import { restoreSession } from '@/state/session/sessionLifecycle';
import { selectSessionPhase } from '@/state/session/sessionSelectors';
import { getRecordKeyPrefix } from '@/state/storageKeys';
import { selectCorruptRecordCount } from '@/state/sync/syncSelectors';
import { requestSync } from '@/state/sync/syncThunks';
import type { FakeApi } from '@dev/fakeApi/createFakeApi';
import { buildContactLog, buildProgram } from '@test/builders';
import { listServerRecords, startFakeServer } from '@test/fakeServer';
import { launchSignedInPhone, settleApp } from '@test/testPhone';

const MEGABYTE = 1024 * 1024;
const log = buildContactLog();
let api: FakeApi;
let phone: Awaited<ReturnType<typeof launchSignedInPhone>>;

const getLogKey = () => `${getRecordKeyPrefix(phone.session.accountId)}contactLogs/${log.id}`;

/** Returns a function that makes storage accept every write again. */
function refuseWrites(isRefused: (key: string, text: string) => boolean = () => true) {
    const { values } = phone.services.storage;
    const setValue = jest.spyOn(values, 'set').mockImplementation((key, text) => {
        if (isRefused(key, text)) {
            throw new Error(`Storage refused key ${key}`);
        }
        return Map.prototype.set.call(values, key, text);
    });
    return () => setValue.mockRestore();
}

async function saveLog() {
    phone.dispatch(saveRecord('contactLogs', log));
    await settleApp();
}

async function browseThreeMegabytesOfPrograms() {
    api.database.programs = Array.from({ length: 96 }, (_, index) =>
        buildProgram({ id: `program-${index}`, name: 'x'.repeat(MEGABYTE / 32) })
    );
    api.database.programs.forEach(({ id }) => phone.dispatch(refreshProgram(id)));
    await settleApp();
}

beforeEach(async () => {
    api = startFakeServer();
    phone = await launchSignedInPhone(api);
});

it('writes one key for one edit', async () => {
    await saveLog();
    await phone.setOnline(false);
    const setValue = jest.spyOn(phone.services.storage.values, 'set');

    phone.dispatch(updateRecord('contactLogs', log.id, { notes: 'Edited' }));
    await settleApp();

    expect(setValue.mock.calls).toEqual([[getLogKey(), expect.stringContaining('"formatVersion":1')]]);
});

it('keeps a queued log after 3 MB of directory when storage refuses values over 2 MB', async () => {
    refuseWrites((_key, text) => text.length > 2 * MEGABYTE);
    await browseThreeMegabytesOfPrograms();
    await phone.setOnline(false);
    await saveLog();

    await phone.restartApp();

    expect(phone.select(selectContactLogs)).toHaveLength(1);
});

describe.each(['getAllKeys', 'multiGet', 'getItem'] as const)('a launch on which %s fails', (methodName) => {
    async function restartWithFailingRead() {
        const readSpy = jest.spyOn(phone.services.storage, methodName).mockRejectedValue(new Error('I/O error'));
        await phone.restartApp();
        readSpy.mockRestore();
    }

    beforeEach(async () => {
        await phone.setOnline(false);
        await saveLog();
    });

    it('reports the failure', async () => {
        await restartWithFailingRead();

        expect(phone.select(selectSessionPhase)).toBe('storageFailed');
    });

    it('overwrites nothing', async () => {
        const expectedValues = new Map(phone.services.storage.values);

        await restartWithFailingRead();
        await phone.setOnline(true);

        expect(phone.services.storage.values).toEqual(expectedValues);
    });

    it('has the queued log after a retry', async () => {
        await restartWithFailingRead();

        await phone.dispatch(restoreSession());

        expect(phone.select(selectContactLogs)).toHaveLength(1);
    });
});

describe('a failed write', () => {
    it('is reported', async () => {
        refuseWrites();

        await saveLog();

        expect(phone.select(selectHasWriteFailed)).toBe(true);
    });

    it('does not keep the record from the server', async () => {
        refuseWrites();

        await saveLog();

        expect(listServerRecords(api, 'contactLogs')).toHaveLength(1);
    });

    it('is repeated by a retry', async () => {
        await phone.setOnline(false);
        const acceptWrites = refuseWrites();
        await saveLog();
        acceptWrites();

        await phone.dispatch(requestSync());
        await phone.restartApp();

        expect(phone.select(selectContactLogs)).toHaveLength(1);
    });

    it('is repeated after the session has expired', async () => {
        const acceptWrites = refuseWrites();
        api.database.sessions.clear();
        await saveLog();
        acceptWrites();

        await phone.signIn();

        expect(listServerRecords(api, 'contactLogs')).toHaveLength(1);
    });

    it('of a pulled record keeps the stored cursor before that record', async () => {
        const acceptWrites = refuseWrites((key) => key === getLogKey());
        const otherPhone = await launchSignedInPhone(api);
        otherPhone.dispatch(saveRecord('contactLogs', log));
        await settleApp();
        acceptWrites();

        await phone.restartApp();

        expect(phone.select(selectContactLogs)).toHaveLength(1);
    });
});

describe('a corrupt record', () => {
    const CORRUPT_TEXT = '{"formatVersion":1,"data":{"type":"conta';

    beforeEach(async () => {
        await saveLog();
        phone.services.storage.values.set(getLogKey(), CORRUPT_TEXT);
        await phone.restartApp();
    });

    it('is reported', () => {
        expect(phone.select(selectCorruptRecordCount)).toBe(1);
    });

    it('is pulled again', () => {
        expect(phone.select(selectContactLogs)).toHaveLength(1);
    });

    it('keeps its text under another key', () => {
        expect([...phone.services.storage.values.values()]).toContain(CORRUPT_TEXT);
    });
});

it('does not open or overwrite a record of a later format version', async () => {
    const storedText = '{"formatVersion":2,"data":{}}';
    await saveLog();
    phone.services.storage.values.set(getLogKey(), storedText);

    await phone.restartApp();

    expect([phone.select(selectSessionPhase), phone.services.storage.values.get(getLogKey())]).toEqual([
        'storageFailed',
        storedText,
    ]);
});
