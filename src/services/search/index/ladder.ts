import type { Kind } from '@mercado-textil/domain';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../../config/database';
import { perDatabase } from '../../sharedReads';

// An inverted index returns its matches unordered and all at once, which is slow for a common word. So each entry also
// carries slots, stretches of time of several lengths, and a search climbs from a short recent stretch to longer ones
// until its page is full. A length is a shift: 2^shift milliseconds. The migration's search_slots lists the same ones.

const SHORTEST = 14;
const LONGEST = 34;
/** All featured listings have ranks below 2^44, and all others below 2^45. */
export const HALF = 44;

/** The first rung is a stride longer than the time in which this many were posted. */
const RECENT_LISTINGS = 300;
/** Each rung is 16 times as long as the one before. */
const STRIDE = 4;
const REFRESH_MS = 60_000;

/** The shifts to climb before a last step takes in everything. */
export interface Ladder {
    kind: Kind;
    featured: number[];
    others: number[];
}

function shiftsFor(recentSpan: number | null, wholeSpan: number | null): number[] {
    const shifts: number[] = [];
    if (recentSpan !== null && wholeSpan !== null) {
        const first = Math.max(SHORTEST, 2 * Math.round(Math.log2(recentSpan + 1) / 2)) + STRIDE;
        for (let shift = first; shift <= LONGEST && 2 ** (shift + 2) < wholeSpan; shift += STRIDE) shifts.push(shift);
    }
    return shifts;
}

async function measure(db: Database, kind: Kind): Promise<Ladder> {
    const rank = (direction: 'asc' | 'desc', offset: number) => sql`(
        select newest from search_entries
        where status = 'active' and kind = ${kind} and newest >= half << ${sql.lit(HALF)} and newest < (half + 1) << ${sql.lit(HALF)}
        order by newest ${sql.raw(direction)} offset ${sql.lit(offset)} limit 1)`;
    const { rows } = await sql<{ recent: number | null; whole: number | null }>`
        select ${rank('asc', RECENT_LISTINGS)} - ${rank('asc', 0)} as recent, ${rank('desc', 0)} - ${rank('asc', 0)} as whole
        from generate_series(0::bigint, 1) half order by half`.execute(db);
    const [featured = [], others = []] = rows.map(({ recent, whole }) => shiftsFor(recent, whole));
    return { kind, featured, others };
}

const ladders = perDatabase(
    (db) => new LRUCache({ max: 2, ttl: REFRESH_MS, fetchMethod: (kind: Kind) => measure(db, kind) }),
);

/** Rungs that suit how fast listings arrive. Any ladder finds the same listings, so an old one costs only time. */
export const ladderOf = (db: Database, kind: Kind): Promise<Ladder> => ladders(db).forceFetch(kind);
