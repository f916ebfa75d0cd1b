import { SORTS, distanceKm, locate } from '@mercado-textil/domain';
import fc from 'fast-check';
import { useServer } from '../support/server';

const server = useServer();

// The word "lona" names the thing, a part, a service or a use, or stands in the description, or nowhere.
const fabric = (subcategory, title, description = '') => ({ category: 'fabrics', subcategory, title, description });
const WORDINGS = [
    { group: 0, tier: 0, ...fabric('forros', 'Lona cruda') },
    { group: 0, tier: 1, ...fabric('lona', 'Rollo crudo') },
    { group: 1, tier: 2, ...fabric('agujas', 'Agujas para lona'), category: 'machinery' },
    { group: 2, tier: 0, ...fabric('corte', 'Servicio de corte de lona'), category: 'services' },
    { group: 3, tier: 2, ...fabric('forros', 'Forro para lona') },
    { group: 4, tier: 3, ...fabric('forros', 'Forro crudo', 'Como lona') },
    { group: null, tier: null, ...fabric('forros', 'Forro crudo') },
];
const PLACES = [
    'PUE:Tehuacán',
    'PUE:Tehuacán',
    'PUE:Ajalpan',
    'PUE:Puebla',
    'PUE:Por ahí',
    'JAL:Zapopan',
    'YUC:Mérida',
].map((place) => ({ state: place.slice(0, 3), municipality: place.slice(4) }));
const ORIGIN = locate('PUE', 'Tehuacán');
const SELLERS = 40;
const NOW = Date.UTC(2026, 5, 1);

// Dense lately and ever sparser before, with many ties.
const listing = fc.record({
    wording: fc.constantFrom(...WORDINGS),
    place: fc.constantFrom(...PLACES),
    // A few sellers have most of the listings.
    seller: fc.integer({ min: 0, max: 999 }).map((draw) => Math.floor(SELLERS * (draw / 1000) ** 6)),
    featured: fc.boolean(),
    price: fc.constantFrom(null, 0, 0.5, 80, 80, 81.92, 100, 5000, 999_999_999),
    age: fc.noBias(fc.integer({ min: 0, max: 360 })).map((step) => Math.floor(2 ** (step / 10))),
});
let rows;

beforeAll(async () => {
    const sellers = await Promise.all(Array.from({ length: SELLERS }, () => server.member()));
    rows = [];
    // The later batches reach the index out of the order of their dates.
    for (const count of [600, 200, 100]) {
        const drawn = fc.sample(fc.noBias(listing), count);
        const saved = await server.db
            .insertInto('listings')
            .values(
                drawn.map(({ wording: { group, tier, ...wording }, place, seller, age, ...fields }) => ({
                    ...{ ownerId: sellers[seller].id, kind: 'offer', unit: 'meter', condition: 'na', status: 'active' },
                    ...{ foldedTitle: '', photos: [], attributes: '{}', ...wording, ...place, ...fields },
                    createdAt: new Date(NOW - age),
                })),
            )
            .returning('id')
            .execute();
        rows.push(...drawn.map((row, at) => ({ ...row, ...row.wording, ...row.place, id: saved[at].id })));
        await server.guest.get('/listings').expect(200);
    }
    for (const row of rows) {
        const point = locate(row.state, row.municipality);
        row.km = point ? Math.round(distanceKm(ORIGIN, point)) : null;
    }
});

/** What a search should give, worked out by brute force. */
function expectedIds({ q, sort, states, category, priceMin, priceMax, radiusKm, perSeller = Infinity }) {
    const keyOf = (row) => {
        const group = q ? row.group : 0;
        if (sort === 'newest') return [group, row.featured ? 0 : 1, q ? row.tier : 0, row.age];
        const value = sort === 'nearest' ? row.km : row.price;
        return [group, value === null ? 1 : 0, sort === 'price_desc' ? -value : +value, row.age];
    };
    const ordered = rows
        .filter((row) => (!q || row.group !== null) && (!states || row.state === states))
        .filter((row) => !category || row.category === category)
        .filter((row) => radiusKm === undefined || (row.km !== null && row.km <= radiusKm))
        .filter((row) => priceMax === undefined || (row.price !== null && row.price <= priceMax))
        .filter((row) => priceMin === undefined || (row.price !== null && row.price >= priceMin))
        .map((row) => ({ ...row, key: keyOf(row) }))
        .sort(
            (one, other) =>
                one.key.map((part, at) => part - other.key[at]).find(Boolean) ?? (one.id < other.id ? -1 : 1),
        );
    const leads = (row) => ordered.filter(({ seller }) => seller === row.seller).indexOf(row) < perSeller;
    return [...ordered.filter(leads), ...ordered.filter((row) => !leads(row))].map(({ id }) => id);
}

test('paging gives each listing exactly once, in order, under every sort', async () => {
    const search = fc.record({
        q: fc.constantFrom(undefined, 'lona'),
        sort: fc.constantFrom(...SORTS),
        radiusKm: fc.constantFrom(undefined, undefined, 0, 200),
        perSeller: fc.constantFrom(undefined, 1, 3),
        states: fc.constantFrom(undefined, 'JAL', 'YUC'),
        category: fc.constantFrom(undefined, 'fabrics'),
        prices: fc.constantFrom(
            {},
            {},
            { priceMax: 0 },
            { priceMax: 81.91 },
            { priceMin: 80 },
            { priceMin: 0.5, priceMax: 80 },
        ),
    });
    await fc.assert(
        fc.asyncProperty(fc.noBias(search), fc.integer({ min: 17, max: 50 }), async ({ prices, ...others }, limit) => {
            const filters = { ...others, ...prices, near: 'PUE:Tehuacán' };
            const ids = [];
            let cursor;
            do {
                const { body } = await server.guest.get('/listings', { ...filters, limit, cursor }).expect(200);
                ids.push(...body.items.map(({ id }) => id));
                cursor = body.nextCursor;
            } while (cursor);

            expect(ids).toEqual(expectedIds(filters));
            const { body } = await server.guest.get('/search/counts', filters).expect(200);
            expect(body.total).toBe(ids.length);
        }),
        { numRuns: 80, endOnFailure: true },
    );
});
