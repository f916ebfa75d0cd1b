import { TypedFastBitSet as Bitset } from 'typedfastbitset';
import type { Docs } from './docs';

/** Up to here a plain array is smaller than a typed one. */
const LONGEST_PLAIN = 16;
/** A term in more than one listing in this many is kept as a bitset. */
const DENSE = 64;
const SHORTEST_DENSE = 256;

/** The listings that have one term: a rising list of their numbers while they are few, and then a bitset. */
export class Posting {
    #list: number[] | Uint32Array = [];
    #length = 0;
    #bits: Bitset | undefined;

    constructor(readonly term: string) {}

    /** Its number must be the highest yet. */
    append(doc: number): void {
        if (!this.#bits && this.#length === this.#list.length) this.#grow(doc);
        if (this.#bits) this.#bits.add(doc);
        else this.#list[this.#length++] = doc;
    }

    toggle(doc: number, isSet: boolean): void {
        const bits = this.#bits ?? this.#makeDense();
        if (isSet) bits.add(doc);
        else bits.remove(doc);
    }

    /** Nothing while it is a list. */
    get bits(): Bitset | undefined {
        return this.#bits;
    }

    /** Marks those of `docs` that are on its list, and says whether there were any. */
    markListed(to: Uint32Array, docs: Docs): boolean {
        const list = this.#list;
        const from = docs.bits.words;
        let isAny = false;
        for (let at = this.#indexFrom(32 * docs.firstWord); at < this.#length; at++) {
            const doc = list[at] as number;
            const word = (doc >>> 5) - docs.firstWord;
            if (word >= to.length) break;
            const bit = (from[word] as number) & (1 << doc);
            if (bit === 0) continue;
            to[word] = (to[word] as number) | bit;
            isAny = true;
        }
        return isAny;
    }

    countIn(docs: Docs): number {
        if (this.#bits) return docs.bits.intersection_size(docs.windowOf(this.#bits));
        const list = this.#list;
        const { words } = docs.bits;
        let count = 0;
        for (let at = this.#indexFrom(32 * docs.firstWord); at < this.#length; at++) {
            const doc = list[at] as number;
            const word = (doc >>> 5) - docs.firstWord;
            if (word >= words.length) break;
            count += ((words[word] as number) >>> doc) & 1;
        }
        return count;
    }

    isInAny(docs: Docs): boolean {
        if (this.#bits) return docs.bits.intersects(docs.windowOf(this.#bits));
        for (let at = 0; at < this.#length; at++) if (docs.has(this.#list[at] as number)) return true;
        return false;
    }

    #indexFrom(doc: number): number {
        let low = 0;
        let high = doc === 0 ? 0 : this.#length;
        while (low < high) {
            const middle = (low + high) >> 1;
            if ((this.#list[middle] as number) < doc) low = middle + 1;
            else high = middle;
        }
        return low;
    }

    #grow(doc: number): void {
        const length = this.#length;
        if (length >= SHORTEST_DENSE && length * DENSE > doc) return void this.#makeDense();
        const capacity = Math.ceil(1.5 * length) + 1;
        const list = capacity <= LONGEST_PLAIN ? new Array<number>(capacity) : new Uint32Array(capacity);
        if (list instanceof Uint32Array) list.set(this.#list);
        else for (let at = 0; at < length; at++) list[at] = this.#list[at] as number;
        this.#list = list;
    }

    #makeDense(): Bitset {
        this.#bits = new Bitset(this.#list.slice(0, this.#length));
        this.#list = [];
        return this.#bits;
    }
}
