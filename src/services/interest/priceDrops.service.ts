import { soldBy } from '@mercado-textil/domain';
import { sql } from 'kysely';
import { type Context, transact } from '../../context';
import { isBrowsable } from '../listings/visibility';
import type { Notice } from './notices';
import { notifyMembers } from './notifications.service';

/**
 * Compares the price with the last one that each saver could see. So a cut made while the listing was paused is told on
 * resuming, and whoever saved it after the cut is told nothing.
 */
export function announcePriceDrop(context: Context, { listingId }: { listingId: string }): Promise<void> {
    return transact(context, async (trx) => {
        const listing = await trx.db
            .selectFrom('listings')
            .select(['price', 'plusVat', 'unit', 'pack'])
            .where('id', '=', listingId)
            .where(isBrowsable(null))
            .executeTakeFirst();
        if (!listing) return;
        const { price, plusVat } = listing;
        const unit = soldBy(listing);
        const outdated = sql<boolean>`
            listing_id = ${listingId} and (known_price, known_unit, known_plus_vat)
                is distinct from (${price}::numeric, ${unit}::text, ${plusVat}::boolean)`;

        const savers = await trx.db
            .selectFrom('favorites')
            .select(['userId', 'knownPrice', 'knownUnit', 'knownPlusVat'])
            .where(outdated)
            .execute();
        // $116 that becomes $100 plus VAT is no cut.
        const notices = savers.flatMap(({ userId, knownPrice, knownUnit, knownPlusVat }): Notice[] =>
            price !== null &&
            knownPrice !== null &&
            knownUnit === unit &&
            (knownPlusVat || !plusVat) &&
            price < knownPrice
                ? [{ userId, type: 'price_drop', listingId, detail: { from: knownPrice, to: price, unit } }]
                : [],
        );
        await notifyMembers(trx, notices);
        await trx.db
            .updateTable('favorites')
            .set({ knownPrice: price, knownUnit: unit, knownPlusVat: plusVat })
            .where(outdated)
            .execute();
    });
}
