import { CamelCasePlugin, Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import type { Logger } from 'pino';
import { MIGRATIONS } from '../../migrations';
import { Failure } from '../failure';
import type { TaskTables } from '../jobs/tasks.tables';
import type { AccountTables } from '../services/accounts/accounts.tables';
import type { DigestTables } from '../services/digest/digest.tables';
import type { IdempotencyTables } from '../services/idempotency/idempotency.tables';
import type { ImportTables } from '../services/imports/imports.tables';
import type { InterestTables } from '../services/interest/interest.tables';
import type { ListingTables } from '../services/listings/listings.tables';
import type { MatchingTables } from '../services/matching/matching.tables';
import type { MediaTables } from '../services/media/media.tables';
import type { SaleTables } from '../services/sales/sales.tables';
import type { SearchTables } from '../services/search/search.tables';
import type { StatisticsTables } from '../services/statistics/statistics.tables';
import type { TrustTables } from '../services/trust/trust.tables';
import { openPostgresPool } from './postgresPool';
import type { Settings } from './settings';
import { StartupError } from './startupError';

interface Tables
    extends
        AccountTables,
        MediaTables,
        ListingTables,
        ImportTables,
        TaskTables,
        SearchTables,
        MatchingTables,
        InterestTables,
        SaleTables,
        IdempotencyTables,
        StatisticsTables,
        DigestTables,
        TrustTables {}

/** The pool, or a transaction on it. */
export type Database = Kysely<Tables>;

async function refuseNewerStore(db: Database): Promise<void> {
    const applied = await sql<{ name: string }>`select name from kysely_migration`.execute(db).catch(() => undefined);
    const unknown = applied?.rows.find(({ name }) => !(name in MIGRATIONS));
    if (!unknown) return;
    throw new StartupError(
        `A newer release has upgraded this database (migration ${unknown.name}). Nothing was changed. ` +
            'Run that release, or restore an older backup into an empty store.',
    );
}

/** Kysely's migrator holds a database lock, so servers that start together migrate once. */
export async function migrate(db: Database, upTo?: string): Promise<void> {
    const migrations = Object.entries(MIGRATIONS).map(([name, statements]) => {
        const up = async (trx: Kysely<unknown>) => void (await sql.raw(statements).execute(trx));
        return [name, { up }] as const;
    });
    const provider = { getMigrations: async () => Object.fromEntries(migrations) };
    const migrator = new Migrator({ db: db.withoutPlugins(), provider });
    const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
    if (error instanceof Failure) throw new StartupError(`Setting DATABASE_URL: ${(error.cause as Error).message}`);
    if (!error) return;
    await refuseNewerStore(db);
    throw error;
}

/** Opens the database and migrates it: to the newest layout, or to the one named by `upTo`. */
export async function openDatabase(settings: Settings, log: Logger, upTo?: string): Promise<Database> {
    const pool = settings.DATABASE_URL
        ? openPostgresPool(settings.DATABASE_URL, settings.DATABASE_POOL, log)
        : await (await import('./embeddedDatabase')).openEmbeddedPool(settings.DATA_DIR);
    const db = new Kysely<Tables>({
        dialect: new PostgresDialect({ pool }),
        plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });
    try {
        await migrate(db, upTo);
    } catch (error) {
        await db.destroy();
        throw error;
    }
    return db;
}
