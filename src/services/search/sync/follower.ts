import { setImmediate as endOfTurn } from 'node:timers/promises';
import type { Context } from '../../../context';
import { Synonyms } from '../reading/synonyms';
import { type Change, type Checkpoint, nextXidOf, readChanges } from './changeLog';
import { Replica } from './replica';
import { type StoredListing, allListings, readListings, storeEntries } from './storedEntries';

const CHANGES_BATCH = 200;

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

    async function loadSynonyms(replica: Replica): Promise<void> {
        replica.synonyms = new Synonyms(
            await db.selectFrom('synonyms').select(['words', 'alsoFinds']).orderBy('key').execute(),
        );
    }

    async function load(): Promise<Replica> {
        const replica = new Replica();
        await loadSynonyms(replica);
        for await (const listings of allListings(db)) {
            for (const listing of listings) replica.index.put(listing);
            await store(listings);
        }
        return replica;
    }

    async function apply(replica: Replica, changes: Change[], checkpoint: Checkpoint): Promise<Replica> {
        replica.forgetMembers(changes.filter(({ subject }) => subject === 'member'));
        if (changes.some(({ subject }) => subject === 'synonym')) await loadSynonyms(replica);
        const edits = changes.filter(({ subject }) => subject === 'listing');
        for (let at = 0; at < edits.length; at += CHANGES_BATCH) {
            // The embedded database never yields by itself.
            if (at > 0) await endOfTurn();
            const batch = edits.slice(at, at + CHANGES_BATCH);
            const listings = await readListings(
                db,
                batch.map(({ idPrefix }) => idPrefix),
            );
            replica.replaceListings(batch, listings);
            void store(listings);
        }
        replica.nextXid = nextXidOf(checkpoint);
        held = { replica, checkpoint };
        return replica;
    }

    async function catchUp(): Promise<Replica> {
        const [checkpoint, changes] = await readChanges(db, held?.checkpoint);
        if (held && changes && !(changes.length > 0 && held.replica.isWasteful)) {
            return apply(held.replica, changes, checkpoint);
        }
        // The old one goes first, so that memory need not hold both.
        held = undefined;
        const replica = await load();
        const [later, missed] = await readChanges(db, checkpoint);
        return missed ? apply(replica, missed, later) : catchUp();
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
