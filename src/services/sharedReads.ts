import { setImmediate as endOfTurn } from 'node:timers/promises';
import type { Database } from '../config/database';

/** Gives each database its own copy of what `make` returns. */
export function perDatabase<Thing>(make: (db: Database) => Thing): (db: Database) => Thing {
    const things = new WeakMap<Database, Thing>();
    return (db) => things.get(db) ?? (things.set(db, make(db)).get(db) as Thing);
}

/**
 * Callers in one turn of the event loop share a call to `read`. None joins a call that has begun, which could miss a
 * commit that they must see.
 */
export function sharedRead<Key, Result>(read: (keys: Key[]) => Promise<Result>): (...keys: Key[]) => Promise<Result> {
    let keys: Key[] = [];
    let unsent: Promise<Result> | undefined;
    async function readSoon(): Promise<Result> {
        await endOfTurn();
        const asked = keys;
        [keys, unsent] = [[], undefined];
        return read(asked);
    }
    return (...wanted) => {
        keys.push(...wanted);
        return (unsent ??= readSoon());
    };
}
