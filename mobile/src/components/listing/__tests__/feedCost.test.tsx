import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { localServer } from '../../../../testing/localServer';
import { renderScreen, signInAs } from '../../../../testing/render';
import { sampleCard } from '../../../../testing/samples';
import HomeScreen from '../../../screens/tabs/HomeScreen';
import { usePendingHearts } from '../../../services/favorites';
import { marksQuery } from '../../../services/marks';
import { queryClient } from '../../../services/queryClient';

const mockDrawn = new Set();
jest.mock('../../interest/ListingCard', () => {
    const { Profiler, memo } = require('react');
    const actual = jest.requireActual('../../interest/ListingCard');
    const ListingCard = memo((props) => (
        <Profiler id={props.listing.title} onRender={(title) => mockDrawn.add(title)}>
            <actual.ListingCard {...props} />
        </Profiler>
    ));
    return { ...actual, ListingCard };
});

const server = localServer();

it('a heart on Home redraws one card, and costs one request', async () => {
    const items = ['Mezclilla', 'Popelina', 'Gabardina'].map((title) => sampleCard({ id: title, title }));
    server.on('GET /listings', () => ({ body: { items, nextCursor: null } }));
    server.on('PUT /favorites/Popelina', () => ({ body: {} }));
    await signInAs();
    queryClient.setQueryData(marksQuery.queryKey, { favorites: [], contacted: [] });
    renderScreen(HomeScreen);
    await screen.findByText('Gabardina');
    mockDrawn.clear();

    const heart = () => screen.getByRole('checkbox', { name: 'Favorito: Popelina' });
    fireEvent.press(heart());
    await waitFor(() => expect(usePendingHearts.getState()).toEqual({}));

    expect(heart()).toBeChecked();
    expect([...mockDrawn]).toEqual(['Popelina']);
    expect(server.received('PUT /favorites/Popelina')).toHaveLength(1);
    expect(server.received('GET /listings')).toHaveLength(1);
});
