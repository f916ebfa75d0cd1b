import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import type { Transaction } from '../../context';
import { evasionGuard } from '../trust/evasion';
import { flagListings } from '../trust/flags.service';
import type { NewRow } from './listingRules';
import type { ListingRow } from './listings.tables';
import { explainTakenSku } from './uniqueSku';

// Each writes any number of one member's listings in one statement. Announcing them is the caller's job.

export interface Edit {
    before: ListingRow;
    after: ListingRow;
}

const snakeCase = (name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** Those fields of the rows, as a table with the columns and types of `listings`. */
function asTable(rows: Record<string, unknown>[], fields: string[]) {
    const records = rows.map((row) => Object.fromEntries(fields.map((field) => [snakeCase(field), row[field]])));
    return sql`jsonb_populate_recordset(null::listings, ${JSON.stringify(records)}::text::jsonb)`;
}

export async function insertListings(
    trx: Transaction,
    ownerId: string,
    rows: (NewRow & { id: string })[],
): Promise<void> {
    if (!rows[0]) return;
    const refuseEvasion = evasionGuard(trx, ownerId);
    for (const row of rows) await refuseEvasion(row);
    const fields = Object.keys(rows[0]);
    const columns = sql.join(fields.map((field) => sql.ref(field)));
    await sql`
        insert into listings (owner_id, ${columns}) select ${ownerId}, ${columns} from ${asTable(rows, fields)}`
        .execute(trx.db)
        .catch(explainTakenSku);
    await flagListings(
        trx,
        ownerId,
        rows.map((after) => ({ after })),
    );
}

/** The caller holds the listings' locks. Any edit confirms that its listing is still available. */
export async function saveEdits(trx: Transaction, ownerId: string, edits: Edit[]): Promise<void> {
    if (!edits[0]) return;
    const refuseEvasion = evasionGuard(trx, ownerId);
    for (const { before, after } of edits) await refuseEvasion(after, before);
    const isChanged = (field: keyof ListingRow) =>
        edits.some(({ before, after }) => !isDeepStrictEqual(before[field], after[field]));
    const fields = (Object.keys(edits[0].after) as (keyof ListingRow)[]).filter(
        (field) => field === 'status' || isChanged(field),
    );
    await sql`
        update listings set
            ${sql.join(fields.map((field) => sql`${sql.ref(field)} = edited.${sql.ref(field)}`))},
            created_at = case when listings.status = 'draft' and edited.status = 'active' then now() else listings.created_at end,
            updated_at = now(), confirmed_at = now()
        from ${asTable(
            edits.map(({ after }) => after),
            ['id', ...fields],
        )} edited
        where listings.id = edited.id and listings.id = any(${edits.map(({ after }) => after.id)}::uuid[])`
        .execute(trx.db)
        .catch(explainTakenSku);
    await flagListings(trx, ownerId, edits);
}
