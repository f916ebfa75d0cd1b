import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { type Context, type Transaction, transact } from '../../context';
import { Failure } from '../../failure';
import { enqueue } from '../../jobs/tasks';
import { holdMember } from '../accounts/holdMember';
import { chunksOf } from '../pacing';
import { type BulkOrder, writeEdits } from './bulkEdits';
import type { Edit } from './listingWrites';

// The embedded database answers nobody else during a transaction, so it takes a large bulk change in parts. Each part is
// a task, which is deleted in the transaction that writes it. After a crash the rest are written, and none twice.

export const BULK_PARTS = { over: 500, size: 100 };

export async function queueParts(trx: Transaction, order: BulkOrder, edits: Edit[]): Promise<void> {
    for (const part of chunksOf(edits, BULK_PARTS.size)) {
        const change = { ...order.change, matching: undefined, ids: part.map(({ after }) => after.id) };
        await enqueue(trx, 'bulk_part', { ...order, change });
    }
}

const takePart = ({ db }: Context, id: number) =>
    db
        .deleteFrom('tasks')
        .where('id', '=', id)
        .returning('payload')
        .$castTo<{ payload: BulkOrder }>()
        .executeTakeFirst();

async function writePart(context: Context, ownerId: string, id: number): Promise<void> {
    try {
        await transact(context, async (trx) => {
            const poster = await holdMember(trx, ownerId);
            const part = await takePart(trx, id);
            if (part) await writeEdits(trx, poster, part.payload);
        });
    } catch (error) {
        if (!(error instanceof Failure && error.code === 'sign_in_required')) throw error;
        // The account was deleted after the change was accepted.
        await takePart(context, id);
    }
}

/** Writes the parts that a member has waiting, with a turn for other requests before each. */
export async function writeParts(context: Context, ownerId: string): Promise<void> {
    const parts = await context.db
        .selectFrom('tasks')
        .select('id')
        .where('type', '=', 'bulk_part')
        .where(sql<boolean>`payload ->> 'ownerId' = ${ownerId}`)
        .orderBy('id')
        .execute();
    for (const { id } of parts) {
        await nextTurn();
        await writePart(context, ownerId, id);
    }
}
