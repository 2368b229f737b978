import type { ContactLog } from '@/domain/records';
import { ANGELO_STATE, buildContactLog, buildPipelineEntry } from '@test/builders';
import { chooseCoach } from '@test/outreachActions';
import { renderApp } from '@test/renderApp';
import { getButton, pressButton } from '@test/screenActions';

function renderCompose(contactLogs: ContactLog[], route = `/compose?programId=${ANGELO_STATE}`) {
    return renderApp({ route, records: { pipelineEntries: [buildPipelineEntry()], contactLogs } });
}

describe('the default template', () => {
    it.each([
        ['Hitter introduction', 'no contact', []],
        ['Follow-up', 'a contact by the player', [buildContactLog()]],
        [
            'Reply to a coach',
            'a contact by the coach',
            [buildContactLog(), buildContactLog({ direction: 'inbound', date: '2027-01-08' })],
        ],
    ])('is %p after %s', async (expectedName, _history, contactLogs) => {
        await renderCompose(contactLogs);

        expect(getButton(`Template: ${expectedName}`)).toBeOnTheScreen();
    });

    it('follows a school that is chosen in Compose', async () => {
        await renderCompose([buildContactLog()], '/compose');

        await pressButton('Add school');
        await pressButton('Angelo State');

        expect(getButton('Template: Follow-up')).toBeOnTheScreen();
    });

    it('is the introduction for a chosen coach with no contact of their own', async () => {
        await renderCompose([buildContactLog()]);

        await chooseCoach('Pat Example');

        expect(getButton('Template: Hitter introduction')).toBeOnTheScreen();
    });
});
