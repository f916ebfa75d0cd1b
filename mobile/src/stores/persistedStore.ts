import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const restoring: Promise<void>[] = [];

/**
 * A zustand store kept on the device. Every field of the schema needs a default (`.catch(…)` also survives a bad
 * stored value). It holds data only: change it with `setState`.
 */
export function persistedStore<State extends object>(name: string, schema: z.ZodType<State>) {
    const { promise, resolve } = deferred();
    restoring.push(promise);
    return create<State>()(
        persist(() => schema.parse({}), {
            name,
            storage: createJSONStorage(() => AsyncStorage),
            merge: (stored, defaults) => schema.safeParse(stored).data ?? defaults,
            // Also called when the stored text is unreadable, which leaves the defaults.
            onRehydrateStorage: () => () => resolve(),
        }),
    );
}

function deferred() {
    let resolve = () => {};
    const promise = new Promise<void>((done) => (resolve = done));
    return { promise, resolve };
}

/** Settles once every store made so far has read its saved state. */
export const storesRestored = () => Promise.all(restoring);
