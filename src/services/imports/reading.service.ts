import {
    type ImportDetail,
    type ImportRow,
    type ImportSummary,
    type Page,
    type Received,
    type RowOutcome,
    type api,
    foldedWords,
} from '@mercado-textil/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import { Failure } from '../../failure';
import { photoUrl, thumbnailUrl } from '../media/photoFiles';
import { decodeCursor, mapPage, toPage } from '../paging';

const PROBLEMS_SHOWN = 20;
const NO_ROWS: Record<RowOutcome, number> = { created: 0, updated: 0, unchanged: 0, skipped: 0, paused: 0, ignored: 0 };

/** Another member's import does not exist for the caller. */
export const ownImport = ({ db }: Context, ownerId: string, id: string) =>
    db.selectFrom('imports').where('id', '=', id).where('ownerId', '=', ownerId);

export const notFound = () => new Failure('import_not_found');

const SUMMARY_COLUMNS = [
    'id',
    'status',
    'fileName',
    'createdAt',
    sql<Partial<typeof NO_ROWS> | null>`(
        select jsonb_object_agg(outcome, rows)
        from (select outcome, count(*) as rows from import_rows where import_id = imports.id group by outcome) counted
    )`.as('counts'),
] as const;

type SummaryRow = Omit<ImportSummary, 'createdAt' | 'counts'> & {
    createdAt: Date;
    counts: Partial<typeof NO_ROWS> | null;
};

const toSummary = ({ id, status, fileName, createdAt, counts }: SummaryRow): ImportSummary => ({
    id,
    status,
    fileName,
    counts: { ...NO_ROWS, ...counts },
    createdAt: createdAt.toISOString(),
});

export async function listImports({ db }: Context, ownerId: string): Promise<Page<ImportSummary>> {
    const rows = await db
        .selectFrom('imports')
        .select(SUMMARY_COLUMNS)
        .where('ownerId', '=', ownerId)
        .orderBy('createdAt', 'desc')
        .execute();
    return { items: rows.map(toSummary), nextCursor: null };
}

type RowQuery = Received<typeof api.importRows, 'query'>;

async function rowsOf(
    context: Context,
    id: string,
    { outcome, q = '', cursor, limit }: RowQuery,
): Promise<Page<ImportRow>> {
    let query = context.db
        .selectFrom('importRows')
        .select(['position', 'outcome', 'summary'])
        .where('importId', '=', id)
        .where('position', '>', cursor ? decodeCursor(z.int32(), cursor) : -1);
    if (outcome?.length) query = query.where('outcome', 'in', outcome);
    for (const word of foldedWords(q)) query = query.where(sql<boolean>`strpos(folded_text, ${word}) > 0`);
    const rows = await query
        .orderBy('position')
        .limit(limit + 1)
        .execute();
    return mapPage(
        toPage(rows, limit, ({ position }) => position),
        ({ outcome, summary: { cover, ...summary } }) => ({
            ...summary,
            outcome,
            photos: summary.photos.map((key) => photoUrl(context, key)),
            thumbnail: cover && thumbnailUrl(context, cover),
        }),
    );
}

export async function listImportRows(
    context: Context,
    ownerId: string,
    id: string,
    query: RowQuery,
): Promise<Page<ImportRow>> {
    await ownImport(context, ownerId, id).select('id').executeTakeFirstOrThrow(notFound);
    return rowsOf(context, id, query);
}

export async function getImport(context: Context, ownerId: string, id: string): Promise<ImportDetail> {
    const { overview, waiting, ...row } = await ownImport(context, ownerId, id)
        .select([...SUMMARY_COLUMNS, 'overview'])
        .select(
            sql<number>`(select count(*) from import_rows where import_id = imports.id and write is not null)`.as(
                'waiting',
            ),
        )
        .executeTakeFirstOrThrow(notFound);
    const summary = toSummary(row);
    const total = summary.counts.created + summary.counts.updated + summary.counts.paused;
    return {
        ...summary,
        progress: { done: total - waiting, total },
        tables: overview.tables,
        questions: overview.questions,
        problems: (await rowsOf(context, id, { outcome: ['skipped'], limit: PROBLEMS_SHOWN })).items,
        photos: {
            placed: overview.placedPhotos,
            unplaced: overview.unplacedPhotos.map(({ key, name }) => ({ url: photoUrl(context, key), name })),
        },
    };
}
