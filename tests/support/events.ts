import { type StateCode, marketDay } from '@mercado-textil/domain';
import type { Database } from '../../src/config/database';

export const dayAgo = (days: number) =>
    new Date(Date.parse(marketDay(new Date())) - days * 86_400_000).toISOString().slice(0, 10);

interface PastEvents {
    type?: 'view' | 'contact_whatsapp' | 'contact_call' | 'favorite';
    state?: StateCode | null;
    daysAgo?: number;
    count?: number;
}

/** Writes events straight to the table, since the API cannot date one in the past. */
export async function addEvents(db: Database, listing: { id: string; ownerId: string }, ...groups: PastEvents[]) {
    const rows = groups.flatMap(({ type = 'view', state = null, daysAgo = 0, count = 1 }) =>
        Array.from({ length: count }, () => ({
            listingId: listing.id,
            ownerId: listing.ownerId,
            type,
            actorState: state,
            day: dayAgo(daysAgo),
        })),
    );
    await db.insertInto('events').values(rows).execute();
}
