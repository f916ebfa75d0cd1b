import { isDeepStrictEqual } from 'node:util';
import {
    BULK_MATCHING_MAX,
    type BulkChange,
    type BulkResult,
    type Language,
    type PriceTier,
    listingChanges,
    withPercent,
} from '@mercado-textil/domain';
import { sql } from 'kysely';
import { type Context, type Transaction, transact } from '../../context';
import { Failure } from '../../failure';
import { enqueue } from '../../jobs/tasks';
import { validOrFail } from '../../validation';
import { holdMember } from '../accounts/holdMember';
import { type MemberPhones, asWritten } from '../accounts/ownPhones';
import { type Idempotency, writeOnce } from '../idempotency/idempotency.service';
import { memberQueue } from '../memberQueue';
import { chunksOf, mapPaced } from '../pacing';
import { evasionGuard } from '../trust/evasion';
import { limitLargeChange } from './largeChanges';
import { type Changes, editedRow, isNews } from './listingRules';
import { type Edit, saveEdits } from './listingWrites';
import type { ListingRow } from './listings.tables';
import { lockingListings } from './lockOrder';
import { countListingsWhere, isOwnAndMatches, readListingsWhere } from './ownListings.service';

const EXAMPLES_SHOWN = 5;
const PROBLEMS_SHOWN = 20;
const EDITS_PER_STATEMENT = 1000;

// A member's changes would wait for each other's locks anyway, and each would keep a database connection meanwhile.
const changing = memberQueue(1);

const isChosen = (ownerId: string, { ids, matching = {} }: BulkChange) =>
    ids
        ? sql<boolean>`owner_id = ${ownerId} and id = any(${ids}::uuid[])`
        : sql<boolean>`${isOwnAndMatches(ownerId, matching)} and id <> all(${matching.except ?? []}::uuid[])`;

/** An id that is not one of the member's listings refuses the whole call, as a sign that the caller is confused. */
async function countChosen(context: Context, ownerId: string, change: BulkChange): Promise<number> {
    const count = await countListingsWhere(context, isChosen(ownerId, change));
    if (change.ids && count < new Set(change.ids).size) throw new Failure('listing_not_found');
    if (count > BULK_MATCHING_MAX) throw new Failure('too_many_chosen');
    return count;
}

/** Volume prices move too. One that rounding leaves level with the price above it is dropped, as it saves nothing. */
function repriced({ price, priceTiers }: ListingRow, percent: number | undefined): Changes {
    if (!percent || price === null) return {};
    const base = withPercent(price, percent);
    const tiers: PriceTier[] = [];
    for (const tier of priceTiers) {
        const moved = withPercent(tier.price, percent);
        if (moved < (tiers.at(-1)?.price ?? base)) tiers.push({ ...tier, price: moved });
    }
    return { price: base, priceTiers: tiers };
}

async function planEdits(
    context: Context,
    ownerId: string,
    poster: MemberPhones,
    listings: ListingRow[],
    change: BulkChange,
    language: Language,
) {
    const { pricePercent, status, featured, confirm } = change;
    const planned: Edit[] = [];
    const problems: BulkResult['problems'] = [];
    function skip(listing: ListingRow, error: unknown): void {
        if (!(error instanceof Failure)) throw error;
        const { message, fields = {} } = error.describe(language);
        problems.push({
            id: listing.id,
            title: asWritten(listing).title,
            message: Object.values(fields)[0] ?? message,
        });
    }

    const newestFirst = listings.toSorted((a, b) => +b.createdAt - +a.createdAt || (a.id < b.id ? 1 : -1));
    await mapPaced(newestFirst, (before) => {
        try {
            const changes = validOrFail(
                listingChanges,
                { ...repriced(before, pricePercent), status, featured },
                language,
            );
            const after = editedRow(poster, before, changes, language);
            if (confirm || !isDeepStrictEqual({ ...before, written: null }, { ...after, written: null }))
                planned.push({ before, after });
        } catch (error) {
            skip(before, error);
        }
    });

    // Only publishing a draft can bring back a hidden listing here, since no title or photo changes.
    const edits: Edit[] = [];
    const refuseEvasion = evasionGuard(context, ownerId);
    for (const edit of planned) {
        try {
            if (edit.before.status === 'draft') await refuseEvasion(edit.after, edit.before);
            edits.push(edit);
        } catch (error) {
            skip(edit.before, error);
        }
    }
    const examples = edits.flatMap(({ before, after }) =>
        before.price === null || after.price === null || before.price === after.price
            ? []
            : [{ id: before.id, title: asWritten(before).title, from: before.price, to: after.price }],
    );
    const result: BulkResult = {
        updated: edits.length,
        unchanged: listings.length - edits.length - problems.length,
        skipped: problems.length,
        examples: examples.slice(0, EXAMPLES_SHOWN),
        problems: problems.slice(0, PROBLEMS_SHOWN),
    };
    return { edits, result };
}

/** It plans outside a transaction, which on the embedded database would hold up everyone else. */
async function previewChange(context: Context, ownerId: string, change: BulkChange, language: Language) {
    const poster = await transact(context, (trx) => holdMember(trx, ownerId));
    await countChosen(context, ownerId, change);
    const listings = await readListingsWhere(context, isChosen(ownerId, change));
    return (await planEdits(context, ownerId, poster, listings, change, language)).result;
}

async function applyChange(
    trx: Transaction,
    poster: MemberPhones,
    ownerId: string,
    change: BulkChange,
    language: Language,
) {
    await limitLargeChange(trx, ownerId, await countChosen(trx, ownerId, change));
    const listings = await lockingListings(trx, isChosen(ownerId, change)).selectAll().execute();
    const { edits, result } = await planEdits(trx, ownerId, poster, listings, change, language);
    for (const chunk of chunksOf(edits, EDITS_PER_STATEMENT)) await saveEdits(trx, ownerId, chunk);
    const listingIds = edits.filter(({ before, after }) => isNews(before, after)).map(({ after }) => after.id);
    if (listingIds.length > 0) await enqueue(trx, 'listings_changed', { listingIds });
    return result;
}

/**
 * Changes many of a member's listings in one transaction, so that no crash leaves half of the prices raised. A listing
 * that cannot take the change, such as a sold one, is skipped.
 */
export function changeListings(
    context: Context,
    ownerId: string,
    change: BulkChange,
    language: Language,
    idempotency: Idempotency | null,
): Promise<BulkResult> {
    return changing(ownerId, () => {
        if (change.preview) return previewChange(context, ownerId, change, language);
        return transact(context, async (trx) => {
            const poster = await holdMember(trx, ownerId);
            return writeOnce(trx, idempotency, () => applyChange(trx, poster, ownerId, change, language));
        });
    });
}
