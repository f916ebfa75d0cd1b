import type { Context } from '../../context';
import { Failure } from '../../failure';
import type { UserRow } from './accounts.tables';
import { personOf, subjectOf } from './subjects';

// A sign-in was proved, so its bar is absolute. A WhatsApp number was only typed and may be a stranger's, so whoever
// signs in with that number may still use it.

type Account = Pick<UserRow, 'id' | 'authId' | 'whatsapp' | 'createdAt'>;

/** An address with an alias may also be stored under its exact spelling. */
const subjectsOf = (context: Context, identity: string) => [personOf(context, identity), subjectOf(context, identity)];

const barsOn = (context: Context, identity: string) =>
    context.db
        .selectFrom('barredIdentities')
        .select('subject')
        .where('subject', 'in', subjectsOf(context, identity))
        .where('lifted', '=', false);

/** Keeps a suspended member's sign-in and WhatsApp number from other accounts. Repeating it changes nothing. */
export async function barAccount(context: Context, { id, authId, whatsapp, createdAt }: Account): Promise<void> {
    const bar = (kind: 'sign_in' | 'whatsapp', identity: string) => ({
        kind,
        subject: personOf(context, identity),
        userId: id,
        heldSince: createdAt,
    });
    await context.db
        .insertInto('barredIdentities')
        .values([bar('sign_in', authId), ...(whatsapp ? [bar('whatsapp', whatsapp)] : [])])
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

/** Runs at start, since a migration cannot reach the signing key and a changed key voids the stored hashes. */
export async function barSuspendedAccounts(context: Context): Promise<void> {
    const suspended = await context.db.selectFrom('users').selectAll().where('status', '=', 'suspended').execute();
    for (const account of suspended) await barAccount(context, account);
}

export async function unbarAccount({ db }: Context, userId: string): Promise<void> {
    await db.deleteFrom('barredIdentities').where('userId', '=', userId).execute();
}

/** The row stays, so that barring the same account again does not undo a moderator's decision. */
export async function liftBar(context: Context, identity: string): Promise<void> {
    const { numUpdatedRows } = await context.db
        .updateTable('barredIdentities')
        .set({ lifted: true })
        .where('subject', 'in', subjectsOf(context, identity))
        .executeTakeFirst();
    if (!numUpdatedRows) throw new Failure('not_barred', { field: 'identity' });
}

export async function refuseBarredSignIn(context: Context, authId: string, field: string): Promise<void> {
    const bar = await barsOn(context, authId).where('kind', '=', 'sign_in').executeTakeFirst();
    if (bar) throw new Failure('identity_barred', { field });
}

export async function refuseBarredPhone(context: Context, account: Account, phone: string, field: string) {
    if (phone === account.authId) return;
    if (await barsOn(context, phone).executeTakeFirst()) throw new Failure('phone_barred', { field });
}

/**
 * Stops a spare account that took the number before the suspension. An older account is spared, since it is more likely
 * the one whose number was copied.
 */
export async function refuseSpareAccount(context: Context, userId: string): Promise<void> {
    const { authId, whatsapp, createdAt } = await context.db
        .selectFrom('users')
        .select(['authId', 'whatsapp', 'createdAt'])
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
    if (!whatsapp || whatsapp === authId) return;
    const bar = await barsOn(context, whatsapp).where('heldSince', '<=', createdAt).executeTakeFirst();
    if (bar) throw new Failure('phone_barred');
}
