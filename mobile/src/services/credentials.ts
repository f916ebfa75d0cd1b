import type { Tokens } from '@mercado-textil/domain';
import { useSession } from '../stores/session';
import { ApiError } from './ApiError';
import { tokenVault } from './tokenVault';
import { send } from './transport';

/** Null for a guest. A browser that has just opened is signed in but holds no token yet. */
let held: Partial<Tokens> | null = null;
let refreshing: Promise<void> | null = null;

/** The body that names this sign-in to the server. */
export const heldToken = () => ({ ...tokenVault.delivery, refreshToken: held?.refreshToken });

export async function holdTokens(tokens: Tokens): Promise<void> {
    held = tokens;
    await tokenVault.write(tokens);
}

/** Ends the sign-in on this device. */
export async function dropTokens(): Promise<void> {
    held = null;
    useSession.setState({ user: null });
    await tokenVault.write(null);
}

export async function restoreTokens(): Promise<void> {
    held = useSession.getState().user && (await tokenVault.read());
    if (!held) useSession.setState({ user: null });
}

async function exchangeRefreshToken(): Promise<void> {
    const sent = held;
    if (!sent) return;
    try {
        const tokens = await send<Tokens>('refresh', { body: heldToken() });
        // The member may have signed out meanwhile.
        if (held === sent) await holdTokens(tokens);
    } catch (error) {
        // Only our server's refusal ends a sign-in: not a lost connection, a busy server or a Wi-Fi portal.
        const refused = error instanceof ApiError && error.code && [400, 401, 403].includes(error.status);
        if (!refused) throw error;
        if (held === sent) await dropTokens();
    }
}

/** Gets new tokens, once for all who ask at the same time. Afterwards a refused member is a guest. */
function refreshTokens(): Promise<void> {
    refreshing ??= exchangeRefreshToken().finally(() => (refreshing = null));
    return refreshing;
}

/** The token to send now, or undefined for a guest. Pass one that was refused to get its successor. */
export async function accessToken(refused?: string): Promise<string | undefined> {
    if (held && (!held.accessToken || held.accessToken === refused)) await refreshTokens();
    return held?.accessToken;
}
