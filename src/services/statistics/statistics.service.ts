import { type ListingStatistics, type Received, type Statistics, type api, idField } from '@mercado-textil/domain';
import { z } from 'zod';
import type { Context } from '../../context';
import { asWritten } from '../accounts/ownPhones';
import type { Viewer } from '../accounts/viewer.service';
import { getOwnListing } from '../listings/ownListings.service';
import { decodeCursor, mapPage, toPage } from '../paging';
import { type RankedListing, addUp, sellerFigures } from './figures';
import { daysOf } from './period';

const rankPosition = z.tuple([z.int(), z.int(), idField]);

function rankedAfter(listings: RankedListing[], cursor: string): RankedListing[] {
    const [contacts, views, id] = decodeCursor(rankPosition, cursor);
    return listings.filter((row) => (contacts - row.contacts || views - row.views || Number(row.id > id)) > 0);
}

export async function getStatistics(
    { db }: Context,
    ownerId: string,
    { days, cursor, limit }: Received<typeof api.statistics, 'query'>,
): Promise<Statistics> {
    const { listings, ...overview } = await sellerFigures(db, ownerId, days);
    const rest = cursor ? rankedAfter(listings, cursor) : listings;
    const page = toPage(rest, limit, (row) => [row.contacts, row.views, row.id]);
    return { ...overview, listings: mapPage(page, ({ category, publicTitle, ...row }) => row) };
}

export async function getListingStatistics(
    context: Context,
    viewer: Viewer,
    listingId: string,
    days: number,
): Promise<ListingStatistics> {
    const { id, title, status, kind, unit, pack, quantityLeft } = asWritten(
        await getOwnListing(context, viewer, listingId),
    );
    const period = daysOf(days);
    const rows = await context.db
        .selectFrom('dailyStats')
        .select(['day', 'views', 'contacts', 'soldValue'])
        .where('listingId', '=', id)
        .where('day', 'in', period)
        .execute();
    const byDay = new Map(rows.map((row) => [row.day, row]));
    return {
        days,
        listing: { id, title, status, kind, unit, pack, quantityLeft },
        totals: addUp(rows),
        daily: period.map((day) => byDay.get(day) ?? { day, views: 0, contacts: 0, soldValue: 0 }),
    };
}
