import { type Kind, foldText } from '@mercado-textil/domain';
import { LRUCache } from 'lru-cache';

/** A longer text from the same searcher within this time means that they were still typing. */
const TYPING_MS = 10_000;
const MOST_WAITING = 2000;
const MOST_WAITING_EACH = 10;

export interface Miss {
    /** A member's id or a guest's address, which never leaves this process's memory. */
    searcher: string;
    kind: Kind;
    q: string;
    at: number;
}

/** The searches that found nothing, until they are counted. It is the only part that a search waits for. */
export class MissQueue {
    readonly #waiting = new LRUCache<string, Miss[]>({ max: MOST_WAITING });

    note(search: Miss, hasResults: boolean): void {
        const misses = this.#waiting.get(search.searcher) ?? [];
        const last = misses.at(-1);
        if (last && last.kind === search.kind && search.at - last.at < TYPING_MS) {
            const [before, now] = [foldText(last.q), foldText(search.q)];
            if (now.startsWith(before)) misses.pop();
            // Erasing letters does not undo the search that failed.
            else if (before.startsWith(now)) return;
        }
        if (hasResults || misses.length === MOST_WAITING_EACH) return;
        this.#waiting.set(search.searcher, [...misses, search]);
    }

    /** Removes and returns those whose searchers had stopped typing by this time. */
    takeFinished(now: number): Miss[] {
        const isFinished = ({ at }: Miss) => now - at >= TYPING_MS;
        return [...this.#waiting].flatMap(([searcher, misses]) => {
            const unfinished = misses.filter((miss) => !isFinished(miss));
            this.#waiting.set(searcher, unfinished.length > 0 ? unfinished : undefined);
            return misses.filter(isFinished);
        });
    }
}
