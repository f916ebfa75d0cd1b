import type { Request, Response } from 'express';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { editionReader } from '../services/search/edition.service';
import { viewerOf } from './guard.middleware';
import { languageOf } from './language';
import { type PackedReply, takesGzip } from './reply';

const BYTES_PER_ROUTE = 4 * 1024 * 1024;
const BYTES_PER_ENTRY = 200;

interface Kept {
    /** One that the database gave before the reply was made. If it is still current, nothing has changed since. */
    version: string | null;
    /** The bytes, as text: a small Buffer would hold on to the larger block that it was cut from. */
    text: string;
    gzipped: boolean;
}

/** Reuses a route's replies, each time after the database has confirmed that nothing changed. */
export function searchCache(context: Context) {
    const readEdition = editionReader(context);
    const replies = new LRUCache<string, Kept>({
        maxSize: BYTES_PER_ROUTE,
        sizeCalculation: ({ text }, key) => text.length + key.length + BYTES_PER_ENTRY,
    });
    let lastSeen: string | null = null;

    /** A `borrower` is a member who would be given a guest's reply. */
    async function confirmed(key: string, borrower: string | null): Promise<Kept | undefined> {
        const kept = replies.get(key);
        if (kept?.version !== lastSeen) return undefined;
        const { version, hasBlocks } = await readEdition(borrower);
        lastSeen = version;
        return version === kept.version && !hasBlocks ? kept : undefined;
    }

    return async (request: Request, response: Response, make: () => Promise<PackedReply>): Promise<PackedReply> => {
        const viewer = viewerOf(response)?.id;
        const guestKey = `${languageOf(request)} ${takesGzip(request)} ${request.url}`;
        const key = viewer ? `${viewer} ${guestKey}` : guestKey;
        const kept = (await confirmed(key, null)) ?? (viewer && (await confirmed(guestKey, viewer)));
        if (kept) return { bytes: Buffer.from(kept.text, 'latin1'), gzipped: kept.gzipped };

        const version = lastSeen;
        const reply = await make();
        replies.set(key, { version, text: reply.bytes.toString('latin1'), gzipped: reply.gzipped });
        return reply;
    };
}
