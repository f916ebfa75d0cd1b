import sampleCases from '../fixtures/search-intent.json';
import mixedCases from '../fixtures/search-intent-mixed.json';
import widerCases from '../fixtures/search-intent-wider.json';
import { useServer } from '../support/server';

const server = useServer();
const search = async (query) => (await server.guest.get('/listings', query).expect(200)).body;

describe.each([
    ['sample cases', sampleCases],
    ['wider cases', widerCases],
    ['mixed cases', mixedCases],
])('%s', (name, { listings, queries }) => {
    const keys = new Map();
    let seller;

    beforeAll(async () => {
        seller = await server.member();
        for (const { key, featured, ...fields } of listings) {
            const service = fields.category === 'services' && { condition: 'na', unit: 'service', quantity: null };
            const { id } = await seller.publish({ ...service, ...fields });
            if (featured) await seller.patch(`/listings/${id}`, { featured }).expect(200);
            keys.set(id, key);
        }
    });
    afterAll(() => server.db.deleteFrom('users').where('id', '=', seller.id).execute());

    test.each(queries)('$why: $q', async ({ q, first, find, never, understood }) => {
        const reply = await search({ q, limit: 10 });
        const found = reply.items.map(({ id }) => keys.get(id));
        expect(found.slice(0, first.length).sort()).toEqual([...first].sort());
        expect(found).toEqual(expect.arrayContaining(find));
        expect(found.filter((key) => never.includes(key))).toEqual([]);
        if (understood) expect(reply.understood ?? {}).toEqual(understood);
    });

    if (name !== 'sample cases') return;

    test('each card names its group, and featured listings lead within one', async () => {
        const groups = async (q) => (await search({ q })).items.map(({ id, group }) => `${group} ${keys.get(id)}`);
        expect(await groups('over 5 hilos')).toEqual([
            ...['main over2', 'main over1'],
            ...['parts blades', 'parts looper'],
            'services repair',
        ]);
        expect(await groups('mezclilla 14 oz')).toEqual([
            'main denim2',
            'main denim',
            'services jeans',
            'related heavy',
        ]);
    });

    test('each thing that was understood comes with the search that is left without it', async () => {
        const { understoodParts } = await search({ q: 'Over en Veracruz de menos de $12,000 sin mesa' });
        expect(understoodParts).toEqual([
            { text: 'de menos de $12,000', filters: { priceMax: 12_000 }, q: 'Over en Veracruz sin mesa' },
            { text: 'en Veracruz', filters: { states: ['VER'] }, q: 'Over de menos de $12,000 sin mesa' },
            { text: 'sin mesa', filters: { without: ['mesa'] }, q: 'Over en Veracruz de menos de $12,000' },
        ]);
    });

    test.each([
        [{ q: 'mezclilla rígida morada' }, { q: 'mezclilla rígida', dropped: ['morada'] }],
        [{ q: 'morada mezclilla menos de 80' }, { q: 'mezclilla menos de 80', dropped: ['morada'] }],
        [{ q: 'overlock menos de 10' }, { q: 'overlock', dropped: ['menos de 10'] }],
        [
            { q: 'overlock siruba', states: 'VER' },
            { q: 'overlock', dropped: ['siruba'] },
        ],
    ])('%j finds nothing, and offers words that find something', async (query, fallback) => {
        expect(await search(query)).toMatchObject({ items: [], fallback });
        expect((await search({ ...query, q: fallback.q })).items).not.toEqual([]);
    });

    test.each(['overlock', 'xilófono', 'xilófono morado'])('%s has no fallback', async (q) => {
        expect((await search({ q })).fallback).toBeUndefined();
    });
});
