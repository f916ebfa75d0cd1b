import { foldText } from '@mercado-textil/domain';
import { type NotNull, sql } from 'kysely';
import type { Context, Transaction } from '../../context';
import { Failure } from '../../failure';
import { PHONE_COLUMNS, asWritten } from '../accounts/ownPhones';
import { allOwnListings } from '../listings/ownListings.service';
import { chunksOf, mapPaced } from '../pacing';
import { type Overview, type PlanInput, planImport } from './plan/plan';

const ROWS_PER_STATEMENT = 500;

/** A plan as it is stored: its rows are JSON text, a statement's worth each. */
export interface StoredPlan {
    overview: Overview;
    chunks: string[];
}

/** Plans against the listings that the seller has now. It takes seconds for a long list, so call it outside a transaction. */
export async function makePlan(
    context: Context,
    ownerId: string,
    list: Omit<PlanInput, 'seller' | 'listings'>,
): Promise<StoredPlan> {
    const seller = await context.db
        .selectFrom('users')
        .select([...PHONE_COLUMNS, 'state', 'municipality'])
        .where('id', '=', ownerId)
        .$narrowType<{ state: NotNull; municipality: NotNull }>()
        .executeTakeFirstOrThrow(() => new Failure('sign_in_required'));
    const listings = (await allOwnListings(context, ownerId)).map(asWritten);
    const { rows, overview } = await planImport({ ...list, seller, listings });
    const chunks = await mapPaced(chunksOf(rows, ROWS_PER_STATEMENT), (chunk) =>
        JSON.stringify(
            chunk.map((row) => ({ ...row, folded: foldText(`${row.summary.title} ${row.summary.sku ?? ''}`) })),
        ),
    );
    return { overview, chunks };
}

export async function storeRows({ db }: Transaction, importId: string, { chunks }: StoredPlan): Promise<void> {
    await db.deleteFrom('importRows').where('importId', '=', importId).execute();
    for (const chunk of chunks) {
        await sql`
            insert into import_rows (import_id, position, outcome, folded_text, summary, write)
            select ${importId}, (summary ->> 'id')::integer, outcome, folded, summary, write
            from jsonb_to_recordset(${chunk}::text::jsonb) as row (outcome text, folded text, summary jsonb, write jsonb)
        `.execute(db);
    }
}
