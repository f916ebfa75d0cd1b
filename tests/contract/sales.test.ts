import Big from 'big.js';
import fc from 'fast-check';
import { useServer } from '../support/server';

const server = useServer();

async function stocked(changes: object = {}) {
    const seller = await server.member();
    const { id } = await seller.publish(changes);
    return {
        id,
        seller,
        sell: (quantity: unknown, rest: object = {}) => seller.post(`/listings/${id}/sales`, { quantity, ...rest }),
        sales: async () => (await seller.get(`/listings/${id}/sales`, { limit: 50 }).expect(200)).body.items,
        row: () => server.db.selectFrom('listings').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
        soldValue: async () => (await seller.get('/stats').expect(200)).body.totals.soldValue,
    };
}

const hide = (id: string, statusBeforeHiding: 'active' | 'sold') =>
    server.db
        .updateTable('listings')
        .set({ status: 'hidden', hiddenReason: 'moderator', statusBeforeHiding })
        .where('id', '=', id)
        .execute();

describe('recording a sale', () => {
    it('takes it off the stock at the listing’s price', async () => {
        const { sell, soldValue, row } = await stocked();
        const { body } = await sell(20).expect(201);
        expect(body).toMatchObject({ quantityLeft: 30, status: 'active', sale: { unitPrice: 80, total: 1600 } });
        expect(await row()).toMatchObject({ quantityInitial: 50, quantityLeft: 30 });
        expect(await soldValue()).toBe(1600);
    });

    it('sells out exactly, also while paused', async () => {
        const { id, seller, sell } = await stocked({ quantity: 3.3 });
        await seller.patch(`/listings/${id}`, { status: 'paused' }).expect(200);
        expect((await sell(1.1)).body).toMatchObject({ quantityLeft: 2.2, status: 'paused' });
        expect((await sell(2.2)).body).toMatchObject({ quantityLeft: 0, status: 'sold' });
        await sell(0.001).expect(409);
    });

    it.each([
        [1.005, 1, 1.01],
        [0.001, 4.99, 0],
        [3, 0.1, 0.3],
        [1, 0, 0],
        [999_999_999.999, 999_999_999.99, Number('999999999989000000')],
    ])('totals %d at %d as %d', async (quantity, unitPrice, total) => {
        const { sell, soldValue } = await stocked({ quantity: 999_999_999.999 });
        expect((await sell(quantity, { unitPrice }).expect(201)).body.sale.total).toBe(total);
        expect(await soldValue()).toBe(total);
    });

    it.each([
        [400, 'quantity', 0, {}],
        [400, 'quantity', -1, {}],
        [400, 'quantity', 1.5, {}],
        [400, 'quantity', '2', {}],
        [400, 'quantity', 1e300, {}],
        [400, 'unitPrice', 1, { unitPrice: 1.005 }],
        [400, 'unitPrice', 1, { unitPrice: undefined }],
        [409, 'quantity', 6, {}],
    ])('answers %d beside %s for %p %j of 5 pieces with no price', async (status, field, quantity, rest) => {
        const { sell, sales } = await stocked({ unit: 'piece', quantity: 5, price: null });
        const { body } = await sell(quantity, { unitPrice: 10, ...rest }).expect(status);
        expect(Object.keys(body.error.fields)).toEqual([field]);
        expect(await sales()).toEqual([]);
    });

    it.each([{ kind: 'request' }, { quantity: null }, { status: 'draft' }])(
        'refuses a listing of %j',
        async (changes) => {
            const { sell } = await stocked(changes);
            expect((await sell(1).expect(409)).body.error.code).toBe('sale_not_allowed');
        },
    );

    it('refuses a hidden listing, a removed one and other people', async () => {
        const { id, seller, sell } = await stocked();
        const other = await server.member();
        const { sale } = (await sell(1)).body;
        await server.guest.post(`/listings/${id}/sales`, { quantity: 1 }).expect(401);
        await other.post(`/listings/${id}/sales`, { quantity: 1 }).expect(403);
        await other.get(`/listings/${id}/sales`).expect(403);
        await other.delete(`/sales/${sale.id}`).expect(404);
        await hide(id, 'active');
        await sell(1).expect(409);
        await seller.delete(`/listings/${id}`).expect(200);
        await sell(1).expect(404);
    });

    it('lets one of two sales through when both cannot fit', async () => {
        const { sell, row } = await stocked({ quantity: 5 });
        const replies = await Promise.all([sell(3), sell(3)]);
        expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
        expect((await row()).quantityLeft).toBe(2);
    });

    it('answers a repeated key with the first result: at once, when sold out, and after deletion', async () => {
        const { seller, sell, sales } = await stocked({ quantity: 5 });
        const retry = async () => (await sell(3).set('Idempotency-Key', 'one').expect(201)).body;
        const [first, ...twins] = await Promise.all([retry(), retry(), retry()]);
        expect(twins).toEqual([first, first]);

        const last = async () => (await sell(2).set('Idempotency-Key', 'two').expect(201)).body;
        expect(await last()).toEqual(await last());
        expect(await retry()).toEqual(first);
        await seller.delete(`/sales/${first.sale.id}`).expect(200);
        expect(await retry()).toEqual(first);
        expect(await sales()).toMatchObject([{ quantity: 2 }]);
    });

    it('is not overwritten by an edit made on stale stock', async () => {
        const { id, seller, sell, row } = await stocked();
        await sell(20).expect(201);
        await seller.patch(`/listings/${id}`, { quantity: 60, expectedQuantity: 50 }).expect(409);
        await seller.patch(`/listings/${id}`, { unit: 'kilo' }).expect(409);
        expect((await row()).quantityLeft).toBe(30);
    });
});

describe('deleting a sale', () => {
    it('restores the stock once and reopens a sold listing', async () => {
        const { seller, sell, row, soldValue } = await stocked();
        const path = `/sales/${(await sell(50)).body.sale.id}`;
        const replies = await Promise.all([seller.delete(path), seller.delete(path)]);
        expect(replies.map(({ status }) => status).sort()).toEqual([200, 404]);
        expect(await row()).toMatchObject({ quantityLeft: 50, status: 'active' });
        expect(await soldValue()).toBe(0);
    });

    it.each(['paused', 'removed'])('leaves a %s listing as it is', async (status) => {
        const { id, seller, sell } = await stocked();
        const { sale } = (await sell(10)).body;
        await seller.patch(`/listings/${id}`, { status }).expect(200);
        await seller.delete(`/sales/${sale.id}`).expect(200, { quantityLeft: 50, status });
    });

    it.each([
        [{ status: 'sold' }, 50],
        [{ quantity: 0 }, 10],
    ])('does not reopen a listing that its owner closed with %j', async (change, quantityLeft) => {
        const { id, seller, sell } = await stocked();
        const { sale } = (await sell(10)).body;
        await seller.patch(`/listings/${id}`, change).expect(200);
        await seller.delete(`/sales/${sale.id}`).expect(200, { quantityLeft, status: 'sold' });
    });

    it('does not lift a hiding, but changes what its undo restores', async () => {
        const { id, seller, sell, row } = await stocked();
        const { sale } = (await sell(50)).body;
        await hide(id, 'sold');
        await seller.delete(`/sales/${sale.id}`).expect(200);
        expect(await row()).toMatchObject({ quantityLeft: 50, status: 'hidden', statusBeforeHiding: 'active' });
    });

    it.each([
        [23.9, 200],
        [24.1, 409],
    ])('after %d hours answers %d', async (hours, status) => {
        const { seller, sell } = await stocked();
        const { sale } = (await sell(10)).body;
        const createdAt = new Date(Date.now() - hours * 3_600_000);
        await server.db.updateTable('sales').set({ createdAt }).where('id', '=', sale.id).execute();
        await seller.delete(`/sales/${sale.id}`).expect(status);
    });
});

it('keeps a deleted member’s sales with no link to them', async () => {
    const { seller, sell } = await stocked();
    const { sale } = (await sell(10).set('Idempotency-Key', 'one')).body;
    await server.db.deleteFrom('users').where('id', '=', seller.id).execute();
    const kept = await server.db.selectFrom('sales').selectAll().where('id', '=', sale.id).execute();
    expect(kept).toMatchObject([{ listingId: null, ownerId: null, total: 800 }]);
});

it('keeps stock, sales and value sold in step through any sales, deletions and edits', async () => {
    const meters = fc.integer({ min: 1, max: 6000 }).map((thousandths) => thousandths / 1000);
    const step = fc.record({
        action: fc.constantFrom('sell', 'sell', 'sellAll', 'delete', 'edit'),
        quantity: meters,
        unitPrice: fc.integer({ min: 0, max: 99_999 }).map((centavos) => centavos / 100),
        pick: fc.nat(),
    });
    const sum = (amounts: number[]) => amounts.reduce((total, amount) => total.plus(amount), Big(0)).toNumber();

    const property = fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 12 }), async (steps) => {
        const { id, seller, sell, row, sales, soldValue } = await stocked({ quantity: 10 });
        const kept: { id: string; quantity: number; total: number }[] = [];
        let left = Big(10);
        for (const { action, quantity, unitPrice, pick } of steps) {
            if (action === 'delete') {
                for (const sale of kept.splice(pick % kept.length, 1)) {
                    await seller.delete(`/sales/${sale.id}`).expect(200);
                    left = left.plus(sale.quantity);
                }
            } else if (action === 'edit') {
                await seller.patch(`/listings/${id}`, { quantity }).expect(left.gt(0) ? 200 : 409);
                if (left.gt(0)) left = Big(quantity);
            } else {
                const amount = action === 'sellAll' && left.gt(0) ? left.toNumber() : quantity;
                const { body } = await sell(amount, { unitPrice }).expect(left.gte(amount) ? 201 : 409);
                if (body.sale) kept.push(body.sale);
                if (body.sale) left = left.minus(amount);
            }
            expect(await row()).toMatchObject({
                quantityLeft: left.toNumber(),
                quantityInitial: left.plus(sum(kept.map((sale) => sale.quantity))).toNumber(),
                status: left.gt(0) ? 'active' : 'sold',
            });
        }
        expect(await sales()).toHaveLength(kept.length);
        expect(await soldValue()).toBe(sum(kept.map((sale) => sale.total)));
    });
    await fc.assert(property, { numRuns: 20 });
});
