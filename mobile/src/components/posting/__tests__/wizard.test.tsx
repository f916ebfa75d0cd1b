import { picture } from '../../../../testing/photoModules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { getPendingResultAsync, launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { BackHandler, Linking } from 'react-native';
import { localServer } from '../../../../testing/localServer';
import { ownListing } from '../../../../testing/ownListing';
import { currentRoute, renderScreen, signInAs } from '../../../../testing/render';
import { sampleUser } from '../../../../testing/samples';
import { navigationRef } from '../../../services/navigation/navigationRef';
import PostScreen from '../../../screens/PostScreen';
import { fieldsOf, newDraft } from '../../../services/posting/drafts';
import { draftsRestored, findDraft, restoreDrafts, slotOf, useDrafts } from '../../../stores/drafts';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const server = localServer();
const user = sampleUser();
const slot = slotOf(user.id);
const listing = ownListing();

const press = async (name, role = 'button') => {
    const control = await screen.findByRole(role, { name });
    await act(async () => void fireEvent.press(control));
};
const step = (number) => new RegExp(`^Paso ${number}`);
const expectStep = (number) => screen.findByRole('tab', { name: step(number), selected: true });
const expectClosed = () => waitFor(() => expect(currentRoute().name).toBe('Tabs'));
const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const leaveDraft = (changes = {}, owner = user) =>
    useDrafts.setState({ drafts: [{ ...newDraft(owner, fieldsOf(listing)), ...changes }] });

async function paste(message) {
    getStringAsync.mockResolvedValueOnce(message);
    renderScreen(PostScreen);
    await press('Pega tu mensaje');
}

beforeEach(async () => {
    await Promise.all([signInAs(), draftsRestored]);
    await AsyncStorage.clear();
    await restoreDrafts();
    server.on('POST /listings', () => ({ body: listing }));
});

test('a photo that could not be recovered holds Publish until the poster goes on without it', async () => {
    leaveDraft({ step: 3, photos: [{ id: 'lost', url: null, local: true }] });
    renderScreen(PostScreen);
    await screen.findByText('Una foto no se agregó y no saldrá en tu anuncio.');
    expect(screen.getByRole('button', { name: /^Publicar/ })).toBeDisabled();
    await press('Seguir sin ella');
    await press('Publicar');
    await expectClosed();
});

test('going forward stops at the first step that lacks something, and says what', async () => {
    renderScreen(PostScreen, { prefill: { category: 'fabrics' } });
    await press(step(4), 'tab');
    expect(screen.getByText('Elige el tipo de la lista.')).toBeOnTheScreen();
    await press(/^Subcategoría/);
    await press('Mezclilla', 'radio');
    await press('Siguiente');
    await type('Título', 'Tela');
    await press(/^Más detalles/);
    await type('Ancho', '150');
    await press(/^Más detalles/);
    await press(step(4), 'tab');
    await expectStep(2);
    expect(screen.getByText('Escribe al menos 5 letras.')).toBeOnTheScreen();
    expect(screen.getByText('El máximo es 10.')).toBeOnTheScreen();
});

test('a message from another state moves the listing there, and asks for the municipality', async () => {
    await paste('Vendo mezclilla 14 oz a $80 el metro. Estamos en Nuevo León');
    expect(screen.getByText('Pusimos el anuncio en Nuevo León, como dice tu mensaje.')).toBeOnTheScreen();
    expect(findDraft(slot).form).toMatchObject({ state: 'NLE', municipality: '' });
});

test('a message pasted into the box fills the form without another tap', async () => {
    await paste('');
    await type('Tu mensaje', 'Vendo mezclilla 14 oz a $80 el metro');
    expect(findDraft(slot).form).toMatchObject({ subcategory: 'mezclilla', price: '80' });
});

test('a price that reads two ways is not published until the poster answers', async () => {
    await paste('Vendo overlock usada en $15.000');
    await press(step(4), 'tab');
    await press('Publicar');
    expect(screen.getByText('Elige una respuesta o escribe el precio.')).toBeOnTheScreen();
    expect(server.received('POST /listings')).toEqual([]);

    await press('$15,000.00 por pieza');
    await press('Publicar');
    await expectClosed();
    expect(server.received('POST /listings')).toMatchObject([{ body: { subcategory: 'overlock', price: 15000 } }]);
    expect(findDraft(slot)).toBeUndefined();
});

test('a machine that is neither new nor used is asked about, in one tap', async () => {
    await paste('Vendo overlock Siruba 747 $8,500');
    await press(step(4), 'tab');
    expect(screen.getByRole('radio', { name: 'Usado' })).not.toBeChecked();
    await press('Nuevo');
    await press('Publicar');
    await expectClosed();
    expect(server.received('POST /listings')).toMatchObject([{ body: { condition: 'new' } }]);
});

test('a message’s volume prices, VAT and town are published as it states them', async () => {
    await paste('Mezclilla 14 oz. Menudeo $89 el metro, mayoreo $75 desde 50 m, más IVA. Estamos en Moroleón');
    await press(step(4), 'tab');
    expect(screen.getByText(/^Revisa lo que llenamos\. .*Mayoreo: \$75 desde 50 metros/)).toBeOnTheScreen();
    await press('Publicar');
    const body = { price: 89, priceTiers: [{ from: 50, price: 75 }], plusVat: true, municipality: 'Moroleón' };
    await expectClosed();
    expect(server.received('POST /listings')).toMatchObject([{ body }]);
});

test('a price list asks which product to post', async () => {
    await paste('Telas en oferta:\nMezclilla $85 el metro\nGabardina $62 el metro\nPopelina $38 el metro');
    await press(/Gabardina/);
    expect(findDraft(slot).form).toMatchObject({ subcategory: 'gabardina', price: '62', unit: 'meter' });
});

test('something else on the clipboard fills in nothing', async () => {
    await paste('nos vemos a las 5');
    expect(screen.getByLabelText('Tu mensaje')).toHaveDisplayValue('nos vemos a las 5');
    expect(findDraft(slot).form.description).toBe('');
});

test('a double tap on the last Next does not publish, and one on Publish sends once', async () => {
    await leaveDraft({ step: 2 });
    renderScreen(PostScreen);
    await press('Seguir sin fotos');
    const publish = screen.getByRole('button', { name: 'Publicar' });
    fireEvent.press(publish);
    expect(findDraft(slot).sent).toBeNull();

    await waitFor(() => {
        fireEvent.press(publish);
        fireEvent.press(publish);
        expect(currentRoute().name).toBe('Tabs');
    });
    expect(server.received('POST /listings')).toHaveLength(1);
});

test('the system’s back button steps back through the wizard, and then leaves it with the draft kept', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await leaveDraft({ step: 2 });
    renderScreen(PostScreen);
    // So that there is somewhere to go back to.
    await act(async () => navigationRef.reset({ index: 1, routes: [{ name: 'Tabs' }, currentRoute()] }));
    const back = () => act(async () => listen.mock.calls.forEach(([, handler]) => handler()));

    await expectStep(3);
    await back();
    await expectStep(2);
    await back();
    await expectStep(1);
    await back();
    expect(currentRoute().name).toBe('Tabs');
    expect(findDraft(slot).form.title).toBe(listing.title);
    listen.mockRestore();
});

test('a denied camera is explained with a way to Settings, and the listing is published without photos', async () => {
    requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await leaveDraft({ step: 2 });
    renderScreen(PostScreen);
    await press('Tomar foto');
    expect(screen.getByText(/necesitamos permiso de usar la cámara/)).toBeOnTheScreen();
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await press('Abrir Ajustes');
    expect(openSettings).toHaveBeenCalled();

    await press(step(4), 'tab');
    await press('Publicar');
    await expectClosed();
    expect(server.received('POST /listings')).toMatchObject([{ body: { photos: [] } }]);
});

test('a photo taken while Android closed the app is in the draft when it opens again', async () => {
    onlineManager.setOnline(false);
    launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
    await leaveDraft({ step: 2 });
    const killed = renderScreen(PostScreen);
    await press('Tomar foto');
    killed.unmount();
    await restoreDrafts();

    getPendingResultAsync.mockResolvedValueOnce({ assets: [picture('taken.jpg')] });
    renderScreen(PostScreen);
    expect(await screen.findByText('Subirá al volver la señal')).toBeOnTheScreen();
    expect(findDraft(slot)).toMatchObject({ picking: false, photos: [{ local: true, url: null }] });
});

test('a prefill asks before it replaces an unsent draft', async () => {
    await leaveDraft();
    renderScreen(PostScreen, { prefill: { kind: 'request', title: 'Busco lona' } });
    await press('Seguir con ese');
    await expectStep(1);
    expect(findDraft(slot).form.title).toBe(listing.title);
});

test('an edit leaves an unsent draft alone', async () => {
    await leaveDraft();
    const unsent = findDraft(slot);
    server.on(`GET /listings/${listing.id}`, () => ({ body: { ...listing, title: 'Ya publicado' } }));
    renderScreen(PostScreen, { editId: listing.id });
    await press(step(2), 'tab');
    expect(screen.getByLabelText('Título')).toHaveDisplayValue('Ya publicado');
    expect(findDraft(slot)).toBe(unsent);
});

test('another account’s draft is not shown', async () => {
    await leaveDraft({ step: 1 }, sampleUser({ id: 'other' }));
    renderScreen(PostScreen);
    await expectStep(1);
    expect(useDrafts.getState().drafts.map(({ form }) => form.title)).toEqual(['', listing.title]);
});

test.each([
    [{ status: 'sold' }, 'Un anuncio vendido u oculto ya no se puede editar.'],
    [{ ownerId: 'other' }, 'Este anuncio es de otra persona.'],
])('a listing with %j does not open for editing', async (changes, reason) => {
    server.on(`GET /listings/${listing.id}`, () => ({ body: { ...listing, ...changes } }));
    renderScreen(PostScreen, { editId: listing.id });
    expect(await screen.findByText(reason)).toBeOnTheScreen();
});
