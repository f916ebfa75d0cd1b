import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { connect } from 'node:net';
import path from 'node:path';
import { WRITE_RATE } from '../../src/middleware/rateLimit.middleware';
import { eventually } from '../support/eventually';
import { samplePhoto } from '../support/samples';
import { useServer } from '../support/server';

const READS = 20;
const server = useServer({ TRUST_PROXY: '1', READS_PER_MINUTE: `${READS}`, UPLOADS_PER_DAY: '12' });

async function statusesOf(times: number, call: () => PromiseLike<{ status: number }>) {
    const statuses = new Set<number>();
    for (let turn = 0; turn < times; turn++) statuses.add((await call()).status);
    return [...statuses];
}

describe('rate limits', () => {
    it('give each address and each member one budget for all reads', async () => {
        const from = (client, ip: string, address = '/listings') => client.get(address).set('X-Forwarded-For', ip);
        expect(await statusesOf(READS, () => from(server.guest, '192.0.2.1'))).toEqual([200]);
        for (const address of ['/listings?q=lona', '/search/suggestions?q=lo', '/municipalities?state=PUE']) {
            await from(server.guest, '192.0.2.1', address).expect(429).expect('Retry-After', /^\d+$/);
        }
        await from(server.guest, '192.0.2.2').expect(200);

        const member = await server.member();
        expect(await statusesOf(READS, () => from(member, '192.0.2.1'))).toEqual([200]);
        await from(member, '192.0.2.3').expect(429);
    });

    it('do not count reads from the server’s own machine', async () => {
        expect(await statusesOf(READS * 2, () => server.guest.get('/listings'))).toEqual([200]);
    });

    it.each([
        ['edits', WRITE_RATE.perMinute, '/listings/not-an-id', 404],
        ['profile changes', 120, '/me', 400],
    ])('stop %s past %i a minute, for that member alone', async (_name, limit, address, status) => {
        const change = (member) => member.patch(address, { state: 'nowhere' });
        const member = await server.member();
        expect(await statusesOf(limit, () => change(member))).toEqual([status]);
        await change(member).expect(429);
        await change(await server.member()).expect(status);
    });
});

describe('uploads', () => {
    const waitingFiles = () => readdir(path.join(server.context.settings.DATA_DIR, 'uploads'));

    /** Sends uploads on one socket without waiting for replies, and returns the socket. */
    async function pipeline(member, count: number) {
        const body = Buffer.concat([
            Buffer.from('--part\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'),
            await samplePhoto(),
            Buffer.from('\r\n--part--\r\n'),
        ]);
        const head = [
            'POST /media HTTP/1.1',
            'Host: localhost',
            `Authorization: Bearer ${member.accessToken}`,
            'Content-Type: multipart/form-data; boundary=part',
            `Content-Length: ${body.length}`,
        ];
        const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
        await once(socket, 'connect');
        for (let turn = 0; turn < count; turn++)
            socket.write(Buffer.concat([Buffer.from(`${head.join('\r\n')}\r\n\r\n`), body]));
        return socket;
    }

    /** Makes the file store wait, and counts the uploads that have reached it. */
    function stallStore() {
        const { files } = server.context;
        const put = files.put;
        let open;
        const gate = new Promise((resolve) => (open = resolve));
        const spy = jest.spyOn(files, 'put').mockImplementation((...input) => gate.then(() => put(...input)));
        return { arrived: () => spy.mock.calls.length, resume: () => (spy.mockRestore(), open()) };
    }

    it('go on after pipelined uploads whose sockets closed', async () => {
        const member = await server.member();
        for (let round = 0; round < 5; round++) {
            const store = stallStore();
            const socket = await pipeline(member, 2);
            await eventually(async () => expect(store.arrived()).toBe(2));
            socket.destroy();
            store.resume();
            await member.upload();
            await server.db.deleteFrom('allowances').execute();
        }
        expect(await member.upload()).toContain('/media/');
    });

    it('keep their slots while dropped work goes on, and leave some for other members', async () => {
        const [member, other] = [await server.member(), await server.member()];
        const store = stallStore();
        const dropped = await pipeline(member, 2);
        await eventually(async () => expect(store.arrived()).toBe(2));
        dropped.destroy();

        const queued = [1, 2, 3].map(() => member.upload());
        await eventually(async () => expect(await waitingFiles()).toHaveLength(3));
        const others = other.upload();
        await eventually(async () => expect(store.arrived()).toBe(3));
        expect(await waitingFiles()).toHaveLength(3);

        store.resume();
        await Promise.all([...queued, others]);
        expect(await waitingFiles()).toEqual([]);
    });

    it('stop at the member’s daily quota', async () => {
        const [member, file] = [await server.member(), await samplePhoto('navy', 8, 8)];
        const upload = (client) => client.post('/media').attach('file', file, 'photo.jpg');
        expect(await statusesOf(12, () => upload(member))).toEqual([201]);
        const { body } = await upload(member).expect(429).expect('Retry-After', /^\d+$/);
        expect(body.error.code).toBe('too_many_photos');
        await upload(await server.member()).expect(201);
    });
});

it('refuses an overlong text without masking or cleaning it', async () => {
    const member = await server.member();
    const normalize = jest.spyOn(String.prototype, 'normalize');
    const flood = 'tel 1234567'.repeat(5000);
    for (const field of ['businessName', 'municipality', 'whatsapp']) {
        const { body } = await member.patch('/me', { [field]: flood }).expect(400);
        expect(Object.keys(body.error.fields)).toEqual([field]);
    }
    await member.post('/listings', { description: flood }).expect(400);
    const longest = Math.max(0, ...normalize.mock.contexts.map((text) => text.length));
    normalize.mockRestore();
    expect(longest).toBeLessThan(100);
});
