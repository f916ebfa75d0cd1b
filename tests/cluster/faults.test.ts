import { randomBytes, randomUUID } from 'node:crypto';
import { readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import Big from 'big.js';
import fc from 'fast-check';
import pg from 'pg';
import sharp from 'sharp';
import { emptyStore } from '../support/database';
import { eventually } from '../support/eventually';
import { startPostgres } from '../support/postgres';
import { csv, fabricList, previewList } from '../support/priceLists';
import { SAMPLE_OFFER, samplePhoto } from '../support/samples';
import { runCommand, spawnServer } from '../support/serverProcess';
import { signUp } from '../support/signUp';

const ROUNDS = Number(process.env.CRASH_ROUNDS ?? 20);

let postgres;
const cleanUps = [];

beforeAll(async () => void (postgres = await startPostgres()));
afterEach(async () => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});
afterAll(() => postgres.remove());

async function serverOn(database: string, launcher = (_dataDir: string): string[] => []) {
    const store = await emptyStore(database === 'PostgreSQL' ? postgres.url : '');
    cleanUps.push(store.remove);
    const variables = { ...store.variables, TRUST_PROXY: '1', LOG_LEVEL: 'warn' };
    const server = await spawnServer(variables, launcher(variables.DATA_DIR));
    cleanUps.push(() => server.stop('SIGKILL'));
    return { ...server, variables };
}

/** Repeats a write until the server dies, and collects the replies that acknowledged one. */
function keepWriting(write) {
    const acknowledged = [];
    const ended = (async () => {
        for (let reply; (reply = await write().catch(() => null));)
            if (reply.status === 201) acknowledged.push(reply.body);
    })();
    return { acknowledged, ended };
}

describe.each(['embedded', 'PostgreSQL'])('on the %s database', (database) => {
    it(
        `keeps every acknowledged write through ${ROUNDS} kills`,
        async () => {
            const server = await serverOn(database);
            const photo = await samplePhoto();
            let writes = 0;

            for (const delayMs of fc.sample(fc.integer({ min: 0, max: 400 }), ROUNDS)) {
                const seller = await signUp(server.url);
                const { id } = await seller.publish({ quantity: 100_000 });
                const saleKeys = [];
                const sell = (key) =>
                    seller.post(`/listings/${id}/sales`, { quantity: 1.1 }).set('Idempotency-Key', key);
                const writers = [
                    keepWriting(() => seller.post('/listings', SAMPLE_OFFER)),
                    keepWriting(() => seller.post('/media').attach('file', photo, 'photo.jpg')),
                    keepWriting(() => sell(saleKeys[saleKeys.push(randomUUID()) - 1])),
                ];
                await eventually(() => writers.forEach(({ acknowledged }) => expect(acknowledged).not.toHaveLength(0)));
                await sleep(delayMs);
                await server.stop('SIGKILL');
                await Promise.all(writers.map((writer) => writer.ended));
                await server.start();

                const [listings, photos, sales] = writers.map((writer) => writer.acknowledged);
                for (const listing of listings) await seller.get(`/listings/${listing.id}`).expect(200);
                for (const { url } of photos)
                    await sharp((await seller.get(new URL(url).pathname).expect(200)).body).stats();
                // Retrying finds each acknowledged sale, and settles the one that was cut short.
                const retried = [];
                for (const key of saleKeys) retried.push((await sell(key).expect(201)).body.sale.id);
                expect(retried.slice(0, sales.length)).toEqual(sales.map(({ sale }) => sale.id));
                const { quantityLeft } = (await seller.get(`/listings/${id}`)).body;
                expect(quantityLeft).toBe(Big(100_000).minus(Big(1.1).times(saleKeys.length)).toNumber());
                writes += listings.length + photos.length + sales.length;
            }
            process.stdout.write(`${database}: ${writes} acknowledged writes survived ${ROUNDS} kills\n`);
        },
        60_000 + ROUNDS * 30_000,
    );

    it('publishes each row of a list once, when killed half-way', async () => {
        const rows = 1500;
        const server = await serverOn(database);
        const seller = await signUp(server.url);
        const { id } = await previewList(seller, csv(fabricList(rows).map((row) => row.slice(1))));
        const current = async () => (await seller.get(`/imports/${id}`).expect(200)).body;
        await seller.post(`/imports/${id}/publish`).expect(200);
        while ((await current()).progress.done === 0);
        await server.stop('SIGKILL');
        await server.start();

        // The task that was cut short comes due again after its lease.
        while ((await current()).status !== 'done') await sleep(200);
        expect((await current()).counts).toMatchObject({ created: rows, skipped: 0 });
        expect((await seller.get('/me/listings/counts')).body.active).toBe(rows);
    }, 120_000);

    it('refuses a photo on a full disk, leaves no part of it, and recovers', async () => {
        // A small disk that only this server sees.
        const mount = 'mount -t tmpfs -o size=150m none "$0" && exec "$@"';
        const server = await serverOn(database, (dataDir) => ['unshare', '-rm', 'sh', '-c', mount, dataDir]);
        const disk = `/proc/${server.pid()}/root${server.variables.DATA_DIR}`;
        const seller = await signUp(server.url);
        await seller.upload();
        const before = await readdir(`${disk}/photos`);

        await expect(writeFile(`${disk}/filler`, Buffer.alloc(150 * 2 ** 20))).rejects.toThrow('ENOSPC');
        await seller
            .post('/media')
            .attach('file', await samplePhoto(), 'photo.jpg')
            .expect(503);
        expect(await readdir(`${disk}/photos`)).toEqual(before);

        await rm(`${disk}/filler`);
        await seller.publish({ photos: [await seller.upload()] });
    });
});

it('refuses a second server on the same embedded folder', async () => {
    const { variables } = await serverOn('embedded');
    await expect(spawnServer(variables)).rejects.toThrow('in use by a running server');
});

const countListings = async ({ url }) => (await (await fetch(`${url}/listings`)).json()).items.length;

it('reuses no reply from before a crash of PostgreSQL, which gives out unlogged transaction ids again', async () => {
    const server = await serverOn('PostgreSQL');
    const seller = await signUp(server.url);
    const { id } = await seller.publish();
    const backend = new pg.Client(server.variables.DATABASE_URL).on('error', () => undefined);
    await backend.connect();
    const [{ pid }] = (await backend.query('select pg_backend_pid() as pid')).rows;
    for (let taken = 0; taken < 50; taken++) await backend.query('begin; select pg_current_xact_id(); rollback');
    for (let read = 0; read < 3; read++) expect(await countListings(server)).toBe(1);

    process.kill(pid, 'SIGKILL');
    await eventually(async () => expect(server.output()).toContain('database connection lost'));
    await eventually(() => seller.patch(`/listings/${id}`, { status: 'paused' }).expect(200));
    expect(await countListings(server)).toBe(0);
});

it('reuses no reply from before a restore', async () => {
    const [source, target] = [await serverOn('PostgreSQL'), await serverOn('PostgreSQL')];
    await (await signUp(source.url)).publish();
    for (let read = 0; read < 3; read++) expect(await countListings(target)).toBe(0);
    const folder = `${source.variables.DATA_DIR}/backup`;
    await runCommand(source.variables, 'backup', folder);
    await runCommand(target.variables, 'restore', folder);
    expect(await countListings(target)).toBe(1);
});

it('takes 20 uploads at the limits at once in under 1 GB', async () => {
    const server = await serverOn('PostgreSQL');
    const seller = await signUp(server.url);
    const grain = sharp(randomBytes(700 * 700 * 3), { raw: { width: 700, height: 700, channels: 3 } });
    // A progressive JPEG has to be decoded whole, which is the worst case for memory.
    const picture = await grain
        .resize(8360, 8360)
        .jpeg({ quality: 40, progressive: true, chromaSubsampling: '4:4:4' })
        .toBuffer();
    const file = Buffer.concat([picture, Buffer.alloc(15 * 2 ** 20 - picture.length)]);

    await Promise.all(Array.from({ length: 20 }, () => seller.upload(file)));

    const peakMb = Number(/VmHWM:\s+(\d+)/.exec(await readFile(`/proc/${server.pid()}/status`, 'utf8'))?.[1]) / 1024;
    process.stdout.write(`Peak memory with 20 uploads: ${Math.round(peakMb)} MB\n`);
    expect(peakMb).toBeLessThan(1000);
});
