import { sql } from 'kysely';
import { type Context, transact } from '../../context';
import { lockingListings } from '../listings/lockOrder';
import { removeOwnerlessPhotos } from '../media/removal.service';
import { lockName } from '../namedLock';
import { anonymizeReports } from '../trust/reportHistory';
import { barAccount } from './barred';
import { subjectOf } from './subjects';

/** The foreign keys remove what was the member's own, and anonymize what others still count on. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
    await transact(context, async (trx) => {
        // One at a time: two members who saved each other's listings would each wait for the other's rows.
        await lockName(trx, 'account deletion');
        const user = await trx.db
            .selectFrom('users')
            .selectAll()
            .where('id', '=', userId)
            .forUpdate()
            .executeTakeFirst();
        if (!user) return;
        // The cascades write to the member's own listings and to the counts of those they saved.
        const affected = sql<boolean>`id in (
            select id from listings where owner_id = ${userId}
            union all select listing_id from favorites where user_id = ${userId})`;
        await lockingListings(trx, affected).select('id').execute();
        if (user.status === 'suspended') await barAccount(trx, user);
        await anonymizeReports(trx, user);
        await trx.db.deleteFrom('users').where('id', '=', userId).execute();
        const subject = subjectOf(trx, user.authId);
        await trx.db.deleteFrom('signInCodes').where('subject', '=', subject).execute();
        await trx.db.deleteFrom('allowances').where('subject', '=', subject).execute();
    });
    context.realtime.disconnect(userId);
    await removeOwnerlessPhotos(context);
}
