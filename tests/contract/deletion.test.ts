import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { transact } from '../../src/context';
import { notifyMembers } from '../../src/services/interest/notifications.service';
import { clientFor } from '../support/client';
import { startSmsGateway } from '../support/gateways';
import { SAMPLE_OFFER, samplePhoto } from '../support/samples';
import { useServer } from '../support/server';

const server = useServer({ LOG_LEVEL: 'silent' });

const ok = (reply: { ok: boolean; text: string }) => expect(reply.ok || reply.text).toBe(true);

/** Every row of every table, as text. */
async function everyRow(): Promise<string[]> {
    const tables = await sql<{ name: string }>`
        select tablename as name from pg_tables where schemaname = 'public'`.execute(server.db);
    const rows = [];
    for (const { name } of tables.rows) {
        const found = await sql<{ row: string }>`select t::text as row from ${sql.id(name)} t`.execute(server.db);
        rows.push(...found.rows.map(({ row }) => `${name} ${row}`));
    }
    return rows;
}

const storedFiles = async () =>
    (await readdir(server.context.settings.DATA_DIR, { recursive: true })).filter((name) => /\.(jpg|webp)$/.test(name));

async function signUpByEmail(email: string) {
    return server.guest.post('/auth/login', { email, password: 'hilo y aguja', create: true });
}

async function signUpBySms(phone: string) {
    const sms = await startSmsGateway();
    const gateway = jest.replaceProperty(server.context, 'settings', {
        ...server.context.settings,
        SMS_GATEWAY_URL: sms.url,
    });
    await server.guest.post('/auth/sms/request', { phone });
    gateway.restore();
    await sms.stop();
    return server.guest.post('/auth/sms/verify', { phone, code: sms.codeFor(phone) });
}

it.each([
    ['an e-mail member', 'compras@example.com', signUpByEmail, false],
    ['a suspended SMS member', '+522225007777', signUpBySms, true],
])('leaves nothing of %s who used every feature', async (_who, authId, signUp, suspended) => {
    const [other, blocked, moderator] = [
        await server.member(),
        await server.member(),
        await server.member({ role: 'moderator' }),
    ];
    const theirs = await other.publish({ photos: [await other.upload()] });
    const filesBefore = await storedFiles();

    const member = clientFor(server.url, (await signUp(authId)).body.accessToken);
    const profile = {
        businessName: 'Textiles Xochiquetzal',
        businessType: 'factory',
        state: 'TLA',
        municipality: 'Papalotla',
        about: 'En Xochiquetzal tejemos desde 1980. Tel. 246 500 1111',
    };
    const numbers = { whatsapp: '2465001111', callPhone: '2465002222' };
    const { id } = (await member.patch('/me', { ...profile, ...numbers, logoUrl: await member.upload() }).expect(200))
        .body;
    await other.post('/saved-searches', { filters: { q: 'mezclilla' } }).expect(ok);
    const photos = [await member.upload(), await member.upload()];
    const offer = await member.publish({
        title: 'Mezclilla de Xochiquetzal',
        description: 'Tel. 246 500 1111',
        photos,
    });
    await member.publish({ kind: 'request', title: 'Mezclilla para Xochiquetzal' });
    await member.publish({ status: 'draft', photos: [await member.upload()] });
    await member.delete(`/listings/${(await member.publish({ photos: [await member.upload()] })).id}`).expect(ok);
    await member.upload();
    await member
        .post('/verification')
        .field('rfc', 'TXO010203AB4')
        .attach('file', await samplePhoto(), 'rfc.jpg')
        .expect(ok);

    for (const [actor, listingId, targetUserId] of [
        [member, theirs.id, other.id],
        [other, offer.id, id],
    ]) {
        for (const type of ['view', 'contact_whatsapp']) await actor.post('/events', { listingId, type }).expect(ok);
        await actor.put(`/favorites/${listingId}`).expect(ok);
        await actor.delete(`/favorites/${listingId}`).expect(ok);
        await actor.put(`/favorites/${listingId}`, { note: 'Llamar a Xochiquetzal' }).expect(ok);
        await actor
            .post('/reports', { targetUserId, listingId, reason: 'other', note: 'Caso Xochiquetzal' })
            .expect(ok);
    }
    const wanted = await other.publish({ kind: 'request' });
    const quote = { offerId: offer.id, note: 'Hecho en Xochiquetzal' };
    await member
        .post('/events', { listingId: wanted.id, type: 'contact_whatsapp', allowReply: true, quote })
        .expect(ok);
    await other.post(`/listings/${wanted.id}/leads/${id}/reply`).expect(ok);
    await member.post(`/listings/${offer.id}/sales`, { quantity: 20 }).set('Idempotency-Key', 'one').expect(ok);
    await member.patch(`/listings/${offer.id}`, { price: 70 }).expect(ok);
    await member.post('/saved-searches', { filters: { q: 'xochiquetzal' } }).expect(ok);
    await member.post('/blocks', { userId: blocked.id }).expect(ok);
    await blocked.post('/blocks', { userId: id }).expect(ok);
    await member.post('/ai-summary').expect(ok);
    await server.settle();
    expect((await other.get('/notifications')).text).toContain('Xochiquetzal');
    if (suspended) await moderator.put(`/moderation/suspended/${id}`).expect(ok);

    const keys = (await server.db.selectFrom('photos').select('key').where('ownerId', '=', id).execute()).map(
        ({ key }) => key,
    );
    const traces = [
        'xochi',
        'papalotla',
        'txo010203ab4',
        authId.replace('+52', ''),
        id,
        ...Object.values(numbers),
        ...keys,
    ];
    const tracesIn = (rows: string[]) =>
        traces.flatMap((trace) => rows.filter((row) => row.toLowerCase().includes(trace)));
    const before = await everyRow();
    expect(traces.filter((trace) => !before.join().toLowerCase().includes(trace))).toEqual([]);
    // The removed listing's photo has already gone.
    expect(keys).toHaveLength(6);

    await member.delete('/me').expect(204);
    await server.settle();

    expect(tracesIn(await everyRow())).toEqual([]);
    expect(await storedFiles()).toEqual(filesBefore);
    await server.guest.get(`/listings/${offer.id}`).expect(404);
    expect((await other.get('/notifications').expect(200)).text).not.toContain('Xochiquetzal');
    expect((await other.get('/favorites').expect(200)).body.items).toEqual([]);
    expect((await other.get('/stats', { days: 7 })).body.totals).toMatchObject({ views: 1, contacts: 2 });
    expect((await other.get(`/listings/${theirs.id}`)).body.favoriteCount).toBe(0);
    expect(await server.db.selectFrom('sales').select('total').where('ownerId', 'is', null).execute()).toContainEqual({
        total: 1600,
    });
    expect((await signUp(authId)).status).toBe(suspended ? 403 : 200);
});

it('succeeds while others are viewing, saving and contacting the listings', async () => {
    const buyers = await Promise.all(Array.from({ length: 4 }, () => server.member()));
    for (let round = 0; round < 8; round++) {
        const seller = await server.member();
        const { id: listingId } = await seller.publish();
        const busy = () =>
            buyers.flatMap((buyer) => [
                buyer.post('/events', { listingId, type: 'contact_whatsapp' }),
                buyer.put(`/favorites/${listingId}`),
            ]);
        const calls = busy();
        calls.splice(round, 0, seller.delete('/me'), seller.post(`/listings/${listingId}/sales`, { quantity: 1 }));
        const replies = await Promise.all(calls);
        expect(replies[round]?.status).toBe(204);
        expect(replies.filter((reply) => reply.status >= 500).map((reply) => reply.request.url)).toEqual([]);
    }
});

it('succeeds while the member is posting and editing with photos', async () => {
    for (let round = 0; round < 8; round++) {
        const seller = await server.member();
        const photos = [await seller.upload()];
        const { id } = await seller.publish();
        const calls = [0, 1].flatMap(() => [
            seller.post('/listings', { ...SAMPLE_OFFER, photos }),
            seller.patch(`/listings/${id}`, { photos }),
        ]);
        calls.splice(round % 4, 0, seller.delete('/me'));
        for (const { status } of await Promise.all(calls)) expect([200, 201, 204, 401]).toContain(status);
    }
});

it('succeeds for members who saved each other’s listings and leave at once', async () => {
    for (let round = 0; round < 4; round++) {
        const members = await Promise.all([1, 2, 3].map(() => server.member()));
        for (const seller of members) {
            const { id } = await seller.publish();
            for (const buyer of members.filter((one) => one !== seller))
                await buyer.put(`/favorites/${id}`).expect(200);
        }
        await Promise.all(members.map((member) => member.delete('/me').expect(204)));
    }
});

it('does not keep other members from being notified meanwhile', async () => {
    const [leaver, seller, buyer] = [await server.member(), await server.member(), await server.member()];
    const [going, staying] = [await leaver.publish(), await seller.publish()];
    await server.settle();
    let telling;
    await transact(server.context, async ({ db }) => {
        await db.deleteFrom('users').where('id', '=', leaver.id).execute();
        telling = transact(server.context, (trx) =>
            notifyMembers(trx, [
                { userId: leaver.id, type: 'match', listingId: staying.id },
                { userId: buyer.id, type: 'match', listingId: going.id },
                { userId: buyer.id, type: 'match', listingId: staying.id },
            ]),
        );
        // The embedded database has one connection, so there the batch waits for the commit.
        if (process.env.TEST_DATABASE_URL) await telling;
    });
    expect(await telling).toBe(1);
});
