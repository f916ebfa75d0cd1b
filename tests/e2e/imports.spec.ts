import { readFile } from 'node:fs/promises';
import { SMALL_LIST, allItems, codeOf, csv, csvText, fabricList, workbook } from '../support/priceLists';
import { samplePhoto } from '../support/samples';
import { expect, expectAccessible, test } from './support';
import { homeOn } from './support/finding';
import { SIZES } from './support/sizes';

const DONE = '¡Listo! Tu lista está publicada';

const file = (name: string, buffer: Buffer) => ({ name, mimeType: 'application/octet-stream', buffer });

/** The import's controls. It counts every tap, and a choice in the system's file picker as one more. */
function importerOn(page) {
    const button = (name: string | RegExp) => page.getByRole('button', { name }).filter({ visible: true });
    const importer = {
        taps: 0,
        button,
        async tap(control) {
            importer.taps++;
            await control.click();
        },
        async choose(name: string | RegExp, files) {
            const [chooser] = await Promise.all([page.waitForEvent('filechooser'), importer.tap(button(name))]);
            importer.taps++;
            await chooser.setFiles(files);
        },
    };
    return importer;
}

for (const [size, device] of Object.entries({ phone: SIZES.phone, desktop: SIZES.desktop })) {
    test(`150 rows and 20 photos are published in at most 15 taps, and a guest finds them (${size})`, async ({
        server,
        open,
    }) => {
        test.slow();
        const seller = await server.member();
        const list = await workbook({ Precios: [['Telas de prueba: lista de precios'], [], ...fabricList(150)] });
        const photo = await samplePhoto();
        const photos = Array.from({ length: 20 }, (_, index) => ({
            ...file(`${codeOf(index)}.jpg`, photo),
            mimeType: 'image/jpeg',
        }));
        const page = await open('/app/inicio', { as: seller, ...device });
        const importer = importerOn(page);

        await importer.tap(page.getByText('Publicar', { exact: true }));
        await importer.tap(importer.button(/¿Tienes lista de precios\?/));
        await importer.choose('Elegir archivo', file('Lista enero.xlsx', list));
        await importer.choose(/Agregar fotos/, photos);
        await expect(page.getByText('20 fotos acomodadas')).toBeVisible({ timeout: 90_000 });
        expect(await allItems(seller, '/me/listings')).toEqual([]);
        await importer.tap(importer.button('Publicar 150 anuncios'));
        await expect(page.getByText(DONE)).toBeVisible();
        await importer.tap(importer.button('Ver mis anuncios'));
        await expect(page.getByText('Lino línea 150')).toBeVisible();
        expect(importer.taps).toBeLessThanOrEqual(15);

        const published = await allItems(seller, '/me/listings');
        expect(published).toHaveLength(150);
        const withPhoto = published.filter((listing) => listing.photos.length === 1).map(({ sku }) => sku);
        expect(withPhoto.sort()).toEqual(photos.map((_, index) => codeOf(index)));

        const home = homeOn(await open('/app/inicio', device));
        await home.search('popelina línea 13');
        await expect(home.cards.first()).toContainText('Popelina línea 13');
        await expect(home.cards.first()).toContainText('$52');
        await expect(home.cards.first().locator('img')).toBeVisible();
    });
}

test('doubts, rows, columns and photos are corrected in a preview that outlasts the app', async ({ server, open }) => {
    const seller = await server.member();
    const page = await open('/app/lista', { as: seller });
    const { button, choose } = importerOn(page);
    await expectAccessible(page);
    await choose('Elegir archivo', file('lista.pdf', Buffer.from('%PDF-1.7\n')));
    await expect(page.getByRole('alert')).toContainText('No podemos leer un PDF');

    const list = [
        ['Producto', 'Precio', 'Unidad', 'Bodega'],
        ['Mezclilla rígida', '1.250', 'rollo', 4],
        ['Gabardina lisa', '2.400', 'rollo', 6],
        ['Popelina estampada', '30 a 40', 'metro', 80],
    ];
    await choose('Elegir archivo', file('lista.csv', csv(list)));
    await page.getByRole('checkbox', { name: 'Mil doscientos cincuenta' }).click();
    await expect(button('Publicar 2 anuncios')).toBeEnabled();
    await expectAccessible(page);

    await page.goto('/app/lista');
    await button(/lista\.csv/).click();
    await button(/^Columnas/).click();
    await button('Bodega: No usar').click();
    await page.getByRole('radio', { name: 'Existencia' }).click();
    await expect(button('Bodega: Existencia')).toBeVisible();
    await button(/^Columnas/).click();

    await button(/no un rango/).click();
    await page.getByRole('dialog').getByLabel('Precio', { exact: true }).fill('35');
    await button('Guardar').click();
    await expect(button('Publicar 3 anuncios')).toBeEnabled();

    await choose(/Agregar fotos/, [{ ...file('IMG-0042.jpg', await samplePhoto()), mimeType: 'image/jpeg' }]);
    await button('Acomodar IMG-0042.jpg').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Gabardina lisa' }).click();
    await expect(page.getByText('1 foto acomodada')).toBeVisible();
    await button('Publicar 3 anuncios').click();
    await expect(page.getByText(DONE)).toBeVisible();

    expect((await allItems(seller, '/me/listings')).reverse()).toMatchObject([
        { price: 1250, quantityLeft: 4, photos: [] },
        { price: 2400, quantityLeft: 6, photos: [expect.any(String)] },
        { price: 35, unit: 'meter', quantityLeft: 80 },
    ]);
});

for (const [kind, text, offer] of [
    ['rows', csvText(SMALL_LIST, '\t'), 'Publicar toda la lista'],
    [
        'products',
        'Mezclilla 14 oz $85 el metro\nGabardina $72 el metro\nFelpa $140 el kilo',
        /Publicar los 3 productos/,
    ],
] as const) {
    test(`pasting many ${kind} into the wizard offers the import`, async ({ server, open }) => {
        const page = await open('/app/publicar', { as: await server.member() });
        const { button } = importerOn(page);
        await button('Pega tu mensaje').click();
        await page.getByRole('textbox').fill(text);
        await button(offer).click();
        await expect(button('Publicar 3 anuncios')).toBeEnabled();
    });
}

test('the export downloads, and loading it shows that nothing changes', async ({ server, open }) => {
    const seller = await server.member();
    await seller.publish();
    const page = await open('/app/mis-anuncios', { as: seller });
    const { button, choose } = importerOn(page);
    await button('Subir lista de precios').click();
    const [download] = await Promise.all([page.waitForEvent('download'), button(/Descargar mis anuncios/).click()]);
    await choose('Elegir archivo', file(download.suggestedFilename(), await readFile(await download.path())));
    await expect(page.getByText('Mis anuncios.xlsx').filter({ visible: true })).toBeVisible();
    await expect(button(/No hay nada nuevo que publicar/)).toBeDisabled();
});
