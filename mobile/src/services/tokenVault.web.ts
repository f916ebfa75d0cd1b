import type { tokenVault as phoneVault } from './tokenVault';

const KEY = 'signedIn';

/** A browser holds the refresh token as an HttpOnly cookie, so only the fact of being signed in is stored. */
export const tokenVault: typeof phoneVault = {
    delivery: { useCookie: true },
    read: async () => (localStorage.getItem(KEY) ? {} : null),
    write: async (held) => (held ? localStorage.setItem(KEY, 'true') : localStorage.removeItem(KEY)),
};
