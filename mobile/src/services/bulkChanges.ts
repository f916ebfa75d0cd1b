import type { BulkChange, BulkResult } from '@mercado-textil/domain';
import { queryOptions } from '@tanstack/react-query';
import { newId } from '../utils/newId';
import { attemptWrite } from './attempts';
import { call } from './client';
import { LISTINGS, refreshListings } from './listings';

/** Which of the member's listings a bulk change is for. */
export type BulkTarget = Pick<BulkChange, 'ids' | 'matching'>;
export type BulkEdit = Omit<BulkChange, keyof BulkTarget | 'preview'>;

/** What a change would do. It writes nothing. */
export const bulkPreviewQuery = (change: BulkChange) =>
    queryOptions({
        queryKey: [LISTINGS, 'bulkPreview', change],
        queryFn: ({ signal }) => call('changeListings', { body: { ...change, preview: true }, signal }),
        staleTime: 0,
        gcTime: 0,
    });

/** `title` names the change if its reply is lost. The answer is undefined when it was applied but its figures were lost. */
export async function changeListings(
    ownerId: string,
    title: string,
    body: BulkChange,
): Promise<BulkResult | undefined> {
    let result: BulkResult | undefined;
    await attemptWrite({ key: newId(), ownerId, kind: 'bulk', listingId: null, title }, async (idempotencyKey) => {
        result = await call('changeListings', { body, idempotencyKey });
        void refreshListings();
        return idempotencyKey;
    });
    return result;
}
