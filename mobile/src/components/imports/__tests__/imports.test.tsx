import { picture } from '../../../../testing/photoModules';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { failure, localServer } from '../../../../testing/localServer';
import { currentRoute, renderScreen, signInAs } from '../../../../testing/render';
import ImportScreen from '../../../screens/ImportScreen';
import PriceListScreen from '../../../screens/PriceListScreen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const server = localServer();
const ID = '00000000-0000-4000-8000-000000000016';
const NO_PAGE = { body: { items: [], nextCursor: null } };

const preview = (changes = {}) => ({
    id: ID,
    status: 'preview',
    fileName: 'lista.xlsx',
    counts: { created: 2, updated: 0, unchanged: 0, skipped: 0, paused: 0, ignored: 0 },
    progress: { done: 0, total: 2 },
    tables: [],
    questions: [],
    problems: [],
    photos: { placed: 0, unplaced: [] },
    ...changes,
});

const press = async (name) => {
    const control = await screen.findByRole('button', { name });
    await act(async () => void fireEvent.press(control));
};

async function showImport(detail: () => object) {
    server.on(`GET /imports/${ID}`, () => ({ body: detail() }));
    server.on(`GET /imports/${ID}/rows`, () => NO_PAGE);
    await signInAs();
    renderScreen(ImportScreen, { id: ID });
}

test('a file from the phone’s picker opens its preview, and one that is refused says why', async () => {
    const replies = [
        failure(415, 'list_is_pdf', { message: 'No podemos leer un PDF.' }),
        { status: 201, body: preview() },
    ];
    server.on('GET /imports', () => NO_PAGE);
    server.on('POST /imports', () => replies.shift());
    jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: 'file:///cache/lista', name: 'lista' }] });
    await signInAs();
    renderScreen(PriceListScreen);

    await press('Elegir archivo');
    await screen.findByText('No podemos leer un PDF.');
    await press('Elegir archivo');
    await waitFor(() => expect(currentRoute()).toMatchObject({ name: 'Import', params: { id: ID } }));
});

test('photos are sent with their files’ names, and one that is refused holds back no other', async () => {
    const uploads = [
        failure(400, 'photo_damaged', { message: 'La foto está dañada.' }),
        { status: 201, body: { url: 'second' } },
    ];
    const corrections = [];
    server.on('POST /media', () => uploads.shift());
    server.on(`PATCH /imports/${ID}`, ({ body }) => {
        corrections.push(body);
        return { body: preview({ photos: { placed: 1, unplaced: [] } }) };
    });
    const assets = ['A1.jpg', 'B2.jpg'].map((name) => ({ name, uri: picture(name).uri, size: 1000 }));
    jest.mocked(getDocumentAsync).mockResolvedValue({ assets });
    await showImport(preview);

    await press(/^Agregar fotos/);
    await screen.findByText('No subió A1.jpg. La foto está dañada.');
    await screen.findByText('1 foto acomodada');
    expect(corrections).toEqual([{ photos: [{ url: 'second', name: 'B2.jpg' }] }]);
});

test('when the reply to Publish is lost, the screen learns that it went through', async () => {
    let status = 'preview';
    server.on(`POST /imports/${ID}/publish`, () => {
        status = 'done';
        return 'drop';
    });
    await showImport(() => preview({ status }));
    await press('Publicar 2 anuncios');
    await screen.findByText('¡Listo! Tu lista está publicada');
});

test('a list that was loaded again is not offered as unfinished, while another of the same name is', async () => {
    const shorter = preview({ id: 'shorter', counts: { ...preview().counts, created: 1 } });
    const items = [preview({ status: 'done' }), preview({ id: 'twin' }), shorter];
    server.on('GET /imports', () => ({ body: { items } }));
    await signInAs();
    renderScreen(PriceListScreen);
    await screen.findByText('1 producto');
    expect(screen.queryByText('2 productos')).toBeNull();
});
