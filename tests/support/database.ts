import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

const BLANK = path.resolve(__dirname, '../../node_modules/.cache/blank-database');

/** An embedded database with no tables. Copying one takes a fraction of the time of making one. */
async function blankDatabase() {
    if (existsSync(BLANK)) return BLANK;
    await mkdir(path.dirname(BLANK), { recursive: true });
    const made = await mkdtemp(BLANK);
    const script = 'require("@electric-sql/pglite").PGlite.create(process.argv[1]).then((engine) => engine.close())';
    await promisify(execFile)(process.execPath, ['-e', script, made], { cwd: __dirname });
    // Another test file may have got there first.
    await rename(made, BLANK).catch(() => rm(made, { recursive: true }));
    return BLANK;
}

async function administer(url: string, statement: string) {
    const client = new pg.Client(url);
    await client.connect();
    await client.query(statement).finally(() => client.end());
}

/** Settings for an empty store: a data folder, and a database of its own when a PostgreSQL server is named. */
export async function emptyStore(postgresUrl = process.env.TEST_DATABASE_URL) {
    const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'mercado-textil-'));
    const name = `test_${randomBytes(8).toString('hex')}`;
    if (postgresUrl) await administer(postgresUrl, `create database ${name}`);
    else await cp(await blankDatabase(), path.join(DATA_DIR, 'database'), { recursive: true });
    return {
        variables: { DATA_DIR, DATABASE_URL: postgresUrl && new URL(name, postgresUrl).href },
        async remove() {
            if (postgresUrl) await administer(postgresUrl, `drop database ${name} with (force)`);
            await rm(DATA_DIR, { recursive: true });
        },
    };
}
