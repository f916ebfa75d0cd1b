import { type Received, type ReplyOf, type SearchFilters, type api, idField, otherKind } from '@mercado-textil/domain';
import { z } from 'zod';
import type { Context } from '../../context';
import { toCard } from '../listings/presentation';
import { decodeCursor, toPage } from '../paging';
import { type FoundRow, countListings, findListings } from './finding.service';
import { fromSecondRung, ladderOf } from './index/ladder';
import { priceBand } from './index/lexemes';
import { type Position, bucketsByAge, bucketsByPrice } from './index/steps';
import { criteriaOf, facetsOf, rankingOf } from './reading/criteria';
import { readSearchText } from './reading/searchText';

function readCursor(cursor: string, sort: string): Position {
    const [, ...position] = decodeCursor(z.tuple([z.literal(sort), z.int().min(0).max(999), z.int(), idField]), cursor);
    return position;
}

export async function browse(
    context: Context,
    viewer: string | null,
    { cursor, limit, ...filters }: Received<typeof api.browse, 'query'>,
): Promise<ReplyOf<typeof api.browse>> {
    const { db } = context;
    const { sort = 'newest' } = filters;
    const after = cursor ? readCursor(cursor, sort) : undefined;
    const { needs, corrected } = await readSearchText(db, viewer, filters.q ?? '');

    const ranking = rankingOf(filters, needs);
    const buckets =
        sort === 'newest'
            ? bucketsByAge(ranking, fromSecondRung(await ladderOf(db, filters.kind)))
            : bucketsByPrice(ranking, filters);
    // Past a category, too few of the newest listings fit for reading them in order to pay.
    const isNarrow = sort === 'newest' && facetsOf({ ...filters, category: undefined }).length > 0;
    const plain = needs.length === 0 && !isNarrow;
    const rows = await findListings(db, viewer, criteriaOf(filters, needs), {
        buckets,
        limit: limit + 1,
        sort,
        after,
        plain,
    });

    const bucketOf = (row: FoundRow) => {
        if (!plain) return row.bucket;
        if (sort === 'newest') return row.featured ? 0 : 1;
        return buckets.findIndex(({ band }) => band === (row.price === null ? null : priceBand(row.price)));
    };
    const { items, nextCursor } = toPage(rows, limit, (row) => [sort, bucketOf(row), row.rank, row.id]);
    return {
        items: items.map((row) => ({
            ...toCard(context, row),
            mentionOnly: buckets[row.bucket]?.group ? true : undefined,
        })),
        nextCursor,
        correctedQuery: corrected,
    };
}

type FilterKey = keyof SearchFilters;

/** The filters in use, each as the fields that go when it is removed. */
function removableFilters(filters: SearchFilters): FilterKey[][] {
    const isSet = (key: FilterKey) =>
        ![undefined, false, 'any'].includes(filters[key] as string) && `${filters[key]}` !== '';
    const used = (Object.keys(filters) as FilterKey[]).filter(isSet);
    const prices = used.filter((key) => key === 'priceMin' || key === 'priceMax');
    const singles = used.filter((key) => !['kind', 'q', 'sort', 'category', ...prices].includes(key));
    const category = used.includes('category') ? used.filter((key) => key === 'category' || key === 'subcategory') : [];
    return [...singles.map((key) => [key]), prices, category].filter((keys) => keys.length > 0);
}

export async function countResults(
    { db }: Context,
    viewer: string | null,
    filters: SearchFilters,
): Promise<ReplyOf<typeof api.searchCounts>> {
    const { needs } = await readSearchText(db, viewer, filters.q ?? '');
    const count = (changes: object) => countListings(db, viewer, criteriaOf({ ...filters, ...changes }, needs));

    const [total, others] = await Promise.all([count({}), count({ kind: otherKind(filters.kind) })]);
    const options = await Promise.all(
        (total === 0 ? removableFilters(filters) : []).map(async (keys) => ({
            keys,
            total: await count(Object.fromEntries(keys.map((key) => [key, undefined]))),
        })),
    );
    const [best] = options.filter((option) => option.total > 0).sort((one, other) => other.total - one.total);
    return { total, otherKind: others, relax: best ?? null };
}
