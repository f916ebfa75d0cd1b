import type { Hit, Order, Position } from './index/order';
import type { SearchIndex } from './index/searchIndex';

export interface FairHit extends Hit {
    /** Its place among its seller's matches, from 1. */
    nth: number;
}

interface FairPage {
    perSeller: number;
    limit: number;
    after?: { position: Position; isHeldBack: boolean };
}

/**
 * A page of the order in which each seller's first few matches lead, and all the others follow. Whether a listing leads
 * depends on those before it, so `hits` must start at the first result, whatever the page.
 */
export function fairPage(index: SearchIndex, order: Order, hits: Iterable<Hit>, page: FairPage): FairHit[] {
    const { perSeller, limit, after } = page;
    const counts = new Map<string, number>();
    const [leaders, heldBack]: [FairHit[], FairHit[]] = [[], []];
    const current = after?.isHeldBack ? heldBack : leaders;

    for (const hit of hits) {
        const seller = index.ownerOf(hit.doc);
        const nth = (counts.get(seller) ?? 0) + 1;
        counts.set(seller, nth);
        const list = nth > perSeller ? heldBack : leaders;
        const isAhead = list === current ? !after || order.isAfter(hit, after.position) : list === heldBack;
        if (isAhead && list.length < limit) list.push({ run: hit.run, doc: hit.doc, nth });
        if (current.length === limit) break;
    }
    return [...leaders, ...heldBack].slice(0, limit);
}
