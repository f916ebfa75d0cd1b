import type { Tokens } from '@mercado-textil/domain';
import { tokens } from '@mercado-textil/domain/api/auth.api';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { reportCrash } from './crashReports';

const KEY = 'tokens';
const SIGN_OUTS_KEY = 'signOuts';
// A refresh can end just after the phone locks, and by then the server has retired the old token.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keeps the tokens between starts. */
export const tokenVault = {
    /** Spread into the body of every call that returns tokens. */
    delivery: {} as { useCookie?: boolean },
    /** Null when there is no sign-in to resume. */
    async read(): Promise<Partial<Tokens> | null> {
        try {
            return tokens.parse(JSON.parse((await getItemAsync(KEY)) ?? 'null'));
        } catch {
            // The keystore can also be unreadable after a reinstall.
            return null;
        }
    },
    /** With a broken keystore, the sign-in lasts until the app closes. */
    write: (held: Tokens | null) =>
        (held ? setItemAsync(KEY, JSON.stringify(held), OPTIONS) : deleteItemAsync(KEY)).catch(reportCrash),
    /** The refresh tokens of sign-ins that ended here, until the server has been told. */
    async readSignOuts(): Promise<string[]> {
        const stored = await getItemAsync(SIGN_OUTS_KEY).catch(() => null);
        return stored ? stored.split(' ') : [];
    },
    writeSignOuts: (ended: string[]) =>
        (ended.length > 0
            ? setItemAsync(SIGN_OUTS_KEY, ended.join(' '), OPTIONS)
            : deleteItemAsync(SIGN_OUTS_KEY)
        ).catch(reportCrash),
};
