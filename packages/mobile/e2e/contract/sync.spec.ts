import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import {
    buildAlertRead,
    buildContactLog,
    buildCustomStaffMember,
    buildDraft,
    buildOffer,
    buildPipelineEntry,
    buildProfile,
    buildTemplate,
} from '@test/builders';

import { createSignedInClient, describeContract, putSync, test } from './backend';

const offer = buildOffer({ updatedAt: 200, notes: 'Stored' });

const buildEdit = (updatedAt: number) => ({ ...offer, updatedAt, notes: 'Incoming' });
const buildDeletion = (updatedAt: number) => ({ type: 'offers' as const, id: offer.id, updatedAt });
const buildLogs = (count: number) => Array.from({ length: count }, () => buildContactLog());

describeContract('PUT /sync', () => {
    test('returns cursor 0 for a new account', async ({ ownerClient }) => {
        expect(await putSync(ownerClient)).toMatchObject({ cursor: 0, hasMore: false, deletions: [], rejections: [] });
    });

    test('returns a record of every type exactly as it was sent', async ({ ownerClient }) => {
        const changes = {
            profiles: [
                buildProfile({ gpa: 3.85, sixtyYard: 6.8, positions: ['SS', 'RHP'], socialUrls: ['https://example.com/a'] }),
            ],
            pipelineEntries: [buildPipelineEntry({ updatedAt: 1, priority: -1024, notes: ' O’Neil said “maybe” ⚾\r\n' })],
            contactLogs: [buildContactLog({ date: '2027-06-15' })],
            offers: [buildOffer({ amountPerYearUsd: 11_500.1, deadline: '2027-06-15' })],
            templates: [buildTemplate()],
            drafts: [buildDraft({ programId: null })],
            customStaffMembers: [buildCustomStaffMember()],
            alertReads: [buildAlertRead(randomUUID())],
        };
        await putSync(ownerClient, { changes });

        expect((await putSync(ownerClient)).changes).toEqual(changes);
    });

    test('returns only the changes after the cursor', async ({ ownerClient }) => {
        const laterOffer = buildOffer();
        const { cursor } = await putSync(ownerClient, { changes: { offers: [offer] } });

        const response = await putSync(ownerClient, { cursor, changes: { offers: [laterOffer] } });

        expect(response).toMatchObject({ cursor: 2, changes: { offers: [laterOffer] } });
    });

    test('ends a page at 500 records', async ({ ownerClient }) => {
        await putSync(ownerClient, { changes: { contactLogs: buildLogs(500) } });

        const response = await putSync(ownerClient, { changes: { offers: [offer] } });

        expect(response).toMatchObject({ cursor: 500, hasMore: true, changes: { offers: [] } });
    });

    test('refuses 501 records, deletions included', async ({ ownerClient }) => {
        const response = await ownerClient.put('/sync', {
            cursor: 0,
            changes: { contactLogs: buildLogs(500) },
            deletions: [buildDeletion(1)],
        });

        expect([response.status, response.data.code]).toEqual([400, 'too_many_records']);
    });

    test('stores the rest of a batch that has an invalid record', async ({ ownerClient }) => {
        const response = await putSync(ownerClient, { changes: { offers: [buildOffer({ amountPerYearUsd: 150_000 }), offer] } });

        expect(response.changes.offers).toEqual([offer]);
    });

    test('names the fields of a rejected record', async ({ ownerClient }) => {
        const invalidOffer = buildOffer({ amountPerYearUsd: 150_000, notes: 'a'.repeat(10_001) });

        const { rejections } = await putSync(ownerClient, { changes: { offers: [invalidOffer] } });

        const fields = { amountPerYearUsd: [expect.any(String)], notes: [expect.any(String)] };
        expect(rejections).toEqual([{ type: 'offers', id: invalidOffer.id, fields }]);
    });

    test('pulls from 0 for a cursor of another epoch', async ({ ownerClient }) => {
        const { cursor } = await putSync(ownerClient, { changes: { offers: [offer] } });

        expect((await putSync(ownerClient, { cursor, epoch: 'earlier' })).changes.offers).toEqual([offer]);
    });

    test('pulls from 0 for a cursor that is ahead of the account', async ({ ownerClient }) => {
        await putSync(ownerClient, { changes: { offers: [offer] } });

        expect(await putSync(ownerClient, { cursor: 9 })).toMatchObject({ cursor: 1, changes: { offers: [offer] } });
    });
});

describeContract('PUT /sync with a stored offer', () => {
    test.beforeEach(async ({ ownerClient }) => {
        await putSync(ownerClient, { changes: { offers: [offer] } });
    });

    test('stores a later edit', async ({ ownerClient }) => {
        const response = await putSync(ownerClient, { changes: { offers: [buildEdit(201)] } });

        expect(response.changes.offers).toEqual([buildEdit(201)]);
    });

    test('returns the winner of an earlier edit without advancing the cursor', async ({ ownerClient }) => {
        const response = await putSync(ownerClient, { cursor: 1, changes: { offers: [buildEdit(199)] } });

        expect(response).toMatchObject({ cursor: 1, changes: { offers: [offer] } });
    });

    test('keeps the stored copy on a tie', async ({ ownerClient }) => {
        const response = await putSync(ownerClient, { cursor: 1, changes: { offers: [buildEdit(200)] } });

        expect(response.changes.offers).toEqual([offer]);
    });

    test('replaces the offer with the tombstone of a later deletion', async ({ ownerClient }) => {
        const response = await putSync(ownerClient, { deletions: [buildDeletion(201)] });

        expect(response).toMatchObject({ changes: { offers: [] }, deletions: [buildDeletion(201)] });
    });

    test('returns the offer for an earlier deletion', async ({ ownerClient }) => {
        const response = await putSync(ownerClient, { cursor: 1, deletions: [buildDeletion(199)] });

        expect(response).toMatchObject({ changes: { offers: [offer] }, deletions: [] });
    });

    test('returns the tombstone for an edit that precedes it', async ({ ownerClient }) => {
        const { cursor } = await putSync(ownerClient, { deletions: [buildDeletion(300)] });

        const response = await putSync(ownerClient, { cursor, changes: { offers: [buildEdit(299)] } });

        expect(response).toMatchObject({ changes: { offers: [] }, deletions: [buildDeletion(300)] });
    });

    test('restores a deleted offer with a later edit', async ({ ownerClient }) => {
        await putSync(ownerClient, { deletions: [buildDeletion(300)] });

        const response = await putSync(ownerClient, { changes: { offers: [buildEdit(301)] } });

        expect(response).toMatchObject({ changes: { offers: [buildEdit(301)] }, deletions: [] });
    });

    test('does not return the offer to another account', async ({ backend }) => {
        const otherClient = await createSignedInClient(backend);

        expect((await putSync(otherClient)).changes.offers).toEqual([]);
    });

    test('keeps the offer when another account deletes the same id', async ({ backend, ownerClient }) => {
        await putSync(await createSignedInClient(backend), { deletions: [buildDeletion(300)] });

        expect((await putSync(ownerClient)).changes.offers).toEqual([offer]);
    });
});
