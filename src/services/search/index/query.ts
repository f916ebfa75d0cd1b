import { Docs, type Measure } from './docs';
import type { SearchIndex } from './searchIndex';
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

function selectAll(index: SearchIndex, parts: Query[], docs: Docs): Docs {
    let left = docs;
    for (const part of parts) {
        if (left !== docs && left.isEmpty) break;
        left = select(index, part, left);
    }
    return left;
}

/** Those of `docs` that satisfy a query. It may be `docs` itself, so neither is to be changed. */
export function select(index: SearchIndex, query: Query, docs: Docs): Docs {
    if (typeof query === 'string') return index.postings.withAny([query], docs);
    if ('all' in query) return Docs.resultOf(() => selectAll(index, query.all, docs));
    if ('not' in query) return docs.without(select(index, query.not, docs));
    if ('measure' in query) return docs.within(query.measure, query.min ?? 0, query.max ?? Infinity);
    if ('field' in query) {
        const { field, min = 0, max = Infinity } = query;
        const values = index.valuesOf(field).filter((value) => Number(value) >= min && Number(value) <= max);
        return select(index, anyOf(values.map((value) => facetTerm(field, value))), docs);
    }
    if (query.any.length === 1) return select(index, query.any[0] as Query, docs);
    const terms = query.any.filter((part) => typeof part === 'string');
    const others = query.any.filter((part) => typeof part !== 'string');
    return docs.unite([index.postings.withAny(terms, docs), ...others.map((part) => select(index, part, docs))]);
}
