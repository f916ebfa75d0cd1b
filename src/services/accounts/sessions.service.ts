import type { Tokens } from '@mercado-textil/domain';
import jwt from 'jsonwebtoken';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../context';
import { Failure } from '../../failure';
import { daysAgo } from '../daysAgo';
import { isSameSecret, keyedHash } from './subjects';

const ACCESS_TOKEN_SECONDS = 15 * 60;
/** A sign-in that goes unused this long ends. */
export const IDLE_DAYS = 180;
const idleSince = daysAgo(IDLE_DAYS);

/** A refresh token is its sign-in, its number in the chain and a signature, so the database holds no secret. */
const refreshTokenFor = (context: Context, sessionId: string, generation: number) =>
    `${sessionId}.${generation}.${keyedHash(context, 'refresh', sessionId, generation)}`;

function readRefreshToken(context: Context, token = '') {
    const [sessionId = '', number] = token.split('.');
    const generation = Number(number);
    return isSameSecret(token, refreshTokenFor(context, sessionId, generation)) ? { sessionId, generation } : null;
}

const tokensFor = (context: Context, session: { id: string; userId: string; generation: number }) => ({
    accessToken: jwt.sign({ sid: session.id }, context.signingKey, {
        subject: session.userId,
        expiresIn: ACCESS_TOKEN_SECONDS,
    }),
    refreshToken: refreshTokenFor(context, session.id, session.generation),
});

export async function startSession(context: Context, userId: string): Promise<Required<Tokens>> {
    const session = await context.db.insertInto('sessions').values({ userId }).returningAll().executeTakeFirstOrThrow();
    return tokensFor(context, session);
}

export async function endSession(context: Context, refreshToken: string | undefined): Promise<void> {
    const held = readRefreshToken(context, refreshToken);
    if (!held) return;
    await context.db.deleteFrom('sessions').where('id', '=', held.sessionId).execute();
    context.realtime.disconnect(held.sessionId);
}

export async function endSessionsOf(trx: Transaction, userId: string): Promise<void> {
    const ended = await trx.db.deleteFrom('sessions').where('userId', '=', userId).returning('id').execute();
    trx.afterCommit(() => ended.forEach((session) => trx.realtime.disconnect(session.id)));
}

/**
 * Replies get lost, so a token gives the same successor until that one is used.
 * After that, someone else holds a copy, and the sign-in ends.
 */
export async function renewSession(context: Context, refreshToken: string | undefined): Promise<Required<Tokens>> {
    const held = readRefreshToken(context, refreshToken);
    if (!held) throw new Failure('sign_in_required');
    const session = await context.db
        .updateTable('sessions')
        .set({ generation: held.generation + 1, refreshedAt: sql`now()` })
        .where('id', '=', held.sessionId)
        .where('generation', '<=', held.generation + 1)
        .where('refreshedAt', '>', idleSince)
        .returningAll()
        .executeTakeFirst();
    if (session) return tokensFor(context, session);
    await endSession(context, refreshToken);
    throw new Failure('sign_in_required');
}

/** Idle sessions, and the codes and allowances that signing in leaves behind. */
export async function removeExpiredSignIns({ db }: Context): Promise<void> {
    await db.deleteFrom('sessions').where('refreshedAt', '<=', idleSince).execute();
    await db
        .deleteFrom('signInCodes')
        .where('expiresAt', '<=', sql<Date>`now()`)
        .execute();
    await db
        .deleteFrom('allowances')
        .where('resetsAt', '<=', sql<Date>`now()`)
        .execute();
}
