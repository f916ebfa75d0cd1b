import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './EmptyState';
import { SkeletonGroup } from './Skeleton';

interface QueryViewProps<Data> {
    query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus'> & { refetch: () => unknown };
    /** Shaped like the content. */
    skeleton?: ReactNode;
    children: (data: Data) => ReactNode;
}

/** The content when there is any, even from the cache; otherwise the failure with its retry, or the skeleton. */
export function QueryView<Data>({ query, skeleton = <SkeletonGroup />, children }: QueryViewProps<Data>) {
    if (query.data !== undefined) return children(query.data);
    const failed = query.fetchStatus === 'paused' || (query.error && query.fetchStatus === 'idle');
    return failed ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
