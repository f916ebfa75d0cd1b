import { TypedFastBitSet as Bitset } from 'typedfastbitset';

const SCRATCH_WORDS = 2 ** 21;
const LARGEST_CHUNK = 2 ** 13;

// A search makes dozens of sets, so they borrow their words from one array, which spares the garbage collector.
const scratch = new Uint32Array(SCRATCH_WORDS);
let borrowed = 0;

function borrow(length: number): Uint32Array {
    if (borrowed + length > scratch.length) return new Uint32Array(length);
    borrowed += length;
    return scratch.subarray(borrowed - length, borrowed).fill(0);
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

const chunk = new Uint32Array(LARGEST_CHUNK + 32);

/** A number that each listing has, or NaN where it is unknown. */
export type Measure = (doc: number) => number;

/**
 * A set of listings, as a bit for each number. It covers a window of 32-bit words, which the sets made from it share:
 * the whole index for a search, or one word to test one listing.
 */
export class Docs {
    /** Every operation on it is free, whereas finding out that a wide set is empty takes a pass over it. */
    static readonly NONE = new Docs(0, new Uint32Array(0));

    readonly bits: Bitset;

    constructor(
        readonly firstWord: number,
        words: Uint32Array,
    ) {
        this.bits = Bitset.fromWords(words);
    }

    get size(): number {
        return this.bits.size();
    }

    get isEmpty(): boolean {
        return this.bits.isEmpty();
    }

    has(doc: number): boolean {
        return this.bits.has(doc - 32 * this.firstWord);
    }

    /** The part of a bitset of the whole index that lies in this window. */
    windowOf(whole: Bitset): Bitset {
        return Bitset.fromWords(whole.words.subarray(this.firstWord, this.firstWord + this.bits.words.length));
    }

    blank(): Docs {
        return new Docs(this.firstWord, borrow(this.bits.words.length));
    }

    copy(): Docs {
        const copy = this.blank();
        copy.bits.words.set(this.bits.words);
        return copy;
    }

    with(other: Docs): Docs {
        if (this === Docs.NONE || other === Docs.NONE) return this === Docs.NONE ? other : this;
        const both = this.copy();
        both.bits.union(other.bits);
        return both;
    }

    without(other: Docs): Docs {
        if (other === Docs.NONE || other === this) return other === this ? Docs.NONE : this;
        const rest = this.copy();
        rest.bits.difference(other.bits);
        return rest;
    }

    /** Those listings alone, as far as they are among these. The window is no wider than they need. */
    among(docs: number[]): Docs {
        const words = docs.map((doc) => doc >>> 5);
        const firstWord = words.length > 0 ? Math.min(...words) : 0;
        const found = new Docs(firstWord, borrow(Math.max(firstWord, ...words) - firstWord + 1));
        for (const doc of docs) if (this.has(doc)) found.bits.add(doc - 32 * firstWord);
        return found;
    }

    toArray(): number[] {
        return this.bits.array().map((bit) => 32 * this.firstWord + bit);
    }

    within(measure: Measure, min: number, max: number): Docs {
        const found = this.blank();
        const [from, to] = [this.bits.words, found.bits.words];
        for (let at = 0; at < from.length; at++) {
            const first = 32 * (this.firstWord + at);
            let kept = 0;
            for (let word = (from[at] as number) | 0; word !== 0; word &= word - 1) {
                const bit = 31 - Math.clz32(word & -word);
                const value = measure(first + bit);
                kept |= (+(value >= min) & +(value <= max)) << bit;
            }
            to[at] = kept;
        }
        return found;
    }

    /** The numbers from the highest down, in chunks that grow from about `length`. Each overwrites the one before. */
    *chunks(length = LARGEST_CHUNK): Generator<Uint32Array> {
        const next = { word: this.bits.words.length - 1 };
        for (; next.word >= 0; length *= 4) {
            const filled = this.#fillChunk(next, Math.min(length, LARGEST_CHUNK));
            if (filled > 0) yield chunk.subarray(0, filled);
        }
    }

    #fillChunk(next: { word: number }, length: number): number {
        const { words } = this.bits;
        let [at, filled] = [next.word, 0];
        for (; at >= 0 && filled < length; at--) {
            for (let word = (words[at] as number) | 0; word !== 0;) {
                const bit = 31 - Math.clz32(word);
                chunk[filled++] = 32 * (this.firstWord + at) + bit;
                word ^= 1 << bit;
            }
        }
        next.word = at;
        return filled;
    }
}
