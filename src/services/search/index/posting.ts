import { TypedFastBitSet as Bitset } from 'typedfastbitset';
import type { StoredDocs, Docs } from './docs';

/** Up to here a plain array is smaller than a typed one. */
const LONGEST_PLAIN = 16;
/** A term in more than one listing in this many is kept as a bitset. */
const DENSE = 64;
const SHORTEST_DENSE = 256;

/** The listings that have one term: a rising list of their numbers while they are few, and then a bitset. */
export class Posting implements StoredDocs {
    list: number[] | Uint32Array = [];
    length = 0;
    bits: Bitset | undefined;

    constructor(
        readonly term: string,
        readonly isTallied: boolean,
    ) {}

    /** Its number must be the highest yet. */
    append(doc: number): void {
        if (!this.bits && this.length === this.list.length) this.#grow(doc);
        if (this.bits) this.bits.add(doc);
        else this.list[this.length++] = doc;
    }

    toggle(doc: number, isSet: boolean): void {
        const bits = this.bits ?? this.#makeDense();
        if (isSet) bits.add(doc);
        else bits.remove(doc);
    }

    isInAny(docs: Docs): boolean {
        for (const doc of this.bits ?? []) if (docs.has(doc)) return true;
        for (let at = 0; at < this.length; at++) if (docs.has(this.list[at] as number)) return true;
        return false;
    }

    #grow(doc: number): void {
        const { length } = this;
        if (length >= SHORTEST_DENSE && length * DENSE > doc) return void this.#makeDense();
        const capacity = Math.ceil(1.5 * length) + 1;
        const list = capacity <= LONGEST_PLAIN ? new Array<number>(capacity) : new Uint32Array(capacity);
        if (list instanceof Uint32Array) list.set(this.list);
        else for (let at = 0; at < length; at++) list[at] = this.list[at] as number;
        this.list = list;
    }

    #makeDense(): Bitset {
        this.bits = new Bitset(this.list.slice(0, this.length));
        [this.list, this.length] = [[], 0];
        return this.bits;
    }
}
