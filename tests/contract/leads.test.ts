import { randomUUID } from 'node:crypto';
import { useServer } from '../support/server';

const server = useServer();

const items = async (member, path, query = {}) => (await member.get(path, query).expect(200)).body.items;
const linesOf = ({ body }) => new URL(body.url).searchParams.get('text')?.split('\n');
const REQUEST = { kind: 'request', title: 'Polos bordadas', unit: 'piece', price: null, quantity: 2000 };

async function deal(changes = {}, ownerColumns = {}) {
    const owner = await server.member({ businessName: 'Telas Luna', ...ownerColumns });
    const buyer = await server.member({ businessName: 'Confecciones Sol', state: 'JAL', municipality: 'Zapopan' });
    const listing = await owner.publish(changes);
    return {
        owner,
        buyer,
        listing,
        link: `${server.url}/anuncio/${listing.id}`,
        contact: (more = {}, member = buyer) =>
            member.post('/events', { listingId: listing.id, type: 'contact_whatsapp', ...more }),
        leads: (query = {}) => items(owner, `/listings/${listing.id}/leads`, query),
        reply: (member = buyer) => owner.post(`/listings/${listing.id}/leads/${member.id}/reply`),
    };
}

describe('the WhatsApp text', () => {
    const denim = {
        title: 'Mezclilla 12 oz',
        attributes: { color: 'Negro, Azul marino' },
        priceTiers: [{ from: 20, price: 75 }],
    };

    it('is in the recipient’s language, and has the sender, the color and the price of the quantity', async () => {
        const { contact, link } = await deal(denim, { language: 'en' });
        expect(linesOf(await contact({ color: 'navy', quantity: 25.5 }).expect(200))).toEqual([
            'Hello, this is Confecciones Sol. I saw your listing on Mercado Textil:',
            'Mezclilla 12 oz ($80 per meter)',
            'Volume prices: $75 from 20 meters',
            'Color: Navy',
            'Quantity: 25.5 meters ($75 per meter)',
            'I am interested.',
            link,
        ]);
    });

    it.each([
        [{ color: 'Rojo' }, 'color'],
        [{ quantity: 0 }, 'quantity'],
        [{ quantity: -1 }, 'quantity'],
        [{ quantity: 1e9 }, 'quantity'],
        [{ quote: { price: 70 } }, 'quote'],
    ])('refuses %j on an offer, and records nothing', async (more, field) => {
        const { contact, leads } = await deal(denim);
        expect((await contact(more).expect(400)).body.error.fields).toHaveProperty([field]);
        expect(await leads()).toEqual([]);
    });
});

describe('leads', () => {
    it('groups repeats into one row with no number, and writes back in the lead’s language', async () => {
        const { owner, buyer, listing, link, contact, leads, reply } = await deal({ attributes: { color: 'Negro' } });
        await contact({ color: 'Negro', quantity: 10, allowReply: true }).expect(200);
        await contact({ question: 'shipping', allowReply: true }).expect(200);
        const rows = await leads();
        expect(rows).toMatchObject([
            { userId: buyer.id, businessName: 'Confecciones Sol', state: 'JAL', municipality: 'Zapopan', count: 2 },
        ]);
        expect(rows[0]).toMatchObject({ question: 'shipping', color: 'Negro', quantity: 10, unit: 'meter' });
        expect(rows[0]).toMatchObject({ canReply: true, repliedAt: null });
        expect(JSON.stringify(rows)).not.toContain(buyer.user.whatsapp?.slice(3));

        await buyer.patch('/me', { language: 'en' }).expect(200);
        const answer = await reply().expect(200);
        expect(answer.body.url).toContain(`https://wa.me/${buyer.user.whatsapp?.slice(1)}?`);
        expect(linesOf(answer)).toEqual([
            'Hello, this is Telas Luna. You contacted me on Mercado Textil about:',
            listing.title,
            link,
        ]);
        expect((await leads())[0].repliedAt).toEqual(expect.any(String));
        expect((await owner.get(`/listings/${listing.id}`)).body.contactCount).toBe(2);
    });

    it('reaches nobody who only saved or viewed, did not allow it, or took it back', async () => {
        const { owner, buyer, listing, contact, leads, reply } = await deal();
        await buyer.put(`/favorites/${listing.id}`).expect(200);
        await contact({ type: 'view', allowReply: true }).expect(200);
        expect(await leads()).toEqual([]);
        await reply().expect(404);

        await contact().expect(200);
        const another = await owner.publish();
        await contact({ listingId: another.id, allowReply: true }).expect(200);
        expect(await leads()).toMatchObject([{ canReply: false }]);
        await reply().expect(403);

        for (const takeBack of [() => contact(), () => buyer.delete(`/me/contacted/${listing.id}/reply`)]) {
            await contact({ allowReply: true }).expect(200);
            await reply().expect(200);
            await takeBack();
            await reply().expect(403);
        }
    });

    it.each(['owner blocks', 'lead blocks', 'suspension', 'account deletion', 'listing deletion'])(
        'are gone, with their quotes, after: %s',
        async (cause) => {
            const { owner, buyer, listing, contact, leads, reply } = await deal(REQUEST);
            const moderator = await server.member({ role: 'moderator' });
            await contact({ allowReply: true, quote: { price: 90 } }).expect(200);
            await {
                'owner blocks': () => owner.post('/blocks', { userId: buyer.id }),
                'lead blocks': () => buyer.post('/blocks', { userId: owner.id }),
                suspension: () => moderator.put(`/moderation/suspended/${buyer.id}`),
                'account deletion': () => buyer.delete('/me'),
                'listing deletion': () => owner.delete(`/listings/${listing.id}`),
            }[cause]?.();
            expect(await leads()).toEqual([]);
            expect(await items(owner, '/me/leads')).toEqual([]);
            expect(await items(owner, '/me/leads', { userId: buyer.id })).toEqual([]);
            await reply().expect(404);
        },
    );

    it('can be answered while the listing is paused, but not once moderation has hidden it', async () => {
        const { owner, listing, link, contact, leads, reply } = await deal();
        await contact({ allowReply: true }).expect(200);
        await owner.patch(`/listings/${listing.id}`, { status: 'paused' }).expect(200);
        expect(linesOf(await reply().expect(200))).not.toContain(link);

        await owner.patch(`/listings/${listing.id}`, { status: 'active' }).expect(200);
        await (await server.member({ role: 'moderator' })).put(`/moderation/hidden/${listing.id}`).expect(204);
        expect(await leads()).toMatchObject([{ canReply: false }]);
        await reply().expect(403);
    });

    it('lists each member once across listings, page by page, and one member by listing', async () => {
        const { owner, buyer, listing, contact } = await deal();
        const [second, other] = [await owner.publish(), await server.member()];
        await contact().expect(200);
        await contact({}, other).expect(200);
        await contact({ listingId: second.id }).expect(200);

        const { body } = await owner.get('/me/leads', { limit: 1 }).expect(200);
        expect(body.items).toMatchObject([{ userId: buyer.id, listing: { id: second.id }, otherListings: 1 }]);
        const rest = await items(owner, '/me/leads', { cursor: body.nextCursor });
        expect(rest).toMatchObject([{ userId: other.id, otherListings: 0 }]);
        const theirs = await items(owner, '/me/leads', { userId: buyer.id });
        expect(theirs.map((lead) => lead.listing.id)).toEqual([second.id, listing.id]);
        expect(await items(other, '/me/leads', { userId: buyer.id })).toEqual([]);
    });

    it('leaves the buyer a card of a paused listing as it was, until a block', async () => {
        const { owner, buyer, listing, contact } = await deal();
        await contact({ allowReply: true }).expect(200);
        await owner.patch(`/listings/${listing.id}`, { status: 'paused', title: 'Título privado', price: 5 });
        expect(await items(buyer, '/me/contacted')).toMatchObject([
            { status: 'paused', title: listing.title, price: 80, allowReply: true },
        ]);
        await owner.post('/blocks', { userId: buyer.id }).expect(201);
        expect(await items(buyer, '/me/contacted')).toEqual([]);
    });
});

describe('quotes', () => {
    it('come back to the member who made them, and to no other', async () => {
        const { owner, buyer, listing, contact } = await deal(REQUEST);
        const [rival, offer] = [await server.member(), await owner.publish()];
        await contact({ quote: { price: 85, days: 12 } }).expect(200);
        await contact({ listingId: offer.id }).expect(200);
        await contact({}, rival).expect(200);

        const contacted = (member) => items(member, '/me/contacted', { listingId: listing.id });
        expect(await contacted(buyer)).toMatchObject([{ id: listing.id, quote: { price: 85, days: 12 } }]);
        expect((await contacted(rival)).map(({ quote }) => quote)).toEqual([undefined]);
        expect(await items(owner, '/me/listings', { kind: 'request' })).toMatchObject([{ id: listing.id }]);
    });

    it('go into the text and the notice, outlast a plain contact, and are replaced by a new one', async () => {
        const { owner, link, contact, leads } = await deal(REQUEST);
        const quote = { price: 85.5, days: 12, note: 'Incluye bordado. Tel. 222 500 1234' };
        expect(linesOf(await contact({ quote }).expect(200))?.slice(2)).toEqual([
            'Mi cotización: $85.50 por pieza',
            'Entrega: 12 días',
            quote.note,
            link,
        ]);
        expect((await items(owner, '/notifications'))[0].text).toContain('te mandó una cotización');

        await contact().expect(200);
        await contact({}, await server.member()).expect(200);
        const quoted = await leads({ quoted: true });
        expect(quoted).toMatchObject([{ quote: { price: 85.5, days: 12 }, unit: 'piece' }]);
        expect(quoted[0].quote.note).toMatch(/^Incluye bordado\. Tel\. \D*$/);

        await contact({ quote: { price: 80 } }).expect(200);
        expect((await leads({ quoted: true }))[0].quote).toEqual({ price: 80 });
    });

    it('take an offer’s price for the quantity wanted, and show the offer only while it is public', async () => {
        const { buyer, contact, leads } = await deal(REQUEST);
        const terms = { unit: 'piece', price: 100, plusVat: true, priceTiers: [{ from: 1000, price: 90 }] };
        const offer = await buyer.publish({ title: 'Polos de piqué', ...terms });
        expect(linesOf(await contact({ quote: { offerId: offer.id } }).expect(200))?.slice(2, 5)).toEqual([
            'Te ofrezco: Polos de piqué',
            `${server.url}/anuncio/${offer.id}`,
            'Mi cotización: $90 por pieza más IVA',
        ]);
        expect((await leads())[0].quote).toMatchObject({ price: 90, plusVat: true, offer: { id: offer.id } });

        await buyer.patch(`/listings/${offer.id}`, { status: 'paused' }).expect(200);
        expect((await leads())[0].quote).toEqual({ price: 90, plusVat: true });
        const foreign = await (await server.member()).publish();
        for (const { id } of [offer, foreign]) await contact({ quote: { offerId: id } }).expect(400);
    });

    it.each([
        [{}, 'quote.price'],
        [{ price: -1 }, 'quote.price'],
        [{ price: 1.005 }, 'quote.price'],
        [{ price: 1, days: 1.5 }, 'quote.days'],
        [{ price: 1, days: 366 }, 'quote.days'],
        [{ price: 1, note: 'x'.repeat(301) }, 'quote.note'],
    ])('refuses bad quote %#', async (quote, field) => {
        const { contact } = await deal(REQUEST);
        expect((await contact({ quote }).expect(400)).body.error.fields).toHaveProperty([field]);
    });
});

describe('a business’s public page', () => {
    it('has a preview, its text masked and escaped, and only its active listings', async () => {
        const { owner, listing } = await deal();
        const about = 'Telas <b>finas</b> al 222 500 1234';
        expect((await owner.patch('/me', { about }).expect(200)).body.about).toBe(about);
        await owner.publish({ title: 'Borrador privado', status: 'draft' });
        const { photos } = await owner.publish({ ...REQUEST, photos: [await owner.upload()] });

        const { text } = await server.guest.get(`/negocio/${owner.id}`).expect(200).expect('Content-Type', /html/);
        expect(text).toContain('<meta property="og:title" content="Telas Luna" />');
        expect(text).toContain(`<meta property="og:image" content="${photos[0]}" />`);
        for (const part of ['Telas &lt;b&gt;finas', '2 anuncios', `/anuncio/${listing.id}`, 'Se busca: Polos']) {
            expect(text).toContain(part);
        }
        expect(text).not.toMatch(/Borrador|500 1234/);
        expect((await server.guest.get(`/posters/${owner.id}`)).body.about).toMatch(/^Telas <b>finas<\/b> al \D*$/);
        await owner.patch('/me', { about: 'x'.repeat(301) }).expect(400);
    });

    it('is a 404 page for the suspended, the deleted and the unknown', async () => {
        const [suspended, deleted] = [await server.member({ status: 'suspended' }), await server.member()];
        await deleted.delete('/me').expect(204);
        for (const id of [suspended.id, deleted.id, randomUUID(), 'nada']) {
            await server.guest.get(`/negocio/${id}`).expect(404).expect('Content-Type', /html/);
        }
    });
});
