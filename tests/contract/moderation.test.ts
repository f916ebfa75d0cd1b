import fc from 'fast-check';
import { io } from 'socket.io-client';
import { presentFavorite } from '../../src/services/interest/favoriteCards.service';
import { useServer } from '../support/server';
import { type Member, askForBadge, notificationsOf, readQueue, reportListing } from '../support/trust';

const server = useServer();

let moderator: Member;
let seller: Member;
let listing: { id: string; ownerId: string };

beforeAll(async () => void (moderator = await server.member({ role: 'moderator' })));
beforeEach(async () => {
    seller = await server.member();
    listing = await seller.publish();
});

const newMembers = (count: number) => Promise.all(Array.from({ length: count }, () => server.member()));
const reportAtOnce = (reporters: Member[]) =>
    Promise.all(reporters.map((reporter) => reportListing(reporter, listing).expect(201)));
const current = async () => (await seller.get(`/listings/${listing.id}`).expect(200)).body;
const queued = async (name: string) =>
    (await readQueue(moderator, name)).filter((item) => (item.member ?? item).id === seller.id);
const dismiss = (reportId: string) => moderator.post(`/moderation/reports/${reportId}/dismiss`);
const moveReportsTo = (day: string) =>
    server.db.updateTable('reports').set({ day }).where('targetUserId', '=', seller.id).execute();

describe('reports', () => {
    it('takes one a day about each member, also when they arrive at once', async () => {
        const reporter = await server.member();
        const replies = await Promise.all([1, 2, 3].map(() => reportListing(reporter, listing)));
        expect(replies.map((reply) => reply.status).sort()).toEqual([201, 409, 409]);

        await reportListing(reporter, await seller.publish()).expect(409);
        await reporter.post('/reports', { targetUserId: seller.id, reason: 'fraud' }).expect(409);
        await moveReportsTo('2020-01-01');
        await reportListing(reporter, listing).expect(201);
    });

    it('refuses bad input by field, oneself, and what was never public', async () => {
        const reporter = await server.member();
        const refused = async (changes: object) =>
            Object.keys((await reportListing(reporter, listing, changes).expect(400)).body.error.fields);
        expect(await refused({ reason: 'ugly' })).toEqual(['reason']);
        expect(await refused({ note: 'a'.repeat(501) })).toEqual(['note']);
        expect(await refused({ targetUserId: moderator.id })).toEqual(['listingId']);
        await reportListing(seller, listing).expect(403);
        await reportListing(reporter, listing, { targetUserId: listing.id }).expect(404);
        await reportListing(reporter, await seller.publish({ status: 'draft' })).expect(404);
        await reportListing(reporter, listing, { note: '😀'.repeat(500) }).expect(201);
    });

    it('takes a report about someone who has blocked the reporter', async () => {
        const reporter = await server.member();
        await seller.post('/blocks', { userId: reporter.id }).expect(201);
        await reportListing(reporter, listing).expect(201);
        await moveReportsTo('2020-01-01');
        await reporter.post('/reports', { targetUserId: seller.id, reason: 'offensive' }).expect(201);
    });

    it('hides at the third different member, however often one of them reports', async () => {
        const [insistent, second] = [await server.member(), await server.member()];
        for (const day of ['2020-01-01', '2020-01-02', '2020-01-03']) {
            const { id } = (await reportListing(insistent, listing).expect(201)).body;
            await server.db.updateTable('reports').set({ day }).where('id', '=', id).execute();
        }
        await reportAtOnce([second]);
        expect((await current()).status).toBe('active');

        await reportAtOnce(await newMembers(1));
        expect(await current()).toMatchObject({ status: 'hidden', hiddenReason: 'reports' });
        await server.guest.get(`/listings/${listing.id}`).expect(404);
        await seller.patch(`/listings/${listing.id}`, { status: 'active' }).expect(409);
    });

    it.each([3, 12])('hides once when %i reports arrive at once', async (count) => {
        await reportAtOnce(await newMembers(count));
        expect((await current()).status).toBe('hidden');
        expect(await notificationsOf(seller)).toMatchObject([{ type: 'moderation', listingId: listing.id }]);
        const [reportCase, ...others] = await queued('reports');
        expect([reportCase.reportCount, reportCase.reports.length, others]).toEqual([count, Math.min(count, 10), []]);
    });

    it('restores the earlier status on dismissal, after which those members no longer count', async () => {
        await seller.patch(`/listings/${listing.id}`, { status: 'paused' }).expect(200);
        const reporters = await newMembers(3);
        await reportAtOnce(reporters);
        const [{ id }] = await queued('reports');
        await dismiss(id).expect(204);
        await dismiss(id).expect(409);
        expect(await current()).toMatchObject({ status: 'paused', hiddenReason: null });
        expect(await queued('reports')).toEqual([]);

        await moveReportsTo('2020-01-01');
        await reportAtOnce([...reporters, ...(await newMembers(2))]);
        expect((await current()).status).toBe('paused');
        expect((await queued('reports'))[0].member.reports).toEqual({ open: 5, actioned: 0, dismissed: 3 });
        await reportAtOnce(await newMembers(1));
        expect((await current()).status).toBe('hidden');
    });

    it('keeps a member’s case apart from their listing’s', async () => {
        const reporter = await server.member({ businessName: 'Quien reporta' });
        await reportListing(reporter, listing, { note: 'Pide anticipo' }).expect(201);
        await moveReportsTo('2020-01-01');
        const { id } = (await reporter.post('/reports', { targetUserId: seller.id, reason: 'spam' })).body;
        await dismiss(id).expect(204);
        expect(await queued('reports')).toMatchObject([
            { listing: { id: listing.id }, reports: [{ note: 'Pide anticipo', reporterName: 'Quien reporta' }] },
        ]);
    });

    it('pages every case exactly once, with tied times', async () => {
        const reporters = await newMembers(2);
        for (let count = 0; count < 6; count++) {
            listing = await seller.publish();
            await reportAtOnce(reporters);
            await moveReportsTo('2020-01-01');
        }
        await server.db.updateTable('reports').set({ createdAt: new Date() }).execute();
        const whole = await readQueue(moderator, 'reports');
        expect(await queued('reports')).toHaveLength(6);
        await fc.assert(
            fc.asyncProperty(fc.integer({ min: 1, max: 12 }), async (limit) => {
                const paged = await readQueue(moderator, 'reports', limit);
                expect(paged.map(({ id }) => id)).toEqual(whole.map(({ id }) => id));
            }),
            { numRuns: 6 },
        );
    });
});

describe('hiding', () => {
    it.each(['active', 'paused', 'sold'])('is undone back to %s', async (status) => {
        const path = `/moderation/hidden/${listing.id}`;
        await seller.patch(`/listings/${listing.id}`, { status }).expect(200);
        await Promise.all([moderator.put(path).expect(204), moderator.put(path).expect(204)]);
        expect(await queued('hidden')).toMatchObject([{ id: listing.id, hiddenReason: 'moderator' }]);

        await Promise.all([moderator.delete(path).expect(204), moderator.delete(path).expect(204)]);
        expect([(await current()).status, await queued('hidden')]).toEqual([status, []]);
        expect(await notificationsOf(seller)).toHaveLength(2);
    });

    it('upholds the reports, and a later dismissal does not lift it', async () => {
        await reportAtOnce(await newMembers(3));
        await moderator.put(`/moderation/hidden/${listing.id}`).expect(204);
        expect(await queued('reports')).toEqual([]);
        expect((await queued('hidden'))[0].member.reports).toEqual({ open: 0, actioned: 3, dismissed: 0 });

        await dismiss((await reportListing(await server.member(), listing)).body.id).expect(204);
        expect(await current()).toMatchObject({ status: 'hidden', hiddenReason: 'moderator' });
        await moderator.delete(`/moderation/hidden/${listing.id}`).expect(204);
        expect((await current()).status).toBe('active');
    });

    it('never brings back a listing that its owner removed', async () => {
        await reportAtOnce(await newMembers(3));
        await seller.delete(`/listings/${listing.id}`).expect(200);
        await moderator.put(`/moderation/hidden/${listing.id}`).expect(404);
        await moderator.delete(`/moderation/hidden/${listing.id}`).expect(404);
        await dismiss((await queued('reports'))[0].id).expect(204);
        await server.guest.get(`/listings/${listing.id}`).expect(404);
    });
});

describe('suspension', () => {
    const connect = () =>
        io(server.url, { auth: { token: seller.accessToken }, transports: ['websocket'], reconnection: false });
    const next = (socket: ReturnType<typeof io>, event: string) =>
        new Promise((resolve) => socket.once(event, resolve));

    it('takes effect at once, on sockets too, and can be lifted', async () => {
        const path = `/moderation/suspended/${seller.id}`;
        await reportAtOnce(await newMembers(1));
        const socket = connect();
        await next(socket, 'connect');
        const [told, dropped] = [next(socket, 'notification'), next(socket, 'disconnect')];

        await Promise.all([moderator.put(path).expect(204), moderator.put(path).expect(204)]);
        expect([await told, await dropped]).toMatchObject([{ type: 'moderation' }, 'io server disconnect']);
        expect(await next(connect(), 'connect_error')).toBeInstanceOf(Error);
        await seller.patch(`/listings/${listing.id}`, { price: 1 }).expect(403);
        expect(await queued('reports')).toEqual([]);
        expect(await queued('suspended')).toMatchObject([{ suspended: true, reports: { actioned: 1 } }]);

        await moderator.delete(path).expect(204);
        await seller.patch(`/listings/${listing.id}`, { price: 1 }).expect(200);
        expect(await queued('suspended')).toEqual([]);
        expect(await notificationsOf(seller)).toHaveLength(2);
    });

    it('gives a 404 to a favorite whose poster is suspended just before its reply is read', async () => {
        const buyer = await server.member();
        await buyer.put(`/favorites/${listing.id}`).expect(200);
        await moderator.put(`/moderation/suspended/${seller.id}`).expect(204);
        await expect(presentFavorite(server.context, buyer.id, listing.id)).rejects.toMatchObject({ status: 404 });
    });

    it('refuses the moderator’s own account, and an unknown one', async () => {
        await moderator.put(`/moderation/suspended/${moderator.id}`).expect(403);
        await moderator.put(`/moderation/suspended/${listing.id}`).expect(404);
    });

    it('answers without a fault while the member is deleting the account', async () => {
        const reporters = await newMembers(3);
        const replies = await Promise.all([
            ...reporters.map((reporter) => reportListing(reporter, listing)),
            seller.delete('/me'),
            moderator.put(`/moderation/hidden/${listing.id}`),
            moderator.put(`/moderation/suspended/${seller.id}`),
        ]);
        for (const { status } of replies) expect([201, 204, 404]).toContain(status);
    });
});

it('serves first the request and the report that have waited longest', async () => {
    const members = await newMembers(3);
    for (const member of members) {
        await askForBadge(member);
        await seller.post('/reports', { targetUserId: member.id, reason: 'spam' }).expect(201);
    }
    for (const name of ['verifications', 'reports']) {
        const last = (await readQueue(moderator, name, 2)).slice(-3);
        expect(last.map(({ member }) => member.id)).toEqual(members.map(({ id }) => id));
    }
});

it('leaves a moderator’s own case to another, unless there is none', async () => {
    const own = await moderator.publish();
    const request = (await askForBadge(moderator)).body;
    const report = (await seller.post('/reports', { targetUserId: moderator.id, reason: 'spam' })).body;
    const colleague = await server.member({ role: 'moderator' });
    await colleague.put(`/moderation/hidden/${own.id}`).expect(204);
    await moderator.put(`/moderation/suspended/${colleague.id}`).expect(204);
    const decideAlone = async () => [
        (await moderator.patch(`/moderation/verifications/${request.id}`, { status: 'approved' })).status,
        (await dismiss(report.id)).status,
        (await moderator.delete(`/moderation/hidden/${own.id}`)).status,
    ];

    const offersButtons = async () =>
        (await readQueue(moderator, 'hidden')).find(({ id }) => id === own.id).member.canDecide;

    expect([await offersButtons(), await decideAlone()]).toEqual([false, [403, 403, 403]]);
    await colleague.delete('/me').expect(204);
    expect(await offersButtons()).toBe(true);
    expect(await decideAlone()).toEqual([200, 204, 204]);
});
