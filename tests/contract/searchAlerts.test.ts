import { MAX_SAVED_SEARCHES } from '@mercado-textil/domain';
import { announceListing } from '../../src/services/matching/announcing.service';
import widerCases from '../fixtures/search-cases-wider.json';
import { useServer } from '../support/server';

const server = useServer();
let seller;
let buyer;

beforeEach(async () => {
    await server.settle();
    await server.db.deleteFrom('users').execute();
    [seller, buyer] = [await server.member(), await server.member()];
});

const save = async (member, filters) => (await member.post('/saved-searches', { filters }).expect(201)).body;
const block = (blocker, blocked) =>
    server.db.insertInto('blocks').values({ blockerId: blocker.id, blockedId: blocked.id }).execute();

async function toldOf(listing, type): Promise<string[]> {
    await server.settle();
    const rows = await server.db
        .selectFrom('sentNotices')
        .select('userId')
        .where('listingId', '=', listing.id)
        .where('type', '=', type)
        .execute();
    return rows.map(({ userId }) => userId).sort();
}

describe('saved searches', () => {
    test('are saved once, listed, and deleted only by their member', async () => {
        const filters = { kind: 'offer', q: 'mezclilla', states: ['JAL', 'PUE'], priceMax: 90 };
        const [search, twin] = await Promise.all([
            save(buyer, filters),
            save(buyer, { ...filters, states: 'PUE,JAL' }),
        ]);
        expect(twin.id).toBe(search.id);
        expect((await buyer.get('/saved-searches')).body.items).toEqual([{ ...search, filters }]);

        await seller.delete(`/saved-searches/${search.id}`).expect(404);
        await buyer.delete(`/saved-searches/${search.id}`).expect(204);
        expect(await toldOf(await seller.publish(), 'saved_search')).toEqual([]);
    });

    test('have a limit', async () => {
        for (let priceMax = 0; priceMax < MAX_SAVED_SEARCHES; priceMax++) await save(buyer, { priceMax });
        const { body } = await buyer.post('/saved-searches', { filters: { q: 'lona' } }).expect(409);
        expect(body.error.code).toBe('too_many_saved_searches');
    });

    test('notify once, never the poster and never across a block', async () => {
        const blocked = await server.member();
        await block(seller, blocked);
        for (const member of [buyer, seller, blocked]) await save(member, { q: 'denim' });
        await save(buyer, { category: 'fabrics' });

        const listing = await seller.publish();
        await seller.patch(`/listings/${listing.id}`, { price: 70 }).expect(200);
        await announceListing(server.context, { listingId: listing.id });
        expect(await toldOf(listing, 'saved_search')).toEqual([buyer.id]);
    });

    test('notify when an edit makes a listing match, but not of a draft', async () => {
        await save(buyer, { priceMax: 75 });
        const listing = await seller.publish();
        expect(await toldOf(listing, 'saved_search')).toEqual([]);
        await seller.patch(`/listings/${listing.id}`, { price: 75 }).expect(200);
        expect(await toldOf(listing, 'saved_search')).toEqual([buyer.id]);
        expect(await toldOf(await seller.publish({ price: 70, status: 'draft' }), 'saved_search')).toEqual([]);
    });

    test('notify exactly those whose search finds the listing', async () => {
        const searches = [
            ...widerCases.queries.map(({ q }) => ({ q })),
            ...[{}, { kind: 'request' }, { verified: true }, { states: 'PUE', color: 'negra' }, { width: 1.4 }],
        ];
        const members = [];
        for (const filters of searches) {
            const member = await server.member();
            await save(member, filters);
            members.push({ id: member.id, filters, found: new Set() });
        }
        const listings = [];
        for (const { key, ...fields } of widerCases.listings) {
            const service = fields.category === 'services' && { condition: 'na', unit: 'service', quantity: null };
            listings.push(await seller.publish({ ...service, ...fields }));
        }
        await server.settle();

        for (const { filters, found } of members) {
            let cursor;
            do {
                const { body } = await server.guest.get('/listings', { ...filters, limit: 50, cursor }).expect(200);
                for (const { id } of body.items) found.add(id);
                cursor = body.nextCursor;
            } while (cursor);
        }
        for (const listing of listings) {
            const told = await toldOf(listing, 'saved_search');
            const disagree = members.filter(({ id, found }) => told.includes(id) !== found.has(listing.id));
            expect([listing.title, disagree.map(({ filters }) => filters)]).toEqual([listing.title, []]);
        }
    });
});
