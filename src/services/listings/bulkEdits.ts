import { isDeepStrictEqual } from 'node:util';
import { type BulkResult, type PriceTier, listingChanges, withPercent } from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../context';
import { Failure } from '../../failure';
import type { TaskPayloads } from '../../jobs/tasks';
import { validOrFail } from '../../validation';
import { type MemberPhones, asWritten } from '../accounts/ownPhones';
import { chunksOf, mapPaced } from '../pacing';
import { evasionGuard } from '../trust/evasion';
import { type Changes, editedRow, isNews } from './listingRules';
import { type Edit, saveEdits } from './listingWrites';
import type { ListingRow } from './listings.tables';
import { lockingListings } from './lockOrder';
import { isOwnAndMatches } from './ownListings.service';

const EXAMPLES_SHOWN = 5;
const PROBLEMS_SHOWN = 20;
const EDITS_PER_STATEMENT = 1000;

/** A member's bulk change, and the language of its reply. */
export type BulkOrder = TaskPayloads['bulk_part'];

export const isChosen = ({ ownerId, change: { ids, matching = {} } }: BulkOrder) =>
    ids
        ? sql<boolean>`owner_id = ${ownerId} and id = any(${ids}::uuid[])`
        : sql<boolean>`${isOwnAndMatches(ownerId, matching)} and id <> all(${matching.except ?? []}::uuid[])`;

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

const MONEY = /\$ ?(\d+(?:,\d{3})*(?:\.\d+)?)/g;
const pricesOf = ({ price, priceTiers }: ListingRow) => [price, ...priceTiers.map((tier) => tier.price)];

/** A pasted advert becomes the description, prices included, and only its owner may rewrite that. */
function statesOldPrice({ before }: Edit): boolean {
    return [...`${before.title}\n${before.description}`.matchAll(MONEY)]
        .map(([, digits = '']) => Number(digits.replaceAll(',', '')))
        .some((stated) => pricesOf(before).includes(stated));
}

/** What a seller may not expect of a change of prices. */
function priceWarnings(edits: Edit[]): Pick<BulkResult, 'budgets' | 'oldPriceInText'> {
    const moved = edits.filter(({ before, after }) => before.price !== after.price);
    const stale = moved.filter(statesOldPrice);
    return {
        budgets: moved.filter(({ before }) => before.kind === 'request').length || undefined,
        oldPriceInText: stale[0] && { count: stale.length, title: asWritten(stale[0].before).title },
    };
}

export async function planEdits(
    context: Context,
    poster: MemberPhones,
    listings: ListingRow[],
    { ownerId, change, language }: BulkOrder,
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
        ...priceWarnings(edits),
        problems: problems.slice(0, PROBLEMS_SHOWN),
    };
    return { edits, result };
}

/** Locks the chosen listings, and changes them as they now stand. */
export async function writeEdits(trx: Transaction, poster: MemberPhones, order: BulkOrder) {
    const listings = await lockingListings(trx, isChosen(order)).selectAll().execute();
    const plan = await planEdits(trx, poster, listings, order);
    for (const chunk of chunksOf(plan.edits, EDITS_PER_STATEMENT)) await saveEdits(trx, order.ownerId, chunk);
    return plan;
}

/** The edited listings that buyers may have to be told of. */
export const newsIn = async (edits: Edit[]): Promise<string[]> =>
    (await mapPaced(edits, ({ before, after }) => (isNews(before, after) ? [after.id] : []))).flat();
