import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Reloads a list's totals whenever the list loads, so that the totals and the rows agree. */
export function useReloadWith(
    { isFetching }: Pick<UseQueryResult, 'isFetching'>,
    { refetch }: Pick<UseQueryResult, 'refetch'>,
): void {
    useEffect(() => {
        if (isFetching) void refetch({ cancelRefetch: false });
    }, [isFetching, refetch]);
}
