import { SORTS, api } from '@mercado-textil/domain';
import fc from 'fast-check';
import { sql } from 'kysely';
import { transact } from '../../src/context';
import { browse } from '../../src/services/search/browse.service';
import { readChanges, resetChanges, trimChanges } from '../../src/services/search/sync/changeLog';
import { followMarket } from '../../src/services/search/sync/follower';
import { eventually } from '../support/eventually';
import { useServer } from '../support/server';

const server = useServer();
const onPostgres = process.env.TEST_DATABASE_URL ? it : it.skip;

async function scene() {
    const [seller, buyer, moderator] = [
        await server.member(),
        await server.member(),
        await server.member({ role: 'moderator' }),
    ];
    const { id } = await seller.publish();
    const read = async (viewer = server.guest) => ({
        cards: (await viewer.get('/listings', { ownerId: seller.id }).expect(200)).body.items,
        total: (await viewer.get('/search/counts', { ownerId: seller.id }).expect(200)).body.total,
    });
    for (const viewer of [buyer, server.guest]) expect((await read(viewer)).total).toBe(1);
    return { seller, buyer, moderator, id, path: `/listings/${id}`, read };
}

const NOTHING = { cards: [], total: 0 };
const setUser = (id: string, columns) => server.db.updateTable('users').set(columns).where('id', '=', id).execute();

/** Another process on the same database, which catches up only when it is asked something. */
function otherProcess() {
    const follower = followMarket(server.context);
    return async (query) => {
        const view = { replica: await follower.current(), memberId: null, blockedSellers: [] };
        const reply = await browse(server.context, view, api.browse.query.parse(query));
        await follower.finish();
        return reply.parse();
    };
}

async function trimAll() {
    // A transaction under way in any database of the cluster holds trimming back, and a partial trim leaves a new row.
    await eventually(async () => {
        await sql`update search_changes set logged_at = now() - interval '1 day'`.execute(server.db);
        await trimChanges(server.context);
        expect((await sql`select subject from search_changes`.execute(server.db)).rows).toEqual([
            { subject: 'trimmed' },
        ]);
    }, 30_000);
}

it.each([
    ['nothing else happens', async () => undefined],
    ['the change is trimmed from the log', trimAll],
    ['the log is emptied, as by a restore', () => resetChanges(server.context)],
])('a process that was paused shows a change when %s', async (_name, meanwhile) => {
    const { seller, path } = await scene();
    const ask = otherProcess();
    expect((await ask({ ownerId: seller.id, priceMin: 80 })).items).toHaveLength(1);
    await seller.patch(path, { price: 1 }).expect(200);
    await meanwhile();
    expect((await ask({ ownerId: seller.id, priceMax: 1 })).items).toMatchObject([{ price: 1 }]);
});

it('does not load everything again for a trim of changes that it has read', async () => {
    await scene();
    await trimAll();
    const [checkpoint] = await readChanges(server.db);
    await (await server.member()).publish();
    expect((await readChanges(server.db, checkpoint))[1]).toMatchObject([{ subject: 'listing' }]);
});

it('starts from stored entries, and works out again those that are lost or of another vocabulary', async () => {
    const { seller, id } = await scene();
    const entry = server.db.updateTable('searchEntries').where('listingId', '=', id);
    const found = async (q) => (await otherProcess()({ ownerId: seller.id, q })).items.length;
    await server.db.deleteFrom('searchEntries').execute();
    expect(await found('denim')).toBe(1);

    await entry.set({ terms: sql`replace(terms, '0=mezclilla', '0=lona')` }).execute();
    expect([await found('denim'), await found('lona')]).toEqual([0, 1]);
    await entry.set({ stamp: 0 }).execute();
    expect([await found('denim'), await found('lona')]).toEqual([1, 0]);
});

it('hides a blocked seller from a member with many blocks', async () => {
    const { seller, buyer, read } = await scene();
    for (let made = 0; made < 55; made++) await buyer.post('/blocks', { userId: (await server.member()).id });
    expect((await read(buyer)).cards).toHaveLength(1);
    await seller.post('/blocks', { userId: buyer.id });
    expect(await read(buyer)).toEqual(NOTHING);
});

it('is never stale while others are reading', async () => {
    const { seller, path, read } = await scene();
    let reading = true;
    const readers = [1, 2, 3].map(async () => {
        while (reading) await read();
    });
    const prices = Array.from({ length: 15 }, (_, at) => 100 + at);
    const seen = [];
    for (const price of prices) {
        await seller.patch(path, { price }).expect(200);
        seen.push((await read()).cards[0].price);
    }
    reading = false;
    await Promise.all(readers);
    expect(seen).toEqual(prices);
});

it.each([
    ['paused', ({ seller, path }) => seller.patch(path, { status: 'paused' }).expect(200)],
    ['sold out', ({ seller, path }) => seller.post(`${path}/sales`, { quantity: 50 }).expect(201)],
    ['removed', ({ seller, path }) => seller.delete(path).expect(200)],
    ['hidden', ({ moderator, id }) => moderator.put(`/moderation/hidden/${id}`).expect(204)],
    ['of a suspended member', ({ moderator, seller }) => moderator.put(`/moderation/suspended/${seller.id}`)],
    ['of a deleted member', ({ seller }) => seller.delete('/me').expect(204)],
    ['deleted by another process', ({ id }) => server.db.deleteFrom('listings').where('id', '=', id).execute()],
])('a listing that is %s is gone from the next reply', async (_name, change) => {
    const given = await scene();
    await change(given);
    expect([await given.read(), await given.read(given.buyer)]).toEqual([NOTHING, NOTHING]);
});

it.each([
    [{ price: 70 }, ({ seller, path }) => seller.patch(path, { price: 70 }).expect(200)],
    [{ quantityLeft: 30 }, ({ seller, path }) => seller.post(`${path}/sales`, { quantity: 20 }).expect(201)],
    [{ verified: true }, ({ seller }) => setUser(seller.id, { verified: 'verified' })],
    [{ businessName: 'Telas Ana' }, ({ seller }) => seller.patch('/me', { businessName: 'Telas Ana' }).expect(200)],
    [{ title: 'Mezclilla nueva' }, ({ seller }) => seller.publish({ title: 'Mezclilla nueva' })],
])('the next reply shows %j', async (expected, change) => {
    const given = await scene();
    await change(given);
    expect((await given.read()).cards[0]).toMatchObject(expected);
});

it('follows blocks as they come and go, both ways', async () => {
    const { seller, buyer, read } = await scene();
    const other = await server.member();
    await other.post('/blocks', { userId: (await server.member()).id });
    for (const [blocker, blocked] of [
        [buyer, seller],
        [seller, buyer],
    ]) {
        await blocker.post('/blocks', { userId: blocked.id });
        const totals = [];
        for (const viewer of [buyer, other, server.guest, buyer]) totals.push((await read(viewer)).total);
        expect(totals).toEqual([0, 1, 1, 0]);
        await blocker.delete(`/blocks/${blocked.id}`).expect(204);
        expect((await read(buyer)).total).toBe(1);
    }
});

it('does not give a suggestion that only a blocked seller’s listing supplies', async () => {
    const { seller, buyer } = await scene();
    await seller.publish({ title: 'Mezclilla Quilmarosa' });
    await buyer.post('/blocks', { userId: seller.id });
    const suggested = [];
    for (const viewer of [server.guest, server.guest, buyer]) {
        suggested.push((await viewer.get('/search/suggestions', { q: 'quilmar' }).expect(200)).body.queries);
    }
    expect(suggested).toEqual([['quilmarosa'], ['quilmarosa'], []]);
});

it('refuses the token of a session that has ended since its last search', async () => {
    const { seller, buyer } = await scene();
    await server.db.deleteFrom('sessions').where('userId', '=', buyer.id).execute();
    await buyer.get('/listings', { ownerId: seller.id }).expect(401);
});

it('logs no views, favorites or contacts', async () => {
    const { buyer, id } = await scene();
    await server.settle();
    const [checkpoint] = await readChanges(server.db);
    for (const type of ['view', 'contact_whatsapp']) await buyer.post('/events', { listingId: id, type }).expect(200);
    expect((await buyer.put(`/favorites/${id}`)).ok).toBe(true);
    expect((await readChanges(server.db, checkpoint))[1]).toEqual([]);
});

// The embedded database has one connection, so its commits cannot overtake each other.
onPostgres('lets a poster overtake a slow commit, and then shows that commit too', async () => {
    const { seller, id, read } = await scene();
    await transact(server.context, async ({ db }) => {
        await db.updateTable('listings').set({ status: 'paused' }).where('id', '=', id).execute();
        await seller.publish();
        expect((await read()).total).toBe(2);
    });
    expect((await read()).total).toBe(1);
});

// "Zarvinta" is no known word, so how it and its typos are read depends on the listings of the moment.
const TEXTS = ['Lona cruda', 'Forro para lona', 'Forro Zarvinta', 'Lona Zarvintos 87', 'Forro liso'];
const SEARCHES = [
    ...[undefined, 'lona', 'forro', 'zarvinta', 'zarvnita', 'zarv'].flatMap((q) => SORTS.map((sort) => ({ q, sort }))),
    { priceMax: 50 },
    { verified: true },
].map((search) => ({ ...search, states: 'ZAC', near: 'PUE:Tehuacán', limit: 2 }));

it('gives the replies of a process that has just started, whatever has happened since its own start', async () => {
    const members = [await server.member(), await server.member(), await server.member()];
    const fields = fc.record({
        title: fc.constantFrom(...TEXTS),
        description: fc.constantFrom('', ...TEXTS),
        price: fc.constantFrom(null, 10, 40, 80, 5000),
        featured: fc.boolean(),
    });
    const listings = [];
    const edit = ({ owner, id }, body) => owner.patch(`/listings/${id}`, body);
    const moves = {
        post: async ({ owner, fields }) =>
            listings.push({ owner, ...(await owner.publish({ ...fields, subcategory: 'forros', state: 'ZAC' })) }),
        edit: ({ listing, fields }) => edit(listing, fields),
        reprice: ({ listing, fields }) => edit(listing, { price: fields.price }),
        pause: ({ listing }) => edit(listing, { status: 'paused' }),
        resume: ({ listing }) => edit(listing, { status: 'active' }),
        sell: ({ listing }) => listing.owner.post(`/listings/${listing.id}/sales`, { quantity: 25 }),
        verify: ({ owner, fields }) => setUser(owner.id, { verified: fields.featured ? 'verified' : 'none' }),
    };
    const steps = fc.sample(fc.noBias(fc.tuple(fc.constantFrom(...Object.keys(moves), 'post'), fc.nat(), fields)), 24);

    for (const [at, [move, pick, fields]] of steps.entries()) {
        const given = { owner: members[pick % 3], listing: listings[pick % listings.length], fields };
        await moves[at < 4 ? 'post' : move](given);
        const ask = otherProcess();
        for (const search of SEARCHES) {
            const { body } = await server.guest.get('/listings', search).expect(200);
            expect([move, search, body.items]).toEqual([move, search, (await ask(search)).items]);
        }
    }
});
