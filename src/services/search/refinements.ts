import { type Refinement, SUBCATEGORIES, type SearchFilters, termKey } from '@mercado-textil/domain';
import { facetsQuery } from './criteria';
import type { Finder } from './finder';
import type { Docs } from './index/docs';
import { termsIn } from './index/entries';
import { LABEL_FIELDS, facetTerm, filedTerm } from './index/terms';

const MOST_SUBCATEGORIES = 12;
const MOST_LABELS = 8;
const PRICE_SAMPLES = 500;

const mostFirst = (one: { count: number }, other: { count: number }) => other.count - one.count;

function bySubcategory(tally: Map<string, number>): Refinement[] {
    return SUBCATEGORIES.map(({ category, slug }) => ({
        facet: 'subcategory' as const,
        filters: { category, subcategory: slug },
        count: tally.get(filedTerm({ category, slug })) ?? 0,
    }))
        .sort(mostFirst)
        .slice(0, MOST_SUBCATEGORIES);
}

/** The commonest names, each counted by the filter itself, which also finds its other spellings and longer names. */
function byLabel(finder: Finder, docs: Docs, tally: Map<string, number>, facet: 'brand' | 'color'): Refinement[] {
    const start = facetTerm(LABEL_FIELDS[facet]);
    const commonest = [...tally]
        .filter(([term]) => term.startsWith(start))
        .map(([term, count]) => ({ name: term.slice(start.length), count }))
        .sort((one, other) => mostFirst(one, other) || one.name.localeCompare(other.name))
        .slice(0, MOST_LABELS);
    const meanings = commonest.map(({ name }) => termsIn(name).map(termKey).join());
    return commonest
        .filter((_, at) => meanings[at] && meanings.indexOf(meanings[at]) === at)
        .map(({ name }) => ({ [facet]: name }))
        .map((filters) => ({ facet, filters, count: finder.count(facetsQuery(filters), docs) }))
        .sort(mostFirst);
}

/** Up to a price as people say it: 87 is 90, and 7,300 is 7,500. */
function roundUp(price: number): number {
    const step = Math.max(1, 10 ** Math.floor(Math.log10(price)) / 2);
    return Math.ceil(price / step) * step;
}

/** Round prices under which about a quarter, a half and three quarters of the latest listings lie. */
function byPrice({ index: { price } }: Finder, docs: Docs): Refinement[] {
    const [latest = []] = docs.chunks(PRICE_SAMPLES);
    const prices = Array.from(latest, price)
        .filter((amount) => amount > 0)
        .sort((one, other) => one - other);
    if (prices.length === 0) return [];
    const quartile = (nth: number) => roundUp(prices[Math.floor(((prices.length - 1) * nth) / 4)] as number);
    const [low, middle, high] = [quartile(1), quartile(2), quartile(3)];

    let [underLow, underMiddle, underHigh] = [0, 0, 0];
    for (const chunk of docs.chunks()) {
        for (let at = 0; at < chunk.length; at++) {
            const amount = price(chunk[at] as number);
            underLow += +(amount <= low);
            underMiddle += +(amount <= middle);
            underHigh += +(amount <= high);
        }
    }
    const counts = new Map([
        [low, underLow],
        [middle, underMiddle],
        [high, underHigh],
    ]);
    return [...counts]
        .filter(([, count]) => count < docs.size)
        .map(([priceMax, count]) => ({ facet: 'price', filters: { priceMax }, count }));
}

/** Ways to narrow the listings that a search found, for each facet that it does not filter by yet. */
export function refinementsOf(finder: Finder, docs: Docs, filters: SearchFilters): Refinement[] {
    if (docs.isEmpty) return [];
    const tally = finder.tally(docs);
    return [
        ...(filters.subcategory ? [] : bySubcategory(tally)),
        ...(filters.brand ? [] : byLabel(finder, docs, tally, 'brand')),
        ...(filters.color ? [] : byLabel(finder, docs, tally, 'color')),
        ...(filters.priceMax === undefined ? byPrice(finder, docs) : []),
    ].filter(({ count }) => count > 0);
}
