import { CATEGORIES, type CategoryFigures, type Figures, type StateFigures } from '@mercado-textil/domain';
import Big from 'big.js';
import { sql } from 'kysely';
import type { Database } from '../../config/database';
import { firstDayOf } from './period';

export function addUp(rows: Figures[]): Figures {
    return {
        views: rows.reduce((sum, row) => sum + row.views, 0),
        contacts: rows.reduce((sum, row) => sum + row.contacts, 0),
        soldValue: rows.reduce((sum, row) => (row.soldValue ? sum.plus(row.soldValue) : sum), Big(0)).toNumber(),
    };
}

/** The listings that are active or had activity, the most contacted first. */
function figuresByListing(db: Database, ownerId: string, firstDay: string) {
    const activity = db
        .selectFrom('dailyStats')
        .select(({ fn }) => [
            'listingId',
            fn.sum<number>('views').as('views'),
            fn.sum<number>('contacts').as('contacts'),
            fn.sum<number>('soldValue').filterWhere('soldValue', '>', 0).as('soldValue'),
        ])
        .where('ownerId', '=', ownerId)
        .where('day', '>=', firstDay)
        .groupBy('listingId');
    return db
        .selectFrom('listings')
        .leftJoin(activity.as('activity'), 'activity.listingId', 'listings.id')
        .select(({ fn, lit }) => [
            'id',
            'category',
            fn.coalesce('activity.views', lit(0)).as('views'),
            fn.coalesce('activity.contacts', lit(0)).as('contacts'),
            fn.coalesce('activity.soldValue', lit(0)).as('soldValue'),
            sql<string>`coalesce(written->>'title', title)`.as('title'),
            'title as publicTitle',
            'status',
        ])
        .where('ownerId', '=', ownerId)
        .where(sql<boolean>`(status = 'active' or views + contacts > 0 or sold_value > 0)`)
        .orderBy('contacts', 'desc')
        .orderBy('views', 'desc')
        .orderBy('id')
        .execute();
}
export type RankedListing = Awaited<ReturnType<typeof figuresByListing>>[number];

function figuresByState(db: Database, ownerId: string, firstDay: string): Promise<StateFigures[]> {
    return db
        .selectFrom('stateStats')
        .select(({ fn }) => ['state', fn.sum<number>('views').as('views'), fn.sum<number>('contacts').as('contacts')])
        .where('ownerId', '=', ownerId)
        .where('day', '>=', firstDay)
        .groupBy('state')
        .orderBy('contacts', 'desc')
        .orderBy('views', 'desc')
        .orderBy('state')
        .execute();
}

function rankCategories(listings: RankedListing[]): CategoryFigures[] {
    return CATEGORIES.flatMap((category) => {
        const members = listings.filter((listing) => listing.category === category);
        if (members.length === 0) return [];
        const figures = addUp(members);
        const contactsPerListing = Big(figures.contacts).div(members.length).round(2).toNumber();
        return { category, listings: members.length, contactsPerListing, ...figures };
    }).sort((one, other) => other.contactsPerListing - one.contactsPerListing || other.views - one.views);
}

/** A seller's figures for the last `days` days, read from the roll-ups alone. */
export async function sellerFigures(db: Database, ownerId: string, days: number) {
    const firstDay = firstDayOf(days);
    const [listings, byState] = await Promise.all([
        figuresByListing(db, ownerId, firstDay),
        figuresByState(db, ownerId, firstDay),
    ]);
    return { days, totals: addUp(listings), byState, byCategory: rankCategories(listings), listings };
}
