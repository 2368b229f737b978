import { fireEvent, screen } from '@testing-library/react-native';

import { selectTemplates } from '@/state/records/recordSelectors';
import { buildTemplate } from '@test/builders';
import { getPreviewBody, queryWithinButton } from '@test/outreachActions';
import { renderApp } from '@test/renderApp';
import { enterText, pressButton, pressControl } from '@test/screenActions';

function renderOutreach(body = 'Hello from {firstName}.') {
    return renderApp({ route: '/outreach', records: { templates: [buildTemplate({ name: 'Mine', body })] } });
}

async function renderEditor(body?: string) {
    const app = await renderOutreach(body);
    await pressButton(/Mine/);
    await pressButton('Edit');
    return app;
}

function selectText(label: string, start: number, end = start) {
    fireEvent(screen.getByLabelText(label), 'focus', { nativeEvent: {} });
    fireEvent(screen.getByLabelText(label), 'selectionChange', { nativeEvent: { selection: { start, end } } });
}

describe('the template list', () => {
    it.each([
        ['Coach {coachLastName} [[{gpa}]]', 'Ready'],
        ['{gpa} {sixtyYard} {gpa}', 'Needs 2'],
        ['See me at [Event name]', 'Fill in 1'],
    ])('marks %p as %p', async (body, expectedBadge) => {
        await renderOutreach(body);

        expect(queryWithinButton(/Mine/).getByText(expectedBadge)).toBeOnTheScreen();
    });

    it('opens a template in Compose', async () => {
        await renderOutreach();

        await pressButton(/Mine/);
        await pressButton('Use template');

        expect(screen.getByRole('button', { name: 'Template: Mine' })).toBeOnTheScreen();
    });

    it('restores a deleted template on Undo', async () => {
        await renderOutreach();
        await pressButton(/Mine/);
        await pressButton('Delete');
        expect(screen.queryByText('Mine')).toBeNull();

        await pressButton('Undo');

        expect(screen.getByText('Mine')).toBeOnTheScreen();
    });

    it('duplicates a built-in template', async () => {
        await renderOutreach();

        await pressButton(/Camp interest/);
        await pressButton('Duplicate and edit');
        await pressButton('Save template');

        expect(screen.getByText('Camp interest copy')).toBeOnTheScreen();
    });
});

describe('the template editor', () => {
    it('creates a DM template, which needs no subject', async () => {
        const { store } = await renderApp({ route: '/outreach' });

        await pressButton('New template');
        await enterText('Template name', 'Short hello');
        await pressControl('radio', 'DM');
        await pressButton('Save template');

        expect(selectTemplates(store.getState())).toMatchObject([{ name: 'Short hello', channel: 'dm', subject: '' }]);
    });

    it('replaces the edited template', async () => {
        const { store } = await renderEditor();

        await enterText('Message', 'New text');
        await pressButton('Save template');

        expect(selectTemplates(store.getState())).toMatchObject([{ name: 'Mine', body: 'New text' }]);
    });

    it('previews the text as it is typed', async () => {
        await renderEditor();

        await enterText('Message', 'I am {fullName} [[from {city}]].');

        expect(getPreviewBody()).toHaveTextContent('I am Alex Demo.');
    });

    it('names an unknown field and keeps the input', async () => {
        await renderEditor();

        await enterText('Message', 'My {era}');
        await pressButton('Save template');

        expect(screen.getByText(/\{era\} isn’t a field/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Message')).toHaveDisplayValue('My {era}');
    });

    it.each([
        ['Subject', 'Hel{sixtyYard}lo'],
        ['Message', 'Hel{sixtyYard}lo from {firstName}.'],
    ])('inserts a field by its plain name at the cursor in %s', async (label, expected) => {
        await renderEditor();
        selectText(label, 3);

        await pressButton('Insert field');
        await pressButton('60-yard time');

        expect(screen.getByLabelText(label)).toHaveDisplayValue(expected);
    });

    it('makes the selected phrase optional', async () => {
        await renderEditor('I play in {city}.');
        selectText('Message', 7, 16);

        await pressButton('Make optional');

        expect(getPreviewBody()).toHaveTextContent('I play.');
    });

    it('explains why a phrase without a field cannot be optional', async () => {
        await renderEditor('I play in {city}.');
        selectText('Message', 0, 6);

        await pressButton('Make optional');

        expect(screen.getByText(/Select a phrase that has a field in it/)).toBeOnTheScreen();
    });

    it('asks before unsaved edits are lost', async () => {
        await renderEditor();
        await enterText('Message', 'New text');

        await pressButton('Close');

        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });
});
