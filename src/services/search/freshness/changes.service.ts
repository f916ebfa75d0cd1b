import type { Sort } from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Database } from '../../../config/database';
import type { Context } from '../../../context';
import { sharedRead } from '../../sharedReads';
import { statement } from '../../statement';
import { splitShelf } from '../index/lexemes';

/** A process that is further behind than this starts afresh. */
const MOST_REMEMBERED = 1000;
const MOST_STORED = 5000;

/** A listing's place in the index. */
export interface Entry {
    shelf: string;
    lexemes: ReadonlySet<string>;
    ranks: Record<Sort, number>;
    words: { key: string; sound: string }[];
}

/** A listing that changed, with its entry as it was or became. There is none if only its card changed. */
export interface Change {
    listingId: string | null;
    entry: Entry | null;
}

interface Noted {
    listingId: string | null;
    entry: (Pick<Entry, 'ranks' | 'words'> & { lexemes: string[] }) | null;
}

interface Reading {
    snapshot: string;
    /** A server that took over or recovered from a crash may give out transaction ids that a snapshot has seen. */
    server: string;
    noted: Noted[] | null;
}

const readSince = statement<{ snapshot: string | null }, Reading>(
    (value) => sql`
        select pg_current_snapshot()::text as snapshot,
            concat(pg_postmaster_start_time(), pg_stat_get_bgwriter_stat_reset_time()) as server,
            jsonb_agg(jsonb_build_object('listingId', listing_id, 'entry', entry)) as noted
        from search_changes_since(${value('snapshot', 'text::pg_snapshot')}, ${sql.lit(MOST_REMEMBERED)})`,
);

/** This process's view of what has changed in the market. */
export function followChanges(db: Database) {
    let last: Reading | undefined;
    let recent: Change[] = [];
    /** How many changes came before the recent ones. */
    let forgotten = 0;

    const catchUp: () => Promise<void> = sharedRead(async () => {
        const from = last;
        const reading = (await readSince(db, { snapshot: from?.snapshot ?? null }))[0] as Reading;
        const noted = reading.noted ?? [];
        const changes = noted.map(({ listingId, entry }) => ({
            listingId,
            entry: entry && { ...entry, ...splitShelf(entry.lexemes) },
        }));
        const isWhole = reading.server === from?.server && noted.length < MOST_REMEMBERED;
        if (isWhole && noted.every(({ listingId }) => listingId)) {
            recent.push(...changes);
            forgotten += recent.splice(0, recent.length - MOST_REMEMBERED).length;
        } else [forgotten, recent] = [forgotten + recent.length + 1, []];
        last = { ...reading, noted: null };
    });

    return {
        /** Resolves once every commit made before the call is known. */
        catchUp,
        /** Whatever is committed from now on will come after this position. */
        position: () => forgotten + recent.length,
        /** The changes after a position, or nothing if anything may have changed. */
        since: (position: number) => (position < forgotten ? undefined : recent.slice(position - forgotten)),
    };
}

/** For changes that the triggers do not see. */
export async function voidReplies({ db }: Context): Promise<void> {
    await sql`select search_void_replies()`.execute(db);
}

export async function trimChanges({ db }: Context): Promise<void> {
    await sql`select search_void_replies() where (select count(*) from search_changes) > ${MOST_STORED}`.execute(db);
}
