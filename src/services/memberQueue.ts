import { Semaphore } from 'async-mutex';

/**
 * Runs at most `slots` of each member's jobs at once. Put it in front of a shared resource, so that one member's burst
 * waits here and not ahead of everyone else.
 */
export function memberQueue(slots: number) {
    const queues = new Map<string | undefined, Semaphore>();
    return async <Result>(memberId: string | undefined, work: () => Promise<Result>): Promise<Result> => {
        const queue = queues.get(memberId) ?? new Semaphore(slots);
        queues.set(memberId, queue);
        try {
            return await queue.runExclusive(work);
        } finally {
            if (queue.getValue() === slots) queues.delete(memberId);
        }
    };
}
