import {
    MAX_SAVED_SEARCHES,
    type Page,
    type PageQuery,
    type SavedSearch,
    type SearchFilters,
} from '@mercado-textil/domain';
import { sql } from 'kysely';
import { type Context, transact } from '../../context';
import { Failure } from '../../failure';
import { mapPage, newestFirst } from '../paging';
import { writeAnchors } from './anchors';
import { withOrigin } from './criteria';

const COLUMNS = ['id', 'filters', 'createdAt'] as const;

const present = ({ id, filters, createdAt }: { id: string; filters: SearchFilters; createdAt: Date }): SavedSearch => ({
    id,
    filters,
    createdAt: createdAt.toISOString(),
});

export async function listSavedSearches({ db }: Context, userId: string, page: PageQuery): Promise<Page<SavedSearch>> {
    const query = db.selectFrom('savedSearches').select(COLUMNS).where('userId', '=', userId);
    return mapPage(await newestFirst(query, ['createdAt', 'id'], page), present);
}

export async function saveSearch(context: Context, userId: string, given: SearchFilters): Promise<SavedSearch> {
    const wanted = await withOrigin(context, userId, given);
    const states = wanted.states?.length ? [...new Set(wanted.states)].sort() : undefined;
    const filters = JSON.stringify({ ...wanted, states });

    return transact(context, async ({ db }) => {
        // One member's saves take turns, so that neither a twin nor one too many gets in.
        await db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
        const saved = await db
            .selectFrom('savedSearches')
            .select([...COLUMNS, sql<boolean>`filters = ${filters}::text::jsonb`.as('isSame')])
            .where('userId', '=', userId)
            .execute();
        const twin = saved.find((search) => search.isSame);
        if (twin) return present(twin);
        if (saved.length >= MAX_SAVED_SEARCHES) throw new Failure('too_many_saved_searches');

        const search = await db
            .insertInto('savedSearches')
            .values({ userId, filters })
            .returning(COLUMNS)
            .executeTakeFirstOrThrow();
        await writeAnchors(db, [search]);
        return present(search);
    });
}

export async function deleteSavedSearch({ db }: Context, userId: string, id: string): Promise<void> {
    const deleted = await db
        .deleteFrom('savedSearches')
        .where('id', '=', id)
        .where('userId', '=', userId)
        .returning('id')
        .executeTakeFirst();
    if (!deleted) throw new Failure('not_found');
}
