import type { Counterpart, Page, PageQuery } from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { contactsReceivedBy } from '../interest/contactsReceived';
import { selectPosters, toPoster } from '../listings/presentation';
import { mapPage, newestFirst } from '../paging';

/** Whom a member contacted, and who contacted them. Blocks are ignored, so that one is no way to escape a report. */
export async function listCounterparts(context: Context, userId: string, page: PageQuery): Promise<Page<Counterpart>> {
    const dealings = sql<{ memberId: string; contactedAt: Date }>`(
        select member_id, max(contacted_at) as contacted_at from (
            select owner_id as member_id, contacted_at from contacts join listings on listings.id = listing_id
            where user_id = ${userId}
            union all
            select user_id, contacted_at from ${contactsReceivedBy(userId)} received
        ) both_ways group by member_id)`;
    const query = selectPosters(context.db)
        .innerJoin(dealings.as('dealings'), 'dealings.memberId', 'users.id')
        .select('dealings.contactedAt');
    const rows = await newestFirst(query, ['dealings.contactedAt', 'users.id'], page);
    return mapPage(rows, (row) => ({ ...toPoster(context, row), contactedAt: row.contactedAt.toISOString() }));
}
