import { act, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { useState, type ReactNode } from 'react';
import { BackHandler } from 'react-native';

import { useConfirm } from '@/hooks/useConfirm';
import { useSnackbar } from '@/hooks/useSnackbar';
import { advanceTime } from '@test/renderApp';

import { Button } from '../Button';
import { SelectField } from '../SelectField';
import { Sheet } from '../Sheet';
import { UiProviders } from '../UiProviders';

function FilterSheet({ hasUnsavedChanges }: { hasUnsavedChanges?: boolean }) {
    const [isVisible, setIsVisible] = useState(true);
    return (
        <Sheet isVisible={isVisible} title="Filters" hasUnsavedChanges={hasUnsavedChanges} onDismiss={() => setIsVisible(false)}>
            <SelectField label="State" options={[{ value: 'TX', label: 'Texas' }]} value={null} onChange={jest.fn()} />
        </Sheet>
    );
}

function DeleteButton({ onAnswer }: { onAnswer: (isConfirmed: boolean) => void }) {
    const { confirm } = useConfirm();
    return <Button label="Delete offer" onPress={() => confirm({ title: 'Delete it?', confirmLabel: 'Delete' }).then(onAnswer)} />;
}

function RemoveButton() {
    const showSnackbar = useSnackbar();
    return (
        <Button
            label="Remove"
            onPress={() => showSnackbar('Removed', { label: 'Undo', onPress: () => showSnackbar('Restored') })}
        />
    );
}

async function renderWithProviders(element: ReactNode) {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    renderRouter({ index: () => <UiProviders colorScheme="light">{element}</UiProviders> });
    await advanceTime();
    const pressAndroidBack = () => act(async () => addBackListener.mock.lastCall?.[1]());
    return { user: userEvent.setup(), pressAndroidBack };
}

describe('Sheet', () => {
    it('closes on a press of the backdrop', async () => {
        const { user } = await renderWithProviders(<FilterSheet />);

        await user.press(screen.getByRole('button', { name: 'Dismiss' }));

        expect(screen.queryByText('Filters')).toBeNull();
    });

    it('hides the screen under it from screen readers', async () => {
        await renderWithProviders(
            <>
                <RemoveButton />
                <FilterSheet />
            </>
        );

        expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
    });

    it('closes only the upper of two sheets on Android Back', async () => {
        const { user, pressAndroidBack } = await renderWithProviders(<FilterSheet />);
        await user.press(screen.getByRole('button', { name: 'State: Choose' }));
        await screen.findByText('Texas');

        await pressAndroidBack();

        expect(screen.getByRole('heading')).toHaveTextContent('Filters');
    });

    it('stays open with unsaved changes when the player keeps editing', async () => {
        const { user, pressAndroidBack } = await renderWithProviders(<FilterSheet hasUnsavedChanges />);

        await pressAndroidBack();
        await user.press(screen.getByRole('button', { name: 'Keep editing' }));

        expect(screen.getByText('Filters')).toBeOnTheScreen();
    });
});

describe('useConfirm', () => {
    it.each([
        ['Delete', true],
        ['Cancel', false],
    ])('resolves a press of %s to %s', async (answer, expected) => {
        const handleAnswer = jest.fn();
        const { user } = await renderWithProviders(<DeleteButton onAnswer={handleAnswer} />);

        await user.press(screen.getByRole('button', { name: 'Delete offer' }));
        await user.press(screen.getByRole('button', { name: answer }));

        expect(handleAnswer).toHaveBeenCalledWith(expected);
    });
});

describe('useSnackbar', () => {
    it('keeps a message that the action of the previous one shows', async () => {
        const { user } = await renderWithProviders(<RemoveButton />);

        await user.press(screen.getByRole('button', { name: 'Remove' }));
        await user.press(screen.getByRole('button', { name: 'Undo' }));
        await advanceTime(1000);

        expect(screen.getByText('Restored')).toBeOnTheScreen();
    });
});
