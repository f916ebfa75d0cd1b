import { marketDay } from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../context';
import { keyedHash } from './subjects';

/** So many different items a day for one subject. It refers to no account, so deleting one resets nothing. */
interface DailyQuota {
    subject: string[];
    limit: number;
}

/** True if the item was already claimed today, or there is room for it. The caller serializes one subject's claims. */
export async function claimDailyQuota(trx: Transaction, quota: DailyQuota, itemId: string): Promise<boolean> {
    const day = marketDay(new Date());
    const subject = keyedHash(trx, 'quota', day, ...quota.subject);
    const item = keyedHash(trx, subject, itemId);
    const { others } = await trx.db
        .selectFrom('dailyQuotas')
        .select(sql<number>`count(*)`.as('others'))
        .where('day', '=', day)
        .where('subject', '=', subject)
        .where('item', '<>', item)
        .executeTakeFirstOrThrow();
    if (others >= quota.limit) return false;
    await trx.db
        .insertInto('dailyQuotas')
        .values({ day, subject, item })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    return true;
}

export async function sweepDailyQuotas({ db }: Context): Promise<void> {
    await db.deleteFrom('dailyQuotas').where('day', '<', marketDay(new Date())).execute();
}
