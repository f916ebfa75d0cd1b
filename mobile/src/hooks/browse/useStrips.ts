import type { Kind, ListingCard } from '@mercado-textil/domain';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { failedWith } from '../../services/ApiError';
import { nearbyQuery } from '../../services/browse/queries';
import { listingQuery } from '../../services/listings';
import { useOrigin } from '../../stores/origin';
import { useUser } from '../../stores/session';
import { forgetViewed, useViewed } from '../../stores/viewed';

const VIEWED_FRESH_MS = 10 * 60_000;
/** As many as a phone shows above the strip. */
const JUST_SEEN = 6;

/**
 * Other businesses' listings around the origin, apart from the first of the `feed`. It asks only once there is a feed.
 * `needsPlace` when there is no origin, or the server does not know it.
 */
export function useNearby(kind: Kind, feed: ListingCard[] | undefined) {
    const near = useOrigin();
    const userId = useUser()?.id;
    const { data, error } = useQuery({ ...nearbyQuery(kind, near), enabled: Boolean(feed && near) });
    const listings = useMemo(() => {
        const seen = feed?.slice(0, JUST_SEEN).map(({ id }) => id);
        return (data?.items ?? []).filter(
            ({ id, ownerId, heldBack }) => ownerId !== userId && !heldBack && !seen?.includes(id),
        );
    }, [data, feed, userId]);
    return { listings, needsPlace: near === undefined || failedWith(error, 'place_needed') };
}

/** The listings last opened, as they are now. One that is sold, deleted or blocked is forgotten. */
export function useViewedListings() {
    const ids = useViewed((viewed) => viewed.ids);
    const queries = useQueries({ queries: ids.map((id) => ({ ...listingQuery(id), staleTime: VIEWED_FRESH_MS })) });
    const goneId = ids.find((_, at) => {
        const { data, error } = queries[at] ?? {};
        return failedWith(error, 'listing_not_found') || (data && data.status !== 'active');
    });
    useEffect(() => {
        if (goneId) forgetViewed(goneId);
    }, [goneId]);
    return queries.flatMap(({ data }) => (data?.status === 'active' ? [data] : []));
}
