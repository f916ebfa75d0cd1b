import { setImmediate as endOfTurn } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../../context';
import type { Viewer } from '../../accounts/viewer.service';
import { CardCache } from '../cards';
import { SearchIndex } from '../index/searchIndex';
import { type Changes, type Checkpoint, readChanges } from './changeLog';
import { type StoredListing, allListings, readListings, storeEntries } from './storedEntries';

const CHANGES_BATCH = 200;
const MOST_SEARCHERS = 5000;
/** Loading again frees the numbers of listings that were edited or withdrawn, once they outnumber the rest by this. */
const SPARE_NUMBERS = 50_000;

/** A signed-in member, with the sellers on the other side of a block. */
export interface Searcher {
    viewer: Viewer;
    blockedSellers: string[];
}

/** What one process holds of the market. */
export class Replica {
    readonly index = new SearchIndex();
    readonly cards = new CardCache(this.index);
    /** By session. */
    readonly searchers = new LRUCache<string, Searcher>({ max: MOST_SEARCHERS });
    /** Rises when a member changes, so that one who was being read just then is not kept. */
    membersRevision = 0;

    get isWasteful(): boolean {
        return this.index.ids.size > 2 * this.index.browsable.size + SPARE_NUMBERS;
    }

    replaceListings(idPrefixes: string[], listings: StoredListing[]): void {
        this.cards.forget(idPrefixes.flatMap((prefix) => this.index.hide(prefix)));
        for (const listing of listings) this.index.put(listing);
    }

    forgetMembers(idPrefixes: string[]): void {
        const changed = new Set(idPrefixes);
        this.membersRevision++;
        for (const [sessionId, { viewer }] of [...this.searchers]) {
            if (changed.has(viewer.id.slice(0, 8))) this.searchers.delete(sessionId);
        }
    }
}

/** Keeps a replica in step with the database. */
export function followMarket({ db, log }: Context) {
    let held: { replica: Replica; checkpoint: Checkpoint } | undefined;
    let running: Promise<unknown> = Promise.resolve();
    let waiting: Promise<Replica> | undefined;
    let storing = Promise.resolve();

    /** Searches do not wait for this, and lose nothing if it fails. */
    function store(listings: StoredListing[]): Promise<void> {
        const write = () => storeEntries(db, listings).catch((err: unknown) => log.warn({ err }, 'entries not stored'));
        return (storing = storing.then(write));
    }

    async function load(): Promise<Replica> {
        const replica = new Replica();
        for await (const listings of allListings(db)) {
            for (const listing of listings) replica.index.put(listing);
            await store(listings);
        }
        return replica;
    }

    async function apply(replica: Replica, { listing: prefixes = [], member }: Changes): Promise<void> {
        if (member) replica.forgetMembers(member);
        for (let at = 0; at < prefixes.length; at += CHANGES_BATCH) {
            // The embedded database never yields by itself.
            if (at > 0) await endOfTurn();
            const batch = prefixes.slice(at, at + CHANGES_BATCH);
            const listings = await readListings(db, batch);
            replica.replaceListings(batch, listings);
            void store(listings);
        }
    }

    async function catchUp(): Promise<Replica> {
        const [checkpoint, changes] = await readChanges(db, held?.checkpoint);
        if (held && changes && !held.replica.isWasteful) {
            await apply(held.replica, changes);
            held.checkpoint = checkpoint;
            return held.replica;
        }
        // The old one goes first, so that memory need not hold both.
        held = undefined;
        const replica = await load();
        const [later, missed] = await readChanges(db, checkpoint);
        if (!missed) return catchUp();
        await apply(replica, missed);
        held = { replica, checkpoint: later };
        return replica;
    }

    async function catchUpNext(): Promise<Replica> {
        await running;
        await endOfTurn();
        waiting = undefined;
        const caughtUp = catchUp();
        running = caughtUp.catch(() => undefined);
        return caughtUp;
    }

    return {
        /** The replica, once it has every commit made before this call. Callers share a check that has not begun. */
        current: () => (waiting ??= catchUpNext()),
        async finish(): Promise<void> {
            await waiting?.catch(() => undefined);
            await running;
            await storing;
        },
    };
}
