import { existsSync } from 'node:fs';
import path from 'node:path';
import pg from 'pg';
import type { Settings } from './settings';
import { signingKeyPath } from './signingKey';
import { StartupError } from './startupError';

const ADVICE = "Give this command the server's settings.";

export const embeddedFolder = (dataDir: string) => path.join(dataDir, 'database');

async function hasTables(connectionString: string): Promise<boolean> {
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
    try {
        await client.connect();
        return (await client.query(`select where to_regclass('kysely_migration') is not null`)).rowCount === 1;
    } catch (error) {
        throw new StartupError(`Setting DATABASE_URL: ${(error as Error).message}`);
    } finally {
        await client.end();
    }
}

/** Opening a store creates whatever it lacks, so a command that works on the server's store checks first. */
export async function requireExistingStore({ DATABASE_URL, DATA_DIR }: Settings): Promise<void> {
    if (DATABASE_URL ? await hasTables(DATABASE_URL) : existsSync(embeddedFolder(DATA_DIR))) return;
    throw new StartupError(`There is no store ${DATABASE_URL ? 'at DATABASE_URL' : `in ${DATA_DIR}`}. ${ADVICE}`);
}

export function requireExistingKey(settings: Settings): void {
    if (settings.SIGNING_KEY || existsSync(signingKeyPath(settings))) return;
    throw new StartupError(`There is no signing key in ${settings.DATA_DIR}, and SIGNING_KEY is not set. ${ADVICE}`);
}
