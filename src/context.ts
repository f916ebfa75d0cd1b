import type { KeyObject } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { mkdir } from 'node:fs/promises';
import type { Logger } from 'pino';
import { type Database, openDatabase } from './config/database';
import { createLogger } from './config/logging';
import { type Realtime, createRealtime } from './config/realtime';
import { type Redis, openRedis } from './config/redis';
import { type Settings, publicUrlOf } from './config/settings';
import { loadSigningKey } from './config/signingKey';
import type { FileStore } from './config/fileStore';
import { openFileStore } from './config/storage';

/** Everything outside the process that services use. */
export interface Context {
    settings: Settings;
    publicUrl: string;
    log: Logger;
    db: Database;
    files: FileStore;
    signingKey: KeyObject;
    redis: Redis | undefined;
    realtime: Realtime;
    /** Tells this process's worker that a task is waiting. */
    signals: EventEmitter<{ task: [] }>;
}

/** A context inside a transaction. Its `db` is the transaction: the embedded database has no second connection. */
export interface Transaction extends Context {
    afterCommit(action: () => void): void;
}

export async function openContext(settings: Settings, migrateUpTo?: string): Promise<Context> {
    await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
    const log = createLogger(settings);
    const redis = settings.REDIS_URL ? await openRedis(settings.REDIS_URL, log) : undefined;
    return {
        settings,
        publicUrl: publicUrlOf(settings),
        log,
        signingKey: await loadSigningKey(settings),
        files: await openFileStore(settings),
        db: await openDatabase(settings, log, migrateUpTo),
        redis,
        realtime: createRealtime(redis),
        signals: new EventEmitter(),
    };
}

export async function closeContext({ db, redis }: Context): Promise<void> {
    redis?.commands.destroy();
    redis?.subscriber.destroy();
    await db.destroy();
}

export async function transact<Result>(context: Context, work: (trx: Transaction) => Promise<Result>): Promise<Result> {
    const actions: (() => void)[] = [];
    const afterCommit = (action: () => void) => void actions.push(action);
    const result = await context.db.transaction().execute((db) => work({ ...context, db, afterCommit }));
    for (const action of actions) action();
    return result;
}
