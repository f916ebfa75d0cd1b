import { type PriceRange, type Pricing, VAT_FACTOR, isCatchAll } from '@mercado-textil/domain';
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

/** The closest likeness with enough listings is used: "Recta Juki DDL", then "Recta Juki", then any recta. */
const SHARED_WORDS = [3, 2, 0];
/** The latest prices say enough, and keep the work small in a large market. */
const MOST_PRICES = 200;
const MOST_OF_A_SELLER = 20;

/** The latest prices of those listings, with or without VAT as `plusVat` says. */
function pricesOf(finder: Finder, like: Query, plusVat: boolean): Asked[] {
    const { price, ownerOf } = finder.index;
    const docs = finder.select(like);
    const beforeVat = finder.select(PLUS_VAT, docs);
    const counts = new Map<string, number>();
    const asked: Asked[] = [];
    for (const chunk of docs.chunks(MOST_PRICES)) {
        for (const doc of chunk) {
            const seller = ownerOf(doc);
            const count = counts.get(seller) ?? 0;
            if (!(price(doc) > 0) || count === MOST_OF_A_SELLER) continue;
            counts.set(seller, count + 1);
            const final = price(doc) * (beforeVat.has(doc) ? VAT_FACTOR : 1);
            if (asked.push({ seller, price: plusVat ? final / VAT_FACTOR : final }) === MOST_PRICES) return asked;
        }
    }
    return asked;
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
