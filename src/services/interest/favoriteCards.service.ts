import { type Favorite, type Page, type Received, type api, foldedWords, tokenize } from '@mercado-textil/domain';
import { type InferResult, sql } from 'kysely';
import type { Context } from '../../context';
import { Failure } from '../../failure';
import { selectListings, toCard, toListing } from '../listings/presentation';
import { isOpenableAsMember, posterIsOpenTo } from '../listings/visibility';
import { mapPage, newestFirst } from '../paging';
import { searchFavorites } from './favoriteSearch';
import { asLastSeen } from './lastSeen';

const selectFavorites = ({ db }: Context, userId: string) =>
    selectListings(db)
        .innerJoin('favorites', 'favorites.listingId', 'listings.id')
        .select([
            'favorites.note',
            'favorites.saved',
            'favorites.createdAt as savedAt',
            isOpenableAsMember(userId).as('openable'),
        ])
        .where('favorites.userId', '=', userId)
        .where(posterIsOpenTo(userId));

type FavoriteRow = InferResult<ReturnType<typeof selectFavorites>>[number];

/** What a contact button needs beside it. */
function contactFacts(context: Context, row: FavoriteRow): Pick<Favorite, 'canCall' | 'warnings'> {
    if (row.status !== 'active') return { canCall: false, warnings: [] };
    const { canCall, warnings } = toListing(context, row);
    return { canCall, warnings };
}

const toFavorite = (context: Context, row: FavoriteRow): Favorite => ({
    ...toCard(context, row.openable ? row : asLastSeen(row, row.saved)),
    ...contactFacts(context, row),
    businessName: row.businessName,
    note: row.note,
    savedPrice: row.saved.price,
    savedUnit: row.saved.unit,
    savedPack: row.saved.pack ?? null,
    savedPlusVat: row.saved.plusVat ?? false,
    savedAt: row.savedAt.toISOString(),
});

export async function presentFavorite(context: Context, userId: string, listingId: string): Promise<Favorite> {
    // A block or a suspension can land after the caller's own check.
    const row = await selectFavorites(context, userId)
        .where('listings.id', '=', listingId)
        .executeTakeFirstOrThrow(() => new Failure('listing_not_found'));
    return toFavorite(context, row);
}

export async function listFavorites(
    context: Context,
    userId: string,
    { q = '', category, ids, ...page }: Received<typeof api.listFavorites, 'query'>,
): Promise<Page<Favorite>> {
    // Filters read what the card shows.
    const shown = (field: 'foldedTitle' | 'category') => sql<string>`
        case when ${isOpenableAsMember(userId)} then ${sql.ref(`listings.${field}`)} else favorites.saved ->> ${sql.lit(field)} end`;
    const words = foldedWords(q);

    let query = selectFavorites(context, userId);
    if (ids?.length) query = query.where('listings.id', 'in', ids);
    if (category) query = query.where(shown('category'), '=', category);
    if (words.length > 0) {
        // The main search takes a text with no words, such as "%", for no search at all.
        const found = tokenize(q).length > 0 ? await searchFavorites(context, userId, q) : [];
        // A note's words are also taken as typed, since "Puebla" or "$75" in a note is no filter.
        query = query.where(sql<boolean>`(listings.id = any(${found}::uuid[]) or not exists (
            select from unnest(${words}::text[]) word
            where strpos(' ' || ${shown('foldedTitle')} || ' ' || favorites.folded_note, ' ' || word) = 0))`);
    }
    const rows = await newestFirst(query, ['favorites.createdAt', 'favorites.listingId'], page);
    return mapPage(rows, (row) => toFavorite(context, row));
}
