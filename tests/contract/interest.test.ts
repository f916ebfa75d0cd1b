import { randomUUID } from 'node:crypto';
import { contactMessage, marketDay, whatsappLink } from '@mercado-textil/domain';
import fc from 'fast-check';
import { sql } from 'kysely';
import { transact } from '../../src/context';
import { notifyMembers } from '../../src/services/interest/notifications.service';
import { remindOfStaleListings } from '../../src/services/interest/reminders.service';
import { useServer } from '../support/server';
import { listenAs } from '../support/sockets';

const server = useServer();

const times = <T>(count: number, call: (index: number) => PromiseLike<T>) =>
    Promise.all(Array.from({ length: count }, (_, index) => call(index)));
const items = async (member, path, query = {}) => (await member.get(path, query).expect(200)).body.items;
const texts = async (member) => (await items(member, '/notifications')).map(({ text }) => text);
const block = (blockerId, blockedId) => server.db.insertInto('blocks').values({ blockerId, blockedId }).execute();

async function deal(changes = {}, sellerColumns = {}) {
    const seller = await server.member(sellerColumns);
    const buyer = await server.member({ businessName: 'Confecciones Sol', state: 'JAL' });
    const listing = await seller.publish(changes);
    return {
        seller,
        buyer,
        listing,
        heart: `/favorites/${listing.id}`,
        send: (member, type, more = {}) => member.post('/events', { listingId: listing.id, type, ...more }),
        read: async () => (await seller.get(`/listings/${listing.id}`)).body,
        async edit(edits) {
            await seller.patch(`/listings/${listing.id}`, edits).expect(200);
            await server.settle();
        },
    };
}

describe('views', () => {
    it('counts each viewer once a day, also at once, and never the owner', async () => {
        const { seller, buyer, listing, send, read } = await deal();
        await times(10, () => send(buyer, 'view').expect(200));
        await times(10, (index) => send(server.guest, 'view', { installId: `install-${index % 3}` }).expect(200));
        await send(seller, 'view').expect(200);
        await send(await server.member(), 'view', { installId: 'install-0' }).expect(200);
        expect((await read()).viewCount).toBe(4);

        const events = await server.db.selectFrom('events').selectAll().where('listingId', '=', listing.id).execute();
        expect(events.map(({ actorState }) => actorState).sort()).toEqual(['JAL', null, null, null]);
        expect(events[0].day).toBe(marketDay(new Date()));
        expect(JSON.stringify(events)).not.toContain('install');

        await sql`update events set day = day - 1 where listing_id = ${listing.id}`.execute(server.db);
        await send(buyer, 'view').expect(200);
        expect((await read()).viewCount).toBe(5);
    });

    it('needs an install id from a guest, and a listing that can be opened', async () => {
        const { buyer, send, edit } = await deal();
        expect((await send(server.guest, 'view').expect(400)).body.error.fields).toHaveProperty('installId');
        await send(buyer, 'favorite').expect(400);
        await buyer.post('/events', { listingId: randomUUID(), type: 'view' }).expect(404);
        await edit({ status: 'paused' });
        await send(buyer, 'view').expect(404);
    });
});

describe('contacts', () => {
    it('answers with a WhatsApp link that names the listing, whatever its characters', async () => {
        const title = 'Tela 100% & "más" #1 + 😀?';
        const { seller, buyer, listing, send } = await deal({ title });
        const url = new URL((await send(buyer, 'contact_whatsapp', { question: 'samples' }).expect(200)).body.url);
        expect(url.origin + url.pathname).toBe(`https://wa.me/${seller.user.whatsapp?.slice(1)}`);
        expect(url.searchParams.get('text')?.split('\n')).toEqual([
            'Hola, te escribo de Confecciones Sol. Vi tu anuncio en Mercado Textil:',
            `${title} ($80 por metro)`,
            '¿Me puedes mandar muestras?',
            `${server.url}/anuncio/${listing.id}`,
        ]);
    });

    it('carries any title through the link', () => {
        const options = { link: 'https://example.test/anuncio/1', sender: 'Sol', language: 'es' } as const;
        fc.assert(
            fc.property(fc.string({ unit: 'grapheme' }), (title) => {
                const text = contactMessage({ kind: 'request', title, price: null, unit: 'kilo' }, options);
                expect(new URL(whatsappLink('+525550000000', text)).searchParams.get('text')).toBe(text);
                expect(text).toContain(`que buscas:\n${title} (Presupuesto: A convenir)`);
            }),
        );
    });

    it('gives a call link only when there is a call number', async () => {
        const withNumber = await deal({}, { callPhone: '+522225001234' });
        await withNumber.send(withNumber.buyer, 'contact_call').expect(200, { url: 'tel:+522225001234' });
        const { buyer, send, read } = await deal();
        await send(buyer, 'contact_call').expect(409);
        expect((await read()).contactCount).toBe(0);
    });

    it('refuses guests, owners, the unready, the suspended, the blocked, and sold listings', async () => {
        const { seller, buyer, send, read, edit } = await deal();
        const noProfile = { businessName: null, businessType: null, state: null, municipality: null, whatsapp: null };
        const blocked = await server.member({ role: 'moderator' });
        await block(seller.id, blocked.id);
        const refusal = async (member) => (await send(member, 'contact_whatsapp')).body.error.code;

        expect(await refusal(server.guest)).toBe('sign_in_required');
        expect(await refusal(seller)).toBe('own_listing');
        expect(await refusal(await server.member(noProfile))).toBe('profile_required');
        expect(await refusal(await server.member({ status: 'suspended' }))).toBe('suspended');
        expect(await refusal(blocked)).toBe('listing_not_found');
        await edit({ status: 'sold' });
        expect(await refusal(buyer)).toBe('listing_sold');
        expect((await read()).contactCount).toBe(0);
    });

    it('counts every contact exactly, among views and favorites in both directions', async () => {
        const { seller, buyer, listing, heart, send, read } = await deal();
        const theirs = await buyer.publish();
        await times(15, () =>
            Promise.all([
                send(buyer, 'contact_whatsapp').expect(200),
                send(buyer, 'view').expect(200),
                buyer.put(heart).expect(200),
                seller.post('/events', { listingId: theirs.id, type: 'contact_whatsapp' }).expect(200),
            ]),
        );
        expect(await read()).toMatchObject({ contactCount: 15, viewCount: 1, favoriteCount: 1 });
        expect((await items(seller, '/notifications')).map(({ count }) => count).sort()).toEqual([1, 15]);
        await buyer.get('/me/marks').expect(200, { favorites: [listing.id], contacted: [listing.id] });
        expect(await items(buyer, '/me/contacted')).toMatchObject([{ id: listing.id }]);
    });

    it('counts a contact once when it is repeated with its idempotency key', async () => {
        const { seller, buyer, send, read } = await deal();
        const contact = (key: string, more = {}) =>
            send(buyer, 'contact_whatsapp', more).set('Idempotency-Key', key).expect(200);
        const [first, repeat] = await Promise.all([contact('one'), contact('one')]);
        expect(repeat.body).toEqual(first.body);
        expect(await read()).toMatchObject({ contactCount: 1 });
        expect(await items(seller, '/notifications')).toMatchObject([{ count: 1 }]);
        expect(await items(seller, '/me/leads')).toMatchObject([{ count: 1 }]);

        await contact('two');
        await contact('one', { question: 'shipping' });
        expect(await read()).toMatchObject({ contactCount: 3 });
    });

    it('stops at 100 different posters a day, also at once, but not for one already contacted', async () => {
        const buyer = await server.member();
        const contact = ({ id }) => buyer.post('/events', { listingId: id, type: 'contact_whatsapp' });
        const listings = await times(104, async () => (await server.member()).publish());
        const replies = await Promise.all(listings.map(contact));
        const refused = replies.filter(({ status }) => status !== 200);
        expect(refused.map(({ status }) => status)).toEqual([429, 429, 429, 429]);
        expect(Number(refused[0].headers['retry-after'])).toBeLessThanOrEqual(24 * 3600);
        await contact(listings[replies.findIndex(({ status }) => status === 200)]).expect(200);
    });
});

describe('favorites', () => {
    it('keeps a private note and the saved price, and an undo brings both back', async () => {
        const { seller, buyer, heart, read, edit } = await deal();
        await buyer.put(heart, { note: 'Para la línea de otoño' }).expect(200);
        await edit({ price: 90 });
        await times(3, () => buyer.delete(heart).expect(204));
        expect(await items(buyer, '/favorites')).toEqual([]);
        expect((await read()).favoriteCount).toBe(0);

        const { body } = await buyer.put(heart).expect(200);
        expect(body).toMatchObject({ note: 'Para la línea de otoño', savedPrice: 80, price: 90 });
        await buyer.put(heart, { note: 'a'.repeat(301) }).expect(400);
        await seller.put(heart).expect(403);
    });

    it('tells the owner once, however often the heart is toggled', async () => {
        const { seller, buyer, heart, read } = await deal();
        for (let round = 0; round < 3; round++) {
            await buyer.delete(heart).expect(204);
            await sql`update dropped_favorites set dropped_at = now() - interval '1 hour'`.execute(server.db);
            await buyer.put(heart).expect(200);
        }
        expect(await texts(seller)).toEqual(['Confecciones Sol guardó tu anuncio “Mezclilla rígida 14 oz”']);
        expect((await read()).favoriteCount).toBe(1);
    });

    it('searches titles and notes, filters by category, and pages', async () => {
        const { seller, buyer, listing, heart } = await deal();
        const machine = await seller.publish({ title: 'Siruba 747', category: 'machinery', subcategory: 'overlock' });
        await buyer.put(heart);
        await buyer.put(`/favorites/${machine.id}`, { note: 'Preguntar por el envío' });
        const found = async (query) => (await items(buyer, '/favorites', query)).map(({ id }) => id);

        expect(await found({ q: 'RIGIDA mezcl' })).toEqual([listing.id]);
        expect(await found({ q: 'envio siruba' })).toEqual([machine.id]);
        expect(await found({ q: '%' })).toEqual([]);
        expect(await found({ category: 'fabrics' })).toEqual([listing.id]);
        const { body } = await buyer.get('/favorites', { limit: 1 });
        expect([body.items[0].id, ...(await found({ cursor: body.nextCursor }))]).toEqual([machine.id, listing.id]);
    });

    it('keeps a card of a closed listing that shows nothing new', async () => {
        const { seller, buyer, listing, heart, edit } = await deal();
        await buyer.put(heart);
        await edit({ status: 'paused' });
        await edit({ title: 'Cambio secreto', price: 5, photos: [await seller.upload()] });
        const asSaved = { title: listing.title, price: 80, thumbnail: null, quantityLeft: null };
        expect(await items(buyer, '/favorites')).toMatchObject([{ ...asSaved, status: 'paused' }]);
        expect(await items(buyer, '/favorites', { q: 'secreto' })).toEqual([]);
        await (await server.member()).put(heart).expect(404);

        await seller.delete(`/listings/${listing.id}`).expect(200);
        expect(await items(buyer, '/favorites')).toMatchObject([{ ...asSaved, status: 'removed' }]);
    });

    it('hides favorites, contacts and notifications across a block', async () => {
        const { seller, buyer, heart, send } = await deal();
        await buyer.put(heart);
        await send(buyer, 'contact_whatsapp');
        await block(buyer.id, seller.id);
        expect(await items(buyer, '/favorites')).toEqual([]);
        expect(await items(buyer, '/me/contacted')).toEqual([]);
        await buyer.get('/me/marks').expect(200, { favorites: [], contacted: [] });
        await buyer.put(heart).expect(404);
        await seller.get('/notifications').expect(200, { items: [], nextCursor: null, unread: 0 });
    });

    it('loses the count and the name of a deleted account, even in mid-call', async () => {
        const { seller, buyer, heart, send, read } = await deal();
        await buyer.put(heart);
        const calls = times(10, () => send(buyer, 'contact_whatsapp'));
        await send(buyer, 'view');
        await server.db.deleteFrom('users').where('id', '=', buyer.id).execute();
        const statuses = (await calls).map(({ status }) => status);
        expect(statuses.filter((status) => status !== 200 && status !== 401)).toEqual([]);
        const contactCount = statuses.filter((status) => status === 200).length;
        expect(await read()).toMatchObject({ favoriteCount: 0, contactCount });
        expect(await texts(seller)).toEqual(
            Array(Math.min(contactCount, 1) + 1).fill(expect.stringMatching(/^Alguien /)),
        );
    });
});

describe('price drops', () => {
    it('tells savers of a lower price in the same unit, in one row a day', async () => {
        const { buyer, heart, edit } = await deal();
        await buyer.put(heart);
        for (const price of [70, 75, 70]) await edit({ price });
        await edit({ title: 'Mezclilla' });
        await edit({ price: 60, unit: 'kilo' });
        await edit({ price: null });
        await edit({ price: 50 });
        expect(await texts(buyer)).toEqual(['“Mezclilla” bajó de $80 a $70 por metro']);
    });

    it('tells of a cut made while paused on resuming, and never across a block', async () => {
        const { seller, buyer, heart, edit } = await deal();
        const blocked = await server.member();
        await Promise.all([buyer.put(heart), blocked.put(heart)]);
        await block(seller.id, blocked.id);
        await edit({ status: 'paused' });
        await edit({ price: 64.5 });
        expect(await texts(buyer)).toEqual([]);
        await edit({ status: 'active' });
        expect(await texts(buyer)).toEqual([expect.stringContaining('$64.50')]);
        expect(await server.db.selectFrom('notifications').where('userId', '=', blocked.id).execute()).toEqual([]);
    });
});

describe('alerts', () => {
    const alertsOf = (events) => events.filter(({ alert }) => alert).length;

    it('sends every notification to the socket, and alerts once per listing per hour', async () => {
        const { seller, buyer, listing, heart, send } = await deal({}, { language: 'en' });
        const socket = await listenAs(server.url, seller.accessToken);
        await times(5, () => send(buyer, 'contact_whatsapp'));
        await buyer.put(heart);
        const events = await socket.next(6);
        expect(events[0]).toMatchObject({ type: 'contact', listingId: listing.id });
        expect(events[0].text).toBe('Confecciones Sol contacted you about “Mezclilla rígida 14 oz”');
        expect(alertsOf(events)).toBe(1);

        await sql`update hourly_alerts set sent_at = sent_at - interval '1 hour'`.execute(server.db);
        await send(buyer, 'contact_whatsapp');
        expect(alertsOf(await socket.next(7))).toBe(2);
        socket.close();
    });

    it('lists a muted type without alerting, and keeps the hour for another', async () => {
        const { seller, buyer, heart, send } = await deal({}, { mutedAlerts: ['favorite'] });
        const socket = await listenAs(server.url, seller.accessToken);
        await buyer.put(heart);
        await send(buyer, 'contact_whatsapp');
        expect(await socket.next(2)).toMatchObject([{ alert: false }, { alert: true }]);
        socket.close();
    });

    it('alerts of suggestions 5 times a day, once each, and only after the commit', async () => {
        const buyer = await server.member();
        const socket = await listenAs(server.url, buyer.accessToken);
        const listings = await times(8, async () => (await server.member()).publish());
        const notice = ({ id }) => [{ userId: buyer.id, type: 'saved_search' as const, listingId: id }];
        const rolledBack = transact(server.context, async (trx) => {
            await notifyMembers(trx, notice(listings[0]));
            throw new Error('rolled back');
        });
        await expect(rolledBack).rejects.toThrow('rolled back');
        await times(16, (index) => transact(server.context, (trx) => notifyMembers(trx, notice(listings[index % 8]))));

        const events = await socket.next(8);
        const listed = await items(buyer, '/notifications');
        expect(events.map(({ id }) => id).sort()).toEqual(listed.map(({ id }) => id).sort());
        expect([events.length, alertsOf(events)]).toEqual([8, 5]);
        socket.close();
    });

    it('marks one, those up to an instant, or all as read, and only one’s own', async () => {
        const { seller, buyer, send } = await deal();
        for (let count = 0; count < 4; count++) await send(await server.member(), 'contact_whatsapp');
        const [newest, , older] = await items(seller, '/notifications');
        await buyer.post('/notifications/read', { id: newest.id }).expect(200);
        await seller.post('/notifications/read', { upTo: older.createdAt }).expect(200, { unread: 2 });
        await seller.post('/notifications/read', { id: newest.id }).expect(200, { unread: 1 });
        await seller.post('/notifications/read').expect(200, { unread: 0 });
    });

    it('asks "¿Sigue disponible?" once for each confirmation that is 30 days old', async () => {
        const { seller, listing, read, edit } = await deal();
        async function remindAfter(days: number) {
            const confirmedAt = new Date(Date.now() - days * 86_400_000);
            await server.db.updateTable('listings').set({ confirmedAt }).where('id', '=', listing.id).execute();
            await times(2, () => remindOfStaleListings(server.context));
            return texts(seller);
        }
        expect(await remindAfter(29)).toEqual([]);
        expect(await remindAfter(31)).toEqual(['¿Sigue disponible? Confirma “Mezclilla rígida 14 oz”']);
        expect((await read()).status).toBe('active');
        await edit({});
        await remindOfStaleListings(server.context);
        expect(await texts(seller)).toHaveLength(1);
        expect(await remindAfter(30.5)).toHaveLength(2);
    });
});

describe('the shared page', () => {
    it('has Open Graph tags, keeps markup as text, and carries no number or script', async () => {
        const { seller, listing, edit } = await deal({ title: '"><script>alert(1)</script>', description: '<b>ojo' });
        const photo = await seller.upload();
        await edit({ photos: [photo] });
        const { text } = await server.guest.get(`/anuncio/${listing.id}`).expect(200).expect('Content-Type', /html/);
        expect(text).toContain('property="og:title" content="&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt;"');
        expect(text).toContain('property="og:description" content="$80 por metro · Nuevo · 50 metros · Tehuacán');
        expect(text).toContain(`property="og:image" content="${photo}"`);
        expect(text).not.toMatch(/<script|<b>ojo/);
        expect(text).not.toContain(seller.user.whatsapp?.slice(3));
    });

    it('answers a friendly 404 for what a guest may not open', async () => {
        const { listing, edit } = await deal();
        await edit({ status: 'paused' });
        for (const id of [listing.id, randomUUID(), 'nada']) {
            const { text } = await server.guest.get(`/anuncio/${id}`).expect(404);
            expect(text).toContain('Ver otros anuncios');
            expect(text).not.toContain(listing.title);
        }
    });
});
