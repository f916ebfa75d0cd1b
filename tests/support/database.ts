import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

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
    return {
        variables: { DATA_DIR, DATABASE_URL: postgresUrl && new URL(name, postgresUrl).href },
        async remove() {
            if (postgresUrl) await administer(postgresUrl, `drop database ${name} with (force)`);
            await rm(DATA_DIR, { recursive: true });
        },
    };
}
