import jwt from 'jsonwebtoken';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { Failure } from '../../failure';
import { perDatabase, sharedRead } from '../sharedReads';
import { statement } from '../statement';
import type { UserRow } from './accounts.tables';

const MOST_TOKENS_KEPT = 5000;

/** Who is calling. `state` is null until the profile is set up. */
export type Viewer = Pick<UserRow, 'id' | 'role' | 'status' | 'state'> & { sessionId: string };

/** A phone sends one token many times, and checking its signature is a tenth of a search's cost. */
const checkedTokens = perDatabase(() => new LRUCache<string, { sid: string; exp: number }>({ max: MOST_TOKENS_KEPT }));

export function sessionIdOf({ db, signingKey }: Context, accessToken: string): string {
    const checked = checkedTokens(db).get(accessToken);
    if (checked && Date.now() < checked.exp * 1000) return checked.sid;
    try {
        const claims = jwt.verify(accessToken, signingKey, { algorithms: ['HS256'] }) as { sid: string; exp: number };
        checkedTokens(db).set(accessToken, claims);
        return claims.sid;
    } catch {
        throw new Failure('sign_in_required');
    }
}

const viewersStatement = statement<{ sessionIds: string[] }, Viewer>(
    (value) => sql`
        select viewer.* from unnest(${value('sessionIds', 'uuid[]')}) wanted, lateral (
            select users.id, role, status, state, sessions.id as session_id
            from sessions join users on users.id = user_id where sessions.id = wanted offset 0
        ) viewer`,
);
const viewersOf = perDatabase((db) => sharedRead((sessionIds: string[]) => viewersStatement(db, { sessionIds })));

/** Asks the database every time, so that signing out, suspension, blocks and deletion take effect at once. */
export async function identify(context: Context, accessToken: string): Promise<Viewer> {
    const wanted = sessionIdOf(context, accessToken);
    const viewer = (await viewersOf(context.db)(wanted)).find(({ sessionId }) => sessionId === wanted);
    if (!viewer) throw new Failure('sign_in_required');
    return viewer;
}
