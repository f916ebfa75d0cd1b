import fc from 'fast-check';
import { SAMPLE_OFFER } from '../support/samples';
import { useServer } from '../support/server';

const server = useServer();

describe('posting', () => {
    it('returns the listing, which a guest can open without any phone number', async () => {
        const seller = await server.member({ callPhone: '+522225001234' });
        const photos = [await seller.upload(), await seller.upload()];
        const posted = await seller.publish({
            photos,
            description: 'Informes al 55 5000 1234',
            price: 1250.5,
            quantity: 12.375,
            attributes: { width: 1.5, givesInvoice: true, color: '' },
        });

        const { body, text } = await server.guest.get(`/listings/${posted.id}`).expect(200);
        expect(body).toMatchObject({ photos, price: 1250.5, quantityInitial: 12.375, quantityLeft: 12.375 });
        expect(body).toMatchObject({ status: 'active', canCall: true, poster: { id: seller.id, verified: false } });
        expect(body.attributes).toEqual({ width: 1.5, givesInvoice: true });
        expect(text).not.toMatch(/5000 1234|2225001234/);
        expect(text).not.toContain(seller.user.whatsapp?.slice(3));
    });

    it.each([
        ['title', { title: 'Tela' }],
        ['title', { title: '😀😀😀' }],
        ['description', { description: 'a'.repeat(2001) }],
        ['price', { price: -1 }],
        ['price', { price: 1.005 }],
        ['price', { price: 1e9 }],
        ['price', { price: '80' }],
        ['quantity', { quantity: 0 }],
        ['quantity', { quantity: 1.5, unit: 'piece' }],
        ['subcategory', { subcategory: 'overlock' }],
        ['state', { state: 'Puebla' }],
        ['condition', { category: 'services', subcategory: 'bordado' }],
        ['condition', { condition: undefined }],
        ['attributes.brand', { attributes: { brand: 'Juki' } }],
        ['photos', { photos: ['https://example.com/a.jpg'] }],
        ['status', { status: 'sold' }],
    ])('names a bad %s', async (field, changes) => {
        const seller = await server.member();
        const { body } = await seller.post('/listings', { ...SAMPLE_OFFER, ...changes }).expect(400);
        expect(Object.keys(body.error.fields)).toEqual([field]);
    });

    it('asks no condition or quantity of a service or a request', async () => {
        const seller = await server.member();
        const service = { category: 'services', subcategory: 'bordado', unit: 'service' };
        for (const fields of [service, { kind: 'request' }]) {
            const posted = await seller.publish({ ...fields, condition: undefined, quantity: undefined });
            expect(posted).toMatchObject({ condition: 'na', quantityLeft: null });
        }
        const { body } = await seller.patch(`/listings/${(await seller.publish()).id}`, service).expect(200);
        expect(body.condition).toBe('na');
    });

    it('ignores counters and an owner sent by the caller', async () => {
        const [seller, other] = [await server.member(), await server.member()];
        const posted = await seller.publish({ viewCount: 9, ownerId: other.id });
        const { body } = await seller.patch(`/listings/${posted.id}`, { contactCount: 9, verified: true }).expect(200);
        expect(body).toMatchObject({ viewCount: 0, contactCount: 0, verified: false, ownerId: seller.id });
    });

    it("refuses another member's photo", async () => {
        const photos = [await (await server.member()).upload()];
        const { body } = await (await server.member()).post('/listings', { ...SAMPLE_OFFER, photos }).expect(400);
        expect(body.error.code).toBe('photo_unknown');
    });

    it('makes one listing of requests that share a key, even at once', async () => {
        const seller = await server.member();
        const post = () => seller.post('/listings', SAMPLE_OFFER).set('Idempotency-Key', 'one').expect(201);
        const replies = await Promise.all([post(), post(), post()]);
        expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
        expect((await seller.get('/me/listings')).body.items).toHaveLength(1);
    });

    it('takes 120 listings a minute from a member', async () => {
        const seller = await server.member();
        for (let count = 0; count < 120; count++) await seller.publish({ status: 'draft' });
        const refused = await seller.post('/listings', SAMPLE_OFFER).expect(429);
        expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
    });
});

describe('editing', () => {
    it('changes only what is sent', async () => {
        const seller = await server.member();
        const posted = await seller.publish({ photos: [await seller.upload()], attributes: { color: 'Azul' } });
        const { body } = await seller.patch(`/listings/${posted.id}`, { price: null }).expect(200);
        expect(body).toEqual({ ...posted, price: null, updatedAt: body.updatedAt, confirmedAt: body.confirmedAt });
    });

    it('checks an edit against the fields that it leaves', async () => {
        const seller = await server.member();
        const { id } = await seller.publish({ quantity: 2.5 });
        const { body } = await seller.patch(`/listings/${id}`, { unit: 'roll', category: 'trims' }).expect(400);
        expect(Object.keys(body.error.fields).sort()).toEqual(['quantity', 'subcategory']);
    });

    it('refuses a price that was typed over a newer one', async () => {
        const seller = await server.member();
        const { id } = await seller.publish({ price: 80.1 });
        const edit = (changes) => seller.patch(`/listings/${id}`, changes);
        await edit({ price: 95, expectedPrice: 80.1 }).expect(200);

        const { error } = (await edit({ price: 70, expectedPrice: 80.1 }).expect(409)).body;
        expect(error).toMatchObject({ code: 'stale_price', fields: { price: expect.stringContaining('$95') } });
        await edit({ price: 70, expectedPrice: null }).expect(409);
        expect((await edit({ price: 95, expectedPrice: 80.1 }).expect(200)).body.price).toBe(95);
    });

    it('keeps sales accounted for when the stock is edited', async () => {
        const seller = await server.member();
        const { id } = await seller.publish({ quantity: 3.3 });
        await server.db.updateTable('listings').set({ quantityLeft: 2.2 }).where('id', '=', id).execute();
        const edit = (changes) => seller.patch(`/listings/${id}`, changes);

        expect((await edit({ quantity: 9, expectedQuantity: 3.3 }).expect(409)).body.error.code).toBe('stale_stock');
        expect((await edit({ unit: 'kilo' }).expect(409)).body.error.code).toBe('fixed_by_sales');
        expect((await edit({ quantity: 0.1, expectedQuantity: 2.2 })).body).toMatchObject({ quantityInitial: 1.2 });
        expect((await edit({ quantity: 0 })).body).toMatchObject({ status: 'sold', quantityInitial: 1.1 });
    });

    it('alerts nobody to an edited listing, until a price cut brings it into their search', async () => {
        const [seller, buyer] = [await server.member(), await server.member()];
        const { id, title } = await seller.publish();
        await server.settle();
        await buyer.post('/saved-searches', { filters: { ownerId: seller.id } }).expect(201);
        await buyer.post('/saved-searches', { filters: { ownerId: seller.id, priceMax: 70 } }).expect(201);
        const alertsAfter = async (changes: object) => {
            await seller.patch(`/listings/${id}`, changes).expect(200);
            await server.settle();
            return (await buyer.get('/notifications')).body.items;
        };
        for (const changes of [{}, { featured: true }, { quantity: 70 }, { title, status: 'active' }, { price: 75 }]) {
            expect(await alertsAfter(changes)).toEqual([]);
        }
        expect(await alertsAfter({ price: 60 })).toMatchObject([{ type: 'saved_search', listingId: id }]);
    });

    it('follows the status moves', async () => {
        const seller = await server.member();
        const { id } = await seller.publish({ status: 'draft' });
        const moves = { paused: 409, active: 200, hidden: 409, draft: 409, sold: 200 };
        for (const [status, code] of Object.entries(moves))
            await seller.patch(`/listings/${id}`, { status }).expect(code);
        await seller.patch(`/listings/${id}`, { status: 'active' }).expect(409);
        await seller.patch(`/listings/${id}`, { title: 'Otra tela' }).expect(409);
        await seller.delete(`/listings/${id}`).expect(200);
        await seller.get(`/listings/${id}`).expect(404);
    });

    it("refuses changes to another's listing", async () => {
        const { id } = await (await server.member()).publish();
        const other = await server.member();
        await other.patch(`/listings/${id}`, { price: 1 }).expect(403);
        await other.delete(`/listings/${id}`).expect(403);
    });
});

describe('who may open a listing', () => {
    it.each([
        ['sold', [200, 200, 200, 200]],
        ['draft', [404, 404, 200, 404]],
        ['paused', [404, 404, 200, 404]],
        ['hidden', [404, 404, 200, 200]],
        ['removed', [404, 404, 404, 404]],
    ])('when %s: guest, member, owner, moderator get %j', async (status, expected) => {
        const owner = await server.member();
        const { id } = await owner.publish();
        const hiding = status === 'hidden' ? { hiddenReason: 'reports', statusBeforeHiding: 'active' } : {};
        await server.db
            .updateTable('listings')
            .set({ status, ...hiding })
            .where('id', '=', id)
            .execute();
        const viewers = [server.guest, await server.member(), owner, await server.member({ role: 'moderator' })];
        const replies = await Promise.all(viewers.map((viewer) => viewer.get(`/listings/${id}`)));
        expect(replies.map((reply) => reply.status)).toEqual(expected);
    });
});

describe('my listings', () => {
    it('filters by status and by words, ignoring accents', async () => {
        const seller = await server.member();
        await seller.publish({ title: 'Algodón peinado 100%' });
        await seller.publish({ title: 'Gabardina azul', status: 'draft' });
        const titles = async (query) => (await seller.get('/me/listings', query)).body.items.map((item) => item.title);

        expect(await titles({ q: 'PEIN algodon %' })).toEqual(['Algodón peinado 100%']);
        expect(await titles({ status: 'draft,paused' })).toEqual(['Gabardina azul']);
        expect((await seller.get('/me/listings/counts')).body).toMatchObject({ active: 1, draft: 1, sold: 0 });
    });

    it('finds a code with accents, typed with or without them', async () => {
        const seller = await server.member();
        const { id } = await seller.publish({ sku: 'PAÑO-CAFÉ' });
        for (const q of ['PAÑO-CAFÉ', 'paño-cafe']) {
            expect((await seller.get('/me/listings', { q }).expect(200)).body.items).toMatchObject([{ id }]);
        }
    });

    it('takes an empty parameter as none', async () => {
        const seller = await server.member();
        await seller.publish();
        const { body } = await seller.get('/me/listings', { limit: '', cursor: '', status: '', q: '' }).expect(200);
        expect(body.items).toHaveLength(1);
    });

    it('pages each listing once, whatever the page size and with tied times', async () => {
        const seller = await server.member();
        const ids = [];
        for (let count = 0; count < 12; count++) ids.push((await seller.publish()).id);
        await server.db
            .updateTable('listings')
            .set({ createdAt: new Date() })
            .where('id', 'in', ids.slice(3))
            .execute();

        const pagesAreWhole = fc.asyncProperty(fc.integer({ min: 1, max: 13 }), async (limit) => {
            const seen = [];
            let cursor;
            do {
                const { body } = await seller.get('/me/listings', { limit, cursor }).expect(200);
                seen.push(...body.items.map((item) => item.id));
                cursor = body.nextCursor;
            } while (cursor);
            expect(seen.sort()).toEqual([...ids].sort());
        });
        await fc.assert(pagesAreWhole, { numRuns: 8 });
        expect((await seller.get('/me/listings', { cursor: 'x' }).expect(400)).body.error.code).toBe('bad_cursor');
    });
});
