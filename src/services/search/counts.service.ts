import { type ReplyOf, type SearchFilters, type api, otherKind } from '@mercado-textil/domain';
import type { Context } from '../../context';
import { filtersQuery, withOrigin, wordsQuery } from './criteria';
import { withFinder } from './finder';
import { readSearchText } from './reading/searchText';
import { refinementsOf } from './refinements';
import type { MarketView } from './sync/market.service';

type FilterKey = keyof SearchFilters;

/** The filters in use, each as the fields that go when it is removed. */
function removableFilters(filters: SearchFilters): FilterKey[][] {
    const isSet = (key: FilterKey) =>
        ![undefined, false, 'any'].includes(filters[key] as string) && `${filters[key]}` !== '';
    const used = (Object.keys(filters) as FilterKey[]).filter(isSet);
    const prices = used.filter((key) => key === 'priceMin' || key === 'priceMax');
    const singles = used.filter((key) => !['kind', 'q', 'sort', 'near', 'category', ...prices].includes(key));
    const category = used.includes('category') ? used.filter((key) => key === 'category' || key === 'subcategory') : [];
    return [...singles.map((key) => [key]), prices, category].filter((keys) => keys.length > 0);
}

export async function countResults(
    context: Context,
    view: MarketView,
    search: SearchFilters,
): Promise<ReplyOf<typeof api.searchCounts>> {
    const filters = await withOrigin(context, view.memberId, search);
    return withFinder(view, (finder) => {
        const text = readSearchText(filters.q, finder);
        const worded = finder.select(wordsQuery(text));
        const changed = (changes: Partial<SearchFilters>) =>
            filtersQuery(finder.index, { ...filters, ...changes }, text);

        const matches = finder.select(changed({}), worded);
        const [relax = null] = (matches.isEmpty ? removableFilters(filters) : [])
            .map((keys) => ({
                keys,
                total: finder.count(changed(Object.fromEntries(keys.map((key) => [key, undefined]))), worded),
            }))
            .filter(({ total }) => total > 0)
            .sort((one, other) => other.total - one.total);
        return {
            total: matches.size,
            otherKind: finder.count(changed({ kind: otherKind(filters.kind) }), worded),
            relax,
            refinements: refinementsOf(finder, matches, filters),
        };
    });
}
