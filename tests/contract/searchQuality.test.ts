import sampleCases from '../fixtures/search-cases.json';
import widerCases from '../fixtures/search-cases-wider.json';
import { useServer } from '../support/server';

const server = useServer();

describe.each([
    ['sample cases', sampleCases],
    ['wider cases', widerCases],
])('%s', (_name, { listings, queries }) => {
    const keys = new Map();
    let seller;

    beforeAll(async () => {
        seller = await server.member();
        for (const { key, ...fields } of listings) {
            const service = fields.category === 'services' && { condition: 'na', unit: 'service', quantity: null };
            const listing = await seller.publish({ state: 'TLA', municipality: 'Apizaco', ...service, ...fields });
            keys.set(listing.id, key);
        }
    });
    afterAll(() => server.db.deleteFrom('users').where('id', '=', seller.id).execute());

    test.each(queries)('$why: $q', async ({ q, find, never }) => {
        const { body } = await server.guest.get('/listings', { q, limit: 50 }).expect(200);
        const found = body.items.map(({ id }) => keys.get(id));
        expect(found).toEqual(expect.arrayContaining(find));
        expect(found.filter((key) => never.includes(key))).toEqual([]);
    });
});
