import { randomInt } from 'node:crypto';
import { Posting } from './posting';
import { Tally } from './tally';
import { ZONES, type Zone, isTallied } from './terms';

/** Parts the terms of a listing, which come as one text. */
export const SEPARATOR = '\t';
const MOST_RECENT = 2 ** 16;
/** Unknown outside the process, so that nobody can write two terms with one hash. */
const SEEDS = [randomInt(2 ** 31), randomInt(2 ** 31)] as const;

function mix(hash: number, code: number, factor: number): number {
    const product = Math.imul(hash ^ code, factor);
    return product ^ (product >>> 15);
}

/** The listings that have each term. */
export class Postings {
    readonly tally = new Tally();
    readonly #byTerm = new Map<string, Posting>();
    /** The terms of words again, so that a search looks each key up once for all its zones. */
    readonly #byKey = new Map<string, Posting[]>();
    /** By a 64-bit hash of the term. Cutting out each term to look it up in the map would take much of a start's time. */
    #recent = new Array<Posting>(256);
    /** Both halves of each one's hash. */
    #hashes = new Int32Array(2 * 256);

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
        if (slots < MOST_RECENT && slots < 4 * this.#byTerm.size) {
            [this.#recent, this.#hashes] = [new Array(4 * slots), new Int32Array(2 * 4 * slots)];
        }
        const [recent, hashes, separator] = [this.#recent, this.#hashes, SEPARATOR.charCodeAt(0)];
        for (let start = 0, end = 0; start < terms.length; start = ++end) {
            let low = SEEDS[0] | 0;
            let high = SEEDS[1] | 0;
            for (; end < terms.length; end++) {
                const code = terms.charCodeAt(end);
                if (code === separator) break;
                low = mix(low, code, 0x2c1b3c6d);
                high = mix(high, code, 0x297a2d39);
            }
            const slot = low & (recent.length - 1);
            let posting = recent[slot];
            if (!posting || hashes[2 * slot] !== low || hashes[2 * slot + 1] !== high) {
                posting = recent[slot] = this.of(terms.slice(start, end));
                hashes[2 * slot] = low;
                hashes[2 * slot + 1] = high;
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
