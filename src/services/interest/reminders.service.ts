import { setImmediate as nextTurn } from 'node:timers/promises';
import { STALE_AFTER_DAYS } from '@mercado-textil/domain';
import { type Context, transact } from '../../context';
import { daysAgo } from '../daysAgo';
import { isBrowsable } from '../listings/visibility';
import { FIRST_ID } from '../paging';
import { notifyMembers } from './notifications.service';

const BATCH = 500;

/** Asks owners "¿Sigue disponible?", once for each confirmation that has grown old. It changes no listing. */
export async function remindOfStaleListings(context: Context): Promise<void> {
    let after: string | undefined = FIRST_ID;
    while (after) {
        const stale: { listingId: string; userId: string; confirmedAt: Date }[] = await context.db
            .selectFrom('listings')
            .select(['id as listingId', 'ownerId as userId', 'confirmedAt'])
            .where('id', '>', after)
            .where('confirmedAt', '<=', daysAgo(STALE_AFTER_DAYS))
            .where(isBrowsable(null))
            .orderBy('id')
            .limit(BATCH)
            .execute();
        const notices = stale.map((listing) => ({ ...listing, type: 'reminder' as const }));
        await transact(context, (trx) => notifyMembers(trx, notices));
        after = stale[BATCH - 1]?.listingId;
        await nextTurn();
    }
}
