import { getAlertReadId, getPipelineEntryId, PROFILE_ID } from '@/domain/recordIds';
import { ANGELO_STATE, buildOffer, buildPipelineEntry, buildProfile, UT_TYLER } from '@test/builders';
import { startFakeServer } from '@test/fakeServer';
import { launchPhone, launchSignedInPhone, type TestPhone } from '@test/testPhone';

import { selectAlertReads, selectOffers, selectPipelineEntries, selectProfile, selectTemplates } from '../recordSelectors';
import { applyRecordChanges, deleteRecord, ensurePipelineEntry, saveRecord, updateRecord } from '../recordThunks';

const offer = buildOffer({ notes: 'Original' });
let phone: TestPhone;

beforeEach(async () => {
    phone = await launchSignedInPhone(startFakeServer());
});

describe('saveRecord', () => {
    it('gives each new record an id of its own', () => {
        const fields = { name: 'Camp', channel: 'email', subject: '', body: '' } as const;

        phone.dispatch(saveRecord('templates', fields));
        phone.dispatch(saveRecord('templates', fields));

        expect(phone.select(selectTemplates)).toHaveLength(2);
    });

    it('gives the profile the id that every device derives', () => {
        phone.dispatch(saveRecord('profiles', { ...buildProfile(), id: undefined }));

        expect(phone.select(selectProfile)?.id).toBe(PROFILE_ID);
    });

    it('derives the id of an alert read from its alert', () => {
        phone.dispatch(saveRecord('alertReads', { alertId: 'alert', readAt: 1 }));

        expect(phone.select(selectAlertReads)).toMatchObject([{ id: getAlertReadId('alert') }]);
    });

    it('stamps a second edit within one millisecond later than the first', () => {
        phone.dispatch(saveRecord('offers', offer));
        phone.dispatch(saveRecord('offers', offer));

        expect(phone.select(selectOffers)).toMatchObject([{ updatedAt: Date.now() + 1 }]);
    });

    it('ignores a write while signed out', async () => {
        const signedOutPhone = await launchPhone(startFakeServer());

        signedOutPhone.dispatch(saveRecord('offers', offer));
        await signedOutPhone.signIn();

        expect(signedOutPhone.select(selectOffers)).toEqual([]);
    });
});

describe('updateRecord', () => {
    it('keeps the fields that it does not name', () => {
        phone.dispatch(saveRecord('offers', offer));

        phone.dispatch(updateRecord('offers', offer.id, { nil: true }));

        expect(phone.select(selectOffers)).toMatchObject([{ nil: true, notes: 'Original' }]);
    });

    it('does not restore a deleted record', () => {
        phone.dispatch(saveRecord('offers', offer));
        phone.dispatch(deleteRecord('offers', offer.id));

        phone.dispatch(updateRecord('offers', offer.id, { nil: true }));

        expect(phone.select(selectOffers)).toEqual([]);
    });
});

describe('inverse changes', () => {
    it('delete a created record', () => {
        const inverseChanges = phone.dispatch(saveRecord('offers', offer));

        phone.dispatch(applyRecordChanges(inverseChanges));

        expect(phone.select(selectOffers)).toEqual([]);
    });

    it.each([
        ['an edited', updateRecord('offers', offer.id, { notes: 'Edited' })],
        ['a deleted', deleteRecord('offers', offer.id)],
    ])('restore %s record as a new edit', (_description, action) => {
        phone.dispatch(saveRecord('offers', offer));
        const inverseChanges = phone.dispatch(action);

        phone.dispatch(applyRecordChanges(inverseChanges));

        expect(phone.select(selectOffers)).toEqual([{ ...offer, updatedAt: Date.now() + 2 }]);
    });
});

describe('ensurePipelineEntry', () => {
    it('stamps a new entry 1', () => {
        phone.dispatch(ensurePipelineEntry(ANGELO_STATE));

        expect(phone.select(selectPipelineEntries)).toMatchObject([{ id: getPipelineEntryId(ANGELO_STATE), updatedAt: 1 }]);
    });

    it('stamps the entry of a removed school one after its tombstone', () => {
        phone.dispatch(saveRecord('pipelineEntries', buildPipelineEntry()));
        jest.advanceTimersByTime(10);
        phone.dispatch(deleteRecord('pipelineEntries', getPipelineEntryId(ANGELO_STATE)));

        phone.dispatch(ensurePipelineEntry(ANGELO_STATE));

        expect(phone.select(selectPipelineEntries)).toMatchObject([{ updatedAt: Date.now() + 1 }]);
    });

    it('sorts a new entry after the others', () => {
        phone.dispatch(saveRecord('pipelineEntries', buildPipelineEntry({ priority: 5_000 })));

        phone.dispatch(ensurePipelineEntry(UT_TYLER));

        expect(phone.select(selectPipelineEntries)[1]?.priority).toBeGreaterThan(5_000);
    });

    it('leaves an existing entry unchanged', () => {
        phone.dispatch(saveRecord('pipelineEntries', buildPipelineEntry({ notes: 'Great facilities' })));

        phone.dispatch(ensurePipelineEntry(ANGELO_STATE));

        expect(phone.select(selectPipelineEntries)).toMatchObject([{ notes: 'Great facilities' }]);
    });
});
