import type {
    Attributes,
    Category,
    Condition,
    Kind,
    Listing,
    ListingStatus,
    Pack,
    PriceTier,
    StateCode,
    Unit,
} from '@mercado-textil/domain';
import type { Generated, JSONColumnType, Selectable } from 'kysely';
import type { ListingTexts } from './publicTexts';

interface ListingTable {
    id: Generated<string>;
    ownerId: string;
    kind: Kind;
    category: Category;
    subcategory: string;
    title: string;
    /** The title without case or accents, which My listings searches. */
    foldedTitle: string;
    description: string;
    /** Photo keys, the cover first. */
    photos: string[];
    price: number | null;
    priceTiers: JSONColumnType<PriceTier[], string | undefined>;
    plusVat: Generated<boolean>;
    unit: Unit;
    pack: Pack | null;
    /** Masked like any public text. `asWritten` gives the code that is unique among its owner's listings. */
    sku: string | null;
    neededBy: string | null;
    /** What is left plus what was sold. */
    quantityInitial: number | null;
    quantityLeft: number | null;
    condition: Condition;
    state: StateCode;
    municipality: string;
    attributes: JSONColumnType<Attributes>;
    /** The owner's originals of the texts above in which a phone number was masked. */
    written: JSONColumnType<ListingTexts, string | undefined>;
    featured: Generated<boolean>;
    status: ListingStatus;
    /** These two are set only while it is hidden. */
    statusBeforeHiding: ListingStatus | null;
    hiddenReason: Listing['hiddenReason'];
    viewCount: Generated<number>;
    contactCount: Generated<number>;
    favoriteCount: Generated<number>;
    /** A sale took the last of its stock, as opposed to its owner marking it sold. */
    soldOut: Generated<boolean>;
    /** When it was published. A draft gets a new one then. */
    createdAt: Generated<Date>;
    updatedAt: Generated<Date>;
    confirmedAt: Generated<Date>;
}
export type ListingRow = Selectable<ListingTable>;

export interface ListingTables {
    listings: ListingTable;
}
