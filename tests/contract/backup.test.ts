import { createSecretKey, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, readFile, readdir, rm, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { previewOf } from '@mercado-textil/domain';
import { sql } from 'kysely';
import { migrate } from '../../src/config/database';
import { openDiskStore } from '../../src/config/diskStore';
import { requireExistingKey } from '../../src/config/existingStore';
import { readSettings } from '../../src/config/settings';
import { StartupError } from '../../src/config/startupError';
import { startServer } from '../../src/server';
import { backUp } from '../../src/services/backup/backup.service';
import { restore } from '../../src/services/backup/restore.service';
import { clientFor } from '../support/client';
import { emptyStore } from '../support/database';
import { runCommand } from '../support/serverProcess';
import { SAMPLE_PASSWORD } from '../support/signUp';

// What release 1.0 stored. Every later release must open it, so it is never regenerated.
const FORMAT_1 = path.join(__dirname, '../fixtures/backup-format-1');

let store, settings, scratch;
beforeAll(async () => {
    store = await emptyStore();
    settings = readSettings({ ...store.variables, PORT: '0', LOG_LEVEL: 'error' });
    scratch = (name: string) => path.join(settings.DATA_DIR, name);
});
afterAll(() => store.remove());

/** What release 1.1 wrote when it was given the wrong DATA_DIR. */
async function withoutPhotos(folder: string) {
    await rm(`${folder}/photos`, { recursive: true });
    const manifest = JSON.parse(await readFile(`${folder}/manifest.json`, 'utf8'));
    await writeFile(`${folder}/manifest.json`, JSON.stringify({ ...manifest, files: 0 }));
}

it('backs up no store that does not exist, and makes none', async () => {
    const variables = { ...store.variables, DATA_DIR: scratch('mistyped') };
    await expect(runCommand(variables, 'backup', scratch('of nothing'))).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringContaining('There is no store'),
    });
    expect([scratch('mistyped'), scratch('of nothing')].filter(existsSync)).toEqual([]);
});

it.each([
    ['no photos saved', withoutPhotos, 'lacks 4 files'],
    ['no manifest', (folder) => rm(`${folder}/manifest.json`), 'not a whole backup'],
    ['rows missing', (folder) => truncate(`${folder}/rows/sales.jsonl`), 'incomplete'],
    ['a row cut short', (folder) => truncate(`${folder}/rows/sales.jsonl`, 40), 'incomplete'],
    ['photos missing', (folder) => rm(`${folder}/photos`, { recursive: true }), 'incomplete'],
])('refuses a backup with %s, and leaves the store empty', async (name, damage, message) => {
    await cp(FORMAT_1, scratch(name), { recursive: true });
    await damage(scratch(name));
    await expect(restore(settings, scratch(name))).rejects.toThrow(message);
});

describe('a restored format 1 backup', () => {
    let server, seller, buyer;

    beforeAll(async () => {
        await restore(settings, FORMAT_1);
        await expect(restore(settings, FORMAT_1)).rejects.toThrow('not empty');
        server = await startServer(settings);
        const signIn = async (email: string) => {
            const reply = clientFor(server.context.publicUrl).post('/auth/login', { email, password: SAMPLE_PASSWORD });
            return clientFor(server.context.publicUrl, (await reply.expect(200)).body.accessToken);
        };
        [seller, buyer] = [await signIn('seller@example.com'), await signIn('buyer@example.com')];
    });
    afterAll(() => server.stop());

    it('has its listings, photos, sales and interest', async () => {
        const [card] = (await buyer.get('/listings', { q: 'mesclilla' })).body.items;
        const { body: listing } = await buyer.get(`/listings/${card.id}`);
        expect(listing).toMatchObject({ title: 'Mezclilla rígida 14 oz', price: 80.5, attributes: { width: 1.5 } });
        expect(listing).toMatchObject({
            quantityInitial: 3.3,
            quantityLeft: 2.2,
            viewCount: 1,
            contactCount: 1,
            favoriteCount: 1,
        });
        for (const url of [listing.thumbnail, listing.photos[0], previewOf(listing.photos[0])])
            await buyer.get(new URL(url).pathname).expect(200);

        expect((await seller.get(`/listings/${card.id}/sales`)).body.items).toMatchObject([{ total: 88.55 }]);
        expect((await buyer.get('/favorites')).body.items).toMatchObject([{ id: card.id, note: 'Pedir muestra' }]);
        expect((await buyer.get('/saved-searches')).body.items).toMatchObject([{ filters: { q: 'overlock' } }]);
        expect((await seller.get('/me')).body).toMatchObject({ businessName: 'Taller de prueba', verified: 'pending' });
        const { items } = (await seller.get('/notifications')).body;
        expect(items.map(({ type }) => type)).toEqual(expect.arrayContaining(['contact', 'favorite']));
        expect((await sql`select sum(views) as views from daily_stats`.execute(server.context.db)).rows).toEqual([
            { views: 1 },
        ]);
    });

    it('shows an earlier contact as a lead that cannot be reached', async () => {
        const [lead] = (await seller.get('/me/leads')).body.items;
        expect(lead).toMatchObject({ count: 1, canReply: false, listing: { title: 'Mezclilla rígida 14 oz' } });
        await seller.post(`/listings/${lead.listing.id}/leads/${lead.userId}/reply`).expect(403);

        await seller.patch(`/listings/${lead.listing.id}`, { status: 'paused' }).expect(200);
        expect((await buyer.get('/me/contacted')).body.items).toMatchObject([{ status: 'paused', price: 80.5 }]);
    });

    it('takes new writes, and backs up again', async () => {
        const { id } = await seller.publish();
        await buyer.post('/events', { listingId: id, type: 'contact_whatsapp' });
        expect((await seller.get(`/listings/${id}/stats`, { days: 7 })).body.totals.contacts).toBe(1);

        expect(await backUp(server.context, scratch('again'))).toMatchObject({
            rows: { users: 2, listings: 3 },
            files: 4,
            missing: 0,
        });
        await expect(backUp(server.context, scratch('again'))).rejects.toThrow('not empty');
    });

    it('is not backed up with another signing key than the server’s', async () => {
        const stranger = { ...server.context, signingKey: createSecretKey(randomBytes(32)) };
        await expect(backUp(stranger, scratch('other key'))).rejects.toThrow('another signing key');
        const keyless = { ...settings, DATA_DIR: scratch('keyless') };
        expect(() => requireExistingKey(keyless)).toThrow('no signing key');
    });

    it('is backed up without its photos only on request, and that backup restores', async () => {
        const elsewhere = { ...server.context, files: await openDiskStore(scratch('no photos')) };
        await expect(backUp(elsewhere, scratch('lossy'))).rejects.toThrow('Photos in use that are not in');
        expect(await readdir(scratch('lossy'))).toEqual([]);

        const saved = await backUp(elsewhere, scratch('lossy'), { allowMissingPhotos: true });
        expect(saved).toMatchObject({ files: 0, missing: 4 });
        const target = await emptyStore();
        const restored = restore(readSettings({ ...target.variables, LOG_LEVEL: 'error' }), scratch('lossy'));
        expect(await restored.finally(target.remove)).toEqual(saved);
    });

    it('is refused in plain words once a newer release has migrated it', async () => {
        await sql`insert into kysely_migration values ('999_future', '2099-01-01')`.execute(server.context.db);
        const refusal = await migrate(server.context.db).catch((error) => error);
        expect(refusal).toBeInstanceOf(StartupError);
        expect(refusal.message).toContain('A newer release has upgraded this database (migration 999_future)');
    });
});
