import { useServer } from '../support/server';

const server = useServer();
let seller;
let buyer;

beforeEach(async () => {
    await server.settle();
    await server.db.deleteFrom('users').execute();
    [seller, buyer] = [await server.member({ businessName: 'Textiles Aurora' }), await server.member()];
});

async function saved(fields = {}, note?: string) {
    const listing = await seller.publish(fields);
    await buyer.put(`/favorites/${listing.id}`, { note }).expect(200);
    return listing;
}

async function edit(listing, changes) {
    await seller.patch(`/listings/${listing.id}`, changes).expect(200);
    await server.settle();
}

async function noticesOf(member = buyer) {
    await server.settle();
    return (await member.get('/notifications').expect(200)).body.items;
}
const texts = async (member = buyer) => (await noticesOf(member)).map(({ text }) => text);

it('gives the chosen favorites with their notes, and no listing that was not saved', async () => {
    const [chosen, unsaved] = [await saved({}, 'Pedir muestra'), await seller.publish()];
    await saved();
    const { body } = await buyer.get('/favorites', { ids: `${chosen.id},${unsaved.id}` }).expect(200);
    expect(body.items).toMatchObject([{ id: chosen.id, note: 'Pedir muestra' }]);
});

describe('search', () => {
    const found = async (q: string) =>
        (await buyer.get('/favorites', { q }).expect(200)).body.items.map(({ title }) => title).sort();

    test('reads text as the main search does, in sold listings too, and finds only favorites', async () => {
        const [DENIM, STRETCH, OVERLOCK] = ['Mezclilla rígida 14 oz', 'Mezclilla con licra', 'Overlock Siruba 747'];
        await edit(await saved(), { status: 'sold' });
        await saved(
            { title: STRETCH, price: 120, state: 'JAL', municipality: 'Zapopan' },
            'Me la deja en $95 en Puebla',
        );
        await saved({ title: OVERLOCK, category: 'machinery', subcategory: 'overlock', unit: 'piece', price: 9000 });
        await seller.publish({ title: 'Mezclilla sin guardar' });

        const answers = {
            denim: [STRETCH, DENIM],
            mesclilla: [STRETCH, DENIM],
            mezc: [STRETCH, DENIM],
            '14 onzas': [DENIM],
            remalladora: [OVERLOCK],
            'mezclilla sin licra': [DENIM],
            'mezclilla menos de 100': [DENIM],
            'mezclilla en Jalisco': [STRETCH],
            'over o licra': [STRETCH, OVERLOCK],
            'denim deja': [STRETCH],
            'deja puebla': [STRETCH],
            'over aurora': [OVERLOCK],
            popelina: [],
        };
        for (const [q, titles] of Object.entries(answers)) expect([q, await found(q)]).toEqual([q, titles]);
    });

    test('knows a paused listing as it was saved, and nothing across a block', async () => {
        await edit(await saved(), { status: 'paused', title: 'Gabardina secreta', description: 'Tornasol' });
        expect([await found('gabardina'), await found('tornasol')]).toEqual([[], []]);
        expect(await found('denim')).toEqual(['Mezclilla rígida 14 oz']);
        await seller.post('/blocks', { userId: buyer.id }).expect(201);
        expect(await found('denim')).toEqual([]);
    });
});

describe('a favorite that sells', () => {
    test('is told once, and leads to the same goods wherever they are filed', async () => {
        const listing = await saved();
        await (await server.member()).publish({ subcategory: 'saldos', title: 'Saldo de mezclilla' });
        await seller.post(`/listings/${listing.id}/sales`, { quantity: 20 }).expect(201);
        expect(await texts()).toEqual([]);
        await seller.post(`/listings/${listing.id}/sales`, { quantity: 30 }).expect(201);

        expect(await noticesOf()).toMatchObject([
            {
                type: 'favorite_sold',
                listingId: listing.id,
                text: 'Se vendió “Mezclilla rígida 14 oz”. Mira otros parecidos',
            },
        ]);
        const similar = await buyer.get(`/listings/${listing.id}/similar`).expect(200);
        expect(similar.body.items).toMatchObject([{ title: 'Saldo de mezclilla' }]);
    });

    test('is no longer told when the sale is undone, and is told again of the next', async () => {
        const listing = await saved();
        const sellAll = async () => (await seller.post(`/listings/${listing.id}/sales`, { quantity: 50 })).body.sale;
        const sale = await sellAll();
        expect(await texts()).toHaveLength(1);
        await seller.delete(`/sales/${sale.id}`).expect(200);
        expect(await texts()).toEqual([]);
        await sellAll();
        expect(await texts()).toEqual(['Se vendió “Mezclilla rígida 14 oz”']);
    });

    test('is worded for a request, and is not told across a block', async () => {
        const request = await saved({ kind: 'request', title: 'Busco mezclilla' });
        const blocked = await server.member();
        await blocked.put(`/favorites/${request.id}`).expect(200);
        await seller.post('/blocks', { userId: blocked.id }).expect(201);
        await edit(request, { price: 60 });
        await edit(request, { status: 'sold' });
        await seller.delete(`/blocks/${blocked.id}`).expect(204);
        expect([await texts(), await texts(blocked)]).toEqual([
            ['Ya lo consiguió quien publicó “Busco mezclilla”'],
            [],
        ]);
    });
});

describe('price cuts', () => {
    test('are told again at a price that was told before', async () => {
        const listing = await saved({ plusVat: true });
        await edit(listing, { price: 70 });
        await buyer.post('/notifications/read', {}).expect(200);
        await edit(listing, { price: 90 });
        await edit(listing, { price: 70 });
        expect(await noticesOf()).toMatchObject([
            { read: false, text: '“Mezclilla rígida 14 oz” bajó de $90 a $70 por metro más IVA' },
        ]);
    });

    test('of many listings share one row, and so do their sales', async () => {
        const ids = [];
        for (let at = 0; at < 12; at++) ids.push((await saved()).id);
        await seller.patch('/me/listings', { ids, pricePercent: -10 }).expect(200);
        await server.settle();
        await seller.patch('/me/listings', { ids, status: 'sold' }).expect(200);
        expect(await noticesOf()).toMatchObject([
            { type: 'favorite_sold', count: 12, manyListings: true },
            { type: 'price_drop', count: 12, manyListings: true },
        ]);
    });
});
