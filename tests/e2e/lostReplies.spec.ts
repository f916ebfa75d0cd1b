import fc from 'fast-check';
import format1 from '../fixtures/drafts-format-1.json';
import { samplePhoto } from '../support/samples';
import '../support/seed';
import { expect, expectAccessible } from './support';
import { test } from './support/posting';
import { sellingOn } from './support/selling';
import { weakSignalOn } from './support/signal';
import { wizardOn } from './support/wizard';

const DENIM = 'Mezclilla rígida 14 oz';
const NEXT_ADVERT = 'Vendo gabardina caqui a $62 el metro';
const MY_LISTINGS = '/app/mis-anuncios';

async function fillOffer(wizard, title = DENIM) {
    await wizard.describe({ title });
    await wizard.next();
    await wizard.field('Precio').fill('80');
    await wizard.field('Cantidad').fill('500');
}

/** The listing is live at $80, and its poster has not been told. */
async function publishUnconfirmed({ page, wizard }) {
    const signal = await weakSignalOn(page);
    await fillOffer(wizard);
    await signal.lose('reply', () => wizard.publish.click());
    await expect(page.getByText(`Aún no sabemos si “${DENIM}” se publicó`)).toBeVisible();
    return signal;
}

test.describe('Publish loses its reply', () => {
    test('the next advert, pasted into the leftover draft, becomes a listing of its own', async ({ startPoster }) => {
        const { page, wizard, expectPublished, mine } = await startPoster();
        const signal = await publishUnconfirmed({ page, wizard });
        await expectAccessible(page);
        await wizard.step(1).click();
        await wizard.button('Pega tu mensaje').click();
        await wizard.field('Tu mensaje').fill(NEXT_ADVERT);
        await wizard.button('Usar el mensaje').click();
        await wizard.step(4).click();

        signal.restore();
        await expect(page.getByText(`“${DENIM}” sí se publicó`)).toBeVisible();
        await expectAccessible(page);
        await wizard.button('Publicar como otro').click();
        await expectPublished();
        expect(await mine()).toMatchObject([
            { subcategory: 'gabardina', price: 62 },
            { title: DENIM, price: 80 },
        ]);
    });

    test('a correction changes only itself, and leaves a later price alone', async ({ server, startPoster }) => {
        const member = await server.member();
        const { page, wizard, mine } = await startPoster(undefined, { member });
        const signal = await publishUnconfirmed({ page, wizard });
        await member.patch(`/listings/${(await mine())[0].id}`, { price: 70 }).expect(200);
        await wizard.field('Cantidad').fill('450');
        signal.restore();
        await page.reload();
        await wizard.button('Corregir ese anuncio').click();
        await expect(page.getByText('Cambios guardados')).toBeVisible();
        expect(await mine()).toMatchObject([{ price: 70, quantityLeft: 450 }]);
    });

    test('after a restart the poster is told, and no draft is left to publish twice', async ({ startPoster }) => {
        const { page, wizard, mine } = await startPoster();
        (await publishUnconfirmed({ page, wizard })).restore();
        await page.goto(MY_LISTINGS);
        await expect(page.getByText(`“${DENIM}” sí se publicó.`)).toBeVisible();
        await page.getByRole('tab', { name: 'Publicar' }).click();
        await expect(page.getByRole('radio', { name: 'Telas' })).not.toBeChecked();
        expect(await mine()).toHaveLength(1);
    });

    test('under format 1, whose draft then took another advert', async ({ server, open }) => {
        const member = await server.member();
        const [{ form, idempotencyKey, ...rest }] = format1.state.drafts;
        const { id } = member.user;
        const first = {
            ...form,
            title: 'Mezclilla ya publicada',
            price: 80,
            quantity: 50,
            attributes: {},
            condition: 'new',
        };
        await member.post('/listings', first).set('Idempotency-Key', idempotencyKey).expect(201);
        const draft = {
            ...rest,
            slot: `${id}/new`,
            ownerId: id,
            idempotencyKey,
            sent: true,
            photos: [],
            form: { ...form, priceQuestion: null },
        };
        const page = await open('/', { as: member });
        await page.evaluate(
            (drafts) => localStorage.setItem('drafts', JSON.stringify({ state: { drafts }, version: 0 })),
            [draft],
        );

        await page.goto('/app/publicar');
        await expect(page.getByText('“Mezclilla ya publicada” sí se publicó')).toBeVisible();
        await wizardOn(page).button('Publicar como otro').click();
        await expect(page).toHaveURL(MY_LISTINGS);
        expect((await member.get('/me/listings')).body.items).toMatchObject([
            { title: DENIM, description: form.description, quantityLeft: 1250, attributes: { width: 1.5 } },
            { title: 'Mezclilla ya publicada' },
        ]);
    });
});

test('two tabs that start from one draft publish one listing each', async ({ startPoster }) => {
    const { page, wizard, expectPublished, mine } = await startPoster();
    await fillOffer(wizard);
    const tab = await page.context().newPage();
    await tab.goto('/app/publicar');
    const other = wizardOn(tab);
    await other.step(2).click();
    await other.field('Título').fill('Mezclilla elástica 10 oz');
    await other.step(4).click();

    await wizard.publish.click();
    await expectPublished();
    await other.publish.click();
    await expect(tab).toHaveURL(MY_LISTINGS);
    expect(await mine()).toMatchObject([{ title: 'Mezclilla elástica 10 oz' }, { title: DENIM }]);
});

test('photos that were being prepared when the app closed are published too', async ({ startPoster }) => {
    const { page, wizard, expectPublished, mine } = await startPoster();
    await wizard.describe();
    // Only the first photo is ever shrunk.
    await page.evaluate(() => {
        const { toBlob } = HTMLCanvasElement.prototype;
        HTMLCanvasElement.prototype.toBlob = function (...options) {
            HTMLCanvasElement.prototype.toBlob = () => undefined;
            toBlob.apply(this, options);
        };
    });
    await wizard.addPhotos(...(await Promise.all(['navy', 'gold', 'teal'].map((color) => samplePhoto(color)))));
    await expect(wizard.tiles.first()).toContainText('Lista');
    await expect(wizard.tiles.getByText('Preparando')).toHaveCount(2);
    await wizard.next();

    await page.reload();
    await wizard.publish.click();
    await expectPublished();
    expect((await mine())[0].photos).toHaveLength(3);
});

test.describe('a sale of 20 loses its reply', () => {
    async function sellUnconfirmed({ server, open }) {
        const seller = await server.member();
        const { id } = await seller.publish();
        const page = await open(MY_LISTINGS, { as: seller });
        const [selling, signal] = [sellingOn(page), await weakSignalOn(page)];
        await selling.act(DENIM, 'Registrar venta');
        await selling.field('Cantidad vendida').fill('20');
        await signal.lose('reply', () => selling.press('Confirmar venta'));
        await expect(selling.dialog).toContainText('Aún no sabemos si se registró la venta de 20 metros');
        const sold = async () => (await seller.get(`/listings/${id}/sales`)).body.items.map(({ quantity }) => quantity);
        return { page, selling, signal, sold };
    }

    test('and is not recorded again from a reopened sheet', async ({ server, open }) => {
        const { page, selling, signal, sold } = await sellUnconfirmed({ server, open });
        await page.keyboard.press('Escape');
        await selling.act(DENIM, 'Registrar venta');
        await selling.field('Cantidad vendida').fill('20');
        await selling.press('Confirmar venta');
        await expect(selling.dialog.getByRole('alert')).toContainText('No hay conexión');

        signal.restore();
        await expect(selling.dialog).toContainText(`La venta de 20 metros de “${DENIM}” sí se registró`);
        await expectAccessible(page);
        await selling.press('Entendido');
        await expect(selling.row(DENIM)).toContainText('Hay 30 metros');
        expect(await sold()).toEqual([20]);
    });

    test('and is corrected to 25 in the same sheet', async ({ server, open }) => {
        const { page, selling, signal, sold } = await sellUnconfirmed({ server, open });
        await selling.field('Cantidad vendida').fill('25');
        signal.restore();
        await selling.press('Borrarla y corregirla');
        await selling.press('Confirmar venta');
        await expect(page.getByText('Venta registrada: 25 metros')).toBeVisible();
        expect(await sold()).toEqual([25]);
    });
});

const ACTIONS = ['post', 'edit', 'reprice', 'sell'] as const;
const FATES = [
    {},
    ...(['request', 'reply'] as const).flatMap((loss) => ['blip', 'outage', 'restart'].map((then) => ({ loss, then }))),
];
const SAID_SAVED = /ya está publicado|Cambios guardados|Venta registrada|sí se (publicó|guardó|registró)/;
const SAID_NOT_SAVED = /no se (publicó|guardó|registró)|No hay conexión/;

const EVERY_CASE = ACTIONS.flatMap((action) => FATES.map((fate) => ({ action, ...fate })));
const [SHUFFLED] = fc.sample(fc.shuffledSubarray(EVERY_CASE, { minLength: EVERY_CASE.length }), 1);
const ROUNDS = 4;

async function checkWrites({ server, startPoster }, steps: typeof EVERY_CASE) {
    test.slow();
    const member = await server.member();
    await member.publish({ quantity: 500 });
    const { page, wizard, mine } = await startPoster(MY_LISTINGS, { member });
    // Every row is then in sight.
    await page.setViewportSize({ width: 360, height: 3000 });
    const [selling, signal] = [sellingOn(page), await weakSignalOn(page)];
    const said = [{ title: DENIM, price: 80, quantityLeft: 500, sales: [] }];

    /** Each readies a write. It answers the tap that sends it, and what it means once the screen calls it saved. */
    const prepare = {
        async post(_listing, amount) {
            const title = `Mezclilla lote ${amount}.`;
            await page.getByRole('tab', { name: 'Publicar' }).click();
            await fillOffer(wizard, title);
            return [
                () => wizard.publish.click(),
                () => said.unshift({ title, price: 80, quantityLeft: 500, sales: [] }),
            ];
        },
        async edit(listing, price) {
            await selling.act(listing.title, 'Editar');
            await wizard.step(4).click();
            await wizard.field('Precio').fill(String(price));
            return [() => wizard.button('Guardar cambios').click(), () => (listing.price = price)];
        },
        async reprice(listing, amount) {
            await selling.act(listing.title, 'Precio y cantidad');
            await selling.field('Cantidad').fill(String(600 + amount));
            return [() => selling.press('Guardar'), () => (listing.quantityLeft = 600 + amount)];
        },
        async sell(listing, quantity) {
            await selling.act(listing.title, 'Registrar venta');
            await selling.field('Cantidad vendida').fill(String(quantity));
            const record = () => {
                listing.quantityLeft -= quantity;
                listing.sales.unshift({ quantity, unitPrice: listing.price });
            };
            return [() => selling.press('Confirmar venta'), record];
        },
    };

    /** Restarts with no notice or draft left, so that the next verdict can only be about the next write. */
    async function tidyUp() {
        await page.goto(MY_LISTINGS);
        for (const { title } of said) await expect(selling.row(title)).toBeVisible();
        if (await wizard.button('Entendido').count()) await wizard.button('Entendido').click();
        if (await wizard.button(/^Borrar borrador/).count()) {
            await wizard.button(/^Borrar borrador/).click();
            await wizard.button('Sí, borrar').click();
        }
    }

    const picks = fc.sample(fc.nat(), steps.length);
    for (const [index, { action, loss, then }] of steps.entries()) {
        await test.step(`${action}, ${loss ? `losing its ${loss}, then ${then}` : 'answered'}`, async () => {
            const [send, onSaved] = await prepare[action](said[picks[index] % said.length], index + 1);
            await (loss ? signal.lose(loss, send, { staysDown: then !== 'blip' }) : send());
            if (then === 'outage') await expect(page.getByText(/Aún no sabemos/).last()).toBeVisible();
            if (then === 'restart') await page.goto('about:blank');
            signal.restore();
            if (then === 'restart') await page.goto(MY_LISTINGS);

            // Read once, since a toast may be gone by a second look.
            const verdicts = page.getByText(SAID_SAVED).or(page.getByText(SAID_NOT_SAVED)).filter({ visible: true });
            let shown: string[];
            await expect.poll(async () => (shown = await verdicts.allTextContents())).not.toEqual([]);
            if (shown.some((text) => SAID_SAVED.test(text))) onSaved();
            await tidyUp();
        });
    }

    const stored = await mine();
    for (const listing of stored) listing.sales = (await member.get(`/listings/${listing.id}/sales`)).body.items;
    expect(stored).toMatchObject(said);
    // The writes that arrived are those that were answered, and those that lost only their reply.
    const arrived = (name: string) => steps.filter(({ action, loss }) => action === name && loss !== 'request').length;
    expect([said.length - 1, said.flatMap(({ sales }) => sales).length]).toEqual([arrived('post'), arrived('sell')]);
}

test.describe('through dropped replies and restarts, the server ends with exactly what the screens said', () => {
    for (let round = 0; round < ROUNDS; round++) {
        const steps = SHUFFLED.filter((_, index) => index % ROUNDS === round);
        test(`round ${round + 1}`, ({ server, startPoster }) => checkWrites({ server, startPoster }, steps));
    }
});
