import { sql } from 'kysely';
import type { Context } from '../context';
import { keyedHash } from '../services/accounts/subjects';

const RUN_PREFIX = 'start with key ';
const runName = (context: Context) => RUN_PREFIX + keyedHash(context, 'fingerprint');

/** Whether the last server to start on this database had another key than this context's. */
export async function hasOtherSigningKey(context: Context): Promise<boolean> {
    const starts = await context.db
        .selectFrom('jobRuns')
        .select('name')
        .where('name', 'like', `${RUN_PREFIX}%`)
        .execute();
    return starts.length > 0 && starts.every(({ name }) => name !== runName(context));
}

/**
 * Each start is recorded as a run named after its key's fingerprint. A different one before it only gets a warning,
 * since the operator may have changed the key on purpose.
 */
export async function warnOfOtherSigningKey(context: Context): Promise<void> {
    const { db, log } = context;
    const name = runName(context);
    await db
        .insertInto('jobRuns')
        .values({ name, slot: sql`now()` })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    const { numDeletedRows } = await db
        .deleteFrom('jobRuns')
        .where('name', 'like', `${RUN_PREFIX}%`)
        .where('name', '<>', name)
        .executeTakeFirst();
    if (!numDeletedRows) return;
    log.warn(
        'Setting SIGNING_KEY: the last server to start on this database had another key. Give all servers the same one, ' +
            'or members will be signed out at random. If you changed it on purpose, they only have to sign in again.',
    );
}
