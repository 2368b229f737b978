import { buildContactLog, buildOffer } from '@test/builders';
import { startFakeServer } from '@test/fakeServer';
import { launchSignedInPhone, settleApp, type TestPhone } from '@test/testPhone';

import { requestSync } from '../../sync/syncThunks';
import { selectContactLogs, selectOffers, selectRecordById } from '../recordSelectors';
import { saveRecord } from '../recordThunks';

const log = buildContactLog();
let phone: TestPhone;

beforeEach(async () => {
    phone = await launchSignedInPhone(startFakeServer());
    phone.dispatch(saveRecord('contactLogs', log));
    phone.dispatch(saveRecord('offers', buildOffer()));
});

it('keeps the identity of a record when another of its type is saved', () => {
    const previousLog = phone.select((state) => selectRecordById(state, 'contactLogs', log.id));

    phone.dispatch(saveRecord('contactLogs', buildContactLog()));

    expect(phone.select(selectContactLogs)).toContain(previousLog);
});

it('keeps the identity of a list when a record of another type is saved', () => {
    const previousOffers = phone.select(selectOffers);

    phone.dispatch(saveRecord('contactLogs', buildContactLog()));

    expect(phone.select(selectOffers)).toBe(previousOffers);
});

it('keeps the identity of a list when the server acknowledges and echoes its records', async () => {
    const previousLogs = phone.select(selectContactLogs);

    await settleApp();

    expect(phone.select(selectContactLogs)).toBe(previousLogs);
});

it('keeps the identity of all records state after a sync with nothing new', async () => {
    await settleApp();
    const previousTables = phone.select((state) => state.records);

    await phone.dispatch(requestSync());

    expect(phone.select((state) => state.records)).toBe(previousTables);
});
