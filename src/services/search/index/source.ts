import type { ListingRow } from '../../listings/listings.tables';

/** The columns of a listing that its terms come from. */
export const SOURCE_COLUMNS = [
    ...(['kind', 'category', 'subcategory', 'title', 'description', 'attributes', 'sku'] as const),
    ...(['unit', 'pack', 'plusVat', 'condition', 'state', 'municipality', 'photos'] as const),
];
export type EntrySource = Pick<ListingRow, (typeof SOURCE_COLUMNS)[number]>;
