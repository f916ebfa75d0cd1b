import type { Page } from '@playwright/test';
import { startMailServer } from '../support/gateways';
import { samplePhoto } from '../support/samples';
import { SAMPLE_PASSWORD } from '../support/signUp';
import { expect, expectAccessible, test } from './support';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');

async function askForSmsCode(page: Page, phone = '044 222 500 1234') {
    await field(page, 'Tu celular').fill(phone);
    await button(page, 'Enviar código').click();
    await expect(heading(page, 'Escribe el código')).toBeVisible();
}

async function typeCredentials(page: Page, email: string, password: string) {
    await button(page, 'Entrar con correo').click();
    await field(page, 'Correo').fill(email);
    await field(page, 'Contraseña').fill(password);
    await button(page, 'Entrar').click();
}

test('a guest who taps Publicar signs in by SMS, sets up a profile and lands on posting', async ({ server, open }) => {
    await server.member({ state: 'PUE', municipality: 'Tehuacán' });
    const page = await open('/', { firstStart: true });
    await expect(heading(page, 'Entra o crea tu cuenta')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Omitir').click();
    await page.getByText('Publicar', { exact: true }).click();

    await askForSmsCode(page);
    await expect(page.getByText(/el código aparece en la terminal/)).toBeVisible();
    await button(page, 'Cambiar el número').click();
    await button(page, 'Enviar código').click();
    await expect(page.getByText('Inténtalo de nuevo en un minuto')).toBeVisible();
    await button(page, 'Ya tengo el código').click();
    const code = await server.lastCode();
    await field(page, 'Código de 6 dígitos').pressSequentially(otherThan(code));
    await expect(page.getByText(/El código no es correcto/)).toBeVisible();
    await expectAccessible(page);
    await page.keyboard.insertText(`${code} es tu codigo de Mercado Textil.`);

    await expect(field(page, 'WhatsApp')).toHaveValue('222 500 1234');
    await button(page, 'Continuar').click();
    await expect(page.getByText('Falta este dato.')).toHaveCount(4);
    await expectAccessible(page);
    await field(page, 'Nombre del negocio').fill('Confecciones de prueba');
    await page.getByRole('radio', { name: 'Taller' }).click();
    await page.getByRole('button', { name: /^Estado/ }).click();
    await page.getByRole('dialog').getByText('Puebla').click();
    await page.getByRole('button', { name: /^Municipio/ }).click();
    await expect(page.getByRole('dialog').getByRole('radio').first()).toHaveText('Tehuacán');
    await page.getByRole('radio', { name: 'Tehuacán' }).click();
    await button(page, 'Agregar logo').click();
    const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        button(page, 'Elegir de la galería').click(),
    ]);
    await chooser.setFiles({ name: 'logo.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() });
    await expect(button(page, 'Cambiar logo')).toBeVisible();
    const saved = page.waitForResponse((reply) => reply.request().method() === 'PATCH');
    await button(page, 'Continuar').click();

    expect(await (await saved).json()).toMatchObject({
        municipality: 'Tehuacán',
        whatsapp: '+522225001234',
        callPhone: '+522225001234',
        logoUrl: expect.stringContaining('/media/'),
    });
    await expect(page).toHaveURL(/\/app\/publicar/);
});

const mailTest = test.extend<{ mail: Awaited<ReturnType<typeof startMailServer>> }>({
    async mail({ browserName: _ }, use) {
        const mail = await startMailServer();
        await use(mail);
        await mail.stop();
    },
    settings: ({ mail }, use) => use({ SMTP_URL: mail.url }),
});

mailTest('an e-mail account is confirmed by a mailed code', async ({ mail, open }) => {
    const page = await open('/', { firstStart: true });
    await typeCredentials(page, 'Ventas@Example.com ', SAMPLE_PASSWORD);
    await expect(page.getByText('El correo o la contraseña no coinciden.')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Crear mi cuenta').click();
    await expect(page.getByText('ventas@example.com')).toBeVisible();
    await field(page, 'Código de 6 dígitos').fill(mail.codeFor('ventas@example.com'));
    await expect(heading(page, 'Datos de tu negocio')).toBeVisible();
});

test('a forgotten password is reset, which signs the other phone out', async ({ server, open }) => {
    const member = await server.member();
    const page = await open('/app/cuenta');
    await button(page, 'Entrar o crear cuenta').click();
    await typeCredentials(page, member.email, 'no la recuerdo');
    await button(page, 'Crear mi cuenta').click();
    await expect(page.getByText(/Ese correo ya tiene una cuenta/)).toBeVisible();
    await button(page, 'Olvidé mi contraseña').click();
    await field(page, 'Contraseña nueva').fill('botón y ojal');
    await expectAccessible(page);
    await button(page, 'Enviar código').click();
    await field(page, 'Código de 6 dígitos').fill(await server.lastCode());

    await expect(heading(page, member.user.businessName)).toBeVisible();
    await member.get('/me').expect(401);
    await server.guest.post('/auth/login', { email: member.email, password: 'botón y ojal' }).expect(200);
});

test.describe(() => {
    test.use({ settings: { OPERATOR_NAME: 'Operadora de prueba' } });

    test('a member edits the profile, alerts and language, and reads the privacy notice', async ({
        server,
        open,
        outside,
    }) => {
        const member = await server.member({ whatsapp: '2225001234' });
        const account = async () => (await member.get('/me')).body;
        const page = await open('/app/cuenta', { as: member });
        await page.getByRole('switch', { name: 'Guardan mi anuncio' }).click();
        await expect.poll(account).toMatchObject({ alerts: { favorite: false, contact: true } });
        await expectAccessible(page);

        await button(page, 'Editar perfil').click();
        await button(page, 'Probar mi WhatsApp').click();
        await expect.poll(() => outside).toEqual([expect.stringContaining('https://wa.me/522225001234?text=')]);
        await field(page, 'Nombre del negocio').fill('Maquila de prueba');
        await field(page, 'Otro número para llamadas').fill('(55) 5000-1234');
        await button(page, 'Atrás').click();
        await button(page, 'Seguir aquí').click();
        await expectAccessible(page);
        await button(page, 'Guardar').click();
        await expect(heading(page, 'Maquila de prueba')).toBeVisible();

        await page.getByRole('radio', { name: 'English' }).click();
        await expect.poll(account).toMatchObject({ language: 'en', callPhone: '+525550001234' });
        await button(page, 'Privacy notice').click();
        await expect(page.getByText('Operadora de prueba')).toBeVisible();
        await expectAccessible(page);
    });
});

test('signing out leaves nothing of the member on the device', async ({ server, open }) => {
    const member = await server.member({ businessName: 'Hilos Reservados' });
    await member.publish({ title: 'Lote reservado de mezclilla', status: 'draft' });
    const page = await open('/app/cuenta', { as: member });
    const kept = () => page.evaluate(() => JSON.stringify(localStorage));
    await expect.poll(kept).toMatch(/draft\W+1/);
    await button(page, 'Cerrar sesión').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Cerrar sesión' }).click();

    await expect(heading(page, 'Entra a tu cuenta')).toBeVisible();
    await expect.poll(kept).not.toMatch(new RegExp(`reservado|draft\\W+1|${member.email}`, 'i'));
    await expect.poll(() => page.context().cookies()).toEqual([]);
    await page.reload();
    await expect(heading(page, 'Entra a tu cuenta')).toBeVisible();
    await expectAccessible(page);
});

test('acceptance 12: account deletion', async ({ server, open }) => {
    const member = await server.member();
    await (await server.member()).publish({ title: 'Popelina de otro negocio' });
    for (const title of ['Mezclilla índigo', 'Mezclilla negra']) await member.publish({ title });
    const page = await open('/app/inicio', { as: member });
    await expect(page.getByText(/Mezclilla (índigo|negra)/)).toHaveCount(2);

    await page.getByRole('tab', { name: 'Cuenta' }).click();
    await button(page, 'Eliminar cuenta').click();
    await field(page, 'Escribe ELIMINAR para confirmar').fill('ELIMINA');
    await expect(button(page, 'Eliminar para siempre')).toBeDisabled();
    await expectAccessible(page);
    await field(page, 'Escribe ELIMINAR para confirmar').fill('ELIMINAR');
    await button(page, 'Eliminar para siempre').click();

    await expect(page.getByText('Tu cuenta se eliminó.')).toBeVisible();
    await expect(page.getByText('Popelina de otro negocio')).toBeVisible();
    await expect(page.getByText(/Mezclilla (índigo|negra)/)).toHaveCount(0);
    await member.get('/me').expect(401);

    await page.getByRole('tab', { name: 'Cuenta' }).click();
    await button(page, 'Entrar o crear cuenta').click();
    await typeCredentials(page, member.email, SAMPLE_PASSWORD);
    await button(page, 'Crear mi cuenta').click();
    await expect(field(page, 'Nombre del negocio')).toHaveValue('');
});
