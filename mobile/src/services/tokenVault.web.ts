import type { tokenVault as phoneVault } from './tokenVault';

const KEY = 'signedIn';
const SIGN_OUT_KEY = 'signedOut';

const setFlag = (key: string, on: boolean) => (on ? localStorage.setItem(key, 'true') : localStorage.removeItem(key));

/** A browser holds the refresh token as an HttpOnly cookie, so only the fact of being signed in is stored. */
export const tokenVault: typeof phoneVault = {
    delivery: { useCookie: true },
    read: async () => (localStorage.getItem(KEY) ? {} : null),
    async write(held) {
        setFlag(KEY, held !== null);
        // A new sign-in has replaced the cookie, so reporting the old sign-out would now end this one.
        if (held) setFlag(SIGN_OUT_KEY, false);
    },
    readSignOuts: async () => (localStorage.getItem(SIGN_OUT_KEY) ? [''] : []),
    writeSignOuts: async (ended) => setFlag(SIGN_OUT_KEY, ended.length > 0),
};
