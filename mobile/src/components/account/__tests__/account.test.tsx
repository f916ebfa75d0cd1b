import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { failure, localServer } from '../../../../testing/localServer';
import { renderScreen, signInAs } from '../../../../testing/render';
import { sampleUser } from '../../../../testing/samples';
import CodeEntryScreen from '../../../screens/auth/CodeEntryScreen';
import WelcomeScreen from '../../../screens/auth/WelcomeScreen';
import EditProfileScreen from '../../../screens/EditProfileScreen';
import AccountScreen from '../../../screens/tabs/AccountScreen';
import { newDraft } from '../../../services/posting/drafts';
import { draftsRestored, storeDraft, useDrafts } from '../../../stores/drafts';
import { currentUser } from '../../../stores/session';

jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: async () => ({ granted: false }) }));
jest.mock('expo-image-manipulator', () => ({}));

const server = localServer();
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const serveInfo = (changes = {}) =>
    server.on('GET /info', () => ({
        body: {
            signIn: { sms: true, email: true },
            printsCodes: { sms: false, email: false },
            operator: { email: 'ayuda@example.com' },
            ...changes,
        },
    }));

it('hides a way of signing in that the server lacks', async () => {
    serveInfo({ signIn: { sms: false, email: true } });
    renderScreen(WelcomeScreen);
    await waitFor(() => expect(screen.queryByLabelText('Tu celular')).toBeNull());
    expect(screen.getByRole('button', { name: 'Entrar con correo' })).toBeOnTheScreen();
});

describe('code entry', () => {
    const phone = '+522220000000';

    it('does not spend a second code when the connection drops right after the first was taken', async () => {
        server.on('POST /auth/sms/verify', () => ({ body: { accessToken: 'access', refreshToken: 'refresh' } }));
        server.on('GET /me', () => 'drop');
        renderScreen(CodeEntryScreen, { phone });
        fireEvent.changeText(screen.getByLabelText('Código de 6 dígitos'), '123 456');
        await screen.findByText(/No hay conexión/);

        server.on('GET /me', () => ({ body: sampleUser() }));
        press('Reintentar');
        await waitFor(() => expect(currentUser()).toEqual(sampleUser()));
        expect(server.received('POST /auth/sms/verify').map(({ body }) => body)).toEqual([{ phone, code: '123456' }]);
    });

    it('offers another code once a minute has passed, even if the app slept through it', async () => {
        server.on('POST /auth/sms/request', () => ({ body: { resendAfter: 60 } }));
        renderScreen(CodeEntryScreen, { phone });
        expect(screen.queryByText('Enviar otro código')).toBeNull();
        const realNow = Date.now;
        const clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 60_000);
        fireEvent.press(await screen.findByText('Enviar otro código'));
        await screen.findByText('Te enviamos un código nuevo.');
        clock.mockRestore();
        expect(server.received('POST /auth/sms/request')).toHaveLength(1);
    });
});

describe('the Account tab', () => {
    it('tells a suspended member why, and still lets them delete the account', async () => {
        serveInfo();
        server.on('DELETE /me', () => ({ status: 204 }));
        const user = await signInAs({ status: 'suspended', role: 'moderator' });
        const drafts = [newDraft(user), newDraft(sampleUser({ id: 'someone-else' }))];
        await draftsRestored;
        for (const draft of drafts) await storeDraft(draft.slot, draft);
        renderScreen(AccountScreen);
        await screen.findByText(/escribe a ayuda@example.com/);
        expect(screen.queryByText(/Editar perfil|Moderación/)).toBeNull();

        press('Eliminar cuenta');
        fireEvent.changeText(screen.getByLabelText('Escribe ELIMINAR para confirmar'), 'Eliminar ');
        press('Eliminar para siempre');
        await screen.findByText('Tu cuenta se eliminó.');
        expect(currentUser()).toBeNull();
        expect(useDrafts.getState().drafts).toEqual([drafts[1]]);
    });

    it('does not call a deletion failed when it got no answer', async () => {
        server.on('DELETE /me', () => 'drop');
        await signInAs();
        renderScreen(AccountScreen);
        press('Eliminar cuenta');
        fireEvent.changeText(screen.getByLabelText('Escribe ELIMINAR para confirmar'), 'ELIMINAR');
        press('Eliminar para siempre');
        await screen.findByText(/no sabemos si se eliminó/);
        expect(currentUser()).not.toBeNull();
    });

    it('turns an alert back on, and says so, when the change is not saved', async () => {
        server.on('PATCH /me', () => failure(503, 'unavailable'));
        await signInAs();
        renderScreen(AccountScreen);
        fireEvent.press(screen.getByRole('switch', { name: 'Guardan mi anuncio' }));
        await screen.findByText('unavailable');
        await waitFor(() => expect(screen.getByRole('switch', { name: 'Guardan mi anuncio' })).toBeChecked());
    });
});

it('warns that a new name costs the badge, and explains a denied camera', async () => {
    await signInAs({ verified: 'verified' });
    renderScreen(EditProfileScreen);
    expect(screen.queryByText(/pedir de nuevo la verificación/)).toBeNull();
    fireEvent.changeText(screen.getByLabelText('Nombre del negocio'), 'Otro nombre');
    expect(screen.getByText(/pedir de nuevo la verificación/)).toBeOnTheScreen();

    press('Agregar logo');
    await act(async () => press('Tomar foto'));
    expect(await screen.findByRole('button', { name: 'Abrir Ajustes' })).toBeOnTheScreen();
});
