import { type ContactType, marketDay } from '@mercado-textil/domain';
import { sql } from 'kysely';
import { type Context, type Transaction, transact } from '../../context';
import { Failure } from '../../failure';
import type { Viewer } from '../accounts/viewer.service';
import { keyedHash } from '../accounts/subjects';
import type { ListingRow } from '../listings/listings.tables';
import { lockTarget } from './interestTarget';

type Target = Pick<ListingRow, 'id' | 'ownerId'>;
type EventType = 'view' | 'favorite' | ContactType;

/** It differs by day and listing, so stored keys cannot be joined into anyone's history. */
const onceKeyOf = (context: Context, type: EventType, day: string, listingId: string, who: string) =>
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

async function viewedToday(context: Context, listingId: string, who: string): Promise<boolean> {
    const day = marketDay(new Date());
    const view = await context.db
        .selectFrom('events')
        .select('id')
        .where('day', '=', day)
        .where('onceKey', '=', onceKeyOf(context, 'view', day, listingId, who))
        .executeTakeFirst();
    return view !== undefined;
}

export async function recordView(context: Context, viewer: Viewer | null, listingId: string, installId?: string) {
    const install = installId && `install:${installId}`;
    const who = viewer?.id ?? install;
    if (!who) throw new Failure('install_id_required', { field: 'installId' });

    await transact(context, async (trx) => {
        const listing = await lockTarget(trx, viewer, listingId);
        if (!listing?.openable) throw new Failure('listing_not_found');
        if (listing.ownerId === viewer?.id) return;
        // A guest who then signs in is still one viewer.
        if (viewer && install && (await viewedToday(trx, listingId, install))) return;
        if (await writeEvent(trx, 'view', listing, viewer, who)) await addToCounter(trx, listingId, 'viewCount');
    });
}
