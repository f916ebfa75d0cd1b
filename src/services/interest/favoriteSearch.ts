import { sql } from 'kysely';
import type { Context } from '../../context';
import { isOpenableAsMember, posterIsOpenTo } from '../listings/visibility';
import { mapPaced } from '../pacing';
import { searchQuery } from '../search/criteria';
import { withFinder } from '../search/finder';
import { toEntry } from '../search/index/entries';
import { SEPARATOR } from '../search/index/postings';
import { SearchIndex } from '../search/index/searchIndex';
import { readSearchText } from '../search/reading/searchText';
import { viewMarket } from '../search/sync/market.service';

/** Bounds the work of one search. Older favorites are found only by the words of their titles and notes. */
const MOST_READ = 1000;

const UNSEEN = { description: '', attributes: {}, sku: null, pack: null, plusVat: false, photos: [] };

const readFavorites = ({ db }: Context, userId: string) =>
    db
        .selectFrom('favorites')
        .innerJoin('listings', 'listings.id', 'favorites.listingId')
        .innerJoin('users', 'users.id', 'listings.ownerId')
        .selectAll('listings')
        .select(['favorites.note', 'favorites.saved', isOpenableAsMember(userId).as('openable')])
        .select(sql<string>`coalesce(users.business_name, '')`.as('businessName'))
        .where('favorites.userId', '=', userId)
        .where(posterIsOpenTo(userId))
        .orderBy('favorites.createdAt', 'desc')
        .limit(MOST_READ)
        .execute();

/**
 * The ids of the favorites that the main search would find for this text. They get an index of their own, because the
 * market's has neither the member's notes nor the listings that are sold or gone.
 */
export async function searchFavorites(context: Context, userId: string, q: string): Promise<string[]> {
    const index = new SearchIndex();
    await mapPaced(await readFavorites(context, userId), (row) => {
        // What the owner has changed out of public view must not be searchable.
        const listing = row.openable ? row : { ...row, ...UNSEEN, ...row.saved };
        const description = [listing.description, row.note, row.openable ? row.businessName : ''].join('. ');
        const terms = toEntry({ ...listing, description }).join(SEPARATOR);
        index.put({ ...listing, terms, verified: false, postedAt: 0, stamp: 0 });
    });
    const { synonyms } = (await viewMarket(context, null)).replica;
    const view = { replica: { index, synonyms, browsableBefore: () => index.browsable }, blockedSellers: [] };
    return withFinder(view, (finder) => {
        const found = finder.select(searchQuery(index, {}, readSearchText(q, finder)));
        return found.toArray().map((doc) => index.ids.idOf(doc));
    });
}
