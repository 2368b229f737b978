import { selectPipelineSchools } from '@/state/pipeline/pipelineSelectors';
import { moveSchool } from '@/state/pipeline/pipelineThunks';
import { selectOffers, selectPipelineEntries } from '@/state/records/recordSelectors';
import { applyRecordChanges, deleteRecord, ensurePipelineEntry, saveRecord, updateRecord } from '@/state/records/recordThunks';
import { ANGELO_STATE, buildContactLog, buildOffer, buildPipelineEntry, ST_EDWARDS, UT_TYLER } from '@test/builders';
import { startFakeServer } from '@test/fakeServer';
import { launchSignedInPhone, settleApp, type TestPhone } from '@test/testPhone';

const HOUR_MS = 3_600_000;
const offer = buildOffer();
const entry = buildPipelineEntry({ notes: 'Great facilities' });
let phoneA: TestPhone;
let phoneB: TestPhone;

function setClockOneHourSlow(phone: TestPhone) {
    phone.services.clock.getTime = () => Date.now() - HOUR_MS;
}

async function syncAndDisconnectBoth() {
    await settleApp();
    await phoneA.setOnline(false);
    await phoneB.setOnline(false);
}

function listProgramIds(phone: TestPhone) {
    return phone.select(selectPipelineSchools).map((school) => school.programId);
}

beforeEach(async () => {
    const api = startFakeServer();
    phoneA = await launchSignedInPhone(api);
    phoneB = await launchSignedInPhone(api);
});

it('keeps the edit of a phone whose clock is one hour slow', async () => {
    setClockOneHourSlow(phoneB);
    phoneA.dispatch(saveRecord('pipelineEntries', entry));
    await settleApp();

    phoneB.dispatch(updateRecord('pipelineEntries', entry.id, { notes: 'Edited on the slow phone' }));
    await settleApp();

    expect(phoneA.select(selectPipelineEntries)).toMatchObject([{ notes: 'Edited on the slow phone' }]);
});

it.each([
    ['deletion', () => [phoneA, phoneB] as const],
    ['edit', () => [phoneB, phoneA] as const],
])('deletes an offer that was edited and then deleted when the %s syncs first', async (_change, getSyncOrder) => {
    const [firstPhone, secondPhone] = getSyncOrder();
    phoneA.dispatch(saveRecord('offers', offer));
    await syncAndDisconnectBoth();
    phoneB.dispatch(updateRecord('offers', offer.id, { notes: 'Edited offline' }));
    await settleApp();
    phoneA.dispatch(deleteRecord('offers', offer.id));

    await firstPhone.setOnline(true);
    await secondPhone.setOnline(true);

    expect([phoneA.select(selectOffers), phoneB.select(selectOffers)]).toEqual([[], []]);
});

it('keeps an offer that was edited after its deletion on another phone', async () => {
    phoneA.dispatch(saveRecord('offers', offer));
    await syncAndDisconnectBoth();
    phoneA.dispatch(deleteRecord('offers', offer.id));
    await phoneA.setOnline(true);

    phoneB.dispatch(updateRecord('offers', offer.id, { notes: 'Still on the table' }));
    await phoneB.setOnline(true);

    expect(phoneA.select(selectOffers)).toMatchObject([{ notes: 'Still on the table' }]);
});

it('gives a tie to the copy on the server', async () => {
    phoneA.dispatch(saveRecord('offers', offer));
    await syncAndDisconnectBoth();
    phoneA.dispatch(updateRecord('offers', offer.id, { notes: 'Synced first' }));
    phoneB.dispatch(updateRecord('offers', offer.id, { notes: 'Synced second' }));

    await phoneA.setOnline(true);
    await phoneB.setOnline(true);

    expect(phoneB.select(selectOffers)).toMatchObject([{ notes: 'Synced first' }]);
});

it('keeps a dragged order through an edit, a restart and a sync', async () => {
    phoneA.dispatch(ensurePipelineEntry(ANGELO_STATE));
    phoneA.dispatch(ensurePipelineEntry(UT_TYLER));
    phoneA.dispatch(ensurePipelineEntry(ST_EDWARDS));
    await syncAndDisconnectBoth();
    phoneA.dispatch(moveSchool(ST_EDWARDS, 0));
    phoneA.dispatch(updateRecord('pipelineEntries', entry.id, { notes: 'Edited after the drag' }));
    await settleApp();

    await phoneA.restartApp();
    await phoneA.setOnline(true);
    await phoneB.setOnline(true);

    const expectedOrder = [ST_EDWARDS, ANGELO_STATE, UT_TYLER];
    expect([listProgramIds(phoneA), listProgramIds(phoneB)]).toEqual([expectedOrder, expectedOrder]);
});

describe('blank pipeline entries', () => {
    it('never replace an entry with notes from another phone', async () => {
        await phoneB.setOnline(false);
        phoneA.dispatch(saveRecord('pipelineEntries', entry));
        await settleApp();

        phoneB.dispatch(ensurePipelineEntry(ANGELO_STATE));
        await phoneB.setOnline(true);

        expect(phoneB.select(selectPipelineEntries)).toMatchObject([{ notes: 'Great facilities' }]);
    });

    it('can be undone offline without deleting an entry with notes from another phone', async () => {
        await phoneB.setOnline(false);
        phoneA.dispatch(saveRecord('pipelineEntries', entry));
        await settleApp();

        phoneB.dispatch(applyRecordChanges(phoneB.dispatch(ensurePipelineEntry(ANGELO_STATE))));
        await phoneB.setOnline(true);

        expect(phoneB.select(selectPipelineEntries)).toMatchObject([{ notes: 'Great facilities' }]);
    });

    it('bring back a removed school for which another phone logged a contact', async () => {
        phoneA.dispatch(saveRecord('pipelineEntries', entry));
        await syncAndDisconnectBoth();
        phoneA.dispatch(deleteRecord('pipelineEntries', entry.id));
        phoneB.dispatch(saveRecord('contactLogs', buildContactLog()));

        await phoneA.setOnline(true);
        await phoneB.setOnline(true);

        expect(phoneA.select(selectPipelineEntries)).toMatchObject([{ programId: ANGELO_STATE, notes: '' }]);
    });

    it('lose to a removal that a slow phone has undone', async () => {
        phoneA.dispatch(saveRecord('pipelineEntries', entry));
        setClockOneHourSlow(phoneA);
        const inverseChanges = phoneA.dispatch(deleteRecord('pipelineEntries', entry.id));
        await syncAndDisconnectBoth();
        phoneB.dispatch(ensurePipelineEntry(ANGELO_STATE));
        await phoneB.setOnline(true);

        phoneA.dispatch(applyRecordChanges(inverseChanges));
        await phoneA.setOnline(true);

        expect(phoneB.select(selectPipelineEntries)).toMatchObject([{ notes: 'Great facilities' }]);
    });
});
