import { execFile } from 'node:child_process';
import { createHash, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { MIGRATIONS } from '../../migrations';

const ROOT = path.resolve(__dirname, '../..');

/** A data folder that `script` fills once. Copying an embedded database takes a fraction of the time of making one. */
async function template(name: string, script: string) {
    const folder = path.join(ROOT, 'node_modules/.cache', name);
    if (existsSync(folder)) return folder;
    await mkdir(path.dirname(folder), { recursive: true });
    const made = await mkdtemp(folder);
    await promisify(execFile)(process.execPath, ['--liftoff-only', '--import', 'tsx', '-e', script, made], {
        cwd: ROOT,
    });
    // Another test file may have got there first.
    await rename(made, folder).catch(() => rm(made, { recursive: true }));
    return folder;
}

const blankTemplate = () =>
    template(
        'blank-store',
        'require("@electric-sql/pglite").PGlite.create(process.argv[1] + "/database").then((db) => db.close())',
    );

export const migratedTemplate = () =>
    template(
        `migrated-store-${createHash('sha256').update(JSON.stringify(MIGRATIONS)).digest('hex').slice(0, 16)}`,
        'require("./src/config/database").openDatabase({ DATA_DIR: process.argv[1] }).then((db) => db.destroy())',
    );

async function administer(url: string, statement: string) {
    const client = new pg.Client(url);
    await client.connect();
    await client.query(statement).finally(() => client.end());
}

/** Settings for an empty store: a data folder, and a database of its own when a PostgreSQL server is named. */
export async function emptyStore(postgresUrl = process.env.TEST_DATABASE_URL, source = blankTemplate) {
    const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'mercado-textil-'));
    const name = `test_${randomBytes(8).toString('hex')}`;
    if (postgresUrl) await administer(postgresUrl, `create database ${name}`);
    else await cp(await source(), DATA_DIR, { recursive: true });
    return {
        variables: { DATA_DIR, DATABASE_URL: postgresUrl && new URL(name, postgresUrl).href },
        async remove() {
            if (postgresUrl) await administer(postgresUrl, `drop database ${name} with (force)`);
            await rm(DATA_DIR, { recursive: true });
        },
    };
}

/** An empty store whose embedded database already has its tables. */
export const migratedStore = () => emptyStore(undefined, migratedTemplate);
