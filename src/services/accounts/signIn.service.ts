import type { Received, Tokens, api } from '@mercado-textil/domain';
import { type Context, type Transaction, transact } from '../../context';
import { Failure } from '../../failure';
import { refund, renew, spend } from './allowances';
import { refuseBarredSignIn } from './barred';
import { type Visitor, issueCode, redeemCode } from './codes.service';
import { type Channel, offersSignIn } from './gateways';
import { newAccountAllowance, wrongPasswordAllowance } from './limits';
import { hashPassword, passwordMatches } from './passwords';
import { markAddressProved } from './provedAddress';
import { endSessionsOf, startSession } from './sessions.service';

type Login = Received<typeof api.login, 'body'>;
type Reset = Received<typeof api.resetPassword, 'body'>;

function requireChannel({ settings }: Context, channel: Channel): void {
    if (!offersSignIn(settings, channel)) throw new Failure('sign_in_method_off');
}

const findAccount = ({ db }: Context, authId: string) =>
    db
        .selectFrom('users')
        .leftJoin('passwords', 'passwords.userId', 'users.id')
        .select(['users.id', 'passwords.hash'])
        .where('authId', '=', authId)
        .executeTakeFirst();

async function openAccount(trx: Transaction, authId: string, field: 'phone' | 'email', { ip, language }: Visitor) {
    const created = await trx.db
        .insertInto('users')
        .values({ authId, language })
        .onConflict((conflict) => conflict.column('authId').doNothing())
        .returning('id')
        .executeTakeFirst();
    if (!created) {
        const existing = trx.db.selectFrom('users').select('id').where('authId', '=', authId);
        return { ...(await existing.executeTakeFirstOrThrow()), isNew: false };
    }
    await refuseBarredSignIn(trx, authId, field);
    await spend(trx, newAccountAllowance(trx, ip));
    return { ...created, isNew: true };
}

const storePassword = ({ db }: Context, userId: string, hash: string) =>
    db
        .insertInto('passwords')
        .values({ userId, hash })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet({ hash }))
        .execute();

export async function requestSmsCode(context: Context, phone: string, visitor: Visitor): Promise<void> {
    requireChannel(context, 'sms');
    await issueCode(context, 'sms', phone, visitor);
}

export function signInBySms(context: Context, phone: string, code: string, visitor: Visitor): Promise<Tokens> {
    requireChannel(context, 'sms');
    return redeemCode(context, phone, { ...visitor, code }, async (trx) => {
        const account = await openAccount(trx, phone, 'phone', visitor);
        return startSession(trx, account.id);
    });
}

/** Whoever holds the mailed code owns the address, so an account that it already has gets the new password. */
async function setPasswordByCode(context: Context, { email, password, code }: Reset, visitor: Visitor) {
    const hash = await hashPassword(password);
    return redeemCode(context, email, { ...visitor, code }, async (trx) => {
        const account = await openAccount(trx, email, 'email', visitor);
        await renew(trx, wrongPasswordAllowance(trx, email, visitor.ip));
        await storePassword(trx, account.id, hash);
        await markAddressProved(trx, account.id);
        await endSessionsOf(trx, account.id);
        return startSession(trx, account.id);
    });
}

/** With no mail server there is no way to confirm the address, and the first to ask gets it. */
async function createUnconfirmed(context: Context, { email, password }: Login, visitor: Visitor): Promise<void> {
    const hash = await hashPassword(password);
    await transact(context, async (trx) => {
        const account = await openAccount(trx, email, 'email', visitor);
        if (account.isNew) await storePassword(trx, account.id, hash);
    });
}

/** The account's id, if the password is its own. */
async function checkPassword(context: Context, { email, password, create }: Login, { ip }: Visitor) {
    // Spent before the check, so that guesses sent at once get no extra tries.
    const wrongPassword = wrongPasswordAllowance(context, email, ip);
    await transact(context, (trx) => spend(trx, wrongPassword));
    const account = await findAccount(context, email);
    const matches = await passwordMatches(password, account?.hash);
    if (matches || (create && !account)) await refund(context, wrongPassword);
    return matches ? account?.id : undefined;
}

export async function signInByEmail(context: Context, login: Login, visitor: Visitor): Promise<Tokens> {
    requireChannel(context, 'email');
    const { email, create, code } = login;
    const confirmsAddress = Boolean(context.settings.SMTP_URL);
    if (create && confirmsAddress && code) return setPasswordByCode(context, { ...login, code }, visitor);
    if (create && !confirmsAddress) await createUnconfirmed(context, login, visitor);

    const userId = await checkPassword(context, login, visitor);
    if (userId) return startSession(context, userId);
    if (!create) throw new Failure('wrong_credentials');
    if (!confirmsAddress) throw new Failure('email_taken', { field: 'email' });
    await issueCode(context, 'email', email, visitor);
    throw new Failure('code_required', { field: 'code' });
}

/** Answers alike whether or not the address has an account. */
export async function requestPasswordReset(context: Context, email: string, visitor: Visitor): Promise<void> {
    requireChannel(context, 'email');
    await issueCode(context, 'email', email, visitor, { withhold: !(await findAccount(context, email)) });
}

export function resetPassword(context: Context, reset: Reset, visitor: Visitor): Promise<Tokens> {
    requireChannel(context, 'email');
    return setPasswordByCode(context, reset, visitor);
}
