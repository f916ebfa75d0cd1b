import type { Context } from '../../context';
import { Failure } from '../../failure';
import { subjectOf } from './subjects';

/** Keeps a suspended member from coming back by deleting the account. */
export async function barIdentities(context: Context, identities: string[]): Promise<void> {
    await context.db
        .insertInto('barredIdentities')
        .values(identities.map((identity) => ({ subject: subjectOf(context, identity) })))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

export async function refuseIfBarred(context: Context, identity: string, field: string): Promise<void> {
    const barred = await context.db
        .selectFrom('barredIdentities')
        .select('subject')
        .where('subject', '=', subjectOf(context, identity))
        .executeTakeFirst();
    if (barred) throw new Failure('identity_barred', { field });
}
