import { allItems, csv, fabricList, previewList } from '../support/priceLists';
import { expect, expectAccessible, test } from './support';
import { homeOn } from './support/finding';
import { sellingOn } from './support/selling';
import { weakSignalOn } from './support/signal';
import { SIZES } from './support/sizes';

const MY_LISTINGS = '/app/mis-anuncios';

/** A seller whose list of `count` fabrics is published. The first costs $40, and each next one a peso more. */
async function sellerWithList(server, count: number) {
    const seller = await server.member();
    const list = fabricList(count, (index) => 40 + index);
    const { id } = await previewList(seller, csv(list));
    await seller.post(`/imports/${id}/publish`).expect(200);
    await expect.poll(async () => (await seller.get(`/imports/${id}`)).body.status).toBe('done');
    const stored = async () => (await allItems(seller, '/me/listings')).sort((a, b) => a.sku.localeCompare(b.sku));
    const each = async (field: string) => (await stored()).map((listing) => listing[field]);
    return { seller, stored, each };
}

function bulkOn(page) {
    const button = (name: string) => page.getByRole('button', { name, exact: true });
    const checkbox = (name: string) => page.getByRole('checkbox', { name, exact: true });
    return {
        button,
        checkbox,
        toggle: (title: string) => sellingOn(page).row(title).getByRole('checkbox').click(),
        async fromMenu(action: string) {
            await button('Más acciones').click();
            await page.getByRole('dialog').getByRole('button', { name: action }).first().click();
        },
        async previewRise() {
            await checkbox('Seleccionar todos').click();
            await button('Cambiar precios').click();
            await checkbox('5%').click();
        },
    };
}

for (const size of ['phone', 'desktop'] as const) {
    test(`all of 150 prices rise 5% in 5 taps, and a guest finds the new ones (${size})`, async ({ server, open }) => {
        const { seller, each } = await sellerWithList(server, 150);
        const page = await open('/app/inicio', { as: seller, ...SIZES[size] });
        const { button, previewRise } = bulkOn(page);
        await page.evaluate(() => {
            window.taps = 0;
            addEventListener('pointerdown', () => window.taps++, true);
        });

        await page.getByRole('tab', { name: 'Mis anuncios' }).click();
        await previewRise();
        await expect(page.getByRole('img', { name: 'Lino línea 150: de $189 a $198.45' })).toBeVisible();
        expect((await each('price'))[149]).toBe(189);
        await expectAccessible(page);
        await button('Subir 150 precios').click();
        await expect(page.getByText('150 anuncios actualizados')).toBeVisible();
        expect(await page.evaluate(() => window.taps)).toBe(5);
        expect(await each('price')).toEqual(Array.from({ length: 150 }, (_, index) => ((40 + index) * 105) / 100));

        const home = homeOn(await open('/app/inicio', SIZES[size]));
        await home.search('popelina línea 13');
        await expect(home.cards.first()).toContainText('Popelina línea 13');
        await expect(home.cards.first()).toContainText('$54.60');
    });

    test(`all that match, less one, are paused; chosen rows are resumed and deleted (${size})`, async ({
        server,
        open,
    }) => {
        const { seller, stored } = await sellerWithList(server, 150);
        const page = await open(MY_LISTINGS, { as: seller, ...SIZES[size] });
        const { button, checkbox, toggle, fromMenu } = bulkOn(page);
        const titlesIn = async (wanted: string) =>
            (await stored()).filter(({ status }) => status === wanted).map(({ title }) => title);
        // More than the list's first pages hold.
        const matching = (await stored()).filter(({ sku }) => sku.startsWith('T-00')).map(({ title }) => title);
        const [spared, resumed, deleted] = [matching.at(-1), matching.at(-2), matching.at(-3)];

        await page.getByRole('searchbox').fill('t-00');
        await expect(sellingOn(page).row(spared)).toBeVisible();
        await checkbox('Seleccionar todos').click();
        await toggle(spared);
        await expect(page.getByText('98 seleccionados')).toBeVisible();
        await expectAccessible(page);
        await (size === 'phone' ? fromMenu('Pausar') : button('Pausar').click());
        await page.getByRole('tab', { name: 'Pausados 98' }).click();
        expect(await titlesIn('paused')).toEqual(matching.slice(0, -1));

        if (size === 'phone') await button('Elegir algunos').click();
        await toggle(resumed);
        await button('Reanudar').last().click();
        await expect(page.getByRole('tab', { name: 'Activos 53' })).toBeVisible();
        expect(await titlesIn('active')).toContain(resumed);

        if (size === 'phone') await button('Elegir algunos').click();
        await toggle(deleted);
        await (size === 'phone' ? fromMenu('Eliminar') : button('Eliminar').click());
        await expect(page.getByText('¿Eliminar 1 anuncio?')).toBeVisible();
        await button('Sí, eliminar').click();
        await expect(page.getByText('1 anuncio eliminado')).toBeVisible();
        expect(await titlesIn('paused')).toEqual(matching.slice(0, -3));
    });
}

test('listings are featured and confirmed together, and one that cannot change is named', async ({ server, open }) => {
    const { seller, stored, each } = await sellerWithList(server, 3);
    const page = await open(MY_LISTINGS, { as: seller });
    const { button, checkbox, toggle, fromMenu } = bulkOn(page);
    const before = await stored();

    await checkbox('Seleccionar todos').click();
    await fromMenu('Confirmar que siguen');
    await expect(page.getByText('3 anuncios actualizados')).toBeVisible();
    for (const [index, at] of (await each('confirmedAt')).entries()) expect(at > before[index].confirmedAt).toBe(true);

    await button('Elegir algunos').click();
    await toggle(before[1].title);
    await toggle(before[2].title);
    await seller.patch(`/listings/${before[2].id}`, { status: 'sold' }).expect(200);
    await fromMenu('Destacar');
    await expect(page.getByRole('dialog')).toContainText(`1 anuncio no se puede cambiar${before[2].title}`);
    expect(await each('featured')).toEqual([false, true, false]);
});

test('a cut is typed as people write it, and an impossible one is refused', async ({ server, open }) => {
    const { seller, each } = await sellerWithList(server, 2);
    const page = await open(MY_LISTINGS, { as: seller });
    const { button, previewRise } = bulkOn(page);
    await previewRise();
    await page.getByRole('radio', { name: 'Bajar' }).click();
    await page.getByLabel('Porcentaje').fill('100');
    await expect(page.getByText('mayor que 0 y hasta 90')).toBeVisible();
    await page.getByLabel('Porcentaje').fill('7,5 %');
    await button('Bajar 2 precios').dblclick();
    await expect(page.getByText('2 anuncios actualizados')).toBeVisible();
    expect(await each('price')).toEqual([37, 37.93]);
});

test('a rise whose reply is lost applies once, and the seller learns what became of each try', async ({
    server,
    open,
}) => {
    const { seller, each } = await sellerWithList(server, 2);
    const page = await open(MY_LISTINGS, { as: seller });
    const { button, checkbox, previewRise } = bulkOn(page);
    const signal = await weakSignalOn(page);
    const raise = () => button('Subir 2 precios').click();

    await previewRise();
    await signal.lose('request', raise, { staysDown: false });
    await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
    expect(await each('price')).toEqual([40, 41]);

    await signal.lose('reply', raise);
    await expect(page.getByText('Aún no sabemos si se aplicó “Subir precios 5%”')).toBeVisible();
    await checkbox('Seleccionar todos').click();
    await expect(button('Cambiar precios')).toBeDisabled();

    signal.restore();
    await page.reload();
    await expect(page.getByText('“Subir precios 5%” sí se aplicó')).toBeVisible();
    await expect(page.getByText('$42 por metro')).toBeVisible();
    expect(await each('price')).toEqual([42, 43.05]);
});

test('the preview warns of a budget that rises, and of a text that keeps its price', async ({ server, open }) => {
    const seller = await server.member();
    await seller.publish({ title: 'Gabardina stretch', price: 68, description: '$68 el metro' });
    await seller.publish({ kind: 'request', title: 'Busco mezclilla', price: 50 });
    const page = await open(MY_LISTINGS, { as: seller });
    const { button, previewRise } = bulkOn(page);
    await previewRise();
    await expect(page.getByText('Incluye tu presupuesto en 1 solicitud.')).toBeVisible();
    await expect(page.getByText('El texto de “Gabardina stretch” seguirá diciendo el precio anterior.')).toBeVisible();
    await expectAccessible(page);
    await button('Subir 2 precios').click();
    await expect(page.getByText('2 anuncios actualizados')).toBeVisible();
});
