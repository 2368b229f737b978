import type { ContactLog } from '@/domain/records';
import { selectContactLogs, selectOffers, selectPendingRecords, selectRejection } from '@/state/records/recordSelectors';
import { applyRecordChanges, deleteRecord, saveRecord, updateRecord } from '@/state/records/recordThunks';
import type { FakeApi } from '@dev/fakeApi/createFakeApi';
import { buildContactLog, buildOffer, buildTemplate } from '@test/builders';
import { createBackup, delayResponses, listServerRecords, listSyncRequests, startFakeServer } from '@test/fakeServer';
import { launchSignedInPhone, settleApp, type TestPhone } from '@test/testPhone';

import { requestSync } from '../syncThunks';

const offer = buildOffer();
const invalidOffer = buildOffer({ amountPerYearUsd: 150_000 });
let api: FakeApi;
let phone: TestPhone;

function saveLogs(logs: ContactLog[]) {
    phone.dispatch(applyRecordChanges(logs.map((log) => ({ type: 'contactLogs', id: log.id, fields: log }))));
}

function listSentOffers() {
    return listSyncRequests(api).flatMap((request) => request.changes?.offers ?? []);
}

function getOfferRejection() {
    return phone.select((state) => selectRejection(state, 'offers', invalidOffer.id));
}

beforeEach(async () => {
    api = startFakeServer();
    phone = await launchSignedInPhone(api);
});

describe('the queue', () => {
    it('survives a restart while offline', async () => {
        await phone.setOnline(false);
        phone.dispatch(saveRecord('offers', offer));
        await settleApp();

        await phone.restartApp();
        await phone.setOnline(true);

        expect(listServerRecords(api, 'offers')).toMatchObject([{ id: offer.id }]);
    });

    it('sends only the last of several quick edits', async () => {
        phone.dispatch(saveRecord('offers', offer));
        await jest.advanceTimersByTimeAsync(200);
        phone.dispatch(updateRecord('offers', offer.id, { notes: 'Final' }));

        await settleApp();

        expect(listSentOffers()).toMatchObject([{ notes: 'Final' }]);
    });

    it('sends an edit at once when the app leaves the foreground', async () => {
        phone.dispatch(saveRecord('offers', offer));

        phone.services.appState.setForeground(false);
        await jest.advanceTimersByTimeAsync(0);

        expect(listServerRecords(api, 'offers')).toHaveLength(1);
    });

    it('sends an edit that was made while an earlier version was in flight', async () => {
        const releaseResponses = delayResponses(api, 'PUT /sync');
        phone.dispatch(saveRecord('offers', offer));
        await settleApp();
        phone.dispatch(updateRecord('offers', offer.id, { notes: 'Edited in flight' }));

        await releaseResponses();

        expect(listServerRecords(api, 'offers')).toMatchObject([{ notes: 'Edited in flight' }]);
    });

    it('keeps one request in flight at a time', async () => {
        const previousCount = listSyncRequests(api).length;
        delayResponses(api, 'PUT /sync');

        void phone.dispatch(requestSync());
        phone.dispatch(saveRecord('offers', offer));
        await settleApp();

        expect(listSyncRequests(api)).toHaveLength(previousCount + 1);
    });

    it('carries more records than one request or page holds to a second phone', async () => {
        saveLogs(Array.from({ length: 1_200 }, () => buildContactLog()));
        await settleApp();

        const secondPhone = await launchSignedInPhone(api);

        expect(secondPhone.select(selectContactLogs)).toHaveLength(1_200);
    });
});

describe('a queue with a log, an invalid offer and a log, after a 401 and a new sign-in', () => {
    beforeEach(async () => {
        api.database.sessions.clear();
        saveLogs([buildContactLog()]);
        phone.dispatch(saveRecord('offers', invalidOffer));
        saveLogs([buildContactLog()]);
        await settleApp();
        await phone.signIn();
    });

    it('stores both logs once', () => {
        expect(listServerRecords(api, 'contactLogs')).toHaveLength(2);
    });

    it('marks the offer with the rejected field', () => {
        expect(getOfferRejection()).toHaveProperty('amountPerYearUsd');
    });

    it('takes the rejected offer out of the queue', () => {
        expect(phone.select(selectPendingRecords)).toEqual([]);
    });

    it('keeps the offer and its rejection through a restart', async () => {
        await phone.restartApp();

        expect(phone.select(selectOffers)).toMatchObject([{ amountPerYearUsd: 150_000 }]);
        expect(getOfferRejection()).not.toBeNull();
    });

    it('sends the offer once it is corrected', async () => {
        phone.dispatch(updateRecord('offers', invalidOffer.id, { amountPerYearUsd: 15_000 }));
        await settleApp();

        expect(listServerRecords(api, 'offers')).toMatchObject([{ amountPerYearUsd: 15_000 }]);
        expect(getOfferRejection()).toBeNull();
    });
});

describe('a restored backup', () => {
    it.each([
        ['a new epoch', '2'],
        ['an unchanged epoch and a lower cursor', '1'],
    ])('gets back the lost records when the server reports %s', async (_description, epoch) => {
        const restoreBackup = createBackup(api);
        phone.dispatch(saveRecord('offers', offer));
        await settleApp();

        restoreBackup();
        api.database.epoch = epoch;
        await phone.dispatch(requestSync());

        expect(listServerRecords(api, 'offers')).toMatchObject([{ id: offer.id }]);
    });

    it('does not bring back a record that was deleted after the backup', async () => {
        const template = buildTemplate();
        phone.dispatch(saveRecord('templates', template));
        await settleApp();
        const restoreBackup = createBackup(api);
        phone.dispatch(deleteRecord('templates', template.id));
        await settleApp();

        restoreBackup();
        api.database.epoch = '2';
        await phone.dispatch(requestSync());

        expect(listServerRecords(api, 'templates')).toEqual([]);
    });
});
