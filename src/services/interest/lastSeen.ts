import type { ListingRow } from '../listings/listings.tables';
import type { CardRow } from '../listings/presentation';
import type { SavedListing } from './interest.tables';

export function snapshotOf(listing: ListingRow): SavedListing {
    const { kind, category, subcategory, title, foldedTitle, condition, state, municipality } = listing;
    const { price, plusVat, unit, pack } = listing;
    const cover = listing.photos[0] ?? null;
    const facts = { kind, category, subcategory, title, foldedTitle, condition, state, municipality, cover };
    return { ...facts, price, plusVat, unit, pack };
}

const NO_TERMS = { priceTiers: [], plusVat: false, pack: null, sku: null, neededBy: null, attributes: {} };

/** What the owner has done out of public view stays private, and a hidden listing shows no photo. */
export function asLastSeen(row: CardRow, seen: SavedListing): CardRow {
    const cover = row.status === 'paused' && row.cover === seen.cover ? row.cover : null;
    return { ...row, ...NO_TERMS, ...seen, cover, quantityLeft: null, featured: false };
}
