const ID_BYTES = 16;
const BUCKET_BITS = 20;
const NONE = -1;

const bucketOf = (prefix: number) => prefix >>> (32 - BUCKET_BITS);

/** Numbers the ids of listings from 0. A million take 30 MB here, and four times that as the keys of a Map. */
export class IdTable {
    #bytes = Buffer.alloc(1024 * ID_BYTES);
    /** Numbers whose ids start alike are chained, from the latest back. */
    readonly #latest = new Int32Array(2 ** BUCKET_BITS).fill(NONE);
    readonly #previous: number[] = [];

    get size(): number {
        return this.#previous.length;
    }

    /** An id that is added again gets a new number. */
    add(id: string): number {
        const doc = this.size;
        if (doc * ID_BYTES === this.#bytes.length) this.#bytes = Buffer.concat([this.#bytes], 2 * this.#bytes.length);
        this.#bytes.write(id.replaceAll('-', ''), doc * ID_BYTES, 'hex');
        const bucket = bucketOf(this.#prefixOf(doc));
        this.#previous.push(this.#latest[bucket] as number);
        this.#latest[bucket] = doc;
        return doc;
    }

    idOf(doc: number): string {
        const hex = this.#bytes.toString('hex', doc * ID_BYTES, (doc + 1) * ID_BYTES);
        return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
    }

    /** The numbers of the ids that start with the same eight digits, latest first. */
    withPrefix(id: string): number[] {
        const prefix = parseInt(id.slice(0, 8), 16);
        const docs = [];
        for (let doc = this.#latest[bucketOf(prefix)] as number; doc !== NONE; doc = this.#previous[doc] as number) {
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

    #prefixOf(doc: number): number {
        return this.#bytes.readUInt32BE(doc * ID_BYTES);
    }
}
