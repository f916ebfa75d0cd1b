import { RoaringBitmap32 as Bitmap } from 'roaring-wasm';

/** Most terms are in a few listings, for which an array is smaller than a bitmap. */
const LONGEST_ARRAY = 48;

/** One that outlives the search that made it. */
export const lastingBitmap = (docs: number[] = []) => new Bitmap(docs, null);

/** The listings that have each term, by their numbers. */
export class Postings {
    readonly #byTerm = new Map<string, number[] | Bitmap>();

    constructor(private readonly onNewTerm: (term: string) => void) {}

    add(term: string, doc: number): void {
        const docs = this.#byTerm.get(term);
        if (!docs) {
            // A piece of a longer string would keep all of that string in memory.
            const copy = Buffer.from(term).toString();
            this.#byTerm.set(copy, [doc]);
            this.onNewTerm(copy);
        } else if (!Array.isArray(docs)) docs.add(doc);
        else if (docs.push(doc) > LONGEST_ARRAY) this.#byTerm.set(term, lastingBitmap(docs));
    }

    /** For the few terms that come and go while the rest of a listing stays. */
    toggle(term: string, doc: number, isSet: boolean): void {
        if (!this.#byTerm.has(term)) this.#byTerm.set(term, lastingBitmap());
        const docs = this.#byTerm.get(term) as Bitmap;
        if (isSet) docs.add(doc);
        else docs.delete(doc);
    }

    /** Those of `docs` that have any of the terms. */
    withAny(terms: readonly string[], docs: Bitmap): Bitmap {
        let found: Bitmap | undefined;
        const few: number[] = [];
        for (const term of terms) {
            const posted = this.#byTerm.get(term);
            if (!posted) continue;
            if (Array.isArray(posted)) few.push(...posted.filter((doc) => docs.has(doc)));
            else found = found ? found.orInPlace(Bitmap.and(docs, posted)) : Bitmap.and(docs, posted);
        }
        found ??= new Bitmap();
        return few.length > 0 ? found.addMany(few) : found;
    }

    count(term: string, docs: Bitmap): number {
        const posted = this.#byTerm.get(term) ?? [];
        return Array.isArray(posted) ? posted.filter((doc) => docs.has(doc)).length : docs.andCardinality(posted);
    }

    isInAny(term: string, docs: Bitmap): boolean {
        const posted = this.#byTerm.get(term) ?? [];
        return Array.isArray(posted) ? posted.some((doc) => docs.has(doc)) : docs.intersects(posted);
    }
}
