import { sql } from 'kysely';
import { transact } from '../../src/context';
import { editionReader } from '../../src/services/search/edition.service';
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
    // The second round files each viewer's reply under the current version.
    for (const viewer of [buyer, server.guest, buyer, server.guest]) expect((await read(viewer)).total).toBe(1);
    return { seller, buyer, moderator, id, path: `/listings/${id}`, read };
}

const NOTHING = { cards: [], total: 0 };
const setUser = (id: string, columns) => server.db.updateTable('users').set(columns).where('id', '=', id).execute();

it('reuses a reply while no change is marked, and lends a guest’s only to members without blocks', async () => {
    const [blocker, blocked] = [await server.member(), await server.member()];
    await blocker.post('/blocks', { userId: blocked.id });
    const { buyer, id, read } = await scene();
    await transact(server.context, async ({ db }) => {
        await sql`set local search.marked = 'yes'`.execute(db);
        await db.updateTable('listings').set({ price: 1 }).where('id', '=', id).execute();
    });
    const prices = [];
    for (const viewer of [server.guest, buyer, await server.member(), blocker, blocked]) {
        prices.push((await read(viewer)).cards[0].price);
    }
    expect(prices).toEqual([80, 80, 80, 1, 1]);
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
    const before = await editionReader(server.context)(null);
    for (const type of ['view', 'contact_whatsapp']) await buyer.post('/events', { listingId: id, type }).expect(200);
    expect((await buyer.put(`/favorites/${id}`)).ok).toBe(true);
    expect(await editionReader(server.context)(null)).toEqual(before);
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
