import { expect, expectAccessible, test } from './support';
import { homeOn } from './support/finding';
import { expectFits } from './support/layout';

const DENIM = 'Mezclilla rígida 14 oz';
const OVERLOCK = { category: 'machinery', subcategory: 'overlock', unit: 'piece', quantity: 1, price: 7500 };
const IN_AJALPAN = { state: 'PUE', municipality: 'Ajalpan' };
const IN_ZAPOPAN = { state: 'JAL', municipality: 'Zapopan' };

test('the thing comes first, and its parts and services follow under headings', async ({ server, open }) => {
    const seller = await server.member();
    await seller.publish({ ...OVERLOCK, title: 'Overlock Siruba 5 hilos' });
    await seller.publish({ ...OVERLOCK, subcategory: 'refacciones', title: 'Cuchillas para overlock', price: 90 });
    await seller.publish({
        category: 'services',
        subcategory: 'mecanico',
        title: 'Reparación de overlock',
        unit: 'service',
        condition: 'na',
    });
    const page = await open('/app/inicio?q=overlock');
    await homeOn(page).expectTitles('Overlock Siruba 5 hilos', 'Cuchillas para overlock', 'Reparación de overlock');
    const under = (name: string) => page.getByRole('heading', { name, exact: true }).locator('../..');
    await expect(under('Refacciones y accesorios')).toContainText('Cuchillas');
    await expect(under('Servicios')).toContainText('Reparación');
});

test('what the words say becomes chips, and a word that matches nothing is named', async ({ server, open }) => {
    const seller = await server.member();
    await seller.publish({ ...OVERLOCK, ...IN_ZAPOPAN, title: 'Overlock de lejos' });
    await seller.publish({ ...OVERLOCK, title: 'Overlock cara', price: 12_000 });
    await seller.publish({ ...OVERLOCK, title: 'Overlock barata' });
    const page = await open('/');
    const home = homeOn(page);

    await home.search('overlock menos de 8000 en Puebla');
    await home.expectTitles('Overlock barata');
    await expectAccessible(page);
    await home.button('Quitar Hasta $8,000').click();
    await home.expectTitles('Overlock barata', 'Overlock cara');
    await home.button('Quitar Puebla').click();
    await expect(home.button('Buscar: overlock')).toBeVisible();
    await expect(home.cards).toHaveCount(3);

    await home.search('overlock cara neón');
    await home.expectTitles('Overlock cara');
    await expect(page.getByText('No lo encontramos con “neón”.')).toBeVisible();
    await expect(page.getByText('Mostrando resultados de “overlock cara”')).toBeVisible();
    await expect(home.button('Publicarlo como solicitud')).toBeVisible();
    await expectAccessible(page);
    await expectFits(page, 'nearest words');
});

test('a guest picks a municipality, and then sees distances, the nearest first', async ({ server, open }) => {
    const seller = await server.member();
    await seller.publish({ ...IN_AJALPAN, title: 'Mezclilla vecina' });
    await seller.publish({ ...IN_ZAPOPAN, title: 'Mezclilla lejana' });
    const page = await open('/');
    const home = homeOn(page);
    await home.button(/^Ordenar/).click();
    await page.getByRole('radio', { name: 'Más cerca' }).click();
    await expect(home.button(/^Ver anuncios/)).toBeDisabled();
    await home.button(/^Estado:/).click();
    await page.getByRole('radio', { name: 'Puebla' }).click();
    await home.button(/^Municipio/).click();
    await page.getByRole('searchbox', { name: /municipio/i }).fill('tehuacan');
    await page.getByRole('radio', { name: 'Tehuacán', exact: true }).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expectAccessible(page);
    await expectFits(page, 'distance');
    await home.button('Ver anuncios').click();
    await home.expectTitles('Mezclilla vecina', 'Mezclilla lejana');
    await expect(home.cards.filter({ hasText: 'vecina' })).toContainText(/a 1\d km · Puebla/);

    await page.goto('/app/inicio');
    await home.expectTitles('Mezclilla lejana', 'Mezclilla vecina');
    await expect(home.cards.filter({ hasText: 'lejana' })).toContainText(/a \d{3} km · Jalisco/);
});

test('words that name a place sort by distance, and Back closes the sheet that changes it', async ({
    server,
    open,
}) => {
    const seller = await server.member();
    await seller.publish({ title: 'Mezclilla de aquí' });
    await seller.publish({ ...IN_AJALPAN, title: 'Mezclilla vecina' });
    const page = await open('/app/inicio');
    const home = homeOn(page);
    await home.search('mezclilla cerca de Tehuacán');
    await home.expectTitles('Mezclilla de aquí', 'Mezclilla vecina');

    await home.button('Ordenar: Más cerca').click();
    await expect(page.getByRole('radio', { name: 'Más cerca' })).toBeChecked();
    await page.goBack();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page).toHaveURL(/q=mezclilla/);

    await home.button('Ordenar: Más cerca').click();
    await page.getByRole('radio', { name: 'Más recientes' }).click();
    await home.expectTitles('Mezclilla vecina', 'Mezclilla de aquí');
    await page.goBack();
    await home.expectTitles('Mezclilla de aquí', 'Mezclilla vecina');
    await page.goBack();
    await expect(page).toHaveURL('/app/inicio');
});

test('a member’s radius starts from their municipality, and is saved with the search', async ({ server, open }) => {
    const [seller, buyer] = [await server.member(), await server.member({ municipality: 'Tehuacán' })];
    await seller.publish({ ...IN_AJALPAN, title: 'Mezclilla vecina' });
    await seller.publish({ ...IN_ZAPOPAN, title: 'Mezclilla lejana' });
    const page = await open('/app/inicio?q=mezclilla', { as: buyer });
    const home = homeOn(page);
    await home.button('Distancia').click();
    await page.getByRole('checkbox', { name: '25 km', exact: true }).click();
    await home.button('Ver anuncios').click();
    await home.expectTitles('Mezclilla vecina');
    await home.button('Guardar búsqueda').click();
    await expect(home.button('Búsqueda guardada')).toBeVisible();

    await page.goto('/app/busquedas');
    await home.button('mezclilla Hasta 25 km de Tehuacán · Ofertas').click();
    await home.expectTitles('Mezclilla vecina');
    await home.button('Quitar Hasta 25 km de Tehuacán').click();
    await expect(home.cards).toHaveCount(2);

    const lost = await open('/app/inicio?sort=nearest', { as: await server.member({ municipality: 'Mi rancho' }) });
    await homeOn(lost).button('Elegir mi municipio').click();
    await expect(lost.getByText(/No ubicamos ese lugar/)).toBeVisible();
});

test('a seller’s first three lead, and the rest are on their page, which has a search', async ({ server, open }) => {
    await (await server.member()).publish({ title: 'Mezclilla del taller chico' });
    const big = await server.member({ businessName: 'Almacenes Zacatlán' });
    await big.publish({ title: 'Gabardina caqui', subcategory: 'gabardina' });
    for (let lot = 1; lot <= 5; lot++) await big.publish({ title: `Mezclilla lote ${lot}` });
    const page = await open('/app/inicio?q=mezclilla', { viewport: { width: 360, height: 1600 } });
    const home = homeOn(page);
    const lots = (...numbers: number[]) => numbers.map((lot) => `Mezclilla lote ${lot}`);
    await home.expectTitles(...lots(5, 4, 3), 'Mezclilla del taller chico', ...lots(2, 1));
    await expect(page.getByRole('heading', { name: 'Más de los mismos negocios' })).toBeVisible();
    await expect(home.cards.first()).toContainText(/Almacenes Zacatlán\s*hace 1 min/);
    await expect(home.cards.first()).not.toContainText('Nuevo');

    await home.button('Ver 2 más de este negocio').click();
    await home.expectTitles(...lots(5, 4, 3, 2, 1));
    const box = page.getByRole('searchbox', { name: 'Buscar en este negocio' });
    await box.clear();
    await box.pressSequentially('gabardina', { delay: 120 });
    await home.expectTitles('Gabardina caqui');
    await expect(box).toBeFocused();
    await expectAccessible(page);

    await page.goto('/app/buscar');
    await home.box.fill('almacenes zac');
    await expect(home.button('Almacenes Zacatlán Negocio')).toBeVisible();
    await home.box.press('Enter');
    await expect(page).toHaveURL(/inicio\?q=/);
    await home.button('Almacenes Zacatlán Negocio').click();
    await expect(page).toHaveURL(`/app/negocio/${big.user.id}`);
});

test('refinements have exact counts, and a dropped filter is named', async ({ server, open }) => {
    const seller = await server.member();
    await seller.publish();
    await seller.publish({ ...OVERLOCK, title: 'Overlock Siruba 747' });
    await seller.publish({ ...OVERLOCK, title: 'Overlock Juki MO-6714' });
    await seller.publish({ ...OVERLOCK, subcategory: 'recta', title: 'Recta Juki 8700' });
    const page = await open('/');
    const home = homeOn(page);

    await page.getByRole('checkbox', { name: 'Máquinas' }).click();
    await expect(home.button('Overlock (2)')).toBeVisible();
    await home.search('overlock');
    await expect(home.button('Quitar Máquinas')).toBeVisible();
    await expect(page.getByRole('checkbox', { name: 'Telas' })).toHaveCount(0);
    await home.button('Marca').click();
    await page.getByRole('radio', { name: 'Juki 1 anuncio' }).click();
    await home.expectTitles('Overlock Juki MO-6714');

    await home.search('recta');
    await expect(page.getByText('Quitamos de la búsqueda: Máquinas, Marca: Juki.')).toBeVisible();
    await expectFits(page, 'dropped filters');
    await home.button('Volver a poner').click();
    await expect(home.button('Quitar Marca: Juki')).toBeVisible();
    await home.expectTitles('Recta Juki 8700');
});

test('a search lives in the address, so Back, Forward and a link bring it back', async ({ server, open }) => {
    const seller = await server.member();
    await seller.publish();
    await seller.publish({ ...OVERLOCK, title: 'Overlock usada', condition: 'used' });
    await seller.publish({ ...OVERLOCK, title: 'Overlock nueva' });
    const page = await open('/app/inicio');
    const home = homeOn(page);
    const expectAt = async (query: string, ...titles: string[]) => {
        await expect(page).toHaveURL(`/app/inicio${query}`);
        await home.expectTitles(...titles);
    };

    await home.search('overlock');
    await expectAt('?q=overlock', 'Overlock nueva', 'Overlock usada');
    await home.openFilters();
    await page.getByRole('radio', { name: 'Usado' }).click();
    await home.apply('1 anuncio');
    await expectAt('?q=overlock&condition=used', 'Overlock usada');
    await homeOn(await open(page.url(), { firstStart: true })).expectTitles('Overlock usada');

    await page.getByRole('tab', { name: 'Cuenta' }).click();
    await page.getByRole('tab', { name: 'Inicio' }).click();
    await expectAt('?q=overlock&condition=used', 'Overlock usada');
    await home.cards.click();
    await expect(page).toHaveURL(/anuncio/);
    await page.goBack();
    await expectAt('?q=overlock&condition=used', 'Overlock usada');
    await page.goBack();
    await expectAt('?q=overlock', 'Overlock nueva', 'Overlock usada');
    await page.goForward();
    await expectAt('?q=overlock&condition=used', 'Overlock usada');
    await page.goBack();
    await expectAt('?q=overlock', 'Overlock nueva', 'Overlock usada');
    await page.reload();
    await expectAt('?q=overlock', 'Overlock nueva', 'Overlock usada');
    await page.goBack();
    await expectAt('', 'Overlock nueva', 'Overlock usada', DENIM);

    await page.goto('/app/inicio?category=fabrics&subcategory=nada&priceMax=abc&states=XX&kind=');
    await home.expectTitles(DENIM);
});

test('the front page is a grid whose controls scroll away, with strips that it does not wait for', async ({
    server,
    open,
}) => {
    const buyer = await server.member({ municipality: 'Tehuacán' });
    const [near, far, other] = [await server.member(), await server.member(), await server.member()];
    await near.publish({ ...IN_AJALPAN, title: 'Mezclilla vecina' });
    for (const title of ['Lona', 'Manta', 'Popelina']) await other.publish({ ...IN_ZAPOPAN, title: `${title} lejana` });
    const photos = [await far.upload()];
    for (let lot = 1; lot <= 16; lot++) await far.publish({ ...IN_ZAPOPAN, title: `Tela lote ${lot}`, photos });
    const page = await open('/health/live', { as: buyer });
    const home = homeOn(page);
    const held = new Promise<() => Promise<void>>((hold) =>
        page.route(/sort=nearest/, (route) => hold(() => route.continue()), { times: 1 }),
    );
    await page.goto('/app/inicio');
    const [first, second] = [home.button(/Tela lote 16 /), home.button(/Tela lote 15 /)];
    await expect(first).toBeInViewport({ ratio: 1 });
    expect((await second.boundingBox()).y).toBe((await first.boundingBox()).y);
    await expectFits(page, 'grid');
    await (
        await held
    )();

    const scrollTo = async (name: string) => {
        const strip = page.getByRole('group', { name });
        await page.mouse.move(180, 400);
        await expect(async () => {
            await page.mouse.wheel(0, 200);
            await expect(strip).toBeInViewport({ ratio: 0.8, timeout: 200 });
        }).toPass({ intervals: [100] });
        return strip.getByTestId('strip-card');
    };
    await second.click();
    await expect(home.button(/WhatsApp/).first()).toBeVisible();
    await expect.poll(() => page.evaluate(() => localStorage.viewedListings)).toMatch(/"ids":\["/);
    await page.goBack();
    await expect(await scrollTo('Cerca de ti')).toHaveText([/Mezclilla vecina.*a 1\d km/]);
    await expect(page.getByRole('tab', { name: 'Solicitudes' })).not.toBeInViewport();
    await expect(home.button(/^Avisos/)).not.toBeInViewport();
    await expect(home.button(/^Buscar tela/)).toBeInViewport({ ratio: 1 });
    await expect(await scrollTo('Vistos hace poco')).toHaveText([/Tela lote 15/]);
    await expectAccessible(page);
});
