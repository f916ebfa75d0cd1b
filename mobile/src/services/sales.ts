import type { Api, Listing, Period, Sent } from '@mercado-textil/domain';
import { formatQuantity } from '@mercado-textil/domain/amounts';
import { soldBy } from '@mercado-textil/domain/listing/pricing';
import { infiniteQueryOptions } from '@tanstack/react-query';
import { currentLanguage } from '../i18n';
import { type Attempt, forgetAttempt, useAttempts } from '../stores/attempts';
import { newId } from '../utils/newId';
import { attemptWrite, settleAttempts } from './attempts';
import { call } from './client';
import { LISTINGS, byCursor, refreshListings } from './listings';

// A refusal usually means that the stock on screen is stale, so lists reload either way.
const reload = () => void refreshListings();

export function recordSale(listing: Listing, body: Sent<Api['recordSale'], 'body'>) {
    const { id, ownerId, title } = listing;
    const quantity = formatQuantity(body.quantity, soldBy(listing), currentLanguage());
    return attemptWrite(
        { key: newId(), ownerId, kind: 'sale', listingId: id, title, quantity },
        async (idempotencyKey) => {
            const { sale } = await call('recordSale', { params: { id }, body, idempotencyKey }).finally(reload);
            return sale.id;
        },
    );
}

/** Whether a sale of this listing got no reply, turned out to be recorded, and its seller has yet to answer that. */
export async function hasUnseenSale(id: string): Promise<boolean> {
    await settleAttempts(({ listingId }) => listingId === id);
    return useAttempts.getState().attempts.some((attempt) => isSaleOf(id, attempt) && attempt.outcome === 'applied');
}

export const isSaleOf = (id: string, { kind, listingId }: Attempt) => kind === 'sale' && listingId === id;

export async function deleteSale(id: string): Promise<void> {
    await call('deleteSale', { params: { id } }).finally(reload);
    // A notice that this sale was recorded would now be false.
    const notice = useAttempts.getState().attempts.find(({ resultId }) => resultId === id);
    if (notice) await forgetAttempt(notice.key);
}

export const salesQuery = (id: string, days: Period) =>
    infiniteQueryOptions({
        ...byCursor,
        queryKey: [LISTINGS, 'sales', id, days],
        queryFn: ({ pageParam, signal }) =>
            call('listSales', { params: { id }, query: { days, cursor: pageParam }, signal }),
    });
