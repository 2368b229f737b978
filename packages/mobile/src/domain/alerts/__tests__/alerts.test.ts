import { buildAlert } from '@test/alerts';
import { buildPipelineEntry, UT_TYLER } from '@test/builders';

import { filterVisibleAlerts } from '../alerts';

const alert = buildAlert({ publishedAt: 1000 });

it('keeps an alert published when the school was added', () => {
    expect(filterVisibleAlerts([alert], [buildPipelineEntry({ createdAt: 1000 })])).toEqual([alert]);
});

it('drops an alert published before the school was added', () => {
    expect(filterVisibleAlerts([alert], [buildPipelineEntry({ createdAt: 1001 })])).toEqual([]);
});

it('drops an alert for a school outside the pipeline', () => {
    expect(filterVisibleAlerts([alert], [buildPipelineEntry({ programId: UT_TYLER, createdAt: 1 })])).toEqual([]);
});
