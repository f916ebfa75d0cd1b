import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { scheduleNotificationAsync } from 'expo-notifications';
import { Profiler } from 'react';
import { Image } from 'react-native';
import { SAMPLE_PASSWORD } from '../../tests/support/signUp';
import { App } from '../src/App';
import { goToTab, navigationRef } from '../src/services/navigation/navigationRef';
import { ALL_SCREENS, STACK_SCREENS } from '../src/navigation/registry';
import { queryClient } from '../src/services/queryClient';
import { startRealServer } from '../testing/realServer';

// The real sheet, from the source that Metro bundles, over the stand-ins that its two native libraries publish.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
jest.unmock('react-native-gesture-handler');
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// They are on by default on a phone, and the call looks for native code.
jest.mock('react-native-screens', () => ({ ...jest.requireActual('react-native-screens'), enableScreens() {} }));

// The preset lacks its Android modules.
jest.mock('expo-notifications', () => ({
    AndroidImportance: {},
    PermissionStatus: {},
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync: async () => ({ granted: true, status: 'granted' }),
    scheduleNotificationAsync: jest.fn(),
    getLastNotificationResponse: () => null,
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
    dismissAllNotificationsAsync: async () => undefined,
}));

let market;

beforeAll(async () => {
    globalThis.WebSocket = require('ws');
    market = await startRealServer();
}, 180_000);

afterAll(() => market?.stop());

const press = async (name, role = 'button') => fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
// Compares the count: each failed try would otherwise print the elements' fibers, which blocks the app for seconds.
const gone = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

/** Waits for a text, and then for everything that is still loading. */
async function shows(text) {
    await screen.findAllByText(text);
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(screen.queryAllByText(/^(No se pudo cargar|Reintentar)$/)).toHaveLength(0);
}

/** A phone throws on these, and a browser does not. */
function textOutsideText(nodes = screen.isDetached ? [] : screen.toJSON()) {
    return [nodes ?? []].flat().flatMap((node) => {
        if (typeof node === 'string') return [node];
        return node.type === 'Text' ? [] : textOutsideText(node.children);
    });
}

const laidOut = new WeakSet();

/** Nothing is laid out under Jest, and a sheet opens only once it knows its sizes. */
function layOut() {
    const layout = { x: 0, y: 0, width: 360, height: 600 };
    const views = screen.UNSAFE_root.findAll((view) => typeof view.type === 'string' && !laidOut.has(view));
    for (const view of views) laidOut.add(view);
    act(() => {
        for (const { onLayout, onContentSizeChange } of views.map(({ props }) => props)) {
            void onLayout?.({ nativeEvent: { layout }, persist() {} });
            onContentSizeChange?.(layout.width, layout.height);
        }
    });
}

async function opensSheet(button, text) {
    await press(button);
    await screen.findAllByText(text);
    layOut();
}

/** For each screen: its parameters, a text that shows once it has loaded, and what else to do there. */
const visits = ({ priceList, member, seller, own, other, request, wanted }) => ({
    Home: { text: other.title, also: () => hearInterest(seller, own) },
    Favorites: { text: 'Pedir muestra' },
    MyListings: { text: own.title, also: () => recordSale(member, own) },
    Account: { text: member.user.businessName },
    Welcome: { text: /correo/ },
    CodeEntry: { params: { phone: '+525550000000' }, text: 'Escribe el código' },
    EmailSignIn: { text: 'Entra con tu correo' },
    PasswordReset: { text: 'Cambia tu contraseña' },
    ProfileSetup: { text: 'Probar mi WhatsApp' },
    EditProfile: { text: 'Editar perfil' },
    Legal: { params: { page: 'privacy' }, text: /RFC/ },
    Search: { text: /ategorías/ },
    Categories: { text: 'Categorías' },
    Filters: { text: 'Filtros' },
    SavedSearches: { text: /popelina/ },
    Poster: { params: { id: seller.id }, text: other.title },
    Listing: { params: { id: other.id }, text: 'Detalles', also: () => enlargePhoto().then(openReport) },
    Distance: { text: 'Distancia' },
    Compare: { params: { ids: `${own.id},${other.id}` }, text: 'Comparar' },
    Contacted: { text: other.title },
    Leads: { params: { userId: seller.id }, text: 'Responder' },
    Quote: { params: { id: request.id }, text: 'Tu precio', also: () => chooseOffer(own) },
    Quotes: { params: { id: wanted.id }, text: '3 días' },
    Notifications: { text: /Telas de prueba/ },
    Post: { params: { editId: own.id }, text: '¿Vendes o buscas?', also: () => walkWizard() },
    Matches: { params: { id: own.id }, text: 'Busco mezclilla' },
    PriceList: { text: 'Sin terminar' },
    Import: { params: { id: priceList.id }, text: 'Gabardina stretch', also: () => correctRow() },
    Statistics: { text: 'De dónde te buscan' },
    ListingStats: { params: { id: own.id }, text: 'Día por día' },
    Summary: { text: 'Generar', also: () => press('Generar').then(() => shows(/Podrás generar otro/)) },
    Verification: { text: /RFC/ },
    Blocked: { text: 'Negocio bloqueado' },
    Counterparts: { text: 'Reportar un negocio' },
    Insights: { text: 'Cómo va el mercado' },
    Moderation: { text: /Mezclilla reportada/ },
});

async function hearInterest(seller, listing) {
    await seller.put(`/favorites/${listing.id}`, {}).expect(({ ok }) => expect(ok).toBe(true));
    await shows(/guardó/);
    await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalled());
}

async function recordSale(member, listing) {
    await opensSheet('Registrar venta', 'Cantidad vendida');
    expect(screen.queryByRole('tab', { name: 'Inicio' })).toBeNull();
    await type('Cantidad vendida', '20');
    await press('Confirmar venta');
    await gone('Cantidad vendida');
    expect((await member.get(`/listings/${listing.id}`)).body.quantityLeft).toBe(25);
}

async function chooseOffer(offer) {
    await opensSheet('Responder con una de mis ofertas', 'Mis ofertas');
    await shows(offer.title);
    await press('Cerrar');
    await gone('Mis ofertas');
}

async function correctRow() {
    await opensSheet(/^Gabardina stretch/, 'No publicar este');
    await press('No publicar este');
    await shows('Publicar 2 anuncios');
}

async function enlargePhoto() {
    // The preset lacks its native half.
    jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation((_uri, _headers, report) => report(640, 480));
    await press(/^Ampliar foto/);
    await shows('Foto 1 de 1');
    await press('Cerrar');
}

async function openReport() {
    await opensSheet('Más opciones', 'Bloquear usuario');
    await opensSheet('Reportar anuncio', /fraude/i);
    await press('Cerrar');
    await gone(/fraude/i);
}

async function walkWizard() {
    for (const [step, text] of [
        [2, 'Título'],
        [3, 'Elegir de la galería'],
        [4, /^Precio/],
    ]) {
        await press(new RegExp(`^Paso ${step}:`), 'tab');
        await shows(text);
    }
}

it('lets a member sign in and open every screen, with no error', async () => {
    // Replies and timers arrive when they please, as on a phone.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    // The sheet warns that it finds no native view.
    jest.spyOn(console, 'warn').mockImplementation();
    const errors = jest.spyOn(console, 'error');
    const strays = [];
    const screens = visits(market);
    expect(Object.keys(screens).sort()).toEqual(Object.keys(ALL_SCREENS).sort());

    render(
        <Profiler id="app" onRender={() => strays.push(...textOutsideText())}>
            <App />
        </Profiler>,
    );
    await press(/correo/);
    await type(/^Correo/, market.member.email);
    await type('Contraseña', SAMPLE_PASSWORD);
    await press('Entrar');
    await shows(market.other.title);

    for (const [name, { params, text, also }] of Object.entries(screens)) {
        act(() => (name in STACK_SCREENS ? navigationRef.navigate(name, params) : goToTab(name)));
        await shows(text);
        layOut();
        await also?.();
        expect([navigationRef.getCurrentRoute().name, errors.mock.calls, strays]).toEqual([name, [], []]);
        act(() => goToTab('Account'));
    }
}, 300_000);
