import {
    IMPORT_LIMITS,
    type ImportChanges,
    type ImportDetail,
    type Language,
    cleanLine,
    cutText,
} from '@mercado-textil/domain';
import { Semaphore } from 'async-mutex';
import { sql } from 'kysely';
import { type Context, transact } from '../../context';
import { Failure } from '../../failure';
import { holdMember } from '../accounts/holdMember';
import { daysAgo } from '../daysAgo';
import { keyInUrl } from '../media/photoFiles';
import { claimPhotos } from '../media/photos.service';
import { memberQueue } from '../memberQueue';
import { readPriceList } from './files/readPriceList';
import { makePlan, storeRows } from './plans';
import { getImport, notFound, ownImport } from './reading.service';
import { REPEATABLE } from './tables/columns';
import { type Corrections, NO_CORRECTIONS, type Table } from './types';

const KEPT_PER_MEMBER = 20;
const LONGEST_FILE_NAME = 100;

// A long list takes tens of megabytes while it is planned.
const planning = new Semaphore(2);
const correcting = memberQueue(1);

export async function createImport(
    context: Context,
    ownerId: string,
    file: { name: string; bytes: Buffer },
    language: Language,
): Promise<ImportDetail> {
    const id = await planning.runExclusive(async () => {
        const tables = await readPriceList(file.bytes);
        const plan = await makePlan(context, ownerId, {
            tables,
            corrections: NO_CORRECTIONS,
            loadedAt: new Date(),
            language,
        });
        if (plan.overview.tables.every(({ rows }) => rows === 0)) throw new Failure('list_has_no_products');

        return transact(context, async (trx) => {
            await holdMember(trx, ownerId);
            const created = await trx.db
                .insertInto('imports')
                .values({
                    ownerId,
                    language,
                    fileName: cutText(cleanLine(file.name), LONGEST_FILE_NAME),
                    tables: JSON.stringify(tables),
                    corrections: JSON.stringify(NO_CORRECTIONS),
                    overview: JSON.stringify(plan.overview),
                })
                .returning('id')
                .executeTakeFirstOrThrow();
            await storeRows(trx, created.id, plan);
            await sql`
                delete from imports where status <> 'publishing' and id in (
                    select id from imports where owner_id = ${ownerId} order by created_at desc offset ${KEPT_PER_MEMBER})
            `.execute(trx.db);
            return created.id;
        });
    });
    return getImport(context, ownerId, id);
}

function rolesAfter(
    before: Corrections['roles'],
    tables: Table[],
    changes: ImportChanges['columns'] = [],
): Corrections['roles'] {
    const roles = { ...before };
    for (const { table, column, role } of changes) {
        if (!tables[table]?.columns[column]) throw new Failure('invalid_input', { field: 'columns' });
        // The column that had the role gives it up.
        tables[table].columns.forEach((other, index) => {
            const key = `${table}:${index}`;
            if (role && !REPEATABLE.has(role) && (key in roles ? roles[key] : other.role) === role) roles[key] = null;
        });
        roles[`${table}:${column}`] = role;
    }
    return roles;
}

function corrected(before: Corrections, tables: Table[], questions: string[], changes: ImportChanges): Corrections {
    const excluded = new Set(before.excludedTables);
    for (const { table, included } of changes.tables ?? []) {
        if (!tables[table]) throw new Failure('invalid_input', { field: 'tables' });
        excluded[included ? 'delete' : 'add'](table);
    }

    const rowCount = tables.reduce((sum, table) => sum + table.rows.length, 0);
    const rows = { ...before.rows };
    for (const { id, ...correction } of changes.rows ?? []) {
        if (id >= rowCount) throw new Failure('invalid_input', { field: 'rows' });
        rows[id] = { ...rows[id], ...correction };
    }

    const photos = new Map(before.photos.map((photo) => [photo.key, photo]));
    for (const { url, name, row } of changes.photos ?? []) {
        const key = keyInUrl(url) ?? '';
        photos.set(key, { key, name, row });
    }
    for (const url of changes.removePhotos ?? []) photos.delete(keyInUrl(url) ?? '');
    if (photos.size > IMPORT_LIMITS.photos) throw new Failure('import_photos_full');

    // Another device may have settled a question already, so one that is gone is no error.
    const answers = (changes.answers ?? []).filter(({ id }) => questions.includes(id));
    return {
        excludedTables: [...excluded],
        roles: rolesAfter(before.roles, tables, changes.columns),
        answers: { ...before.answers, ...Object.fromEntries(answers.map(({ id, answer }) => [id, answer])) },
        rows,
        photos: [...photos.values()],
    };
}

/** Returns false if another correction was stored first. */
async function tryCorrecting(
    context: Context,
    ownerId: string,
    id: string,
    changes: ImportChanges,
    language: Language,
) {
    const current = await ownImport(context, ownerId, id).selectAll().executeTakeFirstOrThrow(notFound);
    const { status, tables, revision, createdAt } = current;
    if (status !== 'preview' || !tables) throw new Failure('import_started');
    await claimPhotos(context, ownerId, changes.photos?.map(({ url }) => url) ?? [], 'photos');
    const corrections = corrected(
        current.corrections,
        tables,
        current.overview.questions.map((question) => question.id),
        changes,
    );
    const plan = await makePlan(context, ownerId, { tables, corrections, loadedAt: createdAt, language });

    return transact(context, async (trx) => {
        await holdMember(trx, ownerId);
        const stored = await trx.db
            .updateTable('imports')
            .set({
                language,
                revision: revision + 1,
                corrections: JSON.stringify(corrections),
                overview: JSON.stringify(plan.overview),
            })
            .where((eb) => eb.and({ id, revision, status }))
            .returning('id')
            .executeTakeFirst();
        if (stored) await storeRows(trx, id, plan);
        return Boolean(stored);
    });
}

export async function correctImport(
    context: Context,
    ownerId: string,
    id: string,
    changes: ImportChanges,
    language: Language,
): Promise<ImportDetail> {
    await correcting(ownerId, async () => {
        let isStored = false;
        while (!isStored) {
            isStored = await planning.runExclusive(() => tryCorrecting(context, ownerId, id, changes, language));
        }
    });
    return getImport(context, ownerId, id);
}

export async function deleteImport(context: Context, ownerId: string, id: string): Promise<void> {
    const { numDeletedRows } = await context.db
        .deleteFrom('imports')
        .where((eb) => eb.and({ id, ownerId }))
        .where('status', '<>', 'publishing')
        .executeTakeFirst();
    if (numDeletedRows > 0) return;
    await ownImport(context, ownerId, id).select('id').executeTakeFirstOrThrow(notFound);
    throw new Failure('import_started');
}

export async function dropOldImports({ db }: Context): Promise<void> {
    await db
        .deleteFrom('imports')
        .where('status', '<>', 'publishing')
        .where('createdAt', '<', daysAgo(IMPORT_LIMITS.days))
        .execute();
}
