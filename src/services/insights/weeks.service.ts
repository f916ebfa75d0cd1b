import { MARKET_TIME_ZONE, type MarketWeek } from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';

const WEEKS = 12;

/** Weeks start on Monday, in the market's time zone. The first is the one under way. */
export async function marketWeeks({ db }: Context): Promise<MarketWeek[]> {
    const zone = sql.lit(MARKET_TIME_ZONE);
    const createdThatWeek = sql`created_at >= starts and created_at < ends`;
    // Each count reads only an index. Counting the listings that are no drafts would read every one of their rows.
    const { rows } = await sql<MarketWeek>`
        select monday::date as start,
            (select count(*) from users where business_name is not null and ${createdThatWeek}) as members,
            (select count(*) from listings where ${createdThatWeek})
                - (select count(*) from listings where status = 'draft' and ${createdThatWeek}) as listings,
            (select count(*) from events
                where type in ('contact_whatsapp', 'contact_call') and day between monday::date and monday::date + 6
            ) as contacts
        from generate_series(0, ${sql.lit(WEEKS - 1)}) ago,
            lateral (select date_trunc('week', now() at time zone ${zone}) - make_interval(weeks => ago) as monday) week,
            lateral (
                select monday at time zone ${zone} as starts, (monday + interval '7 days') at time zone ${zone} as ends
                offset 0) bounds
        order by ago`.execute(db);
    return rows;
}
