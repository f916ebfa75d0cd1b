import { CATEGORIES, TITLE_LENGTH, isEditable, splitColors } from '@mercado-textil/domain';
import { groupBy } from '../../groupBy';
import type { ListingRow } from '../../listings/listings.tables';
import { readWidth } from '../rows/amounts';
import type { Product } from '../rows/products';
import { fitTitle, titleForms, titleKey } from './titles';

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

    function titled({ kind }: Product, title: string): ListingRow[] {
        if (byTitle.size === 0) return [];
        // A short title was lengthened in a way that depends on its category.
        const forms = title.length < TITLE_LENGTH.min ? CATEGORIES : CATEGORIES.slice(0, 1);
        return forms
            .flatMap((category) => byTitle.get(titleKey(fitTitle(title, category))) ?? [])
            .filter((listing) => listing.kind === kind);
    }

    function namesakesOf(product: Product): ListingRow[] {
        const exact = titled(product, product.title);
        if (exact.length > 0 || byTitle.size === 0) return exact;
        const { details, terms } = product;
        // Posted when it was the only one of its name.
        const isFirstOfName = (listing: ListingRow) =>
            (!terms.unit || terms.unit === listing.unit) &&
            (['color', 'size', 'model', 'width'] as const).every((key) => {
                const [stated, stored] = [details[key], listing.attributes[key]];
                if (!stated || stored === undefined) return true;
                return key === 'width'
                    ? readWidth(stated.cell, stated.label) === stored
                    : titleKey(`${stated.cell}`) === titleKey(`${stored}`);
            });
        return [
            ...titleForms(product).flatMap((form) => titled(product, form)),
            ...titled(product, product.name).filter(isFirstOfName),
        ];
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
