import { COUNT_CAP, type Category, SORTS, type Sort } from '@mercado-textil/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../config/database';
import { type CardRow, selectCards } from '../listings/presentation';
import { isBrowsable, postersClosedTo } from '../listings/visibility';
import { type ValueOf, statement } from '../statement';
import { ladderOf } from './index/ladder';
import { shelvesOf } from './index/lexemes';
import { PARTS, written } from './index/query';
import { type Bucket, type Position, START, bucketsByAge, stepsFrom } from './index/steps';
import type { Criteria } from './reading/criteria';

// An entry has its listing's id, owner and status, so under the name `listings` the one visibility rule applies to it.

/** How far a search without words reads in order before it turns to the inverted index. */
const NEAR_ROWS: Record<Sort, number> = { newest: 600, price_asc: 1200, price_desc: 1200 };

interface Wanted extends Criteria {
    viewer: string | null;
    steps: string;
}

interface Paging {
    limit: number;
    afterBucket: number;
    afterRank: number;
    afterId: string;
    category: Category | null;
}

export const fromVerified = (required: RawBuilder<unknown>) => sql<boolean>`(not ${required}
    or exists (select from users poster where poster.id = listings.owner_id and poster.verified = 'verified'))`;

const isWanted = (value: ValueOf<Wanted>) => sql`${isBrowsable(value<string>('viewer', 'uuid'))}
    and ${fromVerified(value('verifiedOnly', 'boolean'))}
    and listings.owner_id <> all(${value('exceptOwners', 'uuid[]')}::uuid[])`;

const fitsAmounts = (value: ValueOf<Wanted>) => sql`amounts @@ ${value('amounts', 'text::jsonpath')}`;

/** Each step's matches, step after step. A nested loop keeps that order, and stops when no more rows are asked for. */
function climb(value: ValueOf<Wanted>, rank: RawBuilder<unknown>, rest: RawBuilder<unknown>) {
    const parts = Array.from({ length: PARTS }, (_, at) => ({ name: sql.id(`part${at}`), place: sql.lit(at + 1) }));
    const matches = sql`
        select id, owner_id, status, newest, amounts, ${rank} as rank from search_entries
        where status = 'active' and ${sql.join(
            parts.map(({ name }) => sql`terms @@ ${name}`),
            sql` and `,
        )}`;
    return sql`
        select step.bucket, found.*
        from search_steps(${value('steps', 'text::jsonb')}) step,
        lateral (
            select kind, ${sql.join(parts.map(({ name, place }) => sql`parts[${place}]::tsquery as ${name}`))},
            case when coalesce(shift, covered) is not null then (
                select newest from search_entries entry
                where status = 'active' and entry.kind = wanted.kind and newest >= floor order by newest limit 1
            ) end as first
            from (select ${value('kind', 'text')} as kind) wanted offset 0
        ) rung,
        lateral (
            select id, owner_id, status, rank from (
                ${matches} and shift is not null and slots && array[
                    search_slot(rung.kind, first, shift), search_slot(rung.kind, first + (1::bigint << shift), shift)]
                union all
                ${matches} and shift is null
            ) matched
            where ${fitsAmounts(value)} and (covered is null or newest >> covered > (first >> covered) + 1)
            ${rest} offset 0
        ) found`;
}

// "is true" keeps the rule a test of each row: as a join, it could change their order.
const visible = (value: ValueOf<Wanted>, rows: RawBuilder<unknown>) => sql`
    select bucket, rank, id from (${rows} offset 0) listings where (${isWanted(value)}) is true`;

export type FoundRow = CardRow & { bucket: number; rank: number };

function pageStatement(sort: Sort, readsNear: boolean) {
    return statement<Wanted & Paging, FoundRow>((value, db) => {
        const rank = sql.ref(sort);
        const limit = value('limit', 'integer');
        const after = sql`(${value('afterRank', 'bigint')}, ${value('afterId', 'uuid')})`;
        const isAhead = sql`step.bucket > ${value('afterBucket', 'integer')} or (rank, id) > ${after}`;
        const climbed = visible(value, climb(value, rank, sql`and (${isAhead}) order by rank + 0, id`));
        const category = value('category', 'text');
        const next = (scope: RawBuilder<unknown>) => sql`(
            select id, owner_id, status, ${rank} as rank, terms, amounts from search_entries
            where status = 'active' and kind = ${value('kind', 'text')} and ${scope} and (${rank}, id) > ${after}
            order by ${rank}, id limit ${sql.lit(NEAR_ROWS[sort])})`;
        const nearest =
            sort === 'newest'
                ? next(sql`true`)
                : sql`(${next(sql`${category} is null`)} union all ${next(sql`category = ${category}`)})`;
        const near = sql`
            select 0 as bucket, * from ${nearest} near
            where terms @@ ${value('query', 'text::tsquery')} and ${fitsAmounts(value)}`;
        const page = readsNear
            ? sql`with near as materialized (${visible(value, near)} limit ${limit})
                select * from near where (select count(*) from near) = ${limit}
                union all
                select * from (${climbed} limit ${limit}) climbed where (select count(*) from near) < ${limit}`
            : sql`${climbed} limit ${limit}`;
        const card = selectCards(db)
            .where(sql<boolean>`listings.id = page.id`)
            .modifyEnd(sql`offset 0`);
        return sql`select page.bucket, page.rank, card.* from (${page}) page, lateral ${card} card`;
    });
}

const pageStatements = Object.fromEntries(
    SORTS.map((sort) => [sort, { climb: pageStatement(sort, false), near: pageStatement(sort, true) }]),
) as Record<Sort, Record<'climb' | 'near', ReturnType<typeof pageStatement>>>;

interface PageRequest {
    buckets: Bucket[];
    limit: number;
    sort?: Sort;
    after?: Position;
    /** Tries the nearest rows first. The buckets must follow the sort's own order, as they do without words. */
    readsNear?: boolean;
    /** The one that `criteria` asks for, within which the nearest prices are read. */
    category?: Category;
}

/** The next listings in order, in one statement. */
export function findListings(db: Database, viewer: string | null, criteria: Criteria, request: PageRequest) {
    const { buckets, limit, sort = 'newest', after = START, readsNear, category = null } = request;
    const [afterBucket, afterRank, afterId] = after;
    return pageStatements[sort][readsNear ? 'near' : 'climb'](db, {
        ...criteria,
        query: readsNear ? written(criteria.query, shelvesOf(criteria.kind)) : '',
        viewer,
        steps: stepsFrom(buckets, after),
        limit,
        afterBucket,
        afterRank,
        afterId,
        category,
    });
}

// A count passes many more rows than a page, so it tests them against sets of posters that are hashed once.
const countStatement = statement<Wanted, { total: number }>(
    (value) => sql`select count(*) as total from (
        select from (${climb(value, sql`newest`, sql``)} offset 0) found
        where (not ${value('verifiedOnly', 'boolean')} or owner_id in (select id from users where verified = 'verified'))
            and owner_id not in ${postersClosedTo(value<string>('viewer', 'uuid'))}
        limit ${sql.lit(COUNT_CAP)}) counted`,
);

/** How many listings there are, up to the cap. */
export async function countListings(db: Database, viewer: string | null, criteria: Criteria): Promise<number> {
    const buckets = bucketsByAge([[criteria.query]], await ladderOf(db, criteria.kind));
    const [row] = await countStatement(db, { ...criteria, viewer, steps: stepsFrom(buckets, START) });
    return row?.total ?? 0;
}
