import { startMailServer } from '../support/gateways';
import { SAMPLE_PASSWORD } from '../support/signUp';
import { expect, expectAccessible, test } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

/** Taps, and taps the same spot again as soon as `between` has happened. */
async function doubleTap(page, target, between) {
    await target.click({ trial: true });
    const { x, y, width, height } = await target.boundingBox();
    const tap = () => page.mouse.click(x + width / 2, y + height / 2);
    // Time stands still, so that a busy machine cannot stretch the gesture.
    await page.clock.install();
    // A moment that has already passed in the page is refused.
    await expect(() => page.clock.pauseAt(Date.now() + 1000)).toPass();
    await tap();
    await expect(async () => {
        await page.clock.runFor(5);
        await between();
    }).toPass({ intervals: [50] });
    await tap();
    await page.clock.resume();
}

const mailTest = test.extend({
    async mail({ browserName: _ }, use) {
        const mail = await startMailServer();
        await use(mail);
        await mail.stop();
    },
    settings: ({ mail }, use) => use({ SMTP_URL: mail.url }),
});

mailTest(
    'a first e-mail sign-up meets no error, and its code can be entered after going back',
    async ({ mail, open }) => {
        const page = await open('/app/entrar/correo');
        await field(page, 'Correo').fill('ventas@example.com');
        await field(page, 'Contraseña').fill(SAMPLE_PASSWORD);
        await button(page, 'Crear mi cuenta').click();
        await expect(field(page, 'Código de 6 dígitos')).toBeAttached();
        await button(page, 'Atrás').click();
        await expect(page.getByRole('alert')).toHaveCount(0);
        await expectAccessible(page);

        await button(page, 'Ya tengo el código').click();
        await field(page, 'Código de 6 dígitos').fill(mail.codeFor('ventas@example.com'));
        await expect(shown(page, 'Datos de tu negocio')).toBeVisible();
    },
);

test('a code for a new password can be entered after the page was reloaded', async ({ server, open }) => {
    const { email, user } = await server.member();
    const page = await open('/app/entrar/contrasena');
    for (const reload of [true, false]) {
        await field(page, 'Correo').fill(email);
        await field(page, 'Contraseña nueva').fill('botón y ojal');
        await button(page, 'Enviar código').click();
        if (reload) await server.lastCode().then(() => page.reload());
    }
    await button(page, 'Ya tengo el código').click();
    await field(page, 'Código de 6 dígitos').fill(await server.lastCode());
    await page.getByRole('tab', { name: 'Cuenta' }).click();
    await expect(page.getByRole('heading', { name: user.businessName })).toBeVisible();
});

test('a suspended member is told before starting, and can still read notifications', async ({ server, open }) => {
    const [moderator, member] = [await server.moderator(), await server.member()];
    await moderator.put(`/moderation/suspended/${member.id}`).expect(204);
    const page = await open('/app/inicio', { as: member });
    await expect(shown(page, 'Cuenta suspendida.')).toBeVisible();
    await page.getByRole('tab', { name: 'Publicar' }).click();
    await expect(shown(page, 'no puedes publicar')).toBeVisible();
    await expect(page).toHaveURL('/app/inicio');
    await expectAccessible(page);

    await page.getByRole('button', { name: /^Avisos/ }).click();
    await expect(shown(page, 'Tu cuenta fue suspendida')).toBeVisible();
    await page.goto('/app/publicar');
    await expect(shown(page, 'no puedes publicar')).toBeVisible();
});

test('signing out offline ends the sign-in at the next start with a connection', async ({ server, open }) => {
    const page = await open('/app/cuenta', { as: await server.member() });
    const refresh = async () => (await page.request.post('/auth/refresh', { data: { useCookie: true } })).status();
    await page.route('**/auth/logout', (route) => route.abort());
    await button(page, 'Cerrar sesión').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Cerrar sesión' }).click();
    await expect(button(page, 'Entrar o crear cuenta')).toBeVisible();
    expect(await refresh()).toBe(200);

    await page.unroute('**/auth/logout');
    await Promise.all([page.waitForResponse('**/auth/logout'), page.reload()]);
    expect(await refresh()).toBe(401);
});

test('a toast covers no control and moves none', async ({ server, open }) => {
    const buyer = await server.member();
    for (const q of ['lino', 'lona', 'manta']) await buyer.post('/saved-searches', { filters: { q } }).expect(201);
    const page = await open('/app/busquedas', { as: buyer });
    const bins = page.getByRole('button', { name: /^(Quitar|Eliminar|Borrar)/ });
    await expect(bins).toHaveCount(3);
    const before = await bins.first().boundingBox();
    await bins.first().click();
    const toast = await page.getByRole('alert').filter({ hasText: 'Deshacer' }).boundingBox();

    await expect(bins).toHaveCount(2);
    await expect.poll(() => bins.first().boundingBox()).toEqual(before);
    for (const control of [button(page, 'Atrás'), ...(await bins.all())]) {
        const { y, height } = await control.boundingBox();
        expect(y + height).toBeLessThan(toast.y);
    }
    await button(page, 'Deshacer').click();
    await expect(bins).toHaveCount(3);
});

test('a double tap on Confirmar does not reach the tab beneath', async ({ server, open }) => {
    const seller = await server.member();
    await seller.publish();
    const page = await open('/app/mis-anuncios', { as: seller });
    await page.getByRole('button', { name: /^Registrar venta/ }).click();
    await page.getByLabel('Cantidad vendida').fill('20');
    const confirm = page.getByRole('button', { name: /^Confirmar venta/ });
    await doubleTap(page, confirm, async () => expect(await confirm.count()).toBe(0));

    await expect(page.getByRole('button', { name: /Hay 30 metros/ })).toBeVisible();
    await expect(page).toHaveURL(/mis-anuncios/);
});

test('a double tap on a bin deletes one saved search', async ({ server, open }) => {
    const buyer = await server.member();
    for (const q of ['lino', 'lona', 'manta']) await buyer.post('/saved-searches', { filters: { q } }).expect(201);
    const page = await open('/app/busquedas', { as: buyer });
    const bins = page.getByRole('button', { name: /^Eliminar / });
    await doubleTap(page, button(page, 'Eliminar manta'), async () => expect(await bins.count()).toBe(2));

    await button(page, 'Eliminar lino').click();
    await expect(button(page, 'Eliminar lino')).toHaveCount(0);
    expect((await buyer.get('/saved-searches')).body.items).toMatchObject([{ filters: { q: 'lona' } }]);
});

test('a double tap on WhatsApp is one contact', async ({ server, open, outside }) => {
    const seller = await server.member();
    const { id } = await seller.publish();
    const page = await open(`/app/anuncio/${id}`, { as: await server.member() });
    await doubleTap(page, button(page, 'WhatsApp'), () => expect(outside).toHaveLength(1));

    await page.reload();
    await expect(button(page, 'WhatsApp')).toBeVisible();
    expect((await seller.get(`/listings/${id}`)).body.contactCount).toBe(1);
});

test('a buyer whom the seller blocked can still report them', async ({ server, open }) => {
    const [seller, buyer] = [await server.member({ businessName: 'Telas A' }), await server.member()];
    const { id } = await seller.publish();
    await buyer.post('/events', { listingId: id, type: 'contact_whatsapp' }).expect(200);
    await seller.post('/blocks', { userId: buyer.id }).expect(201);

    const page = await open(`/app/anuncio/${id}`, { as: buyer });
    await button(page, 'Reportar un negocio').click();
    await expect(button(page, 'Reportar a Telas A')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Reportar a Telas A').click();
    await page.getByRole('radio', { name: 'Fraude o engaño' }).click();
    await button(page, 'Enviar reporte').click();
    await expect(shown(page, 'Vamos a revisar tu reporte')).toBeVisible();
});

test('the only moderator opens and decides their own paused case, and lifts a bar', async ({ server, open }) => {
    const [moderator, reporter] = [await server.moderator(), await server.member()];
    const { id } = await moderator.publish();
    await moderator.patch(`/listings/${id}`, { status: 'paused' }).expect(200);
    await reporter.post('/reports', { targetUserId: moderator.id, listingId: id, reason: 'spam' }).expect(201);
    await moderator.put(`/moderation/suspended/${reporter.id}`).expect(204);

    const page = await open('/app/moderacion', { as: moderator });
    await page.getByRole('button', { name: /^Mezclilla/ }).click();
    await expect(page).toHaveURL(`/app/anuncio/${id}`);
    await button(page, 'Atrás').click();
    await button(page, 'Descartar').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Descartar' }).click();
    await expect(shown(page, 'No hay reportes pendientes')).toBeVisible();

    await page.getByRole('tab', { name: 'Sanciones' }).click();
    await page.getByRole('tab', { name: 'Cuentas' }).click();
    await button(page, 'Liberar un número o correo').click();
    await field(page, 'Número o correo').fill(reporter.user.whatsapp);
    await expectAccessible(page);
    await button(page, 'Liberar').click();
    await expect(shown(page, 'Ya se puede usar de nuevo')).toBeVisible();
    await server.member({ whatsapp: reporter.user.whatsapp });
});

test('a hidden listing offers no copy of itself', async ({ server, open }) => {
    const [moderator, seller] = [await server.moderator(), await server.member()];
    const { id } = await seller.publish();
    await moderator.put(`/moderation/hidden/${id}`).expect(204);
    const page = await open(`/app/anuncio/${id}`, { as: seller });
    await expect(button(page, 'Mis anuncios')).toBeVisible();
    await expect(button(page, 'Publicar uno parecido')).toHaveCount(0);
});

test('a dead link that still looks connected gets the strip, and recovers by itself', async ({ server, open }) => {
    const { title } = await (await server.member()).publish();
    const page = await open('/app/inicio');
    await expect(shown(page, title)).toBeVisible();
    const strip = page.getByText('Sin conexión. Ves lo último que se guardó.');
    // A carrier whose prepaid data ran out answers everything with its own page.
    await page.route(/\/(listings|search|health)\b/, (route) =>
        route.fulfill({ contentType: 'text/html', body: 'Recarga tu saldo' }),
    );
    await page.getByRole('checkbox', { name: 'Telas' }).click();
    await expect(strip).toBeVisible();

    await page.unrouteAll();
    await expect(strip).toBeHidden({ timeout: 20_000 });
    await expect(shown(page, title)).toBeVisible();
});
