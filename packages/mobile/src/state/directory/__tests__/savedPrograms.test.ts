import { addSchool, removeSchool } from '@/state/pipeline/pipelineThunks';
import { ensurePipelineEntry } from '@/state/records/recordThunks';
import { ANGELO_STATE, buildProgram } from '@test/builders';
import { startFakeServer } from '@test/fakeServer';
import { launchSignedInPhone, settleApp } from '@test/testPhone';

import { selectSavedPrograms } from '../directorySlice';

const ENDPOINT = 'GET /programs/details';

async function launchWithSchool() {
    const api = startFakeServer();
    const phone = await launchSignedInPhone(api);
    phone.dispatch(ensurePipelineEntry(ANGELO_STATE));
    await settleApp();
    return { api, phone };
}

it('keeps the staff of a pipeline school through an offline restart', async () => {
    const { phone } = await launchWithSchool();

    await phone.setOnline(false);
    await phone.restartApp();

    expect(phone.select(selectSavedPrograms)[ANGELO_STATE]?.staff).toHaveLength(3);
});

it('fetches a school that another device added', async () => {
    const { api } = await launchWithSchool();

    const secondPhone = await launchSignedInPhone(api);

    expect(secondPhone.select(selectSavedPrograms)[ANGELO_STATE]?.shortName).toBe('Angelo State');
});

it('fetches the staff of a school added offline after reconnecting', async () => {
    const { staff, events, ...summary } = buildProgram();
    const phone = await launchSignedInPhone(startFakeServer());
    await phone.setOnline(false);
    phone.dispatch(addSchool(summary));

    await phone.setOnline(true);

    expect(phone.select(selectSavedPrograms)[ANGELO_STATE]?.staff).toHaveLength(3);
});

it.each([
    ['2027-01-09T18:00:00-06:00', 1],
    ['2027-01-10T08:00:00-06:00', 2],
])('has fetched once a day after a launch at %s', async (launchTime, expectedRequestCount) => {
    const { api, phone } = await launchWithSchool();

    jest.setSystemTime(new Date(launchTime));
    await phone.restartApp();

    expect(api.listRequests(ENDPOINT)).toHaveLength(expectedRequestCount);
});

it('drops the stored copy of a removed school at the next launch', async () => {
    const { phone } = await launchWithSchool();
    phone.dispatch(removeSchool(ANGELO_STATE));
    await settleApp();

    await phone.restartApp();

    expect(await phone.services.storage.getAllKeys()).not.toContainEqual(expect.stringContaining(ANGELO_STATE));
});
