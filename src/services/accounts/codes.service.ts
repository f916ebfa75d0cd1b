import { randomInt } from 'node:crypto';
import { type Language, SIGN_IN_CODE } from '@mercado-textil/domain';
import { sql } from 'kysely';
import { type Context, type Transaction, transact } from '../../context';
import { Failure } from '../../failure';
import { refund, spend } from './allowances';
import { type Channel, deliverCode } from './gateways';
import { codeAllowances, smsBudget } from './limits';
import { keyedHash, subjectOf } from './subjects';

/** Whoever is trying to sign in. */
export interface Visitor {
    ip: string;
    language: Language;
}

const hashOf = (context: Context, authId: string, code: string) => keyedHash(context, 'code', authId, code);

/** Sends a new code, which replaces the one before. `withhold` does all but send it, so that a caller learns nothing. */
export async function issueCode(
    context: Context,
    channel: Channel,
    authId: string,
    visitor: Visitor,
    { withhold = false } = {},
): Promise<void> {
    const allowances = codeAllowances(context, authId, visitor.ip);
    if (channel === 'sms') allowances.push(smsBudget(context));
    await transact(context, (trx) => spend(trx, ...allowances));

    const code = String(randomInt(10 ** SIGN_IN_CODE.digits)).padStart(SIGN_IN_CODE.digits, '0');
    try {
        if (!withhold) await deliverCode(context, channel, authId, code, visitor.language);
    } catch (error) {
        await refund(context, ...allowances);
        throw error;
    }
    const fresh = {
        hash: hashOf(context, authId, code),
        wrongTries: 0,
        expiresAt: sql<Date>`now() + make_interval(mins => ${SIGN_IN_CODE.minutes})`,
    };
    await context.db
        .insertInto('signInCodes')
        .values({ subject: subjectOf(context, authId), ...fresh })
        .onConflict((conflict) => conflict.column('subject').doUpdateSet(fresh))
        .execute();
}

/** Runs `work` in the transaction that uses up the code, so that a code outlives a sign-in that fails. */
export async function redeemCode<Result>(
    context: Context,
    authId: string,
    code: string,
    work: (trx: Transaction) => Promise<Result>,
): Promise<Result> {
    const subject = subjectOf(context, authId);
    const hash = hashOf(context, authId, code);
    // One statement counts and compares, so that guesses sent at once get no extra tries.
    const stored = await context.db
        .updateTable('signInCodes')
        .set({ wrongTries: sql`wrong_tries + (hash <> ${hash})::int` })
        .where('subject', '=', subject)
        .where('wrongTries', '<', SIGN_IN_CODE.tries)
        .where('expiresAt', '>', sql<Date>`now()`)
        .returning('hash')
        .executeTakeFirst();
    if (stored?.hash !== hash) throw new Failure(stored ? 'code_wrong' : 'code_expired', { field: 'code' });

    return transact(context, async (trx) => {
        const { numDeletedRows } = await trx.db
            .deleteFrom('signInCodes')
            .where('subject', '=', subject)
            .where('hash', '=', hash)
            .executeTakeFirst();
        if (!numDeletedRows) throw new Failure('code_expired', { field: 'code' });
        return work(trx);
    });
}
