import type { Page } from '@mercado-textil/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { byCursor } from '../../services/listings';
import { MODERATION } from '../../services/moderation';

export type QueueName = 'reports' | 'flags' | 'verifications' | 'hidden' | 'suspended';
export type QueueLoader<Item> = (options: { query: { cursor?: string }; signal: AbortSignal }) => Promise<Page<Item>>;

/** One of the moderators' lists. It names members and their RFCs, so it is never kept on the device. */
export const useModerationQueue = <Item>(name: QueueName, load: QueueLoader<Item>) =>
    useInfiniteQuery({
        ...byCursor,
        queryKey: [MODERATION, name],
        queryFn: ({ pageParam, signal }) => load({ query: { cursor: pageParam }, signal }),
    });
