import { type NotificationType, marketDay } from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../context';

const SUGGESTIONS_A_DAY = 5;
/** What nobody did to the member directly. These share the daily allowance. */
const SUGGESTIONS: NotificationType[] = ['match', 'saved_search', 'price_drop', 'favorite_sold', 'reminder'];
const AN_HOUR_AGO = sql<Date>`now() - interval '1 hour'`;

interface Candidate {
    id: string;
    userId: string;
    type: NotificationType;
    listingId: string | null;
    muted: boolean;
    /** It was added to a row that the member already had. */
    isRepeat: boolean;
}

// Both claims take their rows in member order, so that two batches cannot deadlock.

async function claimHour({ db }: Transaction, candidates: Candidate[]): Promise<Candidate[]> {
    const asking = candidates.filter(({ listingId }) => listingId);
    if (asking.length === 0) return candidates;
    const { rows } = await sql<{ userId: string }>`
        insert into hourly_alerts (user_id, listing_id)
        select * from unnest(${asking.map((one) => one.userId)}::uuid[], ${asking.map((one) => one.listingId)}::uuid[])
        order by 1
        on conflict (user_id, listing_id) do update set sent_at = now() where hourly_alerts.sent_at <= ${AN_HOUR_AGO}
        returning user_id`.execute(db);
    const granted = new Set(rows.map((row) => row.userId));
    return candidates.filter(({ userId, listingId }) => !listingId || granted.has(userId));
}

async function claimDay({ db }: Transaction, candidates: Candidate[]): Promise<Candidate[]> {
    const asking = candidates.filter(({ type }) => SUGGESTIONS.includes(type)).map((one) => one.userId);
    if (asking.length === 0) return candidates;
    const { rows } = await sql<{ userId: string }>`
        insert into daily_alerts as spent (user_id, day, sent)
        select member, ${marketDay(new Date())}::date, 1 from unnest(${asking}::uuid[]) member order by 1
        on conflict (user_id) do update
        set day = excluded.day, sent = case when spent.day = excluded.day then spent.sent + 1 else 1 end
        where spent.day <> excluded.day or spent.sent < ${SUGGESTIONS_A_DAY}
        returning user_id`.execute(db);
    const granted = new Set(rows.map((row) => row.userId));
    return candidates.filter(({ userId, type }) => !SUGGESTIONS.includes(type) || granted.has(userId));
}

/** The ids of the notifications that may interrupt their member. A batch interrupts each member once at most. */
export async function claimAlerts(trx: Transaction, written: Candidate[]): Promise<Set<string>> {
    const wanted = written.filter(({ muted, isRepeat, type }) => !muted && !(isRepeat && SUGGESTIONS.includes(type)));
    const oneEach = new Map(wanted.map((one) => [one.userId, one]));
    const granted = await claimDay(trx, await claimHour(trx, [...oneEach.values()]));
    return new Set(granted.map(({ id }) => id));
}

export async function sweepAlertClaims({ db }: Context): Promise<void> {
    await db.deleteFrom('hourlyAlerts').where('sentAt', '<=', AN_HOUR_AGO).execute();
}
