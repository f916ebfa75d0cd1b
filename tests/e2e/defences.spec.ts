import type { Page } from '@playwright/test';
import { startMailServer } from '../support/gateways';
import { askForBadge } from '../support/trust';
import { expect, expectAccessible, test } from './support';
import { expectFits } from './support/layout';

const SCAM = { description: 'Aparta con $500 a la CLABE 002010077777777771' };

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();

test('an impostor cannot take a verified name', async ({ server, open }) => {
    const moderator = await server.moderator();
    const request = await askForBadge(await server.member({ businessName: 'Textiles López' }));
    await moderator.patch(`/moderation/verifications/${request.body.id}`, { status: 'approved' }).expect(200);
    const impostor = await server.member({ businessName: 'Remates del Sur' });

    const profile = await open('/app/cuenta/perfil', { as: impostor });
    await profile.getByLabel(/Nombre de.* negocio/).fill('Textiles L0pez S.A.');
    await button(profile, /^Guardar/).click();
    await expect(shown(profile, /muy parecido al de un negocio verificado/)).toBeVisible();
});

test('a bank number warns the buyer beside the contact button, and its owner is told', async ({ server, open }) => {
    const seller = await server.member();
    const { id } = await seller.publish(SCAM);
    const own = await open(`/app/anuncio/${id}`, { as: seller });
    await expect(own.getByRole('note')).toContainText('Los demás ven este aviso');

    const buyer = await open(`/app/anuncio/${id}`, { as: await server.member() });
    await expect(buyer.getByRole('note')).toHaveText(/da una cuenta bancaria. No pagues/);
    await expect(buyer.getByRole('note')).toBeInViewport();
    await expect(shown(buyer, /^Actualizado por su dueño/)).toBeVisible();
    await expect(shown(buyer, 'Cuenta nueva')).toBeVisible();
    await expectAccessible(buyer);
});

test('a moderator hides a flagged listing and closes its case', async ({ server, open }) => {
    const moderator = await server.moderator();
    const { id } = await (await server.member()).publish(SCAM);
    const queue = await open('/app/moderacion', { as: moderator });
    await queue.getByRole('tab', { name: 'Automáticos (1)' }).click();
    await expect(shown(queue, 'Cuenta bancaria')).toBeVisible();
    await expect(shown(queue, 'Pide anticipo')).toBeVisible();
    await expectAccessible(queue);
    for (const action of ['Ocultar anuncio', 'Revisado']) {
        await button(queue, action).click();
        await queue.getByRole('dialog').getByRole('button', { name: action }).click();
        await expect(button(queue, action)).toHaveCount(0);
    }
    await expect(shown(queue, 'No hay textos por revisar')).toBeVisible();
    await server.guest.get(`/listings/${id}`).expect(404);
});

test('a member whose address was never confirmed turns the digest on with a mailed code', async ({ server, open }) => {
    const member = await server.member();
    const mail = await startMailServer();
    await server.stop();
    await server.start({ SMTP_URL: mail.url });

    const page = await open('/app/cuenta', { as: member });
    const digest = page.getByRole('switch', { name: /Resumen diario por correo/ });
    await expect(digest).not.toBeChecked();
    await digest.click();
    await expect(shown(page, 'Confirma tu correo')).toBeVisible();
    await expectFits(page, 'digest code');
    await page.getByLabel('Código de 6 dígitos').fill(mail.codeFor(member.email));
    await button(page, 'Activar resumen').click();
    await expect(digest).toBeChecked();
    await expectFits(page, 'digest');

    await page.reload();
    await expect(digest).toBeChecked();
    await digest.click();
    await expect.poll(async () => (await member.get('/me/digest')).body.enabled).toBe(false);

    await page.goto('/baja/0123');
    await button(page, 'Dejar de recibirlo').click();
    await expect(shown(page, 'Este enlace no funciona')).toBeVisible();
    await mail.stop();
});

test('the web app can be put on the home screen', async ({ open }) => {
    const page = await open('/app/cuenta');
    await button(page, /^Poner en la pantalla de inicio/).click();
    await expect(shown(page, /En iPhone, toca Compartir/)).toBeVisible();

    const browser = await page.context().newCDPSession(page);
    expect((await browser.send('Page.getAppManifest')).errors).toEqual([]);
    const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
    // Each test's browser context is a private one, which never installs.
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
    const { icons } = await (await page.request.get('/manifest.webmanifest')).json();
    for (const { src } of icons) await expect(await page.request.get(src)).toBeOK();
});
