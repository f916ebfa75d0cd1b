import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Context } from '../../context';
import { Failure } from '../../failure';

/** Keyed, since a plain hash of a phone number or of six digits is reversed in seconds. */
export const keyedHash = ({ signingKey }: Context, ...parts: (string | number)[]) =>
    createHmac('sha256', signingKey).update(JSON.stringify(parts)).digest('base64url');

/** Compares a signature or a token in constant time. */
export function isSameSecret(given: string, expected: string): boolean {
    const [one, other] = [Buffer.from(given), Buffer.from(expected)];
    return one.length === other.length && timingSafeEqual(one, other);
}

/** Stands for a phone number, e-mail address or IP in the tables that must not hold one. */
export const subjectOf = (context: Context, identity: string) => keyedHash(context, 'subject', identity);

/** Drops what mail servers ignore, so that ana+1@ and ana+2@ are one mailbox. A phone number stays as it is. */
function withoutAlias(identity: string): string {
    const [local = '', domain] = identity.split('@');
    if (!domain) return identity;
    const mailbox = local.replace(/\+.*/, '');
    const isGmail = domain === 'gmail.com' || domain === 'googlemail.com';
    return isGmail ? `${mailbox.replaceAll('.', '')}@gmail.com` : `${mailbox}@${domain}`;
}

/** Stands for whoever holds a number or a mailbox, across aliases and deleted accounts. */
export const personOf = (context: Context, identity: string) => subjectOf(context, withoutAlias(identity));

export async function personOfMember(context: Context, userId: string): Promise<string> {
    const { authId } = await context.db
        .selectFrom('users')
        .select('authId')
        .where('id', '=', userId)
        .executeTakeFirstOrThrow(() => new Failure('sign_in_required'));
    return personOf(context, authId);
}
