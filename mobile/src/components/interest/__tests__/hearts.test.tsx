import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Modal } from 'react-native';
import { failure, localServer } from '../../../../testing/localServer';
import { currentRoute, renderWithProviders, signInAs } from '../../../../testing/render';
import { sampleCard } from '../../../../testing/samples';
import { usePendingHearts } from '../../../services/favorites';
import { marksQuery } from '../../../services/marks';
import { queryClient } from '../../../services/queryClient';
import { ListingCard } from '../ListingCard';
import { NoteDialog } from '../NoteDialog';

const server = localServer();
const card = sampleCard();
const [SAVE, REMOVE] = ['PUT', 'DELETE'].map((method) => `${method} /favorites/${card.id}`);

const heart = () => screen.getByRole('checkbox', { name: `Favorito: ${card.title}` });
const settled = () => waitFor(() => expect(usePendingHearts.getState()).toEqual({}));

async function showCards() {
    await signInAs();
    queryClient.setQueryData(marksQuery.queryKey, { favorites: [], contacted: [] });
    server.on(SAVE, () => ({ body: {} }));
    server.on(REMOVE, () => ({ status: 204 }));
    const neighbourDrawn = jest.fn();
    renderWithProviders(
        <>
            <ListingCard listing={card} />
            <Profiler id="neighbour" onRender={neighbourDrawn}>
                <ListingCard listing={sampleCard({ id: 'another', title: 'Popelina' })} />
            </Profiler>
        </>,
    );
    await screen.findByText('Popelina');
    return neighbourDrawn.mockClear();
}

it('fills at once, and redraws no other card', async () => {
    const neighbourDrawn = await showCards();
    fireEvent.press(heart());
    expect(heart()).toBeChecked();
    await settled();
    expect(heart()).toBeChecked();
    expect(neighbourDrawn).not.toHaveBeenCalled();
});

it('goes back when the server refuses, and says why', async () => {
    await showCards();
    server.on(SAVE, () => failure(409, 'listing_sold'));
    fireEvent.press(heart());
    await screen.findByText('listing_sold');
    expect(heart()).not.toBeChecked();
});

it('ends as the last of several quick taps, which can be undone', async () => {
    await showCards();
    for (let tap = 0; tap < 4; tap++) fireEvent.press(heart());
    await settled();
    expect(heart()).not.toBeChecked();
    expect([server.received(SAVE).length, server.received(REMOVE).length]).toEqual([1, 1]);

    fireEvent.press(screen.getByRole('button', { name: 'Deshacer' }));
    await settled();
    expect(heart()).toBeChecked();
});

it('asks a guest to sign in', () => {
    renderWithProviders(<ListingCard listing={card} />);
    fireEvent.press(heart());
    expect(currentRoute()?.name).toBe('Welcome');
});

it('asks before dropping a note, in the one modal that iOS can show, and keeps the text on staying', () => {
    const onClose = jest.fn();
    const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
    // A dialog closes when the screen changes, so it opens once there is one.
    renderWithProviders(<></>).rerender(<NoteDialog favorite={{ ...card, note: '' }} onClose={onClose} />);
    fireEvent.changeText(screen.getByDisplayValue(''), 'Pedir muestra');
    press('Cancelar');
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
    press('Seguir aquí');
    expect(screen.getByDisplayValue('Pedir muestra')).toBeOnTheScreen();
    press('Cancelar');
    expect(onClose).not.toHaveBeenCalled();
    press('Salir sin guardar');
    expect(onClose).toHaveBeenCalled();
});
