import { sql } from 'kysely';
import { cases } from '../fixtures/match-cases.json';
import { useServer } from '../support/server';

const server = useServer();
let seller;
let buyer;

beforeEach(async () => {
    await server.settle();
    await server.db.deleteFrom('users').execute();
    [seller, buyer] = [await server.member(), await server.member()];
});

const POPLIN = { subcategory: 'camiseria', title: 'Popelina lisa' };
const WANTED = { ...POPLIN, kind: 'request', title: 'Busco popelina' };

const matchesOf = async (listing, client = buyer) =>
    (await client.get(`/listings/${listing.id}/matches`, { limit: 50 }).expect(200)).body;
const titlesOf = async (listing, client = buyer) => (await matchesOf(listing, client)).items.map(({ title }) => title);
const save = (member, filters) => member.post('/saved-searches', { filters }).expect(201);
const edit = (listing, changes) => seller.patch(`/listings/${listing.id}`, changes).expect(200);

async function noticesOf(member): Promise<string[]> {
    await server.settle();
    return (await member.get('/notifications').expect(200)).body.items.map(({ text }) => text);
}

async function toldOf(listing): Promise<string[]> {
    await server.settle();
    const rows = await server.db
        .selectFrom('sentNotices')
        .select('userId')
        .where('listingId', '=', listing.id)
        .execute();
    return rows.map(({ userId }) => userId).sort();
}

function fieldsOf(line: string) {
    const [, category, subcategory, title, description] = /^(\w+)\/([\w-]+): ([^|]+?)(?: \| (.*))?$/.exec(line) ?? [];
    const terms = category === 'services' && { condition: 'na', unit: 'service', quantity: null };
    return { category, subcategory, title, description, ...terms };
}

describe('what fits', () => {
    test.each(cases)('$request', async ({ request, fits, never }) => {
        const offers = [];
        for (const line of [...fits, ...never]) offers.push(await seller.publish(fieldsOf(line)));
        const wanted = await buyer.publish({ ...fieldsOf(request), kind: 'request' });
        const fitting = fits.map((line) => fieldsOf(line).title).sort();

        expect((await titlesOf(wanted)).sort()).toEqual(fitting);
        const findingIt = [];
        for (const offer of offers) if ((await titlesOf(offer, seller)).length > 0) findingIt.push(offer.title);
        expect(findingIt.sort()).toEqual(fitting);
    });

    test('is another member’s, those of the same state first and then those that name the goods', async () => {
        await seller.publish({ ...POPLIN, title: 'Popelina de Jalisco', state: 'JAL' });
        await seller.publish(POPLIN);
        await seller.publish({ ...POPLIN, title: 'Tela para camisa' });
        await buyer.publish({ ...POPLIN, title: 'Popelina propia' });
        const request = await buyer.publish(WANTED);
        expect(await titlesOf(request)).toEqual(['Popelina lisa', 'Tela para camisa', 'Popelina de Jalisco']);
    });
});

describe('notices', () => {
    test('go both ways, and only the owner learns how many', async () => {
        await seller.publish(POPLIN);
        const request = await buyer.publish(WANTED);
        expect(await noticesOf(seller)).toEqual(['Alguien busca lo que vendes: “Busco popelina”']);
        expect((await matchesOf(request)).reach).toEqual({ told: 1, pending: false });
        expect((await matchesOf(request, seller)).reach).toBeUndefined();

        const later = await server.member();
        const offer = await later.publish({ subcategory: 'saldos', title: 'Saldo de popelina' });
        expect(await noticesOf(buyer)).toEqual(['Hay una oferta de lo que buscas: “Saldo de popelina”']);
        expect((await matchesOf(offer, later)).reach.told).toBe(1);

        await buyer.delete('/me').expect(204);
        expect((await matchesOf(offer, later)).reach.told).toBe(0);
    });

    test('are pending while their task waits', async () => {
        const request = await buyer.publish(WANTED);
        await server.settle();
        const payload = JSON.stringify({ listingIds: [request.id] });
        const runAt = sql<Date>`now() + interval '1 hour'`;
        await server.db.insertInto('tasks').values({ type: 'listings_changed', payload, runAt }).execute();
        expect((await matchesOf(request)).reach).toEqual({ told: 0, pending: true });
        await server.db.deleteFrom('tasks').execute();
    });

    test('are one for a listing that fits two requests and a saved search, however it is edited', async () => {
        await buyer.publish(WANTED);
        await buyer.publish({ ...WANTED, title: 'Compro popelina blanca' });
        await save(buyer, { q: 'popelina' });
        const offer = await seller.publish(POPLIN);
        await server.settle();
        for (const changes of [{ price: 70 }, { status: 'paused' }, { status: 'active' }]) await edit(offer, changes);
        expect(await noticesOf(buyer)).toEqual(['Hay una oferta de lo que buscas: “Popelina lisa”']);
    });

    test('do not come for an old listing that is edited, resumed or repriced with others', async () => {
        const offer = await seller.publish(POPLIN);
        await save(buyer, { q: 'popelina', priceMax: 90 });
        await buyer.publish(WANTED);
        const changes = [{ description: 'Rollos de 50 m' }, { price: 70 }, { status: 'paused' }, { status: 'active' }];
        for (const change of changes) await edit(offer, change);
        await seller.patch('/me/listings', { ids: [offer.id], pricePercent: -5 }).expect(200);
        expect(await noticesOf(buyer)).toEqual([]);
    });

    test.each([{ priceMax: 75 }, { q: 'popelina menos de $75' }])(
        'do not call an old listing new when a cut brings it within %j',
        async (filters) => {
            const offer = await seller.publish(POPLIN);
            await save(buyer, filters);
            await edit(offer, { price: 70 });
            expect(await noticesOf(buyer)).toEqual(['Ahora coincide con tu búsqueda guardada: “Popelina lisa”']);
        },
    );

    test('call a draft new on the day that it is published', async () => {
        const draft = await seller.publish({ ...POPLIN, status: 'draft' });
        await save(buyer, { q: 'popelina' });
        await edit(draft, { status: 'active' });
        expect(await noticesOf(buyer)).toEqual(['Nuevo en tu búsqueda guardada: “Popelina lisa”']);
    });

    test('never cross a block, or reach a suspended member or a filled request', async () => {
        const [suspended, served] = [await server.member(), await server.member()];
        for (const member of [buyer, suspended]) await member.publish(WANTED);
        await served.patch(`/listings/${(await served.publish(WANTED)).id}`, { status: 'sold' }).expect(200);
        await server.db.updateTable('users').set({ status: 'suspended' }).where('id', '=', suspended.id).execute();
        await buyer.post('/blocks', { userId: seller.id }).expect(201);
        const offer = await seller.publish(POPLIN);
        expect([await toldOf(offer), await titlesOf(offer, seller)]).toEqual([[], []]);
    });

    test('of a request reach at most 20 owners, those of its state first, however many offers one has', async () => {
        const near = [seller.id];
        for (let at = 0; at < 24; at++) {
            const owner = await server.member();
            await owner.publish({ state: at < 4 ? 'PUE' : 'JAL' });
            if (at < 4) near.push(owner.id);
        }
        for (let at = 0; at < 21; at++) await seller.publish();
        const request = await buyer.publish({ kind: 'request' });
        const told = await toldOf(request);
        expect(told).toHaveLength(20);
        expect(told).toEqual(expect.arrayContaining(near));

        await buyer.patch(`/listings/${request.id}`, { state: 'JAL' }).expect(200);
        expect(await toldOf(request)).toEqual(told);
    });
});

describe('the price range', () => {
    const rangeOf = async (listing, client = server.guest) =>
        (await client.get(`/listings/${listing.id}/price-range`).expect(200)).body.range;

    /** Each list of prices is one seller's. */
    async function market(prices: number[][], fields = {}) {
        const sellers = [];
        for (const asked of prices) {
            sellers.push(await server.member());
            for (const price of asked) await sellers.at(-1).publish({ ...POPLIN, price, ...fields });
        }
        return sellers;
    }

    test('needs five listings from three other sellers', async () => {
        const listing = await seller.publish(POPLIN);
        await seller.publish(POPLIN);
        await market([
            [40, 42, 44],
            [46, 48],
        ]);
        expect(await rangeOf(listing)).toBeNull();
        const [third] = await market([[50]]);
        expect(await rangeOf(listing)).toEqual({ low: 40, high: 50, listings: 6, sellers: 3 });

        await buyer.post('/blocks', { userId: third.id }).expect(201);
        expect(await rangeOf(listing, buyer)).toBeNull();
        await server.db.updateTable('users').set({ status: 'suspended' }).where('id', '=', third.id).execute();
        expect(await rangeOf(listing)).toBeNull();
    });

    test('leaves out other goods, units, packs and conditions, requests and outliers', async () => {
        const listing = await seller.publish({ ...POPLIN, unit: 'piece' });
        await market(
            [
                [40, 42],
                [44, 46],
                [48, 1, 4800],
            ],
            { unit: 'piece' },
        );
        const unlike = [
            { title: 'Oxford azul' },
            { unit: 'kilo' },
            { pack: 'dozen' },
            { condition: 'used' },
            { kind: 'request' },
        ];
        for (const fields of unlike) await market([[90]], { unit: 'piece', ...fields });
        expect(await rangeOf(listing)).toEqual({ low: 40, high: 48, listings: 5, sellers: 3 });
    });

    test('is given to a draft in its own VAT terms, without its writer’s listings', async () => {
        await market([[116, 116], [116]]);
        const [writer] = await market([[100, 100]], { plusVat: true });
        const draft = { ...POPLIN, category: 'fabrics', unit: 'meter', condition: 'new' };
        const ask = async (client, more = {}) =>
            (await client.get('/price-range', { ...draft, ...more }).expect(200)).body.range;
        expect(await ask(seller)).toMatchObject({ low: 116, high: 116 });
        expect(await ask(seller, { plusVat: true })).toMatchObject({ low: 100, high: 100 });
        expect([await ask(writer), await ask(seller, { subcategory: 'none' })]).toEqual([null, null]);
    });
});
