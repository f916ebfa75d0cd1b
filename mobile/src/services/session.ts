import type { Tokens, User } from '@mercado-textil/domain';
import { currentLanguage } from '../i18n';
import { forgetSentCodes } from '../stores/sentCodes';
import { currentUser, useSession } from '../stores/session';
import { call } from './client';
import { dropTokens, heldToken, holdTokens } from './credentials';
import { queryClient } from './queryClient';
import { rememberSignOut, reportSignOuts } from './signOuts';
import { tokenVault } from './tokenVault';
import { send } from './transport';

/** Spread into the body of every call that returns tokens. */
export const tokenDelivery = tokenVault.delivery;

/** Tells the server which language to write notifications in. After a failure, the next reload of the account does. */
export function syncLanguage(): void {
    const user = currentUser();
    const language = currentLanguage();
    if (user?.status !== 'active' || user.language === language) return;
    useSession.setState({ user: { ...user, language } });
    call('updateMe', { body: { language } }).catch(() => undefined);
}

/** Starts a sign-in with the tokens that the server gave. */
export async function signIn(tokens: Tokens): Promise<User> {
    const user = await send<User>('me', {}, tokens.accessToken);
    await holdTokens(tokens);
    useSession.setState({ user });
    forgetSentCodes();
    syncLanguage();
    // What a guest saw may not be what this member may see.
    void queryClient.invalidateQueries();
    return user;
}

/** Signs out here at once, and tells the server as soon as it can be reached. */
export async function signOut(): Promise<void> {
    await rememberSignOut(heldToken().refreshToken);
    await dropTokens();
    void reportSignOuts();
}

/** Reads the account again, as after a change of badge or status. */
export async function reloadUser(): Promise<User> {
    const before = currentUser();
    const user = await call('me');
    // A change or a sign-out made meanwhile is newer than this reply. The id can differ: a browser's tabs share one cookie.
    if (before && currentUser() === before) useSession.setState({ user });
    syncLanguage();
    return user;
}
