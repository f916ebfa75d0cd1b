import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Share } from 'react-native';
import { failure, localServer } from '../../../../testing/localServer';
import { ownListing } from '../../../../testing/ownListing';
import { currentRoute, renderScreen, signInAs } from '../../../../testing/render';
import MyListingsScreen from '../../../screens/tabs/MyListingsScreen';
import { queryClient } from '../../../services/queryClient';

const server = localServer();
const listing = ownListing({ viewCount: 1200, contactCount: 1 });
const OTHER_ID = '00000000-0000-4000-8000-0000000000aa';
const patchRoute = `PATCH /listings/${listing.id}`;

const press = async (name, role = 'button') => {
    const control = await screen.findByRole(role, { name });
    await act(async () => void fireEvent.press(control));
};

/** The list lays itself out a frame after its rows arrive. */
const settled = () =>
    act(async () => {
        do await new Promise(requestAnimationFrame);
        while (queryClient.isFetching());
    });

async function show(...listings) {
    const withStatus = (statuses) => listings.filter(({ status }) => statuses.includes(status));
    const counts = ['draft', 'active', 'paused', 'sold', 'hidden'].map((name) => [name, withStatus([name]).length]);
    server.on('GET /me/listings', ({ query }) => ({ body: { items: withStatus(query.status), nextCursor: null } }));
    server.on('GET /me/listings/counts', () => ({ body: Object.fromEntries(counts) }));
    server.on('GET /info', () => ({ body: { publicUrl: 'https://mercado.example' } }));
    await signInAs();
    renderScreen(MyListingsScreen);
    await settled();
}

test('a guest is asked to sign in', async () => {
    renderScreen(MyListingsScreen);
    await press('Entrar o crear cuenta');
    expect(currentRoute().name).toBe('Welcome');
});

test('a row shows its figures, and its menu leads to its statistics', async () => {
    await show(listing);
    expect(screen.getByText('1,200 vistas y 1 contacto')).toBeOnTheScreen();
    await press(/^Más opciones/);
    await press('Ver estadísticas');
    expect(currentRoute()).toMatchObject({ name: 'ListingStats', params: { id: listing.id } });
});

test('a hidden listing is under Paused with the reason, and cannot be resumed or edited', async () => {
    await show({ ...listing, status: 'hidden', hiddenReason: 'reports' });
    await press(/^Pausados\s1$/, 'tab');
    await settled();
    expect(await screen.findByText(/Se ocultó por varios reportes/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Reanudar|Editar|Registrar venta/ })).toBeNull();
});

test('a stock typed over a sale is refused with the real one, and saving again goes through', async () => {
    await show(listing);
    const refusal = failure(409, 'stale_stock', { fields: { quantity: 'Ahora es 30.' } });
    server.on(patchRoute, ({ body }) => (body.expectedQuantity === 30 ? { body: listing } : refusal));
    await press('Precio y cantidad. $80 por metro. Hay 50 metros');
    fireEvent.changeText(screen.getByLabelText('Cantidad'), '45');
    server.on(`GET /listings/${listing.id}`, () => ({ body: { ...listing, quantityLeft: 30 } }));
    await press('Guardar');
    expect(await screen.findByText('Ahora es 30.')).toBeOnTheScreen();
    await press('Guardar');
    expect(await screen.findByText('Cambios guardados')).toBeOnTheScreen();
    expect(server.received(patchRoute).at(-1).body).toEqual({ quantity: 45, expectedQuantity: 30 });
    await settled();
});

test('a long press starts a selection, and its prices rise only after the preview', async () => {
    await show(listing, ownListing({ id: OTHER_ID, title: 'Gabardina caqui' }));
    const examples = [{ id: OTHER_ID, title: 'Gabardina caqui', from: 80, to: 84 }];
    server.on('PATCH /me/listings', () => ({ body: { updated: 1, unchanged: 0, skipped: 0, examples, problems: [] } }));
    fireEvent(await screen.findByText('Gabardina caqui'), 'longPress');
    await press('Cambiar precios');
    await press('5%', 'checkbox');
    await press('Subir 1 precio');
    expect(await screen.findByText('1 anuncio actualizado')).toBeOnTheScreen();
    expect(server.received('PATCH /me/listings').map(({ body }) => body)).toEqual([
        { ids: [OTHER_ID], pricePercent: 5, preview: true },
        { ids: [OTHER_ID], pricePercent: 5 },
    ]);
    await settled();
});

describe('on a tablet', () => {
    const phone = Dimensions.get('window');
    beforeAll(() => Dimensions.set({ window: { ...phone, width: 820, height: 1180, fontScale: 1 } }));
    afterAll(() => Dimensions.set({ window: phone }));

    test('a price is saved from the table, with the one that it replaces', async () => {
        await show(listing);
        server.on(patchRoute, () => ({ body: { ...listing, price: 95 } }));
        const price = await screen.findByLabelText(`Precio: ${listing.title}`);
        fireEvent.changeText(price, '95');
        await act(async () => void fireEvent(price, 'submitEditing'));
        expect(await screen.findByText('Cambios guardados')).toBeOnTheScreen();
        expect(server.received(patchRoute)[0].body).toEqual({ price: 95, expectedPrice: listing.price });
        await settled();
    });
});

test('Delete asks first, and a failure is shown', async () => {
    await show(listing);
    const route = `DELETE /listings/${listing.id}`;
    server.on(route, () => 'drop');
    for (const answer of ['Cancelar', 'Sí, eliminar']) {
        await press(/^Más opciones/);
        await press('Eliminar');
        await press(answer);
    }
    expect(await screen.findByText(/No hay conexión/)).toBeOnTheScreen();
    // The confirmed deletion, and its repeat.
    expect(server.received(route)).toHaveLength(2);
    await settled();
});

test('my page is shared as an address on the public server', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await show(listing);
    await press('Compartir mi página');
    const message = `Mira los anuncios de Taller de muestra: https://mercado.example/negocio/${listing.ownerId}`;
    await waitFor(() => expect(share).toHaveBeenCalledWith({ message }));
});
