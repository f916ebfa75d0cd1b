import type { Tokens } from '@mercado-textil/domain';
import jwt from 'jsonwebtoken';
import { PREPARED } from '../../config/postgresPool';
import type { Context } from '../../context';
import { Failure } from '../../failure';
import type { UserRow } from './accounts.tables';

const ACCESS_TOKEN_SECONDS = 15 * 60;

/** Who is calling. `state` is null until the profile is set up. */
export type Viewer = Pick<UserRow, 'id' | 'role' | 'status' | 'state'> & { sessionId: string };

export async function startSession({ db, signingKey }: Context, userId: string): Promise<Tokens> {
    const session = await db.insertInto('sessions').values({ userId }).returning('id').executeTakeFirstOrThrow();
    return {
        accessToken: jwt.sign({ sid: session.id }, signingKey, { subject: userId, expiresIn: ACCESS_TOKEN_SECONDS }),
    };
}

function sessionIdOf({ signingKey }: Context, accessToken: string): string {
    try {
        return (jwt.verify(accessToken, signingKey, { algorithms: ['HS256'] }) as { sid: string }).sid;
    } catch {
        throw new Failure('sign_in_required');
    }
}

/** Asks the database every time, so that signing out, suspension and deletion take effect at once. */
export async function identify(context: Context, accessToken: string): Promise<Viewer> {
    const viewer = await context.db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .select(['users.id', 'users.role', 'users.status', 'users.state', 'sessions.id as sessionId'])
        .where('sessions.id', '=', sessionIdOf(context, accessToken))
        .modifyEnd(PREPARED)
        .executeTakeFirst();
    if (!viewer) throw new Failure('sign_in_required');
    return viewer;
}
