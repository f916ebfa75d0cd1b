import { type Page, type PageQuery, idField } from '@mercado-textil/domain';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';
import { Failure } from '../failure';

/** Comes before every id. */
export const FIRST_ID = '00000000-0000-0000-0000-000000000000';

export const encodeCursor = (position: unknown) => Buffer.from(JSON.stringify(position)).toString('base64url');

export function decodeCursor<Position>(schema: z.ZodType<Position>, cursor: string): Position {
    try {
        return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
        throw new Failure('bad_cursor', { field: 'cursor' });
    }
}

/** Makes a page from a query that asked for one row more than `limit`. */
export function toPage<Row>(rows: Row[], limit: number, positionOf: (row: Row) => unknown): Page<Row> {
    const items = rows.slice(0, limit);
    const last = rows.length > limit ? items.at(-1) : undefined;
    return { items, nextCursor: last ? encodeCursor(positionOf(last)) : null };
}

export const mapPage = <Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> => ({
    items: page.items.map(present),
    nextCursor: page.nextCursor,
});

const timePosition = z.tuple([z.int().min(0).max(Date.UTC(9999, 0)), idField]);

/** Pages a query by a timestamptz(3) column, and a uuid column that breaks ties. */
const pageByTime =
    (order: 'asc' | 'desc') =>
    async <DB, Table extends keyof DB, Row>(
        query: SelectQueryBuilder<DB, Table, Row>,
        [timeColumn, idColumn]: [string, string],
        { cursor, limit }: PageQuery,
    ): Promise<Page<Row>> => {
        const [time, id] = [sql.ref<Date>(timeColumn), sql.ref<string>(idColumn)];
        const after = cursor ? decodeCursor(timePosition, cursor) : undefined;
        const past = sql.raw(order === 'asc' ? '>' : '<');
        const rest = after
            ? query.where(sql<boolean>`(${time}, ${id}) ${past} (${new Date(after[0])}, ${after[1]})`)
            : query;
        const rows = await rest
            .select([time.as('pageTime'), id.as('pageId')])
            .orderBy(time, order)
            .orderBy(id, order)
            .limit(limit + 1)
            .execute();
        return toPage(rows as (Row & { pageTime: Date; pageId: string })[], limit, (row) => [
            +row.pageTime,
            row.pageId,
        ]);
    };

export const newestFirst = pageByTime('desc');
export const oldestFirst = pageByTime('asc');
