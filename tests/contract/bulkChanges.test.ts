import { BULK_MATCHING_MAX } from '@mercado-textil/domain';
import { sql } from 'kysely';
import { transact } from '../../src/context';
import { holdMember } from '../../src/services/accounts/holdMember';
import { planEdits } from '../../src/services/listings/bulkEdits';
import { BULK_PARTS, queueParts } from '../../src/services/listings/bulkParts';
import { LARGE_CHANGES, limitLargeChange } from '../../src/services/listings/largeChanges';
import { allOwnListings } from '../../src/services/listings/ownListings.service';
import { allItems, csv, fabricList, previewList } from '../support/priceLists';
import { useServer } from '../support/server';

const server = useServer();

async function sellerWith(...listings: object[]) {
    const seller = await server.member();
    const ids: string[] = [];
    for (const fields of listings) ids.push((await seller.publish(fields)).id);
    const field = async (name: string) => {
        const own = await allItems(seller, '/me/listings');
        return ids.map((id) => own.find((listing) => listing.id === id)?.[name]);
    };
    return { seller, ids, field };
}

it('raises prices half up to the centavo, with their volume prices, and leaves "a convenir"', async () => {
    const tiered = { price: 100, priceTiers: [{ from: 10, price: 90 }] };
    const { seller, ids, field } = await sellerWith({ price: 80.1 }, { price: 0.1 }, { price: null }, tiered);
    const { body } = await seller.patch('/me/listings', { ids, pricePercent: 5 }).expect(200);
    expect(body).toMatchObject({ updated: 3, unchanged: 1, skipped: 0 });
    expect(await field('price')).toEqual([84.11, 0.11, null, 105]);
    expect((await field('priceTiers'))[3]).toEqual([{ from: 10, price: 94.5 }]);
    const found = await server.guest.get('/listings', { ownerId: seller.id, priceMin: 101 });
    expect(found.body.items).toMatchObject([{ price: 105 }]);
});

it('previews without writing', async () => {
    const { seller, ids, field } = await sellerWith({ price: 80 });
    const { body } = await seller.patch('/me/listings', { ids, pricePercent: -12.5, preview: true }).expect(200);
    expect(body.examples).toMatchObject([{ id: ids[0], from: 80, to: 70 }]);
    expect(await field('price')).toEqual([80]);
});

it('counts the budgets that move, and the texts that keep an old price', async () => {
    const { seller, ids } = await sellerWith(
        { price: 68, description: 'Rollos de 68 metros. Envío $680, muestra $68.50' },
        { price: 50, kind: 'request' },
        { price: 68, priceTiers: [{ from: 100, price: 62 }], description: 'Mayoreo $62, desde 100 m' },
        { price: 1250, title: 'Mezclilla a $ 1,250.00' },
    );
    const preview = async (change) =>
        (await seller.patch('/me/listings', { ...change, preview: true }).expect(200)).body;
    expect(await preview({ ids, pricePercent: 10 })).toMatchObject({
        budgets: 1,
        oldPriceInText: { count: 2, title: 'Mezclilla a $ 1,250.00' },
    });
    for (const change of [
        { ids: [ids[0]], pricePercent: 10 },
        { ids, status: 'paused' },
    ]) {
        const body = await preview(change);
        expect([body.budgets, body.oldPriceInText]).toEqual([undefined, undefined]);
    }
});

it('applies a repeated key once, and an id given twice once', async () => {
    const { seller, ids, field } = await sellerWith({ price: 100 });
    const raise = (pricePercent) =>
        seller.patch('/me/listings', { ids: [...ids, ...ids], pricePercent }).set('Idempotency-Key', 'one');
    const [first, second] = await Promise.all([raise(10).expect(200), raise(10).expect(200)]);
    expect(second.body).toEqual(first.body);
    await raise(20).expect(409);
    expect(await field('price')).toEqual([110]);
});

it('pauses, resumes, features, confirms and deletes all that match', async () => {
    const { seller, ids, field } = await sellerWith(
        { title: 'Gabardina azul' },
        { title: 'Gabardina roja' },
        { title: 'Manta cruda' },
    );
    const change = async (body) => (await seller.patch('/me/listings', body).expect(200)).body;

    await change({ matching: { q: 'gabardina' }, status: 'paused' });
    expect(await field('status')).toEqual(['paused', 'paused', 'active']);
    await change({ matching: { status: ['paused'], except: [ids[1]] }, status: 'active', featured: true });
    expect([await field('status'), await field('featured')]).toEqual([
        ['active', 'paused', 'active'],
        [true, false, false],
    ]);

    await server.db
        .updateTable('listings')
        .set({ confirmedAt: new Date(0) })
        .where('ownerId', '=', seller.id)
        .execute();
    expect(await change({ matching: {}, confirm: true })).toMatchObject({ updated: 3 });
    expect(await field('confirmedAt')).not.toContain(new Date(0).toISOString());
    await change({ ids: ids.slice(1), status: 'removed' });
    expect(await field('status')).toEqual(['active', undefined, undefined]);
});

it('skips a listing that cannot take the change, and says why', async () => {
    const { seller, ids, field } = await sellerWith({ price: 10 }, { price: 10 }, { price: 999_999_999 });
    await seller.patch(`/listings/${ids[1]}`, { status: 'sold' }).expect(200);
    const { body } = await seller.patch('/me/listings', { ids, pricePercent: 10 }).expect(200);
    expect(body).toMatchObject({ updated: 1, skipped: 2 });
    expect(body.problems.map(({ message }) => message).sort()).toEqual([
        'Debe ser menos de mil millones.',
        'Un anuncio vendido u oculto ya no se puede editar.',
    ]);
    expect(await field('price')).toEqual([11, 10, 999_999_999]);
});

it('publishes drafts but for a copy of a hidden listing, as its preview says', async () => {
    const title = 'Mezclilla de remate';
    const drafts = [{ title, status: 'draft' }, { status: 'draft' }];
    const { seller, ids, field } = await sellerWith({ title }, ...drafts);
    await (await server.member({ role: 'moderator' })).put(`/moderation/hidden/${ids[0]}`).expect(204);
    for (const preview of [true, false]) {
        const change = { ids: ids.slice(1), status: 'active', preview };
        const { body } = await seller.patch('/me/listings', change).expect(200);
        expect(body).toMatchObject({ updated: 1, skipped: 1, problems: [{ id: ids[1] }] });
    }
    expect(await field('status')).toEqual(['hidden', 'draft', 'active']);
});

it('changes nothing when an id is another member’s, or the call says too little', async () => {
    const [{ seller, ids, field }, other] = [await sellerWith({ price: 10 }), await sellerWith({ price: 10 })];
    await seller.patch('/me/listings', { ids: [...ids, ...other.ids], pricePercent: 50 }).expect(404);
    for (const body of [{ ids }, { pricePercent: 5 }, { ids, pricePercent: -100 }, { ids: [], featured: true }]) {
        await seller.patch('/me/listings', body).expect(400);
    }
    expect([await field('price'), await other.field('price')]).toEqual([[10], [10]]);
});

it('tells a saver of a cut', async () => {
    const [{ seller, ids }, buyer] = [await sellerWith({ price: 100 }), await server.member()];
    await buyer.put(`/favorites/${ids[0]}`).expect(200);
    await seller.patch('/me/listings', { ids, pricePercent: -10 }).expect(200);
    await server.settle();
    expect((await buyer.get('/notifications')).body.items).toMatchObject([{ type: 'price_drop', listingId: ids[0] }]);
});

describe('a very large catalogue', () => {
    async function sellerWithCopies(count: number, fields: object = { status: 'draft' }) {
        const { seller, ids } = await sellerWith(fields);
        await sql`
            insert into listings
            select copy.* from listings, generate_series(2, ${count}::int) nth,
                jsonb_populate_record(listings, jsonb_build_object('id', md5(id::text || nth))) copy
            where listings.id = ${ids[0]}`.execute(server.db);
        return { seller, ids };
    }

    const pricesOf = async ({ id }) =>
        (await server.db.selectFrom('listings').select('price').distinct().where('ownerId', '=', id).execute()).map(
            ({ price }) => price,
        );

    it('is repriced whole before the reply, once for a key, and its savers are told', async () => {
        const [{ seller, ids }, buyer] = [
            await sellerWithCopies(BULK_PARTS.over + 1, { price: 100 }),
            await server.member(),
        ];
        await buyer.put(`/favorites/${ids[0]}`).expect(200);
        const cut = () =>
            seller.patch('/me/listings', { matching: {}, pricePercent: -10 }).set('Idempotency-Key', 'cut').expect(200);
        const { body } = await cut();
        expect([body.updated, await pricesOf(seller)]).toEqual([BULK_PARTS.over + 1, [90]]);
        expect((await cut()).body).toEqual(body);
        await server.settle();
        expect(await pricesOf(seller)).toEqual([90]);
        expect((await buyer.get('/notifications')).body.items).toMatchObject([{ type: 'price_drop' }]);
    });

    it('gets the parts of a change that a crash left waiting, each once, unless its seller is gone', async () => {
        const [{ seller }, gone] = [await sellerWithCopies(BULK_PARTS.size + 1, { price: 100 }), await sellerWith({})];
        await transact(server.context, async (trx) => {
            for (const { id: ownerId } of [gone.seller, seller]) {
                const order = { ownerId, change: { matching: {}, pricePercent: 10 }, language: 'es' };
                const listings = await allOwnListings(trx, ownerId);
                await queueParts(
                    trx,
                    order,
                    (await planEdits(trx, await holdMember(trx, ownerId), listings, order)).edits,
                );
            }
            await trx.db.deleteFrom('users').where('id', '=', gone.seller.id).execute();
        });
        await server.settle();
        expect(await pricesOf(seller)).toEqual([110]);
        expect(await server.db.selectFrom('tasks').select('id').where('type', '=', 'bulk_part').execute()).toEqual([]);
    });

    it('takes only so many changes an hour that reach all of it, and any number of small ones', async () => {
        const { seller, ids } = await sellerWithCopies(LARGE_CHANGES.over + 1);
        const list = await previewList(seller, csv(fabricList(LARGE_CHANGES.over + 1)));
        await transact(server.context, async (trx) => {
            for (let used = 1; used < LARGE_CHANGES.anHour; used++) await limitLargeChange(trx, seller.id, Infinity);
        });
        const all = { matching: {}, pricePercent: 5 };
        await seller.patch('/me/listings', all).expect(200);

        const refused = await seller.patch('/me/listings', all).expect(429);
        expect(refused.body.error.code).toBe('too_many_large_changes');
        expect(refused.headers['retry-after']).toBeDefined();
        await seller.patch('/me', { businessName: 'Otro nombre' }).expect(429);
        await seller.patch('/me', { callPhone: '2229876543' }).expect(429);
        await seller.post(`/imports/${list.id}/publish`).expect(429);
        expect((await seller.get(`/imports/${list.id}`)).body.status).toBe('preview');

        await seller.patch('/me/listings', { ids, pricePercent: 5 }).expect(200);
        await seller.patch('/me', { about: 'Telas por mayoreo' }).expect(200);
        const preview = await seller.patch('/me/listings', { ...all, preview: true }).expect(200);
        expect(preview.body.updated).toBe(LARGE_CHANGES.over + 1);
    });

    it('cannot be changed whole in one call', async () => {
        const { seller } = await sellerWithCopies(BULK_MATCHING_MAX + 1);
        const { body } = await seller.patch('/me/listings', { matching: {}, featured: true }).expect(413);
        expect(body.error.code).toBe('too_many_chosen');
    });
});
