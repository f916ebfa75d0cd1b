const ID_BYTES = 16;
const FIRST_CAPACITY = 64;
const NONE = -1;

/** Numbers the ids of listings from 0. A million take 30 MB here, and four times that as the keys of a Map. */
export class IdTable {
    #bytes = Buffer.alloc(FIRST_CAPACITY * ID_BYTES);
    /** Numbers whose ids start alike share a bucket, and are chained, from the latest back. */
    #latest = new Int32Array(FIRST_CAPACITY).fill(NONE);
    #previous = new Int32Array(FIRST_CAPACITY);
    size = 0;

    /** An id that is added again gets a new number. */
    add(id: string): number {
        const doc = this.size;
        if (doc === this.#previous.length) this.#grow(2 * doc);
        this.#bytes.write(id.replaceAll('-', ''), doc * ID_BYTES, 'hex');
        this.#chain(doc);
        return this.size++;
    }

    idOf(doc: number): string {
        const hex = this.#bytes.toString('hex', doc * ID_BYTES, (doc + 1) * ID_BYTES);
        return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
    }

    /** The numbers of the ids that start with the same eight digits, latest first. */
    withPrefix(id: string): number[] {
        const prefix = parseInt(id.slice(0, 8), 16);
        const docs = [];
        const latest = this.#latest[prefix % this.#latest.length] as number;
        for (let doc = latest; doc !== NONE; doc = this.#previous[doc] as number) {
            if (this.#prefixOf(doc) === prefix) docs.push(doc);
        }
        return docs;
    }

    find(id: string): number | undefined {
        return this.withPrefix(id).find((doc) => this.idOf(doc) === id);
    }

    /** Orders two numbers as their ids sort. */
    compare(one: number, other: number): number {
        return this.#prefixOf(one) - this.#prefixOf(other) || this.idOf(one).localeCompare(this.idOf(other));
    }

    #chain(doc: number): void {
        const bucket = this.#prefixOf(doc) % this.#latest.length;
        this.#previous[doc] = this.#latest[bucket] as number;
        this.#latest[bucket] = doc;
    }

    #grow(capacity: number): void {
        this.#bytes = Buffer.concat([this.#bytes], capacity * ID_BYTES);
        this.#latest = new Int32Array(capacity).fill(NONE);
        this.#previous = new Int32Array(capacity);
        for (let doc = 0; doc < this.size; doc++) this.#chain(doc);
    }

    #prefixOf(doc: number): number {
        return this.#bytes.readUInt32BE(doc * ID_BYTES);
    }
}
