import type { Transaction } from '../../context';
import { spend } from '../accounts/allowances';
import { subjectOf } from '../accounts/subjects';

export const LARGE_CHANGES = { over: 1000, anHour: 30 };

/** Writing and reindexing thousands of listings delays other requests, so a member may not do it all day. */
export async function limitLargeChange(trx: Transaction, ownerId: string, listings: number): Promise<void> {
    if (listings <= LARGE_CHANGES.over) return;
    await spend(trx, {
        subject: subjectOf(trx, ownerId),
        scope: 'large changes',
        limit: LARGE_CHANGES.anHour,
        seconds: 60 * 60,
        refusal: 'too_many_large_changes',
    });
}
