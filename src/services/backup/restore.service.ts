import { createReadStream, existsSync } from 'node:fs';
import { readFile, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { sql } from 'kysely';
import { MIGRATIONS } from '../../../migrations';
import { type Database, migrate } from '../../config/database';
import type { Settings } from '../../config/settings';
import { signingKeyPath } from '../../config/signingKey';
import { StartupError } from '../../config/startupError';
import { type Context, closeContext, openContext } from '../../context';
import { filesOf } from '../media/photoFiles';
import { resetChanges } from '../search/sync/changeLog';
import {
    ALLOW_MISSING_FLAG,
    BACKUP_FORMAT,
    type BackupOptions,
    type Manifest,
    PHOTOS_IN_USE,
    type TableLayout,
    backupPaths,
    manifestSchema,
    tablesInOrder,
} from './layout';

/** By size, since one row can hold a whole price list. */
const BATCH_CHARACTERS = 1_000_000;

/** A server fills these by itself, so their rows do not make a store "not empty". */
const isSelfFilled = (table: string) => table === 'job_runs' || table.startsWith('search_');

export async function readManifest(file: string): Promise<Manifest> {
    const manifest = await readFile(file, 'utf8')
        .then((text) => manifestSchema.parse(JSON.parse(text)))
        .catch(() => Promise.reject(new StartupError(`${file} is missing or damaged, so this is not a whole backup.`)));
    if (manifest.format > BACKUP_FORMAT || !(manifest.migration in MIGRATIONS)) {
        throw new StartupError('This backup comes from a newer release. Upgrade first.');
    }
    return manifest;
}

async function requireEmpty(db: Database, tables: TableLayout[], { migration }: Manifest): Promise<void> {
    const leftovers = [
        sql`select from kysely_migration where name > ${migration}`,
        ...tables.filter(({ name }) => !isSelfFilled(name)).map(({ name }) => sql`select from ${sql.id(name)}`),
    ];
    for (const query of leftovers) {
        if ((await sql`${query} limit 1`.execute(db)).rows.length > 0) {
            throw new StartupError('This store is not empty. Restore into a new DATA_DIR or a new database.');
        }
    }
}

async function loadRows(db: Database, { name, columns, counters }: TableLayout, file: string): Promise<number> {
    const [table, list] = [sql.id(name), sql.join(columns.map((column) => sql.id(column)))];
    const insert = (lines: string[]) =>
        sql`insert into ${table} (${list}) overriding system value select ${list}
            from jsonb_populate_recordset(null::${table}, ${`[${lines.join()}]`}::text::jsonb)`.execute(db);

    let count = 0;
    let characters = 0;
    const batch: string[] = [];
    for await (const line of createInterface(createReadStream(file))) {
        count += 1;
        batch.push(line);
        characters += line.length;
        if (characters < BATCH_CHARACTERS) continue;
        await insert(batch.splice(0));
        characters = 0;
    }
    await insert(batch);
    for (const column of counters) {
        await sql`select setval(pg_get_serial_sequence(${name}, ${column}), max(${sql.id(column)})) from ${table}`.execute(
            db,
        );
    }
    return count;
}

/** Earlier releases saved whichever photos they found, so the manifest's own count proves nothing. */
async function refuseMissingPhotos(db: Database, saved: Set<string>, manifest: Manifest): Promise<void> {
    const { rows } = await sql<{ key: string; private: boolean }>`
        select key, private from photos where owner_id is not null and key in ${PHOTOS_IN_USE}`.execute(db);
    const missing = rows.flatMap(filesOf).filter((name) => !saved.has(name)).length;
    if (missing <= manifest.missing) return;
    throw new StartupError(
        `The backup is incomplete: it lacks ${missing} files of photos in use. Nothing was restored. ` +
            `To restore it without them, add ${ALLOW_MISSING_FLAG}.`,
    );
}

/** Fills an empty store that has the backup's own layout. */
export async function loadBackup(
    context: Context,
    folder: string,
    manifest: Manifest,
    { allowMissingPhotos }: BackupOptions = {},
): Promise<void> {
    const paths = backupPaths(folder);
    const damaged = (part: string) => new StartupError(`The backup is incomplete: ${part}. Nothing was restored.`);
    const photos = existsSync(paths.photos) ? await readdir(paths.photos) : [];
    if (photos.length < manifest.files && !allowMissingPhotos) throw damaged(paths.photos);

    await context.db.transaction().execute(async (db) => {
        const tables = await tablesInOrder(db);
        const all = sql.join(tables.map(({ name }) => sql.id(name)));
        await sql`lock table ${all}`.execute(db);
        await requireEmpty(db, tables, manifest);
        await sql`truncate ${all}`.execute(db);

        for (const table of tables.filter(({ name }) => manifest.rows[name])) {
            const file = paths.rowsOf(table.name);
            // The backup already holds the rows that triggers would derive.
            await sql`alter table ${sql.id(table.name)} disable trigger user`.execute(db);
            const loaded = await loadRows(db, table, file).catch((error: Error) => {
                throw damaged(`${file} (${error.message})`);
            });
            if (loaded !== manifest.rows[table.name]) throw damaged(file);
            await sql`alter table ${sql.id(table.name)} enable trigger user`.execute(db);
        }
        if (!allowMissingPhotos) await refuseMissingPhotos(db, new Set(photos), manifest);
        for (const name of photos) await context.files.put(name, await readFile(path.join(paths.photos, name)));
        if (existsSync(paths.signingKey)) {
            await writeFile(signingKeyPath(context.settings), await readFile(paths.signingKey), {
                mode: 0o600,
                flush: true,
            });
        }
    });
}

/** Loads a backup into the layout that it was made in, then migrates it like any other database. */
export async function restore(settings: Settings, folder: string, options: BackupOptions = {}): Promise<Manifest> {
    const manifest = await readManifest(backupPaths(folder).manifest);
    const context = await openContext(settings, manifest.migration);
    try {
        await loadBackup(context, folder, manifest, options);
        await migrate(context.db);
        await resetChanges(context);
        await sql`analyze`.execute(context.db);
    } finally {
        await closeContext(context);
    }
    return manifest;
}
