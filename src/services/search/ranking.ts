import type { ResultGroup } from '@mercado-textil/domain';
import { RoaringBitmap32 as Bitmap } from 'roaring-wasm';
import { meetsAll } from './criteria';
import type { Finder } from './finder';
import type { Run } from './index/order';
import { type Query, anyOf } from './index/query';
import { FEATURED, ZONES } from './index/terms';
import type { SearchText } from './reading/searchText';

/** Each level has fewer parts than this, so that a run's number spells out its part at each. */
const BASE = 10;

/**
 * Splits listings at each level in turn: first those that satisfy the level's first query, then its second, and last
 * the rest. A part is worked out only when its turn comes.
 */
export function* runsOf(finder: Finder, docs: Bitmap, levels: Query[][], outer = 0): Generator<Run> {
    const [queries, ...inner] = levels;
    if (!queries) return yield { number: outer, docs };
    let rest = docs;
    for (let at = 0; at <= queries.length && !rest.isEmpty; at++) {
        const query = queries[at];
        const part = query ? finder.select(query, rest) : rest;
        if (part.isEmpty) continue;
        yield* runsOf(finder, part, inner, outer * BASE + at);
        if (part.size === rest.size) return;
        rest = Bitmap.andNot(rest, part);
    }
}

export const groupOf = (run: number, levels: Query[][]): ResultGroup =>
    Math.floor(run / BASE ** (levels.length - 1)) ? 'mentions' : 'main';

export function levelsOf({ sides }: SearchText, isByAge: boolean): Query[][] {
    const within = (zones: number) => anyOf(sides.map((needs) => meetsAll(needs, ZONES.slice(0, zones))));
    if (sides.flat().length === 0) return isByAge ? [[FEATURED]] : [];
    return [[within(3)], ...(isByAge ? [[FEATURED], [within(1), within(2)]] : [])];
}
