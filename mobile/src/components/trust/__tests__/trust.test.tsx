import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { failure, localServer } from '../../../../testing/localServer';
import { currentRoute, renderWithProviders, signInAs } from '../../../../testing/render';
import { DocumentField } from '../DocumentField';
import { TrustMenu } from '../TrustMenu';

jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: async () => ({ granted: false }) }));

const server = localServer();
const target = { posterId: 'poster-1', posterName: 'Telas A', listingId: 'listing-1' };

async function press(name: string, role = 'button') {
    const control = await screen.findByRole(role, { name });
    await act(async () => fireEvent.press(control));
}

async function openMenu() {
    renderWithProviders(<TrustMenu {...target} />);
    await press('Más opciones');
    await screen.findByText('Bloquear usuario');
}

it('shows no menu on one’s own listing', async () => {
    await signInAs({ id: target.posterId });
    renderWithProviders(<TrustMenu {...target} />);
    expect(screen.queryByRole('button', { name: 'Más opciones' })).toBeNull();
});

it('asks a guest to sign in first, and offers no sanction', async () => {
    await openMenu();
    expect(screen.queryByText('Suspender cuenta')).toBeNull();
    await press('Bloquear usuario');
    await waitFor(() => expect(currentRoute()?.name).toBe('Welcome'));
});

it('says why nothing can be done offline', async () => {
    await signInAs({ role: 'moderator' });
    onlineManager.setOnline(false);
    await openMenu();
    expect(screen.getAllByRole('button', { name: /Sin conexión/, disabled: true })).toHaveLength(4);
});

it('keeps a report’s note after a failure, and sends it again', async () => {
    await signInAs();
    server.on('POST /reports', () => failure(503, 'unavailable'));
    await openMenu();
    await press('Reportar anuncio');
    await press('Fraude o engaño', 'radio');
    fireEvent.changeText(screen.getByLabelText('Cuéntanos más'), 'Pide anticipo');
    await press('Enviar reporte');
    await screen.findByText('unavailable');

    server.on('POST /reports', () => ({ status: 201, body: {} }));
    await press('Enviar reporte');
    await screen.findByText(/Vamos a revisar tu reporte/);
    expect(server.received('POST /reports')[1].body).toEqual({
        targetUserId: 'poster-1',
        listingId: 'listing-1',
        reason: 'fraud',
        note: 'Pide anticipo',
    });
});

it('explains a denied camera and links to the settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    renderWithProviders(<DocumentField onChange={jest.fn()} />);
    await press('Tomar foto');
    await screen.findByText(/permiso de usar la cámara/);
    await press('Abrir Ajustes');
    expect(openSettings).toHaveBeenCalled();
});
