import type { FailureCode } from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../context';
import { Failure } from '../../failure';

/** So many uses within a window that opens at the first. Counted in the database, so that it holds across servers. */
export interface Allowance {
    subject: string;
    scope: string;
    limit: number;
    seconds: number;
    refusal: FailureCode;
}

/** Uses one of each, or refuses; the transaction then takes back those already used. */
export async function spend({ db }: Transaction, ...allowances: Allowance[]): Promise<void> {
    for (const { subject, scope, limit, seconds, refusal } of allowances) {
        const isFresh = sql`(allowances.resets_at <= now() or allowances.used = 0)`;
        const { used, retryAfter } = await db
            .insertInto('allowances')
            .values({ subject, scope, used: 1, resetsAt: sql`now() + make_interval(secs => ${seconds})` })
            .onConflict((conflict) =>
                conflict.columns(['subject', 'scope']).doUpdateSet({
                    used: sql`case when ${isFresh} then 1 else allowances.used + 1 end`,
                    resetsAt: sql`case when ${isFresh} then excluded.resets_at else allowances.resets_at end`,
                }),
            )
            .returning([
                'used',
                sql<number>`least(ceil(extract(epoch from resets_at - now()))::int, ${seconds})`.as('retryAfter'),
            ])
            .executeTakeFirstOrThrow();
        if (used > limit) throw new Failure(refusal, { retryAfter, values: { minutes: Math.ceil(retryAfter / 60) } });
    }
}

/** Gives back one use of each. */
export async function refund({ db }: Context, ...allowances: Allowance[]): Promise<void> {
    for (const { subject, scope } of allowances) {
        await db
            .updateTable('allowances')
            .set({ used: sql`greatest(used - 1, 0)` })
            .where('subject', '=', subject)
            .where('scope', '=', scope)
            .execute();
    }
}

/** Gives back every use. */
export async function renew({ db }: Context, { subject, scope }: Allowance): Promise<void> {
    await db.deleteFrom('allowances').where('subject', '=', subject).where('scope', '=', scope).execute();
}
