import { cp, rm, truncate } from 'node:fs/promises';
import path from 'node:path';
import { previewOf } from '@mercado-textil/domain';
import { sql } from 'kysely';
import { readSettings } from '../../src/config/settings';
import { startServer } from '../../src/server';
import { backUp } from '../../src/services/backup/backup.service';
import { restore } from '../../src/services/backup/restore.service';
import { clientFor } from '../support/client';
import { emptyStore } from '../support/database';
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

it.each([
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
});
