import { LRUCache } from 'lru-cache';
import type { Viewer } from '../services/accounts/viewer.service';
import { followChanges } from '../services/search/freshness/changes.service';
import { type Grounded, type Grounds, holdsFor, touches } from '../services/search/freshness/grounds';
import { perDatabase } from '../services/sharedReads';
import type { PackedReply } from './reply';

const MOST_BYTES = 16 * 1024 * 1024;
const BYTES_PER_ENTRY = 1000;
/** As objects, grounds take about this many bytes for each character of their JSON. */
const BYTES_PER_CHARACTER = 2;

interface Kept {
    /** No change up to this position touches its grounds. */
    position: number;
    grounds: Grounds;
    /** The bytes, as text: a small Buffer would hold on to the larger block that it was cut from. */
    text: string;
    gzipped: boolean;
}

export type MakeReply = (viewer: Viewer | null) => Promise<Grounded<PackedReply>>;

/** Keeps guests' replies, and reuses one only after asking the database for every change that could alter it. */
export const searchCache = perDatabase((db) => {
    const changes = followChanges(db);
    const replies = new LRUCache<string, Kept>({
        maxSize: MOST_BYTES,
        sizeCalculation: ({ text, grounds }, key) =>
            BYTES_PER_ENTRY + key.length + text.length + BYTES_PER_CHARACTER * JSON.stringify(grounds).length,
    });

    async function isStillTrue(kept: Kept): Promise<boolean> {
        await changes.catchUp();
        const since = changes.since(kept.position);
        if (!since || touches(since, kept.grounds)) return false;
        kept.position = changes.position();
        return true;
    }

    async function keep(key: string, make: MakeReply): Promise<Kept> {
        const position = changes.position();
        const { reply, grounds } = await make(null);
        const kept = { position, grounds, text: reply.bytes.toString('latin1'), gzipped: reply.gzipped };
        replies.set(key, kept);
        return kept;
    }

    return async (key: string, viewer: Viewer | null, make: MakeReply): Promise<PackedReply> => {
        const known = replies.get(key);
        const kept = known && (await isStillTrue(known)) ? known : await keep(key, make);
        if (viewer && !holdsFor(viewer, kept.grounds)) return (await make(viewer)).reply;
        return { bytes: Buffer.from(kept.text, 'latin1'), gzipped: kept.gzipped };
    };
});
