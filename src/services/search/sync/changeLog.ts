import { sql } from 'kysely';
import type { Database } from '../../../config/database';
import type { Context } from '../../../context';
import { statement } from '../../statement';

/** How long a process may pause without having to load the whole index again. */
const KEPT_MINUTES = 60;

/** How far a process has read the log. */
export interface Checkpoint {
    snapshot: string;
    /** Changes with a restart, a failover or a restore, after which a snapshot says nothing of the database. */
    epoch: string;
}

export interface Change {
    /** `trimmed` means that some changes are no longer in the log. */
    subject: 'listing' | 'member' | 'synonym' | 'trimmed';
    /** The first eight digits of its id. */
    idPrefix: string;
    /** The transaction that made it. */
    xid: number;
}

/** Transactions from this id on are past the checkpoint. */
export const nextXidOf = ({ snapshot }: Checkpoint) => Number(snapshot.split(':')[1]);

const readLog = statement<{ seen: string | null }, Checkpoint & { changes: Change[] | null }>((value) => {
    const seen = value('seen', 'text');
    return sql`
        select pg_current_snapshot()::text as snapshot,
            concat(pg_postmaster_start_time(), pg_stat_get_bgwriter_stat_reset_time(),
                pg_relation_filenode('search_changes')) as epoch,
            case when pg_current_snapshot()::text <> ${seen} then search_changes_since(${seen}::pg_snapshot) end as changes`;
});

/** What was committed since a checkpoint. There are no `changes` if anything at all may have changed. */
export async function readChanges(db: Database, since?: Checkpoint): Promise<[Checkpoint, Change[] | undefined]> {
    const [row] = await readLog(db, { seen: since?.snapshot ?? null });
    const { snapshot, epoch, changes } = row as NonNullable<typeof row>;
    const isWhole = epoch === since?.epoch && !changes?.some(({ subject }) => subject === 'trimmed');
    return [{ snapshot, epoch }, isWhole ? (changes ?? []) : undefined];
}

/** Replaces old changes with one row, which only a process that may have missed some of them will read. */
export async function trimChanges({ db }: Context): Promise<void> {
    await sql`
        with trimmed as (
            delete from search_changes
            where logged_at < now() - make_interval(mins => ${KEPT_MINUTES}) and xid < pg_snapshot_xmin(pg_current_snapshot())
            returning xid
        )
        insert into search_changes (xid, subject) select xid, 'trimmed' from trimmed order by xid desc limit 1`.execute(
        db,
    );
}

/** A restored log counts another database's transactions. Truncating it also starts a new epoch. */
export async function resetChanges({ db }: Context): Promise<void> {
    await sql`truncate search_changes`.execute(db);
}
