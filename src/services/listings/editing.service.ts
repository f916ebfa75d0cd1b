import { isDeepStrictEqual } from 'node:util';
import {
    type Language,
    type Listing,
    type ListingStatus,
    type Received,
    type api,
    checkRelatedFields,
    foldText,
    formatNumber,
    isEditable,
    ownerMayMove,
} from '@mercado-textil/domain';
import Big from 'big.js';
import { sql } from 'kysely';
import { z } from 'zod';
import { type Context, type Transaction, transact } from '../../context';
import { Failure } from '../../failure';
import { enqueue } from '../../jobs/tasks';
import { validOrFail } from '../../validation';
import { holdMember } from '../accounts/holdMember';
import { type MemberPhones, asWritten } from '../accounts/ownPhones';
import type { Viewer } from '../accounts/viewer.service';
import { type Idempotency, writeOnce } from '../idempotency/idempotency.service';
import { claimPhotos } from '../media/photos.service';
import { indexListing } from '../search/indexing.service';
import { refuseEvasion } from '../trust/evasion';
import type { ListingRow } from './listings.tables';
import { lockOwnListing } from './ownListings.service';
import { originalTexts, withPublicTexts } from './publicTexts';
import { presentListing } from './reading.service';
import { explainTakenSku } from './uniqueSku';

type Changes = Received<typeof api.updateListing, 'body'>;

const relatedFields = z.custom<Parameters<typeof checkRelatedFields>[0]>().superRefine(checkRelatedFields);

/** `quantity` is the stock left, so the initial quantity moves with it and recorded sales stay accounted for. */
function stockAfter(current: ListingRow, changes: Changes) {
    const { quantity = current.quantityLeft, kind = current.kind, unit = current.unit, expectedQuantity } = changes;
    if (expectedQuantity !== undefined && expectedQuantity !== current.quantityLeft) {
        throw new Failure('stale_stock', {
            field: 'quantity',
            values: { quantity: formatNumber(current.quantityLeft ?? 0) },
        });
    }
    const sold = Big(current.quantityInitial ?? 0).minus(current.quantityLeft ?? 0);
    const { pack = current.pack } = changes;
    if (sold.gt(0) && (quantity === null || kind !== current.kind || unit !== current.unit || pack !== current.pack)) {
        throw new Failure('fixed_by_sales');
    }
    return { quantityLeft: quantity, quantityInitial: quantity === null ? null : sold.plus(quantity).toNumber() };
}

function statusAfter(current: ListingStatus, wanted: ListingStatus | undefined): ListingStatus {
    if (wanted && wanted !== current && !ownerMayMove(current, wanted)) throw new Failure('status_move_refused');
    return wanted ?? current;
}

/** Featuring, confirming, restocking and reordering photos change nothing that anyone is waiting for. */
function isNews(before: ListingRow, after: ListingRow): boolean {
    const substance = ({
        featured,
        quantityInitial,
        quantityLeft,
        photos,
        updatedAt,
        confirmedAt,
        ...rest
    }: ListingRow) => ({ ...rest, hasPhotos: photos.length > 0 });
    return !isDeepStrictEqual(substance(before), substance(after));
}

async function applyChanges(
    trx: Transaction,
    viewer: Viewer,
    poster: MemberPhones,
    id: string,
    changes: Changes,
    language: Language,
) {
    const { status: wanted, expectedQuantity, ...edits } = withPublicTexts(poster, changes);
    // What the edit leaves without meaning goes with it. Volume prices that no longer fit are refused instead.
    if (edits.category === 'services') edits.condition ??= 'na';
    if (edits.unit && edits.unit !== 'piece') edits.pack ??= null;
    if (edits.kind === 'offer') edits.neededBy ??= null;
    const { quantity, photos, attributes, priceTiers, ...columns } = edits;

    const current = await lockOwnListing(trx, viewer, id);
    if (current.status === 'removed' && !wanted) throw new Failure('listing_not_found');
    let status = statusAfter(current.status, wanted);
    const stock = stockAfter(current, changes);

    if (Object.keys(edits).length > 0) {
        if (!isEditable(current.status)) throw new Failure('listing_closed');
        const edited = { ...current, ...edits };
        const soldOut = quantity === 0 && edited.kind === 'offer' && current.status !== 'draft';
        validOrFail(relatedFields, { ...edited, quantity: soldOut ? null : stock.quantityLeft }, language);
        if (soldOut && status !== 'removed') status = 'sold';
    }

    const published = current.status === 'draft' && status === 'active';
    const listing = await trx.db
        .updateTable('listings')
        .set({
            ...columns,
            ...stock,
            status,
            foldedTitle: columns.title && foldText(columns.title),
            photos: photos && (await claimPhotos(trx, viewer.id, photos, 'photos')),
            priceTiers: priceTiers && JSON.stringify(priceTiers),
            attributes: attributes && JSON.stringify(attributes),
            written: originalTexts({ ...asWritten(current), ...changes }, { ...current, ...edits }),
            createdAt: published ? sql`now()` : undefined,
            updatedAt: sql`now()`,
            confirmedAt: sql`now()`,
            ...(status === 'removed' && { photos: [], statusBeforeHiding: null, hiddenReason: null }),
        })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow()
        .catch(explainTakenSku);

    await refuseEvasion(trx, listing, current);
    await indexListing(trx, listing);
    if (published) await enqueue(trx, 'listing_published', { listingId: id });
    else if (status === 'active' && isNews(current, listing)) await enqueue(trx, 'listing_changed', { listingId: id });
    return { id };
}

export function updateListing(
    context: Context,
    viewer: Viewer,
    id: string,
    changes: Changes,
    language: Language,
    idempotency: Idempotency | null = null,
): Promise<Listing> {
    return transact(context, async (trx) => {
        const poster = await holdMember(trx, viewer.id);
        await writeOnce(trx, idempotency, () => applyChanges(trx, viewer, poster, id, changes, language));
        return presentListing(trx, id);
    });
}
