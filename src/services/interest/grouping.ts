import { type NotificationType, marketDay } from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Transaction } from '../../context';
import { groupBy } from '../groupBy';
import type { Notice } from './notices';

/**
 * The types that another member can cause, and how many listings a day each sender may name to one member. A repeat
 * about one listing shares that listing's row, and listings past the limit share one overflow row.
 */
const LISTINGS_A_DAY: Partial<Record<NotificationType, number>> = {
    contact: 10,
    favorite: 10,
    price_drop: 10,
    favorite_sold: 10,
    match: 3,
    saved_search: 3,
};
export const OVERFLOW = 'overflow';

/** A notice that can be delivered. Its sender is its actor, or else the owner of its listing. */
export type Addressed = Notice & { senderId: string | null; listingId?: string | null };
/** One row to write, or to add `count` to. */
export type Grouped = Addressed & { groupKey: string | null; count: number };

const senderKeyOf = ({ userId, senderId, type }: Pick<Addressed, 'userId' | 'senderId' | 'type'>) =>
    `${userId} ${senderId} ${type}`;

async function readGroupsOf({ db }: Transaction, day: string, notices: Addressed[]) {
    if (notices.length === 0) return [];
    const { rows } = await sql<{ userId: string; senderId: string; type: NotificationType; groupKey: string }>`
        select user_id, actor_id as sender_id, type, group_key from notifications
        where (user_id, actor_id) in (
            select * from unnest(
                ${notices.map(({ userId }) => userId)}::uuid[], ${notices.map(({ senderId }) => senderId)}::uuid[]))
            and group_key like ${`${day}:%`}`.execute(db);
    return rows;
}

/** Says which row each notice belongs to. A batch that would pass a sender's limit goes to the overflow row whole. */
export async function groupNotices(trx: Transaction, notices: Addressed[]): Promise<Grouped[]> {
    const day = marketDay(new Date());
    const keyOf = ({ type, listingId }: Addressed, overflows = false) =>
        `${day}:${type}:${overflows ? OVERFLOW : listingId}`;
    const limited = notices.filter(({ type }) => type in LISTINGS_A_DAY);
    const earlier = groupBy(await readGroupsOf(trx, day, limited), senderKeyOf);

    const groups = new Map<string, Grouped>();
    for (const [senderKey, batch] of groupBy(limited, senderKeyOf)) {
        const known = new Set(earlier.get(senderKey)?.map(({ groupKey }) => groupKey));
        const rowsNeeded = new Set([...known, ...batch.map((notice) => keyOf(notice))]).size;
        for (const notice of batch) {
            const overflows = !known.has(keyOf(notice)) && rowsNeeded > (LISTINGS_A_DAY[notice.type] ?? 0);
            const groupKey = keyOf(notice, overflows);
            const count = (groups.get(senderKey + groupKey)?.count ?? 0) + 1;
            groups.set(senderKey + groupKey, { ...notice, groupKey, count });
        }
    }
    const single = notices.filter(({ type }) => !(type in LISTINGS_A_DAY));
    return [...groups.values(), ...single.map((notice) => ({ ...notice, senderId: null, groupKey: null, count: 1 }))];
}
