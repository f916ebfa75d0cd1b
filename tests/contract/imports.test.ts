import readWorkbook from 'read-excel-file/node';
import { sql } from 'kysely';
import { PUBLISH_BATCH, runImportStep } from '../../src/services/imports/publishing.service';
import { SMALL_LIST, allItems, codeOf, csv, fabricList, previewList, sendList, workbook } from '../support/priceLists';
import { useServer } from '../support/server';

const server = useServer();

async function publish(seller, { id }) {
    await seller.post(`/imports/${id}/publish`).expect(200);
    await server.settle();
    const { body } = await seller.get(`/imports/${id}`).expect(200);
    expect(body.status).toBe('done');
    return body;
}
const load = async (seller, file) => publish(seller, await previewList(seller, file));
const correct = async (seller, { id }, changes) => (await seller.patch(`/imports/${id}`, changes).expect(200)).body;
const answer = (seller, preview, id, value) => correct(seller, preview, { answers: [{ id, answer: value }] });
const rowsOf = (seller, { id }, query = {}) => allItems(seller, `/imports/${id}/rows`, query);
const listingsOf = async (seller, query = {}) => (await allItems(seller, '/me/listings', query)).reverse();
const exported = async (seller) => (await seller.get('/me/listings/export').responseType('blob').expect(200)).body;

describe('a first list', () => {
    it('publishes nothing until asked, and then what the preview showed', async () => {
        const seller = await server.member();
        const { body: preview } = await sendList(seller, await workbook({ Hoja1: SMALL_LIST }), 'Catálogo.xlsx').expect(
            201,
        );
        expect(preview).toMatchObject({
            status: 'preview',
            fileName: 'Catálogo.xlsx',
            counts: { created: 3, skipped: 0 },
        });
        expect(await listingsOf(seller)).toEqual([]);
        expect((await seller.get('/imports')).body.items).toMatchObject([{ id: preview.id, status: 'preview' }]);

        const done = await publish(seller, preview);
        expect(done).toMatchObject({
            counts: { created: 3, updated: 0, unchanged: 0, skipped: 0 },
            progress: { done: 3, total: 3 },
        });
        const place = { kind: 'offer', status: 'active', condition: 'new', state: 'PUE', municipality: 'Tehuacán' };
        expect(await listingsOf(seller)).toMatchObject([
            {
                ...place,
                sku: '007',
                title: 'Mezclilla rígida 14 oz',
                subcategory: 'mezclilla',
                price: 85.5,
                unit: 'meter',
                quantityLeft: 300,
            },
            { ...place, sku: 'G-2', subcategory: 'gabardina', price: 1250.5, unit: 'roll', quantityLeft: 12 },
            { ...place, sku: 'H-3', category: 'trims', subcategory: 'hilos', unit: 'piece', pack: 'cone' },
        ]);
        const found = await server.guest.get('/listings', { q: 'gabardina', ownerId: seller.id });
        expect(found.body.items).toMatchObject([{ title: 'Gabardina stretch' }]);
    });

    it('names the cause of each row that it skips, and publishes the rest', async () => {
        const seller = await server.member();
        const bad = [
            ['A', 'Popelina lisa', '80-95', 'm', 1],
            ['B', 'Manta cruda', 40, 'yarda', 1],
            ['C', 'Cierre de latón', 4, 'pza', 2.5],
            ['007', 'Mezclilla ligera', 70, 'm', 1],
        ];
        const done = await load(seller, csv([...SMALL_LIST, ...bad]));
        expect(done.counts).toMatchObject({ created: 3, skipped: 4 });
        expect(done.problems.map(({ line, problem }) => [line, problem])).toEqual([
            [5, 'Precio “80-95”: Escribe una sola cantidad, no un rango.'],
            [6, 'Unidad “yarda”: No conocemos esta unidad.'],
            [7, 'Existencia: Debe ser un número entero.'],
            [8, 'Repite el código o el nombre del renglón 2.'],
        ]);
    });

    it('masks phones as a single post does, and still finds such rows unchanged', async () => {
        const seller = await server.member();
        const file = csv([
            ['Producto', 'Precio', 'Notas'],
            ['Mezclilla rígida', 80, 'Informes al 222 123 4567'],
        ]);
        await load(seller, file);
        const [own] = await listingsOf(seller);
        expect(own.description).toBe('Informes al 222 123 4567');
        expect((await server.guest.get(`/listings/${own.id}`)).body.description).not.toContain('4567');
        expect((await load(seller, file)).counts).toMatchObject({ unchanged: 1, updated: 0 });
    });

    it('does not bring back a listing that a moderator hid', async () => {
        const [seller, moderator] = [await server.member(), await server.member({ role: 'moderator' })];
        await load(seller, csv(SMALL_LIST));
        const [first] = await listingsOf(seller);
        await moderator.put(`/moderation/hidden/${first.id}`).expect(204);
        const underNewCode = [SMALL_LIST[0], ['NEW', first.title, 1, 'm', 1], ['OK', 'Popelina lisa', 30, 'm', 1]];
        expect((await load(seller, csv(SMALL_LIST))).counts).toMatchObject({ unchanged: 2, skipped: 1 });
        expect((await load(seller, csv(underNewCode))).counts).toMatchObject({ created: 1, skipped: 1 });
    });
});

describe('correcting a preview', () => {
    it('takes one answer for all the rows that raise a doubt', async () => {
        const seller = await server.member();
        const list = [
            ['Producto', 'Precio', 'Mayoreo'],
            ['Recta Juki DDL-8700', '12.500', '11.900'],
            ['Overlock Siruba 747', '15.000', null],
        ];
        let preview = await previewList(seller, csv(list, ';'));
        expect(preview).toMatchObject({
            counts: { skipped: 2 },
            questions: [{ id: 'decimalMark', rows: 2, answer: null }],
        });

        preview = await answer(seller, preview, 'decimalMark', ',');
        preview = await answer(seller, preview, 'condition', 'new');
        await publish(seller, await answer(seller, preview, 'wholesaleFrom:Mayoreo', '3'));
        expect(await listingsOf(seller)).toMatchObject([
            { price: 12500, condition: 'new', priceTiers: [{ from: 3, price: 11900 }] },
            { price: 15000, condition: 'new', priceTiers: [] },
        ]);
    });

    it('corrects a column, corrects a row, and leaves out a row or a sheet', async () => {
        const seller = await server.member();
        const file = await workbook({
            Telas: [
                ['Producto', 'Precio', 'Nuevo 2027'],
                ['Mezclilla rígida', 80, 88],
                ['Manta cruda', 30, 'ver'],
                ['Lona gruesa', 50, 55],
            ],
            Viejos: [
                ['Producto', 'Precio'],
                ['Popelina lisa', 20],
            ],
        });
        const preview = await correct(seller, await previewList(seller, file), {
            tables: [{ table: 1, included: false }],
            columns: [{ table: 0, column: 2, role: 'price' }],
        });
        expect(preview.tables[0].columns.map(({ role }) => role)).toEqual(['name', null, 'price']);
        const [, unread, unwanted] = await rowsOf(seller, preview);
        await correct(seller, preview, {
            rows: [
                { id: unread.id, price: 33, title: 'Manta cruda fina' },
                { id: unwanted.id, leftOut: true },
            ],
        });
        await publish(seller, preview);
        expect(await listingsOf(seller)).toMatchObject([{ price: 88 }, { title: 'Manta cruda fina', price: 33 }]);
        await seller.patch(`/imports/${preview.id}`, { rows: [{ id: 0, price: 1 }] }).expect(409);
    });

    it('keeps both of two corrections made at once', async () => {
        const seller = await server.member();
        const preview = await previewList(seller, csv(SMALL_LIST));
        await Promise.all([0, 1, 2].map((id) => correct(seller, preview, { rows: [{ id, price: id + 1 }] })));
        expect((await rowsOf(seller, preview)).map(({ price }) => price)).toEqual([1, 2, 3]);
    });

    it('combines rows that differ only in color, and keeps them so in the next list', async () => {
        const seller = await server.member();
        const list = (price) =>
            csv([
                ['Producto', 'Color', 'Precio', 'Existencia'],
                ['Gabardina', 'negro', price, 10],
                ['Gabardina', 'vino', price, 5],
                ['Popelina', 'rojo', 30, 1],
            ]);
        const preview = await previewList(seller, list(60));
        expect((await rowsOf(seller, preview)).map(({ title }) => title)).toEqual([
            'Gabardina negro',
            'Gabardina vino',
            'Popelina',
        ]);

        await publish(seller, await answer(seller, preview, 'mergeColors', 'merge'));
        expect((await load(seller, list(65))).counts).toMatchObject({ created: 0, updated: 1, unchanged: 1 });
        expect(await listingsOf(seller)).toMatchObject([
            { title: 'Gabardina', price: 65, quantityLeft: 15, attributes: { color: 'Negro, Vino' } },
            { title: 'Popelina' },
        ]);
    });

    it('places photos by code or name, and the rest by hand', async () => {
        const [seller, other] = [await server.member(), await server.member()];
        const names = ['007-2.jpg', '007.JPG', 'gabardina_stretch (1).png', 'IMG-20270105-WA0012.jpg'];
        const photos = [];
        for (const name of names) photos.push({ name, url: await seller.upload() });
        let preview = await correct(seller, await previewList(seller, csv(SMALL_LIST)), { photos });
        expect(preview.photos).toEqual({ placed: 3, unplaced: [photos[3]] });
        await seller
            .patch(`/imports/${preview.id}`, { photos: [{ name: 'H-3.jpg', url: await other.upload() }] })
            .expect(400);

        preview = await correct(seller, preview, { photos: [{ ...photos[3], row: 2 }] });
        await publish(seller, preview);
        const [second, first, third, fourth] = photos.map(({ url }) => url);
        expect((await listingsOf(seller)).map((listing) => listing.photos)).toEqual([
            [first, second],
            [third],
            [fourth],
        ]);
    });

    it('is discarded on request, and with its account', async () => {
        const seller = await server.member();
        const [first, second] = [
            await previewList(seller, csv(SMALL_LIST)),
            await previewList(seller, csv(SMALL_LIST)),
        ];
        await seller.delete(`/imports/${first.id}`).expect(204);
        await seller.post(`/imports/${first.id}/publish`).expect(404);
        await seller.delete('/me').expect(204);
        expect(
            await server.db.selectFrom('importRows').select('position').where('importId', '=', second.id).execute(),
        ).toEqual([]);
    });
});

describe('loading a list again', () => {
    it('updates by code, or else by title, shows what changes, and keeps what the list does not say', async () => {
        const seller = await server.member();
        const photo = await seller.upload();
        const byHand = await seller.publish({
            title: 'Popelina Lisa',
            subcategory: 'camiseria',
            description: 'Muy fresca',
            photos: [photo],
        });
        await load(seller, csv(SMALL_LIST));

        const preview = await previewList(
            seller,
            csv([
                ['Código', 'Producto', 'Precio'],
                ['007', 'Mezclilla pesada 14 oz', 90],
                ['g-2', 'Gabardina stretch', 1250.5],
                ['H-3', 'Hilo poliéster 40/2', null],
                ['P-4', 'POPELINA LISA', 33],
            ]),
        );
        expect((await rowsOf(seller, preview, { outcome: 'updated' })).map(({ changes }) => changes)).toEqual([
            ['Precio: $85.50 → $90', 'Nombre: Mezclilla rígida 14 oz → Mezclilla pesada 14 oz'],
            ['Precio: $80 → $33', 'Código: — → P-4'],
        ]);
        expect((await publish(seller, preview)).counts).toMatchObject({ created: 0, updated: 2, unchanged: 2 });
        expect(await listingsOf(seller)).toMatchObject([
            {
                id: byHand.id,
                title: 'Popelina Lisa',
                price: 33,
                description: 'Muy fresca',
                photos: [photo],
                quantityLeft: 50,
            },
            { title: 'Mezclilla pesada 14 oz', price: 90, quantityLeft: 300 },
            { unit: 'roll' },
            { price: 38, pack: 'cone' },
        ]);
    });

    it('finds each listing as rows of the same name come and go, and keeps its wholesale quantity', async () => {
        const seller = await server.member();
        const list = (...rows) =>
            csv([['Producto', 'Medida', 'Precio', 'Mayoreo'], ...rows.map((row) => ['Cierre de latón', ...row])]);
        await publish(
            seller,
            await answer(seller, await previewList(seller, list(['15 cm', 4, 3])), 'wholesaleFrom:Mayoreo', '100'),
        );
        expect((await load(seller, list(['20 cm', 6], ['15 cm', 5, 4.5]))).counts).toMatchObject({
            created: 1,
            updated: 1,
        });
        expect((await load(seller, list(['20 cm', 7]))).counts).toMatchObject({ created: 0, updated: 1 });
        expect(await listingsOf(seller)).toMatchObject([
            { title: 'Cierre de latón 15 cm', price: 5, priceTiers: [{ from: 100, price: 4.5 }], description: '' },
            { title: 'Cierre de latón 20 cm', price: 7 },
        ]);
    });

    it('pauses what is no longer listed only when told to, and what has run out', async () => {
        const seller = await server.member();
        await load(seller, csv(SMALL_LIST));
        const shorter = csv([SMALL_LIST[0], SMALL_LIST[1], ['G-2', 'Gabardina stretch', 1250.5, 'rollo', 0]]);
        const statuses = async () => (await listingsOf(seller)).map(({ status }) => status);

        expect((await load(seller, shorter)).questions).toMatchObject([{ id: 'missing', rows: 1, answer: 'keep' }]);
        expect(await statuses()).toEqual(['active', 'paused', 'active']);
        await publish(seller, await answer(seller, await previewList(seller, shorter), 'missing', 'pause'));
        expect(await statuses()).toEqual(['active', 'paused', 'paused']);
        await publish(seller, await answer(seller, await previewList(seller, csv(SMALL_LIST)), 'paused', 'resume'));
        expect(await statuses()).toEqual(['active', 'active', 'active']);
    });

    it('keeps sales accounted for, and asks before offering again what was sold', async () => {
        const seller = await server.member();
        await load(seller, csv(SMALL_LIST));
        const [denim, twill] = await listingsOf(seller);
        await seller.post(`/listings/${denim.id}/sales`, { quantity: 20 }).expect(201);
        await seller.post(`/listings/${twill.id}/sales`, { quantity: 12 }).expect(201);

        const preview = await previewList(seller, csv(SMALL_LIST));
        expect(preview.counts).toMatchObject({ updated: 1, skipped: 1, unchanged: 1 });
        await publish(seller, await answer(seller, preview, 'sold', 'repost'));
        expect(await listingsOf(seller)).toMatchObject([
            { quantityLeft: 300, quantityInitial: 320 },
            { id: twill.id, status: 'sold', sku: null },
            {},
            { sku: 'G-2', status: 'active', quantityLeft: 12 },
        ]);
    });
});

describe('publishing', () => {
    const products = PUBLISH_BATCH * 2 + 30;
    const withoutCodes = csv(fabricList(products).map((row) => row.slice(1)));
    const activeCount = async (seller) => (await seller.get('/me/listings/counts')).body.active;

    it('writes each row once when it is asked for twice, from two previews of one list', async () => {
        const seller = await server.member();
        const previews = [await previewList(seller, withoutCodes), await previewList(seller, withoutCodes)];
        const results = await Promise.all([...previews, ...previews].map((preview) => publish(seller, preview)));
        expect(await activeCount(seller)).toBe(products);
        expect(results[0].counts.created + results[1].counts.created).toBe(products);
    });

    it('goes on from where it stopped, however often a step runs', async () => {
        const seller = await server.member();
        const { id } = await previewList(seller, withoutCodes);
        // As a crash leaves it: started, with no worker on it.
        await server.db
            .updateTable('imports')
            .set({ status: 'publishing', startedAt: sql`now()` })
            .where('id', '=', id)
            .execute();
        await Promise.all([1, 2, 3, 4].map(() => runImportStep(server.context, { ownerId: seller.id })));
        await server.settle();
        expect((await seller.get(`/imports/${id}`)).body).toMatchObject({
            status: 'done',
            counts: { created: products },
        });
        expect(await activeCount(seller)).toBe(products);
    });

    it('sends a buyer one notice for the whole list', async () => {
        const [seller, buyer] = [await server.member(), await server.member()];
        await buyer.post('/saved-searches', { filters: { category: 'fabrics', ownerId: seller.id } }).expect(201);
        await load(seller, csv(fabricList(products)));
        expect((await buyer.get('/notifications')).body.items).toMatchObject([{ type: 'saved_search' }]);
        expect((await listingsOf(seller)).map(({ sku }) => sku)).toEqual(
            Array.from({ length: products }, (_, index) => codeOf(index)),
        );
    });
});

describe('the export', () => {
    const varied = [
        {
            title: '=SUMA(1;2) mezclilla',
            sku: '007',
            description: '<b>Dos</b> &amp;\n\n  líneas \\n',
            attributes: { width: 1.5, color: 'Azul, Negro', givesInvoice: true },
        },
        { title: 'Total de telas', price: null, quantity: null },
        { title: 'Total de telas', price: 0, quantity: 12.375 },
        {
            title: 'Botón perla',
            category: 'trims',
            subcategory: 'botones',
            unit: 'piece',
            pack: 'gross',
            plusVat: true,
            priceTiers: [
                { from: 10, price: 70 },
                { from: 50, price: 65.5 },
            ],
        },
        {
            title: 'Busco recta',
            kind: 'request',
            category: 'machinery',
            subcategory: 'recta',
            unit: 'piece',
            quantity: 2,
            condition: 'na',
            state: 'JAL',
            municipality: 'Zapotlanejo',
        },
        {
            title: 'Corte por capas',
            category: 'services',
            subcategory: 'corte',
            unit: 'service',
            quantity: null,
            condition: 'na',
            attributes: { leadTime: 3 },
        },
        {
            title: 'Manta _x000D_ cruda',
            sku: '_x0041_x0042_',
            description: 'a_x005F_b',
            priceTiers: [{ from: 9, price: 0 }],
        },
        { title: 'Mayoreo', description: 'Telas', price: null, quantity: null },
        { title: 'Lona gruesa', sku: 'S/N', description: '-', attributes: { color: 'N/A' } },
        { title: 'Pana gruesa', sku: 'feb-40' },
    ];
    async function sellerOfVaried() {
        const seller = await server.member();
        for (const fields of varied) await seller.publish(fields);
        return seller;
    }

    it.each(['es', 'en'])('loads back unchanged, in %s', async (language) => {
        const seller = await sellerOfVaried();
        await seller.patch(`/listings/${(await listingsOf(seller))[3].id}`, { status: 'paused' }).expect(200);
        const before = await listingsOf(seller);
        const { body } = await seller.get('/me/listings/export').set('Accept-Language', language).responseType('blob');
        expect(await load(seller, body)).toMatchObject({
            counts: { created: 0, updated: 0, unchanged: varied.length, skipped: 0 },
            questions: [],
        });
        expect(await listingsOf(seller)).toEqual(before);
    });

    it('keeps a title that begins with = as text, and makes the same listings in another account', async () => {
        const [seller, heir] = [await sellerOfVaried(), await server.member()];
        const file = await exported(seller);
        expect((await readWorkbook(file))[0].data[1].slice(0, 3)).toEqual(['007', '=SUMA(1;2) mezclilla', 80]);
        await load(heir, file);
        const substance = ({ id, ownerId, poster, createdAt, updatedAt, confirmedAt, ...fields }) => fields;
        expect((await listingsOf(heir)).map(substance)).toEqual((await listingsOf(seller)).map(substance));
    });
});

it('refuses a file past 10 MB, and a call with no file', async () => {
    const seller = await server.member();
    expect((await sendList(seller, Buffer.alloc(10 * 1024 * 1024 + 1, 'a')).expect(413)).body.error.code).toBe(
        'list_too_large',
    );
    expect((await sendList(seller, '').expect(400)).body.error.code).toBe('list_missing');
});
