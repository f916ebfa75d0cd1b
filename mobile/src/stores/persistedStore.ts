import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Each field's value, from whatever was stored for it: its default, if that is nothing or makes no sense. */
type Readers<State> = { [Field in keyof State]: (stored: unknown) => State[Field] };

/**
 * A zustand store kept on the device. It holds data only: change it with `setState`. Its `restored` settles
 * once it has read what was saved. One that the first screen needs reads its fields without zod, which is slow to load.
 */
export function persistedStore<State extends object>(name: string, readers: Readers<State>) {
    const fields = Object.keys(readers) as (keyof State)[];
    const read = (stored?: Partial<State> | null) =>
        Object.fromEntries(fields.map((field) => [field, readers[field](stored?.[field])])) as State;
    const { promise, resolve } = deferred();
    const store = create<State>()(
        persist(() => read(), {
            name,
            storage: createJSONStorage(() => AsyncStorage),
            merge: (stored) => read(stored as Partial<State>),
            // Also called when the stored text is unreadable, which leaves the defaults.
            onRehydrateStorage: () => () => resolve(),
        }),
    );
    return Object.assign(store, { restored: promise });
}

/** Reads one of these, the first by default. */
export const oneOf =
    <const Value>(usual: Value, ...others: Value[]) =>
    (stored: unknown) =>
        others.find((value) => value === stored) ?? usual;

export const isText = (stored: unknown) => typeof stored === 'string';

function deferred() {
    let resolve = () => {};
    const promise = new Promise<void>((done) => (resolve = done));
    return { promise, resolve };
}
