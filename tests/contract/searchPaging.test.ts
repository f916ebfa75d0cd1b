import { SORTS } from '@mercado-textil/domain';
import fc from 'fast-check';
import { useServer } from '../support/server';

const server = useServer();

// The word "lona" stands in a title, in the subcategory, after "para", in the description, or nowhere.
const WORDINGS = [
    { tier: 0, subcategory: 'forros', title: 'Lona cruda', description: '' },
    { tier: 1, subcategory: 'lona', title: 'Rollo crudo', description: '' },
    { tier: 2, subcategory: 'forros', title: 'Forro para lona', description: '' },
    { tier: 3, subcategory: 'forros', title: 'Forro crudo', description: 'Como lona' },
    { tier: 4, subcategory: 'forros', title: 'Forro crudo', description: '' },
];
const STATES = ['PUE', 'PUE', 'PUE', 'PUE', 'PUE', 'JAL', 'JAL', 'YUC'];
const NOW = Date.UTC(2026, 5, 1);

// Dense lately and ever sparser before, with many ties.
const listing = fc.record({
    wording: fc.constantFrom(...WORDINGS),
    state: fc.constantFrom(...STATES),
    featured: fc.boolean(),
    price: fc.constantFrom(null, 0, 0.5, 80, 80, 81.92, 100, 5000, 999_999_999),
    age: fc.noBias(fc.integer({ min: 0, max: 360 })).map((step) => Math.floor(2 ** (step / 10))),
});
let rows;

beforeAll(async () => {
    const { id: ownerId } = await server.member();
    const drawn = fc.sample(fc.noBias(listing), 1300);
    const saved = await server.db
        .insertInto('listings')
        .values(
            drawn.map(({ wording: { tier, ...wording }, age, ...fields }) => ({
                ...{ ownerId, kind: 'offer', category: 'fabrics', unit: 'meter', condition: 'new', status: 'active' },
                ...{ foldedTitle: '', photos: [], attributes: '{}', municipality: 'Centro', ...wording, ...fields },
                createdAt: new Date(NOW - age),
            })),
        )
        .returning('id')
        .execute();
    rows = drawn.map((row, at) => ({ ...row, id: saved[at].id, tier: row.wording.tier }));
});

function expectedIds({ q, sort, states, priceMin, priceMax }) {
    const keyOf = (row) => {
        const group = q && row.tier === 3 ? 1 : 0;
        if (sort === 'newest') return [group, row.featured ? 0 : 1, q ? row.tier : 0, row.age];
        return [group, row.price === null ? 1 : 0, sort === 'price_asc' ? row.price : -row.price, row.age];
    };
    return rows
        .filter((row) => (!q || row.tier < 4) && (!states || row.state === states))
        .filter((row) => priceMax === undefined || (row.price !== null && row.price <= priceMax))
        .filter((row) => priceMin === undefined || (row.price !== null && row.price >= priceMin))
        .map((row) => ({ id: row.id, key: keyOf(row) }))
        .sort(
            (one, other) =>
                one.key.map((part, at) => part - other.key[at]).find(Boolean) ?? (one.id < other.id ? -1 : 1),
        )
        .map(({ id }) => id);
}

test('paging gives each listing exactly once, in order, under every sort', async () => {
    const search = fc.record({
        q: fc.constantFrom(undefined, 'lona'),
        sort: fc.constantFrom(...SORTS.filter((sort) => sort !== 'nearest')),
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
            const filters = { ...others, ...prices };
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
        { numRuns: 40, endOnFailure: true },
    );
});
