import { samplePhoto } from '../support/samples';
import { expect, expectAccessible } from './support';
import { test } from './support/posting';
import { sellingOn } from './support/selling';

const ADVERT = `Vendo overlock Siruba 747 de 5 hilos, usada, trabajando al 100.
Precio $8,500. Tengo 2 piezas. Informes al 238 123 4567`;

/** Counts every touch from now on, whoever makes it. */
async function countTaps(page) {
    await page.evaluate(() => {
        window.taps = 0;
        addEventListener('pointerdown', () => window.taps++, true);
    });
    return () => page.evaluate(() => window.taps);
}

test('the browser’s Back button closes a picker, and only then goes back a step', async ({ startPoster }) => {
    const { page, wizard } = await startPoster('/');
    await page.getByRole('tab', { name: 'Publicar' }).click();
    await wizard.describe();
    await wizard.next();
    await wizard.button(/^Estado/).click();
    await page.goBack();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(wizard.step(4)).toHaveAttribute('aria-selected', 'true');
    await expect(page).toHaveURL('/app/publicar');
    await page.goBack();
    await expect(wizard.step(3)).toHaveAttribute('aria-selected', 'true');
});

test('acceptance 9: a request for buttons with no photo appears under Requests with a WhatsApp button', async ({
    server,
    open,
    startPoster,
}) => {
    const [poster, supplier] = [await server.member(), await server.member()];
    const offer = { category: 'trims', subcategory: 'botones', title: 'Botón de pasta del 18', unit: 'piece' };
    await supplier.publish(offer);
    const { page, wizard } = await startPoster('/', { member: poster });
    await page.getByRole('tab', { name: 'Publicar' }).click();
    await page.getByRole('radio', { name: 'Busco' }).click();
    await wizard.describe({ category: 'Avíos', subcategory: 'Botones', title: 'Busco botones de pasta' });
    await wizard.next();
    await wizard.publish.click();

    await expect(page).toHaveURL('/app/mis-anuncios');
    await expect(page.getByRole('heading', { name: 'Quién vende esto' })).toBeVisible();
    await expect(page.getByRole('button', { name: new RegExp(`^${offer.title}`) })).toBeVisible();
    await expectAccessible(page);

    const other = await open('/', { as: supplier });
    await other.getByRole('tab', { name: 'Solicitudes' }).click();
    await other.getByText('Busco botones de pasta').click();
    await expect(other.getByRole('button', { name: /WhatsApp/ })).toBeEnabled();
});

test('acceptance 11: offline, the wizard saves a draft and Publish is disabled with "No connection"', async ({
    startPoster,
}) => {
    const { page, wizard, expectPublished, mine } = await startPoster();
    await expect(wizard.step(1)).toBeVisible();
    await page.context().setOffline(true);

    await wizard.describe();
    await wizard.addPhotos(await samplePhoto());
    await expect(wizard.tiles).toContainText('Subirá al volver la señal');
    await wizard.next();
    await wizard.field('Precio').fill('80');
    await expect(page.getByText('Borrador guardado')).toBeVisible();
    await expect(wizard.publish).toBeDisabled();
    await expect(wizard.publish).toContainText('Sin conexión');

    // The app is closed while still offline, so the photo can only come back from the device.
    await page.goto('about:blank');
    await page.context().setOffline(false);
    expect(await mine()).toEqual([]);
    await page.goto('/app/mis-anuncios');
    await wizard.button(/^Mezclilla rígida 14 oz Borrador/).click();
    await expect(wizard.field('Precio')).toHaveValue('80');
    await wizard.publish.click();
    await expectPublished();
    expect(await mine()).toMatchObject([{ price: 80, photos: [expect.any(String)] }]);
    await expect(wizard.button(/Borrador/)).toBeHidden();
});

for (const [clipboard, permissions] of [
    ['allowed', ['clipboard-read', 'clipboard-write']],
    ['refused', []],
]) {
    test(`a pasted message is published from Home in at most 8 taps, clipboard ${clipboard}`, async ({
        startPoster,
    }) => {
        const { page, wizard, expectPublished, mine } = await startPoster('/', { permissions });
        if (clipboard === 'allowed') await page.evaluate((text) => navigator.clipboard.writeText(text), ADVERT);
        const taps = await countTaps(page);

        await page.getByRole('tab', { name: 'Publicar' }).click();
        await wizard.button('Pega tu mensaje').click();
        if (clipboard === 'refused') {
            await wizard.field('Tu mensaje').click();
            await page.keyboard.insertText(ADVERT);
        }
        await expect(wizard.button('Subcategoría: Overlock')).toBeVisible();
        for (let step = 1; step < 4; step++) await wizard.next();
        await expect(page.getByText('$8,500.00 por pieza')).toBeVisible();
        await wizard.publish.click();

        await expectPublished();
        expect(await taps()).toBe(clipboard === 'allowed' ? 6 : 7);
        const listings = await mine();
        expect(listings).toMatchObject([
            { subcategory: 'overlock', price: 8500, quantityLeft: 2, condition: 'used', municipality: 'Tehuacán' },
        ]);
        expect(listings[0].title + listings[0].description).not.toContain('4567');
    });
}

test('a listing is published by hand from Home in at most 14 taps, and each step passes axe', async ({
    startPoster,
}) => {
    const { page, wizard, expectPublished, mine } = await startPoster('/');
    const taps = await countTaps(page);
    async function type(name: string, text: string) {
        await wizard.field(name).click();
        await page.keyboard.type(text);
    }

    await page.getByRole('tab', { name: 'Publicar' }).click();
    await page.getByRole('radio', { name: 'Telas' }).click();
    await expectAccessible(page);
    await wizard.button(/^Subcategoría/).click();
    await page.getByRole('radio', { name: 'Mezclilla' }).click();
    await wizard.next();
    await type('Título', 'Mezclilla 14 oz');
    await type('Descripción', 'Índigo. Llama al 238 123 4567');
    await expect(page.getByText('Los teléfonos que escribas aquí se ocultan')).toBeVisible();
    await expectAccessible(page);
    await wizard.next();
    await expectAccessible(page);
    await wizard.next();
    await type('Precio', '1.500');
    await expectAccessible(page);
    await wizard.button('$1,500.00 por metro').click();
    await type('Cantidad', '12.375');
    await expect(page.getByTestId('listing-card')).toContainText('Hay 12.375 metros');
    await wizard.publish.click();

    await expectPublished();
    expect(await taps()).toBe(13);
    expect(await mine()).toMatchObject([{ price: 1500, unit: 'meter', quantityLeft: 12.375, condition: 'new' }]);
});

test('a connection dropped during upload and during Publish ends with exactly one complete listing', async ({
    startPoster,
}) => {
    const { page, wizard, expectPublished, mine } = await startPoster();
    let uploads = 0;
    await page.route('**/media', (route) => (++uploads <= 4 ? route.abort('connectionreset') : route.continue()));
    await wizard.describe();
    await wizard.addPhotos(await samplePhoto('red'), await samplePhoto('blue'));
    await wizard.next();
    await wizard.field('Precio').fill('80');
    await expect(wizard.publish).toBeDisabled();
    await expect(wizard.publish).toContainText('Reintenta o quita las fotos');

    await wizard.step(3).click();
    await expect(wizard.tiles.last()).toContainText('Lista');
    expect(uploads).toBe(5);
    await expectAccessible(page);
    await wizard.button('Reintentar: Foto 1').click();
    await wizard.next();

    // The server gets the listing, and its reply is lost.
    const loseReply = async (route) => route.fetch().then(() => route.abort('connectionreset'));
    await page.route('**/listings', loseReply, { times: 1 });
    await wizard.publish.dblclick();
    await expectPublished();
    const photos = [expect.any(String), expect.any(String)];
    expect(await mine()).toMatchObject([{ title: 'Mezclilla rígida 14 oz', price: 80, photos }]);
});

test('a draft is back after a reload, the back button walks its steps, and a copy asks before replacing it', async ({
    server,
    startPoster,
}) => {
    const member = await server.member();
    const published = await member.publish({ title: 'Gabardina caqui' });
    const { page, wizard, expectPublished, mine } = await startPoster('/app/mis-anuncios', { member });
    await page.getByRole('tab', { name: 'Publicar' }).click();
    await wizard.describe();
    await page.goBack();
    await wizard.field('Descripción').fill('A medio escri');
    await page.reload();
    await expect(wizard.field('Descripción')).toHaveValue('A medio escri');

    await page.goto(`/app/publicar?copyId=${published.id}`);
    await wizard.button('Seguir con ese').click();
    await expect(wizard.field('Título')).toHaveValue('Mezclilla rígida 14 oz');

    await page.goto(`/app/publicar?copyId=${published.id}`);
    await wizard.button('Borrarlo y empezar otro').click();
    await wizard.next();
    await wizard.field('Título').fill('Gabardina azul');
    await page.reload();
    await wizard.step(4).click();
    await wizard.publish.click();
    await expectPublished();
    expect(await mine()).toMatchObject([{ title: 'Gabardina azul', price: 80, quantityLeft: 50 }, published]);
});

test('opening a listing to edit and saving changes no value, and a real edit sends only itself', async ({
    server,
    startPoster,
}) => {
    const member = await server.member();
    const listing = await member.publish({
        price: 1234.5,
        quantity: 15.125,
        description: 'Dos líneas\ny un emoji 🧵',
        photos: [await member.upload()],
        attributes: { width: 1.5, minimumOrder: 1.125, color: 'Índigo', givesInvoice: true },
    });
    const { page, wizard, mine } = await startPoster('/app/mis-anuncios', { member });
    const patches = [];
    page.on('request', (request) => request.method() === 'PATCH' && patches.push(request.postDataJSON()));

    await sellingOn(page).act(listing.title, 'Editar');
    for (let step = 1; step < 4; step++) await wizard.next();
    await wizard.button('Guardar cambios').click();
    await expect(page).toHaveURL('/app/mis-anuncios');
    expect(await mine()).toEqual([listing]);

    await sellingOn(page).act(listing.title, 'Editar');
    await wizard.step(4).click();
    await wizard.field('Cantidad').fill('20');
    await member.post(`/listings/${listing.id}/sales`, { quantity: 5 }).expect(201);
    await wizard.button('Guardar cambios').click();
    await expect(page.getByText('ahora es 10.125')).toBeVisible();
    await wizard.button('Guardar cambios').click();
    await expect(page.getByText('Hay 20 metros')).toBeVisible();
    await expect(page).toHaveURL('/app/mis-anuncios');
    expect(patches).toEqual([
        { quantity: 20, expectedQuantity: 15.125 },
        { quantity: 20, expectedQuantity: 10.125 },
    ]);
});

test('an unclear stock, another unit and a missing condition are asked about', async ({ startPoster }) => {
    const { page, wizard, expectPublished, mine } = await startPoster();
    const choose = (name: string) => page.getByRole('radio', { name, exact: true }).click();
    await choose('Busco');
    await wizard.describe();
    await wizard.next();
    await choose('Cualquiera');
    await wizard.step(1).click();
    await choose('Vendo');
    await wizard.step(4).click();

    await wizard.field('Cantidad').fill('2 rollos');
    await wizard.publish.click();
    await expect(page.getByText('Esa no es la unidad del anuncio')).toBeVisible();
    await wizard.field('Cantidad').fill('1.500');
    await wizard.button('1,500 metros').click();
    await wizard.publish.click();
    await expect(page.getByText('Elige si es nuevo o usado.')).toBeVisible();
    expect(await mine()).toEqual([]);

    await choose('Nuevo');
    await wizard.publish.click();
    await expectPublished();
    expect(await mine()).toMatchObject([{ kind: 'offer', condition: 'new', quantityLeft: 1500, unit: 'meter' }]);
});
