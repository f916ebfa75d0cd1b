import { previewOf } from '@mercado-textil/domain';
import type { Page } from '@playwright/test';
import { samplePhoto } from '../support/samples';
import { expect, expectAccessible, test } from './support';

const TITLE = 'Mezclilla rígida 14 oz';

async function market(server, changes = {}) {
    const seller = await server.member({ businessName: 'Telas del Valle', callPhone: '222 500 1234' });
    const buyer = await server.member({ businessName: 'Confecciones Sol' });
    const listing = await seller.publish(changes);
    const counts = async () => (await seller.get(`/listings/${listing.id}`)).body;
    return { seller, buyer, listing, counts, path: `/app/anuncio/${listing.id}` };
}

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const heart = (page: Page) => page.getByRole('checkbox', { name: `Favorito: ${TITLE}` });
const alertCard = (page: Page, text: string) => page.getByRole('alert').getByRole('button', { name: text });

/** Resolves when the server next accepts a socket of this page. */
const socketAccepted = (page: Page) =>
    new Promise<void>((accepted) =>
        page.on('websocket', (socket) =>
            socket.on('framereceived', ({ payload }) => String(payload).startsWith('40') && accepted()),
        ),
    );

async function listening(page: Page) {
    await page.goto('about:blank');
    await Promise.all([socketAccepted(page), page.goBack()]);
    return page;
}

test('acceptance 5: a contact opens WhatsApp with a text, is counted, and alerts the poster', async ({
    server,
    open,
    outside,
}) => {
    const { seller, buyer, listing, path } = await market(server);
    const a = await listening(await open(path, { as: seller }));
    await expect(button(a, 'Editar anuncio')).toBeVisible();
    await expect(button(a, 'WhatsApp')).toHaveCount(0);

    const b = await open(path, { as: buyer });
    await expect(b.getByRole('heading', { name: 'Pregunta por WhatsApp' })).toBeVisible();
    await expectAccessible(b);
    await button(b, 'WhatsApp').click();
    const told = `Confecciones Sol te contactó por “${TITLE}”`;
    await expect(alertCard(a, told)).toBeVisible();
    await expect(a.getByText('Contactos').locator('..')).toHaveText('1Contactos');
    await expectAccessible(a);

    await expect.poll(() => outside).toHaveLength(1);
    const link = new URL(outside[0]);
    expect(link.origin + link.pathname).toBe(`https://wa.me/${seller.user.whatsapp.slice(1)}`);
    expect(link.searchParams.get('text')).toContain(`${TITLE} ($80 por metro)`);
    expect(link.searchParams.get('text')).toContain(`/anuncio/${listing.id}`);

    await a.goto('/app/avisos');
    await expect(button(a, told)).toBeVisible();
    await expectAccessible(a);
    await expect.poll(async () => (await seller.get('/notifications')).body.unread).toBe(0);
    await button(a, told).click();
    await expect(a).toHaveURL(`/app/interesados?userId=${buyer.id}`);

    await button(b, '¿Das mayoreo?').click();
    await expect.poll(() => outside).toHaveLength(2);
    expect(new URL(outside[1]).searchParams.get('text')).toContain('\n¿Qué precio me das por mayoreo?');

    await button(b, 'Atrás').click();
    await expect(button(b, TITLE)).toContainText('Contactado');
    await b.goto('/app/favoritos');
    await button(b, 'Contactados').click();
    await expect(button(b, TITLE)).toContainText('Contactado hace');
    await expectAccessible(b);
});

test('acceptance 6: opening a listing twice in a day counts one view', async ({ server, open }) => {
    const { seller, buyer, path, counts } = await market(server);
    const b = await open('/app/favoritos', { as: buyer });
    for (let visit = 0; visit < 2; visit++) {
        await Promise.all([b.waitForResponse((reply) => reply.url().endsWith('/events') && reply.ok()), b.goto(path)]);
    }
    const a = await open(path, { as: seller });
    await expect(a.getByText('Vistas').locator('..')).toHaveText('1Vistas');
    expect((await counts()).viewCount).toBe(1);
});

test('acceptance 7: a favorite that is sold stays in Favorites, grayed with "Vendido"', async ({ server, open }) => {
    const { seller, buyer, listing, path } = await market(server);
    await seller.publish({ title: 'Mezclilla stretch 10 oz' });
    const a = await listening(await open(path, { as: seller }));
    const b = await open('/app/favoritos', { as: buyer });
    await expect(b.getByText('Toca ♥ para guardar')).toBeVisible();
    await button(b, 'Ver anuncios').click();
    await heart(b).click();
    await expect(alertCard(a, 'Confecciones Sol guardó tu anuncio')).toBeVisible();
    await seller.patch(`/listings/${listing.id}`, { status: 'sold' }).expect(200);

    await b.goto('/app/favoritos');
    const card = b.getByTestId('listing-card');
    await expect(card).toContainText('Vendido');
    await expect(card.locator('[aria-hidden]').first()).toHaveCSS('filter', 'grayscale(1)');
    await expectAccessible(b);
    await button(b, 'Ver parecidos').click();
    await expect(button(b, 'Mezclilla stretch 10 oz')).toBeVisible();
    await expect(button(b, 'WhatsApp')).toHaveCount(0);
});

test('a price drop alerts whoever saved it, whose note outlives an undo', async ({ server, open }) => {
    const { seller, buyer, listing } = await market(server);
    await buyer.put(`/favorites/${listing.id}`).expect(200);
    const b = await listening(await open('/app/favoritos', { as: buyer }));
    await button(b, 'Agregar nota').click();
    await b.getByRole('textbox', { name: 'Tu nota' }).fill('Para las chamarras');
    await expectAccessible(b);
    await button(b, 'Guardar').click();

    await seller.patch(`/listings/${listing.id}`, { price: 72.5 }).expect(200);
    await expect(alertCard(b, 'bajó de $80 a $72.50 por metro')).toBeVisible();
    await heart(b).click();
    await expect(b.getByText('Toca ♥ para guardar')).toBeVisible();
    await button(b, 'Deshacer').click();
    await expect(b.getByTestId('listing-card')).toContainText(/Bajó \$7\.50.*Para las chamarras/);

    await b.getByRole('searchbox').pressSequentially('botones');
    await expect(b.getByText('Ningún favorito coincide')).toBeVisible();
    await b.getByRole('searchbox').fill('chamarra');
    await expect(heart(b)).toBeChecked();
});

test('WhatsApp opens where pop-ups are blocked, and a desktop shows the number to dial', async ({ server, open }) => {
    const { buyer, path, counts } = await market(server);
    const b = await open(path, { as: buyer, isMobile: false, hasTouch: false });
    await button(b, 'Llamar').click();
    await expect(b.getByRole('dialog')).toContainText('222 500 1234');
    await expectAccessible(b);
    await button(b, 'Cerrar').click();

    await b.evaluate(() => void (window.open = () => null));
    await button(b, 'WhatsApp').click();
    await expect(b).toHaveURL(/^https:\/\/wa\.me\/52/);
    expect((await counts()).contactCount).toBe(2);
});

test('a shared link shows the listing, opens it in the web app, and ends when it is removed', async ({
    server,
    open,
}) => {
    const { seller, listing, path, counts } = await market(server);
    const photos = [await seller.upload(), await seller.upload(await samplePhoto('teal'))];
    await seller.patch(`/listings/${listing.id}`, { photos }).expect(200);
    const page = await open(`/anuncio/${listing.id}`, { firstStart: true, permissions: ['clipboard-read'] });
    await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('link', { name: 'Ver anuncio y contactar' }).click();
    await expect(page).toHaveURL(path);

    await button(page, 'Ampliar foto 2 de 2').scrollIntoViewIfNeeded();
    await expect(button(page, 'Ampliar foto 2 de 2').locator('img')).toHaveAttribute('src', previewOf(photos[1]));
    await button(page, 'Ampliar foto 1 de 2').click();
    await button(page, 'Foto siguiente').click();
    const enlarged = page.getByRole('img', { name: 'Foto 2 de 2' });
    await expect(enlarged).toHaveAttribute('src', photos[1]);
    await enlarged.click();
    await expect(enlarged).toHaveCSS('width', '1080px');
    await expectAccessible(page);
    await button(page, 'Cerrar').click();

    await button(page, 'Compartir').click();
    await button(page, 'Copiar enlace').click();
    await expect(page.getByText('Enlace copiado')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`${server.url}/anuncio/${listing.id}`);
    await button(page, 'Compartir').click();
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Compartir foto').click()]);
    expect(download.suggestedFilename()).toBe('anuncio.jpg');
    expect((await counts()).viewCount).toBe(1);

    await page.context().setOffline(true);
    await expect(button(page, /WhatsApp.*Sin conexión/)).toBeDisabled();
    await seller.delete(`/listings/${listing.id}`).expect(200);
    await page.context().setOffline(false);
    await expect(page.getByText('Este anuncio ya no está disponible')).toBeVisible();
    await expectAccessible(page);
});

test('the socket renews a refused token, and what was missed shows on reconnecting', async ({ server, open }) => {
    const { seller, buyer, listing } = await market(server);
    const a = await open('/app/favoritos', { as: seller });
    let [refusals, refreshes, reachable] = [0, 0, true];
    let cut = async () => {};
    a.on('request', (request) => (refreshes += Number(request.url().endsWith('/auth/refresh'))));
    await a.goto('about:blank');
    refreshes = 0;
    await a.routeWebSocket(/socket\.io/, (socket) => {
        if (!reachable) return socket.close();
        const upstream = socket.connectToServer();
        cut = () => socket.close();
        // The first handshake carries a token that the server does not take.
        socket.onMessage((sent) =>
            upstream.send(String(sent).startsWith('40') && !refusals++ ? '40{"token":""}' : sent),
        );
    });
    await Promise.all([socketAccepted(a), a.goto('/app/favoritos')]);
    expect(refreshes).toBe(2);

    reachable = false;
    await cut();
    await buyer.put(`/favorites/${listing.id}`).expect(200);
    reachable = true;
    await alertCard(a, 'Tienes 1 aviso nuevo').click();
    await expect(button(a, 'Confecciones Sol guardó tu anuncio')).toBeVisible();
});
