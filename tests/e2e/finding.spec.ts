import { expect, expectAccessible, test } from './support';
import { homeOn } from './support/finding';

const DENIM = 'Mezclilla rígida 14 oz';
const MACHINE = { category: 'machinery', subcategory: 'recta', unit: 'piece', quantity: 1, price: 6500 };
const IN_JALISCO = { state: 'JAL', municipality: 'Zapopan' };

test('acceptance 4: machinery, used and Puebla leave only the used machine', async ({ server, open }) => {
    const seller = await server.member();
    await seller.publish({ ...MACHINE, ...IN_JALISCO, title: 'Recta Jack nueva' });
    await seller.publish({ ...MACHINE, title: 'Recta Juki usada', condition: 'used' });
    await seller.publish();
    const page = await open('/');
    const home = homeOn(page);
    await home.expectTitles(DENIM, 'Recta Juki usada', 'Recta Jack nueva');
    await expect(home.cards.filter({ hasText: 'Jack' })).toBeInViewport({ ratio: 0.9 });
    await expectAccessible(page);

    await home.openFilters();
    await expect(home.button('Aplicar (3 anuncios)')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Máquinas' }).click();
    await page.getByRole('radio', { name: 'Usado' }).click();
    await home.chooseState('Puebla');
    await home.apply('1 anuncio');
    await home.expectTitles('Recta Juki usada');
    await expectAccessible(page);

    await home.button('Quitar Puebla').click();
    await home.button('Quitar Usado').click();
    await home.expectTitles('Recta Juki usada', 'Recta Jack nueva');
    await home.button('Filtros, 1 en uso').click();
    await home.button('Limpiar').click();
    await home.apply('3 anuncios');
    await expect(home.cards).toHaveCount(3);
});

test('price, attributes, order and "my state" narrow the listings', async ({ server, open }) => {
    const seller = await server.member();
    await seller.publish({ ...MACHINE, title: 'Recta barata', price: 3000, attributes: { brand: 'Juki' } });
    await seller.publish({ ...MACHINE, ...IN_JALISCO, title: 'Recta cara', attributes: { brand: 'Juki' } });
    await seller.publish({ ...MACHINE, title: 'Recta a tratar', price: null, attributes: { brand: 'Juki' } });
    await seller.publish({ ...MACHINE, title: 'Recta de otra marca', attributes: { brand: 'Jack' } });
    const page = await open('/app/filtros', { as: await server.member() });
    const home = homeOn(page);
    const field = (name: string) => page.getByRole('textbox', { name });

    await home.button(/^Subcategoría/).click();
    await page.getByRole('dialog').getByRole('searchbox').fill('rekta');
    await page.getByRole('radio', { name: 'Máquinas rectas' }).click();
    await field('Precio mínimo').fill('2,000');
    await field('Precio máximo').fill('700');
    await expect(page.getByText('El precio mínimo es mayor que el máximo.')).toBeVisible();
    await expect(home.button(/^Aplicar/)).toBeDisabled();
    await home.button('Más filtros').click();
    await expectAccessible(page);
    await field('Precio máximo').fill('7000');
    await field('Marca').fill('juki');
    await home.button('Cerrar').click();
    await page.getByRole('button', { name: 'Cancelar' }).click();
    await home.apply('2 anuncios');
    await home.expectTitles('Recta cara', 'Recta barata');

    await home.button(/^Ordenar/).click();
    await page.getByRole('radio', { name: 'Menor precio' }).click();
    await home.expectTitles('Recta barata', 'Recta cara');
    await home.button('En Puebla').click();
    await home.expectTitles('Recta barata');
});

test('a misspelled search says what it looked for, and labels mere mentions', async ({ server, open }) => {
    const seller = await server.member();
    await seller.publish();
    await seller.publish({ ...MACHINE, title: 'Recta Juki pesada', description: 'Cose mezclilla y lona.' });
    await seller.publish({ ...MACHINE, title: 'Recta Jack ligera' });
    await seller.publish({ kind: 'request', title: 'Busco mezclilla negra' });
    const page = await open('/');
    const home = homeOn(page);

    await home.search('mesclilla');
    await expect(page.getByText('Mostrando resultados de “mezclilla”')).toBeVisible();
    await home.expectTitles(DENIM, 'Recta Juki pesada');
    const secondGroup = page.getByRole('heading', { name: 'Lo mencionan en la descripción' });
    await expect(secondGroup.locator('../..')).toContainText('Recta Juki pesada');
    await expectAccessible(page);
    await page.getByRole('tab', { name: 'Solicitudes (1)' }).click();
    await home.expectTitles('Busco mezclilla negra');

    await page.reload();
    await home.expectTitles('Busco mezclilla negra');
    await home.button('Terminar la búsqueda').click();
    await page.getByRole('tab', { name: 'Ofertas' }).click();
    await home.openSearch();
    await expect(home.button('Quitar mesclilla')).toBeVisible();
    await expectAccessible(page);
    await home.button('mesclilla').click();
    await home.expectTitles(DENIM, 'Recta Juki pesada');
});

test('suggestions follow what is typed, even when an older reply comes last', async ({ server, open }) => {
    const seller = await server.member();
    await seller.publish();
    await seller.publish({ ...MACHINE, subcategory: 'overlock', title: 'Siruba 747' });
    const page = await open('/app/buscar');
    const home = homeOn(page);
    const held = new Promise<() => Promise<void>>((hold) =>
        page.route('**/search/suggestions?q=mezc', async (route) => {
            const response = await route.fetch();
            hold(() => route.fulfill({ response }));
        }),
    );

    await home.box.fill('mezc');
    const answerLate = await held;
    await home.box.fill('overl');
    await expect(home.button('overlock')).toBeVisible();
    await answerLate();
    await expectAccessible(page);
    await expect(home.button(/mezclilla/i)).toHaveCount(0);
    await home.button('Overlock Maquinaria y equipo').click();
    await home.expectTitles('Siruba 747');
});

test('categories show their counts, and are found by a trade word', async ({ server, open }) => {
    const seller = await server.member();
    await seller.publish();
    await seller.publish({ ...MACHINE, title: 'Juki 8700' });
    await seller.publish({ ...MACHINE, subcategory: 'overlock', title: 'Siruba 747' });
    const page = await open('/');
    const home = homeOn(page);

    await home.button('Todas las categorías').click();
    await home.button('Maquinaria y equipo 2 anuncios').click();
    await expectAccessible(page);
    await home.button('Todo en Máquinas 2').click();
    await home.expectTitles('Siruba 747', 'Juki 8700');
    await home.button('Máquinas rectas (1)').click();
    await home.expectTitles('Juki 8700');

    await home.button('Todas las categorías').click();
    await page.getByRole('searchbox').fill('denim');
    await home.button('Mezclilla 1').click();
    await home.expectTitles(DENIM);
});

test('endless scroll shows each listing once, and keeps its place after one is opened', async ({ server, open }) => {
    const seller = await server.member();
    const posted = Array.from({ length: 45 }, (_, index) => `Mezclilla lote ${index + 1}`);
    for (const title of posted) await seller.publish({ title });
    const page = await open('/');
    const home = homeOn(page);
    await home.cards.first().hover();
    await seller.publish({ title: 'Mezclilla recién llegada' });

    const seen = new Set<string>();
    await expect(async () => {
        const titles = await home.titles();
        expect(new Set(titles).size).toBe(titles.length);
        for (const title of titles) seen.add(title);
        await page.mouse.wheel(0, 300);
        expect(seen).toContain(posted[0]);
    }).toPass({ intervals: [100] });
    expect([...seen]).toEqual(posted.toReversed());

    const card = home.button(/^Mezclilla lote 5 /);
    await card.scrollIntoViewIfNeeded();
    await card.click({ trial: true });
    const place = await card.boundingBox();
    await card.click();
    await seller.publish({ title: 'Mezclilla de último minuto' });
    const reloaded = page.waitForResponse(
        async (reply) => reply.url().includes('/listings?') && !(await reply.json()).nextCursor,
    );
    await home.button('Atrás').click();
    await reloaded;
    await expectAccessible(page);
    expect((await card.boundingBox()).y).toBeCloseTo(place.y, -1);
});

test('a corrected search that finds nothing does not claim to show results', async ({ server, open }) => {
    await (await server.member()).publish({ kind: 'request', title: 'Busco mezclilla negra' });
    const page = await open('/');
    await homeOn(page).search('mesclilla');
    await expect(page.getByText('Lo buscamos como “mezclilla”')).toBeVisible();
    await expect(page.getByText('Mostrando resultados')).toBeHidden();
});

test('with no results, one tap drops the filter in the way, or starts a request', async ({ server, open }) => {
    await (await server.member()).publish(IN_JALISCO);
    const page = await open('/', { as: await server.member() });
    const home = homeOn(page);
    await home.search('mezclilla');
    await home.expectTitles(DENIM);
    await home.button('En Puebla').click();
    await expect(page.getByText('Ningún anuncio coincide: quita los filtros')).toBeVisible();
    await expectAccessible(page);
    await home.button('Quitar “Puebla” y ver 1 anuncio').click();
    await home.expectTitles(DENIM);

    await home.search('over 5 hilos');
    await home.button('Publicarlo como solicitud').click();
    await expect(page.getByRole('radio', { name: 'Busco' })).toBeChecked();
    await expect(home.button('Subcategoría: Overlock')).toBeVisible();
    await home.button('Siguiente').click();
    await expect(page.getByRole('textbox', { name: 'Título' })).toHaveValue('Busco over 5 hilos');

    const english = await open('/', { locale: 'en-US' });
    await english.getByRole('checkbox', { name: 'Trims' }).click();
    await expect(english.getByText('No listings match — clear filters')).toBeVisible();
    await homeOn(english).button('Clear filters').click();
    await homeOn(english).expectTitles(DENIM);
});

test('the poster’s page shows their active listings and nobody else’s', async ({ server, open }) => {
    const seller = await server.member({ businessName: 'Telas del Valle' });
    const buyer = await server.member();
    const listing = await seller.publish();
    await seller.patch(`/listings/${(await seller.publish({ title: 'Lote pausado' })).id}`, { status: 'paused' });
    await seller.publish({ kind: 'request', title: 'Busco saldos' });
    await buyer.publish({ kind: 'request', title: 'Busco retazos' });
    const page = await open(`/app/anuncio/${listing.id}`, { as: buyer });
    const home = homeOn(page);

    await home.button(/Telas del Valle/).click();
    await expect(page.getByRole('heading', { name: 'Telas del Valle' })).toBeVisible();
    await home.expectTitles(DENIM);
    await expectAccessible(page);
    await page.getByRole('tab', { name: 'Solicitudes (1)' }).click();
    await home.expectTitles('Busco saldos');

    await seller.post('/blocks', { userId: buyer.id }).expect((reply) => expect(reply.ok).toBe(true));
    await page.reload();
    await expect(page.getByText('Este negocio no está disponible')).toBeVisible();
    await page.goto(`/app/negocio/${buyer.id}`);
    await home.expectTitles('Busco retazos');
});
