import { CATEGORIES, isEditable, splitColors } from '@mercado-textil/domain';
import type { ListingRow } from '../../listings/listings.tables';
import type { Product } from '../rows/products';
import { fitTitle, groupBy, titleKey } from './titles';

/** As the database compares codes. */
const skuKey = (sku: string) => sku.replace(/[a-z]+/g, (letters) => letters.toUpperCase());

// A workbook drops the zeros of 007 when the cell is a number.
export const isSameCode = (one: string, other: string) =>
    skuKey(one).replace(/^0+/, '') === skuKey(other).replace(/^0+/, '');

const colorsOf = (listing: ListingRow) => splitColors(String(listing.attributes.color ?? '')).map(titleKey);

/** The seller's listings as they wrote them, looked up as a row names them. */
export function indexCatalogue(listings: ListingRow[]) {
    // One that can still be edited comes before a sold one of the same title.
    const ordered = listings.toSorted((a, b) => Number(isEditable(b.status)) - Number(isEditable(a.status)));
    const byId = new Map(listings.map((listing) => [listing.id, listing]));
    const bySku = new Map(
        listings.flatMap((listing) => (listing.sku ? [[skuKey(listing.sku), listing] as const] : [])),
    );
    const byTitle = groupBy(ordered, ({ title }) => titleKey(title));

    const titled = ({ kind }: Product, title: string) =>
        [...new Set(CATEGORIES.map((category) => fitTitle(title, category)))]
            .flatMap((fitted) => byTitle.get(titleKey(fitted)) ?? [])
            .filter((listing) => listing.kind === kind);

    /** A row's title gains or loses its color as namesakes come and go from one list to the next. */
    function namesakesOf(product: Product): ListingRow[] {
        const color = String(product.details.color?.cell ?? '');
        const isOfColor = (listing: ListingRow) => colorsOf(listing).join() === titleKey(color);
        const others = color
            ? [...titled(product, `${product.name} ${color}`), ...titled(product, product.name).filter(isOfColor)]
            : [];
        return [...titled(product, product.title), ...others];
    }

    return {
        byCode: ({ listingId, sku }: Product) => byId.get(listingId ?? '') ?? bySku.get(skuKey(sku ?? '')),
        /** Another code means another product, whatever its title. */
        byTitle: (product: Product) =>
            namesakesOf(product).filter(({ sku }) => !sku || !product.sku || isSameCode(sku, product.sku)),
        /** A listing that an earlier import made by combining this product's colors. */
        hasCombined: (product: Product) =>
            titled(product, product.name).some((listing) => colorsOf(listing).length > 1),
    };
}
export type Catalogue = ReturnType<typeof indexCatalogue>;

export interface Match {
    listing?: ListingRow;
    /** The earlier row that names the same product. */
    repeats?: Product;
}

/** Gives each listing to one row at most. Codes go first, so that no title takes a listing that a code names. */
export function matchProducts(products: Product[], catalogue: Catalogue): Map<Product, Match> {
    const matches = new Map<Product, Match>();
    const takenBy = new Map<ListingRow, Product>();
    const firstByKey = new Map<string, Product>();
    const take = (product: Product, listing: ListingRow) => {
        const repeats = takenBy.get(listing);
        matches.set(product, repeats ? { repeats } : { listing });
        if (!repeats) takenBy.set(listing, product);
    };
    // A row with a problem still holds its listing, but yields it to a sound row.
    const ordered = products.toSorted((a, b) => Number(Boolean(a.problem)) - Number(Boolean(b.problem)));

    for (const product of ordered) {
        const listing = catalogue.byCode(product);
        if (listing) take(product, listing);
    }
    for (const product of ordered) {
        const { sku, listingId, kind, title } = product;
        const key = listingId ?? (sku ? `code ${skuKey(sku)}` : `${kind} ${titleKey(fitTitle(title, 'fabrics'))}`);
        const repeats = firstByKey.get(key);
        if (!repeats) firstByKey.set(key, product);
        if (matches.has(product)) continue;
        const listing = repeats ? undefined : catalogue.byTitle(product).find((candidate) => !takenBy.has(candidate));
        if (listing) take(product, listing);
        else matches.set(product, { repeats });
    }
    return matches;
}
