import { randomUUID } from 'node:crypto';
import { transact } from '../../src/context';
import { barSuspendedAccounts } from '../../src/services/accounts/barred';
import { notifyMembers } from '../../src/services/interest/notifications.service';
import { clientFor } from '../support/client';
import { startSmsGateway } from '../support/gateways';
import { SAMPLE_OFFER, SAMPLE_PROFILE, samplePhone } from '../support/samples';
import { startTestServer } from '../support/server';
import { SAMPLE_PASSWORD, newVisitor } from '../support/signUp';
import { listenAs } from '../support/sockets';
import { notificationsOf, readQueue, reportListing } from '../support/trust';

let server, sms, moderator, seller, listing;

beforeAll(async () => {
    sms = await startSmsGateway();
    server = await startTestServer({ SMS_GATEWAY_URL: sms.url, TRUST_PROXY: '1' });
    moderator = await server.member({ role: 'moderator' });
});
afterAll(() => Promise.all([server.stop(), sms.stop()]));
beforeEach(async () => {
    seller = await server.member();
    listing = await seller.publish();
});

const times = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(index)));
const newEmail = () => `${randomUUID()}@example.com`;
const login = (email) =>
    server.guest.post('/auth/login', { email, password: SAMPLE_PASSWORD, create: true }).set(newVisitor());
const clientOf = async (signIn) => clientFor(server.url, (await signIn).body.accessToken);
const setUp = (client, whatsapp = samplePhone()) => client.patch('/me', { ...SAMPLE_PROFILE, whatsapp });
const suspend = ({ id }) => moderator.put(`/moderation/suspended/${id}`).expect(204);
const contact = (buyer, { id }) => buyer.post('/events', { listingId: id, type: 'contact_whatsapp' });
const current = async () => (await seller.get(`/listings/${listing.id}`)).body;
const casesOf = async ({ id }) => (await readQueue(moderator, 'reports')).filter(({ member }) => member.id === id);

async function signInBySms(phone) {
    await server.guest.post('/auth/sms/request', { phone }).set(newVisitor()).expect(200);
    return server.guest.post('/auth/sms/verify', { phone, code: sms.codeFor(phone) }).set(newVisitor());
}

describe('reports', () => {
    it('need a profile', async () => {
        const { body } = await reportListing(await clientOf(login(newEmail())), listing).expect(403);
        expect(body.error.code).toBe('profile_required');
    });

    it.each([
        ['ana+1@example.com', 'ana+2@example.com', 'ana@example.com'],
        ['luz.vega@gmail.com', 'luzvega+x@gmail.com', 'l.uzvega@googlemail.com'],
    ])('count %s, %s and %s as one person', async (...addresses) => {
        const aliases = await times(3, (index) => server.member({ authId: addresses[index] }));
        for (const [index, alias] of aliases.entries()) {
            await reportListing(alias, listing).expect(201);
            await reportListing(aliases[(index + 1) % 3], listing).expect(409);
            await server.db.updateTable('reports').set({ day: '2020-01-01' }).execute();
        }
        expect((await current()).status).toBe('active');
    });

    it('outlive their reporters, who cannot report again by coming back', async () => {
        const reporters = await times(3, () => server.member());
        for (const reporter of reporters) {
            await reportListing(reporter, listing, { note: 'Soy Ana' }).expect(201);
            await reporter.delete('/me').expect(204);
        }
        await reportListing(await server.member({ authId: reporters[0].user.authId }), listing).expect(409);

        const [{ id, reports }] = await casesOf(seller);
        expect(reports).toMatchObject(Array(3).fill({ reporterName: null, note: '', reason: 'fraud' }));
        expect((await current()).status).toBe('hidden');
        await moderator.post(`/moderation/reports/${id}/dismiss`).expect(204);
        expect((await current()).status).toBe('active');
    });

    it.each([
        ['an alias of the sign-in', (email) => login(email.replace('@', '+2@')), false, 1],
        ['the same WhatsApp number', () => login(newEmail()), true, 1],
        ['a stranger', () => login(newEmail()), false, 0],
        ['whoever proves the number', (_email, phone) => signInBySms(phone), true, 0],
    ])('about a deleted account, and %s', async (_who, signIn, sameNumber, inherited) => {
        const leaver = await server.member({ authId: newEmail() });
        const { authId, whatsapp } = leaver.user;
        await reportListing(await server.member(), await leaver.publish()).expect(201);
        await leaver.delete('/me').expect(204);

        const client = await clientOf(signIn(authId, whatsapp));
        const { body } = await setUp(client, sameNumber ? whatsapp : undefined).expect(200);
        expect(await casesOf(body)).toMatchObject(Array(inherited).fill({ member: { reports: { open: 1 } } }));
    });

    it('can name someone met through a contact, whoever blocked whom', async () => {
        const buyer = await server.member();
        await contact(buyer, listing).expect(200);
        await seller.post('/blocks', { userId: buyer.id }).expect(201);
        await seller.delete(`/listings/${listing.id}`).expect(200);
        expect((await buyer.get('/me/counterparts').expect(200)).body.items).toMatchObject([{ id: seller.id }]);
        expect((await seller.get('/me/counterparts').expect(200)).body.items).toMatchObject([{ id: buyer.id }]);
        await buyer.post('/reports', { targetUserId: seller.id, reason: 'fraud' }).expect(201);
    });

    it('let a moderator open a paused listing', async () => {
        await seller.patch(`/listings/${listing.id}`, { status: 'paused' }).expect(200);
        await moderator.get(`/listings/${listing.id}`).expect(404);
        await reportListing(await server.member(), listing).expect(201);
        await moderator.get(`/listings/${listing.id}`).expect(200);
    });
});

describe('a hidden listing', () => {
    it('cannot be posted again: as a copy, a draft or a new title, nor after removing it', async () => {
        await moderator.put(`/moderation/hidden/${listing.id}`).expect(204);
        const copy = await seller.post('/listings', { ...SAMPLE_OFFER, title: listing.title.toUpperCase() });
        expect([copy.status, copy.body.error.code]).toEqual([409, 'copy_of_hidden']);
        await seller.post('/listings', { ...SAMPLE_OFFER, title: `🔥 ¡${listing.title}!` }).expect(409);
        const [draft, other] = [await seller.publish({ status: 'draft' }), await seller.publish({ title: 'Lonas' })];
        await seller.patch(`/listings/${draft.id}`, { status: 'active' }).expect(409);
        await seller.patch(`/listings/${other.id}`, { title: listing.title }).expect(409);

        await seller.delete(`/listings/${listing.id}`).expect(200);
        await seller.post('/listings', SAMPLE_OFFER).expect(409);
        await seller.publish({ subcategory: 'otras-telas' });
    });

    it('can be posted again once its reports are dismissed, even if it was removed', async () => {
        await times(3, async () => reportListing(await server.member(), listing).expect(201));
        await seller.delete(`/listings/${listing.id}`).expect(200);
        await moderator.post(`/moderation/reports/${(await casesOf(seller))[0].id}/dismiss`).expect(204);
        await seller.post('/listings', SAMPLE_OFFER).expect(201);
    });
});

describe('a suspension', () => {
    it('keeps the WhatsApp number and the mailbox from new accounts, until it is lifted', async () => {
        const cheat = await server.member({ authId: newEmail() });
        const { authId, whatsapp } = cheat.user;
        await suspend(cheat);
        const newcomer = await clientOf(login(newEmail()));
        expect((await setUp(newcomer, whatsapp).expect(403)).body.error.fields).toHaveProperty('whatsapp');
        await login(authId.replace('@', '+2@')).expect(403);

        await moderator.delete(`/moderation/suspended/${cheat.id}`).expect(204);
        await setUp(newcomer, whatsapp).expect(200);
    });

    it('stops a spare account with that number, but not an older one', async () => {
        const whatsapp = samplePhone();
        const victim = await server.member({ whatsapp, createdAt: new Date('2020-01-01') });
        const [cheat, spare] = [await server.member({ whatsapp }), await server.member({ whatsapp })];
        await suspend(cheat);
        await spare.post('/listings', SAMPLE_OFFER).expect(403);
        await victim.post('/listings', SAMPLE_OFFER).expect(201);
    });

    it('does not bar the true owner of a number that was only typed', async () => {
        const cheat = await server.member({ authId: newEmail() });
        await suspend(cheat);
        await cheat.delete('/me').expect(204);
        const owner = await clientOf(signInBySms(cheat.user.whatsapp));
        await setUp(owner, cheat.user.whatsapp).expect(200);
        await owner.post('/listings', SAMPLE_OFFER).expect(201);
    });

    it('bars the suspended sign-in itself, until a moderator lifts the bar', async () => {
        const phone = seller.user.authId;
        await suspend(seller);
        await seller.delete('/me').expect(204);
        expect((await signInBySms(phone)).status).toBe(403);

        await moderator.post('/moderation/bars/lift', { identity: samplePhone() }).expect(404);
        await moderator.post('/moderation/bars/lift', { identity: phone.replace('+52', '044 ') }).expect(204);
        await server.guest.post('/auth/sms/verify', { phone, code: sms.codeFor(phone) }).expect(200);
    });

    it('is barred at start if it has no bar yet, and a lifted bar stays lifted', async () => {
        const { whatsapp } = (await server.member({ status: 'suspended' })).user;
        await barSuspendedAccounts(server.context);
        await seller.patch('/me', { whatsapp }).expect(403);
        await moderator.post('/moderation/bars/lift', { identity: whatsapp }).expect(204);
        await barSuspendedAccounts(server.context);
        await seller.patch('/me', { whatsapp }).expect(200);
    });
});

describe('limits', () => {
    it('keep the day’s contacts across a deleted account and an alias', async () => {
        const buyer = await server.member({ authId: 'harvest@example.com' });
        await times(100, async () =>
            contact(buyer, await (await server.member()).publish({ title: 'Lonas' })).expect(200),
        );
        await buyer.delete('/me').expect(204);
        await contact(await server.member({ authId: 'harvest+2@example.com' }), listing).expect(429);
    });

    it('count 50 guests a day from one address, and still those from another', async () => {
        const view = (address, installId) =>
            server.guest.post('/events', { listingId: listing.id, type: 'view', installId }).set(address).expect(200);
        const address = newVisitor();
        await times(60, (index) => view(address, `install-${index}`));
        await view(newVisitor(), 'another');
        expect((await current()).viewCount).toBe(51);
    });
});

describe('notices from one member', () => {
    const counts = async (member) => (await notificationsOf(member)).map(({ count }) => count);

    it('share a row for repeated contacts, which all count and all reach the socket', async () => {
        const buyer = await server.member({ businessName: 'Taller Sol' });
        const socket = await listenAs(server.url, seller.accessToken);
        await times(19, () => contact(buyer, listing).expect(200));
        await seller.post('/notifications/read').expect(200);
        await contact(buyer, listing).expect(200);

        expect((await current()).contactCount).toBe(20);
        expect(new Set((await socket.next(20)).map(({ id }) => id)).size).toBe(1);
        expect(await notificationsOf(seller)).toMatchObject([
            { text: `Taller Sol te contactó por “${listing.title}” (20 veces)`, actorId: buyer.id, read: false },
        ]);
        socket.close();
    });

    it('share a row past 10 saved listings, and do not lead to whoever saved them', async () => {
        const buyer = await server.member({ businessName: 'Taller Sol' });
        for (const { id } of await times(14, () => seller.publish())) await buyer.put(`/favorites/${id}`).expect(200);
        const [overflow, ...single] = await notificationsOf(seller);
        expect(overflow).toMatchObject({
            text: 'Taller Sol guardó 4 anuncios tuyos',
            manyListings: true,
            actorId: null,
        });
        expect(single).toHaveLength(10);
    });

    it('share a row past 3 requests, which stays when its latest listing is paused', async () => {
        const goods = { subcategory: 'manta-lino', title: 'Lino italiano' };
        await seller.publish(goods);
        const buyer = await server.member();
        let request;
        for (let round = 0; round < 9; round++) {
            request = await buyer.publish({ ...goods, kind: 'request' });
            await server.settle();
        }
        await buyer.patch(`/listings/${request.id}`, { price: 90 }).expect(200);
        await server.settle();
        await buyer.patch(`/listings/${request.id}`, { status: 'paused' }).expect(200);
        expect(await counts(seller)).toEqual([6, 1, 1, 1]);
    });

    it('are one row for a whole batch', async () => {
        const buyer = await server.member();
        const notices = (await times(5, () => seller.publish())).map(({ id }) => ({
            userId: buyer.id,
            type: 'saved_search' as const,
            listingId: id,
        }));
        expect(await transact(server.context, (trx) => notifyMembers(trx, notices))).toBe(5);
        expect(await transact(server.context, (trx) => notifyMembers(trx, notices))).toBe(0);
        expect(await notificationsOf(buyer)).toMatchObject([{ count: 5, manyListings: true, actorId: seller.id }]);
    });

    it('tell many cuts of a centavo as one, with one alert', async () => {
        const buyer = await server.member();
        await buyer.put(`/favorites/${listing.id}`).expect(200);
        const socket = await listenAs(server.url, buyer.accessToken);
        for (const price of [79.99, 79.98, 79.97]) {
            await server.db.deleteFrom('hourlyAlerts').execute();
            await seller.patch(`/listings/${listing.id}`, { price }).expect(200);
            await server.settle();
        }
        expect((await socket.next(3)).map(({ alert }) => alert)).toEqual([true, false, false]);
        expect(await notificationsOf(buyer)).toMatchObject([{ text: expect.stringContaining('de $80 a $79.97') }]);
        socket.close();
    });
});
