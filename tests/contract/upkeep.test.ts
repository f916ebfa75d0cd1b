import { createSecretKey, randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { JOBS } from '../../src/jobs';
import { dropSpentRows } from '../../src/jobs/retention';
import { startScheduler } from '../../src/jobs/scheduler';
import { SAMPLE_OFFER } from '../support/samples';
import { useServer } from '../support/server';
import { notificationsOf, reportListing } from '../support/trust';

const server = useServer();

it('drops old rows that nothing reads, and keeps those that something still does', async () => {
    const [seller, buyer, moderator] = [
        await server.member(),
        await server.member(),
        await server.member({ role: 'moderator' }),
    ];
    await buyer.post('/saved-searches', { filters: { q: 'mezclilla' } }).expect(201);
    const [active, sold] = [await seller.publish(), await seller.publish()];
    await server.settle();
    await seller.patch(`/listings/${sold.id}`, { status: 'sold' }).expect(200);
    await reportListing(buyer, active, { note: 'Sigue abierto' }).expect(201);
    const closed = (await reportListing(await server.member(), sold, { note: 'Ya se revisó' })).body;
    await moderator.post(`/moderation/reports/${closed.id}/dismiss`).expect(204);
    async function useTheApp() {
        await buyer.post('/events', { listingId: active.id, type: 'contact_whatsapp' }).expect(200);
        return (await seller.post('/ai-summary').expect(201)).body;
    }

    await useTheApp();
    for (const table of ['notifications', 'reports', 'ai_summaries']) {
        await sql`update ${sql.id(table)} set created_at = created_at - interval '181 days'`.execute(server.db);
    }
    await sql`update state_stats set day = day - 90`.execute(server.db);
    const summary = await useTheApp();
    await seller.delete(`/listings/${sold.id}`).expect(200);
    await dropSpentRows(server.context);

    const column = async (table, name) =>
        (await server.db.selectFrom(table).select(name).execute()).map((row) => row[name]);
    expect(await notificationsOf(seller)).toMatchObject([{ type: 'contact' }]);
    expect(await notificationsOf(buyer)).toEqual([]);
    expect(await column('sentNotices', 'listingId')).toEqual([active.id]);
    expect((await column('reports', 'note')).sort()).toEqual(['', 'Sigue abierto']);
    expect(await column('stateStats', 'contacts')).toEqual([1]);
    expect(await column('aiSummaries', 'id')).toEqual([summary.id]);
});

it('forgets the year-old keys of edits and of cancelled writes, and no others', async () => {
    const seller = await server.member();
    const { id } = (await seller.post('/listings', SAMPLE_OFFER).set('Idempotency-Key', 'post').expect(201)).body;
    const edit = (key) => seller.patch(`/listings/${id}`, { price: 70 }).set('Idempotency-Key', key).expect(200);
    await edit('old edit');
    await seller.post(`/listings/${id}/sales`, { quantity: 1 }).set('Idempotency-Key', 'sale').expect(201);
    await seller
        .patch('/me/listings', { ids: [id], pricePercent: 5 })
        .set('Idempotency-Key', 'bulk')
        .expect(200);
    await seller.post('/idempotency-keys/settle', { path: '/listings', key: 'cancelled' }).expect(200);
    await sql`update idempotency_keys set created_at = now() - interval '367 days'`.execute(server.db);
    await edit('new edit');
    await dropSpentRows(server.context);

    const kept = await server.db.selectFrom('idempotencyKeys').select('key').where('ownerId', '=', seller.id).execute();
    expect(kept.map(({ key }) => key).sort()).toEqual(['bulk', 'new edit', 'post', 'sale']);
});

it('warns once when a server starts with another signing key', async () => {
    async function warningsOnStart(signingKey) {
        const log = { warn: jest.fn() };
        await startScheduler({ ...server.context, signingKey, log }, JOBS).stop();
        return log.warn.mock.calls.flat();
    }
    const otherKey = createSecretKey(randomBytes(32));
    expect(await warningsOnStart(server.context.signingKey)).toEqual([]);
    expect(await warningsOnStart(otherKey)).toEqual([expect.stringContaining('SIGNING_KEY')]);
    expect(await warningsOnStart(otherKey)).toEqual([]);
});
