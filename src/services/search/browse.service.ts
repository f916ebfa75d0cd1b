import { type Received, type ReplyOf, type api, idField } from '@mercado-textil/domain';
import { z } from 'zod';
import type { Context } from '../../context';
import { toCard } from '../listings/presentation';
import { decodeCursor, toPage } from '../paging';
import { type FoundRow, findListings } from './finding.service';
import type { Grounded } from './freshness/grounds';
import { ladderOf } from './index/ladder';
import { priceBand } from './index/lexemes';
import { type Position, bucketsByAge, bucketsByPrice, reachesBetween, startOf } from './index/steps';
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
): Promise<Grounded<ReplyOf<typeof api.browse>>> {
    const { db } = context;
    const { sort = 'newest' } = filters;
    const after = cursor ? readCursor(cursor, sort) : startOf(filters);
    const { needs, corrected, lookups } = await readSearchText(db, viewer, filters.q ?? '');

    const ranking = rankingOf(filters, needs);
    const buckets =
        sort === 'newest' ? bucketsByAge(ranking, await ladderOf(db, filters.kind)) : bucketsByPrice(ranking, filters);
    // Past a category, too few of the newest listings fit for reading them in order to pay.
    const isNarrow = sort === 'newest' && facetsOf({ ...filters, category: undefined }).length > 0;
    const readsNear = needs.length === 0 && !isNarrow;
    const rows = await findListings(db, viewer, criteriaOf(filters, needs), {
        buckets,
        limit: limit + 1,
        sort,
        after,
        readsNear,
        category: filters.category,
    });

    const bucketOf = (row: FoundRow) => {
        if (!readsNear) return row.bucket;
        if (sort === 'newest') return row.featured ? 0 : 1;
        return buckets.findIndex(({ band }) => band === (row.price === null ? null : priceBand(row.price)));
    };
    const { items, nextCursor } = toPage(rows, limit, (row) => [sort, bucketOf(row), row.rank, row.id]);
    const reply = {
        items: items.map((row) => ({
            ...toCard(context, row),
            mentionOnly: buckets[row.bucket]?.group ? true : undefined,
        })),
        nextCursor,
        correctedQuery: corrected,
    };

    // The row past the page's end bounds it: whatever would come later leaves the page as it is.
    const beyond = rows[limit];
    const reaches = reachesBetween(buckets, sort, after, beyond && [bucketOf(beyond), beyond.rank, beyond.id]);
    return { reply, grounds: { lookups, reaches, listings: rows.map(({ id, ownerId }) => ({ id, ownerId })) } };
}
