import { buildContactLog, buildDraft } from '@test/builders';

import { createPendingRecord } from '../localRecords';
import { buildSyncRequest, INITIAL_CHECKPOINT, takeNextBatch } from '../syncRequest';

const MAX_REQUEST_BYTE_COUNT = 2 * 1024 * 1024;

function buildPendingDraft(body: string) {
    const draft = buildDraft({ body });
    return createPendingRecord({ type: 'drafts', id: draft.id, fields: draft }, 1);
}

describe('takeNextBatch', () => {
    it('takes at most 500 records', () => {
        const tombstones = Array.from({ length: 501 }, (_, index) =>
            createPendingRecord({ type: 'offers', id: `${index}`, fields: null }, 1)
        );

        expect(takeNextBatch(tombstones)).toHaveLength(500);
    });

    it.each([
        ['ASCII letters', 'a'],
        ['three-byte characters', '野'],
        ['control characters that JSON escapes', '\u0001'],
    ])('keeps a request of full-length drafts of %s under the body limit', (_description, character) => {
        const drafts = Array.from({ length: 200 }, () => buildPendingDraft(character.repeat(20_000)));

        const request = buildSyncRequest(INITIAL_CHECKPOINT, takeNextBatch(drafts));

        expect(Buffer.byteLength(JSON.stringify(request))).toBeLessThan(MAX_REQUEST_BYTE_COUNT);
    });

    it('takes a record that exceeds the batch size on its own', () => {
        const largeDraft = buildPendingDraft('a'.repeat(300_000));

        expect(takeNextBatch([largeDraft, buildPendingDraft('Hello')])).toEqual([largeDraft]);
    });

    it('puts the deletion of a pipeline entry after that of its log', () => {
        const entryTombstone = createPendingRecord({ type: 'pipelineEntries', id: 'entry', fields: null }, 1);
        const logTombstone = createPendingRecord({ type: 'contactLogs', id: 'log', fields: null }, 1);

        expect(takeNextBatch([entryTombstone, logTombstone])).toEqual([logTombstone, entryTombstone]);
    });
});

describe('buildSyncRequest', () => {
    it('sends a record without its queue markers', () => {
        const log = buildContactLog();

        const request = buildSyncRequest(INITIAL_CHECKPOINT, [
            createPendingRecord({ type: 'contactLogs', id: log.id, fields: log }, log.updatedAt),
        ]);

        expect(request.changes?.contactLogs).toEqual([log]);
    });

    it('sends a tombstone as a deletion', () => {
        const request = buildSyncRequest(INITIAL_CHECKPOINT, [
            createPendingRecord({ type: 'offers', id: 'offer', fields: null }, 7),
        ]);

        expect(request.deletions).toEqual([{ type: 'offers', id: 'offer', updatedAt: 7 }]);
    });
});
