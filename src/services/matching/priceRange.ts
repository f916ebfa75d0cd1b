import { type PriceRange, type Pricing, isCatchAll } from '@mercado-textil/domain';
import type { ListingRow } from '../listings/listings.tables';
import { type Finder, withFinder } from '../search/finder';
import { type Query, allOf, not } from '../search/index/query';
import { facetTerm, sellerTerm } from '../search/index/terms';
import type { MarketView } from '../search/sync/market.service';
import { sameWords } from './finding';
import { ANY, type Described, goodsOf } from './goods';
import { PLUS_VAT, forSameMachine, productTerm, soldByTerm } from './goodsTerms';
import { type Asked, usualRange } from './usualRange';

type Priced = Described & Pick<Pricing, 'unit' | 'pack' | 'plusVat'> & Pick<ListingRow, 'condition'>;

const WITH_VAT = 1.16;
/** The closest likeness with enough listings is used: "Recta Juki DDL", then "Recta Juki", then any recta. */
const SHARED_WORDS = [3, 2, 0];

/** The prices of those listings, with or without VAT as `plusVat` says. */
function pricesOf(finder: Finder, like: Query, plusVat: boolean): Asked[] {
    const { price, ownerOf } = finder.index;
    const at = (query: Query, factor: number) =>
        finder
            .select(allOf([like, query]))
            .toArray()
            .map((doc) => ({ seller: ownerOf(doc), price: price(doc) * factor }));
    const asked = [...at(PLUS_VAT, plusVat ? 1 : WITH_VAT), ...at(not(PLUS_VAT), plusVat ? 1 / WITH_VAT : 1)];
    return asked.filter((one) => one.price > 0);
}

/** What other sellers ask for the same goods, in the same condition, unit and pack. Null when too few do. */
export function findPriceRange(view: MarketView, listing: Priced, ownerId: string | null): PriceRange | null {
    const [goods] = goodsOf(listing);
    if (!goods || (goods.product === ANY && isCatchAll(listing.subcategory))) return null;
    const like = [
        productTerm(goods),
        soldByTerm(listing),
        facetTerm('kind', 'offer'),
        forSameMachine(listing),
        ...(listing.condition === 'na' ? [] : [facetTerm('condition', listing.condition)]),
        ...(ownerId ? [not(sellerTerm(ownerId))] : []),
    ];
    return withFinder(view, (finder) => {
        for (const count of SHARED_WORDS) {
            const closest = allOf([...like, sameWords(listing.title, count)]);
            const range = usualRange(pricesOf(finder, closest, listing.plusVat ?? false));
            if (range) return range;
        }
        return null;
    });
}
