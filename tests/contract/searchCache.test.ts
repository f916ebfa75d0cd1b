import { SORTS } from '@mercado-textil/domain';
import fc from 'fast-check';
import { sql } from 'kysely';
import { transact } from '../../src/context';
import { followChanges, trimChanges } from '../../src/services/search/freshness/changes.service';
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
    // The second round files each viewer's reply past the first reading of the changes.
    for (const viewer of [buyer, server.guest, buyer, server.guest]) expect((await read(viewer)).total).toBe(1);
    return { seller, buyer, moderator, id, path: `/listings/${id}`, read };
}

const NOTHING = { cards: [], total: 0 };
const noteCards = (db, count: number) =>
    sql`insert into search_changes (listing_id) select gen_random_uuid() from generate_series(1, ${count}::integer)`.execute(
        db,
    );
const setUser = (id: string, columns) => server.db.updateTable('users').set(columns).where('id', '=', id).execute();

/** Changes a price behind the cache's back, which shows whether a reply is reused. */
const setPriceUnnoted = (id: string, price: number) =>
    transact(server.context, async ({ db }) => {
        await sql`set local search.notes_left = '-1'`.execute(db);
        await db.updateTable('listings').set({ price }).where('id', '=', id).execute();
    });

it('reuses a guest’s reply for members too, with or without blocks elsewhere', async () => {
    const [blocker, blocked] = [await server.member(), await server.member()];
    await blocker.post('/blocks', { userId: blocked.id });
    const { buyer, id, read } = await scene();
    await setPriceUnnoted(id, 1);
    const prices = [];
    for (const viewer of [server.guest, buyer, await server.member(), blocker, blocked]) {
        prices.push((await read(viewer)).cards[0].price);
    }
    expect(prices).toEqual([80, 80, 80, 80, 80]);
});

it('keeps a reply through changes to other listings', async () => {
    const { buyer, id, read } = await scene();
    await setPriceUnnoted(id, 1);
    const other = await buyer.publish();
    await buyer.patch(`/listings/${other.id}`, { price: 5 }).expect(200);
    await buyer.delete(`/listings/${other.id}`).expect(200);
    expect((await read()).cards[0].price).toBe(80);
});

it.each([
    [
        'one transaction changes many listings',
        (db) => sql`select search_may_note() from generate_series(1, 101)`.execute(db),
    ],
    ['the process is far behind', (db) => noteCards(db, 1000)],
    ['old changes are trimmed', (db) => noteCards(db, 5001).then(() => trimChanges(server.context))],
])('reuses nothing once %s', async (_name, change) => {
    const { id, read } = await scene();
    await setPriceUnnoted(id, 1);
    await change(server.db);
    expect((await read()).cards[0].price).toBe(1);
    expect((await sql`select from search_changes`.execute(server.db)).rows.length).toBeLessThan(5000);
});

it('hides a blocked seller from a member with more blocks than a request carries', async () => {
    const { seller, buyer, read } = await scene();
    for (let made = 0; made < 55; made++) await buyer.post('/blocks', { userId: (await server.member()).id });
    expect((await read(buyer)).cards).toHaveLength(1);
    await seller.post('/blocks', { userId: buyer.id });
    expect(await read(buyer)).toEqual(NOTHING);
});

it('is never stale while other readers keep it full', async () => {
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
    [{ title: 'Mezclilla nueva' }, ({ seller }) => seller.publish({ title: 'Mezclilla nueva' })],
])('the next reply shows %j', async (expected, change) => {
    const given = await scene();
    await change(given);
    expect((await given.read()).cards[0]).toMatchObject(expected);
});

it('keeps the replies of members with blocks apart, both ways', async () => {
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

it('does not lend a suggestion that only a blocked seller’s listing supplies', async () => {
    const { seller, buyer } = await scene();
    await seller.publish({ title: 'Mezclilla Quilmarosa' });
    await buyer.post('/blocks', { userId: seller.id });
    const suggested = [];
    for (const viewer of [server.guest, server.guest, buyer]) {
        suggested.push((await viewer.get('/search/suggestions', { q: 'quilmar' }).expect(200)).body.queries);
    }
    expect(suggested).toEqual([['quilmarosa'], ['quilmarosa'], []]);
});

it('keeps languages and encodings apart', async () => {
    const ask = (language: string, encoding: string) =>
        server.guest.get('/categories').set({ 'Accept-Language': language, 'Accept-Encoding': encoding });
    const [first, again, plain, english] = [
        await ask('es', 'gzip'),
        await ask('es', 'gzip'),
        await ask('es', 'identity'),
        await ask('en', 'gzip'),
    ];
    expect([again, plain].map(({ headers }) => headers['content-encoding'])).toEqual(['gzip', undefined]);
    expect([again.body, plain.body]).toEqual([first.body, first.body]);
    expect(english.body).not.toEqual(first.body);
});

it('checks the token before it reuses a reply', async () => {
    const { seller, buyer } = await scene();
    await server.db.deleteFrom('sessions').where('userId', '=', buyer.id).execute();
    await buyer.get('/listings', { ownerId: seller.id }).expect(401);
});

it('is not emptied by views, favorites and contacts', async () => {
    const { buyer, id } = await scene();
    await server.settle();
    const changes = followChanges(server.db);
    await changes.catchUp();
    const before = changes.position();
    for (const type of ['view', 'contact_whatsapp']) await buyer.post('/events', { listingId: id, type }).expect(200);
    expect((await buyer.put(`/favorites/${id}`)).ok).toBe(true);
    await changes.catchUp();
    expect(changes.since(before)).toEqual([]);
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
    ...[undefined, 'lona', 'forro', 'zarvinta', 'zarvnita', 'zarv'].flatMap((q) =>
        SORTS.map((sort) => ['/listings', { q, sort, limit: 2, states: 'ZAC' }]),
    ),
    ['/listings', { states: 'ZAC', priceMax: 50, limit: 2 }],
    ['/listings', { states: 'ZAC', verified: true }],
    ...['lona', 'zarvnita'].map((q) => ['/search/counts', { q, states: 'ZAC', priceMax: 50 }]),
    ['/search/suggestions', { q: 'zarv' }],
    ['/categories', {}],
];

it('gives the reply that it would compute, whatever has happened since', async () => {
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
        block: ({ owner }) => members[0].post('/blocks', { userId: owner.id }),
        unblock: ({ owner }) => members[0].delete(`/blocks/${owner.id}`),
    };
    const steps = fc.sample(fc.noBias(fc.tuple(fc.constantFrom(...Object.keys(moves), 'post'), fc.nat(), fields)), 36);

    for (const [at, [move, pick, fields]] of steps.entries()) {
        const given = { owner: members[pick % 3], listing: listings[pick % listings.length], fields };
        await moves[at < 4 ? 'post' : move](given);
        const viewer = at % 2 ? members[0] : server.guest;
        await Promise.all(
            SEARCHES.map(async ([path, query]) => {
                const [kept, computed] = [await viewer.get(path, query), await viewer.get(path, { ...query, at })];
                expect([move, path, query, kept.status, kept.body]).toEqual([move, path, query, 200, computed.body]);
            }),
        );
    }
});
