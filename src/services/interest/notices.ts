import type { SellingUnit } from '@mercado-textil/domain';

type VerificationDetail = { outcome: 'approved' | 'rejected'; note?: string | null };
type ModerationDetail = {
    action: 'listing_hidden' | 'listing_restored' | 'account_suspended' | 'account_restored';
};
type PriceDropDetail = { from: number; to: number; unit: SellingUnit; plusVat?: boolean };
/** The listing is not new: an edit made it fit. */
type SavedSearchDetail = { wasEdited: true };
type SoldDetail = { hasSimilar: boolean };
type QuoteDetail = { quoted: true };

export type NotificationDetail =
    VerificationDetail | ModerationDetail | PriceDropDetail | QuoteDetail | SavedSearchDetail | SoldDetail;

/** Something to tell one member. */
export type Notice = { userId: string } & (
    | { type: 'favorite'; listingId: string; actorId: string }
    | { type: 'contact'; listingId: string; actorId: string; detail?: QuoteDetail }
    /** `listingId` is the other party's listing. */
    | { type: 'match'; listingId: string }
    | { type: 'saved_search'; listingId: string; detail?: SavedSearchDetail }
    | { type: 'favorite_sold'; listingId: string; detail: SoldDetail }
    | { type: 'price_drop'; listingId: string; detail: PriceDropDetail }
    | { type: 'reminder'; listingId: string; confirmedAt: Date }
    | { type: 'verification'; detail: VerificationDetail }
    | { type: 'moderation'; listingId?: string | null; detail: ModerationDetail }
);

/** A member is told once for each key. */
export function dedupeKeyOf(notice: Notice): string | null {
    switch (notice.type) {
        case 'match':
        case 'saved_search':
            return `found:${notice.listingId}`;
        case 'favorite_sold':
            return `sold:${notice.listingId}`;
        case 'reminder':
            return `${notice.type}:${notice.listingId}:${notice.confirmedAt.getTime()}`;
        default:
            return null;
    }
}
