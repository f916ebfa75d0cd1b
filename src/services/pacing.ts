import { setImmediate as nextTurn } from 'node:timers/promises';

const SLICE_MS = 15;

/** Maps a long list, and lets other requests through every few milliseconds. */
export async function mapPaced<Item, Result>(items: readonly Item[], map: (item: Item) => Result): Promise<Result[]> {
    const results: Result[] = [];
    let started = performance.now();
    for (const item of items) {
        results.push(map(item));
        if (performance.now() - started < SLICE_MS) continue;
        await nextTurn();
        started = performance.now();
    }
    return results;
}

export const chunksOf = <Item>(items: readonly Item[], size: number): Item[][] =>
    Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));
