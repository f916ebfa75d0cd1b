import type { SellingUnit } from '@mercado-textil/domain';

type VerificationDetail = { outcome: 'approved' | 'rejected'; note?: string | null };
type ModerationDetail = {
    action: 'listing_hidden' | 'listing_restored' | 'account_suspended' | 'account_restored';
};
type PriceDropDetail = { from: number; to: number; unit: SellingUnit };
type QuoteDetail = { quoted: true };

export type NotificationDetail = VerificationDetail | ModerationDetail | PriceDropDetail | QuoteDetail;

/** Something to tell one member. */
export type Notice = { userId: string } & (
    | { type: 'favorite'; listingId: string; actorId: string }
    | { type: 'contact'; listingId: string; actorId: string; detail?: QuoteDetail }
    /** `listingId` is the other party's listing. */
    | { type: 'match' | 'saved_search'; listingId: string }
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
            return `${notice.type}:${notice.listingId}`;
        case 'reminder':
            return `${notice.type}:${notice.listingId}:${notice.confirmedAt.getTime()}`;
        default:
            return null;
    }
}
