import { useServer } from '../support/server';

const server = useServer();
let seller;
let buyer;

beforeEach(async () => {
    await server.settle();
    await server.db.deleteFrom('users').execute();
    [seller, buyer] = [await server.member(), await server.member()];
});

const MACHINE = { category: 'machinery', subcategory: 'recta', unit: 'piece' };
const get = async (path, query = {}, client = server.guest) => (await client.get(path, query).expect(200)).body;
const titles = async (query, client?) => (await get('/listings', query, client)).items.map((item) => item.title);

describe('distance', () => {
    const near = 'PUE:Tehuacán';
    const postIn = (state, municipality) => seller.publish({ state, municipality, title: `En ${municipality}` });

    beforeEach(async () => {
        await postIn('PUE', 'ajalpan');
        await postIn('VER', 'Orizaba');
        await postIn('PUE', 'Por ahí');
        await postIn('JAL', 'Guadalajara');
    });

    test('is on each card whose place is known, and sorts those first', async () => {
        const { items } = await get('/listings', { near, sort: 'nearest' });
        expect(items.map(({ municipality }) => municipality)).toEqual(['ajalpan', 'Orizaba', 'Guadalajara', 'Por ahí']);
        expect(items.map(({ distanceKm }) => distanceKm && Math.round(distanceKm / 10))).toEqual([2, 5, 67, undefined]);
        expect((await get('/listings')).items.filter((item) => 'distanceKm' in item)).toEqual([]);
    });

    test('is measured from a member’s own place unless they name another', async () => {
        expect(await titles({ radiusKm: 30 }, buyer)).toEqual(['En ajalpan']);
        expect(await titles({ radiusKm: 30, near: 'JAL:Zapopan' }, buyer)).toEqual(['En Guadalajara']);
        expect((await get('/search/counts', { radiusKm: 100 }, buyer)).total).toBe(2);
    });

    test.each([{ radiusKm: 30 }, { sort: 'nearest' }, { near: 'Tehuacán' }, { near: 'PUE:Por ahí', radiusKm: 5 }])(
        '%j is refused for want of a place',
        async (query) => {
            const { body } = await server.guest.get('/listings', query).expect(400);
            expect(body.error.fields).toHaveProperty('near');
        },
    );

    test.each([{ radiusKm: 30 }, { q: 'mezclilla a 30 km de Tehuacán' }])(
        'holds for the saved search %j',
        async (filters) => {
            await server.settle();
            await buyer.post('/saved-searches', { filters }).expect(201);
            const [close] = [await postIn('PUE', 'Ajalpan'), await postIn('VER', 'Orizaba')];
            await server.settle();
            expect((await get('/notifications', {}, buyer)).items).toMatchObject([{ listingId: close.id, count: 1 }]);
        },
    );
});

describe('fairness', () => {
    async function pages(query, betweenPages = async (_shown) => undefined) {
        const items = [];
        let cursor;
        do {
            const page = await get('/listings', { ...query, perSeller: 3, limit: 2, cursor });
            items.push(...page.items);
            cursor = page.nextCursor;
            await betweenPages(items);
        } while (cursor);
        return items;
    }

    beforeEach(async () => {
        await buyer.publish({ title: 'Del otro' });
        for (let nth = 6; nth > 0; nth--) await seller.publish({ title: `Número ${nth}` });
    });
    const FAIR_ORDER = ['Número 1', 'Número 2', 'Número 3', 'Del otro', 'Número 4', 'Número 5', 'Número 6'];

    test('a seller’s first three lead, and the third says how many follow', async () => {
        const items = await pages({ q: 'mezclilla' });
        expect(items.map(({ title }) => title)).toEqual(FAIR_ORDER);
        expect(items.flatMap(({ moreFromSeller }, at) => (moreFromSeller ? [[at, moreFromSeller]] : []))).toEqual([
            [2, 3],
        ]);
        expect(items.filter(({ heldBack }) => heldBack)).toEqual(items.slice(4));
    });

    test('posting between pages repeats and skips nothing', async () => {
        const items = await pages({}, async () => void (await seller.publish()));
        expect(items.map(({ title }) => title)).toEqual(FAIR_ORDER);
    });

    test('nor does withdrawing a listing that was shown', async () => {
        const items = await pages({}, async (shown) => {
            if (shown.length === 4) await seller.patch(`/listings/${shown[0].id}`, { status: 'paused' }).expect(200);
        });
        expect(items.map(({ title }) => title)).toEqual(FAIR_ORDER);
    });
});

describe('filters', () => {
    test('for brand and color read titles too', async () => {
        await seller.publish({ ...MACHINE, title: 'Recta Juki' });
        await seller.publish({ ...MACHINE, title: 'Recta tipo Juki', attributes: { brand: 'Jack' } });
        await seller.publish({ ...MACHINE, subcategory: 'refacciones', title: 'Garfio para Juki' });
        await seller.publish({ title: 'Mezclilla negra' });
        await seller.publish({ title: 'Mezclilla surtida', attributes: { color: 'Azul marino, Negro' } });
        await seller.publish({ title: 'Mezclilla cruda', description: 'Se puede teñir de negro' });

        expect(await titles({ brand: 'juki' })).toEqual(['Garfio para Juki', 'Recta Juki']);
        expect(await titles({ color: 'Negro' })).toEqual(['Mezclilla surtida', 'Mezclilla negra']);
    });

    test('for condition pass a request that takes either', async () => {
        await buyer.publish({ kind: 'request', title: 'Como sea', condition: 'na' });
        await buyer.publish({ kind: 'request', title: 'Solo nueva', condition: 'new' });
        expect(await titles({ kind: 'request', condition: 'new' })).toEqual(['Solo nueva', 'Como sea']);
        expect(await titles({ kind: 'request', condition: 'used' })).toEqual(['Como sea']);
    });
});

test('each refinement finds exactly as many as it says', async () => {
    await seller.publish({ ...MACHINE, title: 'Recta Juki', price: 7300 });
    await seller.publish({ ...MACHINE, title: 'Recta industrial', price: 9000, attributes: { brand: 'JUKI' } });
    await seller.publish({ ...MACHINE, title: 'Recta nueva', price: null, attributes: { brand: 'Zarvinta' } });
    await seller.publish({ title: 'Mezclilla azul', price: 87 });
    await seller.publish({ title: 'Mezclilla gruesa', price: 60, attributes: { color: 'Azul marino, negra' } });
    await seller.publish({ title: 'Mezclilla azul', state: 'JAL' });

    const { refinements } = await get('/search/counts', { states: 'PUE' });
    expect(refinements.map(({ filters, count }) => `${Object.values(filters).at(-1)} ${count}`)).toEqual([
        ...['recta 3', 'mezclilla 2', 'Juki 2', 'Zarvinta 1', 'Azul 2', 'Azul marino 1', 'Negro 1'],
        ...['60 1', '90 2', '7500 3'],
    ]);
    for (const { filters, count } of refinements)
        expect(await titles({ states: 'PUE', ...filters })).toHaveLength(count);
});

test('a business with something listed is suggested by name, but not across a block', async () => {
    const named = async (q, client?) => (await get('/search/suggestions', { q }, client)).businesses;
    await seller.patch('/me', { businessName: 'Telas Doña Xóchitl' }).expect(200);
    expect(await named('xochi')).toEqual([]);

    await seller.publish();
    expect(await named('Telas xochi', buyer)).toEqual([{ id: seller.id, businessName: 'Telas Doña Xóchitl' }]);
    await buyer.post('/blocks', { userId: seller.id });
    expect(await named('Telas xochi', buyer)).toEqual([]);
});
