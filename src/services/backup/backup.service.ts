import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../config/database';
import { openDiskStore } from '../../config/diskStore';
import { StartupError } from '../../config/startupError';
import type { FileStore } from '../../config/fileStore';
import type { Context } from '../../context';
import { hasOtherSigningKey } from '../../jobs/signingKeyCheck';
import { filesOf } from '../media/photoFiles';
import {
    ALLOW_MISSING_FLAG,
    BACKUP_FORMAT,
    type BackupOptions,
    type Manifest,
    PHOTOS_IN_USE,
    backupPaths,
    tablesInOrder,
} from './layout';

/** Few, since one row can hold a whole price list. */
const BATCH = 100;

async function* inBatches<Row>(snapshot: Database, query: RawBuilder<Row>): AsyncGenerator<Row[]> {
    await sql`declare backup no scroll cursor for ${query}`.execute(snapshot);
    for (;;) {
        const { rows } = await sql<Row>`fetch ${sql.lit(BATCH)} from backup`.execute(snapshot);
        if (rows.length === 0) break;
        yield rows;
    }
    await sql`close backup`.execute(snapshot);
}

async function copyRows(snapshot: Database, table: string, file: string): Promise<number> {
    let count = 0;
    // The database writes the JSON, so that amounts never pass through a float.
    const query = sql<{ line: string }>`select to_jsonb(source.*)::text as line from ${sql.id(table)} source`;
    async function* lines() {
        for await (const rows of inBatches(snapshot, query)) {
            count += rows.length;
            yield rows.map(({ line }) => `${line}\n`).join('');
        }
    }
    await pipeline(lines, createWriteStream(file, { flush: true }));
    return count;
}

/** Also returns the key of a photo in use for each of its files that the store lacks. */
async function copyPhotos(snapshot: Database, from: FileStore, to: FileStore) {
    const tally = { files: 0, absent: [] as string[] };
    const query = sql<{ key: string; private: boolean; used: boolean }>`
        select key, private, shown.id is not null as used
        from photos left join ${PHOTOS_IN_USE} shown (id) on shown.id = key where owner_id is not null`;
    for await (const photos of inBatches(snapshot, query)) {
        for (const photo of photos) {
            for (const name of filesOf(photo)) {
                const bytes = await from.get(name);
                if (bytes) await to.put(name, bytes).then(() => tally.files++);
                else if (photo.used) tally.absent.push(photo.key);
            }
        }
    }
    return tally;
}

/** A photo whose owner deleted it while the backup ran is not lost. */
async function refuseLostPhotos({ db, settings }: Context, absent: string[]): Promise<void> {
    const { rows } = await sql`select from photos where key = any(${absent}) and owner_id is not null`.execute(db);
    if (rows.length === 0) return;
    throw new StartupError(
        `Photos in use that are not in ${settings.S3_BUCKET ?? settings.DATA_DIR}: ${rows.length}. Nothing was saved. ` +
            `Give this command the server's DATA_DIR and S3 settings. If the photos are really lost, add ${ALLOW_MISSING_FLAG}.`,
    );
}

async function write(context: Context, folder: string, { allowMissingPhotos }: BackupOptions): Promise<Manifest> {
    const paths = backupPaths(folder);
    await mkdir(paths.rows, { mode: 0o700 });
    const photos = await openDiskStore(paths.photos);

    const readOnly = context.db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
    const { absent, ...contents } = await readOnly.execute(async (snapshot) => {
        const applied = await sql<{ name: string }>`select max(name) as name from kysely_migration`.execute(snapshot);
        const rows: Manifest['rows'] = {};
        for (const { name } of await tablesInOrder(snapshot))
            rows[name] = await copyRows(snapshot, name, paths.rowsOf(name));
        return { migration: applied.rows[0]?.name ?? '', rows, ...(await copyPhotos(snapshot, context.files, photos)) };
    });
    if (!allowMissingPhotos) await refuseLostPhotos(context, absent);

    const secret = { mode: 0o600, flush: true };
    if (!context.settings.SIGNING_KEY) await writeFile(paths.signingKey, context.signingKey.export(), secret);
    // Written last: a folder without it is an unfinished backup.
    const manifest = {
        format: BACKUP_FORMAT,
        createdAt: new Date().toISOString(),
        ...contents,
        missing: absent.length,
    };
    await writeFile(paths.manifest, `${JSON.stringify(manifest, null, 4)}\n`, secret);
    return manifest;
}

/** Writes every row, as of one moment, with its photos and signing key. If that fails, the folder is left empty. */
export async function backUp(context: Context, folder: string, options: BackupOptions = {}): Promise<Manifest> {
    if (await hasOtherSigningKey(context)) {
        throw new StartupError(
            "The server runs with another signing key. Give this command the server's DATA_DIR and SIGNING_KEY.",
        );
    }
    await mkdir(folder, { recursive: true, mode: 0o700 });
    if ((await readdir(folder)).length > 0) throw new StartupError(`${folder} is not empty. Name a new folder.`);
    try {
        return await write(context, folder, options);
    } catch (error) {
        const { rows, photos, signingKey } = backupPaths(folder);
        for (const part of [rows, photos, signingKey]) await rm(part, { recursive: true, force: true });
        throw error;
    }
}
