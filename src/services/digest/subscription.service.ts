import { randomBytes } from 'node:crypto';
import type { Digest, Received, api } from '@mercado-textil/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { Failure } from '../../failure';
import { type Visitor, issueCode, redeemCode } from '../accounts/codes.service';
import { channelOf, hasGateway } from '../accounts/gateways';
import { markAddressProved } from '../accounts/provedAddress';

/** The digest goes only to the sign-in, never to a number that was merely typed into the profile. */
async function readSubscription({ db, settings }: Context, userId: string) {
    const { authId, enabled, proved } = await db
        .selectFrom('users')
        .leftJoin('digests', 'digests.userId', 'users.id')
        .leftJoin('provedAddresses', 'provedAddresses.userId', 'users.id')
        .select(['authId', 'enabled', 'provedAddresses.userId as proved'])
        .where('users.id', '=', userId)
        .executeTakeFirstOrThrow(() => new Failure('sign_in_required'));
    const channel = channelOf(authId);
    const digest: Digest = {
        channel: hasGateway(settings, channel) ? channel : null,
        enabled: enabled ?? false,
        // A number has always been proved, since its only sign-in is by code.
        needsCode: channel === 'email' && !proved,
    };
    return { authId, digest };
}

export const getDigest = async (context: Context, userId: string) => (await readSubscription(context, userId)).digest;

export async function requestDigestCode(context: Context, userId: string, visitor: Visitor): Promise<void> {
    const { authId, digest } = await readSubscription(context, userId);
    if (!digest.channel) throw new Failure('digest_unavailable');
    if (digest.needsCode) await issueCode(context, 'email', authId, visitor);
}

async function turnOn(context: Context, userId: string, code: string | undefined): Promise<void> {
    const { authId, digest } = await readSubscription(context, userId);
    if (!digest.channel) throw new Failure('digest_unavailable');
    if (digest.needsCode) {
        if (!code) throw new Failure('address_unproved', { field: 'code' });
        await redeemCode(context, authId, { code }, (trx) => markAddressProved(trx, userId));
    }
    await context.db
        .insertInto('digests')
        .values({ userId, enabled: true, stopToken: randomBytes(9).toString('hex') })
        .onConflict((conflict) =>
            conflict
                .column('userId')
                .doUpdateSet({ enabled: true, coveredUntil: sql`now()` })
                .where('digests.enabled', '=', false),
        )
        .execute();
}

export async function setDigest(
    context: Context,
    userId: string,
    { enabled, code }: Received<typeof api.setDigest, 'body'>,
): Promise<Digest> {
    if (enabled) await turnOn(context, userId, code);
    else await context.db.updateTable('digests').set({ enabled }).where('userId', '=', userId).execute();
    return getDigest(context, userId);
}

/** An unknown token, such as a deleted account's, has nothing left to stop. Returns whether it was known. */
export async function stopDigest({ db }: Context, stopToken: string): Promise<boolean> {
    const { numUpdatedRows } = await db
        .updateTable('digests')
        .set({ enabled: false })
        .where('stopToken', '=', stopToken)
        .executeTakeFirst();
    return numUpdatedRows > 0;
}
