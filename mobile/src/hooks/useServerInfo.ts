import { useQuery } from '@tanstack/react-query';
import { call } from '../services/client';

const FRESH_MS = 10 * 60 * 1000;

export const useServerInfo = () =>
    useQuery({
        queryKey: ['serverInfo'],
        queryFn: ({ signal }) => call('serverInfo', { signal }),
        staleTime: FRESH_MS,
        meta: { persist: true },
    });
