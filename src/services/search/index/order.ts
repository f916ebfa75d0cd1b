import type { Docs, Measure } from './docs';
import type { SearchIndex } from './searchIndex';

/** A stretch of results that lies wholly before the next, such as one group's featured listings. */
export interface Run {
    number: number;
    docs: Docs;
}

export interface Hit {
    run: number;
    doc: number;
}

/** A place in a list of results that means the same on every server. */
export type Position = [run: number, value: number, postedAt: number, id: string];

/** Beyond any price or distance, so that a listing without one comes last. */
const UNKNOWN = 1e12;
const BATCH_GROWTH = 8;

/** Within a run: the lowest measure first if there is one, then the newest, then by id. */
export class Order {
    constructor(
        private readonly index: SearchIndex,
        private readonly measure?: Measure,
        private readonly sign: 1 | -1 = 1,
    ) {}

    positionOf({ run, doc }: Hit): Position {
        return [run, this.#valueOf(doc), this.index.postedAt[doc] as number, this.index.ids.idOf(doc)];
    }

    isAfter({ run, doc }: Hit, position: Position): boolean {
        return run === position[0] ? this.#isAfter(doc, position) : run > position[0];
    }

    /** The listings after a position, in order. It sorts `batch` of them, and more only as they are asked for. */
    *hits(runs: Iterable<Run>, batch: number, after?: Position): Generator<Hit> {
        for (const { number: run, docs } of runs) {
            if (after && run < after[0]) continue;
            let from = after?.[0] === run ? after : undefined;
            for (let count = batch; ; count *= BATCH_GROWTH) {
                const first = this.#first(docs, count, from);
                for (const doc of first) yield { run, doc };
                if (first.length < count) break;
                from = this.positionOf({ run, doc: first.at(-1) as number });
            }
        }
    }

    #valueOf(doc: number): number {
        const value = this.measure ? this.sign * this.measure(doc) : 0;
        return Number.isNaN(value) ? UNKNOWN : value;
    }

    #isAfter(doc: number, position: Position): boolean {
        const lead = this.#valueOf(doc) - position[1] || position[2] - (this.index.postedAt[doc] as number);
        return lead === 0 ? this.index.ids.idOf(doc) > position[3] : lead > 0;
    }

    readonly #compare = (one: number, other: number): number => {
        const { postedAt, ids } = this.index;
        return (
            this.#valueOf(one) - this.#valueOf(other) ||
            (postedAt[other] as number) - (postedAt[one] as number) ||
            ids.compare(one, other)
        );
    };

    /** Goes from the latest arrival back, and keeps only what beats the last of the best so far. */
    #first(docs: Docs, count: number, after?: Position): number[] {
        const { postedAt, latestUpTo } = this.index;
        const best: number[] = [];
        let [lastValue, lastPostedAt] = [Infinity, -Infinity];
        const trim = () => {
            best.sort(this.#compare).splice(count);
            const last = best[count - 1];
            if (last !== undefined) [lastValue, lastPostedAt] = [this.#valueOf(last), postedAt[last] as number];
        };

        for (const chunk of docs.chunks(this.measure ? undefined : count + 1)) {
            for (let at = 0; at < chunk.length; at++) {
                const doc = chunk[at] as number;
                const value = this.#valueOf(doc);
                if (value > lastValue || (value === lastValue && (postedAt[doc] as number) < lastPostedAt)) continue;
                if ((!after || this.#isAfter(doc, after)) && best.push(doc) === 2 * count) trim();
            }
            trim();
            if (!this.measure && lastPostedAt > (latestUpTo[((chunk.at(-1) as number) >>> 5) - 1] ?? 0)) break;
        }
        return best;
    }
}

export function take<Item>(items: Iterable<Item>, count: number): Item[] {
    const taken: Item[] = [];
    for (const item of items) if (taken.push(item) === count) break;
    return taken;
}
