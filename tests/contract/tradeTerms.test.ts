import { marketDay } from '@mercado-textil/domain';
import { SAMPLE_OFFER } from '../support/samples';
import { useServer } from '../support/server';

const server = useServer();

const TIERS = [
    { from: 50, price: 75 },
    { from: 100, price: 68.5 },
];
const BUTTONS = { category: 'trims', subcategory: 'botones', title: 'Botón de pasta 18 L', unit: 'piece' } as const;
const inDays = (days: number) => marketDay(new Date(Date.now() + days * 86_400_000));

it('keeps every term on the listing and on its card', async () => {
    const seller = await server.member();
    const terms = { price: 89, priceTiers: TIERS, plusVat: true, pack: 'gross' as const, sku: '00417' };
    const color = 'Negro, Blanco, Azul marino, Rojo, Vino, Verde botella, Gris Oxford, Beige, Café, Rosa, Lila, Hueso';
    const { id } = await seller.publish({ ...BUTTONS, ...terms, attributes: { color } });

    expect((await server.guest.get(`/listings/${id}`)).body).toMatchObject({ ...terms, attributes: { color } });
    const found = await server.guest.get('/listings', { ownerId: seller.id, color: 'vino', priceMin: 89 });
    expect(found.body.items).toMatchObject([{ id, ...terms, neededBy: null }]);
    expect((await server.guest.get('/listings', { ownerId: seller.id, priceMax: 80 })).body.items).toEqual([]);
});

it('gives a listing that states no terms none', async () => {
    const none = { priceTiers: [], plusVat: false, pack: null, sku: null, neededBy: null };
    expect(await (await server.member()).publish()).toMatchObject(none);
});

it.each([
    ['priceTiers', { price: 75, priceTiers: TIERS }],
    ['priceTiers', { price: null, priceTiers: TIERS }],
    ['priceTiers', { priceTiers: [...TIERS].reverse() }],
    ['priceTiers', { priceTiers: [1, 2, 3, 4, 5].map((step) => ({ from: step * 10, price: 80 - step })) }],
    ['priceTiers', { kind: 'request', priceTiers: TIERS }],
    ['priceTiers', { unit: 'roll', priceTiers: [{ from: 2.5, price: 70 }] }],
    ['priceTiers.price', { priceTiers: [{ from: 5, price: 70.005 }] }],
    ['pack', { pack: 'dozen' }],
    ['pack', { unit: 'piece', pack: 'pair' }],
    ['sku', { sku: 'A'.repeat(61) }],
    ['neededBy', { neededBy: inDays(5) }],
    ['neededBy', { kind: 'request', neededBy: inDays(-2) }],
    ['neededBy', { kind: 'request', neededBy: '2099-02-30' }],
])('refuses a bad %s: %j', async (field, fields) => {
    const refused = await (await server.member()).post('/listings', { ...SAMPLE_OFFER, ...fields }).expect(400);
    expect(Object.keys(refused.body.error.fields)).toEqual([field]);
});

describe('a partial edit', () => {
    it('keeps the terms that it does not name, and refuses a price that its volume prices would not be under', async () => {
        const seller = await server.member();
        const path = `/listings/${(await seller.publish({ price: 89, priceTiers: TIERS, plusVat: true, sku: 'M14' })).id}`;
        const kept = await seller.patch(path, { price: 85 }).expect(200);
        expect(kept.body).toMatchObject({ price: 85, priceTiers: TIERS, plusVat: true, sku: 'M14' });

        for (const price of [75, null]) {
            expect((await seller.patch(path, { price }).expect(400)).body.error.fields).toHaveProperty('priceTiers');
        }
        const cleared = await seller.patch(path, { price: 60, priceTiers: null, sku: ' ' }).expect(200);
        expect(cleared.body).toMatchObject({ price: 60, priceTiers: [], sku: null });
    });

    it('drops a pack with its unit, and a needed-by day with its request', async () => {
        const member = await server.member();
        const neededBy = inDays(0);
        const request = await member.publish({ ...BUTTONS, kind: 'request', pack: 'dozen', neededBy });
        expect(request.neededBy).toBe(neededBy);
        const { body } = await member.patch(`/listings/${request.id}`, { kind: 'offer', unit: 'kilo' }).expect(200);
        expect(body).toMatchObject({ pack: null, neededBy: null });
    });
});

it('sells by the pack at the tier for the quantity, and then keeps the pack', async () => {
    const seller = await server.member();
    const { id } = await seller.publish({ ...BUTTONS, pack: 'gross', price: 89, priceTiers: TIERS, quantity: 200 });
    const sell = async (sale: object) => (await seller.post(`/listings/${id}/sales`, sale)).body;

    expect((await sell({ quantity: 49 })).sale).toMatchObject({ unitPrice: 89 });
    expect((await sell({ quantity: 50 })).sale).toMatchObject({ unitPrice: 75, total: 3750 });
    expect((await sell({ quantity: 100, unitPrice: 70 })).sale).toMatchObject({ unitPrice: 70 });
    expect((await sell({ quantity: 2 })).error.message).toContain('1 gruesa');
    await seller.patch(`/listings/${id}`, { pack: 'dozen' }).expect(409);
    await seller.patch(`/listings/${id}`, { pack: null }).expect(409);
    await seller.patch(`/listings/${id}`, { pack: 'gross', unit: 'piece' }).expect(200);
});

describe('a seller’s code', () => {
    it('is theirs once, in either case, until that listing is removed', async () => {
        const [seller, rival] = [await server.member(), await server.member()];
        const post = (sku: string) => seller.post('/listings', { ...SAMPLE_OFFER, sku });
        const twins = await Promise.all([post('mz-14'), post(' MZ-14 ')]);
        const [made, refused] = twins.sort((one, other) => one.status - other.status);
        expect([made.status, refused.status]).toEqual([201, 409]);
        expect(refused.body.error).toMatchObject({ code: 'sku_taken', fields: { sku: expect.any(String) } });
        await rival.publish({ sku: 'MZ-14' });

        const other = await seller.publish();
        await seller.patch(`/listings/${other.id}`, { sku: 'MZ-14' }).expect(409);
        await seller.delete(`/listings/${made.body.id}`).expect(200);
        await seller.patch(`/listings/${other.id}`, { sku: 'MZ-14' }).expect(200);
    });

    it('carries no phone number to others', async () => {
        const seller = await server.member({ whatsapp: '+522385002951', callPhone: '+522385002952' });
        const first = await seller.publish({ sku: '2385002951' });
        await seller.publish({ sku: '2385002952' });
        expect(first.sku).toBe('2385002951');
        expect((await server.guest.get('/listings', { ownerId: seller.id })).text).not.toContain('238500295');
    });
});

it('tells the terms on the shared page and in the WhatsApp text', async () => {
    const [seller, buyer] = [await server.member(), await server.member()];
    const attributes = { partNumber: 'B1837-012', fits: 'Juki <DDL-8700>', color: 'Negro, Rojo' };
    const terms = { price: 89, priceTiers: TIERS, plusVat: true, pack: 'gross' as const, sku: 'BT-18', attributes };
    const { id } = await seller.publish({ ...BUTTONS, ...terms });

    const { url } = (await buyer.post('/events', { listingId: id, type: 'contact_whatsapp' })).body;
    const message = new URL(url).searchParams.get('text');
    const page = (await server.guest.get(`/anuncio/${id}`)).text;
    for (const text of [
        '$89 por gruesa más IVA',
        'Mayoreo: $75 desde 50 gruesas; $68.50 desde 100 gruesas',
        'Colores: Negro, Rojo',
        'Número de parte: B1837-012',
        'Clave: BT-18',
    ]) {
        expect(message).toContain(text);
        expect(page).toContain(text);
    }
    expect(page).toContain('Compatible con: Juki &lt;DDL-8700&gt;');

    const request = await seller.publish({ kind: 'request', neededBy: '2099-03-01' });
    expect((await server.guest.get(`/anuncio/${request.id}`)).text).toContain('Para el 1 de marzo');
});

it('announces no price cut for a change of pack or VAT, and keeps a paused listing’s new terms private', async () => {
    const [seller, buyer] = [await server.member(), await server.member()];
    const { id } = await seller.publish({ ...BUTTONS, price: 116, pack: 'gross' });
    await buyer.put(`/favorites/${id}`);
    for (const changes of [{ price: 100, plusVat: true }, { price: 10, pack: 'dozen' }, { price: 9 }]) {
        await seller.patch(`/listings/${id}`, changes).expect(200);
        await server.settle();
    }
    const { items } = (await buyer.get('/notifications')).body;
    expect(items).toMatchObject([{ type: 'price_drop', text: expect.stringContaining('de $10 a $9 por docena') }]);

    await seller
        .patch(`/listings/${id}`, { status: 'paused', sku: 'X1', priceTiers: [{ from: 5, price: 8 }] })
        .expect(200);
    const saved = { price: 116, pack: 'gross', plusVat: false, sku: null, priceTiers: [] };
    expect((await buyer.get('/favorites')).body.items).toMatchObject([saved]);
});
