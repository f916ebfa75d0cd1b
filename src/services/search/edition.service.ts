import { setImmediate as endOfTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { statement } from './statement';

interface Edition {
    /** Changes with every commit that could change a search's reply, and never comes back. */
    version: string;
    /** The viewer is party to a block, and so may find less than a guest. */
    hasBlocks: boolean;
}

const editionStatement = statement<{ viewer: string | null }, Edition>((value) => {
    const viewer = value('viewer', 'uuid');
    return sql`
        select concat(sum(mark)) as version,
            exists (select from blocks where blocker_id = ${viewer})
                or exists (select from blocks where blocked_id = ${viewer}) as has_blocks
        from search_changes`;
});

/**
 * Asks the database which edition of the market is current. Callers with no viewer share a query, but only one that
 * has not been sent yet: an earlier one could miss a commit that they must see.
 */
export function editionReader({ db }: Context): (viewer: string | null) => Promise<Edition> {
    const read = async (viewer: string | null) => (await editionStatement(db, { viewer }))[0] as Edition;
    let unsent: Promise<Edition> | undefined;
    async function readSoon(): Promise<Edition> {
        await endOfTurn();
        unsent = undefined;
        return read(null);
    }
    return (viewer) => (viewer ? read(viewer) : (unsent ??= readSoon()));
}
