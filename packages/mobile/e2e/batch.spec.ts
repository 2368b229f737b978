import { expect, type Page } from '@playwright/test';

import { addCalendarDays, parseCalendarDate, toCalendarDate } from '@/domain/dates';
import { getSchoolName } from '@/domain/outreach/mergeValues';
import type { ProgramDetail, ProgramSummary } from '@/domain/programs';
import { buildContactLog, buildPipelineEntry } from '@test/builders';
import { FULL_PROFILE } from '@test/fullProfile';

import { createSession, requestApi } from './support/api';
import { signIn, test } from './support/fixtures';
import { getButton, getMailComposer, sendAndLog } from './support/outreach';

const SCHOOL_COUNT = 10;

async function fetchD2Programs(): Promise<ProgramDetail[]> {
    const { token } = await createSession('directory-reader@example.com');
    const { results }: { results: ProgramSummary[] } = await requestApi('GET', '/programs?division=D2&state=TX', { token });
    return Promise.all(results.slice(0, SCHOOL_COUNT).map(({ id }) => requestApi('GET', `/programs/${id}`, { token })));
}

async function sendToEverySchool(page: Page) {
    const messages = [];
    for (let position = 1; position <= SCHOOL_COUNT; position++) {
        await expect(page.getByText(`${position} of ${SCHOOL_COUNT}`, { exact: true })).toBeVisible();
        messages.push(await sendAndLog(page));
    }
    return messages;
}

async function logReplies(page: Page, programs: readonly ProgramDetail[]) {
    for (const program of programs) {
        await page.goto(`/program/${program.id}`);
        await getButton(page, 'Log contact').click();
        await page.getByRole('radio', { name: 'Coach reached out' }).click();
        await getButton(page, 'Save contact').click();
        await expect(page.getByRole('tab', { name: 'Activity 2' })).toBeVisible();
    }
}

async function openUpNextAfter(page: Page, dayCount: number) {
    await page.clock.setSystemTime(parseCalendarDate(addCalendarDays(toCalendarDate(Date.now()), dayCount)));
    await page.goto('/up-next');
}

test('after writing to ten schools and logging two replies, the other eight are follow-ups 14 days later', async ({ page }) => {
    test.slow();
    const programs = await fetchD2Programs();
    const pipelineEntries = programs.map(({ id }, priority) => buildPipelineEntry({ programId: id, priority }));
    await signIn(page, { records: { profiles: [FULL_PROFILE], pipelineEntries }, route: '/outreach' });

    await getButton(page, /^Write to several schools/).click();
    await page.getByRole('checkbox', { name: 'All', exact: true }).click();
    await getButton(page, 'Write to 10').click();
    await getButton(page, 'Start writing').click();
    const messages = await sendToEverySchool(page);

    expect(messages).toEqual(
        programs.map((program) => ({
            recipient: program.staff.find(({ role }) => role === 'recruiting')?.email,
            body: expect.stringContaining(`pitch for you at ${getSchoolName(program)}.`),
        }))
    );
    await expect(page.getByText('10 messages sent')).toBeVisible();

    await logReplies(page, programs.slice(0, 2));
    // The list is virtualized, so every row has to fit on the screen.
    await page.setViewportSize({ width: 390, height: 2000 });
    await openUpNextAfter(page, 14);

    const followUpTitles = page.getByText(/^Follow up with/).filter({ visible: true });
    const expectedTitles = programs.slice(2).map(({ shortName }) => `Follow up with ${shortName}`);
    await expect(followUpTitles).toHaveCount(8);
    expect(await followUpTitles.allTextContents()).toEqual(expect.arrayContaining(expectedTitles));
});

test('a follow-up reaches the mail composer in two taps from Up next', async ({ page }) => {
    const contactLog = buildContactLog({ date: addCalendarDays(toCalendarDate(Date.now()), -14) });
    await signIn(page, { records: { pipelineEntries: [buildPipelineEntry()], contactLogs: [contactLog] }, route: '/pipeline' });

    await getButton(page, /^Follow up with Angelo State/).click();
    await getButton(page, 'Send').click();

    await expect(getMailComposer(page)).toContainText('Angelo State is still high on my list');
});
