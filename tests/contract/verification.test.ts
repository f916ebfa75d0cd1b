import { readdir } from 'node:fs/promises';
import { useServer } from '../support/server';
import { type Member, askForBadge, notificationsOf, readQueue } from '../support/trust';

const server = useServer();

let moderator: Member;
beforeAll(async () => void (moderator = await server.member({ role: 'moderator' })));

const review = (id: string, status: string, note?: string) =>
    moderator.patch(`/moderation/verifications/${id}`, { status, note });
const stateOf = async (member: Member) => (await member.get('/me')).body.verified;
const queued = async (member: Member) =>
    (await readQueue(moderator, 'verifications')).filter((request) => request.userId === member.id);

async function countDocuments() {
    const names = await readdir(server.context.settings.DATA_DIR, { recursive: true });
    return names.filter((name) => name.includes('private-')).length;
}

it('gives the badge only on approval, deletes the document and tells the member', async () => {
    const seller = await server.member();
    const listing = await seller.publish();
    const documents = await countDocuments();
    const badge = async () => (await server.guest.get(`/listings/${listing.id}`)).body.poster.verified;

    const { status, body: request } = await askForBadge(seller, ' ñ&a-010101 ab1 ');
    expect(status).toBe(201);
    expect(request).toMatchObject({ rfc: 'Ñ&A010101AB1', status: 'pending', userId: seller.id });
    expect([await stateOf(seller), await badge(), await countDocuments()]).toEqual(['pending', false, documents + 1]);

    await review(request.id, 'approved').expect(200);
    expect([await stateOf(seller), await badge(), await countDocuments()]).toEqual(['verified', true, documents]);
    expect((await seller.get('/verification')).body.request).toMatchObject({ status: 'approved', docPhotoUrl: null });
    expect(await notificationsOf(seller)).toMatchObject([{ type: 'verification' }]);
    expect(await queued(seller)).toEqual([]);

    expect((await askForBadge(seller)).body.error.code).toBe('already_verified');
    expect(await countDocuments()).toBe(documents);
});

it('shows a rejection with its note, and takes a new request after it', async () => {
    const seller = await server.member();
    await review((await askForBadge(seller)).body.id, 'rejected', 'No se lee el RFC').expect(200);
    expect(await stateOf(seller)).toBe('rejected');
    expect((await seller.get('/verification')).body.request.reviewerNote).toBe('No se lee el RFC');
    expect((await notificationsOf(seller))[0].text).toContain('No se lee el RFC');

    expect((await askForBadge(seller)).body).toMatchObject({ status: 'pending', reviewerNote: null });
});

it('refuses a bad RFC, a file that is no picture and a missing file, and stores nothing', async () => {
    const seller = await server.member();
    const documents = await countDocuments();
    for (const rfc of ['', 'ABC12345678', 'ABCD1234567890', 'ABC123456!!!']) {
        const { status, body } = await askForBadge(seller, rfc);
        expect([status, Object.keys(body.error.fields)]).toEqual([400, ['rfc']]);
    }
    expect((await askForBadge(seller, undefined, Buffer.from('plain text, not a picture'))).status).toBe(415);
    await seller.post('/verification').field('rfc', 'XAXX010101000').expect(400);
    expect([await stateOf(seller), await countDocuments()]).toEqual(['none', documents]);
});

it('shows the document to its owner and moderators alone, and lets nothing cache it', async () => {
    const [seller, other] = [await server.member(), await server.member()];
    const path = new URL((await askForBadge(seller)).body.docPhotoUrl).pathname;

    const picture = await seller.get(path).expect('Content-Type', 'image/jpeg').expect('Cache-Control', 'no-store');
    const asJson = await moderator.get(path).accept('json').expect('Cache-Control', 'no-store');
    expect(asJson.body.dataUrl).toBe(`data:image/jpeg;base64,${picture.body.toString('base64')}`);
    await other.get(path).expect(404);
    await server.guest.get(path).expect(401);

    const photo = server.db.selectFrom('photos').select('key').where('ownerId', '=', seller.id);
    const { key } = await photo.executeTakeFirstOrThrow();
    for (const name of [`${key}.jpg`, `private-${key}.jpg`]) await server.guest.get(`/media/${name}`).expect(404);
});

it('resets the badge when the name changes, and only then', async () => {
    const seller = await server.member();
    await review((await askForBadge(seller)).body.id, 'approved').expect(200);
    await seller.patch('/me', { businessName: seller.user.businessName, municipality: 'Puebla' }).expect(200);
    expect(await stateOf(seller)).toBe('verified');

    expect((await seller.patch('/me', { businessName: 'Otro nombre' })).body.verified).toBe('none');
    expect((await seller.get('/verification')).body.request).toBeNull();
});

it('never approves a name or a document that the moderator did not see', async () => {
    const seller = await server.member();
    const documents = await countDocuments();
    const replaced = (await askForBadge(seller)).body;
    const latest = (await askForBadge(seller)).body;
    await review(replaced.id, 'approved').expect(404);
    expect(await countDocuments()).toBe(documents + 1);

    await seller.patch('/me', { businessName: 'Otro nombre' }).expect(200);
    await review(latest.id, 'approved').expect(404);
    expect([await stateOf(seller), await countDocuments()]).toEqual(['none', documents]);

    for (const businessName of ['Nombre uno', 'Nombre dos', 'Nombre tres']) {
        const { id } = (await askForBadge(seller)).body;
        await Promise.all([review(id, 'approved'), seller.patch('/me', { businessName }).expect(200)]);
        expect(await stateOf(seller)).toBe('none');
    }
});

it('takes one of two reviews that arrive at once', async () => {
    const seller = await server.member();
    const { id } = (await askForBadge(seller)).body;
    const [approval, rejection] = await Promise.all([review(id, 'approved'), review(id, 'rejected')]);
    expect([approval.status, rejection.status].sort()).toEqual([200, 409]);
    expect(await stateOf(seller)).toBe(approval.ok ? 'verified' : 'rejected');
    expect(await notificationsOf(seller)).toHaveLength(1);
});

it('flags an RFC that another account uses', async () => {
    const [first, second] = [await server.member(), await server.member()];
    const { id } = (await askForBadge(first, 'AAA010101AAA')).body;
    const memberSince = first.user.createdAt.toISOString();
    expect(await queued(first)).toMatchObject([{ rfcInUse: false, member: { memberSince } }]);

    await review(id, 'approved').expect(200);
    await askForBadge(second, 'aaa-010101-aaa');
    expect(await queued(second)).toMatchObject([{ rfcInUse: true }]);
});

it('keeps no RFC, document, report or block of a deleted member', async () => {
    const [leaver, other] = [await server.member(), await server.member()];
    const documents = await countDocuments();
    await askForBadge(leaver, 'BBB010101BBB');
    await leaver.post('/reports', { targetUserId: other.id, reason: 'other', note: 'Soy Taller X' }).expect(201);
    await other.post('/reports', { targetUserId: leaver.id, reason: 'other', note: 'Es Taller X' }).expect(201);
    await other.post('/blocks', { userId: leaver.id }).expect(201);
    await moderator.put(`/moderation/suspended/${leaver.id}`).expect(204);

    await leaver.delete('/me').expect(204);
    for (const table of ['verificationRequests', 'reports', 'blocks', 'suspensions'] as const) {
        const rows = JSON.stringify(await server.db.selectFrom(table).selectAll().execute());
        expect(rows).not.toMatch(new RegExp(`${leaver.id}|BBB010101BBB|Taller X`));
    }
    expect(await countDocuments()).toBe(documents);
});
