import { SORTS, SUBCATEGORIES } from '@mercado-textil/domain';
import fc from 'fast-check';
import { encodeCursor } from '../../src/services/paging';
import { useServer } from '../support/server';

const server = useServer();
let seller;
let buyer;

beforeEach(async () => {
    await server.settle();
    await server.db.deleteFrom('users').execute();
    [seller, buyer] = [await server.member(), await server.member()];
});

const MACHINE = { category: 'machinery', subcategory: 'overlock', unit: 'piece', title: 'Siruba 747' };
const get = async (path, query = {}, client = server.guest) => (await client.get(path, query).expect(200)).body;
const titles = async (query, client?) => (await get('/listings', query, client)).items.map((item) => item.title);
const block = (blocker, blocked) =>
    server.db.insertInto('blocks').values({ blockerId: blocker.id, blockedId: blocked.id }).execute();
const setStatus = (listing, status) =>
    server.db.updateTable('listings').set({ status }).where('id', '=', listing.id).execute();

describe('order', () => {
    test('featured, then the best match, then the newest, and mentions apart', async () => {
        const mention = await seller.publish({ title: 'Mezclilla gruesa', description: 'Cosida en overlock' });
        await seller.patch(`/listings/${mention.id}`, { featured: true }).expect(200);
        await seller.publish({ ...MACHINE, title: 'Overlock vieja' });
        await seller.publish({ ...MACHINE, title: 'Overlock reciente' });
        const featured = await seller.publish({ ...MACHINE, title: 'Pegasus M700' });
        await seller.patch(`/listings/${featured.id}`, { featured: true }).expect(200);
        await seller.publish(MACHINE);
        await seller.publish({ category: 'trims', subcategory: 'hilos', title: 'Hilo para over' });

        const { items } = await get('/listings', { q: 'over' });
        expect(items.map((item) => [item.title, item.mentionOnly])).toEqual([
            ['Pegasus M700', undefined],
            ['Overlock reciente', undefined],
            ['Overlock vieja', undefined],
            ['Siruba 747', undefined],
            ['Hilo para over', undefined],
            ['Mezclilla gruesa', true],
        ]);
    });
});

describe('filters', () => {
    test('each one narrows, and "a convenir" needs an open price range', async () => {
        const verified = await server.member({ verified: 'verified' });
        const attributes = { brand: 'Juki', voltage: '220', givesInvoice: true };
        await seller.publish({ ...MACHINE, title: 'Nueva', state: 'JAL', price: 9000.5, attributes });
        await verified.publish({ ...MACHINE, title: 'Usada', condition: 'used', price: null });
        await seller.publish({
            attributes: { width: 1.5, color: 'Azul marino' },
            title: 'Telas',
            photos: [await seller.upload()],
        });

        const cases: [object, string[]][] = [
            [{ category: 'machinery', condition: 'used', states: 'PUE' }, ['Usada']],
            [{ subcategory: 'overlock', condition: 'any' }, ['Usada', 'Nueva']],
            [{ states: 'JAL,CMX' }, ['Nueva']],
            [{ priceMin: 0 }, ['Telas', 'Nueva']],
            [{ priceMin: 9000.5, priceMax: 9000.5 }, ['Nueva']],
            [{ priceMax: 9000.49 }, ['Telas']],
            [{ unit: 'meter' }, ['Telas']],
            [{ verified: true }, ['Usada']],
            [{ withPhotos: true }, ['Telas']],
            [{ ownerId: verified.id }, ['Usada']],
            [{ brand: 'yuki', voltage: '220', givesInvoice: true }, ['Nueva']],
            [{ brand: 'Jack' }, []],
            [{ color: 'azul', width: 1.5 }, ['Telas']],
            [{ width: 1.51 }, []],
            [{ kind: 'request' }, []],
            [{ sort: 'price_desc' }, ['Nueva', 'Telas', 'Usada']],
            [{ subcategory: "it's \\ odd" }, []],
        ];
        for (const [query, expected] of cases) {
            expect([query, await titles(query)]).toEqual([query, expected]);
            expect([query, (await get('/search/counts', query)).total]).toEqual([query, expected.length]);
        }
    });

    test('counts name the other kind and the filter whose removal helps most', async () => {
        await seller.publish({ state: 'JAL' });
        await seller.publish({ state: 'JAL' });
        await seller.publish({ price: 500 });
        await buyer.publish({ kind: 'request' });
        expect(await get('/search/counts', { q: 'denim', states: 'PUE', priceMax: 100 })).toEqual({
            total: 0,
            otherKind: 1,
            relax: { keys: ['states'], total: 2 },
            refinements: [],
        });
        expect((await get('/search/counts', { q: 'seda', states: 'PUE' })).relax).toBeNull();
    });

    test.each([
        [{ cursor: 'broken' }, 'cursor'],
        [
            { cursor: encodeCursor(['price_asc', [0, 1, 1, '00000000-0000-4000-8000-000000000000'], false, 1]) },
            'cursor',
        ],
        [{ priceMin: 5, priceMax: 1 }, 'priceMin'],
        [{ q: 'x'.repeat(201) }, 'q'],
    ])('%j is refused', async (query, field) => {
        const { body } = await server.guest.get('/listings', query).expect(400);
        expect(body.error.fields).toHaveProperty(field);
    });
});

describe('words', () => {
    test('a correction is reported, and a word of any listing is left alone', async () => {
        await seller.publish();
        expect((await get('/listings', { q: 'Mesclilla 14oz' })).correctedQuery).toBe('mezclilla 14oz');
        expect((await get('/listings', { q: 'mezcl' })).correctedQuery).toBeUndefined();
        expect((await get('/listings', { q: 'sirubo azul' })).correctedQuery).toBe('siruba azul');

        await seller.publish({ title: 'Mezclilla Sirubo azul' });
        const found = await get('/listings', { q: 'sirubo azul' });
        expect([found.items.length, found.correctedQuery]).toEqual([1, undefined]);
    });

    test('suggestions complete words and point to subcategories', async () => {
        const { queries, subcategories } = await get('/search/suggestions', { q: 'mescl' });
        expect(queries[0]).toBe('mezclilla');
        expect(subcategories[0]).toEqual({ category: 'fabrics', slug: 'mezclilla' });
        expect((await get('/search/suggestions', { q: 'gabardina az' })).queries).toContain('gabardina azul');
    });

    test('words of listings that one cannot see are neither suggested nor corrected to', async () => {
        const listing = await seller.publish({ title: 'Mezclilla Quetzalfina' });
        const traces = async (client) => [
            (await get('/search/suggestions', { q: 'quetz' }, client)).queries[0],
            (await get('/listings', { q: 'quetzalfna' }, client)).correctedQuery,
        ];
        expect(await traces(buyer)).toEqual(['quetzalfina', 'quetzalfina']);
        await block(seller, buyer);
        expect(await traces(buyer)).toEqual([undefined, undefined]);
        await setStatus(listing, 'paused');
        expect(await traces(server.guest)).toEqual([undefined, undefined]);
    });

    test('any text can be searched for, saved and posted', async () => {
        await seller.publish();
        const piece = fc.oneof(
            fc.string({ unit: 'grapheme', maxLength: 6 }),
            fc.constantFrom(
                ...'\' " \\ % & | ! : * ( ) <-> sin no de 14 oz 1/2 9,9.9 x ﷺ ½ İ mezcl a4 constructor o en puebla hasta mil $ 9-18 metros'.split(
                    ' ',
                ),
            ),
        );
        const texts = fc.tuple(fc.array(piece, { maxLength: 8 }), fc.constantFrom('', ' '));
        await fc.assert(
            fc.asyncProperty(texts, async ([pieces, gap]) => {
                const q = pieces.join(gap);
                await get('/listings', { q, color: pieces[0], subcategory: pieces[1] });
                await get('/search/counts', { q });
                await get('/search/suggestions', { q });
                const saved = await buyer.post('/saved-searches', { filters: { q } }).expect(201);
                await seller.publish({ description: q, municipality: `Villa ${pieces[0] ?? ''}` });
                await buyer.delete(`/saved-searches/${saved.body.id}`).expect(204);
            }),
            { numRuns: 80 },
        );
    });
});

describe('freshness', () => {
    const seen = async (client = buyer) => {
        const tree = await get('/categories', {}, client);
        return [
            (await titles({}, client)).length,
            (await titles({ q: 'denim' }, client)).length,
            (await get('/search/counts', { q: 'denim' }, client)).total,
            tree.items.find((item) => item.category === 'fabrics').count,
        ];
    };
    const [SHOWN, GONE] = [
        [1, 1, 1, 1],
        [0, 0, 0, 0],
    ];

    test('every change shows in the next reply', async () => {
        const listing = await seller.publish({ status: 'draft' });
        const change = (changes) => seller.patch(`/listings/${listing.id}`, changes).expect(200);
        expect(await seen()).toEqual(GONE);
        await change({ status: 'active' });
        expect(await seen()).toEqual(SHOWN);
        await setStatus(listing, 'sold');
        expect(await seen()).toEqual(GONE);
        await setStatus(listing, 'active');
        expect(await seen()).toEqual(SHOWN);
        await change({ subcategory: 'lona', title: 'Lona cruda' });
        expect(await seen()).toEqual([1, 0, 0, 1]);
        await change({ status: 'removed' });
        expect(await seen()).toEqual(GONE);
    });

    test('blocks hold both ways, and a suspension for everyone', async () => {
        await seller.publish();
        const other = await server.member();
        await Promise.all([block(buyer, seller), block(seller, other)]);
        expect([await seen(buyer), await seen(other), await seen(server.guest)]).toEqual([GONE, GONE, SHOWN]);
        await server.db.updateTable('users').set({ status: 'suspended' }).where('id', '=', seller.id).execute();
        expect([await seen(buyer), await seen(server.guest)]).toEqual([GONE, GONE]);
    });
});

test('the category tree has every subcategory, in the reader’s language', async () => {
    const { body } = await server.guest.get('/categories').set('Accept-Language', 'en').expect(200);
    const subcategories = body.items.flatMap((item) => item.subcategories);
    expect(subcategories.map(({ slug }) => slug)).toEqual(SUBCATEGORIES.map(({ slug }) => slug));
    expect(subcategories[0]).toMatchObject({ name: 'Lockstitch machines', unit: 'piece', condition: 'used' });
    expect(subcategories[0].attributes.map(({ key }) => key)).toContain('voltage');
});

test('similar listings are of the same shelf, and a favorite that is gone still has them', async () => {
    const listing = await seller.publish();
    await seller.publish({ title: 'Mezclilla rígida gris' });
    await seller.publish({ title: 'Mezclilla ligera' });
    await seller.publish(MACHINE);
    const path = `/listings/${listing.id}/similar`;
    expect((await get(path)).items.map((item) => item.title)).toEqual(['Mezclilla rígida gris', 'Mezclilla ligera']);

    await buyer.put(`/favorites/${listing.id}`).expect((reply) => expect(reply.ok).toBe(true));
    await seller.delete(`/listings/${listing.id}`);
    expect((await get(path, { limit: 1 }, buyer)).items).toHaveLength(1);
    await server.guest.get(path).expect(404);
});

test.each(SORTS)('posting between pages repeats and skips nothing under %s', async (sort) => {
    const before = [];
    for (const price of [80, 80, null, 5, 80, null]) before.push((await seller.publish({ price })).id);
    const ids = [];
    let cursor;
    do {
        const page = await get('/listings', { sort, near: 'PUE:Tehuacán', limit: 2, cursor });
        ids.push(...page.items.map(({ id }) => id));
        cursor = page.nextCursor;
        await buyer.publish();
    } while (cursor);
    expect(new Set(ids).size).toBe(ids.length);
    expect(ids).toEqual(expect.arrayContaining(before));
});
