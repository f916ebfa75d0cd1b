import type { Business, ListingCard } from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { photoUrl } from '../media/photoFiles';
import { selectCards, toCard } from './presentation';
import { getPoster } from './reading.service';
import { isBrowsable } from './visibility';

const LISTINGS_SHOWN = 24;

/** What a business's public page shows. */
export interface Storefront {
    business: Business;
    /** The featured ones, then the newest. */
    listings: ListingCard[];
    total: number;
    /** For a link's preview: the logo, or else a listing's photo. */
    picture?: string;
}

export async function getStorefront(context: Context, id: string): Promise<Storefront> {
    const business = await getPoster(context, null, id);
    const rows = await selectCards(context.db)
        .select(['users.logoKey', sql<number>`(count(*) over ())::int`.as('total')])
        .where('listings.ownerId', '=', id)
        .where(isBrowsable(null))
        .orderBy('listings.featured', 'desc')
        .orderBy('listings.createdAt', 'desc')
        .limit(LISTINGS_SHOWN)
        .execute();
    const key = rows[0]?.logoKey ?? rows.find(({ cover }) => cover)?.cover;
    return {
        business,
        listings: rows.map((row) => toCard(context, row)),
        total: rows[0]?.total ?? 0,
        picture: key ? photoUrl(context, key) : (business.logoUrl ?? undefined),
    };
}
