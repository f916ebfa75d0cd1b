import { LRUCache } from 'lru-cache';
import type { TypedFastBitSet as Bitset } from 'typedfastbitset';
import type { Viewer } from '../../accounts/viewer.service';
import { CardCache } from '../cards';
import { type IndexedListing, SearchIndex } from '../index/searchIndex';
import { NO_SYNONYMS } from '../reading/synonyms';
import type { Change } from './changeLog';

const LONGEST_HISTORY = 20_000;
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
    synonyms = NO_SYNONYMS;
    /** By session. */
    readonly searchers = new LRUCache<string, Searcher>({ max: MOST_SEARCHERS });
    /** Rises when a member changes, so that one who was being read just then is not kept. */
    membersRevision = 0;
    /** It has the changes of the transactions before this one. */
    nextXid = 0;
    /** The latest listings to come or go. */
    readonly #history: { doc: number; xid: number; came: boolean }[] = [];

    get isWasteful(): boolean {
        const { ids, browsable } = this.index;
        return ids.size > 2 * browsable.size() + SPARE_NUMBERS;
    }

    /** `listings` are those of the changed ones that are browsable now. */
    replaceListings(changes: Change[], listings: IndexedListing[]): void {
        const { index } = this;
        const docsOf = ({ idPrefix }: Change) => index.ids.withPrefix(idPrefix);
        const before = new Set(changes.flatMap(docsOf).filter((doc) => index.withdraw(doc)));
        for (const listing of listings) index.put(listing);
        this.cards.forget(changes.flatMap(docsOf));

        for (const change of changes) {
            for (const doc of docsOf(change)) {
                const came = index.browsable.has(doc);
                if (came !== before.has(doc)) this.#history.push({ doc, xid: change.xid, came });
            }
        }
        if (this.#history.length > 2 * LONGEST_HISTORY) this.#history.splice(0, LONGEST_HISTORY);
    }

    /** The listings that were browsable before a transaction, as far as this process remembers. */
    browsableBefore(xid: number): Bitset {
        const docs = this.index.browsable.clone();
        for (const { doc, came } of this.#history.filter((change) => change.xid >= xid).reverse()) {
            if (came) docs.remove(doc);
            else docs.add(doc);
        }
        return docs;
    }

    forgetMembers(changes: Change[]): void {
        if (changes.length === 0) return;
        const changed = new Set(changes.map(({ idPrefix }) => idPrefix));
        this.membersRevision++;
        for (const [sessionId, { viewer }] of [...this.searchers]) {
            if (changed.has(viewer.id.slice(0, 8))) this.searchers.delete(sessionId);
        }
    }
}
