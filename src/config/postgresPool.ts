import { type PostgresPool, type PostgresPoolClient, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { Failure } from '../failure';
import { COLUMN_PARSERS } from './columnTypes';

const PREPARED_MARK = '/* prepared */';
/** End a hot query with this (`.modifyEnd(PREPARED)`), and each connection parses it only once. */
export const PREPARED = sql.raw(PREPARED_MARK);

// Every connection keeps its prepared statements, so their number is bounded.
const MAX_PREPARED = 200;
const statementNames = new Map<string, string>();

function statementName(text: string): string | undefined {
    if (!text.endsWith(PREPARED_MARK)) return undefined;
    if (!statementNames.has(text) && statementNames.size < MAX_PREPARED) {
        statementNames.set(text, `statement_${statementNames.size}`);
    }
    return statementNames.get(text);
}

// Error classes that blame the connection or the server, and not the statement.
const OUTAGE_CLASS = /^(08|53|57P)/;

function rethrowOutage(cause: unknown): never {
    throw new Failure('unavailable', { cause });
}

function rethrow(error: unknown): never {
    if (error instanceof pg.DatabaseError && !OUTAGE_CLASS.test(error.code ?? '')) throw error;
    rethrowOutage(error);
}

/**
 * A pooler such as PgBouncer may run each transaction on another connection, where a named statement does not exist.
 * It shows itself by giving its clients a process id of its own making.
 */
async function reachesPostgresDirectly(client: pg.PoolClient): Promise<boolean> {
    const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');
    return 'processID' in client && client.processID === rows[0]?.pid;
}

export function openPostgresPool(connectionString: string, size: number, log: Logger): PostgresPool {
    const types = new pg.TypeOverrides();
    for (const [oid, parse] of Object.entries(COLUMN_PARSERS)) types.setTypeParser(Number(oid), parse);

    // A new connection must plan its statements again, so two stay open through quiet spells.
    const pool = new pg.Pool({
        connectionString,
        min: 2,
        max: size,
        types,
        connectionTimeoutMillis: 5000,
        keepAlive: true,
    });
    // Without these listeners, a dropped connection would end the process.
    pool.on('error', (err) => log.warn({ err }, 'database connection lost'));
    pool.on('connect', (client) => client.on('error', () => undefined));

    const keepsStatements = new WeakMap<pg.PoolClient, boolean>();
    async function query(client: pg.PoolClient, text: string, values: unknown[]) {
        // Asked before the client's first statement, so never inside a transaction.
        if (!keepsStatements.has(client)) keepsStatements.set(client, await reachesPostgresDirectly(client));
        return client.query({ text, values, name: keepsStatements.get(client) ? statementName(text) : undefined });
    }

    return {
        async connect() {
            const client = await pool.connect().catch(rethrowOutage);
            return {
                query: (text: string, values: unknown[]) => query(client, text, values).catch(rethrow),
                release: () => client.release(),
            } as unknown as PostgresPoolClient;
        },
        end: () => pool.end(),
    };
}
