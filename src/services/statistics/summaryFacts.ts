import {
    CATEGORY_NAMES,
    DEFAULT_PERIOD,
    HIDDEN_PHONE,
    type Figures,
    type Language,
    hidePhones,
    stateName,
} from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Database } from '../../config/database';
import { daysAgo } from '../daysAgo';
import { type RankedListing, sellerFigures } from './figures';
import { firstDayOf } from './period';

const TOP = 3;
const SHORT_DESCRIPTION = 40;
/** Few views say nothing against a listing younger than this. */
const FAIR_TRIAL_DAYS = 3;

const SPELLED_AT = /\s*[([]?\barroba\b[)\]]?\s*|\s*[([]at[)\]]\s*|\s+@\s+/giu;
const SPELLED_DOT = /\s+(?:punto|dot|\.)\s*(?=(?:com|net|org|mx)\b)/giu;
const ADDRESS = /\S*(?:@|:\/\/|www\.|[\p{L}\d]\.(?:com|net|org|mx)|\p{L}\.[a-z]{2,}\b|\d\.[a-z]{2,}\/)\S*/giu;
const LOCAL_NUMBER = /\d(?:[ .-]?\d){6,}/g;

/** Rising numbers of one or two digits, as in "28 30 32 34". */
function isRowOfSizes(run: string): boolean {
    const sizes = run.split(/[ .-]/).map(Number);
    return sizes.every((size, index) => size < 100 && size > (sizes[index - 1] ?? -1));
}

/** Stricter than what is published: whatever might be a phone, an e-mail address, a handle or a link goes. */
export function withoutContactData(title: string): string {
    const plain = title.normalize('NFKC').replace(SPELLED_AT, '@').replace(SPELLED_DOT, '.');
    return hidePhones(plain.replace(ADDRESS, HIDDEN_PHONE)).replace(LOCAL_NUMBER, (run) =>
        isRowOfSizes(run) ? run : HIDDEN_PHONE,
    );
}

const listingFacts = ({ title, publicTitle, views, contacts, soldValue }: RankedListing) => ({
    title,
    publicTitle,
    views,
    contacts,
    soldValue,
});

const hasResults = ({ views, contacts, soldValue }: Figures) => views + contacts + soldValue > 0;
const isStillShown = ({ status }: RankedListing) => status !== 'removed' && status !== 'hidden';

async function newListingIds(db: Database, ownerId: string): Promise<Set<string>> {
    const rows = await db
        .selectFrom('listings')
        .select('id')
        .where('ownerId', '=', ownerId)
        .where('createdAt', '>', daysAgo(FAIR_TRIAL_DAYS))
        .execute();
    return new Set(rows.map(({ id }) => id));
}

function countActiveListings(db: Database, ownerId: string) {
    const count = db.fn.countAll<number>();
    const isOffer = sql`kind = 'offer'`;
    return db
        .selectFrom('listings')
        .select([
            count.as('total'),
            count.filterWhere(sql<boolean>`featured`).as('featured'),
            count.filterWhere(sql<boolean>`${isOffer} and cardinality(photos) = 0`).as('offersWithoutPhotos'),
            count.filterWhere(sql<boolean>`${isOffer} and price is null`).as('offersWithoutPrice'),
            count.filterWhere(sql<boolean>`char_length(description) < ${SHORT_DESCRIPTION}`).as('barelyDescribed'),
        ])
        .where('ownerId', '=', ownerId)
        .where('status', '=', 'active')
        .executeTakeFirstOrThrow();
}

/** There is something to say once a seller has an active listing, and a view or contact in the period. */
export async function hasEnoughData(db: Database, ownerId: string): Promise<boolean> {
    const { rows } = await sql`
        select where exists (select from listings where owner_id = ${ownerId} and status = 'active')
            and exists (select from daily_stats
                where owner_id = ${ownerId} and day >= ${firstDayOf(DEFAULT_PERIOD)} and views + contacts > 0)
    `.execute(db);
    return rows.length > 0;
}

/** All that a summary is written from: aggregates and a few titles. Listings rank by sales, contacts, then views. */
export async function gatherFacts(db: Database, ownerId: string, language: Language) {
    const { totals, byState, byCategory, listings } = await sellerFigures(db, ownerId, DEFAULT_PERIOD);
    const ranked = listings.filter(isStillShown).sort((one, other) => other.soldValue - one.soldValue);
    const best = ranked.filter(hasResults).slice(0, Math.min(TOP, Math.ceil(ranked.length / 2)));
    const tooNew = await newListingIds(db, ownerId);
    const worst = ranked
        .filter((listing) => listing.status === 'active' && listing.soldValue === 0)
        .filter((listing) => !best.includes(listing) && !tooNew.has(listing.id))
        .slice(-TOP);
    return {
        periodDays: DEFAULT_PERIOD,
        totals,
        activeListings: await countActiveListings(db, ownerId),
        topStates: byState
            .flatMap(({ state, ...figures }) => (state === 'unknown' ? [] : { state: stateName(state), ...figures }))
            .slice(0, TOP),
        topCategories: byCategory.map((row) => ({ ...row, category: CATEGORY_NAMES[row.category].full[language] })),
        bestListings: best.map(listingFacts),
        worstListings: worst.reverse().map(listingFacts),
    };
}
export type SummaryFacts = Awaited<ReturnType<typeof gatherFacts>>;
