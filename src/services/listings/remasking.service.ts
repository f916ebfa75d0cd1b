import { isDeepStrictEqual } from 'node:util';
import { TITLE_LENGTH, countCharacters, foldText } from '@mercado-textil/domain';
import type { Transaction } from '../../context';
import { type TaskPayloads, enqueue } from '../../jobs/tasks';
import { PHONE_COLUMNS, asWritten } from '../accounts/ownPhones';
import { FIRST_ID } from '../paging';
import { maskListingTexts, originalTexts } from './publicTexts';

export const REMASK_BATCH = 200;

const paddedTitle = (title: string) => title + '•'.repeat(Math.max(0, TITLE_LENGTH.min - countCharacters(title)));

/** Masks a member's present numbers in one batch of their listings, and leaves a task for the rest. */
export async function remaskListings(trx: Transaction, { ownerId, after = FIRST_ID }: TaskPayloads['phone_added']) {
    const { db } = trx;
    const owner = await db
        .selectFrom('users')
        .select(PHONE_COLUMNS)
        .where('id', '=', ownerId)
        .forKeyShare()
        .executeTakeFirst();
    if (!owner) return;
    const listings = await db
        .selectFrom('listings')
        .selectAll()
        .where('ownerId', '=', ownerId)
        .where('id', '>', after)
        .orderBy('id')
        .limit(REMASK_BATCH)
        .forNoKeyUpdate()
        .execute();

    for (const listing of listings) {
        const shown = maskListingTexts(owner, listing);
        if (isDeepStrictEqual(shown, listing)) continue;
        const title = paddedTitle(shown.title);
        await db
            .updateTable('listings')
            .set({
                title,
                foldedTitle: foldText(title),
                description: shown.description,
                municipality: shown.municipality,
                sku: shown.sku,
                attributes: JSON.stringify(shown.attributes),
                written: JSON.stringify(originalTexts(asWritten(listing), shown)),
            })
            .where('id', '=', listing.id)
            .execute();
    }
    if (listings.length === REMASK_BATCH) await enqueue(trx, 'phone_added', { ownerId, after: listings.at(-1)?.id });
}
