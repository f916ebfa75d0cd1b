import type { SellingUnit } from '@mercado-textil/domain';
import { sql } from 'kysely';
import { type Context, transact } from '../../context';
import { lockingListings } from '../listings/lockOrder';
import { isBrowsable } from '../listings/visibility';
import type { Notice } from './notices';
import { notifyMembers } from './notifications.service';

const SOLD_BY = sql<SellingUnit>`coalesce(listings.pack, listings.unit)`;

interface Saver {
    userId: string;
    listingId: string;
    from: number;
    to: number;
    unit: SellingUnit;
    plusVat: boolean;
    isCut: boolean | null;
}

/**
 * Compares each price with the last one that each saver could see. So a cut made while the listing was paused is told on
 * resuming, and whoever saved it after the cut is told nothing.
 */
export function announcePriceDrops(context: Context, { listingIds }: { listingIds: string[] }): Promise<void> {
    return transact(context, async (trx) => {
        const saved = sql<boolean>`id = any(${listingIds}::uuid[]) and favorite_count > 0`;
        await lockingListings(trx, saved).select('id').execute();
        const { rows: savers } = await sql<Saver>`
            update favorites set known_price = price, known_unit = ${SOLD_BY}, known_plus_vat = plus_vat
            from favorites known join listings on listings.id = known.listing_id
            where known.listing_id = any(${listingIds}::uuid[]) and ${isBrowsable(null)}
                and (favorites.user_id, favorites.listing_id) = (known.user_id, known.listing_id)
                and (favorites.known_price, favorites.known_unit, favorites.known_plus_vat)
                    is distinct from (price, ${SOLD_BY}, plus_vat)
            returning known.user_id, known.listing_id, known.known_price as "from", price as "to", ${SOLD_BY} as unit,
                plus_vat,
                -- $116 that becomes $100 plus VAT is no cut, and a request's lower budget is no good news.
                kind = 'offer' and price < known.known_price and known.known_unit = ${SOLD_BY}
                    and (known.known_plus_vat or not plus_vat) as is_cut`.execute(trx.db);
        const notices = savers.flatMap(({ userId, listingId, isCut, ...detail }): Notice[] =>
            isCut ? [{ userId, type: 'price_drop', listingId, detail }] : [],
        );
        await notifyMembers(trx, notices);
    });
}
