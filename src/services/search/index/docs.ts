import { TypedFastBitSet as Bitset } from 'typedfastbitset';
import { withRoom } from './column';

/** Far more than a search of a million listings needs. Only the part that gets used takes memory. */
const SCRATCH_WORDS = 2 ** 23;
const LARGEST_CHUNK = 2 ** 13;

// A search makes dozens of sets, and all borrow their words from here. That spares the garbage collector, and V8 runs
// loops nearly three times as fast over arrays that have never been replaced.
const scratch = {
    /** 32-bit words of bitsets, and the offset of each in its own. */
    bits: new Uint32Array(SCRATCH_WORDS),
    offsets: new Uint32Array(SCRATCH_WORDS),
    /** A bitset in which an operation gathers listings. It is clear between operations. */
    marks: new Uint32Array(SCRATCH_WORDS),
};
let borrowed = 0;

function makeRoom(length: number): void {
    if (borrowed + length <= scratch.bits.length) return;
    for (const name of ['bits', 'offsets', 'marks'] as const)
        scratch[name] = withRoom(scratch[name], borrowed + length);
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

/** 0, 1, 2 and so on. */
let everyOffset = new Uint32Array(0);

const NO_WORDS = new Uint32Array(0);
const wordAt = (words: Uint32Array, at: number) => (at < words.length ? (words[at] as number) | 0 : 0);

const chunk = new Uint32Array(LARGEST_CHUNK + 32);

/** The first place from `low` to `high` where a rising list is not below a value. */
function placeOf(list: ArrayLike<number>, value: number, low: number, high: number): number {
    while (low < high) {
        const middle = (low + high) >> 1;
        if ((list[middle] as number) < value) low = middle + 1;
        else high = middle;
    }
    return low;
}

/** A number that each listing has, or NaN where it is unknown. */
export type Measure = (doc: number) => number;

/** Listings as a bitset, or else as the first `length` of a list of rising numbers. */
export interface StoredDocs {
    bits?: Bitset;
    list: ArrayLike<number>;
    length: number;
}

/**
 * A set of listings, as a bit for each number. Most searches match few listings, so a set that an operation makes keeps
 * only the words that hold any, and the next operation visits only those.
 */
export class Docs {
    static readonly NONE = new Docs(0, 0);

    private constructor(
        private readonly start: number,
        private readonly end: number,
    ) {}

    /** The listings of a bitset, all of whose numbers are below `limit`. */
    static of({ words }: Bitset, limit: number): Docs {
        const length = Math.ceil(limit / 32);
        if (length > everyOffset.length) everyOffset = new Uint32Array(2 * length).map((_, at) => at);
        makeRoom(length);
        scratch.bits.set(words.subarray(0, length), borrowed);
        scratch.offsets.set(everyOffset.subarray(0, length), borrowed);
        return new Docs(borrowed, (borrowed += length));
    }

    /** Keeps only the result of the sets that `work` makes. */
    static resultOf(work: () => Docs): Docs {
        const docs = withScratch(work);
        const { start, end } = docs;
        if (end <= borrowed) return docs;
        scratch.bits.copyWithin(borrowed, start, end);
        scratch.offsets.copyWithin(borrowed, start, end);
        return new Docs(borrowed, (borrowed += end - start));
    }

    get size(): number {
        return Bitset.fromWords(scratch.bits.subarray(this.start, this.end)).size();
    }

    get isEmpty(): boolean {
        for (let nth = this.start; nth < this.end; nth++) if (scratch.bits[nth] !== 0) return false;
        return true;
    }

    has(doc: number): boolean {
        const { offsets, bits } = scratch;
        const nth = placeOf(offsets, doc >>> 5, this.start, this.end);
        return nth < this.end && offsets[nth] === doc >>> 5 && ((bits[nth] as number) & (1 << doc)) !== 0;
    }

    inAny(sets: StoredDocs[]): Docs {
        if (this.start === this.end || sets.length === 0) return Docs.NONE;
        const { offsets, marks } = scratch;
        const first = offsets[this.start] as number;
        const past = (offsets[this.end - 1] as number) + 1;
        let bitset: Uint32Array | undefined;
        for (const set of sets) {
            if (!set.bits) markListed(set, 32 * first, 32 * past);
            else if (bitset) this.#markIn(set.bits.words);
            else bitset = set.bits.words;
        }
        const found = this.#takeMarked(bitset);
        // A list also marks words that this set lacks.
        if (sets.some(({ bits }) => !bits)) marks.fill(0, first, past);
        return found;
    }

    among(docs: number[]): Docs {
        return this.inAny([{ list: docs.toSorted((one, other) => one - other), length: docs.length }]);
    }

    /** The union of some of its subsets. */
    unite(subsets: Docs[]): Docs {
        const parts = subsets.filter((part) => part !== Docs.NONE);
        if (parts.length < 2) return parts[0] ?? Docs.NONE;
        for (const part of parts) part.#mark();
        return this.#takeMarked();
    }

    without(subset: Docs): Docs {
        if (subset === Docs.NONE) return this;
        if (subset === this) return Docs.NONE;
        subset.#mark();
        return this.#takeMarked(NO_WORDS, ~0);
    }

    within(measure: Measure, min: number, max: number): Docs {
        const { offsets, bits, marks } = scratch;
        for (let nth = this.start; nth < this.end; nth++) {
            const at = offsets[nth] as number;
            let kept = 0;
            for (let word = (bits[nth] as number) | 0; word !== 0; word &= word - 1) {
                const bit = 31 - Math.clz32(word & -word);
                const value = measure(32 * at + bit);
                kept |= (+(value >= min) & +(value <= max)) << bit;
            }
            marks[at] = kept;
        }
        return this.#takeMarked();
    }

    toArray(): number[] {
        return Array.from(this.chunks(), (docs) => [...docs])
            .flat()
            .reverse();
    }

    /** The numbers from the highest down, in chunks that grow from about `length`. Each overwrites the one before. */
    *chunks(length = LARGEST_CHUNK): Generator<Uint32Array> {
        const next = { nth: this.end - 1 };
        for (; next.nth >= this.start; length *= 4) {
            const filled = this.#fillChunk(next, Math.min(length, LARGEST_CHUNK));
            if (filled > 0) yield chunk.subarray(0, filled);
        }
    }

    #fillChunk(next: { nth: number }, length: number): number {
        const { offsets, bits } = scratch;
        let { nth } = next;
        let filled = 0;
        for (; nth >= this.start && filled < length; nth--) {
            const first = 32 * (offsets[nth] as number);
            for (let word = (bits[nth] as number) | 0; word !== 0;) {
                const bit = 31 - Math.clz32(word);
                chunk[filled++] = first + bit;
                word ^= 1 << bit;
            }
        }
        next.nth = nth;
        return filled;
    }

    #mark(): void {
        const { offsets, bits, marks } = scratch;
        for (let nth = this.start; nth < this.end; nth++) {
            const at = offsets[nth] as number;
            marks[at] = (marks[at] as number) | (bits[nth] as number);
        }
    }

    #markIn(bitset: Uint32Array): void {
        const { offsets, marks } = scratch;
        for (let nth = this.start; nth < this.end; nth++) {
            const at = offsets[nth] as number;
            marks[at] = (marks[at] as number) | wordAt(bitset, at);
        }
    }

    /** Those of these that are marked or in a bitset or, with `flip` all ones, the others. It clears their marks. */
    #takeMarked(bitset: Uint32Array = NO_WORDS, flip = 0): Docs {
        const { start, end } = this;
        makeRoom(end - start);
        const { offsets, bits, marks } = scratch;
        const first = borrowed;
        let next = first;
        for (let nth = start; nth < end; nth++) {
            const at = offsets[nth] as number;
            const word = (((marks[at] as number) | wordAt(bitset, at)) ^ flip) & (bits[nth] as number);
            marks[at] = 0;
            offsets[next] = at;
            bits[next] = word;
            // One for any word but zero, without a branch.
            next += 1 - (Math.clz32(word) >> 5);
        }
        borrowed = next;
        return next > first ? new Docs(first, next) : Docs.NONE;
    }
}

function markListed({ list, length }: StoredDocs, low: number, high: number): void {
    const { marks } = scratch;
    for (let at = placeOf(list, low, 0, length); at < length; at++) {
        const doc = list[at] as number;
        if (doc >= high) break;
        marks[doc >>> 5] = (marks[doc >>> 5] as number) | (1 << doc);
    }
}
