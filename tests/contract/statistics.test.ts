import { sql } from 'kysely';
import { addEvents, dayAgo } from '../support/events';
import { useServer } from '../support/server';

const server = useServer();
const MACHINE = { category: 'machinery', subcategory: 'overlock', title: 'Overlock de 5 hilos', unit: 'piece' };

it('is empty for a new member, and closed to guests', async () => {
    const { body } = await (await server.member()).get('/stats').expect(200);
    expect(body).toEqual({
        days: 30,
        totals: { views: 0, contacts: 0, soldValue: 0 },
        byState: [],
        byCategory: [],
        listings: { items: [], nextCursor: null },
    });
    await server.guest.get('/stats').expect(401);
});

it.each([{ days: 8 }, { days: 'abc' }, { days: -7 }, { cursor: 'broken' }])('refuses %j', async (query) => {
    const { body } = await (await server.member()).get('/stats', query).expect(400);
    expect(Object.keys(body.error.fields)).toEqual(Object.keys(query));
});

it('adds up by state, category and listing, leaving out favorites and other sellers', async () => {
    const seller = await server.member();
    const [denim, idle, machine] = [await seller.publish(), await seller.publish(), await seller.publish(MACHINE)];
    await seller.publish({ status: 'draft' });
    await addEvents(server.db, await (await server.member()).publish(), { state: 'YUC' });
    await addEvents(server.db, denim, { state: 'JAL', count: 4 }, { count: 2 }, { type: 'favorite', state: 'SON' });
    await addEvents(server.db, denim, { type: 'contact_whatsapp', state: 'JAL', count: 3 });
    await addEvents(server.db, machine, { state: 'CMX' }, { type: 'contact_call', state: 'CMX', count: 2 });
    await seller.post(`/listings/${machine.id}/sales`, { quantity: 1, unitPrice: 0.1 }).expect(201);
    await seller.post(`/listings/${denim.id}/sales`, { quantity: 1, unitPrice: 0.2 }).expect(201);
    await seller.delete(`/listings/${machine.id}`).expect(200);

    const { body } = await seller.get('/stats', { days: 7 }).expect(200);
    expect(body.totals).toEqual({ views: 7, contacts: 5, soldValue: 0.3 });
    expect(body.byState).toEqual([
        { state: 'JAL', views: 4, contacts: 3 },
        { state: 'CMX', views: 1, contacts: 2 },
        { state: 'unknown', views: 2, contacts: 0 },
    ]);
    expect(body.byCategory).toMatchObject([
        { category: 'machinery', listings: 1, contactsPerListing: 2 },
        { category: 'fabrics', listings: 2, contactsPerListing: 1.5 },
    ]);
    expect(body.listings.items).toMatchObject([
        { id: denim.id, views: 6, contacts: 3, soldValue: 0.2 },
        { id: machine.id, status: 'removed' },
        { id: idle.id, views: 0 },
    ]);
});

it.each([
    [7, 2],
    [30, 4],
    [90, 6],
])('counts %d days ending today, and shows empty days as zero', async (days, views) => {
    const seller = await server.member();
    const listing = await seller.publish();
    await addEvents(server.db, listing, ...[0, 6, 7, 29, 30, 89, 90].map((daysAgo) => ({ daysAgo })));
    await seller.post(`/listings/${listing.id}/sales`, { quantity: 1 }).expect(201);

    const totals = { views, contacts: 0, soldValue: 80 };
    expect((await seller.get('/stats', { days })).body).toMatchObject({ totals, byState: [{ views }] });
    const { body } = await seller.get(`/listings/${listing.id}/stats`, { days }).expect(200);
    expect(body.totals).toEqual(totals);
    expect(body.daily).toHaveLength(days);
    expect(body.daily[0]).toMatchObject({ day: dayAgo(days - 1), views: 1 });
    expect(body.daily.slice(-2)).toEqual([
        { day: dayAgo(1), views: 0, contacts: 0, soldValue: 0 },
        { day: dayAgo(0), views: 1, contacts: 0, soldValue: 80 },
    ]);
    await (await server.member()).get(`/listings/${listing.id}/stats`).expect(403);
});

it('pages through each listing once, ties included', async () => {
    const seller = await server.member();
    for (const count of [1, 2, 2, 2, 2, 3, 3]) await addEvents(server.db, await seller.publish(), { count });
    const all = (await seller.get('/stats')).body.listings.items;
    expect(all).toHaveLength(7);

    for (const limit of [1, 2, 3, 7]) {
        const seen = [];
        let cursor;
        do {
            const { listings } = (await seller.get('/stats', { limit, cursor }).expect(200)).body;
            seen.push(...listings.items);
            cursor = listings.nextCursor as string | null;
        } while (cursor);
        expect(seen).toEqual(all);
    }
});

it('stays exact when views, contacts and sales arrive at once, and after a buyer’s account is deleted', async () => {
    const seller = await server.member();
    const listings = [await seller.publish(), await seller.publish(), await seller.publish()];
    const buyers = await Promise.all(Array.from({ length: 8 }, () => server.member({ state: 'JAL' })));
    const calls = buyers.flatMap((buyer) =>
        listings.flatMap(({ id }) => [
            buyer.post('/events', { listingId: id, type: 'view' }),
            buyer.post('/events', { listingId: id, type: 'view' }),
            buyer.post('/events', { listingId: id, type: 'contact_whatsapp' }),
            seller.post(`/listings/${id}/sales`, { quantity: 1 }),
        ]),
    );
    expect((await Promise.all(calls)).flatMap((reply) => (reply.ok ? [] : reply.text))).toEqual([]);
    const gone = buyers.slice(0, 2).map(({ id }) => id);
    await server.db.deleteFrom('users').where('id', 'in', gone).execute();

    const { body } = await seller.get('/stats');
    expect(body.totals).toEqual({ views: 24, contacts: 24, soldValue: 1920 });
    expect(body.byState).toEqual([{ state: 'JAL', views: 24, contacts: 24 }]);
});

it('reads a listing’s figures and sales without locking it', async () => {
    const owner = await server.member();
    const { id } = await owner.publish();
    // A row lock leaves its transaction's number in xmax.
    const lastLocker = () =>
        server.db
            .selectFrom('listings')
            .select(sql`xmax::text`.as('by'))
            .where('id', '=', id)
            .execute();
    await server.settle();
    const before = await lastLocker();
    for (const part of ['stats', 'sales']) await owner.get(`/listings/${id}/${part}`).expect(200);
    expect(await lastLocker()).toEqual(before);
});
