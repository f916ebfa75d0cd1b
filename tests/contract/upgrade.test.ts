import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { readSettings } from '../../src/config/settings';
import { closeContext, openContext } from '../../src/context';
import { startServer } from '../../src/server';
import { backUp } from '../../src/services/backup/backup.service';
import { backupPaths } from '../../src/services/backup/layout';
import { loadBackup, readManifest, restore } from '../../src/services/backup/restore.service';
import recorded from '../fixtures/release-1.1.0/replies.json';
import { clientFor } from '../support/client';
import { emptyStore } from '../support/database';
import { SMALL_LIST, csv, previewList } from '../support/priceLists';
import { SAMPLE_OFFER } from '../support/samples';
import { SAMPLE_PASSWORD } from '../support/signUp';
import { notificationsOf } from '../support/trust';

// Release 1.1.0 made this sample market through its API, and gave the recorded replies. Neither is ever regenerated.
const BACKUP = path.join(__dirname, '../fixtures/release-1.1.0/backup');
const SIGNING_KEY = 'a sample signing key, for tests only';
const { listings, lastSale } = recorded;

const settingsOf = (store) => readSettings({ ...store.variables, SIGNING_KEY, PORT: '0', LOG_LEVEL: 'error' });

/** The store as that release left it, which the server then migrates as it starts. */
async function leaveUnmigrated(settings) {
    const manifest = await readManifest(backupPaths(BACKUP).manifest);
    const context = await openContext(settings, '010_search_steps');
    await loadBackup(context, BACKUP, manifest).finally(() => closeContext(context));
}

function useUpgraded(fill) {
    const market = { as: {} };
    beforeAll(async () => {
        market.store = await emptyStore();
        await fill(settingsOf(market.store));
        market.server = await startServer(settingsOf(market.store));
        await market.server.settle();
        const { db, publicUrl } = market.server.context;
        // Sign-ins lapse and sales become final, however long ago the fixture was made.
        await sql`update sessions set refreshed_at = now(); update sales set created_at = now()`.execute(db);
        market.as.guest = clientFor(publicUrl);
        for (const [name, refreshToken] of Object.entries(recorded.refreshTokens)) {
            const { body } = await market.as.guest.post('/auth/refresh', { refreshToken }).expect(200);
            market.as[name] = clientFor(publicUrl, body.accessToken);
        }
    });
    afterAll(async () => {
        await market.server.stop();
        await market.store.remove();
    });
    return market;
}

function itGivesTheRecordedReplies({ as }) {
    it.each(recorded.replies)('answers $as at $path as that release did', async (reply) => {
        const { text } = await as[reply.as].get(reply.path).expect(200);
        // Addresses were recorded as paths, and a hidden listing's photos now have a signature in theirs.
        const body = JSON.parse(text.replace(/http:\/\/[^/]+/g, '').replace(/\/media\/[\w-]+\//g, '/media/'));
        // Its reporters had deleted their accounts, which left no case for a moderator to decide.
        const restored = (key, value) =>
            value?.id === listings.orphaned ? { ...value, status: 'active', hiddenReason: null } : value;
        expect(body).toMatchObject(JSON.parse(JSON.stringify(reply.body), restored));
    });
}

describe('a store of release 1.1.0', () => {
    const market = useUpgraded(leaveUnmigrated);
    const { as } = market;
    const keyed = (request, key) => request.set('Idempotency-Key', key);
    itGivesTheRecordedReplies(market);

    it('serves its photos and documents', async () => {
        const { items } = (await as.seller.get('/me/listings')).body;
        const photos = [(await as.seller.get('/me')).body.logoUrl, ...items.flatMap((listing) => listing.photos)];
        expect(photos).toHaveLength(3);
        for (const url of photos) await as.guest.get(new URL(url).pathname).expect(200);
        const { request } = (await as.waiting.get('/verification')).body;
        await as.moderator.get(`/verification/${request.id}/document`).expect(200);
    });

    it('runs the task that was pending', async () => {
        expect(await notificationsOf(as.waiting)).toMatchObject([
            { type: 'saved_search', listingId: listings.unannounced },
        ]);
    });

    it('does not announce a listing again to whoever was told of it', async () => {
        const before = await notificationsOf(as.buyer);
        for (const status of ['paused', 'active'])
            await as.seller.patch(`/listings/${listings.active}`, { status }).expect(200);
        await market.server.settle();
        expect(await notificationsOf(as.buyer)).toEqual(before);
    });

    it('honours its idempotency keys, and reopens a sold-out listing', async () => {
        const { body } = await keyed(as.seller.post('/listings', SAMPLE_OFFER), 'first-post').expect(201);
        expect(body.id).toBe(listings.active);
        const sale = as.seller.post(`/listings/${listings.soldOut}/sales`, { quantity: 2 });
        await keyed(sale, 'first-sale').expect(201, lastSale);
        await as.seller.delete(`/sales/${lastSale.sale.id}`).expect(200, { quantityLeft: 2, status: 'active' });
    });

    it('keeps its passwords, its bars and its takedowns', async () => {
        const signIn = (email, create) => as.guest.post('/auth/login', { email, password: SAMPLE_PASSWORD, create });
        await signIn('seller@example.com', false).expect(200);
        expect((await signIn('barred+1@example.com', true)).body.error.code).toBe('identity_barred');
        await as.guest.get(`/listings/${listings.ofSuspended}`).expect(404);
        await as.guest.get(`/listings/${listings.hidden}`).expect(404);
        await as.seller.post('/listings', { ...SAMPLE_OFFER, subcategory: 'licra', title: 'Licra suplex' }).expect(409);
    });

    it('is then backed up with rows in every table added since, and restores row for row', async () => {
        const { context } = market.server;
        await previewList(as.seller, csv([...SMALL_LIST, ['N-4', 'Manta cruda\0 🧵', 30, 'metro', 5]]));
        await as.buyer.publish({ description: 'Deposita un anticipo a la CLABE 002010077777777771' });
        await as.seller.patch(`/listings/${listings.active}`, { price: 70 }).expect(200);
        await as.buyer.post('/events', { listingId: listings.active, type: 'contact_whatsapp' }).expect(200);
        await as.moderator.post('/moderation/synonyms', { words: 'dril', alsoFinds: 'gabardina' }).expect(201);
        await sql`
            insert into digests (user_id, enabled, stop_token) select id, true, id from users;
            insert into proved_addresses select id from users;
            insert into search_misses values ('offer', 'tul', 'tul', 3, current_date)`.execute(context.db);
        await market.server.settle();

        const [first, second] = ['first', 'second'].map((name) => path.join(context.settings.DATA_DIR, name));
        const saved = await backUp(context, first);
        const released = await readManifest(backupPaths(BACKUP).manifest);
        expect(Object.keys(saved.rows).filter((table) => !(table in released.rows) && !saved.rows[table])).toEqual([]);

        const target = await emptyStore();
        try {
            await restore(settingsOf(target), first);
            const copy = await openContext(settingsOf(target));
            expect((await backUp(copy, second).finally(() => closeContext(copy))).files).toBe(saved.files);
        } finally {
            await target.remove();
        }
        const rowsOf = async (folder, table) =>
            (await readFile(backupPaths(folder).rowsOf(table), 'utf8')).split('\n').sort();
        // A restore starts the log of changes afresh.
        for (const table of Object.keys(saved.rows).filter((name) => name !== 'search_changes'))
            expect({ table, rows: await rowsOf(second, table) }).toEqual({ table, rows: await rowsOf(first, table) });
    });
});

describe('a backup of release 1.1.0', () => {
    itGivesTheRecordedReplies(useUpgraded((settings) => restore(settings, BACKUP)));
});
