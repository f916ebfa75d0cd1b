import { createHash } from 'node:crypto';
import type { ReplyOf, api } from '@mercado-textil/domain';
import { type Context, type Transaction, transact } from '../../context';
import { Failure } from '../../failure';
import { holdMember } from '../accounts/holdMember';

interface KeyId {
    ownerId: string;
    path: string;
    key: string;
}

/** A call that came with an `Idempotency-Key`. */
export interface Idempotency extends KeyId {
    /** As validated, so the order of its fields and its spacing make no difference. */
    body: unknown;
}

/** Takes the key and returns nothing, or returns its earlier use. It waits here while a twin request holds the key. */
async function takeKey({ db }: Transaction, id: KeyId, fingerprint: string | null) {
    const taken = await db
        .insertInto('idempotencyKeys')
        .values({ ...id, fingerprint })
        .onConflict((conflict) => conflict.doNothing())
        .returning('key')
        .executeTakeFirst();
    if (taken) return undefined;
    return db
        .selectFrom('idempotencyKeys')
        .select(['fingerprint', 'result'])
        .where((eb) => eb.and(id))
        .executeTakeFirstOrThrow();
}

/**
 * Runs `write` once for a key, and answers a repeat with its first result, which must be plain JSON. A write that fails
 * leaves the key unused. Call it after `holdMember` and before locking anything else.
 */
export async function writeOnce<Result extends object>(
    trx: Transaction,
    idempotency: Idempotency | null,
    write: () => Promise<Result>,
): Promise<Result> {
    if (!idempotency) return write();
    const { body, ...id } = idempotency;
    const fingerprint = createHash('sha256').update(JSON.stringify(body)).digest('base64url');

    const earlier = await takeKey(trx, id, fingerprint);
    if (earlier) {
        if (!earlier.result) throw new Failure('idempotency_key_cancelled');
        if (earlier.fingerprint && earlier.fingerprint !== fingerprint) throw new Failure('idempotency_key_reused');
        return earlier.result as Result;
    }

    const result = await write();
    await trx.db
        .updateTable('idempotencyKeys')
        .set({ result: JSON.stringify(result) })
        .where((eb) => eb.and(id))
        .execute();
    return result;
}

/** Says whether a write used the key. If none did, it cancels the key, so that a delayed request cannot make that false. */
export function settleKey(context: Context, id: KeyId): Promise<ReplyOf<typeof api.settleWrite>> {
    return transact(context, async (trx) => {
        await holdMember(trx, id.ownerId);
        const result = (await takeKey(trx, id, null))?.result ?? null;
        return { applied: result !== null, result };
    });
}
