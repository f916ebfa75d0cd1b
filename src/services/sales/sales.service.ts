import {
    INPUT_PROBLEMS,
    type Language,
    type Page,
    type Received,
    type ReplyOf,
    type Sale,
    type SaleReceipt,
    type api,
    canDeleteSale,
    canRecordSale,
    formatQuantity,
    marketDay,
    priceFor,
    saleTotal,
    soldBy,
    stockAfterSale,
} from '@mercado-textil/domain';
import { sql } from 'kysely';
import { type Context, type Transaction, transact } from '../../context';
import { Failure } from '../../failure';
import { enqueue } from '../../jobs/tasks';
import { holdMember } from '../accounts/holdMember';
import type { Viewer } from '../accounts/viewer.service';
import { type Idempotency, writeOnce } from '../idempotency/idempotency.service';
import type { ListingRow } from '../listings/listings.tables';
import { getOwnListing, lockOwnListing } from '../listings/ownListings.service';
import { mapPage, newestFirst } from '../paging';
import { firstDayOf } from '../statistics/period';
import type { SaleRow } from './sales.tables';

type NewSale = Received<typeof api.recordSale, 'body'>;

function toSale(listing: ListingRow, { id, quantity, unitPrice, total, createdAt }: SaleRow): Sale {
    const { id: listingId, ownerId } = listing;
    return { id, listingId, ownerId, quantity, unitPrice, total, createdAt: createdAt.toISOString() };
}

function stockLeftAfter(listing: ListingRow, quantity: number, language: Language): number {
    if (listing.status === 'removed') throw new Failure('listing_not_found');
    if (!canRecordSale(listing)) throw new Failure('sale_not_allowed');
    const stock = stockAfterSale(listing, quantity);
    if ('left' in stock) return stock.left;
    if (stock.problem !== 'oversold') {
        throw new Failure('invalid_input', { fields: { quantity: INPUT_PROBLEMS[stock.problem][language] } });
    }
    const left = formatQuantity(listing.quantityLeft ?? 0, soldBy(listing), language);
    throw new Failure('oversold', { field: 'quantity', values: { quantity: left } });
}

async function sell(trx: Transaction, listing: ListingRow, input: NewSale, language: Language) {
    const { db } = trx;
    const { quantity } = input;
    const quantityLeft = stockLeftAfter(listing, quantity, language);
    const unitPrice = input.unitPrice ?? priceFor(listing, quantity);
    if (unitPrice === null) throw new Failure('sale_needs_price', { field: 'unitPrice' });

    const status = quantityLeft === 0 ? 'sold' : listing.status;
    await db
        .updateTable('listings')
        .set({ quantityLeft, status, soldOut: quantityLeft === 0, updatedAt: sql`now()`, confirmedAt: sql`now()` })
        .where('id', '=', listing.id)
        .execute();
    const sale = await db
        .insertInto('sales')
        .values({
            listingId: listing.id,
            ownerId: listing.ownerId,
            quantity,
            unitPrice,
            total: saleTotal(quantity, unitPrice),
            day: marketDay(new Date()),
        })
        .returningAll()
        .executeTakeFirstOrThrow();
    if (status === 'sold') await enqueue(trx, 'listing_changed', { listingId: listing.id });
    return { sale: toSale(listing, sale), quantityLeft, status };
}

export function recordSale(
    context: Context,
    viewer: Viewer,
    listingId: string,
    input: NewSale,
    language: Language,
    idempotency: Idempotency | null = null,
): Promise<SaleReceipt> {
    return transact(context, async (trx) => {
        await holdMember(trx, viewer.id);
        return writeOnce(trx, idempotency, async () =>
            sell(trx, await lockOwnListing(trx, viewer, listingId), input, language),
        );
    });
}

export function deleteSale(context: Context, viewer: Viewer, id: string): Promise<ReplyOf<typeof api.deleteSale>> {
    return transact(context, async (trx) => {
        const sale = await trx.db
            .selectFrom('sales')
            .selectAll()
            .where('id', '=', id)
            .where('ownerId', '=', viewer.id)
            .executeTakeFirst();
        if (!sale?.listingId) throw new Failure('sale_not_found');
        if (!canDeleteSale(sale.createdAt)) throw new Failure('sale_too_old');

        const listing = await lockOwnListing(trx, viewer, sale.listingId);
        // A twin request may have deleted it while this one waited for the lock.
        const deleted = await trx.db.deleteFrom('sales').where('id', '=', id).returning('id').executeTakeFirst();
        if (!deleted) throw new Failure('sale_not_found');

        // A listing that its owner marked sold by hand stays sold.
        const reopens = listing.soldOut && listing.status === 'sold';
        const stock = await trx.db
            .updateTable('listings')
            .set((eb) => ({
                quantityLeft: eb('quantityLeft', '+', sale.quantity),
                status: reopens ? 'active' : undefined,
                soldOut: false,
                // A hidden listing stays hidden, and comes back on sale if the moderator undoes that.
                statusBeforeHiding: listing.soldOut && listing.statusBeforeHiding === 'sold' ? 'active' : undefined,
                updatedAt: sql`now()`,
            }))
            .where('id', '=', listing.id)
            .returning(['quantityLeft', 'status'])
            .$narrowType<{ quantityLeft: number }>()
            .executeTakeFirstOrThrow();
        if (reopens) await enqueue(trx, 'listing_changed', { listingId: listing.id });
        return stock;
    });
}

export async function listSales(
    context: Context,
    viewer: Viewer,
    listingId: string,
    { days, ...page }: Received<typeof api.listSales, 'query'>,
): Promise<Page<Sale>> {
    const listing = await getOwnListing(context, viewer, listingId);
    const query = context.db
        .selectFrom('sales')
        .selectAll()
        .where('listingId', '=', listingId)
        .where('day', '>=', firstDayOf(days));
    return mapPage(await newestFirst(query, ['createdAt', 'id'], page), (row) => toSale(listing, row));
}
