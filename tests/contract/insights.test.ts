import { MAX_SYNONYMS, marketDay } from '@mercado-textil/domain';
import { sql } from 'kysely';
import { startServer } from '../../src/server';
import { MOST_A_DAY_EACH, MOST_KEPT, listMissedSearches } from '../../src/services/insights/missedSearches.service';
import { clientFor } from '../support/client';
import { useServer } from '../support/server';

const onPostgres = process.env.TEST_DATABASE_URL ? it : it.skip;
const server = useServer();
let moderator;
let seller;
let buyer;

beforeEach(async () => {
    await server.settle();
    // Counts the last test's failed searches, which would otherwise wait in memory.
    await listMissedSearches(server.context);
    await sql`delete from users`.execute(server.db);
    await sql`truncate search_misses, events`.execute(server.db);
    await sql`delete from synonyms`.execute(server.db);
    moderator = await server.member({ role: 'moderator' });
    [seller, buyer] = [await server.member(), await server.member()];
});

const search = async (member, q, filters = {}) =>
    (await member.get(`/listings?${new URLSearchParams({ q, ...filters })}`).expect(200)).body;
const titles = async (q) => (await search(buyer, q)).items.map(({ title }) => title);
const misses = async () =>
    (await moderator.get('/moderation/missed-searches').expect(200)).body.items.map(({ words, searchers }) => [
        words,
        searchers,
    ]);
const add = async (words, alsoFinds) =>
    (await moderator.post('/moderation/synonyms', { words, alsoFinds }).expect(201)).body;
const offer = (title) => seller.publish({ title, description: '' });

test('weeks count members, published listings and contacts from Monday in Mexico City', async () => {
    const [recent, old] = [await offer('Mezclilla azul'), await offer('Mezclilla negra')];
    await seller.publish({ status: 'draft' });
    await buyer.post('/events', { listingId: recent.id, type: 'view' }).expect(200);
    await buyer.post('/events', { listingId: recent.id, type: 'contact_whatsapp' }).expect(200);
    const sundayNight = sql`
        date_trunc('week', now() at time zone 'America/Mexico_City') at time zone 'America/Mexico_City' - interval '1 minute'`;
    await sql`update listings set created_at = ${sundayNight} where id = ${old.id}`.execute(server.db);
    await sql`update users set created_at = ${sundayNight} where id = ${seller.id}`.execute(server.db);

    const { items } = (await moderator.get('/moderation/weeks').expect(200)).body;
    expect(items).toHaveLength(12);
    expect(items.slice(0, 3)).toMatchObject([
        { members: 2, listings: 1, contacts: 1 },
        { members: 1, listings: 1, contacts: 0 },
        { members: 0, listings: 0, contacts: 0 },
    ]);
    expect(new Date(items[0].start).getUTCDay()).toBe(1);
});

describe('searches that found nothing', () => {
    test('count each searcher once, the commonest first, and store nothing of who asked', async () => {
        await offer('Mezclilla azul');
        for (const q of ['Rebozo', 'mezclilla', 'tafeta', 'rebozos', 'mezclilla', 'rebozo']) await search(buyer, q);
        await search(seller, 'tafetas en Puebla hasta $50');
        expect(await misses()).toEqual([
            [expect.stringMatching(/^tafetas?$/), 2],
            ['rebozo', 1],
        ]);
        await search(buyer, 'rebozo');
        const rows = await server.db.selectFrom('searchMisses').selectAll().where('key', '=', 'rebozo').execute();
        expect(rows).toEqual([
            { kind: 'offer', key: 'rebozo', words: 'rebozo', searchers: 1, lastDay: marketDay(new Date()) },
        ]);
    });

    test('leave out what only a filter hid, half-typed words, and what is found by now', async () => {
        await offer('Mezclilla azul');
        await search(buyer, 'mezclilla', { states: 'COL' });
        for (const q of ['taf', 'tafe', 'tafeta', 'tafet']) await search(buyer, q);
        expect(await misses()).toEqual([['tafeta', 1]]);
        await offer('Tafeta roja');
        expect(await misses()).toEqual([]);
    });

    test('mask phones and e-mail addresses before storing', async () => {
        for (const q of ['organza 55 1234 5678', '2221234567', 'lino ana@example.com']) await search(buyer, q);
        await misses();
        const rows = await server.db.selectFrom('searchMisses').select(['key', 'words']).orderBy('key').execute();
        expect(rows).toEqual([
            { key: 'lino', words: 'lino •••' },
            { key: 'organza', words: 'organza •••' },
        ]);
    });

    test('take few texts from one rival, and keep only the commonest recent ones', async () => {
        await sql`
            insert into search_misses
            select 'offer', 'fieltro ' || n, 'fieltro ' || n, 1, current_date - 2 from generate_series(1, ${sql.lit(MOST_KEPT)}) n
            union all values ('offer', 'tul', 'tul', 9, current_date - 40), ('offer', 'yute', 'yute', 3, current_date - 9)
        `.execute(server.db);
        for (let count = 0; count < 40; count++) {
            await search(buyer, `${100 + count} organza`);
            if (count % 8 === 0) await misses();
        }
        expect((await misses())[0]).toEqual(['yute', 3]);
        const keys = (await server.db.selectFrom('searchMisses').select('key').execute()).map(({ key }) => key);
        expect(keys).toHaveLength(MOST_KEPT);
        expect(keys).not.toContain('tul');
        expect(keys.filter((key) => key.includes('organza'))).toHaveLength(MOST_A_DAY_EACH);
    });
});

describe('a synonym', () => {
    test('applies at once, one way and among other words, until it is removed', async () => {
        await offer('Mezclilla negra 14 oz');
        await offer('Mezclilla azul 12 oz');
        await seller.publish({ title: 'Trapo de obrero gris', description: '', subcategory: 'gabardina' });
        expect(await titles('mezclilla')).toHaveLength(2);
        expect(await titles('trapos de obrero negro')).toEqual([]);

        const synonym = await add('Trapo obrero', 'mezclilla');
        expect(await titles('trapos de obrero negro')).toEqual(['Mezclilla negra 14 oz']);
        expect(await titles('trapo de obrero')).toHaveLength(3);
        expect(await titles('mezclilla')).toHaveLength(2);
        expect((await buyer.get('/search/counts?q=trapo+obrero')).body.total).toBe(3);
        expect(await misses()).toEqual([]);

        expect(await add('trapos de obrero', 'Mezclillas')).toEqual(synonym);
        expect((await moderator.get('/moderation/synonyms')).body.items).toEqual([synonym]);
        await moderator.delete(`/moderation/synonyms/${synonym.id}`).expect(204);
        await moderator.delete(`/moderation/synonyms/${synonym.id}`).expect(204);
        expect(await titles('trapos de obrero negro')).toEqual([]);
    });

    test('stops its word from being corrected, and is not applied to another synonym', async () => {
        await offer('Gabardina beige');
        await offer('Popelina blanca');
        expect((await search(buyer, 'gabardona')).correctedQuery).toBe('gabardina');
        await add('gabardona', 'popelina');
        await add('popelina', 'gabardina');
        expect(await search(buyer, 'gabardona')).not.toHaveProperty('correctedQuery');
        expect(await titles('gabardona')).toEqual(['Popelina blanca']);
    });

    onPostgres('applies to the very next search on another server', async () => {
        await offer('Mezclilla azul');
        const other = await startServer(server.context.settings);
        const found = async () => (await search(clientFor(`http://127.0.0.1:${other.port}`), 'chiluca')).items.length;
        try {
            expect(await found()).toBe(0);
            const { id } = await add('chiluca', 'mezclilla');
            expect(await found()).toBe(1);
            await moderator.delete(`/moderation/synonyms/${id}`).expect(204);
            expect(await found()).toBe(0);
        } finally {
            await other.stop();
        }
        expect(await misses()).toEqual([['chiluca', 1]]);
    });

    test.each(['chiluca', 'chilucas negras', 'tela negra chiluca', 'trapo de obrero', 'gabardona'])(
        'reaches the search “%s”, saved before it',
        async (q) => {
            await buyer.post('/saved-searches', { filters: { q } }).expect(201);
            for (const words of ['chiluca', 'trapo obrero', 'gabardona']) await add(words, 'mezclilla');
            const listing = await offer('Mezclilla negra');
            await server.settle();
            expect((await buyer.get('/notifications')).body.items).toMatchObject([
                { type: 'saved_search', listingId: listing.id },
            ]);
        },
    );

    test.each([
        ['de la', 'mezclilla', 'synonym_not_a_name'],
        ['chiluca en Puebla', 'mezclilla', 'synonym_not_a_name'],
        ['chiluca', 'mezclilla o gabardina', 'synonym_not_a_name'],
        ['Botón', 'botones', 'synonym_repeats_words'],
    ])('from “%s” to “%s” is refused', async (words, alsoFinds, code) => {
        const { body } = await moderator.post('/moderation/synonyms', { words, alsoFinds }).expect(400);
        expect(body.error.code).toBe(code);
    });

    test('past the limit is refused', async () => {
        await sql`insert into synonyms (words, also_finds, key)
            select 'clave ' || n, 'lino', n from generate_series(1, ${sql.lit(MAX_SYNONYMS)}) n`.execute(server.db);
        await moderator.post('/moderation/synonyms', { words: 'chiluca', alsoFinds: 'mezclilla' }).expect(409);
    });
});
