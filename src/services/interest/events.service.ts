import { marketDay } from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../context';
import { keyedHash } from '../accounts/subjects';
import type { Viewer } from '../accounts/viewer.service';
import type { ListingRow } from '../listings/listings.tables';
import type { EventType } from './interest.tables';

type Target = Pick<ListingRow, 'id' | 'ownerId'>;

/** It differs by day and listing, so stored keys cannot be joined into anyone's history. */
export const onceKeyOf = (context: Context, type: EventType, day: string, listingId: string, who: string) =>
    keyedHash(context, type, day, listingId, who).slice(0, 22);

/** Writes an event on a locked listing. With `oncePer`, a repeat on the same day writes nothing and returns false. */
export async function writeEvent(
    trx: Transaction,
    type: EventType,
    listing: Target,
    actor: Viewer | null,
    oncePer?: string,
): Promise<boolean> {
    const day = marketDay(new Date());
    const written = await trx.db
        .insertInto('events')
        .values({
            type,
            day,
            listingId: listing.id,
            ownerId: listing.ownerId,
            actorId: actor?.id ?? null,
            actorState: actor?.state ?? null,
            onceKey: oncePer ? onceKeyOf(trx, type, day, listing.id, oncePer) : null,
        })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
    return written !== undefined;
}

export async function addToCounter({ db }: Transaction, listingId: string, counter: 'viewCount' | 'contactCount') {
    await db
        .updateTable('listings')
        .set(counter, sql`${sql.ref(counter)} + 1`)
        .where('id', '=', listingId)
        .execute();
}
