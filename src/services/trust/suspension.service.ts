import { sql } from 'kysely';
import { type Context, transact } from '../../context';
import { Failure } from '../../failure';
import { barAccount, unbarAccount } from '../accounts/barred';
import { notifyMembers } from '../interest/notifications.service';
import { lockingListings } from '../listings/lockOrder';
import { lockMember } from './locks';

export function suspendMember(context: Context, moderatorId: string, userId: string): Promise<void> {
    return transact(context, async (trx) => {
        if (userId === moderatorId) throw new Failure('own_account');
        const { db } = trx;
        const member = await lockMember(trx, userId);
        await db
            .updateTable('reports')
            .set({ status: 'actioned' })
            .where('targetUserId', '=', userId)
            .where('status', '=', 'open')
            .execute();
        // Their reports were just upheld, so these no longer wait for a review.
        const reported = lockingListings(trx, sql`owner_id = ${userId} and hidden_reason = 'reports'`).select('id');
        await db.updateTable('listings').set({ hiddenReason: 'moderator' }).where('id', 'in', reported).execute();
        await db.updateTable('takedowns').set({ reason: 'moderator' }).where('ownerId', '=', userId).execute();
        if (member.status === 'suspended') return;

        const suspend = db.updateTable('users').set({ status: 'suspended' }).where('id', '=', userId).returningAll();
        await barAccount(trx, await suspend.executeTakeFirstOrThrow());
        await db.insertInto('suspensions').values({ userId }).execute();
        await notifyMembers(trx, [{ userId, type: 'moderation', detail: { action: 'account_suspended' } }]);
        trx.afterCommit(() => trx.realtime.disconnect(userId));
    });
}

export function reinstateMember(context: Context, userId: string): Promise<void> {
    return transact(context, async (trx) => {
        if ((await lockMember(trx, userId)).status !== 'suspended') return;
        await trx.db.updateTable('users').set({ status: 'active' }).where('id', '=', userId).execute();
        await unbarAccount(trx, userId);
        await trx.db.deleteFrom('suspensions').where('userId', '=', userId).execute();
        await notifyMembers(trx, [{ userId, type: 'moderation', detail: { action: 'account_restored' } }]);
    });
}
