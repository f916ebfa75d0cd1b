import { type Favorite, foldText, soldBy } from '@mercado-textil/domain';
import { sql } from 'kysely';
import { type Context, type Transaction, transact } from '../../context';
import { Failure } from '../../failure';
import type { Viewer } from '../accounts/viewer.service';
import type { ListingRow } from '../listings/listings.tables';
import { writeEvent } from './events.service';
import { presentFavorite } from './favoriteCards.service';
import { lockTarget, requireAvailable } from './interestTarget';
import { snapshotOf } from './lastSeen';
import { notifyMembers } from './notifications.service';

const UNDO_DEADLINE = sql<Date>`now() - interval '10 minutes'`;
const COLUMNS = [
    'userId',
    'listingId',
    'note',
    'foldedNote',
    'saved',
    'knownPrice',
    'knownUnit',
    'knownPlusVat',
    'createdAt',
] as const;

interface Key {
    userId: string;
    listingId: string;
}

const matching = ({ userId, listingId }: Key) => sql<boolean>`user_id = ${userId} and listing_id = ${listingId}`;

/** Brings back a favorite that was removed moments ago, with its note, its saved price and its place. */
async function undoRemoval({ db }: Transaction, key: Key): Promise<boolean> {
    const restored = await db
        .with('dropped', (query) => query.deleteFrom('droppedFavorites').where(matching(key)).returningAll())
        .insertInto('favorites')
        .columns(COLUMNS)
        .expression((eb) => eb.selectFrom('dropped').select(COLUMNS).where('droppedAt', '>', UNDO_DEADLINE))
        .returning('listingId')
        .executeTakeFirst();
    return restored !== undefined;
}

async function addFavorite(trx: Transaction, viewer: Viewer, listing: ListingRow): Promise<void> {
    await trx.db
        .insertInto('favorites')
        .values({
            userId: viewer.id,
            listingId: listing.id,
            saved: JSON.stringify(snapshotOf(listing)),
            knownPrice: listing.price,
            knownUnit: soldBy(listing),
            knownPlusVat: listing.plusVat,
        })
        .execute();
    // Once a day, however often the heart is toggled.
    if (!(await writeEvent(trx, 'favorite', listing, viewer, viewer.id))) return;
    await notifyMembers(trx, [
        { userId: listing.ownerId, type: 'favorite', listingId: listing.id, actorId: viewer.id },
    ]);
}

export function saveFavorite(context: Context, viewer: Viewer, listingId: string, note?: string): Promise<Favorite> {
    const key = { userId: viewer.id, listingId };
    return transact(context, async (trx) => {
        const listing = await lockTarget(trx, viewer, listingId);
        if (!listing?.posterIsOpen) throw new Failure('listing_not_found');

        const saved = await trx.db.selectFrom('favorites').select('listingId').where(matching(key)).executeTakeFirst();
        if (!saved && !(await undoRemoval(trx, key))) await addFavorite(trx, viewer, requireAvailable(listing, viewer));
        if (note !== undefined) {
            await trx.db
                .updateTable('favorites')
                .set({ note, foldedNote: foldText(note) })
                .where(matching(key))
                .execute();
        }
        return presentFavorite(trx, viewer.id, listingId);
    });
}

export function removeFavorite(context: Context, viewer: Viewer, listingId: string): Promise<void> {
    const key = { userId: viewer.id, listingId };
    return transact(context, async (trx) => {
        await lockTarget(trx, viewer, listingId);
        await trx.db
            .with('removed', (query) => query.deleteFrom('favorites').where(matching(key)).returning(COLUMNS))
            .insertInto('droppedFavorites')
            .columns(COLUMNS)
            .expression((eb) => eb.selectFrom('removed').select(COLUMNS))
            .execute();
    });
}

export async function sweepDroppedFavorites({ db }: Context): Promise<void> {
    await db.deleteFrom('droppedFavorites').where('droppedAt', '<=', UNDO_DEADLINE).execute();
}
