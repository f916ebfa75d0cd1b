import type {
    ContactType,
    NotificationType,
    QuickQuestion,
    QuoteTerms,
    StateCode,
    SellingUnit,
} from '@mercado-textil/domain';
import type { Generated, JSONColumnType } from 'kysely';
import type { ListingRow } from '../listings/listings.tables';
import type { NotificationDetail } from './notices';

export type EventType = 'view' | 'favorite' | ContactType;

interface EventTable {
    id: Generated<number>;
    /** These three become null when an account is deleted. A guest has no `actorId`. */
    listingId: string | null;
    ownerId: string | null;
    actorId: string | null;
    type: EventType;
    /** Null is "unknown". */
    actorState: StateCode | null;
    day: string;
    /** A keyed hash, on the events that count once a day. */
    onceKey: string | null;
    createdAt: Generated<Date>;
}

/** What a listing showed when it was saved. */
export type SavedListing = Pick<
    ListingRow,
    | 'kind'
    | 'category'
    | 'subcategory'
    | 'title'
    | 'foldedTitle'
    | 'price'
    | 'unit'
    | 'condition'
    | 'state'
    | 'municipality'
> &
    // Absent from what was saved before listings had them.
    Partial<Pick<ListingRow, 'pack' | 'plusVat'>> & { cover: string | null };

export type StoredQuote = QuoteTerms & { offerId?: string };

/** All of one member's contacts about one listing. A contact that leaves a detail out keeps the earlier one. */
interface ContactTable {
    userId: string;
    listingId: string;
    day: string;
    contactedAt: Generated<Date>;
    count: Generated<number>;
    canReply: Generated<boolean>;
    type: ContactType | null;
    question: QuickQuestion | null;
    color: string | null;
    quantity: number | null;
    quote: JSONColumnType<StoredQuote | null, string | undefined, string>;
    /** What `quantity` or the quote's price counted, since the listing's unit can change. */
    unit: SellingUnit | null;
    seen: JSONColumnType<SavedListing | null, string | undefined, string>;
    repliedAt: Date | null;
}

interface FavoriteTable {
    userId: string;
    listingId: string;
    note: Generated<string>;
    foldedNote: Generated<string>;
    saved: JSONColumnType<SavedListing>;
    /** The last price on public view, which the next one is compared with. */
    knownPrice: number | null;
    knownUnit: SellingUnit;
    knownPlusVat: Generated<boolean>;
    createdAt: Generated<Date>;
}

/** It holds no name or title: its text is written when it is read. */
interface NotificationTable {
    id: Generated<string>;
    userId: string;
    type: NotificationType;
    listingId: string | null;
    /** The member who caused it. */
    actorId: string | null;
    detail: JSONColumnType<NotificationDetail | null, string | null, never>;
    /** What the notices that share this row have in common, and how many they are. See grouping.ts. */
    groupKey: string | null;
    count: Generated<number>;
    read: Generated<boolean>;
    createdAt: Generated<Date>;
}

export interface InterestTables {
    events: EventTable;
    contacts: ContactTable;
    favorites: FavoriteTable;
    /** Kept for a few minutes, so that a removal can be undone. */
    droppedFavorites: FavoriteTable & { droppedAt: Generated<Date> };
    notifications: NotificationTable;
    /** What each member is told only once, whichever row it went to. */
    sentNotices: { userId: string; dedupeKey: string; type: NotificationType; listingId: string };
    hourlyAlerts: { userId: string; listingId: string; sentAt: Generated<Date> };
    dailyAlerts: { userId: string; day: string; sent: number };
}
