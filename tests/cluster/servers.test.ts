import { once } from 'node:events';
import { request } from 'node:http';
import { io } from 'socket.io-client';
import { clientFor } from '../support/client';
import { emptyStore } from '../support/database';
import { eventually } from '../support/eventually';
import { startPostgres } from '../support/postgres';
import { SAMPLE_OFFER, samplePhone, samplePhoto } from '../support/samples';
import { runCommand, spawnServer } from '../support/serverProcess';
import { newVisitor, signUp } from '../support/signUp';
import { startKannel, startRedis, startSeaweed } from './support/services';

let postgres, redis, seaweed, kannel, stores, shared, first, second;
const sockets = [];

beforeAll(async () => {
    [postgres, redis, seaweed, kannel] = await Promise.all([
        startPostgres(),
        startRedis(),
        startSeaweed(),
        startKannel(),
    ]);
    stores = [await emptyStore(''), await emptyStore('')];
    shared = {
        DATABASE_URL: postgres.url,
        SIGNING_KEY: 'a key for these tests and for nothing else',
        TRUST_PROXY: '1',
        ...redis.variables,
        ...seaweed.variables,
        ...kannel.variables,
    };
    // Together, so that both meet an empty database and an empty store.
    [first, second] = await Promise.all(stores.map((store) => spawnServer({ ...store.variables, ...shared })));
});

afterEach(() => sockets.splice(0).forEach((socket) => socket.close()));

afterAll(async () => {
    await Promise.all([first?.stop(), second?.stop()]);
    await Promise.all([postgres, redis, seaweed, kannel, ...stores].map((part) => part.remove()));
});

/** The same member on each of the two servers. */
async function onBoth() {
    const member = await signUp(first.url);
    return [member, clientFor(second.url, member.accessToken)] as const;
}

async function listen(server, member) {
    const socket = io(server.url, { transports: ['websocket'], auth: { token: member.accessToken } });
    sockets.push(socket);
    const received = [];
    socket.on('notification', (notification) => received.push(notification));
    await new Promise((connected) => socket.once('connect', connected));
    return { socket, received };
}

const contact = (buyer, listingId) => buyer.post('/events', { listingId, type: 'contact_whatsapp' });
const statuses = async (calls) => (await Promise.all(calls)).map((reply) => reply.status).sort();

describe('two servers', () => {
    it('alert a socket on one of contacts on either, once an hour', async () => {
        const [[seller], buyers] = [await onBoth(), await onBoth()];
        const { id } = await seller.publish();
        const { received } = await listen(second, seller);

        await Promise.all([...buyers, ...buyers].map((buyer) => contact(buyer, id)));

        await eventually(() => expect(received).toHaveLength(4));
        expect(received.filter((notification) => notification.alert)).toHaveLength(1);
    });

    it('never oversell', async () => {
        const sellers = await onBoth();
        const { id } = await sellers[0].publish({ quantity: 5 });
        const sales = sellers.map((seller) => seller.post(`/listings/${id}/sales`, { quantity: 3 }));
        expect(await statuses(sales)).toEqual([201, 409]);
        expect((await sellers[1].get(`/listings/${id}`)).body.quantityLeft).toBe(2);
    });

    it('count a view once', async () => {
        const [[seller], buyers] = [await onBoth(), await onBoth()];
        const { id } = await seller.publish();
        await Promise.all(
            [...buyers, ...buyers].map((buyer) => buyer.post('/events', { listingId: id, type: 'view' })),
        );
        expect((await seller.get(`/listings/${id}`)).body.viewCount).toBe(1);
    });

    it('share the limit on codes', async () => {
        const phone = samplePhone();
        const ask = ({ url }) => clientFor(url).post('/auth/sms/request', { phone }).set(newVisitor());
        expect(await statuses([first, second, first, second].map(ask))).toEqual([200, 429, 429, 429]);
    });

    it('share the limit on new listings', async () => {
        const sellers = await onBoth();
        const posts = Array.from({ length: 122 }, (_, count) => sellers[count % 2].post('/listings', SAMPLE_OFFER));
        expect((await statuses(posts)).filter((status) => status === 429)).toHaveLength(2);
    });

    it('find on one what was just posted on the other, with its photo', async () => {
        const [here, there] = await onBoth();
        await there.get('/listings', { q: 'tornasolada' }).expect(200);
        const { id } = await here.publish({ title: 'Tela tornasolada', photos: [await here.upload()] });
        const { items } = (await there.get('/listings', { q: 'tornasolada' })).body;
        expect(items.map((item) => item.id)).toEqual([id]);
        await there.get(new URL(items[0].thumbnail).pathname).expect(200).expect('Content-Type', 'image/webp');
    });

    it('drop a deleted member’s socket and photos everywhere', async () => {
        const [here, there] = await onBoth();
        const photo = new URL(await here.upload()).pathname;
        const { socket } = await listen(second, here);
        await here.delete('/me').expect(204);
        await eventually(() => expect(socket.connected).toBe(false));
        await there.get('/me').expect(401);
        await clientFor(second.url).get(photo).expect(404);
    });
});

describe('Kannel', () => {
    it('delivers a code that signs in, and being down uses no allowance', async () => {
        const phone = samplePhone();
        const ask = () => clientFor(first.url).post('/auth/sms/request', { phone }).set(newVisitor());
        await kannel.stop();
        await ask().expect(503);
        await kannel.start();
        await ask().expect(200);

        const message = new RegExp(`\\${phone} text .*?(\\d{6})`);
        await eventually(() => expect(kannel.delivered()).toMatch(message));
        const code = message.exec(kannel.delivered())?.[1];
        await clientFor(second.url).post('/auth/sms/verify', { phone, code }).expect(200);
    });
});

describe('an outage, and recovery with no restart', () => {
    it('of PostgreSQL gives 503s', async () => {
        const [seller] = await onBoth();
        await postgres.stop();
        for (const path of ['/listings', '/me', '/health/ready']) {
            expect((await seller.get(path).expect(503)).body.error.code).toBe('unavailable');
        }
        await clientFor(first.url).get('/health/live').expect(200);
        await postgres.start();
        await eventually(() => seller.publish());
    });

    it('of Redis leaves posting and each server’s own sockets working', async () => {
        const [[seller], [buyer]] = [await onBoth(), await onBoth()];
        const [near, far] = [await listen(first, seller), await listen(second, seller)];
        await redis.stop();
        const { id } = await seller.publish();
        await contact(buyer, id);
        await eventually(() => expect(near.received).toHaveLength(1));

        await redis.start();
        await eventually(async () => {
            await contact(buyer, id);
            expect(far.received).not.toHaveLength(0);
        });
    });

    it('of the photo store refuses photos and nothing else', async () => {
        const [seller] = await onBoth();
        const kept = new URL(await seller.upload()).pathname;
        await seaweed.stop();
        await seller
            .post('/media')
            .attach('file', await samplePhoto(), 'photo.jpg')
            .expect(503);
        await seller.publish();
        await seaweed.start();
        await eventually(() => seller.upload());
        await eventually(() => seller.get(kept).expect(200));
    });
});

it('answers the request under way before it stops', async () => {
    const [, seller] = await onBoth();
    const headers = {
        Authorization: `Bearer ${seller.accessToken}`,
        'Content-Type': 'application/json',
        Expect: '100-continue',
    };
    const posting = request(`${second.url}/listings`, { method: 'POST', headers });
    await once(posting, 'continue');

    const stopped = second.stop();
    await eventually(() => expect(fetch(`${second.url}/health/live`)).rejects.toThrow());
    const [reply] = await once(posting.end(JSON.stringify(SAMPLE_OFFER)), 'response');

    expect(reply.resume().statusCode).toBe(201);
    await stopped;
});

it('serves from several workers on one port', async () => {
    const workers = await spawnServer({ ...stores[1].variables, ...shared, WORKERS: '2' });
    try {
        const seller = await signUp(workers.url);
        const posted = await Promise.all([1, 2, 3, 4].map(() => seller.publish()));
        expect((await seller.get('/listings', { ownerId: seller.id })).body.items).toHaveLength(posted.length);
    } finally {
        await workers.stop();
    }
});

it('moves from the embedded database and disk to PostgreSQL and S3, by backup and restore', async () => {
    const [small, large] = [await emptyStore(''), await emptyStore(postgres.url)];
    const folder = `${large.variables.DATA_DIR}/backup`;
    const target = { ...large.variables, ...seaweed.variables, S3_BUCKET: 'moved' };

    const before = await spawnServer(small.variables);
    const seller = await signUp(before.url);
    const listing = await seller.publish({ quantity: 3.3, photos: [await seller.upload()] });
    await before.stop();
    await runCommand(small.variables, 'backup', folder);
    await runCommand(target, 'restore', folder);

    const after = await spawnServer({ ...target, PORT: new URL(before.url).port });
    try {
        expect((await seller.get(`/listings/${listing.id}`)).body).toEqual(listing);
        expect((await seller.get('/listings', { q: 'mesclilla' })).body.items).toHaveLength(1);
        await seller.get(new URL(listing.photos[0]).pathname).expect(200);
        await seller.publish();
        expect((await runCommand(target, 'backup', `${folder}-2`)).stdout).toContain('2 listings and 3 files');
    } finally {
        await after.stop();
        await Promise.all([small.remove(), large.remove()]);
    }
});
