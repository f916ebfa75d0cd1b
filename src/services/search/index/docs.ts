import { TypedFastBitSet as Bitset } from 'typedfastbitset';

const SCRATCH_WORDS = 2 ** 21;
const LARGEST_CHUNK = 2 ** 13;

// A search makes dozens of sets, so they borrow their words from one array, which spares the garbage collector.
const scratch = new Uint32Array(SCRATCH_WORDS);
let borrowed = 0;

/** The words are not cleared. */
function borrow(length: number): Uint32Array {
    if (borrowed + length > scratch.length) return new Uint32Array(length);
    borrowed += length;
    return scratch.subarray(borrowed - length, borrowed);
}

/** The sets that `work` makes last only until it returns, so it must not await. */
export function withScratch<Result>(work: () => Result): Result {
    const before = borrowed;
    try {
        return work();
    } finally {
        borrowed = before;
    }
}

let counting = new Uint32Array(0);

/** 0, 1, 2 and so on. */
function everyOffset(length: number): Uint32Array {
    if (length > counting.length) counting = new Uint32Array(2 * length).map((_, at) => at);
    return counting.subarray(0, length);
}

const NO_WORDS = new Uint32Array(0);
const wordAt = (words: Uint32Array, at: number) => (at < words.length ? (words[at] as number) | 0 : 0);

const chunk = new Uint32Array(LARGEST_CHUNK + 32);

/** A number that each listing has, or NaN where it is unknown. */
export type Measure = (doc: number) => number;

/**
 * A set of listings, as a bit for each number. It covers a window of 32-bit words, which the sets made from it share:
 * the whole index for a search, or one word to test one listing.
 */
export class Docs {
    static readonly NONE = new Docs(0, NO_WORDS);

    readonly bits: Bitset;

    /**
     * `occupied` has the offsets of the words that may hold a listing, in rising order. Most searches match few
     * listings, so operations visit only these words.
     */
    constructor(
        readonly firstWord: number,
        words: Uint32Array,
        private readonly occupied = everyOffset(words.length),
    ) {
        this.bits = Bitset.fromWords(words);
    }

    get size(): number {
        return this.bits.size();
    }

    get isEmpty(): boolean {
        const { occupied, bits } = this;
        for (let nth = 0; nth < occupied.length; nth++) if (bits.words[occupied[nth] as number] !== 0) return false;
        return true;
    }

    has(doc: number): boolean {
        return this.bits.has(doc - 32 * this.firstWord);
    }

    /** The part of a bitset of the whole index that lies in this window. */
    windowOf(whole: Bitset): Bitset {
        return Bitset.fromWords(whole.words.subarray(this.firstWord, this.firstWord + this.bits.words.length));
    }

    /** Cleared words for this window. */
    blank(): Uint32Array {
        return borrow(this.bits.words.length).fill(0);
    }

    copy(): Docs {
        const words = borrow(this.bits.words.length);
        words.set(this.bits.words);
        return new Docs(this.firstWord, words);
    }

    /** Those of these that are in `marked`, which it takes over, or in any of some bitsets of the whole index. */
    inAny(marked: Uint32Array, wholes: Bitset[] = []): Docs {
        const { occupied, firstWord } = this;
        for (const { words } of wholes.slice(1)) {
            for (let nth = 0; nth < occupied.length; nth++) {
                const at = occupied[nth] as number;
                marked[at] = (marked[at] as number) | wordAt(words, firstWord + at);
            }
        }
        const own = this.bits.words;
        const first = wholes[0]?.words ?? NO_WORDS;
        const kept = borrow(occupied.length);
        let count = 0;
        for (let nth = 0; nth < occupied.length; nth++) {
            const at = occupied[nth] as number;
            const word = ((marked[at] as number) | wordAt(first, firstWord + at)) & (own[at] as number);
            marked[at] = word;
            kept[count] = at;
            // One for any word but zero, without a branch.
            count += (word | (0 - word)) >>> 31;
        }
        return count > 0 ? new Docs(firstWord, marked, kept.subarray(0, count)) : Docs.NONE;
    }

    /** The union of some of its subsets. */
    unite(subsets: Docs[]): Docs {
        const parts = subsets.filter((part) => part !== Docs.NONE);
        if (parts.length < 2) return parts[0] ?? Docs.NONE;
        const marked = this.blank();
        for (const { occupied, bits } of parts) {
            for (let nth = 0; nth < occupied.length; nth++) {
                const at = occupied[nth] as number;
                marked[at] = (marked[at] as number) | (bits.words[at] as number);
            }
        }
        return this.inAny(marked);
    }

    without(other: Docs): Docs {
        if (other === Docs.NONE) return this;
        if (other === this || this === Docs.NONE) return Docs.NONE;
        const { words } = this.copy().bits;
        const { occupied, bits } = other;
        for (let nth = 0; nth < occupied.length; nth++) {
            const at = occupied[nth] as number;
            words[at] = (words[at] as number) & ~(bits.words[at] as number);
        }
        return new Docs(this.firstWord, words, this.occupied);
    }

    /** Those listings alone, as far as they are among these. The window is no wider than they need. */
    among(docs: number[]): Docs {
        const words = docs.map((doc) => doc >>> 5);
        const firstWord = words.length > 0 ? Math.min(...words) : 0;
        const found = new Docs(firstWord, borrow(Math.max(firstWord, ...words) - firstWord + 1).fill(0));
        for (const doc of docs) if (this.has(doc)) found.bits.add(doc - 32 * firstWord);
        return found;
    }

    toArray(): number[] {
        return this.bits.array().map((bit) => 32 * this.firstWord + bit);
    }

    within(measure: Measure, min: number, max: number): Docs {
        const { occupied } = this;
        const [from, to] = [this.bits.words, this.blank()];
        for (let nth = 0; nth < occupied.length; nth++) {
            const at = occupied[nth] as number;
            const first = 32 * (this.firstWord + at);
            let kept = 0;
            for (let word = (from[at] as number) | 0; word !== 0; word &= word - 1) {
                const bit = 31 - Math.clz32(word & -word);
                const value = measure(first + bit);
                kept |= (+(value >= min) & +(value <= max)) << bit;
            }
            to[at] = kept;
        }
        return this.inAny(to);
    }

    /** The numbers from the highest down, in chunks that grow from about `length`. Each overwrites the one before. */
    *chunks(length = LARGEST_CHUNK): Generator<Uint32Array> {
        const next = { nth: this.occupied.length - 1 };
        for (; next.nth >= 0; length *= 4) {
            const filled = this.#fillChunk(next, Math.min(length, LARGEST_CHUNK));
            if (filled > 0) yield chunk.subarray(0, filled);
        }
    }

    #fillChunk(next: { nth: number }, length: number): number {
        const { words } = this.bits;
        let [nth, filled] = [next.nth, 0];
        for (; nth >= 0 && filled < length; nth--) {
            const at = this.occupied[nth] as number;
            for (let word = (words[at] as number) | 0; word !== 0;) {
                const bit = 31 - Math.clz32(word);
                chunk[filled++] = 32 * (this.firstWord + at) + bit;
                word ^= 1 << bit;
            }
        }
        next.nth = nth;
        return filled;
    }
}
