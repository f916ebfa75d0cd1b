import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { samplePhoto } from '../support/samples';
import { expect, expectAccessible } from './support';
import { test } from './support/posting';

async function publishedPhotos({ page, wizard, mine }): Promise<Buffer[]> {
    await wizard.next();
    await wizard.publish.click();
    await expect(page).toHaveURL('/app/mis-anuncios');
    const [{ photos }] = await mine();
    return Promise.all(photos.map(async (url) => (await page.request.get(url)).body()));
}

/** The strongest channel near the top left corner. */
async function cornerColor(photo: Buffer) {
    const pixel = [...(await sharp(photo).extract({ left: 20, top: 20, width: 1, height: 1 }).raw().toBuffer())];
    return ['red', 'green', 'blue'][pixel.indexOf(Math.max(...pixel))];
}

/** A blue portrait with a red top left corner, stored as a camera held that way would. */
async function turnedPortrait(orientation: 1 | 3 | 6 | 8) {
    const upright = await sharp(await samplePhoto('blue', 1800, 2400))
        .composite([{ input: await samplePhoto('red', 400, 400), left: 0, top: 0 }])
        .toBuffer();
    const degrees = { 1: 0, 3: 180, 6: 270, 8: 90 }[orientation];
    return sharp(upright).rotate(degrees).withMetadata({ orientation }).jpeg().toBuffer();
}

test('rotated photos come out upright, and leave the device at 1600 px', async ({ startPoster }) => {
    const { page, wizard, mine } = await startPoster();
    await wizard.describe();
    await wizard.addPhotos(...(await Promise.all([1, 3, 6, 8].map(turnedPortrait))));
    await expect(wizard.tiles.getByText('Lista')).toHaveCount(4);
    const onDevice = () => wizard.tiles.locator('img').evaluateAll((all) => all.map((img) => img.naturalHeight));
    await expect.poll(onDevice).toEqual([1600, 1600, 1600, 1600]);

    const photos = await publishedPhotos({ page, wizard, mine });
    expect(photos).toHaveLength(4);
    for (const photo of photos) {
        expect(await sharp(photo).metadata()).toMatchObject({ width: 1200, height: 1600 });
        expect(await cornerColor(photo)).toBe('red');
    }
});

test('bad files are refused on their own tiles, and the good photos keep the order given', async ({ startPoster }) => {
    const { page, wizard, mine } = await startPoster();
    const [red, green, blue] = await Promise.all(['red', 'green', 'blue'].map((color) => samplePhoto(color)));
    await wizard.describe();
    await wizard.addPhotos(
        { name: 'lista.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4') },
        red,
        Buffer.from('No soy una foto'),
        green.subarray(0, green.length / 2),
        green,
        green,
        blue,
    );
    await expect(wizard.tiles).toContainText([
        'no es una foto',
        'Lista',
        'no es una foto',
        'dañada o incompleta',
        'Lista',
        'Lista',
        'Lista',
    ]);
    await expectAccessible(page);

    // The second tap lands on the cross of the photo that moves up.
    await wizard.button('Quitar Foto 5').dblclick();
    await expect(wizard.tiles).toHaveCount(6);
    await wizard.button('Foto 6').click();
    await wizard.button('Usar como portada').click();
    await expect(wizard.button('Foto 2, Portada')).toBeVisible();

    const photos = await publishedPhotos({ page, wizard, mine });
    expect(await Promise.all(photos.map(cornerColor))).toEqual(['blue', 'red', 'green']);
});

test('a 64 MP photo, one over 15 MB and a HEIC are all shown and published', async ({ startPoster }) => {
    const { page, wizard, mine } = await startPoster();
    await wizard.describe();
    await wizard.addPhotos(
        await samplePhoto('blue', 9248, 6936),
        Buffer.concat([await samplePhoto('green'), Buffer.alloc(15 * 1024 * 1024)]),
        { name: 'IMG_0001.HEIC', mimeType: 'image/heic', buffer: await readFile('tests/fixtures/portrait.heic') },
    );
    await expect(wizard.tiles.getByText('Lista')).toHaveCount(3, { timeout: 30_000 });
    const shown = () => wizard.tiles.locator('img').evaluateAll((all) => all.map((img) => img.naturalWidth));
    await expect.poll(shown).toEqual([1600, 640, 480]);

    const photos = await publishedPhotos({ page, wizard, mine });
    expect(await Promise.all(photos.map(cornerColor))).toEqual(['blue', 'green', 'red']);
});

test('an old draft whose uploads the server no longer has sends them again from the device', async ({
    server,
    startPoster,
}) => {
    const { page, wizard, mine } = await startPoster();
    const swept = { status: 201, json: { url: `${server.url}/media/swept.jpg` } };
    await page.route('**/media', (route) => route.fulfill(swept), { times: 1 });
    await wizard.describe();
    await wizard.addPhotos(await samplePhoto('green'));
    await expect(wizard.tiles).toContainText('Lista');

    await page.reload();
    expect(await Promise.all((await publishedPhotos({ page, wizard, mine })).map(cornerColor))).toEqual(['green']);
});

test('a photo added offline uploads when the signal returns, with the wizard closed', async ({ startPoster }) => {
    const { page, wizard } = await startPoster();
    await wizard.describe();
    await page.context().setOffline(true);
    await wizard.addPhotos(await samplePhoto());
    await expect(wizard.tiles).toContainText('Subirá al volver la señal');
    await wizard.button('Cerrar').first().click();
    await expect(wizard.tiles).toHaveCount(0);

    const upload = page.waitForResponse('**/media');
    await page.context().setOffline(false);
    expect((await upload).status()).toBe(201);
});
