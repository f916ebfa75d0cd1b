import type { Block, Page, PageQuery } from '@mercado-textil/domain';
import type { InferResult } from 'kysely';
import { type Context, transact } from '../../context';
import { selectPosters, toPoster } from '../listings/presentation';
import { mapPage, newestFirst } from '../paging';
import { holdBoth } from './locks';

const selectBlocks = ({ db }: Context, blockerId: string) =>
    selectPosters(db)
        .innerJoin('blocks', 'blocks.blockedId', 'users.id')
        .select(['blocks.blockerId', 'blocks.createdAt'])
        .where('blocks.blockerId', '=', blockerId);

const toBlock = (context: Context, row: InferResult<ReturnType<typeof selectBlocks>>[number]): Block => ({
    blockerId: row.blockerId,
    blockedId: row.ownerId,
    blocked: toPoster(context, row),
    createdAt: row.createdAt.toISOString(),
});

export async function listBlocks(context: Context, blockerId: string, page: PageQuery): Promise<Page<Block>> {
    const rows = await newestFirst(selectBlocks(context, blockerId), ['blocks.createdAt', 'blocks.blockedId'], page);
    return mapPage(rows, (row) => toBlock(context, row));
}

/** Nothing else is written: every query hides the pair from each other through `listings/visibility.ts`. */
export function blockMember(context: Context, blockerId: string, blockedId: string): Promise<Block> {
    return transact(context, async (trx) => {
        await holdBoth(trx, blockerId, blockedId);
        await trx.db
            .insertInto('blocks')
            .values({ blockerId, blockedId })
            // Updating locks an existing row, so that an unblock cannot remove it before it is read back.
            .onConflict((conflict) => conflict.columns(['blockerId', 'blockedId']).doUpdateSet({ blockedId }))
            .execute();
        const row = await selectBlocks(trx, blockerId).where('users.id', '=', blockedId).executeTakeFirstOrThrow();
        return toBlock(trx, row);
    });
}

export async function unblockMember({ db }: Context, blockerId: string, blockedId: string): Promise<void> {
    await db.deleteFrom('blocks').where('blockerId', '=', blockerId).where('blockedId', '=', blockedId).execute();
}
