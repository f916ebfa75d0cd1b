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
    /** Lets this caller, and no other, use a code again after a lost reply. */
    idempotencyKey?: string;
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
    { code, idempotencyKey }: { code: string; idempotencyKey?: string },
    work: (trx: Transaction) => Promise<Result>,
): Promise<Result> {
    const subject = subjectOf(context, authId);
    const usedHash = idempotencyKey && hashOf(context, authId, `${code} ${idempotencyKey}`);
    const accepted = [hashOf(context, authId, code), ...(usedHash ? [usedHash] : [])];
    // One statement counts and compares, so that guesses sent at once get no extra tries.
    const stored = await context.db
        .updateTable('signInCodes')
        .set({ wrongTries: sql`wrong_tries + (hash not in (${sql.join(accepted)}))::int` })
        .where('subject', '=', subject)
        .where('wrongTries', '<', SIGN_IN_CODE.tries)
        .where('expiresAt', '>', sql<Date>`now()`)
        .returning('hash')
        .executeTakeFirst();
    if (!stored) throw new Failure('code_expired', { field: 'code' });
    if (!accepted.includes(stored.hash)) throw new Failure('code_wrong', { field: 'code' });

    return transact(context, async (trx) => {
        const isThisCode = sql<boolean>`subject = ${subject} and hash in (${sql.join(accepted)})`;
        const useUp = usedHash
            ? trx.db.updateTable('signInCodes').set({ hash: usedHash }).where(isThisCode).returning('subject')
            : trx.db.deleteFrom('signInCodes').where(isThisCode).returning('subject');
        if (!(await useUp.executeTakeFirst())) throw new Failure('code_expired', { field: 'code' });
        return work(trx);
    });
}
