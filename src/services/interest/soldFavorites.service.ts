import { sql } from 'kysely';
import { type Context, transact } from '../../context';
import { posterIsOpenTo } from '../listings/visibility';
import { findSimilar } from '../matching/finding';
import { mapPaced } from '../pacing';
import { withFinder } from '../search/finder';
import { viewMarket } from '../search/sync/market.service';
import type { Notice } from './notices';
import { notifyMembers } from './notifications.service';

const isAmong = (listingIds: string[]) => sql<boolean>`listings.id = any(${listingIds}::uuid[])`;

/** Undoing a sale puts its listing back on sale. The notices go, and a later sale is told again. */
async function withdrawNotices({ db }: Context, listingIds: string[]): Promise<void> {
    await sql`
        with withdrawn as (
            delete from sent_notices using listings
            where listing_id = listings.id and ${isAmong(listingIds)} and status = 'active' and type = 'favorite_sold'
            returning user_id, listing_id
        )
        delete from notifications
        where (user_id, listing_id) in (select * from withdrawn) and type = 'favorite_sold' and count = 1`.execute(db);
}

/** Tells whoever saved one of these listings that it sold, or that its request was filled. */
export async function announceSales(context: Context, { listingIds }: { listingIds: string[] }): Promise<void> {
    await withdrawNotices(context, listingIds);
    const savers = sql<string[]>`array(select user_id::text from favorites where listing_id = listings.id)`;
    const sold = await context.db
        .selectFrom('listings')
        .selectAll()
        .select(savers.as('savers'))
        .where(isAmong(listingIds))
        .where('status', '=', 'sold')
        .where(posterIsOpenTo(null))
        .execute();
    const saved = sold.filter((listing) => listing.savers.length > 0);
    if (saved.length === 0) return;

    const view = await viewMarket(context, null);
    const notices = await mapPaced(saved, (listing) => {
        const detail = { hasSimilar: withFinder(view, (finder) => findSimilar(finder, listing, 1)).length > 0 };
        return listing.savers.map((userId): Notice => ({
            userId,
            type: 'favorite_sold',
            listingId: listing.id,
            detail,
        }));
    });
    await transact(context, (trx) => notifyMembers(trx, notices.flat()));
}
