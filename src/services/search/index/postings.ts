import type { TypedFastBitSet as Bitset } from 'typedfastbitset';
import type { Docs } from './docs';
import { Posting } from './posting';
import { Tally } from './tally';
import { isTallied } from './terms';

/** Parts the terms of a listing, which come as one text. */
export const SEPARATOR = '\t';
const MOST_RECENT = 2 ** 16;

/** The listings that have each term. */
export class Postings {
    readonly tally = new Tally();
    readonly #byTerm = new Map<string, Posting>();
    /** By a hash of the term. Cutting out each term to look it up in the map would take most of a start's time. */
    #recent = new Array<Posting | undefined>(256);

    constructor(private readonly onNewTerm: (term: string) => void) {}

    get(term: string): Posting | undefined {
        return this.#byTerm.get(term);
    }

    /** Adds the term if it is new. */
    of(term: string): Posting {
        let posting = this.#byTerm.get(term);
        if (!posting) {
            // A piece of a longer string would keep all of that string in memory.
            posting = new Posting(Buffer.from(term).toString(), isTallied(term));
            this.#byTerm.set(posting.term, posting);
            this.onNewTerm(posting.term);
        }
        return posting;
    }

    append(terms: string, doc: number): void {
        const slots = this.#recent.length;
        if (slots < MOST_RECENT && slots < 4 * this.#byTerm.size) this.#recent = new Array(4 * slots);
        const separator = SEPARATOR.charCodeAt(0);
        for (let start = 0, end = 0; start < terms.length; start = ++end) {
            let hash = 0;
            for (; end < terms.length && terms.charCodeAt(end) !== separator; end++) {
                hash = (Math.imul(hash, 31) + terms.charCodeAt(end)) | 0;
            }
            const slot = hash & (this.#recent.length - 1);
            let posting = this.#recent[slot];
            if (!posting || !standsAt(posting.term, terms, start, end)) {
                posting = this.#recent[slot] = this.of(terms.slice(start, end));
            }
            posting.append(doc);
            if (posting.isTallied) this.tally.add(posting.term, doc);
        }
    }

    /** Those of `docs` that have any of the terms. */
    withAny(terms: readonly string[], docs: Docs): Docs {
        const bitsets: Bitset[] = [];
        const lists: Posting[] = [];
        for (const term of terms) {
            const posting = this.#byTerm.get(term);
            if (posting?.bits) bitsets.push(posting.bits);
            else if (posting) lists.push(posting);
        }
        return docs.inAny(bitsets, lists);
    }
}

function standsAt(term: string, text: string, start: number, end: number): boolean {
    if (term.length !== end - start) return false;
    for (let at = 0; at < term.length; at++) if (term.charCodeAt(at) !== text.charCodeAt(start + at)) return false;
    return true;
}
