import { Docs, type Measure } from './docs';
import type { SearchIndex } from './searchIndex';
import { type Zone, facetTerm } from './terms';

interface Range {
    min?: number;
    max?: number;
}

/** What a listing must satisfy. Text stands for having that term, and `keys` for any of those words in those zones. */
export type Query =
    | string
    | { keys: string[]; zones: readonly Zone[] }
    | { all: Query[] }
    | { any: Query[] }
    | { not: Query }
    | ({ field: string } & Range)
    | ({ measure: Measure } & Range);

export const allOf = (queries: Query[]): Query => ({ all: queries });
export const anyOf = (queries: Query[]): Query => ({ any: queries });
export const not = (query: Query): Query => ({ not: query });

function withAny({ postings }: SearchIndex, terms: string[], docs: Docs): Docs {
    return docs.inAny(terms.map((term) => postings.get(term)).filter((posting) => posting !== undefined));
}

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
    if (typeof query === 'string') return withAny(index, [query], docs);
    if ('keys' in query) return docs.inAny(index.postings.ofWords(query.keys, query.zones));
    if ('all' in query) return Docs.resultOf(() => selectAll(index, query.all, docs));
    if ('not' in query) return docs.without(select(index, query.not, docs));
    if ('measure' in query) return docs.within(query.measure, query.min ?? 0, query.max ?? Infinity);
    if ('field' in query) {
        const { field, min = 0, max = Infinity } = query;
        const values = index.valuesOf(field).filter((value) => Number(value) >= min && Number(value) <= max);
        return withAny(
            index,
            values.map((value) => facetTerm(field, value)),
            docs,
        );
    }
    if (query.any.length === 1) return select(index, query.any[0] as Query, docs);
    const terms = query.any.filter((part) => typeof part === 'string');
    const others = query.any.filter((part) => typeof part !== 'string');
    return docs.unite([withAny(index, terms, docs), ...others.map((part) => select(index, part, docs))]);
}
