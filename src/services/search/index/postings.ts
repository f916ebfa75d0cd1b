import { Posting } from './posting';
import { Tally } from './tally';
import { ZONES, type Zone, isTallied } from './terms';

/** Parts the terms of a listing, which come as one text. */
export const SEPARATOR = '\t';
const MOST_RECENT = 2 ** 16;

/** The listings that have each term. */
export class Postings {
    readonly tally = new Tally();
    readonly #byTerm = new Map<string, Posting>();
    /** The terms of words again, so that a search looks each key up once for all its zones. */
    readonly #byKey = new Map<string, Posting[]>();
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
            const key = /^\d/.test(term) && posting.term.slice(1);
            if (key) this.#byKey.set(key, (this.#byKey.get(key) ?? []).concat(posting));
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

    /** The postings of some keys of words, in some zones. */
    ofWords(keys: string[], zones: readonly Zone[]): Posting[] {
        const postings: Posting[] = [];
        for (const key of keys) {
            for (const posting of this.#byKey.get(key) ?? []) {
                if (zones.includes(ZONES[Number(posting.term[0])] as Zone)) postings.push(posting);
            }
        }
        return postings;
    }
}

function standsAt(term: string, text: string, start: number, end: number): boolean {
    if (term.length !== end - start) return false;
    for (let at = 0; at < term.length; at++) if (term.charCodeAt(at) !== text.charCodeAt(start + at)) return false;
    return true;
}
