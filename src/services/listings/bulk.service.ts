import { BULK_MATCHING_MAX, type BulkChange, type BulkResult, type Language } from '@mercado-textil/domain';
import { type Context, type Transaction, transact } from '../../context';
import { Failure } from '../../failure';
import { enqueue } from '../../jobs/tasks';
import { holdMember } from '../accounts/holdMember';
import type { MemberPhones } from '../accounts/ownPhones';
import { type Idempotency, writeOnce } from '../idempotency/idempotency.service';
import { memberQueue } from '../memberQueue';
import { type BulkOrder, isChosen, newsIn, planEdits, writeEdits } from './bulkEdits';
import { BULK_PARTS, queueParts, writeParts } from './bulkParts';
import { limitLargeChange } from './largeChanges';
import { countListingsWhere, readListingsWhere } from './ownListings.service';

// A member's changes would wait for each other's locks anyway, and each would keep a database connection meanwhile.
const changing = memberQueue(1);

/** An id that is not one of the member's listings refuses the whole call, as a sign that the caller is confused. */
async function countChosen(context: Context, order: BulkOrder): Promise<number> {
    const { ids } = order.change;
    const count = await countListingsWhere(context, isChosen(order));
    if (ids && count < new Set(ids).size) throw new Failure('listing_not_found');
    if (count > BULK_MATCHING_MAX) throw new Failure('too_many_chosen');
    return count;
}

/** It plans outside a transaction, which on the embedded database would hold up everyone else. */
async function planChange(context: Context, order: BulkOrder) {
    const poster = await transact(context, (trx) => holdMember(trx, order.ownerId));
    await countChosen(context, order);
    return planEdits(context, poster, await readListingsWhere(context, isChosen(order)), order);
}

/** How the change will be written: in its own transaction, or in parts that this transaction queues. */
async function writerOf(context: Context, order: BulkOrder) {
    const isEmbedded = !context.settings.DATABASE_URL;
    if (!isEmbedded || (await countListingsWhere(context, isChosen(order))) <= BULK_PARTS.over) {
        return async (trx: Transaction, poster: MemberPhones) => {
            const { edits, result } = await writeEdits(trx, poster, order);
            return { result, news: await newsIn(edits) };
        };
    }
    const { edits, result } = await planChange(context, order);
    const news = await newsIn(edits);
    return async (trx: Transaction) => {
        await queueParts(trx, order, edits);
        return { result, news };
    };
}

async function applyChange(context: Context, order: BulkOrder, idempotency: Idempotency | null): Promise<BulkResult> {
    const { ownerId } = order;
    // A restart may have cut an earlier change short.
    await writeParts(context, ownerId);
    const write = await writerOf(context, order);
    const reply = await transact(context, async (trx) => {
        const poster = await holdMember(trx, ownerId);
        return writeOnce(trx, idempotency, async () => {
            await limitLargeChange(trx, ownerId, await countChosen(trx, order));
            const { result, news } = await write(trx, poster);
            if (news.length > 0) await enqueue(trx, 'listings_changed', { listingIds: news });
            return result;
        });
    });
    await writeParts(context, ownerId);
    return reply;
}

/**
 * Changes many of a member's listings. One commit decides the whole change, so that no crash leaves half of the prices
 * raised for good. A listing that cannot take the change, such as a sold one, is skipped.
 */
export function changeListings(
    context: Context,
    ownerId: string,
    change: BulkChange,
    language: Language,
    idempotency: Idempotency | null,
): Promise<BulkResult> {
    const order = { ownerId, change, language };
    return changing(ownerId, async () =>
        change.preview ? (await planChange(context, order)).result : applyChange(context, order, idempotency),
    );
}

/** The worker takes no later task until the change is whole, so buyers are told of it only then. */
export const finishChanges = (context: Context, { ownerId }: BulkOrder) =>
    changing(ownerId, () => writeParts(context, ownerId));
