import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { failedWith } from '../../services/ApiError';
import { recordView } from '../../services/events';
import { listingQuery } from '../../services/listings';
import { currentUser } from '../../stores/session';
import { rememberViewed } from '../../stores/viewed';
import { useReloadOnFocus } from '../useReloadOnFocus';

/** Loads a listing once `subscribed`, and records the view once the server has shown it. */
export function useOpenedListing(id: string, subscribed: boolean) {
    const query = useQuery({ ...listingQuery(id), subscribed });
    const ownerId = query.isFetchedAfterMount ? query.data?.ownerId : undefined;
    const gone = failedWith(query.error, 'listing_not_found') || failedWith(query.error, 'not_found');

    useReloadOnFocus(() => query.refetch({ cancelRefetch: false }));
    useEffect(() => {
        if (!ownerId || gone || ownerId === currentUser()?.id) return;
        rememberViewed(id);
        void recordView(id);
    }, [id, ownerId, gone]);

    return { query, gone };
}
