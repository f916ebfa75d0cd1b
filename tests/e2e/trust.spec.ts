import type { Page } from '@playwright/test';
import { samplePhoto } from '../support/samples';
import { SAMPLE_PASSWORD } from '../support/signUp';
import { askForBadge } from '../support/trust';
import { expect, expectAccessible, test } from './support';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();

async function chooseInMenu(page: Page, action: string) {
    await button(page, 'Más opciones').click();
    await button(page, action).click();
}

async function confirm(page: Page, question: RegExp, answer: string) {
    await page.getByRole('dialog', { name: question }).getByRole('button', { name: answer, exact: true }).click();
}

async function attachDocument(page: Page, buffer: Buffer) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Elegir de la galería').click();
    await (await chooser).setFiles({ name: 'constancia.jpg', mimeType: 'image/jpeg', buffer });
}

test('acceptance 8: blocking', async ({ server, open }) => {
    const a = await server.member({ businessName: 'Telas A' });
    const b = await server.member({ businessName: 'Taller B' });
    await a.publish({ title: 'Mezclilla de A' });
    await b.publish({ title: 'Mezclilla de B' });
    const [pageOfA, pageOfB] = [await open('/', { as: a }), await open('/', { as: b })];
    await expect(shown(pageOfA, 'Mezclilla de B')).toBeVisible();

    await shown(pageOfB, 'Mezclilla de A').click();
    await chooseInMenu(pageOfB, 'Bloquear usuario');
    await confirm(pageOfB, /Bloquear a Telas A/, 'Bloquear');
    await expect(shown(pageOfB, 'Mezclilla de B')).toBeVisible();
    await expect(pageOfB.getByText('Mezclilla de A')).toHaveCount(0);

    await pageOfA.reload();
    await expect(shown(pageOfA, 'Mezclilla de A')).toBeVisible();
    await expect(pageOfA.getByText('Mezclilla de B')).toHaveCount(0);

    await pageOfB.goto('/app/cuenta/bloqueados');
    await expect(shown(pageOfB, 'Telas A')).toBeVisible();
    await expectAccessible(pageOfB);
    await button(pageOfB, 'Desbloquear a Telas A').click();
    await expect(shown(pageOfB, 'No has bloqueado a nadie')).toBeVisible();
    await pageOfB.goto('/');
    await expect(shown(pageOfB, 'Mezclilla de A')).toBeVisible();
});

test('a guest who reports or blocks goes on after signing in, and a note is not dropped unasked', async ({
    server,
    open,
}) => {
    const { id } = await (await server.member({ businessName: 'Telas A' })).publish();
    const { email } = await server.member();
    async function signInFor(action: string) {
        const page = await open('/');
        await shown(page, 'Mezclilla').click();
        await chooseInMenu(page, action);
        await button(page, 'Entrar con correo').click();
        await page.getByLabel('Correo', { exact: true }).fill(email);
        await page.getByLabel('Contraseña', { exact: true }).fill(SAMPLE_PASSWORD);
        await button(page, 'Entrar').click();
        return page;
    }

    const page = await signInFor('Reportar anuncio');
    const note = page.getByLabel('Cuéntanos más');
    await note.fill('Pide anticipo');
    await page.goBack();
    await confirm(page, /Salir sin enviar/, 'Seguir escribiendo');
    await expect(note).toHaveValue('Pide anticipo');
    await expect(page).toHaveURL(`/app/anuncio/${id}`);
    await button(page, 'Cerrar').click();
    await confirm(page, /Salir sin enviar/, 'Salir sin enviar');
    await chooseInMenu(page, 'Reportar anuncio');
    await expect(note).toHaveValue('');

    const other = await signInFor('Bloquear usuario');
    await confirm(other, /Bloquear a Telas A/, 'Bloquear');
    await expect(shown(other, 'Bloqueaste a Telas A')).toBeVisible();
});

test('a business is rejected, asks again, and gets the badge', async ({ server, open }) => {
    const moderator = await server.moderator();
    const seller = await server.member({ businessName: 'Telas A' });
    const listing = await seller.publish();
    await askForBadge(seller);

    const desk = await open('/app/moderacion', { as: moderator });
    await desk.getByRole('tab', { name: 'Verificaciones' }).click();
    await button(desk, 'Revisar documento').click();
    await desk.getByLabel('Nota para el negocio').fill('No se lee');
    await button(desk, 'Rechazar').click();
    await expect(shown(desk, 'No hay solicitudes pendientes')).toBeVisible();

    const page = await open('/app/cuenta/verificacion', { as: seller });
    await expect(shown(page, 'Motivo: No se lee')).toBeVisible();
    await attachDocument(page, Buffer.from('plain text, not a picture'));
    await expect(shown(page, /no es una foto/)).toBeVisible();
    await attachDocument(page, await samplePhoto('beige', 1200, 1600));
    await expect(page.getByRole('img', { name: 'Foto de tu documento' })).toBeVisible();
    await button(page, 'Atrás').click();
    await confirm(page, /Salir sin guardar/, 'Seguir aquí');
    await page.getByLabel('RFC').fill('xaxx');
    await button(page, 'Pedir verificación').click();
    await expect(page.getByLabel('RFC')).toHaveAttribute('aria-invalid', 'true');
    await expectAccessible(page);
    await page.getByLabel('RFC').fill('xexx-010101-000');
    await button(page, 'Pedir verificación').click();
    await expect(shown(page, 'En revisión')).toBeVisible();
    await expectAccessible(page);

    await desk.reload();
    await desk.getByRole('tab', { name: 'Verificaciones' }).click();
    await expect(shown(desk, 'RFC XEXX010101000')).toBeVisible();
    await expectAccessible(desk);
    await button(desk, 'Revisar documento').click();
    await expect(desk.getByRole('img', { name: 'Documento de Telas A' })).toHaveJSProperty('naturalWidth', 1200);
    await button(desk, 'Ampliar foto').click();
    await expectAccessible(desk);
    await button(desk, 'Aprobar').click();
    await expect(shown(desk, 'No hay solicitudes pendientes')).toBeVisible();
    expect(await desk.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/data:image|XEXX/);

    await page.reload();
    await expect(shown(page, 'Tu negocio está verificado')).toBeVisible();
    await expect(shown(await open(`/app/anuncio/${listing.id}`), 'Negocio verificado')).toBeVisible();
});

test('a third report hides a listing, and a moderator dismisses, sanctions and undoes', async ({ server, open }) => {
    const moderator = await server.moderator();
    const seller = await server.member({ businessName: 'Telas A' });
    const { id } = await seller.publish();
    const isPublic = async () => (await server.guest.get(`/listings/${id}`)).ok;
    for (const reporter of [await server.member(), await server.member()]) {
        await reporter.post('/reports', { targetUserId: seller.id, listingId: id, reason: 'spam' }).expect(201);
    }

    const page = await open(`/app/anuncio/${id}`, { as: await server.member() });
    await chooseInMenu(page, 'Reportar anuncio');
    await page.getByRole('radio', { name: 'Fraude o engaño' }).click();
    await page.getByLabel('Cuéntanos más').pressSequentially('Pide anticipo');
    await expectAccessible(page);
    await button(page, 'Enviar reporte').click();
    await expect(shown(page, /Vamos a revisar tu reporte/)).toBeVisible();
    expect(await isPublic()).toBe(false);
    await page.goto('/app/moderacion');
    await expect(shown(page, 'Solo para moderadores')).toBeVisible();

    const desk = await open('/app/moderacion', { as: moderator });
    for (const text of ['3 reportes abiertos', 'Pide anticipo']) await expect(shown(desk, text)).toBeVisible();
    await expectAccessible(desk);
    await button(desk, 'Descartar').click();
    await confirm(desk, /Descartar estos reportes/, 'Descartar');
    await expect(shown(desk, 'No hay reportes pendientes')).toBeVisible();
    expect(await isPublic()).toBe(true);

    await desk.goto(`/app/anuncio/${id}`);
    await chooseInMenu(desk, 'Ocultar anuncio');
    await confirm(desk, /Ocultar este anuncio/, 'Ocultar anuncio');
    await expect.poll(isPublic).toBe(false);
    await chooseInMenu(desk, 'Suspender cuenta');
    await confirm(desk, /Suspender esta cuenta/, 'Suspender cuenta');
    await expect.poll(async () => (await seller.get('/me')).body.status).toBe('suspended');

    await desk.goto('/app/moderacion');
    await desk.getByRole('tab', { name: 'Sanciones' }).click();
    await expect(shown(desk, 'Oculto por un moderador')).toBeVisible();
    await expectAccessible(desk);
    await button(desk, 'Restablecer anuncio').click();
    await confirm(desk, /Restablecer este anuncio/, 'Restablecer anuncio');
    await expect(shown(desk, 'No hay anuncios ocultos')).toBeVisible();
    await desk.getByRole('tab', { name: 'Cuentas' }).click();
    await button(desk, 'Quitar suspensión').click();
    await confirm(desk, /Quitar la suspensión/, 'Quitar suspensión');
    await expect(shown(desk, 'No hay cuentas suspendidas')).toBeVisible();
    expect(await isPublic()).toBe(true);
});
