import { sql } from 'kysely';
import type { Transaction } from '../../context';
import type { UserRow } from '../accounts/accounts.tables';
import { personOf } from '../accounts/subjects';

type Account = Pick<UserRow, 'id' | 'authId' | 'whatsapp'>;

/**
 * Prepares the reports by and about an account for its deletion. Notes go, since free text can name anyone. Keyed hashes
 * stay, by which the reported member is known if they return.
 */
export async function anonymizeReports(trx: Transaction, { id, authId, whatsapp }: Account): Promise<void> {
    await trx.db
        .updateTable('reports')
        .set({ note: '', reporterKey: personOf(trx, authId) })
        .where('reporterId', '=', id)
        .execute();
    await trx.db
        .updateTable('reports')
        .set({ note: '', formerSignIn: personOf(trx, authId), formerWhatsapp: whatsapp && personOf(trx, whatsapp) })
        .where('targetUserId', '=', id)
        .execute();
}

/** Gives a profile the reports about a deleted account with the same sign-in or WhatsApp number. */
export async function inheritReports(trx: Transaction, { id, authId, whatsapp }: Account): Promise<void> {
    if (!whatsapp) return;
    const number = personOf(trx, whatsapp);
    // Whoever proved the number by SMS does not answer for someone who only typed it.
    const unproved = whatsapp === authId ? null : number;
    await trx.db
        .updateTable('reports')
        .set({ targetUserId: id, formerSignIn: null, formerWhatsapp: null })
        .where('targetUserId', 'is', null)
        .where('reporterId', 'is distinct from', id)
        .where(sql<boolean>`(former_sign_in in (${personOf(trx, authId)}, ${number}) or former_whatsapp = ${unproved})`)
        .execute();
}
