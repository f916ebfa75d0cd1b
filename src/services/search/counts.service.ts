import { type ReplyOf, type SearchFilters, type api, otherKind } from '@mercado-textil/domain';
import type { Context } from '../../context';
import { countListings } from './finding.service';
import type { Grounded, Reach } from './freshness/grounds';
import { shelvesOf } from './index/lexemes';
import { criteriaOf } from './reading/criteria';
import { readSearchText } from './reading/searchText';

type FilterKey = keyof SearchFilters;

/** The filters in use, each as the fields that go when it is removed. */
function removableFilters(filters: SearchFilters): FilterKey[][] {
    const isSet = (key: FilterKey) =>
        ![undefined, false, 'any'].includes(filters[key] as string) && `${filters[key]}` !== '';
    const used = (Object.keys(filters) as FilterKey[]).filter(isSet);
    const prices = used.filter((key) => key === 'priceMin' || key === 'priceMax');
    const singles = used.filter((key) => !['kind', 'q', 'sort', 'category', ...prices].includes(key));
    const category = used.includes('category') ? used.filter((key) => key === 'category' || key === 'subcategory') : [];
    return [...singles.map((key) => [key]), prices, category].filter((keys) => keys.length > 0);
}

export async function countResults(
    { db }: Context,
    viewer: string | null,
    filters: SearchFilters,
): Promise<Grounded<ReplyOf<typeof api.searchCounts>>> {
    const { needs, lookups } = await readSearchText(db, viewer, filters.q ?? '');
    const reaches: Reach[] = [];
    function count(changes: object) {
        const criteria = criteriaOf({ ...filters, ...changes }, needs);
        reaches.push({ query: criteria.query, shelves: shelvesOf(criteria.kind) });
        return countListings(db, viewer, criteria);
    }

    const [total, others] = await Promise.all([count({}), count({ kind: otherKind(filters.kind) })]);
    const options = await Promise.all(
        (total === 0 ? removableFilters(filters) : []).map(async (keys) => ({
            keys,
            total: await count(Object.fromEntries(keys.map((key) => [key, undefined]))),
        })),
    );
    const [best] = options.filter((option) => option.total > 0).sort((one, other) => other.total - one.total);
    return { reply: { total, otherKind: others, relax: best ?? null }, grounds: { lookups, reaches, listings: [] } };
}
