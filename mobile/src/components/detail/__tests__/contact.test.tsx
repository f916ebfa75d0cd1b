import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { canOpenURL, openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Image, Share } from 'react-native';
import { localServer } from '../../../../testing/localServer';
import { renderScreen, signInAs } from '../../../../testing/render';
import { sampleCard } from '../../../../testing/samples';
import ListingScreen from '../../../screens/ListingScreen';
import { queryClient } from '../../../services/queryClient';

jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn(async () => true) }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
    Paths: { cache: 'file:///cache' },
    File: class {
        uri: string;
        constructor(...parts) {
            this.uri = parts.join('/');
        }
        static downloadFileAsync = async (_url, destination) => destination;
    },
}));

const server = localServer();
const card = sampleCard();
const LINKS = { contact_whatsapp: 'https://wa.me/522220000001?text=Hola', contact_call: 'tel:+522220000002' };

const press = async (name: string) => fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
const contacts = () => server.received('POST /events').filter(({ body }) => body.type !== 'view');

async function openListing({ installed = [], ...changes }) {
    jest.clearAllMocks();
    jest.mocked(canOpenURL).mockImplementation(async (url) => installed.some((scheme) => url.startsWith(scheme)));
    const poster = { id: card.ownerId, businessName: 'Telas', businessType: 'supplier', memberSince: card.createdAt };
    const listing = { ...card, poster, description: '', photos: [], attributes: {}, canCall: true, ...changes };
    server.on(`GET /listings/${card.id}`, () => ({ body: listing }));
    server.on('GET /info', () => ({ body: { publicUrl: 'https://mercado.example' } }));
    server.on('POST /events', ({ body }) => ({ body: { url: LINKS[body.type] } }));
    await signInAs();
    renderScreen(ListingScreen, { id: card.id, card });
    expect(screen.getByText(card.title)).toBeTruthy();
    await screen.findByText('Detalles');
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

it('records one contact for a double tap, with its question, then opens WhatsApp', async () => {
    await openListing({ installed: ['whatsapp:'] });
    const button = screen.getByRole('button', { name: '¿Haces envíos?' });
    act(() => [1, 2].forEach(() => fireEvent.press(button)));
    await waitFor(() => expect(openURL).toHaveBeenCalledWith(LINKS.contact_whatsapp));
    expect(contacts()).toMatchObject([{ body: { type: 'contact_whatsapp', question: 'shipping' } }]);
    await screen.findByText('Contactado');
});

it('sends the chosen color and quantity, and takes back a permission to reply', async () => {
    await openListing({ installed: ['whatsapp:'], attributes: { color: 'Negro, Vino' } });
    server.on(`DELETE /me/contacted/${card.id}/reply`, () => ({ status: 204 }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Vino' }));
    fireEvent.changeText(screen.getByLabelText('Cantidad que quieres'), '3 kilos');
    await press('WhatsApp');
    await screen.findByText(/^Cantidad que quieres: /);
    fireEvent.changeText(screen.getByLabelText('Cantidad que quieres'), '1,200 m');
    await press('WhatsApp');
    await screen.findByText('Contactado');
    expect(contacts()).toMatchObject([{ body: { color: 'Vino', quantity: 1200, allowReply: true } }]);

    fireEvent.press(screen.getByRole('checkbox', { name: /Puede ver mi WhatsApp/ }));
    await screen.findByText('Ya no puede obtener tu número aquí.');
});

it('says that WhatsApp is not installed, and offers to call', async () => {
    await openListing({ installed: ['tel:'] });
    await press('WhatsApp');
    await screen.findByText('WhatsApp no está instalado');
    expect(openURL).not.toHaveBeenCalled();
    await press('Llamar');
    await screen.findByText('Llamando al 222 000 0002');
    expect(openURL).toHaveBeenCalledWith(LINKS.contact_call);
});

it('offers no call without a call number, and can open the link anyway', async () => {
    await openListing({ canCall: false });
    await press('WhatsApp');
    await screen.findByText('222 000 0001');
    expect(screen.queryByText('Llamar')).toBeNull();
    await press('Abrir de todos modos');
    expect(openURL).toHaveBeenCalledWith(LINKS.contact_whatsapp);
    expect(contacts()).toHaveLength(1);
});

it('shows the number to copy on a device that cannot dial', async () => {
    await openListing({});
    await press('Llamar');
    await press('Copiar número');
    await screen.findByText('Número copiado');
    expect(setStringAsync).toHaveBeenCalledWith('2220000002');
});

it('disables contact without a connection', async () => {
    await openListing({});
    act(() => onlineManager.setOnline(false));
    for (const name of ['WhatsApp', 'Llamar']) {
        expect(screen.getByRole('button', { name, disabled: true })).toHaveTextContent(/Sin conexión/);
    }
});

it('opens the tapped photo in the viewer, and closes it', async () => {
    await openListing({ photos: ['a', 'b'].map((name) => `https://mercado.example/media/${name}.jpg`) });
    jest.spyOn(Image, 'getSizeWithHeaders').mockReturnValue(new Promise(() => undefined));
    await press('Ampliar foto 2 de 2');
    await screen.findByText('Foto 2 de 2');
    await press('Cerrar');
    expect(screen.queryByText('Foto 2 de 2')).toBeNull();
});

it('shares the public link, and the photo as a local file', async () => {
    await openListing({ photos: ['https://mercado.example/media/a.jpg'] });
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await press('Compartir');
    await press('Compartir foto');
    await waitFor(() => expect(shareAsync).toHaveBeenCalledWith('file:///cache/anuncio.jpg', expect.anything()));
    await press('Compartir');
    await press('Compartir enlace');
    const message = `${card.title} ($80 por metro)\nDisponible: 50 metros\nZapotlanejo, Jalisco\nhttps://mercado.example/anuncio/${card.id}`;
    await waitFor(() => expect(share).toHaveBeenCalledWith({ message }));
});
