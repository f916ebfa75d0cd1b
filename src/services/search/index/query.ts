import { RoaringBitmap32 as Bitmap } from 'roaring-wasm';
import type { Measure, SearchIndex } from './searchIndex';
import { facetTerm } from './terms';

interface Range {
    min?: number;
    max?: number;
}

/** What a listing must satisfy. Text stands for having that term. */
export type Query =
    | string
    | { all: Query[] }
    | { any: Query[] }
    | { not: Query }
    | ({ field: string } & Range)
    | ({ measure: Measure } & Range);

export const allOf = (queries: Query[]): Query => ({ all: queries });
export const anyOf = (queries: Query[]): Query => ({ any: queries });
export const not = (query: Query): Query => ({ not: query });

const LARGEST_CHUNK = 2 ** 15;
const chunk = new Uint32Array(LARGEST_CHUNK);

/** The numbers in rising runs, from the highest run down. Each run overwrites the last, and is longer. */
export function* chunksOf(docs: Bitmap, firstLength = LARGEST_CHUNK): Generator<Uint32Array> {
    for (let [end, length] = [docs.size, firstLength]; end > 0; length *= 4) {
        const start = Math.max(0, end - Math.min(length, LARGEST_CHUNK));
        yield docs.sliceUint32Array(start, end, chunk);
        end = start;
    }
}

function withinRange(docs: Bitmap, measure: Measure, { min = 0, max = Infinity }: Range): Bitmap {
    const found = new Bitmap();
    for (const run of chunksOf(docs)) {
        let kept = 0;
        for (let at = 0; at < run.length; at++) {
            const doc = run[at] as number;
            const value = measure(doc);
            run[kept] = doc;
            kept += Number(value >= min) & Number(value <= max);
        }
        found.addMany(run.subarray(0, kept));
    }
    return found;
}

/** Those of `docs` that satisfy a query. It may be `docs` itself, so neither is to be changed. */
export function select(index: SearchIndex, query: Query, docs: Bitmap): Bitmap {
    if (docs.isEmpty) return docs;
    if (typeof query === 'string') return index.postings.withAny([query], docs);
    if ('all' in query) return query.all.reduce((left, part) => select(index, part, left), docs);
    if ('not' in query) {
        const unwanted = select(index, query.not, docs);
        return unwanted.isEmpty ? docs : Bitmap.andNot(docs, unwanted);
    }
    if ('measure' in query) return withinRange(docs, query.measure, query);
    if ('field' in query) {
        const { field, min = 0, max = Infinity } = query;
        const values = index.valuesOf(field).filter((value) => Number(value) >= min && Number(value) <= max);
        return select(index, anyOf(values.map((value) => facetTerm(field, value))), docs);
    }
    const found = index.postings.withAny(
        query.any.filter((part) => typeof part === 'string'),
        docs,
    );
    for (const part of query.any) if (typeof part !== 'string') found.orInPlace(select(index, part, docs));
    return found;
}
