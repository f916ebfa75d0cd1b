import { createWriteStream } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../config/database';
import { openDiskStore } from '../../config/diskStore';
import { StartupError } from '../../config/startupError';
import type { FileStore } from '../../config/storage';
import type { Context } from '../../context';
import { filesOf } from '../media/photoFiles';
import { BACKUP_FORMAT, type Manifest, backupPaths, tablesInOrder } from './layout';

const BATCH = 1000;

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

async function copyPhotos(snapshot: Database, from: FileStore, to: FileStore) {
    const tally = { files: 0, missing: 0 };
    const query = sql<{ key: string; private: boolean }>`select key, private from photos where owner_id is not null`;
    for await (const photos of inBatches(snapshot, query)) {
        for (const name of photos.flatMap(filesOf)) {
            const bytes = await from.get(name);
            if (bytes) await to.put(name, bytes);
            tally[bytes ? 'files' : 'missing'] += 1;
        }
    }
    return tally;
}

/** Writes every row, as of one moment, and its photos. `missing` counts files deleted or still uploading then. */
export async function backUp(context: Context, folder: string): Promise<Manifest & { missing: number }> {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    if ((await readdir(folder)).length > 0) throw new StartupError(`${folder} is not empty. Name a new folder.`);
    const paths = backupPaths(folder);
    await mkdir(paths.rows, { mode: 0o700 });
    const photos = await openDiskStore(paths.photos);

    const readOnly = context.db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
    const { missing, ...contents } = await readOnly.execute(async (snapshot) => {
        const applied = await sql<{ name: string }>`select max(name) as name from kysely_migration`.execute(snapshot);
        const rows: Manifest['rows'] = {};
        for (const { name } of await tablesInOrder(snapshot))
            rows[name] = await copyRows(snapshot, name, paths.rowsOf(name));
        return { migration: applied.rows[0]?.name ?? '', rows, ...(await copyPhotos(snapshot, context.files, photos)) };
    });

    const secret = { mode: 0o600, flush: true };
    if (!context.settings.SIGNING_KEY) await writeFile(paths.signingKey, context.signingKey.export(), secret);
    // Written last: a folder without it is an unfinished backup.
    const manifest = { format: BACKUP_FORMAT, createdAt: new Date().toISOString(), ...contents };
    await writeFile(paths.manifest, `${JSON.stringify(manifest, null, 4)}\n`, secret);
    return { ...manifest, missing };
}
