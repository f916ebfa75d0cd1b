import type { Listing } from '@mercado-textil/domain';
import { useQuery } from '@tanstack/react-query';
import { listingQuery } from '../../services/listings';

/** Starts with a row's copy of a listing, which may be old, and moves on to whatever is newer. */
export function useLatestListing(row: Listing): Listing {
    const { data } = useQuery(listingQuery(row.id));
    return data && data.updatedAt >= row.updatedAt ? data : row;
}
