import { expect, type Page } from '@playwright/test';

import { ANGELO_STATE, buildOffer, buildPipelineEntry, ST_EDWARDS, UT_TYLER, WEST_TEXAS_AM } from '@test/builders';

import { signIn, test } from './support/fixtures';

async function addOffer(page: Page, { school, amount, cost }: { school: string; amount: string; cost: string }) {
    await page.getByRole('button', { name: 'Add offer' }).click();
    await page.getByRole('dialog').getByRole('button', { name: school }).click();
    await page.getByLabel('Amount per year').fill(amount);
    await page.getByLabel('Cost of attendance').fill(cost);
    await page.getByRole('button', { name: 'Save offer' }).click();
}

test('acceptance 8: Compare shows net cost and percent covered', async ({ page }) => {
    await signIn(page, {
        route: '/offers',
        records: { pipelineEntries: [buildPipelineEntry(), buildPipelineEntry({ programId: UT_TYLER })] },
    });
    await addOffer(page, { school: 'Angelo State', amount: '$20,000', cost: '50,000' });
    await addOffer(page, { school: 'UT Tyler', amount: '0', cost: '30000' });

    await page.getByRole('checkbox', { name: 'Angelo State' }).click();
    await page.getByRole('checkbox', { name: 'UT Tyler' }).click();
    await page.getByRole('button', { name: 'Compare 2 offers' }).click();

    await expect(page.getByRole('row', { name: 'Net cost per year' }).getByRole('cell')).toHaveText(['$30,000', '$30,000']);
    await expect(page.getByRole('row', { name: 'Percent of cost covered' }).getByRole('cell')).toHaveText(['40.0%', '0.0%']);
});

test('acceptance 9: an amount of 150,000 gets the maximum error', async ({ page }) => {
    await signIn(page, { route: `/offer/new?programId=${ANGELO_STATE}` });

    await page.getByLabel('Amount per year').fill('150,000');
    await page.getByRole('button', { name: 'Save offer' }).click();

    await expect(page.getByText('The maximum is 100,000.')).toBeVisible();
});

test('the longest comparison prints on one page', async ({ page, context }) => {
    const programIds = [ANGELO_STATE, UT_TYLER, WEST_TEXAS_AM, ST_EDWARDS];
    const notes = 'A long note. '.repeat(700);
    const offers = programIds.map((programId, index) =>
        buildOffer({
            programId,
            costOfAttendanceUsd: 100_000 + index,
            status: 'accepted',
            guaranteedYears: 4,
            nil: true,
            nilNotes: notes,
            notes,
        })
    );
    await signIn(page, { route: `/compare?programIds=${programIds}`, records: { offers } });
    await expect(page.getByRole('cell', { name: 'San Angelo, TX' })).toBeVisible();

    await page.getByRole('button', { name: 'Share as PDF' }).click();
    const html = await page.getByTitle(/\.pdf$/).getAttribute('srcdoc');
    const printPage = await context.newPage();
    await printPage.setContent(html!);
    const pdf = await printPage.pdf({ preferCSSPageSize: true });

    expect(pdf.toString('latin1').match(/\/Type\s*\/Page\b/g)).toHaveLength(1);
});
