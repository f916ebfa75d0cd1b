import { type Tokens, tokens } from '@mercado-textil/domain';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'tokens';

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
    write: (held: Tokens | null) => (held ? setItemAsync(KEY, JSON.stringify(held)) : deleteItemAsync(KEY)),
};
