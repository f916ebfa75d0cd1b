import { QueryClientProvider, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { failure, localServer } from '../../../testing/localServer';
import { currentRoute, renderScreen, renderWithProviders, signInAs } from '../../../testing/render';
import { sampleCard } from '../../../testing/samples';
import { SaveSearchButton } from '../../components/browse/SaveSearchButton';
import HomeScreen from '../../screens/tabs/HomeScreen';
import { NO_FILTERS } from '../../utils/searchFilters';
import { keepFirstPage, resultsQuery } from '../../services/browse/queries';
import { queryClient } from '../../services/queryClient';
import { forgetSearches, searchFor, setSearch, useSearch } from '../../stores/search';
import { useFilterForm } from '../browse/useFilterForm';
import { useSuggestions } from '../browse/useSuggestions';

const server = localServer();
const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
const pageWith = (title: string) => ({ body: { items: [sampleCard({ title })], nextCursor: null } });

beforeEach(() => {
    setSearch(NO_FILTERS);
    forgetSearches();
    server.on('GET /search/counts', ({ query }) => ({
        body: { total: query.priceMin ? 2 : 7, otherKind: 0, relax: null, refinements: [] },
    }));
});

describe('the filter form', () => {
    it('reads amounts as typed and counts the draft, leaving Home as it was', async () => {
        const { result } = renderHook(useFilterForm, { wrapper });
        await waitFor(() => expect(result.current.total).toBe(7));

        act(() => result.current.change({ priceMin: '$1,500', priceMax: ' ' }));
        expect(result.current).toMatchObject({ total: undefined, hasUnappliedText: true });
        expect(result.current.filters).toStrictEqual({ kind: 'offer', priceMin: 1500 });
        await waitFor(() => expect(result.current.total).toBe(2));
        expect(useSearch.getState()).toEqual(NO_FILTERS);
    });

    it('refuses a minimum above the maximum, beside the minimum', () => {
        const { result } = renderHook(useFilterForm, { wrapper });
        act(() => result.current.change({ priceMin: '900', priceMax: '100' }));
        expect(result.current.filters).toBeUndefined();
        expect(result.current.errors).toEqual({ priceMin: 'El precio mínimo es mayor que el máximo.' });
    });

    it('changes no value by being opened, and clears all but the text', () => {
        const applied = { kind: 'offer', q: 'lona', category: 'fabrics', priceMax: 1250.5, minimumOrder: 12.375 };
        setSearch(applied);
        const { result } = renderHook(useFilterForm, { wrapper });
        expect(result.current.filters).toStrictEqual(applied);
        expect(result.current.hasUnappliedText).toBe(false);

        act(() => result.current.clear());
        expect(result.current.filters).toStrictEqual({ kind: 'offer', q: 'lona' });
        expect(useSearch.getState()).toStrictEqual({ kind: 'offer', q: 'lona' });
    });
});

it('suggests recent searches, words and subcategories once each, after typing pauses', async () => {
    const subcategories = [{ category: 'fabrics', slug: 'mezclilla' }];
    server.on('GET /search/suggestions', () => ({
        body: { queries: ['mezclilla', 'mezclilla rígida'], subcategories, businesses: [] },
    }));
    ['over', 'Mezclilla'].forEach(searchFor);
    const { result, rerender } = renderHook(useSuggestions, { wrapper, initialProps: '' });
    expect(result.current.recent).toEqual(['Mezclilla', 'over']);

    ['m', 'me', 'mez'].forEach(rerender);
    await waitFor(() => expect(result.current.queries).toEqual(['mezclilla rígida']));
    expect(result.current).toMatchObject({ recent: ['Mezclilla'], subcategories });
    expect(server.received('GET /search/suggestions').map(({ query }) => query.q)).toEqual(['mez']);
});

describe('Home', () => {
    it('does not wait for a slow search once there is a newer one', async () => {
        let answerSlowOne;
        const slow = new Promise((resolve) => (answerSlowOne = () => resolve(pageWith('Lona lenta'))));
        server.on('GET /listings', ({ query }) => (query.q === 'lona' ? slow : pageWith('Lino fresco')));
        searchFor('lona');
        renderScreen(HomeScreen);
        await waitFor(() => expect(server.received('GET /listings')).toHaveLength(1));

        act(() => searchFor('lino'));
        await screen.findByText('Lino fresco');
        answerSlowOne();
        await waitFor(() => expect(queryClient.isFetching()).toBe(0));
        expect(screen.queryByText('Lona lenta')).toBeNull();
    });

    it('offline, leads back to kept results and runs the search when the signal returns', async () => {
        server.on('GET /listings', ({ query }) => pageWith(query.q ? 'Lino fresco' : 'Lo de siempre'));
        renderScreen(HomeScreen);
        await screen.findByText('Lo de siempre');

        act(() => onlineManager.setOnline(false));
        act(() => searchFor('lino'));
        fireEvent.press(await screen.findByRole('button', { name: 'Ver los últimos anuncios' }));
        await screen.findByText('Lo de siempre');

        act(() => searchFor('lino'));
        await screen.findByText('Esta búsqueda necesita conexión');
        act(() => onlineManager.setOnline(true));
        await screen.findByText('Lino fresco');
    });

    it('keeps only the first page of a search that it has left', () => {
        const { queryKey } = resultsQuery(NO_FILTERS);
        queryClient.setQueryData(queryKey, { pages: ['one', 'two'], pageParams: [undefined, 'next'] });
        keepFirstPage(NO_FILTERS);
        expect(queryClient.getQueryData(queryKey)).toEqual({ pages: ['one'], pageParams: [undefined] });
    });
});

describe('saving a search', () => {
    const filters = { kind: 'offer', q: 'lona', sort: 'price_asc' };
    const save = () => fireEvent.press(screen.getByRole('button', { name: 'Guardar búsqueda' }));

    it('asks a guest to sign in', () => {
        renderWithProviders(<SaveSearchButton filters={filters} />);
        save();
        expect(currentRoute().name).toBe('Welcome');
    });

    it('leaves out the order, and at the limit leads to the list', async () => {
        server.on('GET /saved-searches', () => ({ body: { items: [], nextCursor: null } }));
        server.on('POST /saved-searches', () => failure(409, 'too_many_saved_searches'));
        await signInAs();
        renderWithProviders(<SaveSearchButton filters={filters} />);
        save();
        fireEvent.press(await screen.findByRole('button', { name: 'Ver' }));
        expect(currentRoute().name).toBe('SavedSearches');
        expect(server.received('POST /saved-searches')[0].body).toEqual({ filters: { kind: 'offer', q: 'lona' } });
    });
});

it('ends the search with Android’s back button, instead of closing the app', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    server.on('GET /listings', () => pageWith('Lona cruda'));
    setSearch({ kind: 'request', q: 'lona' });
    renderScreen(HomeScreen);
    await screen.findByText('Lona cruda');
    await act(async () => listen.mock.calls.forEach(([, handler]) => handler()));
    expect(useSearch.getState().q).toBe(Platform.OS === 'android' ? undefined : 'lona');
    expect(useSearch.getState().kind).toBe('request');
    await screen.findByText('Lona cruda');
});
